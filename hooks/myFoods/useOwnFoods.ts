import { useMemo } from "react";
import type { Food } from "@/domain/food";
import { createCurrentFoodLookup } from "@/domain/habits/foodHabits";
import { createRecipeFood, isRecipe } from "@/domain/recipe";
import { resolveMealPortions } from "@/domain/savedMeal";
import { useRecords } from "../useRecords";
import { combineQueryStatuses } from "../useStoreQuery";

/** The foods that the user made: custom foods, and a food for each recipe. */
export function useOwnFoods() {
  const customFoodsQuery = useRecords("food");
  const savedMealsQuery = useRecords("savedMeal");
  const customFoods = customFoodsQuery.data;
  const savedMeals = savedMealsQuery.data;

  const data = useMemo((): Food[] | undefined => {
    if (!customFoods || !savedMeals) return undefined;
    const findCurrentFood = createCurrentFoodLookup(customFoods, []);
    const recipeFoods = savedMeals
      .filter(isRecipe)
      .map((recipe) => createRecipeFood(recipe, resolveMealPortions(recipe, findCurrentFood)));
    return [...customFoods, ...recipeFoods];
  }, [customFoods, savedMeals]);

  return { data, ...combineQueryStatuses([customFoodsQuery, savedMealsQuery]) };
}
