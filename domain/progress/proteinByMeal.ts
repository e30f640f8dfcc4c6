import type { CalendarDate } from "../calendarDate";
import { MEALS, type Meal } from "../meal";
import { calculateMean, sumBy } from "../statistics";

/** A logged day's protein in grams. A meal without entries has no key. */
export type DayMealProtein = { date: CalendarDate; proteinByMeal: Partial<Record<Meal, number>> };

export type MealAverage = {
  meal: Meal;
  proteinG: number;
  /** Of all protein, from 0 to 1. */
  share: number;
};

/** Each meal's mean over all `days`, so that the four add up to the mean day. Empty without days. */
export function calculateMealAverages(days: DayMealProtein[]): MealAverage[] {
  if (days.length === 0) return [];
  const averages = MEALS.map((meal) => ({
    meal,
    proteinG: calculateMean(days.map((day) => day.proteinByMeal[meal] ?? 0)),
  }));
  const totalG = sumBy(averages, ({ proteinG }) => proteinG);
  return averages.map((average) => ({
    ...average,
    share: totalG > 0 ? average.proteinG / totalG : 0,
  }));
}
