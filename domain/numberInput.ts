import { z } from "zod";
import { describeRange, roundHalfUp, type NumberRange } from "./numbers";

export type NumberInputRules = NumberRange & {
  isInteger?: boolean;
  /** Replaces the message built from the range. */
  rangeMessage?: string;
};

export type NumberParseResult =
  { value: number; error?: undefined } | { value?: undefined; error: string };

const PLAIN_DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const ONE_SEPARATOR_THREE_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_BY_COMMAS = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const GROUPED_BY_POINTS = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;

function stripDecoration(text: string, unit: string): string {
  const compactText = text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s'’]/g, "");
  if (!unit) return compactText;
  const singularUnit = unit.replace(/s$/, "");
  const suffix = [`${singularUnit}s`, singularUnit].find((form) => compactText.endsWith(form));
  return suffix ? compactText.slice(0, -suffix.length) : compactText;
}

function parseDigits(digits: string, isInteger: boolean): NumberParseResult {
  const asDecimal = Number(digits.replace(",", "."));
  if (!isInteger && ONE_SEPARATOR_THREE_DIGITS.test(digits)) {
    const asThousands = digits.replace(/[.,]/, "");
    return {
      error: `“${digits}” could be thousands or a decimal. Type ${asThousands} or ${roundHalfUp(asDecimal, 2)}`,
    };
  }
  if (GROUPED_BY_COMMAS.test(digits)) return { value: Number(digits.replaceAll(",", "")) };
  if (GROUPED_BY_POINTS.test(digits)) {
    return { value: Number(digits.replaceAll(".", "").replace(",", ".")) };
  }
  if (PLAIN_DECIMAL.test(digits)) return { value: asDecimal };
  return { error: isInteger ? "Enter a whole number" : "Enter a number, such as 12 or 12.5" };
}

/** Reads a number as people type it: decimal comma or point, stray spaces, the field's unit. */
export function parseTypedNumber(text: string, rules: NumberInputRules): NumberParseResult {
  const rangeError = { error: rules.rangeMessage ?? describeRange(rules) };
  const digits = stripDecoration(text, rules.unit);
  if (digits === "" || /^[-−]/.test(digits)) return rangeError;

  const result = parseDigits(digits, rules.isInteger ?? false);
  if (result.error !== undefined) return result;
  if (rules.isInteger && !Number.isInteger(result.value)) return { error: "Enter a whole number" };
  return result.value < rules.min || result.value > rules.max ? rangeError : result;
}

function parseOrAddIssue(text: string, rules: NumberInputRules, context: z.RefinementCtx): number {
  const result = parseTypedNumber(text, rules);
  if (result.error === undefined) return result.value;
  context.addIssue({ code: "custom", message: result.error });
  return z.NEVER;
}

/** The form schema of a required number field: text in, number out. */
export function createNumberField(rules: NumberInputRules) {
  return z.string().transform((text, context) => parseOrAddIssue(text, rules, context));
}

/** The form schema of an optional number field: blank text gives `null`. */
export function createOptionalNumberField(rules: NumberInputRules) {
  return z
    .string()
    .transform((text, context) => (text.trim() ? parseOrAddIssue(text, rules, context) : null));
}

/** The text that prefills a number field; `parseTypedNumber` reads it back. */
export function formatFieldValue(value: number | null, maxDecimalPlaces: 0 | 1 | 2 = 2): string {
  return value === null ? "" : String(roundHalfUp(value, maxDecimalPlaces));
}
