import type { IndexedLabel } from "./foodTable";
import { isOptionalTerm, type LabelTerm } from "./label";
import {
  CLASS_TERMS,
  COOKING_TERMS,
  DERIVATIVE_TERMS,
  DISH_TERMS,
  FORM_TERMS,
  isMemberOf,
  UNCOOKED_TERMS,
} from "./lexicon";
import { MATCH_KINDS, type MatchKind, type QueryWord } from "./queryWords";
import type { Region } from "./region";
import { isNegated, negateTerm } from "./terms";

export type ParsedLabel = {
  terms: LabelTerm[];
  /** The terms of each spelling of the food's brand; empty for a generic or own food. */
  brandTerms: string[][];
  /** Whether the food is curated, one of its brand's best-known, or the user's own. */
  isCommon: boolean;
  isProduct: boolean;
};

export type MatchScore = {
  score: number;
  /** The typed words that the label does not account for. */
  unmatchedWords: string[];
  /** The label's identifying terms that the query lacks. */
  untypedTerms: LabelTerm[];
  /** Whether the query says what the food is: "milk" does for "Chocolate milk", "chocolate" not. */
  namesSubject: boolean;
  /** Whether the query has the whole head: "milk" does for "Milk, whole", not for "Oat milk". */
  namesHead: boolean;
  namesBrand: boolean;
  /** Whether the food merely contains the typed words: "Char siu sauce" for "char siu". */
  isIncidental: boolean;
};

/** From this prior up, a food is a curated one. */
export const COMMON_PRIOR = 26;
/** From this prior up, a brand's or chain's item is one of its best-known. */
export const FLAGSHIP_PRIOR = -8;
/** What a brand's or chain's item gains when the query names both the brand and the item. */
export const BRAND_BONUS = 45;
const PARTIAL_BRAND_BONUS = 10;
const BRAND_MATCH_KINDS: MatchKind[] = ["exact", "prefix", "commonPrefix", "typo"];
/** Being a brand's best-known "Protein Bar" does not make it the answer to "protein bar". */
const UNNAMED_BRAND_PENALTY = 20;
/** A shorter word of a brand's name is usually an ordinary one: "good", "best". */
const MIN_BRAND_WORD_LENGTH = 5;
const REGION_BONUS = 8;
const FOREIGN_LANGUAGE_PENALTY = 25;
const COMPLETE_HEAD_BONUS = 15;
/** "Chocolate milk" is not "Milk chocolate". */
const SAME_SUBJECT_BONUS = 6;
/** "Pasta with sauce" is not "Pasta sauce". */
const OTHER_SUBJECT_PENALTY = 20;
/** For several words that are all of a name and nothing else. */
const WHOLE_NAME_BONUS = 10;
const IMPLIED_TERM_PENALTY = 4;
/** For a label that says the opposite of a word that it could otherwise lack: raw for "grilled". */
const CONFLICT_PENALTY = 45;
const INCIDENTAL_PENALTY = 12;
/** A generic food that lacks one word is more alike than some menu item that has them all. */
const UNNAMED_ITEM_PENALTY = 35;
/** On a menu, "large" and "grilled" name other items, which must beat the best-known one. */
const MENU_WORD_PENALTY = 50;
/** With this many other terms, a name has the typed words by chance. */
const MAX_UNTYPED_TERM_COUNT = 4;

export function getRegionalPrior(
  { prior, regions, kind }: Pick<IndexedLabel, "prior" | "regions" | "kind">,
  region: Region,
): number {
  if (regions.includes(region)) return prior + REGION_BONUS;
  return kind === "german" ? prior - FOREIGN_LANGUAGE_PENALTY : prior;
}

function findBrandMatchKind({ matchKinds }: QueryWord, terms: string[]): MatchKind | undefined {
  return BRAND_MATCH_KINDS.find((kind) => terms.some((term) => matchKinds.get(term) === kind));
}

/** The start of a name, or one word of a longer one ("daves"), may belong to something else. */
function getBrandBonus(words: QueryWord[], brandTerms: string[][]): number {
  let bonus = 0;
  for (const terms of brandTerms) {
    // "chili" is a food, and only "chilis" the chain.
    const brandWords =
      terms.length > 1 ? words : words.filter(({ isName, text }) => !isName || text.endsWith("s"));
    const isTyped = (term: string) =>
      brandWords.some((word) => word.matchKinds.has(term) && findBrandMatchKind(word, [term]));
    const isNamed = terms.length > 0 && terms.every(isTyped);
    const exactWords = brandWords.filter(({ term }) => terms.includes(term));
    if (isNamed && exactWords.length > 0) return BRAND_BONUS;
    if (
      isNamed ||
      exactWords.some(({ kind, text }) => kind === "brand" && text.length >= MIN_BRAND_WORD_LENGTH)
    )
      bonus = PARTIAL_BRAND_BONUS;
  }
  return bonus;
}

function hasConflict({ term }: QueryWord, label: LabelTerm[]): boolean {
  const hasAnyOf = (terms: Set<string>) => label.some((labelTerm) => terms.has(labelTerm.term));
  if (COOKING_TERMS.has(term)) return hasAnyOf(UNCOOKED_TERMS);
  if (UNCOOKED_TERMS.has(term)) return hasAnyOf(COOKING_TERMS);
  return isNegated(term) && label.some((labelTerm) => labelTerm.term === negateTerm(term));
}

/** The "meat" of "Pizza with meat" may be any, but that of "Turkey, dark meat" is turkey. */
function isUnnamedIngredient({ term, role }: LabelTerm, label: LabelTerm[]): boolean {
  return (
    (role === "tail" || role === "head") && !label.some((other) => isMemberOf(other.term, term))
  );
}

function findBestTerm(word: QueryWord, label: LabelTerm[]) {
  let best: { labelTerm: LabelTerm; kind: MatchKind } | undefined;
  for (const labelTerm of label) {
    const kind =
      word.matchKinds.get(labelTerm.term) ??
      (word.isInitial && labelTerm.term.startsWith(word.term) ? "prefix" : undefined);
    if (!kind || (kind === "broader" && !isUnnamedIngredient(labelTerm, label))) continue;
    if (!best || MATCH_KINDS[kind].penalty < MATCH_KINDS[best.kind].penalty) {
      best = { labelTerm, kind };
    }
  }
  return best;
}

/** In "butter almond" the last word need not be the subject, but in "hamburger bun" it is. */
function hasUnambiguousSubject(words: QueryWord[]): boolean {
  return words.some(
    ({ connector, role, term }) =>
      connector === "with" || (role === "subject" && DISH_TERMS.has(term)),
  );
}

/** Whether a food whose `subject` was not typed is another: oxtail soup is, but not pozole soup. */
function isOtherSubject(words: QueryWord[], subject: string, namesPartOfHead: boolean): boolean {
  if (DERIVATIVE_TERMS.has(subject)) return true;
  if (DISH_TERMS.has(subject)) return words.every(({ isName, isOptional }) => isName || isOptional);
  return !namesPartOfHead && !CLASS_TERMS.has(subject);
}

/** Without its brand, an item needs a well-known name ("big mac") or a word of its own ("mcflurry"). */
function isItemNamed(
  words: QueryWord[],
  { terms: label, isCommon, isProduct }: ParsedLabel,
  namesHead: boolean,
): boolean {
  if (isCommon && namesHead) return true;
  const isOwnWord = ({ kind, term }: QueryWord) =>
    kind === "product" && label.some((labelTerm) => labelTerm.term === term);
  return isProduct && words.some(isOwnWord) && !words.some(({ kind }) => kind === "brand");
}

/**
 * Scores one name or alias. It loses for each typed word that it lacks or has only nearly, and for
 * each of its own terms that was not typed.
 */
export function scoreLabel(words: QueryWord[], parsedLabel: ParsedLabel): MatchScore {
  const { terms: label, brandTerms, isCommon } = parsedLabel;
  const brandBonus = getBrandBonus(words, brandTerms);
  const namesBrand = brandBonus > 0;
  const allBrandTerms = brandTerms.flat();
  const typedTerms = new Set<LabelTerm>();
  const unmatchedWords: string[] = [];
  let score = 0;
  let hasSameSubject = false;
  let writtenWordCount = 0;

  for (const word of words) {
    const match = findBestTerm(word, label);
    // The second "taco" of "taco bell chicken taco" is the item's.
    const isRepeated = words.find(({ term }) => term === word.term) !== word;
    const brandKind =
      namesBrand && !isRepeated ? findBrandMatchKind(word, allBrandTerms) : undefined;
    const kind = brandKind === "exact" ? brandKind : (match?.kind ?? brandKind);
    if (!kind) {
      const isConflict = word.isOptional && hasConflict(word, label);
      score -= Math.max(
        word.weight,
        isConflict ? CONFLICT_PENALTY : 0,
        namesBrand ? MENU_WORD_PENALTY : 0,
      );
      if (isConflict || !word.isOptional) unmatchedWords.push(word.text);
      continue;
    }
    score -= Math.min(MATCH_KINDS[kind].penalty, word.weight);
    // "sweet pot" can only be a sweet potato, although "pot" is a word.
    const isUnambiguousPrefix = kind === "wordPrefix" && isCommon && words.length > 1;
    if (!MATCH_KINDS[kind].isFound && !word.isOptional && !isUnambiguousPrefix) {
      unmatchedWords.push(word.text);
    }
    if (match?.kind !== kind) continue;
    typedTerms.add(match.labelTerm);
    if (match.labelTerm.role === "implied") score -= IMPLIED_TERM_PENALTY;
    else if (kind === "exact") writtenWordCount += 1;
    hasSameSubject ||= word.role === "subject" && match.labelTerm.role === "subject";
  }

  const untypedTerms: LabelTerm[] = [];
  let untypedCost = 0;
  let namesSubject = false;
  let namesPartOfHead = false;
  for (const labelTerm of label) {
    const { term, role, cost } = labelTerm;
    if (typedTerms.has(labelTerm)) {
      namesSubject ||= role === "subject";
      namesPartOfHead ||= role === "subject" || role === "head";
    } else {
      untypedCost += cost;
      if (role === "subject" || (role !== "implied" && !isOptionalTerm(term)))
        untypedTerms.push(labelTerm);
    }
  }

  const untypedHead = untypedTerms.filter(
    ({ term, role }) => role !== "tail" && !FORM_TERMS.has(term) && !/^\d/.test(term),
  );
  const untypedSubject = untypedHead.find(({ role }) => role === "subject")?.term ?? "";
  const namesHead = namesPartOfHead && untypedHead.length === 0;
  const isOtherFood =
    (!namesSubject && isOtherSubject(words, untypedSubject, namesPartOfHead)) ||
    (!namesHead && brandTerms.length === 0 && untypedTerms.length > MAX_UNTYPED_TERM_COUNT);
  const isUnnamedItem = brandTerms.length > 0 && !isItemNamed(words, parsedLabel, namesHead);
  // A chain's name alone stands for its best-known items, and not for any on its menu.
  const isArbitraryItem =
    !parsedLabel.isProduct && words.every((word) => findBrandMatchKind(word, allBrandTerms));
  const isIncidental = namesBrand ? isArbitraryItem : isOtherFood || isUnnamedItem;

  score -= untypedCost;
  if (unmatchedWords.length === 0) score += brandBonus;
  if (brandTerms.length > 0 && !namesBrand && isCommon) score -= UNNAMED_BRAND_PENALTY;
  if (namesHead) score += COMPLETE_HEAD_BONUS;
  if (hasSameSubject) score += SAME_SUBJECT_BONUS;
  else if (hasUnambiguousSubject(words) && !namesBrand) score -= OTHER_SUBJECT_PENALTY;
  const isWholeName = writtenWordCount === words.length && untypedCost === 0;
  if (isWholeName && words.length > 1 && !parsedLabel.isProduct) score += WHOLE_NAME_BONUS;
  if (isIncidental)
    score -= isUnnamedItem && !namesHead ? UNNAMED_ITEM_PENALTY : INCIDENTAL_PENALTY;
  return { score, unmatchedWords, untypedTerms, namesSubject, namesHead, namesBrand, isIncidental };
}
