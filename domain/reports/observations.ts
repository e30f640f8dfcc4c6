import { formatCalendarDate } from "../calendarDate";
import type { DaySummary } from "../daySummary";
import { MEAL_LABELS } from "../meal";
import { formatNumber, roundHalfUp } from "../numbers";
import { getProteinProgress } from "../nutrients";
import { selectCountedDays, type DiaryDays } from "../progress/countedDays";
import {
  calculateMealAverages,
  type DayMealProtein,
  type MealAverage,
} from "../progress/proteinByMeal";
import type { Period } from "./period";

const MIN_LOGGED_DAYS = 3;

/** Those of breakfast, lunch and dinner that most of `mealDays` have, lightest first. */
function listUsualMeals(mealDays: DayMealProtein[]): MealAverage[] {
  return calculateMealAverages(mealDays)
    .filter(({ meal }) => {
      const dayCount = mealDays.filter((day) => meal in day.proteinByMeal).length;
      return meal !== "snack" && dayCount > mealDays.length / 2;
    })
    .sort((left, right) => left.proteinG - right.proteinG);
}

function describeLightestMeal(mealDays: DayMealProtein[]): string | null {
  const [lightest, secondLightest] = listUsualMeals(mealDays);
  if (!lightest || !secondLightest) return null;
  if (roundHalfUp(lightest.proteinG) === roundHalfUp(secondLightest.proteinG)) return null;
  return `${MEAL_LABELS[lightest.meal]} averaged ${formatNumber(lightest.proteinG)} g, your lightest meal.`;
}

function describeLargestShortfall(
  period: Period,
  days: DaySummary[],
  mealDays: DayMealProtein[],
): string | null {
  const [shortDay] = days
    .map((day) => ({ date: day.date, ...getProteinProgress(day.proteinG, day.proteinGoalG) }))
    .sort((left, right) => right.remainingG - left.remainingG);
  if (!shortDay || shortDay.isGoalMet) return null;

  const dayName = formatCalendarDate(shortDay.date, period.kind === "week" ? "EEEE" : "d MMMM");
  const loggedMeals = mealDays.find(({ date }) => date === shortDay.date)?.proteinByMeal ?? {};
  const missingMeal = listUsualMeals(mealDays).findLast(({ meal }) => !(meal in loggedMeals))?.meal;
  return missingMeal
    ? `On ${dayName} you logged no ${missingMeal} and ended ${shortDay.remainingG} g short.`
    : `Your biggest shortfall on a logged day was ${shortDay.remainingG} g, on ${dayName}.`;
}

/** Sentences about the meals and the missed days of `period`, where the data supports them. */
export function listObservations(
  period: Period,
  diaryDays: DiaryDays,
  mealDays: DayMealProtein[],
): string[] {
  const { dates, loggedDays } = selectCountedDays(diaryDays, period);
  if (loggedDays.length < MIN_LOGGED_DAYS) return [];
  const countedMealDays = mealDays.filter(({ date }) => dates.includes(date));
  return [
    describeLightestMeal(countedMealDays),
    describeLargestShortfall(period, loggedDays, countedMealDays),
  ].filter((sentence) => sentence !== null);
}
