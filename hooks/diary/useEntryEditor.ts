import { useState } from "react";
import type { DiarySlot, Entry, EntryContent } from "@/domain/entry";
import { formatRelativeDay } from "@/domain/calendarDate";
import { pickChangedFields } from "@/domain/sync/recordEdits";
import { showToast } from "@/stores/toastStore";
import { useDiary } from "../contexts";
import { useDiscardGuard } from "../useDiscardGuard";
import { useDeleteWithUndo, useSaveChanges } from "../useSaveChanges";
import type { DiaryEntry } from "./useDayEntries";

/** The part of Edit Entry that is the same for foods and quick adds. */
export function useEntryEditor(entry: DiaryEntry, isContentEdited: boolean) {
  const { today } = useDiary();
  // Holds only what the user chose, so that the other half of the slot follows a sync.
  const [slotEdits, setSlotEdits] = useState<Partial<DiarySlot>>({});
  const slot: DiarySlot = { date: entry.date, meal: entry.meal, ...slotEdits };
  const hasUnsavedChanges = isContentEdited || slot.date !== entry.date || slot.meal !== entry.meal;
  const leaveAfterSave = useDiscardGuard(hasUnsavedChanges);
  const saveChanges = useSaveChanges();
  const deleteWithUndo = useDeleteWithUndo();
  const key = { kind: "entry", id: entry.id } as const;

  function setSlot({ date, meal }: DiarySlot) {
    setSlotEdits({ ...(date !== entry.date && { date }), ...(meal !== entry.meal && { meal }) });
  }

  function saveDifference(before: Entry, after: Entry) {
    return saveChanges([{ ...key, fields: pickChangedFields("entry", before, after) }]);
  }

  /** `content` is `null` if the user has not touched it. */
  async function saveEntry(content: EntryContent | null) {
    const editedEntry: Entry = { ...entry, ...content, ...slot };
    if (!(await saveDifference(entry, editedEntry))) return;
    leaveAfterSave();
    if (slot.date === entry.date) return;
    const message = `Moved to ${formatRelativeDay(slot.date, today)}`;
    showToast({ tone: "success", message, onUndo: () => saveDifference(editedEntry, entry) });
  }

  async function deleteEntry() {
    if (await deleteWithUndo([{ ...key, data: entry }], `Deleted ${entry.nameSnapshot}`))
      leaveAfterSave();
  }

  return { entry, slot, setSlot, hasUnsavedChanges, saveEntry, deleteEntry };
}
