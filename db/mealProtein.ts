import type { CalendarDate, DateRange } from "@/domain/calendarDate";
import type { DayMealProtein } from "@/domain/progress/proteinByMeal";
import type { AccountStore } from "./accountStore";

/** The logged days within `dates`, oldest first, except those imported as one total. */
export async function listMealProtein(
  store: AccountStore,
  dates: DateRange,
): Promise<DayMealProtein[]> {
  const rows = await store.database.runQuery<{ date: CalendarDate; meals: string }>(
    `SELECT date, json_group_object(meal, protein_tenths / 10.0) AS meals
     FROM meal_totals WHERE account_key = ? AND date BETWEEN ? AND ? AND entry_count > 0
     GROUP BY date
     HAVING NOT EXISTS (
       SELECT 1 FROM records WHERE account_key = meal_totals.account_key AND kind = 'entry'
         AND date = meal_totals.date AND data IS NOT NULL AND data ->> 'totalOf' = 'day')
     ORDER BY date`,
    [store.accountKey, dates.from, dates.to],
  );
  return rows.map(({ date, meals }) => ({ date, proteinByMeal: JSON.parse(meals) }));
}
