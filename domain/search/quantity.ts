import { parseTypedNumber, type NumberParseResult } from "../numberInput";

const NUMBER_WORDS = new Map(
  Object.entries({
    quarter: 0.25,
    half: 0.5,
    one: 1,
    two: 2,
    three: 3,
    four: 4,
    five: 5,
    six: 6,
    seven: 7,
    eight: 8,
    nine: 9,
    ten: 10,
    eleven: 11,
    twelve: 12,
    dozen: 12,
  }),
);

// One digit on each side, so that the lean-to-fat ratio in "93/7 beef" is not a fraction.
const FRACTION = /^(\d)\/(\d)$/;
// Includes signs and ranges ("-5", "2-3") so that they get an error instead of being ignored.
const NUMERIC_TOKEN = /^[-−]?[.,]?\d[\d.,–-]*$/;
const QUANTITY_RULES = { min: 0, max: Infinity, unit: "", rangeMessage: "Enter an amount above 0" };

export type Quantity = NumberParseResult & { tokenCount: number };

function parseFraction(token = ""): number | undefined {
  const match = FRACTION.exec(token);
  return match ? Number(match[1]) / Number(match[2]) : undefined;
}

/** Reads the quantity that lower-case `tokens` start with: "1,5", "1 1/2", "two and a half". */
export function readQuantity(tokens: string[]): Quantity | null {
  const [token = "", ...nextTokens] = tokens;
  const value = NUMBER_WORDS.get(token) ?? parseFraction(token);
  if (value === undefined && !NUMERIC_TOKEN.test(token)) return null;
  const result: NumberParseResult =
    value === undefined ? parseTypedNumber(token, QUANTITY_RULES) : { value };
  if (result.error !== undefined) return { error: result.error, tokenCount: 1 };

  const fraction = parseFraction(nextTokens[0]);
  if (fraction !== undefined) return { value: result.value + fraction, tokenCount: 2 };
  if (nextTokens.slice(0, 3).join(" ") === "and a half") {
    return { value: result.value + 0.5, tokenCount: 4 };
  }
  return { value: result.value, tokenCount: 1 };
}
