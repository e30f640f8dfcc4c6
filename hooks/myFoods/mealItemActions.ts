import type { Portion } from "@/domain/portion";
import { createMealItem, savedMealSchema } from "@/domain/savedMeal";
import { updateMealItems, useMealDraftStore } from "@/stores/mealDraftStore";
import { showToast } from "@/stores/toastStore";
import { openAmountEditor } from "../navigation";

/** Why a meal cannot consist of `items`, in the user's words. */
export function getMealItemsError(items: Portion[]): string | undefined {
  return savedMealSchema.shape.items.safeParse(items.map(createMealItem)).error?.issues[0]?.message;
}

/** Adds `portions` to the meal being edited, or says that the meal is full and returns `false`. */
export function addMealItems(portions: Portion[]): boolean {
  // Undo finds the items by identity, and one portion may be added twice.
  const newItems = portions.map((portion) => ({ ...portion }));
  const error = getMealItemsError([...(useMealDraftStore.getState().items ?? []), ...newItems]);
  if (error) {
    showToast({ tone: "error", message: error });
    return false;
  }
  updateMealItems((items) => [...items, ...newItems]);
  showToast({
    tone: "success",
    message: `Added ${portions.length === 1 ? portions[0]?.food.name : `${portions.length} foods`}`,
    isForMealDraft: true,
    onUndo: () => updateMealItems((items) => items.filter((item) => !newItems.includes(item))),
  });
  return true;
}

/** Asks for the amount first. Resolves to whether the user chose one. */
export async function addMealItemWithAmount(portion: Portion): Promise<boolean> {
  const result = await openAmountEditor({ portion, submitTitle: "Add" });
  if (!result || result === "removed") return false;
  return addMealItems([result]);
}

export async function editMealItem(itemIndex: number, portion: Portion): Promise<void> {
  const result = await openAmountEditor({
    portion,
    submitTitle: "Set amount",
    removeTitle: "Remove",
  });
  if (result === "removed") removeMealItem(itemIndex, portion);
  else if (result)
    updateMealItems((items) => items.map((item, index) => (index === itemIndex ? result : item)));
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
