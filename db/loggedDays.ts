import type { CalendarDate, DateRange } from "@/domain/calendarDate";
import type { DayTotals } from "@/domain/daySummary";
import type { AccountStore } from "./accountStore";
import { listDayTotals } from "./dayTotals";

export type LoggedDays = { days: DayTotals[]; firstEntryDate: CalendarDate | null };

/** The logged days within `dates`, and the first logged day of the whole diary. */
export async function readLoggedDays(store: AccountStore, dates: DateRange): Promise<LoggedDays> {
  const [firstDay] = await store.database.runQuery<{ date: CalendarDate }>(
    "SELECT date FROM meal_totals WHERE account_key = ? AND entry_count > 0 ORDER BY date LIMIT 1",
    [store.accountKey],
  );
  return { days: await listDayTotals(store, dates), firstEntryDate: firstDay?.date ?? null };
}
