import { getDefaultPortion } from "../portion";
import { findDoubleCount } from "./dishHeadings";
import { getLastNoun, hasUnrequestedBrand, listTerms, type FoodLookup } from "./foodLookup";
import { HOT_DRINK_TERMS, MILK_TERMS, SUBSTANTIAL_PART_TERMS } from "./foodWords";
import { hasSameSubject } from "./labelComparison";
import { isNonFoodWord } from "./nonFoodWords";
import {
  isDescription,
  isFilledDish,
  mergeNextPhrases,
  type Mention,
  type TextPhrase,
} from "./phraseMerging";
import { hasOwnAmount, type Phrase } from "./phrases";
import { prepareSearchPhrases } from "./searchPhrases";
import { createAmount } from "./typedAmount";
import type { AmountSettings } from "./typedPortion";

type MentionOptions = AmountSettings & {
  /** Whether the text is prose, whose stray verbs and adverbs are not foods. */
  isSentence: boolean;
  /** A food with one of these texts takes no further phrases into its name. */
  pinnedTexts: string[];
};

const MAX_PAIRED_PIECE_G = 110;

/** Whether `mention` is a stray word that some name in the table happens to have: "cooled". */
function isNonFoodMention(mention: Mention, next: TextPhrase | undefined): boolean {
  const { match, text, words, amount } = mention;
  if (hasOwnAmount(mention)) return false;
  if (isDescription(mention)) return true;
  if (match?.isExact && !hasUnrequestedBrand(match, text) && hasSameSubject(match.label, text))
    return false;
  // A word that leads straight into an amount is a verb: "and put 60 g of creamer in".
  const leadsAmount =
    !amount && words.length === 1 && next?.linkText === "" && next.amount !== null;
  return leadsAmount || words.every(({ word, isOptional }) => isOptional || isNonFoodWord(word));
}

/** Drops a similar food that shares only incidental words with `mention`, so that it is not logged. */
async function dropIncidentalMatch(mention: Mention, lookup: FoodLookup): Promise<Mention> {
  if (!mention.match || mention.match.isExact || hasOwnAmount(mention)) return mention;
  const areNames = await lookup.isFoodName(mention.words.map(({ text }) => text));
  return areNames.includes(true) ? mention : { ...mention, match: null };
}

/** A dish is only similar to one without its bun or cheese, if the table has no such form. */
function markUnmetExclusion(mention: Mention | undefined, excludedText: string): void {
  if (!mention?.match) return;
  const { match } = mention;
  const noun = getLastNoun(excludedText);
  const isDish = isFilledDish(mention) || match.food.source === "menustat" || noun === "yolk";
  const hasPart =
    listTerms(match.food.name).includes(noun) || (isDish && SUBSTANTIAL_PART_TERMS.has(noun));
  if (hasPart) mention.unmetExclusions = [...(mention.unmetExclusions ?? []), `no ${excludedText}`];
}

/** In a meal, "eggs" are at least two, and the milk in tea or coffee is a splash. */
function implyAmount(mention: Mention, previous: Mention | undefined): Mention {
  const { amount, match, text } = mention;
  const portion = !amount && match && !match.ownItem ? getDefaultPortion(match.food) : null;
  if (
    portion?.quantity === 1 &&
    (portion.grams ?? Infinity) <= MAX_PAIRED_PIECE_G &&
    text.toLowerCase().endsWith(`${portion.unit}s`)
  ) {
    return { ...mention, amount: createAmount("count", { quantity: 2 }) };
  }
  const isInHotDrink =
    !mention.amount &&
    mention.link === "with" &&
    MILK_TERMS.has(getLastNoun(mention.text)) &&
    HOT_DRINK_TERMS.has(getLastNoun(previous?.text ?? ""));
  return isInHotDrink
    ? { ...mention, amount: createAmount("measure", { unit: "splash" }) }
    : mention;
}

/** The foods that `phrases` name, and the parts of the text that are not counted as one. */
export async function findMentions(phrases: Phrase[], lookup: FoodLookup, options: MentionOptions) {
  const { textPhrases: queue, asideTexts: skippedTexts } = await prepareSearchPhrases(
    phrases,
    lookup,
    options,
  );
  const mentions: Mention[] = [];

  async function readMention(phrase: TextPhrase): Promise<Mention> {
    let mention: Mention = { ...phrase, match: await lookup.findBestMatch(phrase.text) };
    let isInList = false;
    while (!options.pinnedTexts.includes(mention.text.toLowerCase())) {
      const merge = await mergeNextPhrases(mention, queue, lookup, isInList);
      if (!merge) break;
      mention = merge.mention;
      if (merge.skippedText) skippedTexts.push(merge.skippedText);
      const mergedPhrases = queue.splice(0, merge.phraseCount);
      isInList ||= mergedPhrases.some(({ link }) => link === "with" || link === "madeOf");
    }
    return mention;
  }

  for (let phrase = queue.shift(); phrase; phrase = queue.shift()) {
    const isExcluded = phrase.link === "without";
    const text = isExcluded ? `no ${phrase.text}` : phrase.text;
    // A negation that leads a longer text is in a name: "no sugar added applesauce".
    const isInName = hasOwnAmount(phrase) || (mentions.length === 0 && phrase.words.length > 1);
    const doubleCount = await findDoubleCount(phrase, queue, lookup);
    if (isExcluded && !isInName) markUnmetExclusion(mentions.at(-1), phrase.text);
    if ((isExcluded && !isInName) || doubleCount === phrase) {
      skippedTexts.push(text);
      continue;
    }
    if (doubleCount)
      skippedTexts.push(...queue.splice(queue.indexOf(doubleCount), 1).map((base) => base.text));

    const mention = await readMention({ ...phrase, text });
    if (!options.isSentence) mentions.push(mention);
    else if (isNonFoodMention(mention, queue[0])) skippedTexts.push(mention.text);
    else mentions.push(await dropIncidentalMatch(mention, lookup));
  }
  if (mentions.length === 1) return { mentions, skippedTexts };
  return {
    mentions: mentions.map((mention, index) => implyAmount(mention, mentions[index - 1])),
    skippedTexts,
  };
}
