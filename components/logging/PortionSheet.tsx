import { useState } from "react";
import { formatRelativeDay } from "@/domain/calendarDate";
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
import { AmountFields, useAmountForm } from "./AmountFields";
import { FoodReferenceValues } from "./PortionFigures";

type PortionSheetProps = { draft: PortionDraft };

export function PortionSheet({ draft }: PortionSheetProps) {
  const { food } = draft.portion;
  const { date } = draft.slot;
  const { today } = useDiary();
  const [meal, setMeal] = useState(draft.slot.meal);
  const form = useAmountForm(draft.portion);
  const { logPortion } = useLogFood();
  const closeScreen = useCloseScreen();
  const leaveSheet = draft.returnsToToday ? returnToToday : closeScreen;

  const submitPortion = useSubmit(form, async ({ amount }) => {
    if (!(await logPortion({ food, grams: amount }, { date, meal }))) return;
    draft.onSaved?.();
    leaveSheet();
  });
  const daySuffix = date === today ? "" : ` · ${formatRelativeDay(date, today)}`;

  return (
    <Sheet label="Portion">
      <SheetScrollView>
        <SheetHeader title={food.name} subtitle={describeFoodOrigin(food)} />
        <AmountFields autoFocus form={form} food={food} onSubmit={submitPortion} />
        <MealSelector meal={meal} onChange={setMeal} />
        <FoodReferenceValues food={food} />
        <Button title={`Add to ${MEAL_LABELS[meal]}${daySuffix}`} onPress={submitPortion} />
        {food.source === "off" && <ProductFooter food={food} slot={{ date, meal }} />}
      </SheetScrollView>
    </Sheet>
  );
}
