import { formatCalendarDate } from "../calendarDate";
import type { DaySummary } from "../daySummary";
import { MEAL_LABELS } from "../meal";
import { formatNumber, roundHalfUp } from "../numbers";
import { formatKcal, getProteinProgress } from "../nutrients";
import { selectCountedDays, type DiaryDays } from "../progress/countedDays";
import {
  calculateMealAverages,
  type DayMealProtein,
  type MealAverage,
} from "../progress/proteinByMeal";
import type { Period } from "./period";
import type { Report } from "./report";

const MIN_LOGGED_DAYS = 3;

/** A smaller difference is within the error of logging, and not worth a change of habit. */
const MIN_PROTEIN_GAP_G = 10;
const MIN_KCAL_GAP = 150;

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
  if (roundHalfUp(secondLightest.proteinG - lightest.proteinG) < MIN_PROTEIN_GAP_G) return null;
  return `${MEAL_LABELS[lightest.meal]} averaged ${formatNumber(lightest.proteinG)} g of protein, so it has the most room for more.`;
}

function describeLargestShortfall(
  period: Period,
  days: DaySummary[],
  mealDays: DayMealProtein[],
): string | null {
  const [shortDay] = days
    .map((day) => ({ date: day.date, ...getProteinProgress(day.proteinG, day.proteinGoalG) }))
    .sort((left, right) => right.remainingG - left.remainingG);
  if (!shortDay || shortDay.remainingG < MIN_PROTEIN_GAP_G) return null;

  const dayName = formatCalendarDate(shortDay.date, period.kind === "week" ? "EEEE" : "d MMMM");
  const loggedMeals = mealDays.find(({ date }) => date === shortDay.date)?.proteinByMeal;
  const missingMeal =
    loggedMeals && listUsualMeals(mealDays).findLast(({ meal }) => !(meal in loggedMeals))?.meal;
  return missingMeal
    ? `On ${dayName} you logged no ${missingMeal} and ended ${shortDay.remainingG} g short.`
    : `Your biggest shortfall on a logged day was ${shortDay.remainingG} g, on ${dayName}.`;
}

function describeProteinDrop({ period, protein }: Report, previous: Report): string | null {
  if (!protein || !previous.protein || protein.isGoalMet) return null;
  const dropG = previous.protein.value - protein.value;
  if (dropG < MIN_PROTEIN_GAP_G) return null;
  return `You averaged ${formatNumber(dropG)} g less protein a day than the ${period.kind} before.`;
}

function describeCalorieGap({ calories }: Report): string | null {
  const gapKcal = calories ? calories.value - calories.goal : 0;
  if (Math.abs(gapKcal) < MIN_KCAL_GAP) return null;
  return gapKcal > 0
    ? `You ate ${formatKcal(gapKcal)} a day more than your goal.`
    : `You logged ${formatKcal(-gapKcal)} a day less than your goal. Eat more, or check for food that isn’t logged.`;
}

/** What is worth acting on in `report`. Empty for a period that went to plan. */
export function listObservations(
  report: Report,
  previousReport: Report,
  diaryDays: DiaryDays,
  mealDays: DayMealProtein[],
): string[] {
  const { dates, loggedDays } = selectCountedDays(diaryDays, report.period);
  if (loggedDays.length < MIN_LOGGED_DAYS) return [];
  const countedMealDays = mealDays.filter(({ date }) => dates.includes(date));
  const shortfallText = describeLargestShortfall(report.period, loggedDays, countedMealDays);
  return [
    describeProteinDrop(report, previousReport),
    shortfallText,
    shortfallText && describeLightestMeal(countedMealDays),
    describeCalorieGap(report),
  ].filter((sentence) => sentence !== null);
}
