import pluralize from "pluralize";
import { findUnit } from "./amountUnits";
import { readQuantity } from "./quantity";
import { tokenizeQuery } from "./queryTokens";

type TypedAmount =
  /** "180 g", "2 slices". */
  | { kind: "measure"; quantity: number; unit: string }
  /** "x2". */
  | { kind: "count"; quantity: number }
  /** "2 eggs", "chicken 180": a count or grams, depending on the food. */
  | { kind: "number"; quantity: number; precedesPlural: boolean };

/** `nouns` are what a count may refer to, likeliest first: slice, then pizza in "2 pizza slices". */
export type QueryAmount = TypedAmount & { nouns: string[] };

/** `terms` is the query without its amount. `amount` is `null` whenever `amountError` is set. */
export type FoodQuery = { terms: string; amount: QueryAmount | null; amountError: string | null };

type AmountPhrase = { tokenCount: number; amount?: TypedAmount; error?: string };
type PhraseReader = (tokens: string[], isQueryStart: boolean) => AmountPhrase | null;

const ARTICLES = new Set(["a", "an"]);
const CONNECTIVES = new Set([...ARTICLES, "of"]);
const MULTIPLE_AMOUNTS_MESSAGE = "That is more than one amount. Type just one, such as 150 g";

function countLeadingTokens(tokens: string[], words: Set<string>): number {
  const otherIndex = tokens.findIndex((token) => !words.has(token));
  return otherIndex < 0 ? 0 : otherIndex;
}

/** Reads "180 g", "half a cup", or "slice" before "of". */
const readMeasure: PhraseReader = (tokens, isQueryStart) => {
  const quantity = readQuantity(tokens);
  if (!quantity) {
    const unit = isQueryStart && tokens[1] === "of" ? findUnit(tokens[0] ?? "") : undefined;
    return unit ? { tokenCount: 1, amount: { kind: "measure", quantity: 1, unit } } : null;
  }
  const unitIndex =
    quantity.tokenCount + countLeadingTokens(tokens.slice(quantity.tokenCount), CONNECTIVES);
  const unit = findUnit(tokens[unitIndex] ?? "");
  if (!unit) return null;
  const tokenCount = unitIndex + 1;
  if (quantity.error !== undefined) return { tokenCount, error: quantity.error };
  return { tokenCount, amount: { kind: "measure", quantity: quantity.value, unit } };
};

/** Reads "x 2", "2 x", "x 150 g" or "2 x 150 g". */
const readMultiple: PhraseReader = (tokens) => {
  const isSignFirst = tokens[0] === "x";
  const factor = readQuantity(isSignFirst ? tokens.slice(1) : tokens);
  if (!factor || (!isSignFirst && tokens[factor.tokenCount] !== "x")) return null;
  const tokenCount = factor.tokenCount + 1;
  if (factor.error !== undefined) return { tokenCount, error: factor.error };

  const measureIndex = isSignFirst ? 1 : tokenCount;
  const measure = readMeasure(tokens.slice(measureIndex), false);
  if (!measure?.amount) return { tokenCount, amount: { kind: "count", quantity: factor.value } };
  const quantity = measure.amount.quantity * (isSignFirst ? 1 : factor.value);
  return { tokenCount: measureIndex + measure.tokenCount, amount: { ...measure.amount, quantity } };
};

const readExplicitAmount: PhraseReader = (tokens, isQueryStart) =>
  readMultiple(tokens, isQueryStart) ?? readMeasure(tokens, isQueryStart);

const readBareNumber: PhraseReader = (tokens, isQueryStart) => {
  const quantity = readQuantity(tokens);
  if (!quantity || quantity.error !== undefined) return quantity;
  const precedesPlural = isQueryStart && tokens.some((token) => /[^su]s$/.test(token));
  const amount: TypedAmount = { kind: "number", quantity: quantity.value, precedesPlural };
  return { tokenCount: quantity.tokenCount, amount };
};

function extractPhrases(tokens: string[], readPhrase: PhraseReader) {
  const lowerCaseTokens = tokens.map((token) => token.toLowerCase());
  const phrases: AmountPhrase[] = [];
  const otherTokens: string[] = [];
  let index = countLeadingTokens(lowerCaseTokens, ARTICLES);
  while (index < tokens.length) {
    const isQueryStart = otherTokens.length === 0 && phrases.length === 0;
    const phrase = readPhrase(lowerCaseTokens.slice(index), isQueryStart);
    if (phrase) {
      phrases.push(phrase);
      index += phrase.tokenCount;
      index += countLeadingTokens(lowerCaseTokens.slice(index), CONNECTIVES);
    } else {
      otherTokens.push(tokens[index] ?? "");
      index += 1;
    }
  }
  return { phrases, otherTokens };
}

function listNouns(terms: string): string[] {
  const words = terms.toLowerCase().split(" ");
  return [...words.flatMap((word) => findUnit(word) ?? []), ...words.map(pluralize.singular)];
}

/**
 * Separates the amount in `query` from the food's name. A number without a unit stays in the terms
 * when `isFoodName` accepts them with it, as for "7 up" or "half and half".
 */
export function parseFoodQuery(query: string, isFoodName?: (text: string) => boolean): FoodQuery {
  const explicit = extractPhrases(tokenizeQuery(query), readExplicitAmount);
  const bare = extractPhrases(explicit.otherTokens, readBareNumber);
  const isNumberInName = bare.phrases.length > 0 && isFoodName?.(explicit.otherTokens.join(" "));
  const phrases = isNumberInName ? explicit.phrases : [...explicit.phrases, ...bare.phrases];
  const terms = (isNumberInName ? explicit : bare).otherTokens.join(" ");

  if (phrases.length > 1) return { terms, amount: null, amountError: MULTIPLE_AMOUNTS_MESSAGE };
  const [phrase] = phrases;
  const amount = phrase?.amount ? { ...phrase.amount, nouns: listNouns(terms) } : null;
  return { terms, amount, amountError: phrase?.error ?? null };
}
