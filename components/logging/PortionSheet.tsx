import { useState } from "react";
import { formatRelativeDay } from "@/domain/calendarDate";
import { MEAL_LABELS } from "@/domain/meal";
import { repeatPortion, type Portion } from "@/domain/portion";
import { describeFoodOrigin } from "@/domain/portionLabel";
import { useDiary } from "@/hooks/contexts";
import { useLogFood } from "@/hooks/diary/useLogFood";
import { useLoggingSlot } from "@/hooks/diary/useLoggingSlot";
import { returnToToday, type PortionDraft } from "@/hooks/navigation";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useSubmit } from "@/hooks/useSubmit";
import { MealSelector } from "../diary/MealSelector";
import { StillYesterdayPrompt } from "../diary/StillYesterdayPrompt";
import { ProductFooter } from "../products/ProductFooter";
import { Button } from "../ui/Button";
import { Sheet, SheetScrollView } from "../ui/Sheet";
import { SheetHeader } from "../ui/SheetChrome";
import { AmountFields, useAmountEditor } from "./AmountFields";
import { FoodReferenceValues } from "./PortionFigures";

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
