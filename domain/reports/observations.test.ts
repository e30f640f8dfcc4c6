import { expect, it } from "vitest";
import { buildDiaryDays } from "@/test/support/progressData";
import { addCalendarDays } from "../calendarDate";
import { sumGrams } from "../nutrients";
import type { DayMealProtein } from "../progress/proteinByMeal";
import { listObservations } from "./observations";
import { getPeriod } from "./period";

const MONDAY = "2027-01-04";
const FULL_DAY = { breakfast: 30, lunch: 55, dinner: 60, snack: 5 };

function observeWeek(days: DayMealProtein["proteinByMeal"][]) {
  const mealDays = days.map((proteinByMeal, index) => ({
    date: addCalendarDays(MONDAY, index),
    proteinByMeal,
  }));
  const diaryDays = buildDiaryDays(
    MONDAY,
    days.map((day) => sumGrams(Object.values(day))),
  );
  return listObservations(getPeriod("week", MONDAY), diaryDays, mealDays);
}

it("names the lightest meal, and the usual meal missing from the worst day", () => {
  expect(observeWeek([FULL_DAY, { lunch: 58, dinner: 60 }, FULL_DAY])).toEqual([
    "Breakfast averaged 20 g, your lightest meal.",
    "On Tuesday you logged no breakfast and ended 32 g short.",
  ]);
});

it("never reports a shortfall of 0 g", () => {
  expect(observeWeek([{ ...FULL_DAY, snack: 4.9 }, FULL_DAY, FULL_DAY])).toContain(
    "Your biggest shortfall on a logged day was 1 g, on Monday.",
  );
});

it("does not judge an unfinished today", () => {
  expect(observeWeek([FULL_DAY, FULL_DAY, FULL_DAY, { breakfast: 10 }])).toEqual([
    "Breakfast averaged 30 g, your lightest meal.",
  ]);
});

it("says nothing about fewer than three days", () => {
  expect(observeWeek([FULL_DAY, FULL_DAY])).toEqual([]);
});
