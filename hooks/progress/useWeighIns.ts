import { listLatestRecords, type LiveRecord } from "@/db/recordReads";
import { revertWeighIns } from "@/db/weighIns";
import type { CalendarDate } from "@/domain/calendarDate";
import { deriveDatedId } from "@/domain/ids";
import { listWeighInChanges } from "@/domain/progress/weighInChanges";
import { formatBodyWeight } from "@/domain/units";
import type { WeighIn } from "@/domain/weighIn";
import { showToast, type Toast } from "@/stores/toastStore";
import { useDiary, useSession, useUnits } from "../contexts";
import { useRecord } from "../useRecords";
import { reportWriteFailure, useSaveChanges } from "../useSaveChanges";
import { useStoreQuery } from "../useStoreQuery";

export type StoredWeighIn = LiveRecord<"weight">;

export function useWeighInOnDate(date: CalendarDate) {
  return useRecord("weight", deriveDatedId("weight", date));
}

/** The `limit` latest weigh-ins that the tier can see, newest first. */
export function useLatestWeighIns(limit: number) {
  const { tier, visibleDates, latestStartedDate } = useDiary();
  const dates = { from: visibleDates.from, to: latestStartedDate };
  return useStoreQuery({
    key: ["latestWeighIns", limit],
    topics: ["weight", "weightSyncState"],
    dates,
    keepsPreviousData: tier === "paid",
    read: (store) => listLatestRecords(store, "weight", dates, limit),
  });
}

/** Returns a function that turns the weigh-ins `before` into `after`, and offers Undo in `toast`. */
export function useChangeWeighIns() {
  const { store } = useSession();
  const saveChanges = useSaveChanges();

  async function undoChange(before: WeighIn[], after: WeighIn[]) {
    if (await revertWeighIns(store, before, after)) return;
    showToast({ tone: "success", message: "Kept your newer weigh-in for that day" });
  }

  return async (before: WeighIn[], after: WeighIn[], toast: Pick<Toast, "tone" | "message">) => {
    const isSaved = await saveChanges(listWeighInChanges(before, after));
    if (isSaved)
      showToast({ ...toast, onUndo: () => reportWriteFailure(undoChange(before, after)) });
    return isSaved;
  };
}

/** Returns a function that deletes a weigh-in, offers Undo, and resolves to whether it did. */
export function useDeleteWeighIn() {
  const { bodyUnit } = useUnits();
  const changeWeighIns = useChangeWeighIns();
  return (weighIn: WeighIn) =>
    changeWeighIns([weighIn], [], {
      tone: "deletion",
      message: `Deleted ${formatBodyWeight(weighIn.kg, bodyUnit)}`,
    });
}
