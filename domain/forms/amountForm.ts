import { z } from "zod";
import { hasWeight } from "../food";
import {
  formatFieldValue,
  parseTypedAmount,
  unwrapParseResult,
  type ParseResult,
} from "../numberInput";
import { roundHalfUp } from "../numbers";
import {
  createPortion,
  findPortionError,
  findUnitSize,
  getPortionSize,
  listMeasures,
  SERVING_UNIT,
  type Portion,
} from "../portion";
import { GRAMS_PER_UNIT, LIQUID_UNITS, MILLILITRES_PER_UNIT, type FoodUnit } from "../units";

export type AmountInput = {
  text: string;
  unit: string;
  /** The number that `text` rounds, until the user types: changing `unit` alone must not drift. */
  exactQuantity: number | null;
};

/** What the user has changed. Without `text`, the amount follows the portion being edited. */
export type AmountEdit = AmountInput | { text?: undefined; unit: string | null };

const STEP_SIZES = new Map([
  ["g", 10],
  ["kg", 0.1],
  ["lb", 0.25],
  ["ml", 50],
  ["l", 0.1],
  ["fl oz", 1],
  ["cup", 0.25],
]);
const DEFAULT_STEP_SIZE = 0.5;

const SIZE_PREFIX = /^(mini|miniature|small|medium|(extra )?large|jumbo|thin|thick)\b ?/;

/** True for "large" after "banana" or "thick slice" after "slice", not for "small bag" after "chip". */
function isOtherSizeOf(unit: string, previousUnit: string | null): boolean {
  if (previousUnit === null || !(SIZE_PREFIX.test(unit) || SIZE_PREFIX.test(previousUnit)))
    return false;
  const nouns = [unit, previousUnit].map((name) => name.replace(SIZE_PREFIX, "")).filter(Boolean);
  const isCounted = (noun: string) => !GRAMS_PER_UNIT.has(noun) && !MILLILITRES_PER_UNIT.has(noun);
  return new Set(nouns).size <= 1 && nouns.every(isCounted);
}

/** As `findUnitSize`, but `unit` may also be the one that `initial` came with, or a liquid's. */
function findEditorUnitSize(initial: Portion, unit: string): number | undefined {
  if (unit === initial.unit) return getPortionSize(initial) / initial.quantity;
  // Without a known density a liquid counts as 1 g/ml, as on labels. A cup could hold anything.
  const isLiquid = initial.grams !== null && LIQUID_UNITS.has(unit);
  return (
    findUnitSize(initial.food, unit) ?? (isLiquid ? MILLILITRES_PER_UNIT.get(unit) : undefined)
  );
}

/** The units that the editor of `initial` offers. */
export function listAmountUnits({ food, unit }: Portion, foodUnit: FoodUnit): string[] {
  if (!hasWeight(food)) {
    const { quantity = 1, unit: labelUnit = SERVING_UNIT } = food.servingSize ?? {};
    return [...new Set([unit ?? labelUnit, labelUnit, ...(quantity === 1 ? [] : [SERVING_UNIT])])];
  }
  const measures = listMeasures(food);
  const isLiquid = measures.some(({ name }) => LIQUID_UNITS.has(name));
  const hasServingMeasure = measures.some(({ grams }) => grams === food.defaultPortionG);
  const units = [
    unit ?? foodUnit,
    foodUnit,
    ...(isLiquid ? ["ml"] : []),
    ...measures.map(({ name }) => name),
    ...(hasServingMeasure ? [] : [SERVING_UNIT]),
    "g",
    "oz",
  ];
  return [...new Set(units)];
}

/** `portion`, an amount of `initial.food`, in `unit` or, if the food lacks that, in its own. */
export function createAmountInput(initial: Portion, unit: string, portion = initial): AmountInput {
  const unitSize = findEditorUnitSize(initial, unit);
  if (!unitSize) return createAmountInput(portion, portion.unit ?? "g");
  // Choosing "large" for one banana means one large banana, not 0.87 of one.
  const keepsCount = isOtherSizeOf(unit, portion.unit);
  const exactQuantity = keepsCount
    ? portion.quantity
    : roundHalfUp(getPortionSize(portion) / unitSize, 8);
  return { text: formatFieldValue(exactQuantity), unit, exactQuantity };
}

export function applyAmountEdit(initial: Portion, edit: AmountEdit, foodUnit: FoodUnit) {
  if (edit.text !== undefined) return edit;
  return createAmountInput(initial, edit.unit ?? initial.unit ?? foodUnit);
}

/** A unit typed after the number takes precedence over `input.unit`. */
export function parseAmountInput(initial: Portion, input: AmountInput): ParseResult<Portion> {
  const { text, unit, exactQuantity } = input;
  const { value: amount, error: textError } =
    exactQuantity === null
      ? parseTypedAmount(text.trim() || "0", unit)
      : { value: { quantity: exactQuantity, unit } };
  if (!amount) return { error: textError };

  const portion = createPortion(initial.food, amount, findEditorUnitSize(initial, amount.unit));
  if (!portion) return { error: `This food has no “${amount.unit}” measure` };
  const error = findPortionError(portion);
  return error === null ? { value: portion } : { error };
}

/** Moves to the next multiple of the unit's step. Unreadable text steps from `initial`. */
export function stepAmount(initial: Portion, input: AmountInput, direction: 1 | -1): AmountInput {
  const { unit } = input;
  const current = createAmountInput(initial, unit, parseAmountInput(initial, input).value);
  const stepSize = STEP_SIZES.get(unit) ?? DEFAULT_STEP_SIZE;
  const stepCount = roundHalfUp(Number(current.text) / stepSize, 2);
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  const next = { text: formatFieldValue(nextStepCount * stepSize), unit, exactQuantity: null };
  return parseAmountInput(initial, next).error === undefined ? next : current;
}

/** The form schema of an amount that starts as `initial`: an `AmountEdit` in, a portion out. */
export function createAmountField(initial: Portion, foodUnit: FoodUnit) {
  return z.custom<AmountEdit>().transform((edit, context) => {
    if (edit.unit === null && !findPortionError(initial)) return initial;
    const input = applyAmountEdit(initial, edit, foodUnit);
    return unwrapParseResult(parseAmountInput(initial, input), context);
  });
}
