import { expect, it } from "vitest";
import { buildDiaryDays } from "@/test/support/progressData";
import { addCalendarDays } from "../calendarDate";
import { sumGrams } from "../nutrients";
import type { DayMealProtein } from "../progress/proteinByMeal";
import { listObservations } from "./observations";
import { getPeriod, getPreviousPeriod } from "./period";
import { buildReport } from "./report";

const WEEK = getPeriod("week", "2027-01-04");
const FULL_DAY = { breakfast: 30, lunch: 55, dinner: 60, snack: 5 };

function observeWeek(
  days: DayMealProtein["proteinByMeal"][],
  { previousG = 149, kcal = 2400 } = {},
) {
  const mealDays = days.map((proteinByMeal, index) => ({
    date: addCalendarDays(WEEK.from, index),
    proteinByMeal,
  }));
  const previousWeek = getPreviousPeriod(WEEK);
  const dailyG = [...Array(7).fill(previousG), ...days.map((day) => sumGrams(Object.values(day)))];
  const diaryDays = buildDiaryDays(previousWeek.from, dailyG, kcal);
  const report = buildReport(WEEK, diaryDays, []);
  return listObservations(report, buildReport(previousWeek, diaryDays, []), diaryDays, mealDays);
}

it("names the drop, the usual meal missing from the worst day, and the lightest meal", () => {
  expect(observeWeek([FULL_DAY, { lunch: 58, dinner: 60 }, FULL_DAY])).toEqual([
    "You averaged 10 g less protein a day than the week before.",
    "On Tuesday you logged no breakfast and ended 32 g short.",
    "Breakfast averaged 20 g of protein, so it has the most room for more.",
  ]);
});

it.each([149, 151, 190])("says nothing about a week on goal after one of %i g", (previousG) => {
  expect(observeWeek([FULL_DAY, FULL_DAY, FULL_DAY], { previousG })).toEqual([]);
});

it("ignores a shortfall of a few grams", () => {
  expect(observeWeek([{ ...FULL_DAY, snack: 0 }, FULL_DAY, FULL_DAY])).toEqual([]);
});

it("does not judge an unfinished today", () => {
  expect(observeWeek([FULL_DAY, FULL_DAY, FULL_DAY, { breakfast: 10 }])).toEqual([]);
});

it.each([
  [2549, []],
  [2700, ["You ate 300 kcal a day more than your goal."]],
])("with %i kcal against 2,400 says %j", (kcal, expected) => {
  expect(observeWeek([FULL_DAY, FULL_DAY, FULL_DAY], { kcal })).toEqual(expected);
});

it("says nothing about fewer than three days", () => {
  expect(observeWeek([FULL_DAY, FULL_DAY], { kcal: 4000 })).toEqual([]);
});
