import type { Portion } from "@/domain/portion";
import { createMealItem, savedMealSchema } from "@/domain/savedMeal";
import { updateMealItems, useMealDraftStore } from "@/stores/mealDraftStore";
import { showToast } from "@/stores/toastStore";

/** Why a meal cannot consist of `items`, in the user's words. */
export function getMealItemsError(items: Portion[]): string | undefined {
  return savedMealSchema.shape.items.safeParse(items.map(createMealItem)).error?.issues[0]?.message;
}

/** Adds `portion` to the meal being edited, or says that the meal is full. */
export function addMealItem(portion: Portion): void {
  // Undo finds the item by identity, and one `portion` may be added twice.
  const newItem = { ...portion };
  const error = getMealItemsError([...(useMealDraftStore.getState().items ?? []), newItem]);
  if (error) {
    showToast({ tone: "error", message: error });
    return;
  }
  updateMealItems((items) => [...items, newItem]);
  showToast({
    tone: "success",
    message: `Added ${portion.food.name}`,
    isForMealDraft: true,
    onUndo: () => updateMealItems((items) => items.filter((item) => item !== newItem)),
  });
}

export function replaceMealItem(itemIndex: number, portion: Portion): void {
  updateMealItems((items) => items.map((item, index) => (index === itemIndex ? portion : item)));
}

export function removeMealItem(itemIndex: number, removedItem: Portion): void {
  updateMealItems((items) => items.filter((item) => item !== removedItem));
  showToast({
    tone: "deletion",
    message: `Removed ${removedItem.food.name}`,
    isForMealDraft: true,
    onUndo: () =>
      updateMealItems((items) => [
        ...items.slice(0, itemIndex),
        removedItem,
        ...items.slice(itemIndex),
      ]),
  });
}
