import { LRUCache } from "lru-cache";
import type { Food } from "../food";
import type { FindOptions, FoodFinder, FoodMatch } from "../search/foodFinder";
import { isOptionalTerm } from "../search/label";
import { listBroaderTerms } from "../search/lexicon";
import { extractTerms } from "../search/terms";
import type { OwnItem } from "./ownItems";
import type { FoodWord } from "./textItems";
import { joinTokens } from "./tokens";

export type Match = FoodMatch<OwnItem> & { food: Food };

export type LookupOptions = Pick<FindOptions<OwnItem>, "region" | "ownItems" | "prefersRaw">;

export type FoodLookup = ReturnType<typeof createFoodLookup>;

/** More than the own items that one search returns. */
const MIN_CANDIDATE_COUNT = 12;

// Each keystroke reads the whole text again, so what its earlier words gave is kept.
const MAX_CACHED_TEXT_COUNT = 1000;
const termsByText = new LRUCache<string, string[]>({
  max: MAX_CACHED_TEXT_COUNT,
  memoMethod: extractTerms,
});
const nameChecksByOwnItems = new WeakMap<OwnItem[], LRUCache<string, boolean>>();

export function listTerms(text: string): string[] {
  return termsByText.memo(text);
}

/** `listTerms`, with each term followed by its broader terms: "meat" for "ham". */
export function listExpandedTerms(text: string): string[] {
  return listTerms(text).flatMap((term) => [term, ...listBroaderTerms(term)]);
}

/** The last term of `text` that is more than a description. */
export function getLastNoun(text: string): string {
  return listTerms(text).findLast((term) => !isOptionalTerm(term)) ?? "";
}

/** Whether `match` is a brand's or a chain's item although `text` names no brand. */
export function hasUnrequestedBrand({ food, ownItem }: Match, text: string): boolean {
  if (!food.brand || ownItem) return false;
  const typedTerms = listTerms(text);
  return !listTerms(food.brand).some((term) => typedTerms.includes(term));
}

/**
 * Searches for the parts of one text. Only `partialWord`, its last, may be unfinished. A best match
 * is the first of `resultLimit`, so that one cached search also serves a list of that length.
 */
export function createFoodLookup(
  finder: FoodFinder,
  options: LookupOptions,
  partialWord: string,
  resultLimit = 1,
) {
  async function searchFoods(text: string, limit: number): Promise<Match[]> {
    const isLastWordPartial = partialWord !== "" && ` ${text}`.endsWith(` ${partialWord}`);
    const matches = await finder.findFoods(text, { ...options, limit, isLastWordPartial });
    return matches.flatMap((match) => {
      const food = match.tableFood?.food ?? match.ownItem?.food;
      return food ? { ...match, food } : [];
    });
  }

  /** "Whey" leads with whey, and not with a saved meal that is named after it and other foods. */
  async function findMatches(text: string, limit: number): Promise<Match[]> {
    const matches = await searchFoods(text, limit);
    const isPartlyNamedMeal = ({ ownItem }: Match) =>
      ownItem !== null &&
      ownItem.kind !== "food" &&
      listTerms(ownItem.name).length > listTerms(text).length;
    if (!matches[0] || !isPartlyNamedMeal(matches[0])) return matches;
    const candidates = await searchFoods(text, Math.max(limit, MIN_CANDIDATE_COUNT));
    const food = candidates.find((match) => !isPartlyNamedMeal(match));
    const isNamed = food?.isExact && (food.ownItem || (await isFoodName([text]))[0]);
    return isNamed
      ? [food, ...candidates.filter((match) => match !== food)].slice(0, limit)
      : matches;
  }

  async function findBestMatch(text: string): Promise<Match | null> {
    return (await findMatches(text, resultLimit))[0] ?? null;
  }

  async function isFoodName(texts: string[]): Promise<boolean[]> {
    const checks =
      nameChecksByOwnItems.get(options.ownItems) ?? new LRUCache({ max: MAX_CACHED_TEXT_COUNT });
    nameChecksByOwnItems.set(options.ownItems, checks);
    const newTexts = texts.filter((text) => checks.get(text) === undefined);
    const results = newTexts.length > 0 ? await finder.isFoodName(newTexts, options.ownItems) : [];
    newTexts.forEach((text, index) => checks.set(text, results[index]));
    return texts.map((text) => checks.get(text) ?? false);
  }

  /** `words` as search text, with a word of taste only if it names a food: "apple crisp". */
  async function selectText(words: FoodWord[]): Promise<string> {
    // A size picks among a chain's items, but must not lead to a chain that was not named.
    const sizedText = joinTokens(words.filter(({ isOptional, size }) => !isOptional || size));
    const sizedMatch = words.some(({ size }) => size) ? await findBestMatch(sizedText) : null;
    const keepsSizes = !sizedMatch || !hasUnrequestedBrand(sizedMatch, sizedText);
    const isKept = ({ isOptional, size }: FoodWord) =>
      !isOptional || (keepsSizes && size !== undefined);
    const plainText = joinTokens(words.filter(isKept));
    const firstIndex = words.findIndex(({ isOptional }) => !isOptional);
    const lastIndex = words.findLastIndex(({ isOptional }) => !isOptional);
    const nearbyWords = words.filter(
      (word, index) =>
        isKept(word) || (!word.size && index >= firstIndex - 1 && index <= lastIndex + 1),
    );
    const fullText = joinTokens(nearbyWords);
    if (fullText === plainText) return plainText;

    const match = await findBestMatch(fullText);
    if (!match?.isExact || hasUnrequestedBrand(match, fullText)) return plainText;
    const label = listTerms(`${match.food.brand ?? ""} ${match.label}`).join(" ");
    const isInName = nearbyWords.every((word, index) => {
      const pair = nearbyWords.slice(index, index + 2);
      return isKept(word) || label.includes(listTerms(joinTokens(pair)).join(" "));
    });
    return isInName ? fullText : plainText;
  }

  return {
    prefersRaw: options.prefersRaw,
    findMatches,
    findBestMatch,
    selectText,
    isFoodName,
    classifyWords: (words: FoodWord[]) =>
      finder.classifyWords(
        words.map(({ text }) => text),
        options.ownItems,
      ),
  };
}
