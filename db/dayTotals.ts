import type { DateRange } from "@/domain/calendarDate";
import type { DayTotals } from "@/domain/daySummary";
import type { AccountStore } from "./accountStore";

/** The logged days within `dates`, oldest first. Reads the totals that triggers maintain. */
export function listDayTotals(store: AccountStore, dates: DateRange): Promise<DayTotals[]> {
  return store.database.runQuery<DayTotals>(
    `SELECT date, sum(kcal) AS kcal, sum(protein_tenths) / 10.0 AS proteinG,
       sum(carb_tenths) / 10.0 AS carbG, sum(fat_tenths) / 10.0 AS fatG
     FROM meal_totals WHERE account_key = ? AND date BETWEEN ? AND ? AND entry_count > 0
     GROUP BY date ORDER BY date`,
    [store.accountKey, dates.from, dates.to],
  );
}
