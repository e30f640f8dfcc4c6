import type { IndexedLabel } from "./foodTable";
import { isOptionalTerm, type LabelTerm } from "./label";
import {
  CLASS_TERMS,
  COOKING_TERMS,
  DERIVATIVE_TERMS,
  DISH_TERMS,
  FORM_TERMS,
  UNCOOKED_TERMS,
} from "./lexicon";
import { MATCH_KINDS, type MatchKind, type QueryWord } from "./queryWords";
import type { Region } from "./region";
import { isNegated, negateTerm } from "./terms";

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
/** What a brand's or chain's item gains when the query names the brand. */
export const BRAND_BONUS = 45;
const REGION_BONUS = 8;
const FOREIGN_LANGUAGE_PENALTY = 25;
const COMPLETE_HEAD_BONUS = 15;
/** "Chocolate milk" is not "Milk chocolate". */
const SAME_SUBJECT_BONUS = 6;
const IMPLIED_TERM_PENALTY = 2;
/** For a label that says the opposite of a word that it could otherwise lack: raw for "grilled". */
const CONFLICT_PENALTY = 45;
const INCIDENTAL_PENALTY = 12;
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

function isBrandNamed(words: QueryWord[], brandTerms: string[][]): boolean {
  const isTyped = (word: QueryWord, term: string) => {
    const kind = word.matchKinds.get(term);
    return kind === "exact" || kind === "prefix" || kind === "typo";
  };
  return brandTerms.some(
    (terms) =>
      (terms.length > 0 && terms.every((term) => words.some((word) => isTyped(word, term)))) ||
      words.some((word) => word.kind === "brand" && terms.includes(word.term)),
  );
}

function hasConflict({ term }: QueryWord, label: LabelTerm[]): boolean {
  const hasAnyOf = (terms: Set<string>) => label.some((labelTerm) => terms.has(labelTerm.term));
  if (COOKING_TERMS.has(term)) return hasAnyOf(UNCOOKED_TERMS);
  if (UNCOOKED_TERMS.has(term)) return hasAnyOf(COOKING_TERMS);
  return isNegated(term) && label.some((labelTerm) => labelTerm.term === negateTerm(term));
}

function findBestTerm(word: QueryWord, label: LabelTerm[]) {
  let best: { labelTerm: LabelTerm; kind: MatchKind } | undefined;
  for (const labelTerm of label) {
    const kind = word.matchKinds.get(labelTerm.term);
    // A general word stands in for an ingredient, not for the food itself.
    if (!kind || (kind === "broader" && labelTerm.role !== "tail")) continue;
    if (!best || MATCH_KINDS[kind].penalty < MATCH_KINDS[best.kind].penalty) {
      best = { labelTerm, kind };
    }
  }
  return best;
}

function findBrandMatchKind(word: QueryWord, brandTerms: string[][]): MatchKind | undefined {
  const terms = brandTerms.flat();
  if (terms.includes(word.term)) return "exact";
  return terms.map((term) => word.matchKinds.get(term)).find(Boolean);
}

/** Whether a food whose `subject` was not typed is another: oxtail soup is, but not pozole soup. */
function isOtherSubject(words: QueryWord[], subject: string, namesPartOfHead: boolean): boolean {
  if (DERIVATIVE_TERMS.has(subject)) return true;
  if (DISH_TERMS.has(subject)) return words.every(({ isName, isOptional }) => isName || isOptional);
  return !namesPartOfHead && !CLASS_TERMS.has(subject);
}

/** Without its brand, an item needs a well-known name ("big mac") or a word of its own ("mcflurry"). */
function isItemNamed(words: QueryWord[], hasWellKnownName: boolean): boolean {
  if (words.some(({ kind }) => kind === "brand")) return false;
  return hasWellKnownName || words.some(({ kind }) => kind === "product");
}

/**
 * Scores one name or alias. It loses for each typed word that it lacks or has only nearly, and for
 * each of its own terms that was not typed. `brandTerms` holds each spelling of the food's brand.
 */
export function scoreLabel(
  words: QueryWord[],
  label: LabelTerm[],
  { brandTerms, isCommon }: { brandTerms: string[][]; isCommon: boolean },
): MatchScore {
  const namesBrand = isBrandNamed(words, brandTerms);
  const typedTerms = new Set<LabelTerm>();
  const unmatchedWords: string[] = [];
  let score = namesBrand ? BRAND_BONUS : 0;
  let hasSameSubject = false;

  for (const word of words) {
    const match = findBestTerm(word, label);
    const brandKind = namesBrand ? findBrandMatchKind(word, brandTerms) : undefined;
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
    const isEvidentPrefix = kind === "wordPrefix" && isCommon && words.length > 1;
    if (!MATCH_KINDS[kind].isFound && !word.isOptional && !isEvidentPrefix) {
      unmatchedWords.push(word.text);
    }
    if (match?.kind !== kind) continue;
    typedTerms.add(match.labelTerm);
    if (match.labelTerm.role === "implied") score -= IMPLIED_TERM_PENALTY;
    hasSameSubject ||= word.role === "subject" && match.labelTerm.role === "subject";
  }

  const untypedTerms: LabelTerm[] = [];
  let namesSubject = false;
  let namesPartOfHead = false;
  for (const labelTerm of label) {
    const { term, role, cost } = labelTerm;
    if (typedTerms.has(labelTerm)) {
      namesSubject ||= role === "subject";
      namesPartOfHead ||= role === "subject" || role === "head";
    } else {
      score -= cost;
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
  const isUnaskedItem = brandTerms.length > 0 && !isItemNamed(words, isCommon && namesHead);
  const isIncidental = !namesBrand && (isOtherFood || isUnaskedItem);

  if (namesHead) score += COMPLETE_HEAD_BONUS;
  if (hasSameSubject) score += SAME_SUBJECT_BONUS;
  if (isIncidental) score -= INCIDENTAL_PENALTY;
  return { score, unmatchedWords, untypedTerms, namesSubject, namesHead, namesBrand, isIncidental };
}
