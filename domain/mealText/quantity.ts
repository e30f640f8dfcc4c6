import { parseTypedAmount, type NumberParseResult } from "../numberInput";
import { findUnit } from "./amountUnits";
import { invertLists, parseSet } from "./wordLists";

export type Quantity = NumberParseResult & { wordCount: number };

function parseNumberWords(lists: Record<number, string>): Map<string, number> {
  return new Map([...invertLists<string>(lists)].map(([word, value]) => [word, Number(value)]));
}

const WHOLE_NUMBERS = parseNumberWords({
  1: "one, eins",
  2: "two, couple, pair, zwei",
  3: "three, few, several, trio, drei, paar",
  4: "four, vier",
  5: "five, funf",
  6: "six, sechs",
  7: "seven, sieben",
  8: "eight, acht",
  9: "nine, neun",
  10: "ten, zehn",
  11: "eleven, elf",
  12: "twelve, zwolf",
  13: "thirteen",
  14: "fourteen",
  15: "fifteen",
  16: "sixteen",
  17: "seventeen",
  18: "eighteen",
  19: "nineteen",
  20: "twenty, zwanzig",
  30: "thirty, dreissig",
  40: "forty, vierzig",
  50: "fifty, funfzig",
  60: "sixty",
  70: "seventy",
  80: "eighty",
  90: "ninety",
  200: "zweihundert",
  300: "dreihundert",
});
const MULTIPLIERS = parseNumberWords({ 12: "dozen, dutzend", 100: "hundred, hundert" });
const DENOMINATORS = parseNumberWords({
  2: "half, halb, halbe, halber, halbes, halben",
  3: "third, thirds, drittel",
  4: "quarter, quarters, fourth, fourths, viertel",
  8: "eighth, eighths",
});
const ONE_AND_A_HALF = parseSet("anderthalb, eineinhalb");

export const ARTICLES = parseSet("a, an, another, ein, eine, einen, einem, einer, ne, nen");

// The numerator has one digit, so that the lean-to-fat ratio in "93/7 beef" is not a fraction.
const FRACTION = /^(\d)\/([1-9]|1[026])$/;
// Includes signs and ranges ("-5", "2-3") so that they get an error instead of being ignored.
const NUMERAL = /^[-−]?[.,]?\d[\d.,–-]*$/;

export function isNumeral(word = ""): boolean {
  return NUMERAL.test(word);
}

/** Reads "twelve" or "twenty five". */
function readSmallNumber([first = "", second = ""]: string[]) {
  const value = WHOLE_NUMBERS.get(first);
  if (value === undefined) return null;
  const ones = WHOLE_NUMBERS.get(second) ?? Infinity;
  return value >= 20 && ones < 10 ? { value: value + ones, wordCount: 2 } : { value, wordCount: 1 };
}

/** Reads the spoken "one fifty" as 150, unless it counts packs: "two fifty gram bars". */
function readSpokenHundreds([first = "", ...otherWords]: string[]) {
  const hundreds = WHOLE_NUMBERS.get(first) ?? Infinity;
  const rest = hundreds < 10 ? readSmallNumber(otherWords) : null;
  if (!rest || rest.value < 20 || /^(gram|ounce|oz|piece)$/.test(otherWords[rest.wordCount] ?? ""))
    return null;
  return { value: hundreds * 100 + rest.value, wordCount: rest.wordCount + 1 };
}

/** Reads "1/2", "half", "a third" or "three quarters". */
function readFraction([first = "", second = ""]: string[]) {
  const digits = FRACTION.exec(first);
  if (digits) return { value: Number(digits[1]) / Number(digits[2]), wordCount: 1 };
  if (ONE_AND_A_HALF.has(first)) return { value: 1.5, wordCount: 1 };
  const soleDenominator = DENOMINATORS.get(first);
  if (soleDenominator) return { value: 1 / soleDenominator, wordCount: 1 };
  const numerator = ARTICLES.has(first) ? 1 : WHOLE_NUMBERS.get(first);
  const denominator = DENOMINATORS.get(second);
  return numerator && denominator ? { value: numerator / denominator, wordCount: 2 } : null;
}

function readLeadingNumber(words: string[]): Quantity | null {
  const [first = "", second = ""] = words;
  if (MULTIPLIERS.has(first)) return { value: 1, wordCount: 0 };
  if (/^\d\/0$/.test(first)) return { error: `“${first}” is not a number`, wordCount: 1 };
  if (!isNumeral(first))
    return readFraction(words) ?? readSpokenHundreds(words) ?? readSmallNumber(words);
  if (/\d[-–]\d/.test(first))
    return { error: `“${first}” is a range. Type one number`, wordCount: 1 };
  if (/^\d$/.test(first) && /^0\d\d$/.test(second)) {
    return { value: Number(first + second), wordCount: 2 };
  }
  if (/^[-−]/.test(first)) return { error: "Enter an amount above 0", wordCount: 1 };
  const { value, error } = parseTypedAmount(first, findUnit(second) ?? "");
  return value ? { value: value.quantity, wordCount: 1 } : { error, wordCount: 1 };
}

/** Reads "and a half" or the "1/2" of "1 1/2". With `followsHundred`, it reads "and fifty". */
function readAddend(words: string[], followsHundred: boolean) {
  const readNumber = followsHundred ? readSmallNumber : readFraction;
  if (words[0] !== "and" && words[0] !== "&") {
    return followsHundred || FRACTION.test(words[0] ?? "") ? readNumber(words) : null;
  }
  const addend = readNumber(words.slice(1));
  return addend && { value: addend.value, wordCount: addend.wordCount + 1 };
}

/** Reads the quantity that `words` start with: "1,5", "1 1/2", "two hundred and fifty". */
export function readQuantity(words: string[]): Quantity | null {
  const leading = readLeadingNumber(words);
  if (!leading || leading.error !== undefined) return leading;
  let { value, wordCount } = leading;

  const multiplierIndex = wordCount + (ARTICLES.has(words[wordCount] ?? "") ? 1 : 0);
  const multiplier = MULTIPLIERS.get(words[multiplierIndex] ?? "");
  if (multiplier) {
    value *= multiplier;
    wordCount = multiplierIndex + 1;
  }

  const otherWords = words.slice(wordCount);
  const upperBound =
    /^(or|to|bis)$/.test(otherWords[0] ?? "") && readLeadingNumber(otherWords.slice(1));
  if (upperBound) {
    wordCount += 1 + upperBound.wordCount;
    const range = words.slice(0, wordCount).join(" ");
    return { error: `“${range}” is a range. Type one number`, wordCount };
  }
  const addend = readAddend(otherWords, multiplier === 100);
  return { value: value + (addend?.value ?? 0), wordCount: wordCount + (addend?.wordCount ?? 0) };
}
