import { DISH_TERMS } from "../search/lexicon";
import { isBaseOf } from "./dishHeadings";
import { findEachMatch, findInnerPlural, isFoodList, isNamedBy, repeatsFood } from "./foodLists";
import { getLastNoun, hasUnrequestedBrand, type FoodLookup } from "./foodLookup";
import {
  ACCOMPANIMENT_TERMS,
  FLAVOUR_TERMS,
  FORM_WORDS,
  MAIN_CATEGORIES,
  SIDE_CATEGORIES,
} from "./foodWords";
import { MAX_NAME_WORD_COUNT, splitIntoNames } from "./nameSpans";
import type { FoodWord } from "./textItems";
import { joinTokens } from "./tokens";

/** The longest run such as "chicken rice broccoli" that is split into its foods. */
const MAX_UNSEPARATED_WORD_COUNT = 14;

async function isMainAndSide(names: FoodWord[][], lookup: FoodLookup): Promise<boolean> {
  const [main, side] = await findEachMatch(names, lookup);
  return (
    Boolean(main?.isExact && side?.isExact) &&
    MAIN_CATEGORIES.has(main?.food.category ?? "") &&
    SIDE_CATEGORIES.has(side?.food.category ?? "")
  );
}

/** Splits the last food off a main dish that is no whole name: "double whopper fries". */
async function splitOffSide(words: FoodWord[], lookup: FoodLookup): Promise<FoodWord[][] | null> {
  const startIndexes = words
    .map((_, index) => index)
    .slice(1)
    .slice(-MAX_NAME_WORD_COUNT);
  const areNames = await lookup.isFoodName(
    startIndexes.map((index) => joinTokens(words.slice(index))),
  );
  const sideIndex = startIndexes.find((_, position) => areNames[position]);
  if (sideIndex === undefined) return null;
  const [main, side] = [words.slice(0, sideIndex), words.slice(sideIndex)];
  const noun = getLastNoun(joinTokens(side));
  const followsDish = DISH_TERMS.has(getLastNoun(joinTokens(main)));
  const endsInDish =
    side.length === 1 && DISH_TERMS.has(noun) && !(followsDish && ACCOMPANIMENT_TERMS.has(noun));
  if (endsInDish || main.every(({ isOptional }) => isOptional)) return null;
  if (isBaseOf(joinTokens(main), joinTokens(side))) return null;
  const mainNames = await splitUnseparatedFoods(main, lookup);
  const mayBeFlavour =
    side.length === 1 &&
    FLAVOUR_TERMS.has(noun) &&
    (await lookup.classifyWords(mainNames.at(-1) ?? main)).includes("brand");
  if (mayBeFlavour) return null;
  return (await isMainAndSide([mainNames[0] ?? main, side], lookup)) ? [...mainNames, side] : null;
}

async function splitAtIndex(
  words: FoodWord[],
  index: number,
  lookup: FoodLookup,
): Promise<FoodWord[][]> {
  const halves = [words.slice(0, index), words.slice(index)];
  return (await Promise.all(halves.map((half) => splitUnseparatedFoods(half, lookup)))).flat();
}

/** A size starts another food, if foods are found on both sides of it: "big mac large fries". */
async function splitAtSize(
  words: FoodWord[],
  sizeIndex: number,
  lookup: FoodLookup,
): Promise<FoodWord[][] | null> {
  const halves = [words.slice(0, sizeIndex), words.slice(sizeIndex)];
  if (
    halves.some((half) => half.every(({ word, isOptional }) => isOptional || FORM_WORDS.has(word)))
  )
    return null;
  const names = await splitAtIndex(words, sizeIndex, lookup);
  const matches = await findEachMatch(names, lookup);
  return matches.every((match) => match?.isExact) ? names : null;
}

/** The words of each food in `words`, which have nothing between them. */
export async function splitUnseparatedFoods(
  words: FoodWord[],
  lookup: FoodLookup,
): Promise<FoodWord[][]> {
  const requiredWords = words.filter(({ isOptional }) => !isOptional);
  if (requiredWords.length < 2 || requiredWords.length > MAX_UNSEPARATED_WORD_COUNT) return [words];
  const text = await lookup.selectText(words);
  const match = await lookup.findBestMatch(text);
  const isFound = match !== null && match.isExact && !hasUnrequestedBrand(match, text);

  const leadingWords = words.slice(
    0,
    words.findIndex(({ isOptional }) => !isOptional),
  );
  const hasInnerSize = words.slice(leadingWords.length).some(({ size }) => size);
  const names = hasInnerSize ? null : await splitIntoNames(requiredWords, !isFound, lookup);
  if (names?.length === 1) return [words];
  if (names && !(await lookup.classifyWords(requiredWords)).includes("brand")) {
    const plural = findInnerPlural(names);
    const isNamed = isFound && isNamedBy(match, text, plural);
    if (await isFoodList(names, isNamed, lookup))
      return names.map((name, index) => (index === 0 ? [...leadingWords, ...name] : name));
    if (plural && !isNamed && !(await repeatsFood(names, lookup)))
      return splitAtIndex(words, words.indexOf(plural) + 1, lookup);
  }
  if (isFound) return [words];
  const sizeIndex = words.findIndex(({ size }, index) => size && index > leadingWords.length);
  return (
    (sizeIndex > 0 ? await splitAtSize(words, sizeIndex, lookup) : null) ??
    (await splitOffSide(words, lookup)) ?? [words]
  );
}
