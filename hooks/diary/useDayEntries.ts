import { listRecords, type LiveRecord } from "@/db/recordReads";
import type { CalendarDate } from "@/domain/calendarDate";
import { compareEntriesByLogOrder } from "@/domain/entryOrder";
import { sumNutrients, type Nutrients } from "@/domain/nutrients";
import { useStoreQuery } from "../useStoreQuery";

export type DiaryEntry = LiveRecord<"entry">;
export type DiaryDay = { date: CalendarDate; entries: DiaryEntry[]; totals: Nutrients };

/** The entries of `date` in the order logged. While a new date loads, `data` is the previous one. */
export function useDayEntries(date: CalendarDate) {
  const dates = { from: date, to: date };
  return useStoreQuery({
    key: ["dayEntries"],
    topics: ["entry"],
    dates,
    keepsPreviousData: true,
    async read(store): Promise<DiaryDay> {
      const entries = (await listRecords(store, "entry", dates)).sort(compareEntriesByLogOrder);
      return { date, entries, totals: sumNutrients(entries) };
    },
  });
}
