import { expect, test } from "vitest";
import { buildFood } from "@/test/support/records";
import { formatPortionAmount } from "./portionLabel";

test.each([
  ["egg", 50, 100, "2 eggs, 100 g"],
  ["egg", 50, 50, "1 egg, 50 g"],
  ["egg", 50, 110, "110 g"],
  ["tbsp", 14, 28, "2 tbsp, 28 g"],
  ["glass", 200, 300, "1.5 glasses, 300 g"],
])("with a %s of %d g, %d g reads as %j", (name, servingGrams, grams, expected) => {
  const food = buildFood({ serving: { name, grams: servingGrams } });

  expect(formatPortionAmount({ food, grams }, "metric")).toBe(expected);
});
