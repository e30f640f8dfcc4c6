import { useMemo } from "react";
import { listLatestRecords } from "@/db/recordReads";
import { listScannedProducts } from "@/db/scannedProducts";
import { addCalendarDays, SUPPORTED_DATES } from "@/domain/calendarDate";
import type { Food } from "@/domain/food";
import { buildFoodHabits } from "@/domain/habits/foodHabits";
import { useDiary } from "../contexts";
import { useSavedMeals } from "../myFoods/useSavedMeals";
import { useRecords } from "../useRecords";
import { combineQueryStatuses, useStoreQuery } from "../useStoreQuery";
import { useDayEntries } from "./useDayEntries";
import { useDetailedFoods } from "./useFoodCatalog";

/** The foods that the user made: custom foods, and a food for each recipe. */
function useOwnFoods() {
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

/** About a month of a full diary. A count, not a date range, so that habits survive a break. */
const MAX_PAST_ENTRIES = 400;
const MAX_PRODUCTS = 500;

/** Today is read apart from the past, so logging re-reads one day. */
export function useFoodHabits() {
  const { today } = useDiary();
  const pastDates = { from: SUPPORTED_DATES.from, to: addCalendarDays(today, -1) };

  const todayQuery = useDayEntries(today);
  const pastQuery = useStoreQuery({
    key: ["latestEntries"],
    topics: ["entry"],
    dates: pastDates,
    read: (store) => listLatestRecords(store, "entry", pastDates, MAX_PAST_ENTRIES),
  });
  const customFoodsQuery = useOwnFoods();
  const productsQuery = useStoreQuery({
    key: ["scannedProducts"],
    topics: ["scannedProduct"],
    read: (store) => listScannedProducts(store, MAX_PRODUCTS),
  });

  const todayEntries = todayQuery.data?.entries;
  const pastEntries = pastQuery.data;
  const customFoods = customFoodsQuery.data;
  const products = productsQuery.data;
  const detailedFoods = useDetailedFoods(pastEntries);
  const habits = useMemo(() => {
    if (!todayEntries || !pastEntries || !customFoods || !products) return undefined;
    return buildFoodHabits({
      entries: [...pastEntries, ...todayEntries],
      customFoods,
      products: [...products, ...(detailedFoods ?? [])],
      today,
    });
  }, [todayEntries, pastEntries, customFoods, products, detailedFoods, today]);

  const queries = [todayQuery, pastQuery, customFoodsQuery, productsQuery];
  return { data: habits, ...combineQueryStatuses(queries) };
}
