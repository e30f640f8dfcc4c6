import { z } from "zod";
import { GRAMS_RANGE, gramsSchema, hasWeight, type Food } from "./food";
import { clampToRange, createRangeSchema, roundHalfUp, type NumberRange } from "./numbers";
import {
  countServings,
  replacePortionFood,
  restoreWeighedPortion,
  SERVING_UNIT,
  type Portion,
} from "./portion";
import {
  addPlaceholderWeight,
  amountSchema,
  decodeSource,
  encodeSource,
  storedFoodSchema,
} from "./storedFood";
import { nameSchema } from "./text";

export const MAX_SAVED_MEAL_ITEMS = 50;
export const COOKED_GRAMS_RANGE: NumberRange = { min: 1, max: 50_000, unit: "g" };
export const SERVING_COUNT_RANGE: NumberRange = { min: 1, max: 200, unit: "servings" };

/** A stored `Portion`. Read it with `getMealItemPortion`: `grams` may be a placeholder. */
const mealItemSchema = z.object({
  food: storedFoodSchema,
  grams: gramsSchema,
  amount: amountSchema.optional(),
});

export const savedMealSchema = z.object({
  name: nameSchema,
  items: z
    .array(mealItemSchema)
    .min(1, "Add at least one food")
    .max(MAX_SAVED_MEAL_ITEMS, `A meal holds up to ${MAX_SAVED_MEAL_ITEMS} foods`),
  /** What the items make. A meal with either field is a recipe. */
  cookedGrams: createRangeSchema(COOKED_GRAMS_RANGE).optional(),
  servingCount: createRangeSchema(SERVING_COUNT_RANGE).optional(),
});

export type SavedMeal = z.infer<typeof savedMealSchema>;
type MealItem = z.infer<typeof mealItemSchema>;

export function createMealItem(portion: Portion): MealItem {
  const { quantity, unit } = portion;
  const food = encodeSource(addPlaceholderWeight(portion.food));
  const grams =
    portion.grams === null
      ? clampToRange(roundHalfUp(countServings(portion) * food.defaultPortionG, 3), GRAMS_RANGE)
      : portion.grams;
  return unit === null ? { food, grams } : { food, grams, amount: { quantity, unit } };
}

export function getMealItemPortion({ food: storedFood, grams, amount }: MealItem): Portion {
  const food = decodeSource(storedFood) as Food;
  if (hasWeight(food)) return restoreWeighedPortion(food, grams, amount);
  const servings = { quantity: grams / storedFood.defaultPortionG, unit: SERVING_UNIT };
  return { food, ...(amount ?? servings), grams: null };
}

/** `portions` with each food's current values, or its snapshot if the food is missing. */
export function refreshPortions(
  portions: Portion[],
  findCurrentFood: (food: Food) => Food | undefined,
): Portion[] {
  return portions.map((portion) =>
    replacePortionFood(portion, findCurrentFood(portion.food) ?? portion.food),
  );
}

export function resolveMealPortions(
  savedMeal: SavedMeal,
  findCurrentFood: (food: Food) => Food | undefined,
): Portion[] {
  return refreshPortions(savedMeal.items.map(getMealItemPortion), findCurrentFood);
}
