import { expect, test } from "vitest";
import { buildFood } from "@/test/support/records";
import { createAmountInput, parseAmountGrams, stepAmount } from "./amountForm";

const food = buildFood({ serving: { name: "scoop", grams: 30 } });

test.each([
  ["93,5", "metric", 93.5],
  ["6", "imperial", 170.097],
  ["1,5", "servings", 45],
] as const)("%j in %s is %d g", (text, unit, expected) => {
  expect(parseAmountGrams(food, { text, unit, exactGrams: null }).value).toBe(expected);
});

test("the range message is in the unit being typed", () => {
  expect(parseAmountGrams(food, { text: "200", unit: "imperial", exactGrams: null }).error).toBe(
    "Enter 0.04 to 176.36 oz",
  );
});

test("showing an amount in another unit does not change it", () => {
  expect(parseAmountGrams(food, createAmountInput({ food, grams: 100 }, "servings")).value).toBe(
    100,
  );
});

test.each([
  [153, "metric", 1, "160"],
  [153, "metric", -1, "150"],
  [10, "metric", -1, "10"],
  [5000, "metric", 1, "5000"],
  [30, "servings", 1, "1.5"],
  [170.097, "imperial", -1, "5.5"],
] as const)("from %d g in %s, a step of %d gives %s", (grams, unit, direction, expected) => {
  expect(stepAmount(food, createAmountInput({ food, grams }, unit), direction).text).toBe(expected);
});
