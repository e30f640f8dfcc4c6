import fc from "fast-check";
import { expect, test } from "vitest";
import { calculateNutrients, getProteinProgress, sumGrams } from "./nutrients";

const FOOD = { kcal100: 141, protein100: 4.1, carb100: null, fat100: null };

test("350 g at 4.1 g per 100 g is 14.4 g", () => {
  expect(calculateNutrients(FOOD, 350).proteinG).toBe(14.4);
});

test("unknown carbs and fat add nothing", () => {
  expect(calculateNutrients(FOOD, 150)).toMatchObject({ carbG: 0, fatG: 0 });
});

test("rounding agrees with exact integer arithmetic", () => {
  const property = fc.property(
    fc.integer({ min: 0, max: 10_000 }),
    fc.integer({ min: 1, max: 100 }),
    (hundredths, multiple) => {
      const grams = multiple * 50;
      const expectedTenths = Math.floor((hundredths * grams + 500) / 1000);
      expect(calculateNutrients({ ...FOOD, protein100: hundredths / 100 }, grams).proteinG).toBe(
        expectedTenths / 10,
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test("totals add tenths exactly", () => {
  expect(sumGrams([12.1, 85.3, 20.9, 31.7])).toBe(150);
});

test.each([
  [149.9, { loggedG: 149, remainingG: 1, isGoalMet: false }],
  [150, { loggedG: 150, remainingG: 0, isGoalMet: true }],
  [171.4, { loggedG: 171, remainingG: 0, isGoalMet: true }],
])("%d g against a goal of 150 g shows as %j", (proteinG, expected) => {
  expect(getProteinProgress(proteinG, 150)).toEqual(expected);
});
