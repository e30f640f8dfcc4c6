import { useState } from "react";
import type { DiarySlot, EntryContent } from "@/domain/entry";
import { formatRelativeDay } from "@/domain/calendarDate";
import { showToast } from "@/stores/toastStore";
import { useDiary } from "../contexts";
import { useDiscardGuard } from "../useDiscardGuard";
import { useDeleteWithUndo, useSaveChanges } from "../useSaveChanges";
import type { DiaryEntry } from "./useDayEntries";

/** The part of Edit Entry that is the same for weighed and quick entries. */
export function useEntryEditor(entry: DiaryEntry, isContentEdited: boolean) {
  const { today } = useDiary();
  const [slot, setSlot] = useState<DiarySlot>({ date: entry.date, meal: entry.meal });
  const hasUnsavedChanges = isContentEdited || slot.date !== entry.date || slot.meal !== entry.meal;
  const leaveAfterSave = useDiscardGuard(hasUnsavedChanges);
  const saveChanges = useSaveChanges();
  const deleteWithUndo = useDeleteWithUndo();
  const original = { kind: "entry", id: entry.id, data: entry } as const;

  async function saveEntry(content: EntryContent) {
    const data = { ...content, ...slot, createdAt: entry.createdAt };
    if (!(await saveChanges([{ ...original, data }]))) return;
    leaveAfterSave();
    if (slot.date === entry.date) return;
    const message = `Moved to ${formatRelativeDay(slot.date, today)}`;
    showToast({ tone: "success", message, onUndo: () => saveChanges([original]) });
  }

  async function deleteEntry() {
    if (await deleteWithUndo(original, entry.nameSnapshot)) leaveAfterSave();
  }

  return { entry, slot, setSlot, hasUnsavedChanges, saveEntry, deleteEntry };
}
