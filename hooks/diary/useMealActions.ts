import { formatRelativeDay } from "@/domain/calendarDate";
import type { DiarySlot } from "@/domain/entry";
import { MEAL_LABELS } from "@/domain/meal";
import { showToast } from "@/stores/toastStore";
import { useDiary } from "../contexts";
import { useDeleteWithUndo, useSaveChanges } from "../useSaveChanges";
import type { DiaryEntry } from "./useDayEntries";

/** Each function changes all of a meal's `entries`, offers one Undo, and resolves to whether it saved. */
export function useMealActions(slot: DiarySlot, entries: DiaryEntry[]) {
  const { today } = useDiary();
  const saveChanges = useSaveChanges();
  const deleteWithUndo = useDeleteWithUndo();

  function saveSlot({ date, meal }: DiarySlot) {
    return saveChanges(entries.map(({ id }) => ({ kind: "entry", id, fields: { date, meal } })));
  }

  async function moveMeal(target: DiarySlot) {
    if (!(await saveSlot(target))) return false;
    const message = `Moved to ${MEAL_LABELS[target.meal]} · ${formatRelativeDay(target.date, today)}`;
    showToast({ tone: "success", message, onUndo: () => saveSlot(slot) });
    return true;
  }

  function clearMeal() {
    const records = entries.map((entry) => ({ kind: "entry", id: entry.id, data: entry }) as const);
    return deleteWithUndo(records, `Cleared ${MEAL_LABELS[slot.meal]}`);
  }

  return { moveMeal, clearMeal };
}
