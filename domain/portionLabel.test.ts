import { expect, test } from "vitest";
import { buildFood, buildServingFood } from "@/test/support/records";
import { createGramsPortion, createPortion, getDefaultPortion } from "./portion";
import { describeFoodBrand, formatAmount, formatPortionAmount } from "./portionLabel";

test.each([
  ["egg", 50, 100, "2 eggs, 100 g"],
  ["egg", 50, 50, "1 egg, 50 g"],
  ["egg", 50, 110, "110 g"],
  ["tbsp", 14, 28, "2 tbsp, 28 g"],
  ["glass", 200, 300, "1.5 glasses, 300 g"],
])("with a %s of %d g, %d g reads as %j", (name, servingGrams, grams, expected) => {
  const food = buildFood({ serving: { name, grams: servingGrams } });

  expect(formatPortionAmount(createGramsPortion(food, grams), "g")).toBe(expected);
});

test.each([
  [0.75, "cup", "3/4 cup"],
  [0.5, "oz", "0.5 oz"],
  [2, "large", "2 large"],
  [2, "large slice", "2 large slices"],
  [2, "cup diced", "2 cups diced"],
  [2, "drumstick with skin", "2 drumsticks with skin"],
  [2, "packet reconstituted", "2 packet reconstituted"],
  [2, "6 oz container", "2 × 6 oz container"],
  [12, "fl oz", "12 fl oz"],
])("%d of %j reads as %j", (quantity, unit, expected) => {
  expect(formatAmount({ quantity, unit })).toBe(expected);
});

test("a weight that nobody typed follows the food unit", () => {
  expect(formatPortionAmount(createGramsPortion(buildFood(), 40), "oz")).toBe("1.4 oz");
});

test("a typed weight keeps its unit", () => {
  const portion = createPortion(buildFood(), { quantity: 40, unit: "g" });

  expect(portion && formatPortionAmount(portion, "oz")).toBe("40 g");
});

test("a food without a weight shows none", () => {
  expect(formatPortionAmount(getDefaultPortion(buildServingFood()), "g")).toBe("1 serving");
});

test("a chain's item names the year of its menu", () => {
  const food = buildServingFood({ source: "menustat", brand: "Chipotle" });

  expect(describeFoodBrand(food)).toBe("Chipotle, 2018 menu");
});
