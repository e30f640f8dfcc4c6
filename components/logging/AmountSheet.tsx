import type { ReactNode } from "react";
import type { Portion } from "@/domain/portion";
import { describeFoodOrigin } from "@/domain/portionLabel";
import { useSubmit } from "@/hooks/useSubmit";
import { Button } from "../ui/Button";
import { Sheet, SheetScrollView } from "../ui/Sheet";
import { SheetHeader } from "../ui/SheetChrome";
import { AmountFields, useAmountEditor } from "./AmountFields";
import { FoodReferenceValues } from "./PortionFigures";

type AmountSheetProps = {
  /** The accessible name of the sheet. */
  label: string;
  portion: Portion;
  submitTitle: string;
  onSubmit(portion: Portion): unknown;
  /** Further actions, below the main button. */
  children?: ReactNode;
};

/** Edits the amount of a food that is not logged yet, such as a part of a meal. */
export function AmountSheet({ label, portion, submitTitle, onSubmit, children }: AmountSheetProps) {
  const { food } = portion;
  const editor = useAmountEditor(portion);
  const submitAmount = useSubmit(editor.form, ({ amount }) => onSubmit(amount));
  return (
    <Sheet label={label}>
      <SheetScrollView>
        <SheetHeader title={food.name} subtitle={describeFoodOrigin(food)} />
        <AmountFields autoFocus editor={editor} onSubmit={submitAmount} />
        <FoodReferenceValues food={food} />
        <Button title={submitTitle} onPress={submitAmount} />
        {children}
      </SheetScrollView>
    </Sheet>
  );
}
