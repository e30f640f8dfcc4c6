import type { QuickAddValues } from "../forms/quickAddForm";
import type { Meal } from "../meal";
import { formatNumber } from "../numbers";
import type { FoodFinder } from "../search/foodFinder";
import { createFoodLookup, type LookupOptions, type Match } from "./foodLookup";
import { findMentions } from "./foodMentions";
import { createNameMatchers } from "./nameMatchers";
import { findItemError } from "./ownItems";
import { hasOwnAmount, readPhrases } from "./phrases";
import { readQuickAddText } from "./quickAddText";
import { joinTokens, tokenizeText, type Token } from "./tokens";
import { isNumeral } from "./quantity";
import { findUnit, isAbsoluteUnit } from "./amountUnits";
import {
  resolveTypedPortion,
  type AmountSettings,
  type FoodQuery,
  type TypedPortion,
} from "./typedPortion";
import type { SequenceMatcher } from "./wordLists";

const MAX_TEXT_LENGTH = 1000;
const MAX_FOOD_COUNT = 30;
/** Several phrases can name one food, so only this many make the limit certain without a search. */
const MAX_PHRASE_COUNT = 3 * MAX_FOOD_COUNT;
const MAX_RESULT_COUNT = 20;

export type ReadOptions = LookupOptions &
  AmountSettings & {
    /** The lower-case `terms` of rows that the user has edited, which stay rows of their own. */
    pinnedTerms?: string[];
    /** The amount of a single food that is typed without one. */
    defaultAmount?: FoodQuery["amount"];
  };

/** A search result in the amount that was typed. */
export type FoodChoice = TypedPortion & Pick<Match, "ownItem" | "isExact" | "unmatchedWords">;

/** One food of a typed meal. `choice` is `null` if nothing resembles it. */
export type TypedFood = FoodQuery & { choice: FoodChoice | null };

type ReadingContext = {
  /** The meal that the text names. */
  meal: Meal | null;
  /** Parts of the text that might be foods but are not counted: "no mayo". */
  skippedTexts: string[];
};

export type FoodReading = ReadingContext & FoodQuery & { kind: "food"; choices: FoodChoice[] };
type MealReading = ReadingContext & { kind: "meal"; typedFoods: TypedFood[] };
/** `foods` is the other reading of a text such as "30g protein". */
type QuickAddReading = {
  kind: "quickAdd";
  meal: Meal | null;
  values: Partial<QuickAddValues>;
  foods: FoodReading | null;
};
export type TextReading =
  FoodReading | MealReading | QuickAddReading | { kind: "limit"; message: string };

const LENGTH_LIMIT: TextReading = {
  kind: "limit",
  message: `That is over ${formatNumber(MAX_TEXT_LENGTH)} characters. Add it in shorter parts`,
};
const FOOD_LIMIT: TextReading = {
  kind: "limit",
  message: `That is over ${MAX_FOOD_COUNT} foods. Add them in smaller groups`,
};

function createChoice(
  match: Match,
  query: FoodQuery,
  settings: AmountSettings,
  unmetExclusions: string[] = [],
): FoodChoice {
  const { food, ownItem } = match;
  const isExact = match.isExact && unmetExclusions.length === 0;
  const unmatchedWords = [...match.unmatchedWords, ...unmetExclusions];
  const typedPortion = resolveTypedPortion(food, query, settings, ownItem?.usualPortion);
  const amountError = typedPortion.amountError ?? findItemError(typedPortion.portion, ownItem);
  return { ...typedPortion, amountError, ownItem, isExact, unmatchedWords };
}

/** Reads the text of the search field as one food, a meal, a quick add, or too much. */
export async function readSearchText(
  finder: FoodFinder,
  typedText: string,
  options: ReadOptions,
): Promise<TextReading> {
  if (typedText.length > MAX_TEXT_LENGTH) return LENGTH_LIMIT;
  const text = typedText.replace(/[^\S\r\n]+/g, " ");
  const tokens = tokenizeText(text);
  const lastWord = tokens.at(-1)?.text ?? "";
  const partialWord = text.endsWith(lastWord) ? lastWord : "";
  const nameLookup = createFoodLookup(finder, options, partialWord);
  const nameMatchers = await createNameMatchers(text, tokens, options.ownItems, nameLookup);
  const { phrases, meal, isSentence } = readPhrases(tokens, nameMatchers);
  const certainFoodCount = phrases.filter(hasOwnAmount).length;
  if (certainFoodCount > MAX_FOOD_COUNT || phrases.length > MAX_PHRASE_COUNT) return FOOD_LIMIT;

  const quickAdd = readQuickAddText(text);
  if (quickAdd && !quickAdd.mayBeFood)
    return { kind: "quickAdd", meal, values: quickAdd.values, foods: null };

  const resultLimit = phrases.length > 1 ? 1 : MAX_RESULT_COUNT;
  const lookup = createFoodLookup(finder, options, partialWord, resultLimit);
  const { mentions, skippedTexts } = await findMentions(phrases, lookup, {
    region: options.region,
    foodUnit: options.foodUnit,
    isSentence,
    pinnedTexts: options.pinnedTerms ?? [],
  });
  if (mentions.length > MAX_FOOD_COUNT) return FOOD_LIMIT;
  if (mentions.length > 1) {
    const typedFoods = mentions.map(({ text: terms, amount, match, unmetExclusions }) => ({
      terms,
      amount,
      // Figures among foods, such as "40p", are no food's name.
      choice:
        match && readQuickAddText(terms)?.values.name !== ""
          ? createChoice(match, { terms, amount }, options, unmetExclusions)
          : null,
    }));
    return { kind: "meal", meal, skippedTexts, typedFoods };
  }

  const [mention] = mentions;
  const { terms, amount } = mention
    ? { ...mention, terms: mention.text }
    : readUnfinishedQuery(tokens);
  const query = { terms, amount: amount ?? options.defaultAmount ?? null };
  const matches = await lookup.findMatches(terms, MAX_RESULT_COUNT);
  const choices = matches.map((match) =>
    createChoice(match, query, options, mention?.unmetExclusions),
  );
  const foods: FoodReading = {
    kind: "food",
    meal,
    skippedTexts: mention ? skippedTexts : [],
    ...query,
    choices,
  };
  return quickAdd ? { kind: "quickAdd", meal, values: quickAdd.values, foods } : foods;
}

/** Takes the last word of a text without foods as the start of one: "had" for haddock. */
function readUnfinishedQuery(tokens: Token[]): FoodQuery {
  const isLastWord: SequenceMatcher<true> = (words, index) =>
    index === words.length - 1 &&
    /^[a-z]/.test(words[index] ?? "") &&
    !(isNumeral(words[index - 1]) && isAbsoluteUnit(findUnit(words[index] ?? "") ?? null))
      ? { value: true, wordCount: 1 }
      : null;
  const { phrases, isSentence } = readPhrases(tokens, [isLastWord]);
  const phrase = isSentence ? undefined : phrases.at(-1);
  return { terms: joinTokens(phrase?.words ?? []), amount: phrase?.amount ?? null };
}
