import { expect, test } from "vitest";
import { buildFood } from "@/test/support/records";
import { resolveMealPortions } from "./savedMeal";

const food = buildFood({ protein100: 20 });
const savedMeal = { name: "Lunch box", items: [{ food, grams: 150 }] };

test("an item takes its food's current values", () => {
  const editedFood = { ...food, protein100: 25 };

  expect(resolveMealPortions(savedMeal, () => editedFood)).toEqual([
    { food: editedFood, grams: 150 },
  ]);
});

test("an item whose food is missing takes its snapshot", () => {
  expect(resolveMealPortions(savedMeal, () => undefined)).toEqual([{ food, grams: 150 }]);
});
