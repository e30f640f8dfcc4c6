import { FORM_TERMS } from "./lexicon";
import type { MatchKind } from "./vocabulary";

/** A name or alias as terms. `headTerms` precede its first comma and say what the food is. */
export type Label = { terms: string[]; headTerms: string[] };

export type QueryWord = {
  kindsByTerm: Map<string, MatchKind>;
  isOptional: boolean;
  isDish: boolean;
};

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
  related: { penalty: 0.8, errorLevel: 0 },
  omitted: { penalty: 2.3, errorLevel: 0 },
  wordPrefix: { penalty: 3, errorLevel: 0 },
  typo: { penalty: 3, errorLevel: 1 },
  distantTypo: { penalty: 4, errorLevel: 1 },
  absent: { penalty: 7, errorLevel: 2 },
  absentDish: { penalty: 8, errorLevel: 2 },
};
const HEAD_COVERAGE_WEIGHT = 3;
const COMPLETE_HEAD_BONUS = 1;
const SUBJECT_BONUS = 1;
/** For several words typed in a label's own order: "chocolate milk" is not "Milk chocolate". */
const WHOLE_PHRASE_BONUS = 0.5;
/** For a word that only another of the food's labels has. */
const OTHER_LABEL_PENALTY = 1;

function getAbsenceCost({ isOptional, isDish }: QueryWord) {
  if (isOptional) return WORD_COSTS.omitted;
  return isDish ? WORD_COSTS.absentDish : WORD_COSTS.absent;
}

function getWordCost(word: QueryWord, labels: Label[]) {
  let cost = getAbsenceCost(word);
  for (const label of labels) {
    for (const term of label.terms) {
      const kind = word.kindsByTerm.get(term);
      if (kind && WORD_COSTS[kind].penalty < cost.penalty) cost = WORD_COSTS[kind];
    }
  }
  return cost;
}

function isTermMatched(words: QueryWord[], term: string): boolean {
  return words.some(
    ({ kindsByTerm }) => kindsByTerm.has(term) && kindsByTerm.get(term) !== "related",
  );
}

/** The share of `terms` that is matched. A word covers one term even if it prefixes several. */
function getCoverage(words: QueryWord[], terms: string[]): number {
  const matchedTerms = terms.filter((term) => isTermMatched(words, term));
  const matchingWords = words.filter((word) =>
    matchedTerms.some((term) => word.kindsByTerm.has(term)),
  );
  return Math.min(matchedTerms.length, matchingWords.length) / Math.max(1, terms.length);
}

function isSubjectMatched(words: QueryWord[], { headTerms }: Label): boolean {
  const subjectIndex = headTerms.findLastIndex((term) => !FORM_TERMS.has(term));
  return headTerms.some((term, index) => index >= subjectIndex && isTermMatched(words, term));
}

function isWholePhrase(words: QueryWord[], label: Label): boolean {
  const isTypedInOrder = (terms: string[]) =>
    terms.length === words.length &&
    terms.every((term, index) => isTermMatched(words.slice(index, index + 1), term));
  return words.length > 1 && (isTypedInOrder(label.headTerms) || isTypedInOrder(label.terms));
}

function scoreLabel(words: QueryWord[], label: Label): number {
  const headCoverage = getCoverage(words, label.headTerms);
  if (headCoverage === 0) return 0;
  return (
    HEAD_COVERAGE_WEIGHT * headCoverage +
    (headCoverage === 1 ? COMPLETE_HEAD_BONUS : 0) +
    (isSubjectMatched(words, label) ? SUBJECT_BONUS : 0) +
    (isWholePhrase(words, label) ? WHOLE_PHRASE_BONUS : 0)
  );
}

/** Scores a food by its best label, less a penalty for each word that is not an exact match. */
export function scoreMatch(words: QueryWord[], labels: Label[]): MatchScore {
  const lowestCosts = words.map((word) => ({ word, cost: getWordCost(word, labels) }));
  const labelScores = labels.map((label) =>
    lowestCosts.reduce(
      (score, { word, cost }) =>
        score - Math.min(getWordCost(word, [label]).penalty, cost.penalty + OTHER_LABEL_PENALTY),
      scoreLabel(words, label),
    ),
  );
  return {
    textScore: Math.max(...labelScores),
    errorLevel: lowestCosts.reduce((total, { cost }) => total + cost.errorLevel, 0),
    matchesSubject: labels.some((label) => isSubjectMatched(words, label)),
  };
}
