import { useState } from "react";
import { formatRelativeDay } from "@/domain/calendarDate";
import { hasWeight } from "@/domain/food";
import { MEAL_LABELS } from "@/domain/meal";
import { describeFoodOrigin } from "@/domain/portionLabel";
import { useDiary } from "@/hooks/contexts";
import { useLogFood } from "@/hooks/diary/useLogFood";
import { returnToToday } from "@/hooks/navigation";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useSubmit } from "@/hooks/useSubmit";
import type { PortionDraft } from "@/stores/portionDraftStore";
import { MealSelector } from "../diary/MealSelector";
import { ProductFooter } from "../products/ProductFooter";
import { Button } from "../ui/Button";
import { Sheet, SheetScrollView } from "../ui/Sheet";
import { SheetHeader } from "../ui/SheetChrome";
import { AmountFields, useAmountEditor } from "./AmountFields";
import { FoodReferenceValues } from "./PortionFigures";

type PortionSheetProps = { draft: PortionDraft };

export function PortionSheet({ draft }: PortionSheetProps) {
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
    draft.onSaved?.();
    leaveSheet();
  });
  const daySuffix = date === today ? "" : ` · ${formatRelativeDay(date, today)}`;

  return (
    <Sheet label="Portion">
      <SheetScrollView>
        <SheetHeader title={food.name} subtitle={describeFoodOrigin(food)} />
        <AmountFields autoFocus editor={editor} onSubmit={submitPortion} />
        <MealSelector meal={meal} onChange={setMeal} />
        <FoodReferenceValues food={food} />
        <Button title={`Add to ${MEAL_LABELS[meal]}${daySuffix}`} onPress={submitPortion} />
        {food.source === "off" && hasWeight(food) && (
          <ProductFooter food={food} slot={{ date, meal }} />
        )}
      </SheetScrollView>
    </Sheet>
  );
}
