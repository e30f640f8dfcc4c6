import { listRespacings } from "./compoundWords";
import { DESCRIPTIVE_TERMS } from "./lexicon";
import { scoreMatch, type Label, type MatchScore } from "./matchScore";
import { convertToTerm, splitWords } from "./terms";
import { createVocabulary } from "./vocabulary";

/** `boost` is added to the score of every match of `item`. */
export type NamedItem<Item> = { item: Item; names: string[]; boost: number };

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

type IndexedItem<Item> = { item: Item; boost: number; position: number; labels: Label[] };

const MAX_QUERY_WORDS = 12;

export function createNameIndex<Item>(namedItems: NamedItem<Item>[]): NameIndex<Item> {
  const termsByWord = new Map<string, string>();
  const itemsByTerm = new Map<string, IndexedItem<Item>[]>();

  function registerWord(word: string): string {
    const knownTerm = termsByWord.get(word);
    if (knownTerm !== undefined) return knownTerm;
    const term = convertToTerm(word);
    termsByWord.set(word, term);
    return term;
  }

  function createLabel(name: string): Label {
    const headEnd = name.search(/, | \(/);
    const headTerms = splitWords(headEnd < 0 ? name : name.slice(0, headEnd)).map(registerWord);
    if (headEnd < 0) return { terms: headTerms, headTerms };
    return {
      terms: headTerms.concat(splitWords(name.slice(headEnd)).map(registerWord)),
      headTerms,
    };
  }

  namedItems.forEach(({ item, names, boost }, position) => {
    const indexedItem = { item, boost, position, labels: names.map(createLabel) };
    for (const label of indexedItem.labels) {
      for (const term of label.terms) {
        const items = itemsByTerm.get(term);
        if (items) items.push(indexedItem);
        else itemsByTerm.set(term, [indexedItem]);
      }
    }
  });
  const vocabulary = createVocabulary(termsByWord);

  function rankItems(words: string[]): Match<Item>[] {
    const isDescriptive = (word: string) => DESCRIPTIVE_TERMS.has(convertToTerm(word));
    const queryWords = words.map((word) => ({
      kindsByTerm: vocabulary.expandWord(word),
      isOptional: isDescriptive(word) && !words.every(isDescriptive),
    }));
    const candidates = new Set<IndexedItem<Item>>();
    for (const { kindsByTerm } of queryWords.filter((word) => !word.isOptional)) {
      kindsByTerm.forEach((kind, term) => {
        if (kind !== "related") itemsByTerm.get(term)?.forEach((item) => candidates.add(item));
      });
    }
    return [...candidates]
      .map(({ item, boost, position, labels }) => {
        const { textScore, errorLevel, matchesSubject } = scoreMatch(queryWords, labels);
        return { item, position, score: textScore + boost, textScore, errorLevel, matchesSubject };
      })
      .sort((left, right) => right.score - left.score || left.position - right.position);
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
    const terms = splitWords(text).map(convertToTerm);
    const phrase = ` ${terms.join(" ")} `;
    return (itemsByTerm.get(terms[0] ?? "") ?? []).some(({ labels }) =>
      labels.some(({ headTerms }) => {
        const head = ` ${headTerms.join(" ")} `;
        return /^\d/.test(text) ? head.endsWith(phrase) : head.includes(phrase);
      }),
    );
  }

  return { findMatches, hasPhrase };
}
