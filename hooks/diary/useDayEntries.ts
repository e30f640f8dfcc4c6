import type { QueryClient } from "@tanstack/react-query";
import { listRecords, type LiveRecord } from "@/db/recordReads";
import type { CalendarDate } from "@/domain/calendarDate";
import { sumNutrients, type Nutrients } from "@/domain/nutrients";
import type { RecordChange } from "@/domain/sync/record";
import { useStoreQuery } from "../useStoreQuery";

export type DiaryEntry = LiveRecord<"entry">;
export type DiaryDay = { date: CalendarDate; entries: DiaryEntry[]; totals: Nutrients };

const QUERY_KEY = ["dayEntries"];

function compareByLogOrder(left: DiaryEntry, right: DiaryEntry): number {
  return left.createdAt - right.createdAt || (left.id < right.id ? -1 : 1);
}

function buildDiaryDay(date: CalendarDate, entries: DiaryEntry[]): DiaryDay {
  return { date, entries: [...entries].sort(compareByLogOrder), totals: sumNutrients(entries) };
}

/** The entries of `date` in the order logged. While a new date loads, `data` is the previous one. */
export function useDayEntries(date: CalendarDate) {
  const dates = { from: date, to: date };
  return useStoreQuery({
    key: QUERY_KEY,
    topics: ["entry"],
    dates,
    keepsPreviousData: true,
    read: async (store) => buildDiaryDay(date, await listRecords(store, "entry", dates)),
  });
}

/** Shows committed `records` in the cached days at once, ahead of the read that confirms them. */
export function updateCachedDays(queryClient: QueryClient, records: RecordChange[]): void {
  const changes = records.filter((record) => record.kind === "entry");
  queryClient.setQueriesData<DiaryDay>({ queryKey: QUERY_KEY, type: "active" }, (day) => {
    if (!day) return undefined;
    const keptEntries = day.entries.filter((entry) => !changes.some(({ id }) => id === entry.id));
    const writtenEntries = changes.flatMap(({ id, data }): DiaryEntry[] =>
      data?.date === day.date ? [{ ...data, id, syncState: "pending", syncError: null }] : [],
    );
    return buildDiaryDay(day.date, [...keptEntries, ...writtenEntries]);
  });
}
