import { useState } from "react";
import { View } from "react-native";
import { formatRelativeDay } from "@/domain/calendarDate";
import type { Food } from "@/domain/food";
import { MEAL_LABELS } from "@/domain/meal";
import { repeatPortion, type Portion } from "@/domain/portion";
import { describeFoodOrigin } from "@/domain/portionLabel";
import { createFoodDraft } from "@/domain/products/foodDraft";
import { useDiary } from "@/hooks/contexts";
import { useLogFood } from "@/hooks/diary/useLogFood";
import { useLoggingSlot } from "@/hooks/diary/useLoggingSlot";
import { openPrefilledFood } from "@/hooks/myFoods/navigation";
import { returnToToday, type PortionDraft } from "@/hooks/navigation";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useSubmit } from "@/hooks/useSubmit";
import { MealSelector } from "../diary/MealSelector";
import { StillYesterdayPrompt } from "../diary/StillYesterdayPrompt";
import { ProductCredit } from "../products/ProductCredit";
import { Button } from "../ui/Button";
import { Sheet, SheetScrollView } from "../ui/Sheet";
import { SheetHeader } from "../ui/SheetChrome";
import { AmountFields, useAmountEditor } from "./AmountFields";
import { FoodReferenceValues } from "./PortionFigures";

type ProductFooterProps = { food: Food; onCorrected(food: Food): void };

/** Ends the Portion sheet of a product. */
function ProductFooter({ food, onCorrected }: ProductFooterProps) {
  async function correctProduct() {
    const correctedFood = await openPrefilledFood({
      draft: createFoodDraft(food),
      notice: "Fix what’s wrong, and this barcode will open your version from now on.",
    });
    if (correctedFood) onCorrected(correctedFood);
  }

  return (
    <View className="-my-2 flex-row items-center justify-between gap-2">
      <View className="shrink">
        {food.source === "off" && <ProductCredit barcode={food.barcode} />}
      </View>
      <Button isCompact variant="plain" title="Correct values" onPress={correctProduct} />
    </View>
  );
}

type PortionSheetProps = {
  draft: PortionDraft;
  onLogged(portion: Portion): void;
};

export function PortionSheet({ draft, onLogged }: PortionSheetProps) {
  const [portion, setPortion] = useState(draft.portion);
  const { food } = portion;
  const { today } = useDiary();
  const [{ date, meal }, chooseSlot] = useLoggingSlot(draft.slot);
  const editor = useAmountEditor(portion);
  const { logPortion } = useLogFood();
  const closeScreen = useCloseScreen();
  const leaveSheet = draft.returnsToToday ? returnToToday : closeScreen;

  const submitPortion = useSubmit(editor.form, async ({ amount }) => {
    if (!(await logPortion(amount, { date, meal }))) return;
    leaveSheet();
    onLogged(amount);
  });
  const daySuffix = date === today ? "" : ` · ${formatRelativeDay(date, today)}`;

  return (
    <Sheet label="Portion">
      <SheetScrollView>
        <SheetHeader title={food.name} subtitle={describeFoodOrigin(food)} />
        <AmountFields autoFocus editor={editor} onSubmit={submitPortion} />
        <MealSelector
          meal={meal}
          onChange={(chosenMeal) => chooseSlot({ date, meal: chosenMeal })}
        />
        <StillYesterdayPrompt
          date={date}
          onChangeDate={(chosenDate) => chooseSlot({ date: chosenDate, meal })}
        />
        <FoodReferenceValues food={food} />
        <Button title={`Add to ${MEAL_LABELS[meal]}${daySuffix}`} onPress={submitPortion} />
        {food.barcode && food.source !== "custom" && (
          <ProductFooter
            food={food}
            onCorrected={(correctedFood) => setPortion(repeatPortion(portion, correctedFood))}
          />
        )}
      </SheetScrollView>
    </Sheet>
  );
}
