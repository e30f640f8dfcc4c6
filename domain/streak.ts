import { addCalendarDays, type CalendarDate } from "./calendarDate";
import { summarizeDay, type DayTotals } from "./daySummary";
import type { GoalHistory } from "./goal";

/** The number of consecutive days up to and including `lastDate` that met their protein goal. */
export function countStreakEndingOn(
  days: DayTotals[],
  goalHistory: GoalHistory,
  lastDate: CalendarDate,
): number {
  const metDates = new Set(
    days.filter((day) => summarizeDay(day, goalHistory).goalHit).map((day) => day.date),
  );
  let dayCount = 0;
  while (metDates.has(addCalendarDays(lastDate, -dayCount))) dayCount += 1;
  return dayCount;
}

/** Today adds to the streak once it is met, and cannot break it before it ends. */
export function getCurrentStreak(streakEndingYesterday: number, isTodayMet: boolean): number {
  return streakEndingYesterday + (isTodayMet ? 1 : 0);
}
