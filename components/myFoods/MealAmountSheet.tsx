import { describeFoodOrigin } from "@/domain/portionLabel";
import { addMealItem, removeMealItem, replaceMealItem } from "@/hooks/myFoods/mealItemActions";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useSubmit } from "@/hooks/useSubmit";
import type { MealAmountDraft } from "@/stores/mealDraftStore";
import { AmountFields, useAmountForm } from "../logging/AmountFields";
import { FoodReferenceValues } from "../logging/PortionFigures";
import { Button } from "../ui/Button";
import { Sheet, SheetScrollView } from "../ui/Sheet";
import { SheetHeader } from "../ui/SheetChrome";

type MealAmountSheetProps = { draft: MealAmountDraft };

export function MealAmountSheet({ draft: { portion, itemIndex, onSaved } }: MealAmountSheetProps) {
  const { food } = portion;
  const form = useAmountForm(portion);
  const closeScreen = useCloseScreen();

  const submitAmount = useSubmit(form, ({ amount: grams }) => {
    if (itemIndex === null) addMealItem({ food, grams });
    else replaceMealItem(itemIndex, { food, grams });
    onSaved?.();
    closeScreen();
  });

  function removeItem(index: number) {
    removeMealItem(index, portion);
    closeScreen();
  }

  return (
    <Sheet label="Amount in meal">
      <SheetScrollView>
        <SheetHeader title={food.name} subtitle={describeFoodOrigin(food)} />
        <AmountFields autoFocus form={form} food={food} onSubmit={submitAmount} />
        <FoodReferenceValues food={food} />
        <Button title={itemIndex === null ? "Add to meal" : "Set amount"} onPress={submitAmount} />
        {itemIndex !== null && (
          <Button variant="danger" title="Remove from meal" onPress={() => removeItem(itemIndex)} />
        )}
      </SheetScrollView>
    </Sheet>
  );
}
