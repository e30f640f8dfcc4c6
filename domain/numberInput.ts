import { z } from "zod";
import { describeRange, isInRange, roundHalfUp, type NumberRange } from "./numbers";
import { normalizeUnitName } from "./unitNames";
import { findConversionFactor } from "./units";

type NumberInputRules = NumberRange & {
  isInteger?: boolean;
  /** The unit of a number typed without one, if that is not `unit`. */
  impliedUnit?: string;
  /** Replaces the message built from the range. */
  rangeMessage?: string;
};

/** `error` is text for the user. */
export type ParseResult<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: string };

export type NumberParseResult = ParseResult<number>;

const PLAIN_DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const ONE_SEPARATOR_THREE_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_BY_COMMAS = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const GROUPED_BY_POINTS = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
const GROUPED_BY_SPACES = /^[1-9]\d{0,2}([ '’]\d{3})+([.,]\d*)?$/;
const FRACTION = /^(?:(\d+)[ -])?(\d+)\/([1-9]\d*)$/;
const NUMBER_THEN_UNIT = /^([\d.,][\d.,/'’ -]*)(\p{L}.*)?$/u;
/** "12 st 7 lb" or "1 lb 4". */
const COMPOUND_WEIGHT = /^(\d+) ?(\p{L}+)\.? ?(\d.*)$/u;

const MINOR_UNITS = new Map([
  ["st", "lb"],
  ["lb", "oz"],
]);

/** Amounts in these units reach the thousands. In any other, "1.333" can only be a decimal. */
const THOUSANDS_UNITS = new Set(["", "mg", "g", "ml"]);

/** Energy never has three decimals, so "1,046 kJ" can only be thousands. */
const ENERGY_UNITS = new Set(["kcal", "kj"]);

/** Labels write "<0.5" or "<5" for an amount too small to state. */
const MAX_NEGLIGIBLE_VALUE = 5;

function normalizeNumberText(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]/g, " $&")
    .normalize("NFKC")
    .replaceAll("⁄", "/")
    .replace(/\s+/g, " ")
    .replace(/ ?([.,/]) ?(?=\d)/g, "$1")
    .trim();
}

function describeExpectedNumber(isInteger: boolean): string {
  return isInteger ? "Enter a whole number" : "Enter a number, such as 12 or 12.5";
}

function parseDigits(digits: string, unit: string, isInteger: boolean): NumberParseResult {
  const [, whole = 0, numerator, denominator] = FRACTION.exec(digits) ?? [];
  if (numerator) return { value: Number(whole) + Number(numerator) / Number(denominator) };

  const asDecimal = Number(digits.replace(/[ '’]/g, "").replace(",", "."));
  if (!isInteger && !ENERGY_UNITS.has(unit) && ONE_SEPARATOR_THREE_DIGITS.test(digits)) {
    if (!THOUSANDS_UNITS.has(unit) && !digits.endsWith("000")) return { value: asDecimal };
    const asThousands = digits.replace(/[.,]/, "");
    return {
      error: `“${digits}” could be thousands or a decimal. Type ${asThousands} or ${roundHalfUp(asDecimal, 2)}`,
    };
  }
  if (GROUPED_BY_COMMAS.test(digits)) return { value: Number(digits.replaceAll(",", "")) };
  if (GROUPED_BY_POINTS.test(digits)) {
    return { value: Number(digits.replaceAll(".", "").replace(",", ".")) };
  }
  if (GROUPED_BY_SPACES.test(digits) || PLAIN_DECIMAL.test(digits)) return { value: asDecimal };
  if (/^\d+ \d+$/.test(digits)) {
    return {
      error: `“${digits}” is two numbers. Type ${asDecimal} or ${digits.replace(" ", ".")}`,
    };
  }
  return { error: describeExpectedNumber(isInteger) };
}

/**
 * Reads a number and its unit as people type them: a decimal comma or point, a fraction, stray
 * spaces, any spelling of the unit. Without a typed unit, the result has `defaultUnit`.
 */
export function parseTypedAmount(
  text: string,
  defaultUnit: string,
  isInteger = false,
): ParseResult<{ quantity: number; unit: string }> {
  const normalizedText = normalizeNumberText(text);
  const compoundWeight = parseCompoundWeight(normalizedText);
  if (compoundWeight) return { value: compoundWeight };

  const [, digits, unitText] = NUMBER_THEN_UNIT.exec(normalizedText) ?? [];
  if (!digits) return { error: describeExpectedNumber(isInteger) };
  const unit = unitText ? normalizeUnitName(unitText) : defaultUnit;
  const { value: quantity, error } = parseDigits(digits.trim(), unit, isInteger);
  return error === undefined ? { value: { quantity, unit } } : { error };
}

/** The weight in its minor unit, or `null` unless `text` is a compound weight. */
function parseCompoundWeight(text: string) {
  const [, majorDigits, majorUnitText = "", minorText = ""] = COMPOUND_WEIGHT.exec(text) ?? [];
  const majorUnit = normalizeUnitName(majorUnitText);
  const unit = MINOR_UNITS.get(majorUnit);
  if (!unit) return null;
  const { value: minorAmount } = parseTypedAmount(minorText, unit);
  const factor = findConversionFactor(majorUnit, unit);
  if (minorAmount?.unit !== unit || !factor) return null;
  return { quantity: Number(majorDigits) * factor + minorAmount.quantity, unit };
}

/** Reads a number in `rules.unit`, converting from another unit of the same quantity. */
export function parseTypedNumber(text: string, rules: NumberInputRules): NumberParseResult {
  const { isInteger = false, impliedUnit = rules.unit } = rules;
  const rangeError = { error: rules.rangeMessage ?? describeRange(rules) };
  const numberError = { error: describeExpectedNumber(isInteger) };
  if (/^\s*([-−]|$)/.test(text)) return rangeError;

  const amountText = text.replace(/^\s*[<≤]/, "");
  const { value: amount, error } = parseTypedAmount(amountText, impliedUnit, isInteger);
  if (error !== undefined) return { error };
  const factor = findConversionFactor(amount.unit, rules.unit);
  if (!factor) return numberError;

  const isUpperBound = amountText !== text;
  if (isUpperBound && amount.quantity > MAX_NEGLIGIBLE_VALUE) return numberError;
  const quantity = isUpperBound ? 0 : amount.quantity;
  const value = factor === 1 ? quantity : roundHalfUp(quantity * factor, isInteger ? 0 : 3);
  if (isInteger && !Number.isInteger(value)) return numberError;
  return isInRange(value, rules) ? { value } : rangeError;
}

/** The value of `result` within a zod transform, where its error becomes an issue. */
export function unwrapParseResult<Value>(result: ParseResult<Value>, context: z.RefinementCtx) {
  if (result.error === undefined) return result.value;
  context.addIssue({ code: "custom", message: result.error });
  return z.NEVER;
}

/** The form schema of a required number field: text in, number out. */
export function createNumberField(rules: NumberInputRules) {
  return z
    .string()
    .transform((text, context) => unwrapParseResult(parseTypedNumber(text, rules), context));
}

/** The form schema of an optional number field: blank text gives `null`. */
export function createOptionalNumberField(rules: NumberInputRules) {
  return z
    .string()
    .transform((text, context) =>
      text.trim() ? unwrapParseResult(parseTypedNumber(text, rules), context) : null,
    );
}

/** The text that prefills a number field; `parseTypedNumber` reads it back. */
export function formatFieldValue(value: number | null, maxDecimalPlaces: 0 | 1 | 2 = 2): string {
  return value === null ? "" : String(roundHalfUp(value, maxDecimalPlaces));
}
