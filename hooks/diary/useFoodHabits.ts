import { useDeferredValue, useMemo } from "react";
import { listLatestRecords } from "@/db/recordReads";
import { listScannedProducts } from "@/db/scannedProducts";
import { addCalendarDays, SUPPORTED_DATES } from "@/domain/calendarDate";
import { buildFoodHabits, type FoodHabit } from "@/domain/habits/foodHabits";
import { useDiary } from "../contexts";
import { useRecords } from "../useRecords";
import { useStoreQuery } from "../useStoreQuery";
import { useDayEntries } from "./useDayEntries";

/** About a month of a full diary. A count, not a date range, so that habits survive a break. */
const MAX_PAST_ENTRIES = 400;
const MAX_PRODUCTS = 500;

/** `undefined` while loading. Today is read apart from the past, so logging re-reads one day. */
export function useFoodHabits(): FoodHabit[] | undefined {
  const { today } = useDiary();
  const pastDates = { from: SUPPORTED_DATES.from, to: addCalendarDays(today, -1) };

  const todayEntries = useDeferredValue(useDayEntries(today).data?.entries);
  const { data: pastEntries } = useStoreQuery({
    key: ["latestEntries"],
    topics: ["entry"],
    dates: pastDates,
    read: (store) => listLatestRecords(store, "entry", pastDates, MAX_PAST_ENTRIES),
  });
  const { data: customFoods } = useRecords("food");
  const { data: products } = useStoreQuery({
    key: ["scannedProducts"],
    topics: ["scannedProduct"],
    read: (store) => listScannedProducts(store, MAX_PRODUCTS),
  });

  return useMemo(() => {
    if (!todayEntries || !pastEntries || !customFoods || !products) return undefined;
    return buildFoodHabits({
      entries: [...pastEntries, ...todayEntries],
      customFoods,
      products,
      today,
    });
  }, [todayEntries, pastEntries, customFoods, products, today]);
}
