import { assignAmounts } from "./amountOwners";
import { getLastNoun, type FoodLookup } from "./foodLookup";
import { CONDIMENT_TERMS, FORM_WORDS } from "./foodWords";
import { addImpliedWords } from "./impliedWords";
import { isNonFoodWord, OCCASION_WORDS } from "./nonFoodWords";
import { isDescription, type TextPhrase } from "./phraseMerging";
import { hasFoodWords, type Phrase } from "./phrases";
import type { FoodWord } from "./textItems";
import { joinTokens } from "./tokens";
import { createAmount } from "./typedAmount";
import type { AmountSettings } from "./typedPortion";
import { splitUnseparatedFoods } from "./unseparatedFoods";
import { separateWeighingStates } from "./weighingStates";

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
  return words.slice(words.findIndex(({ word }) => FORM_WORDS.has(word) || !isNonFoodWord(word)));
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
  const names = await splitUnseparatedFoods(words, lookup);
  const amountIndex = phrase.amount?.isTrailing ? names.length - 1 : 0;
  return Promise.all(
    names.map(async (name, index) => ({
      ...applySize({
        ...phrase,
        ...(index > 0 && { link: "stop", linkText: "" }),
        words: name,
        amount: index === amountIndex ? phrase.amount : null,
      }),
      text: await lookup.selectText(name),
    })),
  );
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
export async function prepareSearchPhrases(
  phrases: Phrase[],
  lookup: FoodLookup,
  settings: AmountSettings,
) {
  const textPhrases: TextPhrase[] = [];
  const asideTexts: string[] = [];
  for (const phrase of attachLeadingDescriptions(await separateWeighingStates(phrases, lookup))) {
    const prepared = await preparePhrase(phrase, lookup);
    textPhrases.push(...prepared);
    const isOccasion = phrase.words.every(
      ({ word, isOptional }) => isOptional || OCCASION_WORDS.has(word),
    );
    if (prepared.length === 0 && !isOccasion) asideTexts.push(joinTokens(phrase.words));
  }
  const measuredPhrases = await assignAmounts(textPhrases, lookup, settings);
  return {
    textPhrases: await addImpliedWords(extendExclusions(measuredPhrases), lookup),
    asideTexts,
  };
}
