import { listRecords, type LiveRecord } from "@/db/recordReads";
import type { CalendarDate } from "@/domain/calendarDate";
import { getGoalOnDate } from "@/domain/goal";
import { sumNutrients } from "@/domain/nutrients";
import { useDiary } from "../contexts";
import { useStoreQuery } from "../useStoreQuery";

export type DiaryEntry = LiveRecord<"entry">;

function compareByLogOrder(left: DiaryEntry, right: DiaryEntry): number {
  return left.createdAt - right.createdAt || (left.id < right.id ? -1 : 1);
}

/** The entries of `date` in the order logged. While a new date loads, `data` is the previous one. */
export function useDayEntries(date: CalendarDate) {
  const dates = { from: date, to: date };
  return useStoreQuery({
    key: ["dayEntries"],
    topics: ["entry"],
    dates,
    keepsPreviousData: true,
    read: async (store) => {
      const entries = (await listRecords(store, "entry", dates)).sort(compareByLogOrder);
      return { date, entries, totals: sumNutrients(entries) };
    },
  });
}

export type DiaryDay = NonNullable<ReturnType<typeof useDayEntries>["data"]>;

export function useGoalOnDate(date: CalendarDate) {
  return getGoalOnDate(useDiary().goalHistory, date);
}
