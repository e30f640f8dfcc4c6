import { listRecords, type LiveRecord } from "@/db/recordReads";
import type { CalendarDate } from "@/domain/calendarDate";
import { compareEntriesByLogOrder } from "@/domain/entryOrder";
import type { Meal } from "@/domain/meal";
import { sumNutrients, type Nutrients } from "@/domain/nutrients";
import { useStoreQuery } from "../useStoreQuery";

export type DiaryEntry = LiveRecord<"entry">;
export type DiaryDay = { date: CalendarDate; entries: DiaryEntry[]; totals: Nutrients };

/** The entries of `date` in the order logged. While a new date loads, `data` is the previous one. */
export function useDayEntries(date: CalendarDate) {
  const dates = { from: date, to: date };
  return useStoreQuery({
    key: ["dayEntries"],
    topics: ["entry", "entrySyncState"],
    dates,
    keepsPreviousData: true,
    async read(store): Promise<DiaryDay> {
      const entries = (await listRecords(store, "entry", dates)).sort(compareEntriesByLogOrder);
      return { date, entries, totals: sumNutrients(entries) };
    },
  });
}

/** The entries of `meal` on `date`, or of the whole day without one. `undefined` while they load. */
export function useMealEntries(date: CalendarDate, meal?: Meal): DiaryEntry[] | undefined {
  const { data: day } = useDayEntries(date);
  if (day?.date !== date) return undefined;
  return day.entries.filter((entry) => !meal || entry.meal === meal);
}
