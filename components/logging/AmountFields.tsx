import { useController } from "react-hook-form";
import { z } from "zod";
import type { Food, Portion } from "@/domain/food";
import {
  createAmountField,
  createAmountInput,
  parseAmountGrams,
  type AmountUnit,
} from "@/domain/forms/amountForm";
import type { UnitSystem } from "@/domain/units";
import { useDiary } from "@/hooks/contexts";
import { useEditForm } from "@/hooks/useEditForm";
import { FieldError } from "../ui/FieldError";
import { SegmentedControl, type Segment } from "../ui/SegmentedControl";
import { AmountStepper } from "./AmountStepper";
import { PortionFigures } from "./PortionFigures";

const METRIC_SEGMENTS: Segment<AmountUnit>[] = [
  { value: "metric", label: "Grams" },
  { value: "servings", label: "Servings" },
];
const UNIT_SEGMENTS: Record<UnitSystem, Segment<AmountUnit>[]> = {
  metric: METRIC_SEGMENTS,
  imperial: [{ value: "imperial", label: "Ounces" }, ...METRIC_SEGMENTS],
};

/** A form whose output is `{ amount }` in grams. */
export function useAmountForm(portion: Portion) {
  const { units } = useDiary().profile;
  return useEditForm(z.object({ amount: createAmountField(portion.food) }), {
    amount: createAmountInput(portion, units),
  });
}

type AmountFieldsProps = {
  form: ReturnType<typeof useAmountForm>;
  food: Food;
  autoFocus?: boolean;
  onSubmit(): void;
};

/** The live nutrient preview, the stepper and the choice of unit. */
export function AmountFields({ form, food, autoFocus, onSubmit }: AmountFieldsProps) {
  const { units } = useDiary().profile;
  const {
    field: { value: amount, onChange },
    formState: { isSubmitted },
  } = useController({ control: form.control, name: "amount" });
  const { value: grams, error } = parseAmountGrams(food, amount);
  const isStillTyping = !isSubmitted && /^[0\s.,]*$/.test(amount.text);

  return (
    <>
      <PortionFigures food={food} grams={grams} />
      <AmountStepper
        food={food}
        amount={amount}
        autoFocus={autoFocus}
        onChange={onChange}
        onSubmit={onSubmit}
      />
      <FieldError message={isStillTyping ? undefined : error} />
      <SegmentedControl
        label="Unit"
        segments={UNIT_SEGMENTS[units]}
        value={amount.unit}
        onChange={(unit) =>
          onChange(createAmountInput({ food, grams: grams ?? food.defaultPortionG }, unit))
        }
      />
    </>
  );
}
