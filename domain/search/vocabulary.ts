import SearchableMap from "minisearch/SearchableMap";
import { RELATED_TERM_GROUPS, SYNONYMS } from "./lexicon";
import { convertToTerm } from "./terms";

/** "wordPrefix" is a prefix that is a word in its own right, as "lard" is of "lardons". */
export type MatchKind = "exact" | "prefix" | "wordPrefix" | "related" | "typo" | "distantTypo";

export type Vocabulary = {
  hasWord(word: string): boolean;
  /** The indexed terms that a typed word can stand for. */
  expandWord(word: string): Map<string, MatchKind>;
};

const MIN_WORD_LENGTH = 3;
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
  const spellings = new SearchableMap<string>();
  termsByWord.forEach((term, word) => {
    spellings.set(word, term);
    if (term !== word) spellings.set(term, term);
  });
  SYNONYMS.forEach((term, word) => spellings.set(word, term));

  const hasWord = (word: string) => terms.has(convertToTerm(word));
  const findNearWords = (word: string, maxEdits: number) => [
    ...spellings.fuzzyGet(word, maxEdits).keys(),
  ];

  function expandWord(word: string): Map<string, MatchKind> {
    const kindsByTerm = new Map<string, MatchKind>();
    function addMatches(matchingWords: string[], kind: MatchKind) {
      for (const matchingWord of matchingWords) {
        const term = spellings.get(matchingWord) ?? convertToTerm(matchingWord);
        if (terms.has(term) && !kindsByTerm.has(term)) kindsByTerm.set(term, kind);
      }
    }

    const typedTerm = convertToTerm(word);
    addMatches([word], "exact");
    const isCompleteWord = word.length >= MIN_WORD_LENGTH && terms.has(typedTerm);
    addMatches([...spellings.atPrefix(word).keys()], isCompleteWord ? "wordPrefix" : "prefix");
    addMatches(RELATED_TERM_GROUPS.find((group) => group.includes(typedTerm)) ?? [], "related");
    if (isCompleteWord || word.length < MIN_WORD_LENGTH || /\d/.test(word)) return kindsByTerm;

    // The first letter is the one least often mistyped.
    const hasSameInitial = (candidate: string) => candidate[0] === word[0];
    const nearWords = findNearWords(word, 1);
    addMatches([...listTranspositions(word), ...nearWords.filter(hasSameInitial)], "typo");
    addMatches(nearWords, "distantTypo");
    if (kindsByTerm.size === 0 && word.length >= MIN_DISTANT_TYPO_LENGTH) {
      addMatches(findNearWords(word, 2).filter(hasSameInitial), "distantTypo");
    }
    return kindsByTerm;
  }

  return { hasWord, expandWord };
}
