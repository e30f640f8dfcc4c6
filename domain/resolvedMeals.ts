import type { Food } from "./food";
import { createCurrentFoodLookup } from "./habits/foodHabits";
import type { Portion } from "./portion";
import { createRecipeFood, isRecipe } from "./recipe";
import { resolveMealPortions, type SavedMeal } from "./savedMeal";

export type MealResolution = {
  /** The items, with each food at its current values. */
  portions: Portion[];
  /** `null` unless the meal is a recipe. */
  recipeFood: Food | null;
};

/**
 * A meal follows its custom foods and its recipes. A recipe follows its custom foods only, so two
 * recipes that hold each other do not form a cycle.
 */
export function resolveSavedMeals<Item extends SavedMeal & { id: string }>(
  savedMeals: Item[],
  customFoods: Food[],
): (Item & MealResolution)[] {
  const findCustomFood = createCurrentFoodLookup(customFoods, []);
  const recipes = savedMeals.filter(isRecipe).map((recipe) => {
    const portions = resolveMealPortions(recipe, findCustomFood);
    return { ...recipe, portions, recipeFood: createRecipeFood(recipe, portions) };
  });

  const recipeFoods = recipes.map(({ recipeFood }) => recipeFood);
  const findOwnFood = createCurrentFoodLookup([...customFoods, ...recipeFoods], []);
  const meals = savedMeals
    .filter((meal) => !isRecipe(meal))
    .map((meal) => ({
      ...meal,
      portions: resolveMealPortions(meal, findOwnFood),
      recipeFood: null,
    }));
  return [...recipes, ...meals];
}
