import { useMemo } from "react";
import { sortByName } from "@/domain/nameFilter";
import { resolveMealPortions } from "@/domain/savedMeal";
import { useRecords } from "../useRecords";
import { useCurrentFoodLookup } from "./useCurrentFoodLookup";

/** The saved meals by name, with each item's food at its current values. */
export function useSavedMeals() {
  const { data: savedMeals, isError, refetch } = useRecords("savedMeal");
  const findCurrentFood = useCurrentFoodLookup();
  const data = useMemo(() => {
    if (!savedMeals || !findCurrentFood) return undefined;
    return sortByName(savedMeals).map((savedMeal) => ({
      ...savedMeal,
      items: resolveMealPortions(savedMeal, findCurrentFood),
    }));
  }, [savedMeals, findCurrentFood]);
  return { data, isError, refetch };
}
