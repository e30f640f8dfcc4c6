import { DISH_TERMS } from "../search/lexicon";
import { isChatWord, OCCASION_WORDS } from "./chatWords";
import { getLastNoun, isUnaskedBrand, type FoodLookup } from "./foodLookup";
import {
  CONDIMENT_TERMS,
  FLAVOUR_TERMS,
  FORM_WORDS,
  MAIN_CATEGORIES,
  SEASONING_TERMS,
  SIDE_CATEGORIES,
  SIDE_TERMS,
} from "./foodWords";
import { addImpliedWords } from "./impliedWords";
import { isDescription, type TextPhrase } from "./phraseMerging";
import { hasFoodWords, type Phrase } from "./phrases";
import type { FoodWord } from "./textItems";
import { joinTokens } from "./tokens";
import { createAmount } from "./typedAmount";

/** Bounds for splitting "chicken rice broccoli", which has nothing between its foods. */
const MAX_UNSEPARATED_WORD_COUNT = 14;
const MAX_NAME_WORD_COUNT = 3;

/** Joins a description to the food after it: "a grilled, skinless 150 g chicken breast". */
function attachLeadingDescriptions(phrases: Phrase[]): Phrase[] {
  return phrases.reduce<Phrase[]>((result, phrase) => {
    const previous = result.at(-1);
    const leadsFood =
      previous &&
      isDescription(previous) &&
      (previous.amount !== null || previous.link === "stop") &&
      ["comma", "and", "or", "detail"].includes(phrase.link) &&
      !phrase.amount;
    return leadsFood
      ? [...result.slice(0, -1), { ...previous, words: [...previous.words, ...phrase.words] }]
      : [...result, phrase];
  }, []);
}

/** The words of an aside that names a food, as "I inhaled pancakes" does, or else none. */
async function listAsideFoodWords({ words }: Phrase, lookup: FoodLookup): Promise<FoodWord[]> {
  const requiredWords = words.filter(({ isOptional }) => !isOptional);
  // "The pizza place" is not pizza.
  if (OCCASION_WORDS.has(requiredWords.at(-1)?.word ?? "")) return [];
  const names = requiredWords.flatMap(({ text, word }, index) =>
    OCCASION_WORDS.has(word) ? [] : [text, joinTokens(requiredWords.slice(index))],
  );
  if (!(await lookup.isFoodName(names)).includes(true)) return [];
  return words.slice(words.findIndex(({ word }) => FORM_WORDS.has(word) || !isChatWord(word)));
}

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

async function isMainAndSide(names: FoodWord[][], lookup: FoodLookup): Promise<boolean> {
  const [main, side] = await Promise.all(
    names.map((name) => lookup.findBestMatch(joinTokens(name))),
  );
  return (
    MAIN_CATEGORIES.has(main?.food.category ?? "") && SIDE_CATEGORIES.has(side?.food.category ?? "")
  );
}

/** Splits "eggs toast coffee", but not "banana pancakes", which is a dish even if it is not found. */
async function splitUnseparatedFoods(
  phrase: TextPhrase,
  lookup: FoodLookup,
): Promise<TextPhrase[]> {
  const words = phrase.words.filter(({ isOptional }) => !isOptional);
  if (words.length < 2 || words.length > MAX_UNSEPARATED_WORD_COUNT) return [phrase];
  const names = await splitIntoNames(words, lookup);
  if (!names || names.length < 2) return [phrase];

  const nouns = names.map((name) => getLastNoun(joinTokens(name)));
  // A name is not made of a plural and another food, as "eggs bacon" would be.
  const hasInnerPlural = names
    .slice(0, -1)
    .flat()
    .some(({ word }) => /[^su]s$/.test(word));
  const endsInDish =
    DISH_TERMS.has(nouns.at(-1) ?? "") && names.at(-1)?.length === 1 && !hasInnerPlural;
  const areSides =
    nouns.every((noun) => SIDE_TERMS.has(noun)) &&
    (names.length > 2 || !FLAVOUR_TERMS.has(nouns[0] ?? ""));
  const match = await lookup.findBestMatch(phrase.text);
  const isFound = match?.isExact && !isUnaskedBrand(match, phrase.text);
  const hasBrand = (await lookup.classifyWords(words)).includes("brand");
  const isSeasoned =
    SEASONING_TERMS.has(nouns[0] ?? "") ||
    (FLAVOUR_TERMS.has(nouns.at(-2) ?? "") &&
      !SIDE_TERMS.has(nouns.at(-1) ?? "") &&
      !SIDE_TERMS.has(nouns.at(-3) ?? ""));
  if (endsInDish || isSeasoned || hasBrand || (isFound && !areSides)) return [phrase];
  const isList =
    areSides || names.length > 2 || hasInnerPlural || (await isMainAndSide(names, lookup));
  if (!isList) return [phrase];

  const amountIndex = phrase.amount?.isTrailing ? names.length - 1 : 0;
  return names.map((name, index) => ({
    ...phrase,
    link: index === 0 ? phrase.link : "stop",
    words: name,
    text: joinTokens(name),
    amount: index === amountIndex ? phrase.amount : null,
  }));
}

/** Gives a size that stands among the food words, as in "a large latte", to the amount. */
function applySize(phrase: Phrase): Phrase {
  const size = phrase.amount?.size ?? phrase.words.find((word) => word.size)?.size ?? null;
  // By itself, "regular" is more often the opposite of "diet" than a size.
  const impliesOne = size !== null && !phrase.words.some(({ word }) => word === "regular");
  const amount = phrase.amount ?? (impliesOne ? createAmount("article") : null);
  if (!amount) return phrase;
  const sizeWords = phrase.words.filter(({ isOptional }) => isOptional).map(({ word }) => word);
  return { ...phrase, amount: { ...amount, size, wording: [...amount.wording, ...sizeWords] } };
}

async function preparePhrase(phrase: Phrase, lookup: FoodLookup): Promise<TextPhrase[]> {
  const words = phrase.isAside ? await listAsideFoodWords(phrase, lookup) : phrase.words;
  if (!hasFoodWords({ words })) return [];
  const text = await lookup.selectText(words);
  return splitUnseparatedFoods({ ...applySize(phrase), words, text }, lookup);
}

/** Carries a "no" over to the additions listed after it: "no cheese or mayo". */
function extendExclusions(phrases: TextPhrase[]): TextPhrase[] {
  let isExcluding = false;
  return phrases.map((phrase) => {
    const isCondiment = CONDIMENT_TERMS.has(getLastNoun(phrase.text));
    const continuesList =
      !phrase.amount && (phrase.link === "or" || (phrase.link === "and" && isCondiment));
    isExcluding = phrase.link === "without" || (isExcluding && continuesList);
    return isExcluding ? { ...phrase, link: "without" } : phrase;
  });
}

/** The search text of each of `phrases` that may name a food, and the words of those that do not. */
export async function prepareSearchPhrases(phrases: Phrase[], lookup: FoodLookup) {
  const textPhrases: TextPhrase[] = [];
  const asideTexts: string[] = [];
  for (const phrase of attachLeadingDescriptions(phrases)) {
    const prepared = await preparePhrase(phrase, lookup);
    textPhrases.push(...prepared);
    const isOccasion = phrase.words.every(
      ({ word, isOptional }) => isOptional || OCCASION_WORDS.has(word),
    );
    if (prepared.length === 0 && !isOccasion) asideTexts.push(joinTokens(phrase.words));
  }
  return { textPhrases: await addImpliedWords(extendExclusions(textPhrases), lookup), asideTexts };
}
