import { addCalendarDays, listDates, type CalendarDate } from "./calendarDate";
import { getGoalOnDate } from "./goal";
import { getProteinProgress } from "./nutrients";
import { getDateInZone, getInstantInZone } from "./timeZone";
import type { GoalProgress } from "./widgetSnapshot";

export const REMINDER_THRESHOLD_PERCENT = 80;

/** Reminders stop this many days after the app was last used. iOS keeps at most 64 pending. */
const PLANNED_DAY_COUNT = 14;

type ReminderSlot = { date: CalendarDate; timeMs: number };
export type Reminder = { timeMs: number; text: string };

/** `null` when the user is not behind. */
export function getReminderText(proteinG: number, proteinGoalG: number): string | null {
  // Compared as integers: 0.8 × 24 is 19.200000000000003 in floating point.
  const isBehind = Math.round(proteinG * 100) < proteinGoalG * REMINDER_THRESHOLD_PERCENT;
  const { remainingG } = getProteinProgress(proteinG, proteinGoalG);
  return isBehind ? `${remainingG} g protein left today` : null;
}

/** The instant of `time` on each planned day. A day is left out if DST moves `time` off it. */
export function listReminderSlots(
  today: CalendarDate,
  time: string,
  timeZone: string,
): ReminderSlot[] {
  return listDates({ from: today, to: addCalendarDays(today, PLANNED_DAY_COUNT - 1) })
    .map((date) => ({ date, timeMs: getInstantInZone(date, time, timeZone) }))
    .filter(({ date, timeMs }) => getDateInZone(timeMs, timeZone) === date);
}

/** The reminders that are due after `nowMs` if nothing more is logged. */
export function planReminders(
  { days, goalHistory }: GoalProgress,
  slots: ReminderSlot[],
  nowMs: number,
): Reminder[] {
  return slots.flatMap(({ date, timeMs }) => {
    const proteinG = days.find((day) => day.date === date)?.proteinG ?? 0;
    const text = getReminderText(proteinG, getGoalOnDate(goalHistory, date).proteinGoalG);
    return text && timeMs > nowMs ? [{ timeMs, text }] : [];
  });
}
