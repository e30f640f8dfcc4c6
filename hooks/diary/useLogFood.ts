import { useMemo } from "react";
import { createEntryContent, type DiarySlot, type EntryContent } from "@/domain/entry";
import type { Portion } from "@/domain/portion";
import { formatPortionSize } from "@/domain/portionLabel";
import type { RecordChange } from "@/domain/sync/record";
import { showToast } from "@/stores/toastStore";
import { useSession, useUnits } from "../contexts";
import { useSaveChanges } from "../useSaveChanges";

/** Each function logs in one transaction, offers one Undo, and resolves to whether it saved. */
export function useLogFood() {
  const { store } = useSession();
  const { foodUnit } = useUnits();
  const saveChanges = useSaveChanges();

  return useMemo(() => {
    /** `newRecords` are created, and undone, together with `entries`. */
    async function logEntries(
      entries: (EntryContent & DiarySlot)[],
      message: string,
      newRecords: RecordChange[] = [],
    ) {
      const nowMs = store.getNowMs();
      const changes = entries.map((entry, index): RecordChange => ({
        kind: "entry",
        id: store.createId(),
        data: { ...entry, createdAt: nowMs + index },
      }));
      changes.push(...newRecords);
      const isSaved = await saveChanges(changes);
      if (isSaved) {
        const onUndo = () => saveChanges(changes.map((change) => ({ ...change, data: null })));
        showToast({ tone: "success", message, onUndo });
      }
      return isSaved;
    }

    function logContents(contents: EntryContent[], slot: DiarySlot, message: string) {
      return logEntries(
        contents.map((content) => ({ ...content, ...slot })),
        message,
      );
    }

    function logPortion(portion: Portion, slot: DiarySlot) {
      const message = `Logged ${portion.food.name}, ${formatPortionSize(portion, foodUnit)}`;
      return logContents([createEntryContent(portion)], slot, message);
    }

    return { logEntries, logContents, logPortion };
  }, [store, foodUnit, saveChanges]);
}
