import type { CalendarDate, DateRange } from "@/domain/calendarDate";
import type { DayMealProtein } from "@/domain/progress/proteinByMeal";
import type { AccountStore } from "./accountStore";

/** The logged days within `dates`, oldest first. */
export async function listMealProtein(
  store: AccountStore,
  dates: DateRange,
): Promise<DayMealProtein[]> {
  const rows = await store.database.runQuery<{ date: CalendarDate; meals: string }>(
    `SELECT date, json_group_object(meal, protein_tenths / 10.0) AS meals
     FROM meal_totals WHERE account_key = ? AND date BETWEEN ? AND ? AND entry_count > 0
     GROUP BY date ORDER BY date`,
    [store.accountKey, dates.from, dates.to],
  );
  return rows.map(({ date, meals }) => ({ date, proteinByMeal: JSON.parse(meals) }));
}
