import { z } from "zod";
import { foodSchema, gramsSchema, type Food, type Portion } from "./food";
import { nameSchema } from "./text";

export const MAX_SAVED_MEAL_ITEMS = 50;

export const savedMealSchema = z.object({
  name: nameSchema,
  items: z
    .array(z.object({ food: foodSchema, grams: gramsSchema }))
    .min(1, "Add at least one food")
    .max(MAX_SAVED_MEAL_ITEMS, `A meal holds up to ${MAX_SAVED_MEAL_ITEMS} foods`),
});

export type SavedMeal = z.infer<typeof savedMealSchema>;

/** The meal's portions, with each food's current values, or its snapshot if the food is missing. */
export function resolveMealPortions(
  savedMeal: SavedMeal,
  findCurrentFood: (food: Food) => Food | undefined,
): Portion[] {
  return savedMeal.items.map(({ food, grams }) => ({
    food: findCurrentFood(food) ?? food,
    grams,
  }));
}
