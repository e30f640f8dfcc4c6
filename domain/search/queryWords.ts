import type { FoodIndex, IndexedWord, WordKind } from "./foodTable";
import { isOptionalTerm, listTermRoles, type TermRole } from "./label";
import { DISH_TERMS, listBroaderTerms, listEquivalentTerms, PREPARATION_TERMS } from "./lexicon";
import { convertToTerm, foldWord, getSoundKey, isNegated, type Token } from "./terms";

/** What a match loses, and whether the word counts as found, for each way of matching a word. */
export const MATCH_KINDS = {
  exact: { penalty: 0, isFound: true },
  inflection: { penalty: 2, isFound: true },
  equivalent: { penalty: 8, isFound: true },
  prefix: { penalty: 8, isFound: true },
  /** A prefix that common foods have as a word, as they have "bar" beside "barley". */
  commonPrefix: { penalty: 20, isFound: true },
  /** "Kartoffelkroketten" for "kroketten". */
  compound: { penalty: 20, isFound: true },
  typo: { penalty: 22, isFound: true },
  /** "Muffin, fruit" for "blueberry muffin". */
  broader: { penalty: 30, isFound: true },
  /** A prefix that is a word in its own right, as "lard" is of "lardons". */
  wordPrefix: { penalty: 34, isFound: false },
  /** A near spelling that may just as well be another food. */
  guess: { penalty: 50, isFound: false },
};

export type MatchKind = keyof typeof MATCH_KINDS;

export type QueryWord = Token & {
  role: TermRole;
  /** `null` when the table lacks the word. */
  kind: WordKind | null;
  isName: boolean;
  /** Whether the word is the first letter of one more word, and stands for any that starts so. */
  isInitial: boolean;
  isOptional: boolean;
  /** What a match loses when it lacks the word. */
  weight: number;
  /** The indexed terms that the word can stand for. */
  matchKinds: Map<string, MatchKind>;
};

export type QueryContext = {
  index: FoodIndex;
  /** The terms of the user's own foods. */
  ownTerms: string[];
  isLastWordPartial: boolean;
  includesGerman: boolean;
};

const ROLE_WEIGHTS = { subject: 85, head: 68, tail: 55, implied: 0 };
const DISH_WEIGHT = 105;
/** Low, so that "five guys cheeseburger" resembles a cheeseburger more than that chain's fries. */
const BRAND_WEIGHT = 50;
const PREPARATION_WEIGHT = 28;
const OPTIONAL_WEIGHT = 14;

const MIN_WHOLE_WORD_LENGTH = 3;
const MIN_TYPO_LENGTH = 3;
const MIN_CERTAIN_TYPO_LENGTH = 5;
const MIN_SOUND_KEY_LENGTH = 6;
const MIN_RARE_TYPO_LENGTH = 8;
const MAX_TYPO_LENGTH = 24;
const ALPHABET = [..."abcdefghijklmnopqrstuvwxyz"];
const GERMAN_ENDINGS = ["e", "n", "en", "er", "es"];

function listInflections(word: string): string[] {
  if (word.length <= MIN_WHOLE_WORD_LENGTH) return [];
  return GERMAN_ENDINGS.map((ending) =>
    word.endsWith(ending) ? word.slice(0, -ending.length) : word + ending,
  );
}

/** Every spelling that is one deletion, transposition, substitution or insertion from `word`. */
function listEdits(word: string): string[] {
  const edits: string[] = [];
  for (let index = 0; index <= word.length; index++) {
    const [start, end, endAfterLetter] = [
      word.slice(0, index),
      word.slice(index),
      word.slice(index + 1),
    ];
    edits.push(start + endAfterLetter, start + end.charAt(1) + end.charAt(0) + end.slice(2));
    for (const letter of ALPHABET)
      edits.push(start + letter + end, start + letter + endAfterLetter);
  }
  return edits;
}

/**
 * A short word, or one near a rare word, is as likely to be a food that the table lacks: "congee"
 * is no misspelling of "conger".
 */
function isCertainTypo(word: string, nearWord: Pick<IndexedWord, "word" | "isCommon">): boolean {
  if (word.length >= MIN_RARE_TYPO_LENGTH) return true;
  if (!nearWord.isCommon) return false;
  const isAnagram = [...word].sort().join("") === [...nearWord.word].sort().join("");
  return (
    isAnagram || (nearWord.word.length >= MIN_CERTAIN_TYPO_LENGTH && word[0] === nearWord.word[0])
  );
}

async function findNearWords(word: string, { index, ownTerms, includesGerman }: QueryContext) {
  if (word.length < MIN_TYPO_LENGTH || word.length > MAX_TYPO_LENGTH || /\d/.test(word)) return [];
  const edits = listEdits(word);
  const editSet = new Set(ownTerms.length > 0 ? edits : []);
  const ownWords = ownTerms
    .filter((term) => editSet.has(term))
    .map((term) => ({ word: term, term, isCommon: true }));
  const isInLanguage = ({ isGerman }: IndexedWord) => includesGerman || !isGerman;
  const nearWords = [...ownWords, ...(await index.findWords(edits)).filter(isInLanguage)];
  if (nearWords.some(({ isCommon }) => isCommon) || word.length < MIN_SOUND_KEY_LENGTH) {
    return nearWords;
  }
  const homophones = (await index.findWordsBySound(getSoundKey(word))).filter(
    (homophone) => isInLanguage(homophone) && homophone.word[0] === word[0],
  );
  return [...nearWords, ...homophones];
}

type Completeness = { isPartial: boolean; isInitial: boolean };

async function expandToken(
  token: Token,
  { isPartial, isInitial }: Completeness,
  context: QueryContext,
) {
  const { index, ownTerms, includesGerman } = context;
  const { term } = token;
  const matchKinds = new Map<string, MatchKind>([[term, "exact"]]);
  function addTerms(terms: string[], kind: MatchKind) {
    for (const term of terms) if (!matchKinds.has(term)) matchKinds.set(term, kind);
  }
  const listTerms = (words: { term: string }[]) => words.map(({ term }) => term);

  const word = foldWord(token.text);
  const indexedWords = await index.findWords([term, ...listInflections(term)]);
  const indexedWord = indexedWords.find(({ word }) => word === term);
  const kind = indexedWord?.kind ?? null;
  const isName = indexedWord?.isName ?? false;
  if (isNegated(term) || /^\d/.test(word)) return { kind, isName, matchKinds };

  const inflections = indexedWords.filter(
    ({ isGerman }) => isGerman && (!indexedWord || indexedWord.isGerman),
  );
  addTerms(listTerms(inflections), "inflection");
  addTerms(listEquivalentTerms(term), "equivalent");
  addTerms(listBroaderTerms(term), "broader");

  const isOwnWord = ownTerms.includes(term);
  const isInLanguage = includesGerman || !indexedWord?.isGerman;
  const isKnown = indexedWord !== undefined || isOwnWord || isOptionalTerm(term);
  // Labels and menus have misspellings and abbreviations of their own.
  const mayBeMisspelled = !isKnown || (kind === "product" && !isOwnWord && !isOptionalTerm(term));
  let hasCommonCompletion = false;
  if (isPartial || mayBeMisspelled) {
    const isWholeWord =
      word.length >= MIN_WHOLE_WORD_LENGTH && (isOwnWord || (isName && isInLanguage));
    const longerWords = isInitial ? [] : await index.findWordsByPrefix(word, includesGerman);
    hasCommonCompletion =
      longerWords.some(({ isCommon }) => isCommon) && word.length < MIN_CERTAIN_TYPO_LENGTH;
    const completions = [
      ...listTerms(longerWords),
      ...ownTerms.filter((ownTerm) => ownTerm.startsWith(word)),
    ];
    const isCommonWord =
      word.length >= MIN_WHOLE_WORD_LENGTH &&
      (indexedWord?.isCommon || kind === "product") &&
      isInLanguage;
    addTerms(completions, isWholeWord ? "wordPrefix" : isCommonWord ? "commonPrefix" : "prefix");
  }
  if (!isKnown && includesGerman && word.length >= MIN_SOUND_KEY_LENGTH) {
    addTerms(listTerms(await index.findCompounds(term)), "compound");
  }
  // Most keystrokes end within a common word, and need no search for misspellings.
  if (mayBeMisspelled && !hasCommonCompletion) {
    const nearWords = (await findNearWords(word, context)).filter(
      ({ isCommon }) => isCommon || !isKnown,
    );
    addTerms(listTerms(nearWords.filter((nearWord) => isCertainTypo(word, nearWord))), "typo");
    addTerms(listTerms(nearWords), "guess");
  }
  return { kind, isName, matchKinds };
}

function getWeight({ term, role, kind, isOptional }: Omit<QueryWord, "weight">): number {
  if (isOptional) {
    return PREPARATION_TERMS.has(term) || isNegated(term) ? PREPARATION_WEIGHT : OPTIONAL_WEIGHT;
  }
  if (kind === "brand") return BRAND_WEIGHT;
  return role === "subject" && DISH_TERMS.has(term) ? DISH_WEIGHT : ROLE_WEIGHTS[role];
}

function isUnknown({ kind, isOptional, matchKinds }: QueryWord): boolean {
  const isResolved = (matchKind: MatchKind) =>
    matchKind !== "exact" && MATCH_KINDS[matchKind].isFound;
  return kind === null && !isOptional && ![...matchKinds.values()].some(isResolved);
}

/** After an unknown word, a whole word is meant as typed: "misfits bar" is not like barbacoa. */
function dropCommonPrefixes(word: QueryWord): QueryWord {
  const matchKinds = [...word.matchKinds].filter(([, kind]) => kind !== "commonPrefix");
  return { ...word, matchKinds: new Map(matchKinds) };
}

/** Looks up what each of `tokens` can stand for, and weighs it by its role in the query. */
export async function readQueryWords(tokens: Token[], context: QueryContext): Promise<QueryWord[]> {
  const roles = listTermRoles(tokens);
  const requiredTokens = tokens.filter(({ term }) => !isOptionalTerm(term));
  const words = await Promise.all(
    tokens.map(async (token, index) => {
      const role = roles[index] ?? "tail";
      const isOptional = requiredTokens.length > 0 && isOptionalTerm(token.term);
      const isPartial = context.isLastWordPartial && index === tokens.length - 1;
      const isInitial = isPartial && /^[a-z]$/.test(token.term) && requiredTokens.length > 1;
      const expansion = await expandToken(token, { isPartial, isInitial }, context);
      const word = { ...token, ...expansion, role, isInitial, isOptional };
      return { ...word, weight: getWeight(word) };
    }),
  );
  const hasUnknownWord = words.some(
    (word) => isUnknown(word) && !context.ownTerms.includes(word.term),
  );
  return hasUnknownWord ? words.map(dropCommonPrefixes) : words;
}

/** Other spacings of `tokens` that the table knows: "water melon" joined, "oatmilk" split. */
export async function listRespacings(tokens: QueryWord[], index: FoodIndex): Promise<Token[][]> {
  const replacements = tokens.flatMap(({ text, isName }, start) => {
    const word = foldWord(text);
    const nextToken = tokens[start + 1];
    const options = nextToken
      ? [{ start, count: 2, words: [word + foldWord(nextToken.text)] }]
      : [];
    const lastOffset =
      isName || word.length > MAX_TYPO_LENGTH ? 0 : word.length - MIN_WHOLE_WORD_LENGTH;
    for (let offset = MIN_WHOLE_WORD_LENGTH; offset <= lastOffset; offset++) {
      const [firstPart, secondPart] = [word.slice(0, offset), word.slice(offset)];
      // German compounds link their parts with an ending: "Rinderleber" is "Rind" and "Leber".
      const stems = listInflections(firstPart).filter((stem) => stem.length < firstPart.length);
      for (const part of [firstPart, ...stems]) {
        options.push({ start, count: 1, words: [part, secondPart] });
      }
    }
    return options;
  });
  const indexedWords = await index.findWords(replacements.flatMap(({ words }) => words));
  const knownWords = new Set(indexedWords.map(({ word }) => word));
  return replacements
    .filter(({ words }) => words.every((word) => knownWords.has(word)))
    .map(({ start, count, words }) => [
      ...tokens.slice(0, start),
      ...words.map((text, index) => ({
        text,
        term: convertToTerm(text),
        connector: index === 0 ? (tokens[start]?.connector ?? null) : null,
      })),
      ...tokens.slice(start + count),
    ]);
}
