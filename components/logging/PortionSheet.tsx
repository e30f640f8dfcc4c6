import { useState } from "react";
import { formatRelativeDay } from "@/domain/calendarDate";
import { hasWeight, type Food } from "@/domain/food";
import { MEAL_LABELS } from "@/domain/meal";
import { replacePortionFood, type Portion } from "@/domain/portion";
import { describeFoodOrigin } from "@/domain/portionLabel";
import { useDiary } from "@/hooks/contexts";
import { useLogFood } from "@/hooks/diary/useLogFood";
import { returnToToday, type PortionDraft } from "@/hooks/navigation";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useSubmit } from "@/hooks/useSubmit";
import { MealSelector } from "../diary/MealSelector";
import { ProductFooter } from "../products/ProductFooter";
import { Button } from "../ui/Button";
import { Sheet, SheetScrollView } from "../ui/Sheet";
import { SheetHeader } from "../ui/SheetChrome";
import { AmountFields, useAmountEditor } from "./AmountFields";
import { FoodReferenceValues } from "./PortionFigures";

type PortionSheetProps = {
  draft: PortionDraft;
  /** Receives `draft` with the user's corrected copy of its product. */
  onCorrected(draft: PortionDraft): void;
  onLogged(portion: Portion): void;
};

export function PortionSheet({ draft, onCorrected, onLogged }: PortionSheetProps) {
  const { food } = draft.portion;
  const { date } = draft.slot;
  const { today } = useDiary();
  const [meal, setMeal] = useState(draft.slot.meal);
  const editor = useAmountEditor(draft.portion);
  const { logPortion } = useLogFood();
  const closeScreen = useCloseScreen();
  const leaveSheet = draft.returnsToToday ? returnToToday : closeScreen;

  const submitPortion = useSubmit(editor.form, async ({ amount }) => {
    if (!(await logPortion(amount, { date, meal }))) return;
    leaveSheet();
    onLogged(amount);
  });
  const daySuffix = date === today ? "" : ` · ${formatRelativeDay(date, today)}`;

  function showCorrectedFood(correctedFood: Food) {
    const portion = replacePortionFood(draft.portion, correctedFood);
    onCorrected({ ...draft, portion, slot: { date, meal } });
  }

  return (
    <Sheet label="Portion">
      <SheetScrollView>
        <SheetHeader title={food.name} subtitle={describeFoodOrigin(food)} />
        <AmountFields autoFocus editor={editor} onSubmit={submitPortion} />
        <MealSelector meal={meal} onChange={setMeal} />
        <FoodReferenceValues food={food} />
        <Button title={`Add to ${MEAL_LABELS[meal]}${daySuffix}`} onPress={submitPortion} />
        {food.source === "off" && hasWeight(food) && (
          <ProductFooter food={food} onCorrected={showCorrectedFood} />
        )}
      </SheetScrollView>
    </Sheet>
  );
}
