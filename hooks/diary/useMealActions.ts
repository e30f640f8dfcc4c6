import { formatRelativeDay } from "@/domain/calendarDate";
import type { DiarySlot } from "@/domain/entry";
import { MEAL_LABELS } from "@/domain/meal";
import { createRestoration } from "@/domain/sync/recordChanges";
import { showToast } from "@/stores/toastStore";
import { useDiary } from "../contexts";
import { useSaveChanges } from "../useSaveChanges";
import type { DiaryEntry } from "./useDayEntries";

/** Each function changes all of a meal's `entries`, offers one Undo, and resolves to whether it saved. */
export function useMealActions(slot: DiarySlot, entries: DiaryEntry[]) {
  const { today } = useDiary();
  const saveChanges = useSaveChanges();

  function saveSlot({ date, meal }: DiarySlot) {
    return saveChanges(entries.map(({ id }) => ({ kind: "entry", id, fields: { date, meal } })));
  }

  async function moveMeal(target: DiarySlot) {
    if (!(await saveSlot(target))) return false;
    const message = `Moved to ${MEAL_LABELS[target.meal]} · ${formatRelativeDay(target.date, today)}`;
    showToast({ tone: "success", message, onUndo: () => saveSlot(slot) });
    return true;
  }

  async function clearMeal() {
    const records = entries.map((entry) => ({ kind: "entry", id: entry.id, data: entry }) as const);
    if (!(await saveChanges(records.map((record) => ({ ...record, data: null }))))) return false;
    const message = `Cleared ${MEAL_LABELS[slot.meal]}`;
    showToast({
      tone: "deletion",
      message,
      onUndo: () => saveChanges(records.map(createRestoration)),
    });
    return true;
  }

  return { moveMeal, clearMeal };
}
