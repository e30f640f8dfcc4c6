import { listMealProtein } from "@/db/mealProtein";
import { getProgressWindow } from "@/domain/progress/progressWindow";
import { calculateMealAverages } from "@/domain/progress/proteinByMeal";
import { useDiary } from "../contexts";
import { useStoreQuery } from "../useStoreQuery";

export function useMealAverages() {
  const dates = getProgressWindow(useDiary().today);
  return useStoreQuery({
    key: ["mealAverages"],
    topics: ["entry"],
    dates,
    read: async (store) => calculateMealAverages(await listMealProtein(store, dates)),
  });
}
