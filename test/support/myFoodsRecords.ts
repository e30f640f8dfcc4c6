import { randomUUID } from "node:crypto";
import { createGramsPortion } from "@/domain/portion";
import type { RecipeYield } from "@/domain/recipe";
import { createMealItem } from "@/domain/savedMeal";
import type { RecordChange } from "@/domain/sync/record";
import { buildFood, createFoodChange, type FoodAndGrams } from "./records";

export function createSavedMealChange(
  name: string,
  foods: FoodAndGrams[],
  recipeYield: RecipeYield = {},
): RecordChange {
  const items = foods.map(({ food, grams }) => createMealItem(createGramsPortion(food, grams)));
  return { kind: "savedMeal", id: randomUUID(), data: { name, items, ...recipeYield } };
}

/** Custom foods named "Food 1" to "Food `foodCount`". */
export function createNumberedFoodChanges(foodCount: number): RecordChange[] {
  return Array.from({ length: foodCount }, (_, index) =>
    createFoodChange(buildFood({ name: `Food ${index + 1}` })),
  );
}
