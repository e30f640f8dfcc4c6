import { expect, test } from "vitest";
import {
  calculateRestingKcal,
  suggestCarbAndFatGoals,
  suggestGoals,
  suggestStartingGoals,
  type BodyMeasurements,
} from "./goalSuggestion";

const TODAY = "2027-01-08";
const BODY: BodyMeasurements = {
  sex: "m",
  birthYear: 1997,
  heightCm: 180,
  weightKg: 80,
  targetWeightKg: 75,
};

test.each([
  ["m", 1780],
  ["f", 1614],
  ["other", 1697],
] as const)("the resting rate for sex %s is %d kcal", (sex, expected) => {
  expect(calculateRestingKcal({ ...BODY, sex }, TODAY)).toBe(expected);
});

test("starting goals are 2 g per kg, and 1.55 times the resting rate less the step", () => {
  expect(suggestStartingGoals(BODY, TODAY)).toEqual({
    proteinGoalG: 160,
    kcalGoal: 2259,
    carbGoalG: 264,
    fatGoalG: 63,
  });
});

test.each([
  ["a lower target", {}, 2000],
  ["a higher target", { targetWeightKg: 85 }, 3000],
  ["a target within 1 kg", { targetWeightKg: 79 }, 2500],
  ["an age under 18", { birthYear: 2010 }, 2500],
  ["a BMI under 18.5", { weightKg: 59, targetWeightKg: 55 }, 2500],
])("with %s, the step from 2,500 kcal follows the rule", (_description, fields, expected) => {
  expect(suggestGoals({ ...BODY, ...fields }, TODAY, 2500).kcalGoal).toBe(expected);
});

test("a suggestion is never below 1,200 kcal", () => {
  expect(suggestGoals(BODY, TODAY, 1400).kcalGoal).toBe(1200);
});

test("a suggestion stays within the goal ranges", () => {
  expect(suggestGoals({ ...BODY, weightKg: 250 }, TODAY, 7000)).toMatchObject({
    proteinGoalG: 400,
    kcalGoal: 6000,
  });
});

test("carbs are never negative", () => {
  expect(suggestCarbAndFatGoals(1200, 400).carbGoalG).toBe(0);
});
