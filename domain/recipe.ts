import { fitValuesToWeight, GRAMS_RANGE, type Food, type Nutrition } from "./food";
import { isInRange, roundHalfUp } from "./numbers";
import { convertToPer100g, mapNutrients, type FoodNutrients, type Nutrients } from "./nutrients";
import { SERVING_UNIT, sumPortions, type Portion } from "./portion";
import type { SavedMeal } from "./savedMeal";

export type RecipeYield = Pick<SavedMeal, "cookedGrams" | "servingCount">;

/** The default portion of a recipe that has a weight but no servings. */
const DEFAULT_PORTION_G = 100;

export function isRecipe({ cookedGrams, servingCount }: RecipeYield): boolean {
  return cookedGrams !== undefined || servingCount !== undefined;
}

/**
 * The values of a dish whose ingredients add up to `totals`. It has no weight if `cookedGrams` is
 * absent, or too little to hold them.
 */
function calculateRecipeNutrition(
  totals: Nutrients,
  { cookedGrams, servingCount }: RecipeYield,
): Nutrition {
  const values = cookedGrams && fitValuesToWeight(totals, cookedGrams);
  if (!values) {
    const perServing = mapNutrients((key) => {
      const total = totals[key];
      return total === undefined ? null : roundHalfUp(total / (servingCount ?? 1), 6);
    });
    return { perServing: perServing as FoodNutrients };
  }

  const servingGrams = servingCount ? roundHalfUp(cookedGrams / servingCount, 3) : 0;
  const serving = isInRange(servingGrams, GRAMS_RANGE)
    ? { name: SERVING_UNIT, grams: servingGrams }
    : null;
  return {
    ...convertToPer100g(values, cookedGrams),
    defaultPortionG: serving?.grams ?? Math.min(cookedGrams, DEFAULT_PORTION_G),
    serving,
  };
}

/** The food that logs `recipe` as one entry. `portions` are its ingredients at their current values. */
export function createRecipeFood(
  recipe: RecipeYield & Pick<Food, "id" | "name">,
  portions: Portion[],
): Food {
  return {
    id: recipe.id,
    name: recipe.name,
    brand: null,
    barcode: null,
    source: "recipe",
    externalId: null,
    category: "dish",
    ...calculateRecipeNutrition(sumPortions(portions), recipe),
  };
}
