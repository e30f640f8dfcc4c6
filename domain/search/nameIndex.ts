import { listRespacings } from "./compoundWords";
import { DESCRIPTIVE_TERMS, DISH_TERMS } from "./lexicon";
import { scoreMatch, type Label, type MatchScore, type QueryWord } from "./matchScore";
import { convertToTerm, getHead, splitWords } from "./terms";
import { createVocabulary } from "./vocabulary";
import type { WordPostings } from "./wordPostings";

export type NameIndexSource<Item> = {
  /** In order of preference. */
  items: Item[];
  /** `buildWordPostings` of the items' names. */
  wordPostings: WordPostings;
  getNames(item: Item): string[];
  /** Added to the score of every match of `item`. */
  getBoost?(item: Item): number;
  /** Scores only this many items: those that match the most words, then the most preferred. */
  maxCandidates?: number;
};

/** `score` is `textScore` plus the item's boost. */
export type Match<Item> = MatchScore & { item: Item; score: number };

export type NameIndex<Item> = {
  /** Best first, ties in input order. No match has a higher `errorLevel` than the first. */
  findMatches(text: string): Match<Item>[];
  /**
   * Whether `text` occurs in the head of a name. Text that starts with a digit must also end the
   * head, so that a food called "2 eggs on toast" does not claim the query "2 eggs".
   */
  hasPhrase(text: string): boolean;
};

const MAX_QUERY_WORDS = 12;
/** How many items are scored although other items match more of the words. */
const MAX_RUNNER_UP_CANDIDATES = 30;

export function createNameIndex<Item>({
  items,
  wordPostings,
  getNames,
  getBoost,
  maxCandidates,
}: NameIndexSource<Item>): NameIndex<Item> {
  const termsByWord = new Map<string, string>();
  const positionsByTerm = new Map<string, number[]>();
  for (const [word, positions] of wordPostings) {
    const term = convertToTerm(word);
    termsByWord.set(word, term);
    positionsByTerm.set(term, positionsByTerm.get(term)?.concat(positions) ?? positions);
  }
  const vocabulary = createVocabulary(termsByWord);
  const labelsByItem = new Map<Item, Label[]>();

  function listTerms(text: string): string[] {
    return splitWords(text).map((word) => termsByWord.get(word) ?? convertToTerm(word));
  }

  function getLabels(item: Item): Label[] {
    const labels =
      labelsByItem.get(item) ??
      getNames(item).map((name) => ({
        terms: listTerms(name),
        headTerms: listTerms(getHead(name)),
      }));
    labelsByItem.set(item, labels);
    return labels;
  }

  function findCandidates(queryWords: QueryWord[]): Item[] {
    const wordCounts = new Map<number, number>();
    for (const { kindsByTerm } of queryWords.filter((word) => !word.isOptional)) {
      const positions = new Set<number>();
      kindsByTerm.forEach((kind, term) => {
        if (kind !== "related")
          positionsByTerm.get(term)?.forEach((position) => positions.add(position));
      });
      positions.forEach((position) => {
        wordCounts.set(position, (wordCounts.get(position) ?? 0) + 1);
      });
    }
    const rankedCounts = [...wordCounts].sort(
      (left, right) => right[1] - left[1] || left[0] - right[0],
    );
    const leaderCount = rankedCounts.filter((entry) => entry[1] === rankedCounts[0]?.[1]).length;
    return rankedCounts
      .slice(0, Math.min(leaderCount + MAX_RUNNER_UP_CANDIDATES, maxCandidates ?? Infinity))
      .map(([position]) => position)
      .sort((left, right) => left - right)
      .flatMap((position) => items[position] ?? []);
  }

  function rankItems(words: string[]): Match<Item>[] {
    const isDescriptive = (word: string) => DESCRIPTIVE_TERMS.has(convertToTerm(word));
    const queryWords = words.map((word) => ({
      kindsByTerm: vocabulary.expandWord(word),
      isOptional: isDescriptive(word) && !words.every(isDescriptive),
      isDish: DISH_TERMS.has(convertToTerm(word)),
    }));
    return findCandidates(queryWords)
      .map((item) => {
        const match = scoreMatch(queryWords, getLabels(item));
        return { item, score: match.textScore + (getBoost?.(item) ?? 0), ...match };
      })
      .sort((left, right) => right.score - left.score);
  }

  function findMatches(text: string): Match<Item>[] {
    const words = splitWords(text).slice(0, MAX_QUERY_WORDS);
    const getTopScore = (ranking: Match<Item>[]) => ranking[0]?.score ?? -Infinity;
    const matches = [words, ...listRespacings(words, vocabulary)]
      .map(rankItems)
      .reduce((best, ranking) => (getTopScore(ranking) > getTopScore(best) ? ranking : best));
    const maxErrorLevel = matches[0]?.errorLevel ?? 0;
    return matches.filter((match) => match.errorLevel <= maxErrorLevel);
  }

  function hasPhrase(text: string): boolean {
    const terms = listTerms(text);
    const phrase = ` ${terms.join(" ")} `;
    const positions = positionsByTerm.get(terms[0] ?? "") ?? [];
    return positions
      .flatMap((position) => items[position] ?? [])
      .some((item) =>
        getLabels(item).some(({ headTerms }) => {
          const head = ` ${headTerms.join(" ")} `;
          return /^\d/.test(text) ? head.endsWith(phrase) : head.includes(phrase);
        }),
      );
  }

  return { findMatches, hasPhrase };
}
