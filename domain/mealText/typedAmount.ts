import {
  BARE_PIECE_NOUNS,
  findUnit,
  FOOD_WORDS_BY_PIECE_NOUN,
  isAbsoluteUnit,
  matchSize,
  matchUnit,
  PIECE_NOUNS,
  UNIT_EQUIVALENTS,
  type Size,
} from "./amountUnits";
import { isFillerWord } from "./nonFoodWords";
import { ARTICLES, isNumeral, readQuantity } from "./quantity";
import { parseSet } from "./wordLists";

export type TypedAmount = {
  /**
   * An `article` ("a") and a `count` ("two", "x2") count pieces, and a `measure` has a unit. A
   * `numeral` ("chicken 180") is a count or a weight, depending on the food.
   */
  form: "article" | "count" | "numeral" | "measure";
  quantity: number;
  unit: string | null;
  size: Size | null;
  /** The words around the number, which can name a measure: "cracker size slice". */
  wording: string[];
  /** Whether the amount was typed after the food. */
  isTrailing?: boolean;
  /** Whether food words stand directly on both sides of it, so that it could be either's. */
  isBetweenFoods?: boolean;
  /** Set by "each", as in "2 steaks, 200 g each". */
  isPerPiece?: boolean;
  /** Text for the user, when the amount cannot be read. */
  error: string | null;
};

type AmountMatch = { amount: TypedAmount; wordCount: number };

/** No amount spans more words than this. */
const MAX_AMOUNT_WORD_COUNT = 14;
/** A smaller number in words is always a count. */
const MIN_SPOKEN_WEIGHT = 100;
const OUNCES_PER_POUND = 16;

const UNIT_MODIFIERS = parseSet(`
  single, individual, whole, full, heaped, heaping, level, rounded, scant, packed, tall, sized, size
  dipping, microwavable, frosty, ice, pre, packaged, plastic, light, loose, loosely, prepackaged, school, fast, food, cold, hot, warm, steaming, chilled
  gehaufter, gehaufte
`);
/** Abbreviations that are also words or the start of one, so they need a number before them. */
const NUMBERED_SPELLINGS = parseSet(
  "c, cs, cc, cl, dl, el, g, gs, gm, gr, l, ls, mg, ml, pc, qt, tl",
);
const PACKAGING_UNITS = parseSet("can, bottle, pot, bag, packet, package, pouch, carton, jar");

export function createAmount(
  form: TypedAmount["form"],
  fields: Partial<TypedAmount> = {},
): TypedAmount {
  const amount = { form, quantity: 1, unit: null, size: null, wording: [], error: null, ...fields };
  const equivalent = UNIT_EQUIVALENTS.get(amount.unit ?? "");
  return equivalent
    ? { ...amount, quantity: amount.quantity * equivalent.quantity, unit: equivalent.unit }
    : amount;
}

/** Whether the word at `index` names a size, as "cracker" does in "cracker-sized". */
export function isSizeName(words: string[], index: number): boolean {
  const sizeIndex = words[index] === "movie" ? index + 2 : index + 1;
  return /^sized?$/.test(words[sizeIndex] ?? "");
}

/** Reads a unit and the words that lead to it: "of a cup", "small single serving bag". */
function readUnit(words: string[], startIndex: number) {
  let size: Size | null = null;
  for (let index = startIndex; index < words.length;) {
    const word = words[index] ?? "";
    const unitMatch = matchUnit(words, index);
    const sizeMatch = matchSize(words, index);
    const isServingModifier =
      word === "serving" && /^(size|bag|pack|cont|cup|box|pou)/.test(words[index + 1] ?? "");
    if (unitMatch && !isServingModifier && !isSizeName(words, index)) {
      const endIndex = index + unitMatch.wordCount;
      const isUnitBeforeFood =
        (word !== unitMatch.value || BARE_PIECE_NOUNS.has(word)) &&
        !/^(bars|rolls)$/.test(word) &&
        /^[a-z]{3}/.test(words[endIndex] ?? "") &&
        !/^(and|with|for|from)$/.test(words[endIndex] ?? "");
      const isUnit =
        !PIECE_NOUNS.has(unitMatch.value) || words[endIndex] === "of" || isUnitBeforeFood;
      return isUnit ? { unit: unitMatch.value, size, endIndex } : null;
    }
    const isSkippable =
      isServingModifier ||
      isSizeName(words, index) ||
      ARTICLES.has(word) ||
      UNIT_MODIFIERS.has(word) ||
      isFillerWord(word);
    if (!sizeMatch && !isSkippable) return null;
    size = sizeMatch?.value ?? size;
    index += sizeMatch?.wordCount ?? 1;
  }
  return null;
}

/** Reads an amount that starts with a number: "180 g", "half a cup", "12 fl oz can", "2". */
function readNumberedAmount(words: string[]): AmountMatch | null {
  const quantity = readQuantity(words);
  if (!quantity) return null;
  const fields = { quantity: quantity.value ?? 1, error: quantity.error ?? null };
  const measure = readUnit(words, quantity.wordCount);
  if (!measure) {
    const mayBeWeight =
      (quantity.wordCount === 1 && isNumeral(words[0])) || fields.quantity >= MIN_SPOKEN_WEIGHT;
    const form = mayBeWeight ? "numeral" : "count";
    return { amount: createAmount(form, fields), wordCount: quantity.wordCount };
  }
  const { unit, size, endIndex } = measure;
  // The container in "12 fl oz can" or "250 g serving" adds nothing to the amount.
  const container = isAbsoluteUnit(unit) ? readUnit(words, endIndex) : null;
  const hasContainer =
    container && (words[container.endIndex] === "of" || PACKAGING_UNITS.has(container.unit));
  return {
    amount: createAmount("measure", { ...fields, unit, size }),
    wordCount: hasContainer ? container.endIndex : endIndex,
  };
}

/** Reads the "3 strips" of "bacon 3 strips" or "bacon (3 strips)", which starts at `index`. */
function readPieceCount(words: string[], index: number): AmountMatch | null {
  const foodWord = words[/^[,(]$/.test(words[index - 1] ?? "") ? index - 2 : index - 1] ?? "";
  const wordCount = ARTICLES.has(words[index + 1] ?? "") ? 3 : 2;
  const unit = findUnit(words[index + wordCount - 1] ?? "") ?? "";
  const foodWords = FOOD_WORDS_BY_PIECE_NOUN.get(unit);
  const nextWord = words[index + wordCount] ?? "";
  if (!foodWords?.has(foodWord) || foodWords.has(nextWord) || nextWord === "of") return null;
  const quantity = readQuantity(words.slice(index, index + 1))?.value;
  if (!quantity) return null;
  return { amount: createAmount("measure", { quantity, unit, isTrailing: true }), wordCount };
}

/** Reads "x 2", "2 x", "x 150 g" or "2 x 150 g". */
function readMultiple(words: string[]): AmountMatch | null {
  const isSignFirst = words[0] === "x";
  const factor = readNumberedAmount(isSignFirst ? words.slice(1) : words);
  if (!factor || (!isSignFirst && words[factor.wordCount] !== "x")) return null;
  if (factor.amount.unit && !isSignFirst) return null;
  const form = factor.amount.unit ? "measure" : "count";
  // "x2" counts the food before it, and "2x" either.
  const isTrailing = isSignFirst && form === "count";
  return { amount: { ...factor.amount, form, isTrailing }, wordCount: factor.wordCount + 1 };
}

/** Reads an amount without a number: "a", "a small bag", "teaspoon". */
function readImpliedAmount(words: string[], isPhraseStart: boolean): AmountMatch | null {
  const hasArticle = ARTICLES.has(words[0] ?? "");
  const startsWithUnit =
    matchUnit(words, 0) ?? matchSize(words, 0) ?? UNIT_MODIFIERS.has(words[0] ?? "");
  const measure = hasArticle || startsWithUnit ? readUnit(words, 0) : null;
  if (measure && !NUMBERED_SPELLINGS.has(words[measure.endIndex - 1] ?? "")) {
    const { unit, size, endIndex } = measure;
    const nextWord = words[endIndex] ?? "";
    const precedesFood = /^[a-z\d]/.test(nextWord) && !isNumeral(nextWord);
    if (hasArticle || nextWord === "of" || (isPhraseStart && precedesFood)) {
      return { amount: createAmount("measure", { unit, size }), wordCount: endIndex };
    }
  }
  return hasArticle ? { amount: createAmount("article"), wordCount: 1 } : null;
}

/**
 * Reads the amount that starts at `index` of `words`. A unit without a number counts as one only
 * where `isPhraseStart` is set or "of" follows: "teaspoon honey", but not "peanut butter cup".
 */
export function readAmount(
  words: string[],
  index: number,
  isPhraseStart: boolean,
): AmountMatch | null {
  const amountWords = words.slice(index, index + MAX_AMOUNT_WORD_COUNT);
  const match =
    readPieceCount(words, index) ??
    readMultiple(amountWords) ??
    readNumberedAmount(amountWords) ??
    readImpliedAmount(amountWords, isPhraseStart);
  if (!match?.amount.unit) return match;
  const { wordCount } = match;
  const amount = { ...match.amount, wording: amountWords.slice(0, wordCount) };
  return amountWords.slice(wordCount, wordCount + 4).join(" ") === "and a half of"
    ? { amount: { ...amount, quantity: amount.quantity + 0.5 }, wordCount: wordCount + 3 }
    : { amount, wordCount };
}

/** `count` times `amount`, as in "two 12 oz cans" or "half a 400 g tin". */
export function multiplyAmounts(count: TypedAmount, amount: TypedAmount): TypedAmount {
  if (count.form === "article") return amount;
  if (amount.form === "article") return count;
  const areBothNumerals = count.form === "numeral" && amount.form === "numeral";
  const error = areBothNumerals
    ? `“${count.quantity} ${amount.quantity}” is two numbers. Type just one`
    : (count.error ?? amount.error);
  const measure = amount.unit ? amount : count;
  return { ...measure, quantity: count.quantity * amount.quantity, error };
}

/** The amount of a food that has two, as in "2 eggs (100 g)": the more exact one. */
export function reconcileAmounts(first: TypedAmount | null, second: TypedAmount): TypedAmount {
  if (!first || first.form === "article") return second;
  if (second.form === "article") return first;
  if (second.form === "count") return multiplyAmounts(second, first);
  if (second.isPerPiece) return multiplyAmounts(first, second);
  if (
    first.unit === "lb" &&
    second.unit === "oz" &&
    second.quantity < OUNCES_PER_POUND &&
    Number.isInteger(first.quantity)
  ) {
    return { ...second, quantity: first.quantity * OUNCES_PER_POUND + second.quantity };
  }
  const [firstRank, secondRank] = [rankExactness(first), rankExactness(second)];
  if (firstRank !== secondRank) return firstRank > secondRank ? first : second;
  return { ...first, error: "That is more than one amount. Type just one, such as 150 g" };
}

function rankExactness({ unit }: TypedAmount): number {
  return ["cup", "fl oz", "lb", "oz", "l", "ml", "kg", "g"].indexOf(unit ?? "") + (unit ? 1 : 0);
}
