import { FORM_TERMS } from "./lexicon";
import type { MatchKind } from "./vocabulary";

/** A name or alias as terms. `headTerms` precede its first comma and say what the food is. */
export type Label = { terms: string[]; headTerms: string[] };

export type QueryWord = { kindsByTerm: Map<string, MatchKind>; isOptional: boolean };

export type MatchScore = {
  textScore: number;
  /** 0 when every required word was found as typed; grows with typos and with absent words. */
  errorLevel: number;
  /** Whether the query says what the food is: "milk" does for "Chocolate milk", "chocolate" not. */
  matchesSubject: boolean;
};

const WORD_COSTS = {
  exact: { penalty: 0, errorLevel: 0 },
  prefix: { penalty: 1, errorLevel: 0 },
  related: { penalty: 1.2, errorLevel: 0 },
  omitted: { penalty: 1.6, errorLevel: 0 },
  typo: { penalty: 3, errorLevel: 1 },
  distantTypo: { penalty: 4, errorLevel: 1 },
  absent: { penalty: 7, errorLevel: 2 },
};
const HEAD_COVERAGE_WEIGHT = 3;
const COMPLETE_HEAD_BONUS = 1;
const SUBJECT_BONUS = 1;
const QUERY_COVERAGE_WEIGHT = 2;

function getWordCost({ kindsByTerm, isOptional }: QueryWord, labels: Label[]) {
  let cost = isOptional ? WORD_COSTS.omitted : WORD_COSTS.absent;
  for (const label of labels) {
    for (const term of label.terms) {
      const kind = kindsByTerm.get(term);
      if (kind && WORD_COSTS[kind].penalty < cost.penalty) cost = WORD_COSTS[kind];
    }
  }
  return cost;
}

function countMatchingWords(words: QueryWord[], terms: string[]): number {
  return words.filter((word) => terms.some((term) => word.kindsByTerm.has(term))).length;
}

function scoreLabel(words: QueryWord[], { terms, headTerms }: Label) {
  const isMatched = (term: string) =>
    words.some(({ kindsByTerm }) => kindsByTerm.has(term) && kindsByTerm.get(term) !== "related");
  // One typed word covers one term, even when it is a prefix of several.
  const coveredCount = Math.min(
    headTerms.filter(isMatched).length,
    countMatchingWords(words, headTerms),
  );
  const subjectIndex = Math.max(
    0,
    headTerms.findLastIndex((term) => !FORM_TERMS.has(term)),
  );
  const matchesSubject = headTerms.slice(subjectIndex).some(isMatched);
  const headCoverage = coveredCount / Math.max(1, headTerms.length);
  const score =
    HEAD_COVERAGE_WEIGHT * headCoverage +
    (headCoverage === 1 ? COMPLETE_HEAD_BONUS : 0) +
    (matchesSubject ? SUBJECT_BONUS : 0) +
    (QUERY_COVERAGE_WEIGHT * countMatchingWords(words, terms)) / words.length;
  return { score, matchesSubject };
}

/** Scores a food by its best label, less a penalty for each word that is not an exact match. */
export function scoreMatch(words: QueryWord[], labels: Label[]): MatchScore {
  const match = { textScore: 0, errorLevel: 0, matchesSubject: false };
  for (const label of labels) {
    const { score, matchesSubject } = scoreLabel(words, label);
    match.textScore = Math.max(match.textScore, score);
    match.matchesSubject ||= matchesSubject;
  }
  for (const word of words) {
    const { penalty, errorLevel } = getWordCost(word, labels);
    match.textScore -= penalty;
    match.errorLevel += errorLevel;
  }
  return match;
}
