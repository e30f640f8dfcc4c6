import { useMemo } from "react";
import type { Food } from "@/domain/food";
import { useRecords } from "../useRecords";
import { combineQueryStatuses } from "../useStoreQuery";
import { useSavedMeals } from "./useSavedMeals";

/** The foods that the user made: custom foods, and a food for each recipe. */
export function useOwnFoods() {
  const customFoodsQuery = useRecords("food");
  const savedMealsQuery = useSavedMeals();
  const customFoods = customFoodsQuery.data;
  const savedMeals = savedMealsQuery.data;

  const data = useMemo((): Food[] | undefined => {
    if (!customFoods || !savedMeals) return undefined;
    return [...customFoods, ...savedMeals.flatMap(({ recipeFood }) => recipeFood ?? [])];
  }, [customFoods, savedMeals]);

  return { data, ...combineQueryStatuses([customFoodsQuery, savedMealsQuery]) };
}
