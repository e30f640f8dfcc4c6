import { DISH_TERMS } from "../search/lexicon";
import { getLastNoun, hasUnrequestedBrand, type FoodLookup } from "./foodLookup";
import {
  FLAVOUR_TERMS,
  FORM_WORDS,
  MAIN_CATEGORIES,
  SEASONING_TERMS,
  SIDE_CATEGORIES,
  SIDE_TERMS,
} from "./foodWords";
import type { FoodWord } from "./textItems";
import { joinTokens } from "./tokens";

/** Bounds for splitting "chicken rice broccoli", which has nothing between its foods. */
const MAX_UNSEPARATED_WORD_COUNT = 14;
const MAX_NAME_WORD_COUNT = 3;

/** The fewest whole food names that `words` consist of, each with the descriptions before it. */
async function splitIntoNames(words: FoodWord[], lookup: FoodLookup): Promise<FoodWord[][] | null> {
  const spans = words.flatMap((_, start) =>
    words
      .slice(start, start + MAX_NAME_WORD_COUNT)
      .map((__, length) => ({ start, end: start + length + 1 })),
  );
  const areNames = await lookup.isFoodName(
    spans.map(({ start, end }) => joinTokens(words.slice(start, end))),
  );
  const splitsByEnd = new Map<number, FoodWord[][]>([[0, []]]);
  for (const { start, end } of spans.filter((_, index) => areNames[index])) {
    let firstIndex = start;
    while (!splitsByEnd.has(firstIndex) && FORM_WORDS.has(words[firstIndex - 1]?.word ?? ""))
      firstIndex -= 1;
    const earlierNames = splitsByEnd.get(firstIndex);
    if (earlierNames && earlierNames.length + 1 < (splitsByEnd.get(end)?.length ?? Infinity)) {
      splitsByEnd.set(end, [...earlierNames, words.slice(firstIndex, end)]);
    }
  }
  return splitsByEnd.get(words.length) ?? null;
}

function findEachMatch(names: FoodWord[][], lookup: FoodLookup) {
  return Promise.all(
    names.map(async (name) => lookup.findBestMatch(await lookup.selectText(name))),
  );
}

async function isMainAndSide(names: FoodWord[][], lookup: FoodLookup): Promise<boolean> {
  const [main, side] = await findEachMatch(names, lookup);
  return (
    Boolean(main?.isExact && side?.isExact) &&
    MAIN_CATEGORIES.has(main?.food.category ?? "") &&
    SIDE_CATEGORIES.has(side?.food.category ?? "")
  );
}

/** Whether `names` are a list, as "eggs toast coffee" is, and not a dish such as "banana pancakes". */
async function isFoodList(
  names: FoodWord[][],
  isFound: boolean,
  lookup: FoodLookup,
): Promise<boolean> {
  const nouns = names.map((name) => getLastNoun(joinTokens(name)));
  const isSide = (index: number) => SIDE_TERMS.has(nouns.at(index) ?? "");
  const isFlavour = (index: number) => FLAVOUR_TERMS.has(nouns.at(index) ?? "");
  // A name is not made of a plural and another food, as "eggs bacon" would be.
  const hasInnerPlural = names
    .slice(0, -1)
    .flat()
    .some(({ word }) => /[^su]s$/.test(word));
  const endsInDish =
    DISH_TERMS.has(nouns.at(-1) ?? "") && names.at(-1)?.length === 1 && !hasInnerPlural;
  const isSeasoned =
    SEASONING_TERMS.has(nouns[0] ?? "") || (isFlavour(-2) && !isSide(-1) && !isSide(-3));
  const areSides = nouns.every((_, index) => isSide(index)) && (names.length > 2 || !isFlavour(0));
  if (endsInDish || isSeasoned || (isFound && !areSides)) return false;
  if ((await lookup.classifyWords(names.flat())).includes("brand")) return false;
  return areSides || names.length > 2 || hasInnerPlural;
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
  const mayEndName =
    side.length === 1 &&
    (DISH_TERMS.has(noun) ||
      (FLAVOUR_TERMS.has(noun) && (await lookup.classifyWords(main)).includes("brand")));
  if (mayEndName || main.every(({ isOptional }) => isOptional)) return null;
  const mainNames = await splitUnseparatedFoods(main, lookup);
  return (await isMainAndSide([mainNames[0] ?? main, side], lookup)) ? [...mainNames, side] : null;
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
  const names = (
    await Promise.all(halves.map((half) => splitUnseparatedFoods(half, lookup)))
  ).flat();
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
  const names = hasInnerSize ? null : await splitIntoNames(requiredWords, lookup);
  if (names?.length === 1) return [words];
  if (names && (await isFoodList(names, isFound, lookup))) {
    return names.map((name, index) => (index === 0 ? [...leadingWords, ...name] : name));
  }
  if (isFound) return [words];
  const sizeIndex = words.findIndex(({ size }, index) => size && index > leadingWords.length);
  return (
    (sizeIndex > 0 ? await splitAtSize(words, sizeIndex, lookup) : null) ??
    (await splitOffSide(words, lookup)) ?? [words]
  );
}
