import { useMemo } from "react";
import { listImportedFoods } from "@/db/import/importedRecords";
import { listNamedQuickAdds } from "@/db/recordReads";
import { addCalendarDays } from "@/domain/calendarDate";
import {
  createFoodItem,
  createQuickAddItems,
  createSavedMealItem,
} from "@/domain/mealText/ownItems";
import { isRecipe } from "@/domain/recipe";
import { useDiary } from "../contexts";
import { useFoodHabits } from "../diary/useFoodHabits";
import { useSavedMeals } from "../myFoods/useSavedMeals";
import { combineQueryStatuses, useStoreQuery } from "../useStoreQuery";

const QUICK_ADD_HISTORY_DAYS = 365;
const MAX_QUICK_ADD_COUNT = 500;

/** Everything of the user's that search can find. `isFoodsOnly` leaves out what is not one food. */
export function useOwnItems(isFoodsOnly: boolean) {
  const { today } = useDiary();
  const dates = { from: addCalendarDays(today, -QUICK_ADD_HISTORY_DAYS), to: today };
  const habitsQuery = useFoodHabits();
  const mealsQuery = useSavedMeals();
  const quickAddsQuery = useStoreQuery({
    key: ["namedQuickAdds"],
    // Read once, so that logging a food does not scan a year of entries again.
    topics: [],
    isUncached: true,
    dates,
    read: (store) => listNamedQuickAdds(store, dates, MAX_QUICK_ADD_COUNT),
  });
  const importedItemsQuery = useStoreQuery({
    key: ["importedItems"],
    topics: ["import"],
    read: async (store) =>
      (await listImportedFoods(store)).map(({ portion, logCount }) =>
        createFoodItem(portion.food, logCount, portion),
      ),
  });

  const habits = habitsQuery.data;
  const meals = mealsQuery.data;
  const quickAdds = quickAddsQuery.data;
  const importedItems = importedItemsQuery.data;
  const data = useMemo(() => {
    if (!habits || !meals || !quickAdds || !importedItems) return undefined;
    const habitFoodIds = new Set(habits.map(({ food }) => food.id));
    const foodItems = [
      ...habits.map((habit) => createFoodItem(habit.food, habit.logCount, habit.lastPortion)),
      ...importedItems.filter(({ food }) => !habitFoodIds.has(food.id)),
    ];
    // A recipe is a food, so it is among the habits.
    const mealItems = meals.filter((meal) => !isRecipe(meal)).map(createSavedMealItem);
    return isFoodsOnly
      ? foodItems
      : [...foodItems, ...mealItems, ...createQuickAddItems(quickAdds)];
  }, [habits, meals, quickAdds, importedItems, isFoodsOnly]);

  return {
    data,
    habits,
    ...combineQueryStatuses([habitsQuery, mealsQuery, quickAddsQuery, importedItemsQuery]),
  };
}
