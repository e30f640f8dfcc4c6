export type DecimalSeparator = "." | ",";

/** `suffix` is the text after the number, such as its unit. */
type LeadingNumber = { value: number; suffix: string };

/** Most cells. Not "1.234", which needs the column's separator. */
const PLAIN_NUMBER = /^\d+(\.\d{1,2})?$/;
const LEADING_NUMBER =
  /^([-+]?)(\d+(?:[.,' ]\d{3}(?!\d))*(?:[.,]\d*)?|[.,]\d+)(e[-+]?\d+)?\s*(.*)$/i;
const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2}([.,])\d{3}$/;
const MISSING_VALUE = /^(n\/?a|#n\/a|null|none|nan|-+|[–—])$/i;

/** The decimal separator that `digits` has; `null` if it has none, or if it could mark thousands. */
function findDecimalSeparator(digits: string): DecimalSeparator | null {
  if (THOUSANDS_OR_DECIMAL.test(digits)) return null;
  const separator = digits.lastIndexOf(",") > digits.lastIndexOf(".") ? "," : ".";
  const index = digits.indexOf(separator);
  return index !== -1 && index === digits.lastIndexOf(separator) ? separator : null;
}

/** The decimal separator that the number in `text` proves, as "12,5" does and "1,250" does not. */
export function detectDecimalSeparator(text: string): DecimalSeparator | null {
  return findDecimalSeparator(LEADING_NUMBER.exec(text)?.[2] ?? "");
}

/** Other apps' ways to write that a value is unknown. */
export function isMissingValue(text: string): boolean {
  return MISSING_VALUE.test(text);
}

/** `columnSeparator` settles "1,250" and "1.250"; with `null`, both are 1250. */
export function parseLeadingNumber(
  text: string,
  columnSeparator: DecimalSeparator | null,
): LeadingNumber | null {
  if (PLAIN_NUMBER.test(text)) return { value: Number(text), suffix: "" };
  const match = LEADING_NUMBER.exec(text.normalize("NFKC").replace("−", "-").replaceAll("’", "'"));
  if (!match) return null;

  const [, sign = "", digits = "", exponent = "", suffix = ""] = match;
  const separator = THOUSANDS_OR_DECIMAL.test(digits)
    ? columnSeparator
    : findDecimalSeparator(digits);
  const [integerPart = "", fractionPart = "0"] = separator ? digits.split(separator) : [digits];
  const value = Number(`${sign}${integerPart.replace(/\D/g, "")}.${fractionPart}${exponent}`);
  return { value, suffix };
}
