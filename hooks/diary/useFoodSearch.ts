import { useEffect, useMemo } from "react";
import { loadFoodTable } from "@/data/foodTable";
import type { FoodHabit } from "@/domain/habits/foodHabits";
import { createFoodSearch, type FoodSearch } from "@/domain/search/foodSearch";

/** Past the sheet's opening animation, and before most first keystrokes. */
const INDEX_DELAY_MS = 250;

let foodSearch: FoodSearch | undefined;

function loadFoodSearch(): FoodSearch {
  foodSearch ??= createFoodSearch(loadFoodTable());
  return foodSearch;
}

/** The results for `query`, or `null` while it is blank. */
export function useFoodSearch(query: string, habits: FoodHabit[]) {
  useEffect(() => {
    const timer = setTimeout(loadFoodSearch, INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return useMemo(
    () => (query.trim() ? loadFoodSearch().searchFoods(query, habits) : null),
    [query, habits],
  );
}
