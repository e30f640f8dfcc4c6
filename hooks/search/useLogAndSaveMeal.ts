import { countRecords } from "@/db/recordReads";
import { getEntryPortion, type DiarySlot, type EntryContent } from "@/domain/entry";
import { canCreateRecord } from "@/domain/freeLimits";
import { suggestMealName } from "@/domain/mealText/mealRows";
import { createMealItem, MAX_SAVED_MEAL_ITEMS } from "@/domain/savedMeal";
import { showToast } from "@/stores/toastStore";
import { useDiary, useSession } from "../contexts";
import { useLogFood } from "../diary/useLogFood";
import { openPaywall } from "../navigation";

/** Returns a function that logs `contents` and saves them as a meal, with one Undo for both. */
export function useLogAndSaveMeal() {
  const { store } = useSession();
  const { tier } = useDiary();
  const { logEntries } = useLogFood();

  return async (contents: EntryContent[], slot: DiarySlot, message: string): Promise<boolean> => {
    const portions = contents.flatMap((content) => getEntryPortion(content) ?? []);
    if (portions.length < contents.length) {
      showToast({
        tone: "error",
        message: "A saved meal can’t hold a quick add. Remove it first.",
      });
      return false;
    }
    if (portions.length > MAX_SAVED_MEAL_ITEMS) {
      showToast({
        tone: "error",
        message: `A saved meal holds up to ${MAX_SAVED_MEAL_ITEMS} foods.`,
      });
      return false;
    }
    if (!canCreateRecord("savedMeal", await countRecords(store, "savedMeal"), tier)) {
      openPaywall("savedMeal");
      return false;
    }
    const data = { name: suggestMealName(portions), items: portions.map(createMealItem) };
    return logEntries(
      contents.map((content) => ({ ...content, ...slot })),
      `${message}, and saved “${data.name}”`,
      [{ kind: "savedMeal", id: store.createId(), data }],
    );
  };
}
