import { expect, test } from "vitest";
import {
  buildPlan,
  calculateRestingKcal,
  suggestCarbAndFatGoals,
  type PlanInputs,
} from "./goalSuggestion";

const TODAY = "2027-01-08";
const BODY: PlanInputs = {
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

test("the default goals are 2 g per kg, and 1.55 times the resting rate less 500 kcal", () => {
  expect(buildPlan(BODY, TODAY).goal).toEqual({
    proteinGoalG: 160,
    kcalGoal: 2259,
    carbGoalG: 264,
    fatGoalG: 63,
  });
});

test.each([
  ["light", 2448],
  ["high", 3071],
] as const)("%s activity gives an expenditure of %d kcal", (activity, expected) => {
  expect(buildPlan({ ...BODY, activity }, TODAY).expenditureKcal).toBe(expected);
});

test("the protein goal follows the chosen grams per kg", () => {
  expect(buildPlan({ ...BODY, proteinGPerKg: 2.4 }, TODAY).goal.proteinGoalG).toBe(192);
});

test.each<[string, Partial<PlanInputs>, number, string | null]>([
  ["a lower target", {}, -500, null],
  ["a higher target", { targetWeightKg: 85 }, 500, null],
  ["a gentle loss", { pace: "gentle" }, -250, null],
  ["a gentle gain", { pace: "gentle", targetWeightKg: 85 }, 250, null],
  ["a fast loss", { pace: "fast" }, -750, null],
  ["a fast gain", { pace: "fast", targetWeightKg: 85 }, 500, null],
  ["a fast loss at 64 kg", { pace: "fast", weightKg: 64, targetWeightKg: 61 }, -704, "weeklyLoss"],
  ["a target within 1 kg", { targetWeightKg: 79 }, 0, "nearTarget"],
  ["a birth year that may mean 17", { birthYear: 2009 }, 0, "age"],
  ["a birth year that means at least 18", { birthYear: 2008 }, -500, null],
  ["a BMI under 18.5", { weightKg: 59, targetWeightKg: 55 }, 0, "lowBmi"],
])("with %s, the step from 2,500 kcal follows the rule", (_name, fields, stepKcal, limit) => {
  expect(buildPlan({ ...BODY, ...fields }, TODAY, { measuredKcal: 2500 })).toMatchObject({
    stepKcal,
    limit,
    goal: { kcalGoal: 2500 + stepKcal },
  });
});

test("a suggestion is never below 1,200 kcal", () => {
  expect(buildPlan(BODY, TODAY, { measuredKcal: 1400 })).toMatchObject({
    stepKcal: -200,
    limit: "kcalRange",
    goal: { kcalGoal: 1200 },
  });
});

test("a suggestion stays within the goal ranges", () => {
  expect(buildPlan({ ...BODY, weightKg: 250 }, TODAY, { measuredKcal: 7000 }).goal).toMatchObject({
    proteinGoalG: 400,
    kcalGoal: 6000,
  });
});

test("carbs are never negative", () => {
  expect(suggestCarbAndFatGoals(1200, 400).carbGoalG).toBe(0);
});
