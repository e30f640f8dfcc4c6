import { addCalendarDays, type CalendarDate } from "@/domain/calendarDate";
import type { GoalHistory } from "@/domain/goal";
import { countStreakEndingOn } from "@/domain/streak";
import type { AccountStore } from "./accountStore";
import { listDayTotals } from "./dayTotals";

const FIRST_PAGE_DAYS = 64;

/** Reads backwards in growing pages, so the cost follows the streak's length, not the diary's. */
export async function readStreakEndingOn(
  store: AccountStore,
  goalHistory: GoalHistory,
  lastDate: CalendarDate,
): Promise<number> {
  let streakDays = 0;
  for (let pageDays = FIRST_PAGE_DAYS; ; pageDays *= 4) {
    const to = addCalendarDays(lastDate, -streakDays);
    const days = await listDayTotals(store, { from: addCalendarDays(to, 1 - pageDays), to });
    const metDayCount = countStreakEndingOn(days, goalHistory, to);
    streakDays += metDayCount;
    if (metDayCount < pageDays) return streakDays;
  }
}
