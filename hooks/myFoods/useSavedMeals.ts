import { listResolvedMeals } from "@/db/savedMeals";
import { sortByName } from "@/domain/nameFilter";
import { useStoreQuery } from "../useStoreQuery";

/** The saved meals and recipes by name, with each item's food at its current values. */
export function useSavedMeals() {
  return useStoreQuery({
    key: ["savedMeals"],
    topics: ["savedMeal", "savedMealSyncState", "food"],
    read: async (store) => sortByName(await listResolvedMeals(store)),
  });
}
