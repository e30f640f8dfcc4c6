import { useCallback } from "react";
import { writeRecords } from "@/db/recordWrites";
import type { RecordChange } from "@/domain/sync/record";
import { createRestoration } from "@/domain/sync/recordChanges";
import type { RecordWrite } from "@/domain/sync/recordEdits";
import { showToast } from "@/stores/toastStore";
import { useSession } from "./contexts";

/** Resolves to whether `write` succeeded, and tells the user when it did not. */
export async function reportWriteFailure(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    console.error("Write to the local store failed", error);
    showToast({
      tone: "error",
      message: "That wasn’t saved. Check your phone’s free storage and try again.",
    });
    return false;
  }
}

/** Returns a function that stores `changes` in one transaction and resolves to whether it did. */
export function useSaveChanges() {
  const { store } = useSession();
  return useCallback(
    (changes: RecordWrite[]) => reportWriteFailure(writeRecords(store, changes)),
    [store],
  );
}

/** Returns a function that deletes `records` in one transaction and shows `message` with an Undo. */
export function useDeleteWithUndo() {
  const saveChanges = useSaveChanges();
  return useCallback(
    async (records: RecordChange[], message: string) => {
      const isDeleted = await saveChanges(records.map((record) => ({ ...record, data: null })));
      if (isDeleted) {
        showToast({
          tone: "deletion",
          message,
          onUndo: () => saveChanges(records.map(createRestoration)),
        });
      }
      return isDeleted;
    },
    [saveChanges],
  );
}
