import MiniSearch from "minisearch";
import { RELATED_TERM_GROUPS, SYNONYMS } from "./lexicon";
import { convertToTerm } from "./terms";

export type MatchKind = "exact" | "prefix" | "related" | "typo" | "distantTypo";

export type Vocabulary = {
  hasWord(word: string): boolean;
  /** The indexed terms that a typed word can stand for. */
  expandWord(word: string): Map<string, MatchKind>;
};

const MIN_TYPO_LENGTH = 3;
const MIN_DISTANT_TYPO_LENGTH = 6;

/** Levenshtein distance counts swapped neighbours as two edits, so swaps are looked up directly. */
function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

/** `termsByWord` maps each word as written in a name to its term. */
export function createVocabulary(termsByWord: Map<string, string>): Vocabulary {
  const terms = new Set(termsByWord.values());
  const wordIndex = new MiniSearch<{ id: string }>({ fields: ["id"], tokenize: (word) => [word] });
  const spellings = new Set([...termsByWord.keys(), ...terms, ...SYNONYMS.keys()]);
  spellings.forEach((id) => wordIndex.add({ id }));

  const hasWord = (word: string) => terms.has(convertToTerm(word));
  const findWords = (word: string, options: { prefix: true } | { fuzzy: number }): string[] =>
    wordIndex.search(word, options).map((result) => result.id);

  function expandWord(word: string): Map<string, MatchKind> {
    const kindsByTerm = new Map<string, MatchKind>();
    function addMatches(matchingWords: string[], kind: MatchKind) {
      for (const matchingWord of matchingWords) {
        const term = termsByWord.get(matchingWord) ?? convertToTerm(matchingWord);
        if (terms.has(term) && !kindsByTerm.has(term)) kindsByTerm.set(term, kind);
      }
    }

    const typedTerm = convertToTerm(word);
    addMatches([word], "exact");
    addMatches(findWords(word, { prefix: true }), "prefix");
    addMatches(RELATED_TERM_GROUPS.find((group) => group.includes(typedTerm)) ?? [], "related");
    if (hasWord(word) || word.length < MIN_TYPO_LENGTH || /\d/.test(word)) return kindsByTerm;

    // The first letter is the one least often mistyped.
    const hasSameInitial = (candidate: string) => candidate[0] === word[0];
    const nearWords = findWords(word, { fuzzy: 1 });
    addMatches([...listTranspositions(word), ...nearWords.filter(hasSameInitial)], "typo");
    addMatches(nearWords, "distantTypo");
    if (kindsByTerm.size === 0 && word.length >= MIN_DISTANT_TYPO_LENGTH) {
      addMatches(findWords(word, { fuzzy: 2 }).filter(hasSameInitial), "distantTypo");
    }
    return kindsByTerm;
  }

  return { hasWord, expandWord };
}
