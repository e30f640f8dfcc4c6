import { expect, test } from "vitest";
import { buildFood, buildServingFood } from "@/test/support/records";
import { createGramsPortion, getDefaultPortion, scalePortion } from "./portion";
import { createMealItem, resolveMealPortions, savedMealSchema } from "./savedMeal";

const food = buildFood({ protein100: 20 });
const portion = createGramsPortion(food, 150);
const savedMeal = { name: "Lunch box", items: [createMealItem(portion)] };

test("an item takes its food's current values", () => {
  const editedFood = { ...food, protein100: 25 };

  expect(resolveMealPortions(savedMeal, () => editedFood)).toEqual([
    { ...portion, food: editedFood },
  ]);
});

test("an item whose food is missing takes its snapshot", () => {
  expect(resolveMealPortions(savedMeal, () => undefined)).toEqual([portion]);
});

test("an item without a weight comes back without one", () => {
  const servings = scalePortion(getDefaultPortion(buildServingFood({ source: "menustat" })), 1.5);
  const storedMeal = savedMealSchema.parse({ name: "Out", items: [createMealItem(servings)] });

  expect(resolveMealPortions(storedMeal, () => undefined)).toMatchObject([servings]);
});
