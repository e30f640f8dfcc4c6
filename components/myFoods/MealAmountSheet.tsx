import type { Portion } from "@/domain/portion";
import { addMealItem, removeMealItem, replaceMealItem } from "@/hooks/myFoods/mealItemActions";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import type { MealAmountDraft } from "@/stores/mealDraftStore";
import { AmountSheet } from "../logging/AmountSheet";
import { Button } from "../ui/Button";

type MealAmountSheetProps = { draft: MealAmountDraft };

export function MealAmountSheet({ draft: { portion, itemIndex, onSaved } }: MealAmountSheetProps) {
  const closeScreen = useCloseScreen();

  function saveItem(item: Portion) {
    if (itemIndex === null) addMealItem(item);
    else replaceMealItem(itemIndex, item);
    onSaved?.();
    closeScreen();
  }

  function removeItem(index: number) {
    removeMealItem(index, portion);
    closeScreen();
  }

  return (
    <AmountSheet
      label="Amount in meal"
      portion={portion}
      submitTitle={itemIndex === null ? "Add to meal" : "Set amount"}
      onSubmit={saveItem}
    >
      {itemIndex !== null && (
        <Button variant="danger" title="Remove from meal" onPress={() => removeItem(itemIndex)} />
      )}
    </AmountSheet>
  );
}
