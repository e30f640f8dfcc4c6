import { useEffect, useState } from "react";
import type { FoodHabit } from "@/domain/habits/foodHabits";
import { searchFoods, type FoodSearchResult } from "@/domain/search/foodSearch";
import { useRegion } from "../useRegion";
import { useFoodCatalog } from "./useFoodCatalog";

/** The results for `query`, or `null` while it is blank. */
export function useFoodSearch(query: string, habits: FoodHabit[]) {
  const catalog = useFoodCatalog();
  const region = useRegion();
  const [result, setResult] = useState<FoodSearchResult | null>(null);
  useEffect(() => {
    let isCurrent = true;
    const ownItems = habits.map((habit) => ({
      ...habit,
      name: habit.food.name,
      brand: habit.food.brand,
    }));
    void searchFoods(catalog, query, { region, ownItems }).then(
      (next) => isCurrent && setResult(next),
    );
    return () => void (isCurrent = false);
  }, [catalog, query, habits, region]);
  return query.trim() ? result : null;
}
