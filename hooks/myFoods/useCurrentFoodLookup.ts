import { useMemo } from "react";
import { createCurrentFoodLookup } from "@/domain/habits/foodHabits";
import { useRecords } from "../useRecords";

/** Maps a food to the user's latest edit or correction of it. `undefined` while loading. */
export function useCurrentFoodLookup() {
  const { data: customFoods } = useRecords("food");
  return useMemo(() => customFoods && createCurrentFoodLookup(customFoods, []), [customFoods]);
}
