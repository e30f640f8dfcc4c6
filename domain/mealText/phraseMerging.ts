import { DISH_TERMS } from "../search/lexicon";
import { getHead, isNegated } from "../search/terms";
import { GRAMS_PER_UNIT } from "../units";
import { findDishVariety } from "./dishVarieties";
import {
  getLastNoun,
  hasUnrequestedBrand,
  listTerms,
  type FoodLookup,
  type Match,
} from "./foodLookup";
import {
  BASES_BY_DISH,
  BREAD_TERMS,
  DISH_CATEGORIES,
  FILLED_DISH_TERMS,
  FORM_WORDS,
  isBreadAndSpread,
  SIDE_TERMS,
} from "./foodWords";
import {
  hasConjoinedTerms,
  hasSameSubject,
  hasUntypedMeatOrDish,
  LABEL_LINK,
} from "./labelComparison";
import { hasOwnAmount, type Phrase } from "./phrases";

/** A phrase with the `text` to search for. */
export type TextPhrase = Phrase & { text: string };

/** One food of the text: its first phrase, with the `text` of all of them and the best match. */
export type Mention = TextPhrase & {
  match: Match | null;
  /** What the text leaves out although `match` has it: "no bun". */
  unmetExclusions?: string[];
};

/** `phraseCount` phrases now belong to `mention`. A `skippedText` among them is not in its match. */
type Merge = { mention: Mention; phraseCount: number; skippedText?: string };

/** The longest list in a dish's name: "bacon, egg and cheese biscuit". */
const MAX_LISTED_PHRASE_COUNT = 3;
const NUTRIENT_WORD = /^(sugar|salt|protein|carbs?|fib(er|re))$/;
const CANNED = /canned|tinned/i;
const PARTICIPLE = /...[^e]ed$/;

const LINK_WORDS = {
  stop: "",
  comma: ",",
  detail: ",",
  and: " and",
  or: " or",
  with: " with",
  madeOf: " with",
  without: " without",
};

/** Whether `phrase` only describes a food: "grilled", "low fat", "2%". */
export function isDescription({ words }: Phrase): boolean {
  return (
    words.some(({ word }, index) => word === "style" && index === words.length - 1) ||
    words.every(
      ({ word, isOptional }, index) =>
        isOptional ||
        FORM_WORDS.has(word) ||
        PARTICIPLE.test(word) ||
        /^\d.*[%\d]$/.test(word) ||
        (NUTRIENT_WORD.test(word) &&
          (/^(less|low|reduced|high)$/.test(words[index - 1]?.word ?? "") ||
            /^(free|added)$/.test(words[index + 1]?.word ?? ""))),
    )
  );
}

function joinPhrases(text: string, phrases: TextPhrase[]): string {
  return phrases.reduce((joined, next) => `${joined}${LINK_WORDS[next.link]} ${next.text}`, text);
}

/** The noun that says what `mention` is, whatever follows it: the taco of "taco with beans". */
function getSubject({ text }: Mention): string {
  return getLastNoun(text.split(/,| with/)[0] ?? "");
}

export function isFilledDish(mention: Mention): boolean {
  return (
    FILLED_DISH_TERMS.has(getSubject(mention)) ||
    DISH_CATEGORIES.has(mention.match?.food.category ?? "") ||
    /^mac\w* \S+ cheese/i.test(mention.text)
  );
}

/** Whether `match`, found for both together, makes `next` a part of the name of `mention`. */
function isOneFood(
  mention: Mention,
  next: TextPhrase,
  match: Match,
  isWholeName: boolean,
): boolean {
  const label = `${match.label}${match.food.brand ? `, ${match.food.brand}` : ""}`;
  const subject = getSubject(mention);
  const nextNoun = getLastNoun(next.text);
  const isSide = SIDE_TERMS.has(nextNoun);
  const areSeparate = (isSide && SIDE_TERMS.has(subject)) || isBreadAndSpread(subject, nextNoun);
  const hasAdditions =
    LABEL_LINK.test(label) &&
    hasSameSubject(label, mention.text) &&
    !hasUntypedMeatOrDish(match.label, joinPhrases(mention.text, [next]));
  const isNamedAfterNext =
    FILLED_DISH_TERMS.has(subject) && getLastNoun(label.split(/,| with /)[0] ?? "") === subject;
  switch (next.link) {
    case "detail":
    case "or":
      return true;
    case "madeOf": {
      // Salmon that is made with oil is not salmon canned in oil.
      const addsCanning =
        CANNED.test(match.food.name) && !CANNED.test(mention.match?.food.name ?? "");
      return !addsCanning && (hasSameSubject(label, mention.text) || isNamedAfterNext);
    }
    case "with": {
      if (isFilledDish(mention)) return hasAdditions || (isNamedAfterNext && !isSide);
      // European tables list "pasta with pesto" as a dish, whose weight is not the pasta's.
      const isSurveyFood = match.food.source === "usda" || match.food.source === "menustat";
      const isWeighed = GRAMS_PER_UNIT.has(mention.amount?.unit ?? "");
      return (
        !areSeparate &&
        (isSide
          ? isWholeName && next.linkText === "on" && !hasOwnAmount(mention)
          : hasAdditions && (isSurveyFood || !isWeighed || next.linkText === "in"))
      );
    }
    default:
      return mention.text.includes(" with ")
        ? (hasAdditions || isNamedAfterNext) && (!isSide || isFilledDish(mention))
        : hasConjoinedTerms(label, mention.text, next.text) &&
            !areSeparate &&
            (Boolean(match.food.brand) || hasSameSubject(label, joinPhrases(mention.text, [next])));
  }
}

function canContinueName(mention: Mention, next: Phrase): boolean {
  if (next.link === "stop") return false;
  if (hasOwnAmount(next)) return Boolean(next.amount?.isTrailing) && !hasOwnAmount(mention);
  return !next.amount || (next.link !== "and" && next.link !== "comma");
}

function createMerge(mention: Mention, phrases: TextPhrase[], match: Match | null): Merge {
  const { amount } = phrases.findLast(hasOwnAmount) ?? mention;
  const text = joinPhrases(mention.text, phrases);
  return { mention: { ...mention, text, amount, match }, phraseCount: phrases.length };
}

/** Reads "milk, low fat" and "chicken without skin", where `next` chooses a form of the food. */
async function mergeDescription(mention: Mention, next: TextPhrase, lookup: FoodLookup) {
  const text = joinPhrases(mention.text, [next]);
  const match = await lookup.findBestMatch(text);
  if (!match || (hasUnrequestedBrand(match, text) && match.food.id !== mention.match?.food.id))
    return null;
  const excludedTerms = listTerms(text).filter(isNegated);
  const isChosen =
    next.link !== "without" ||
    ((match.isExact || !mention.match?.isExact) &&
      listTerms(match.label).some((term) => excludedTerms.includes(term)));
  return isChosen ? createMerge(mention, [next], match) : null;
}

/**
 * Reads a list whose last phrase makes it one dish: "ham and cheese sandwich", or "beef with
 * noodles in gravy".
 */
async function mergeListedDish(mention: Mention, nextPhrases: TextPhrase[], lookup: FoodLookup) {
  const endsName = ({ text, link }: TextPhrase) =>
    link === "and" && DISH_TERMS.has(getLastNoun(text)) && listTerms(text).length > 1;
  const isSauce = ({ text, linkText }: TextPhrase) =>
    linkText === "in" && /(sauce|gravy)$/i.test(text);
  const phrases = nextPhrases.slice(0, MAX_LISTED_PHRASE_COUNT);
  const listed = phrases.slice(
    0,
    phrases.findIndex((phrase) => endsName(phrase) || isSauce(phrase)) + 1,
  );
  const last = listed.at(-1);
  if (
    !last ||
    !listed.every(
      (phrase) => canContinueName(mention, phrase) && (phrase === last || !phrase.amount),
    )
  )
    return null;

  const text = joinPhrases(mention.text, listed);
  const match = await lookup.findBestMatch(text);
  if (!match?.isExact || hasUnrequestedBrand(match, text)) return null;
  const namesDish = isSauce(last)
    ? hasSameSubject(match.label, text)
    : listed.every(({ link }) => link === "and" || link === "comma") &&
      listTerms(match.label.split(/,| with /)[0] ?? "").includes(getLastNoun(text));
  return namesDish ? createMerge(mention, listed, match) : null;
}

/** Whether `next` is no food by itself, as in "tofu, firm", or a kind of this one: "bread, rye". */
async function canQualify(
  mention: Mention,
  next: TextPhrase,
  lookup: FoodLookup,
): Promise<boolean> {
  const [isName] = await lookup.isFoodName([next.text]);
  if (!isName) return true;
  const subject = getSubject(mention);
  const nextName = (await lookup.findBestMatch(next.text))?.food.name ?? "";
  return (
    listTerms(mention.text).length === 1 &&
    getLastNoun(next.text) !== subject &&
    getLastNoun(getHead(nextName)) === subject
  );
}

async function mergeAddition(mention: Mention, next: TextPhrase, lookup: FoodLookup) {
  const isQualifier = next.link === "comma" && !mention.text.includes(" with ");
  if (isQualifier && !(await canQualify(mention, next, lookup))) return null;
  const text = joinPhrases(mention.text, [next]);
  const match = await lookup.findBestMatch(text);
  const previousUnmatchedWords = mention.match?.unmatchedWords ?? [];
  if (
    !match?.unmatchedWords.every((word) => previousUnmatchedWords.includes(word)) ||
    (hasUnrequestedBrand(match, text) && match.food.brand !== mention.match?.food.brand)
  )
    return null;
  if (isQualifier)
    return hasSameSubject(match.label, text) &&
      !LABEL_LINK.test(match.label) &&
      getLastNoun(getHead(match.label)) === getSubject(mention)
      ? createMerge(mention, [next], match)
      : null;
  const [isWholeName = false] = await lookup.isFoodName([text]);
  return isOneFood(mention, next, match, isWholeName) ? createMerge(mention, [next], match) : null;
}

/** Whether the values of `mention` already cover `next`, although no name in the table says so. */
function isCovered(mention: Mention, next: TextPhrase, isInList: boolean): boolean {
  const subject = getSubject(mention);
  const isWeighed = GRAMS_PER_UNIT.has(mention.amount?.unit ?? "");
  const isInside =
    next.link === "madeOf" || next.link === "with" || (isInList && next.link !== "without");
  const isBread =
    BASES_BY_DISH.get(subject) === BREAD_TERMS && BREAD_TERMS.has(getLastNoun(next.text));
  const isRepeated =
    !next.amount &&
    isFilledDish(mention) &&
    listTerms(mention.text).includes(getLastNoun(next.text));
  const isPackingLiquid =
    next.linkText === "in" &&
    CANNED.test(mention.text) &&
    /(juice|syrup|brine|water|oil)$/i.test(next.text);
  const isFilling =
    isWeighed &&
    isFilledDish(mention) &&
    !next.amount &&
    (next.link === "madeOf" || !SIDE_TERMS.has(getLastNoun(next.text)));
  return (
    next.linkText === "from" ||
    next.linkText === "or" ||
    (isInside && (isBread || isFilling || isRepeated || isPackingLiquid))
  );
}

/** Whether the matched food's own name lists `next`: "Chai with milk and sugar" for "chai". */
function isListedInName({ match }: Mention, next: TextPhrase, isInList: boolean): boolean {
  const additions = match?.food.name.split(" with ")[1] ?? "";
  const isAddition = next.link === "with" || (isInList && next.link === "and");
  return isAddition && !next.amount && listTerms(additions).includes(getLastNoun(next.text));
}

/**
 * Extends `mention` by the first of `nextPhrases`, or a few, if they belong to the same food.
 * `isInList` says that an earlier phrase opened a list of what is in it.
 */
export async function mergeNextPhrases(
  mention: Mention,
  nextPhrases: TextPhrase[],
  lookup: FoodLookup,
  isInList: boolean,
): Promise<Merge | null> {
  const [next] = nextPhrases;
  if (!next || !canContinueName(mention, next)) return null;
  if (isDescription(next) || next.link === "without")
    return mergeDescription(mention, next, lookup);
  const merge =
    (await mergeListedDish(mention, nextPhrases, lookup)) ??
    (await mergeAddition(mention, next, lookup));
  if (merge) return merge;
  if (isListedInName(mention, next, isInList)) return { mention, phraseCount: 1 };
  const variety = await findDishVariety(mention, next, lookup);
  if (variety) return { mention: variety, phraseCount: 1 };
  if (!isCovered(mention, next, isInList)) return null;
  const { amount } = hasOwnAmount(next) ? next : mention;
  return { mention: { ...mention, amount }, phraseCount: 1, skippedText: next.text };
}
