import { z } from "zod";
import { GRAMS_RANGE, type Food, type Portion } from "../food";
import { formatFieldValue, parseTypedNumber, type NumberParseResult } from "../numberInput";
import { clampToRange, roundHalfUp } from "../numbers";
import {
  convertFromMetric,
  convertRange,
  convertToMetric,
  FOOD_WEIGHT_UNITS,
  type DisplayUnit,
  type UnitSystem,
} from "../units";

/** Grams, ounces or servings. */
export type AmountUnit = UnitSystem | "servings";

export type AmountInput = {
  text: string;
  unit: AmountUnit;
  /** The grams that `text` rounds, until the user types: changing `unit` alone must not drift. */
  exactGrams: number | null;
};

const STEP_SIZES: Record<AmountUnit, number> = { metric: 10, imperial: 0.5, servings: 0.5 };

export function getServingGrams(food: Food): number {
  return food.serving?.grams ?? food.defaultPortionG;
}

function getDisplayUnit(food: Food, unit: AmountUnit): DisplayUnit {
  if (unit === "servings") return { label: "servings", metricPerUnit: getServingGrams(food) };
  return FOOD_WEIGHT_UNITS[unit];
}

export function createAmountInput({ food, grams }: Portion, unit: AmountUnit): AmountInput {
  const text = formatFieldValue(convertFromMetric(grams, getDisplayUnit(food, unit)));
  return { text, unit, exactGrams: grams };
}

export function parseAmountGrams(food: Food, input: AmountInput): NumberParseResult {
  if (input.exactGrams !== null) return { value: input.exactGrams };
  const displayUnit = getDisplayUnit(food, input.unit);
  const result = parseTypedNumber(input.text, convertRange(GRAMS_RANGE, displayUnit));
  if (result.error !== undefined) return result;
  return { value: convertToMetric(result.value, displayUnit) };
}

/** Moves to the next multiple of the unit's step. Unreadable text steps from the default portion. */
export function stepAmount(food: Food, input: AmountInput, direction: 1 | -1): AmountInput {
  const grams = parseAmountGrams(food, input).value ?? food.defaultPortionG;
  const stepGrams = STEP_SIZES[input.unit] * getDisplayUnit(food, input.unit).metricPerUnit;
  const stepCount = roundHalfUp(grams / stepGrams, 2);
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  const nextGrams = nextStepCount > 0 ? roundHalfUp(nextStepCount * stepGrams, 3) : grams;
  return createAmountInput({ food, grams: clampToRange(nextGrams, GRAMS_RANGE) }, input.unit);
}

/** The form schema of an amount of `food`: an `AmountInput` in, grams out. */
export function createAmountField(food: Food) {
  return z.custom<AmountInput>().transform((input, context) => {
    const result = parseAmountGrams(food, input);
    if (result.error === undefined) return result.value;
    context.addIssue({ code: "custom", message: result.error });
    return z.NEVER;
  });
}
