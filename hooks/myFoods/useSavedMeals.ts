import { useMemo } from "react";
import type { LiveRecord } from "@/db/recordReads";
import { sortByName } from "@/domain/nameFilter";
import type { Portion } from "@/domain/portion";
import { resolveMealPortions } from "@/domain/savedMeal";
import { useRecords } from "../useRecords";
import { useCurrentFoodLookup } from "./useCurrentFoodLookup";

export type ResolvedMeal = LiveRecord<"savedMeal"> & { portions: Portion[] };

/** The saved meals by name, with each item's food at its current values. */
export function useSavedMeals() {
  const { data: savedMeals, isError, refetch } = useRecords("savedMeal");
  const findCurrentFood = useCurrentFoodLookup();
  const data = useMemo(() => {
    if (!savedMeals || !findCurrentFood) return undefined;
    return sortByName(savedMeals).map((savedMeal) => ({
      ...savedMeal,
      portions: resolveMealPortions(savedMeal, findCurrentFood),
    }));
  }, [savedMeals, findCurrentFood]);
  return { data, isError, refetch };
}
