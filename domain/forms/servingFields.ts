import { GRAMS_RANGE, type Amount } from "../food";
import { readQuantity } from "../mealText/quantity";
import { parseTypedAmount, type ParseResult } from "../numberInput";
import { describeRange, isInRange, roundHalfUp } from "../numbers";
import { SERVING_UNIT } from "../portion";
import { normalizeUnitName } from "../unitNames";
import {
  convertRange,
  GRAMS_PER_UNIT,
  LIQUID_UNITS,
  MILLILITRES_PER_UNIT,
  type FoodUnit,
} from "../units";

/** What a label says of its serving: a weight, a name such as "2 cookies", both or neither. */
export type Serving = { grams?: number; servingSize?: Amount };

const QUANTITY_RANGE = { min: 0.01, max: 1000, unit: "" };

/** Labels give several forms: "3/4 cup (30 g)" or "1 oz (28 g/about 15 chips)". */
const FORM_SEPARATOR = /[()]|(?<=\p{L}\.? ?)\//u;
const APPROXIMATION = /^(about|approx\.?|ca\.|~) ?/i;

/** The number in "6 inch sub" is part of the name. */
const LEADING_LENGTH = /^\d+[ -]?(inch|in\b|cm\b|["”])/i;

function parseServingAmount(text: string, defaultUnit: string): ParseResult<Amount> {
  if (LEADING_LENGTH.test(text)) return { value: { quantity: 1, unit: normalizeUnitName(text) } };
  if (!/^\p{L}/u.test(text)) return parseTypedAmount(text, defaultUnit);
  const words = text.toLowerCase().split(" ");
  const { value: quantity = 1, error, wordCount = 0 } = readQuantity(words) ?? {};
  if (error) return { error };
  const name = words
    .slice(wordCount)
    .join(" ")
    .replace(/^(of )?(an? )?/, "");
  return { value: { quantity, unit: normalizeUnitName(name) || SERVING_UNIT } };
}

function parseServingForm(text: string, defaultUnit: string): ParseResult<Serving> {
  const { value: amount, error } = parseServingAmount(text.replace(APPROXIMATION, ""), defaultUnit);
  if (!amount) return { error };

  const { quantity, unit } = amount;
  const isLiquid = LIQUID_UNITS.has(unit);
  // A millilitre counts as a gram, as it does in a label's values per 100 ml.
  const unitGrams = (isLiquid ? MILLILITRES_PER_UNIT : GRAMS_PER_UNIT).get(unit);
  if (!unitGrams) {
    return isInRange(quantity, QUANTITY_RANGE)
      ? { value: { servingSize: amount } }
      : { error: describeRange(QUANTITY_RANGE) };
  }
  const grams = roundHalfUp(quantity * unitGrams, 3);
  return isInRange(grams, GRAMS_RANGE)
    ? { value: isLiquid ? { grams, servingSize: amount } : { grams } }
    : {
        error: describeRange(convertRange(GRAMS_RANGE, { label: unit, metricPerUnit: unitGrams })),
      };
}

function parseServingText(text: string, defaultUnit: string): ParseResult<Serving> {
  const forms = text.split(FORM_SEPARATOR);
  let serving: Serving = {};
  for (const form of forms.map((part) => part.trim()).filter(Boolean)) {
    const { value, error } = parseServingForm(form, defaultUnit);
    if (!value) return { error };
    serving = { ...value, ...serving };
  }
  return { value: serving };
}

/** Reads the size field: "30", "1 oz" or "30 ml", but also "2 cookies (28 g)". */
export function parseServingSize(text: string, foodUnit: FoodUnit): ParseResult<Serving> {
  return parseServingText(text, foodUnit);
}

/** Reads the name field: "bar", "3/4 cup" or "2 cookies", but also "330 ml". */
export function parseServingName(text: string): ParseResult<Serving> {
  if (text.trim() && !/\p{L}/u.test(text)) return { error: "Name it, such as bar or 2 cookies" };
  return parseServingText(text, SERVING_UNIT);
}

/** `size` takes precedence for `grams`, and `name` for `servingSize`. */
export function combineServingFields(size: Serving, name: Serving): Serving {
  return { grams: size.grams ?? name.grams, servingSize: name.servingSize ?? size.servingSize };
}
