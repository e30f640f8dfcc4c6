import { listLatestRecords, type LiveRecord } from "@/db/recordReads";
import type { CalendarDate } from "@/domain/calendarDate";
import { deriveDatedId } from "@/domain/ids";
import { createWeighInChange } from "@/domain/sync/recordChanges";
import { formatBodyWeight } from "@/domain/units";
import type { WeighIn } from "@/domain/weighIn";
import { useDiary } from "../contexts";
import { useRecord } from "../useRecords";
import { useDeleteWithUndo } from "../useSaveChanges";
import { useStoreQuery } from "../useStoreQuery";

export type StoredWeighIn = LiveRecord<"weight">;

export function useWeighInOnDate(date: CalendarDate) {
  return useRecord("weight", deriveDatedId("weight", date));
}

/** The `limit` latest weigh-ins that the tier can see, newest first. */
export function useLatestWeighIns(limit: number) {
  const { tier, visibleDates } = useDiary();
  return useStoreQuery({
    key: ["latestWeighIns", limit],
    topics: ["weight"],
    dates: visibleDates,
    keepsPreviousData: tier === "paid",
    read: (store) => listLatestRecords(store, "weight", visibleDates, limit),
  });
}

/** Returns a function that deletes a weigh-in, offers Undo, and resolves to whether it did. */
export function useDeleteWeighIn() {
  const { units } = useDiary().profile;
  const deleteWithUndo = useDeleteWithUndo();
  return (weighIn: WeighIn) =>
    deleteWithUndo(createWeighInChange(weighIn), formatBodyWeight(weighIn.kg, units));
}
