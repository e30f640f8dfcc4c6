import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";
import {
  applyAmountEdit,
  createAmountField,
  createAmountInput,
  listAmountUnits,
  parseAmountInput,
  type AmountEdit,
  type AmountInput,
} from "@/domain/forms/amountForm";
import { getPortionSize, type Portion } from "@/domain/portion";
import { useUnits } from "@/hooks/contexts";
import { FieldError } from "../ui/FieldError";
import { AmountStepper } from "./AmountStepper";
import { PortionFigures } from "./PortionFigures";
import { UnitChips } from "./UnitChips";

const NO_EDIT: AmountEdit = { unit: null };

/** `form` outputs `{ amount }`, the edited portion. Until it is edited, it follows `initial`. */
export function useAmountEditor(initial: Portion) {
  const { foodUnit } = useUnits();
  const form = useForm({
    resolver: zodResolver(z.object({ amount: createAmountField(initial, foodUnit) })),
    defaultValues: { amount: NO_EDIT },
  });
  const { field, formState } = useController({ control: form.control, name: "amount" });
  const edit = field.value;
  const input = applyAmountEdit(initial, edit, foodUnit);
  const { value: portion, error } = parseAmountInput(initial, input);
  const isStillTyping = !formState.isSubmitted && /^[0\s.,]*$|\/$/.test(input.text);
  const hasInitialSize = portion && getPortionSize(portion) === getPortionSize(initial);

  function changeUnit(unit: string) {
    field.onChange(hasInitialSize ? { unit } : createAmountInput(initial, unit, portion));
  }

  return {
    form,
    initial,
    input,
    /** `undefined` while the amount is invalid. */
    portion,
    error: isStillTyping ? undefined : error,
    units: listAmountUnits(initial, foodUnit),
    isTouched: edit.unit !== null,
    /** False after a choice of unit alone. */
    isAmountEdited: edit.text !== undefined && !hasInitialSize,
    changeInput: (nextInput: AmountInput) => field.onChange(nextInput),
    changeUnit,
  };
}

type AmountFieldsProps = {
  editor: ReturnType<typeof useAmountEditor>;
  autoFocus?: boolean;
  onSubmit(): void;
};

/** The live nutrient preview, the stepper and the choice of unit. */
export function AmountFields({ editor, autoFocus, onSubmit }: AmountFieldsProps) {
  return (
    <>
      <PortionFigures portion={editor.portion} />
      <AmountStepper
        initial={editor.initial}
        amount={editor.input}
        autoFocus={autoFocus}
        onChange={editor.changeInput}
        onSubmit={onSubmit}
      />
      <FieldError message={editor.error} />
      <UnitChips
        units={editor.units}
        selectedUnit={editor.input.unit}
        onChange={editor.changeUnit}
      />
    </>
  );
}
