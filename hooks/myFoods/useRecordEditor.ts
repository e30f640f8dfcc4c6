import { countRecords, type LiveRecord } from "@/db/recordReads";
import { updateMealSnapshots } from "@/db/savedMeals";
import { canCreateRecord, type LimitedRecordKind } from "@/domain/freeLimits";
import type { RecordChange, RecordData } from "@/domain/sync/record";
import { pickChangedFields, type RecordEdit } from "@/domain/sync/recordEdits";
import { showToast } from "@/stores/toastStore";
import { useDiary, useSession } from "../contexts";
import { openPaywall } from "../navigation";
import { useDiscardGuard } from "../useDiscardGuard";
import { reportWriteFailure, useDeleteWithUndo, useSaveChanges } from "../useSaveChanges";

/** Returns a function that deletes a food, meal or recipe with an Undo. Meals that hold it keep its latest values. */
export function useDeleteOwnRecord() {
  const { store } = useSession();
  const deleteWithUndo = useDeleteWithUndo();
  return async <Kind extends LimitedRecordKind>(kind: Kind, record: LiveRecord<Kind>) =>
    (await reportWriteFailure(updateMealSnapshots(store))) &&
    // TypeScript cannot relate a generic `kind` to one member of the union.
    deleteWithUndo(
      [{ kind, id: record.id, data: record } as RecordChange],
      `Deleted ${record.name}`,
    );
}

/** Saving, deleting and leaving for the food and meal editors. `record` is absent for a new one. */
export function useRecordEditor<Kind extends LimitedRecordKind>(
  kind: Kind,
  record: LiveRecord<Kind> | undefined,
  hasUnsavedChanges: boolean,
) {
  const { store } = useSession();
  const { tier } = useDiary();
  const leaveAfterSave = useDiscardGuard(hasUnsavedChanges);
  const saveChanges = useSaveChanges();
  const deleteOwnRecord = useDeleteOwnRecord();

  /** Closes the editor and resolves to the id, or keeps it open and resolves to `null`. */
  async function saveRecord(data: RecordData[Kind]): Promise<string | null> {
    if (!record && !canCreateRecord(kind, await countRecords(store, kind), tier)) {
      openPaywall(kind);
      return null;
    }
    const id = record?.id ?? store.createId();
    const fields = record ? pickChangedFields(kind, record, data) : data;
    if (!(await saveChanges([{ kind, id, fields, initial: data } as RecordEdit]))) return null;
    await reportWriteFailure(updateMealSnapshots(store));
    leaveAfterSave();
    showToast({ tone: "success", message: `Saved ${data.name}` });
    return id;
  }

  async function deleteRecord(): Promise<void> {
    if (record && (await deleteOwnRecord(kind, record))) {
      leaveAfterSave();
    }
  }

  return { saveRecord, deleteRecord };
}
