import pluralize from "pluralize";
import { memoizeByText } from "../collections";
import { NEGATED_WORDS, PHRASES, SYNONYMS } from "./synonyms";

const NEEDS_FOLDING = /[^a-z\d]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['’]/g;
// The ranges cover the letters of other scripts and skip the punctuation and symbol blocks.
const LETTER = "[a-z\\u00df-\\u1fff\\u3040-\\uffff]";
const TOKEN = new RegExp(
  `\\d+(?:[.,]\\d+)?(?:/\\d+)?(?: ?%)?|w/o?(?![a-z])|${LETTER}+(?:['’]${LETTER}+)*|[,;:(&/]| - `,
  "g",
);
const MAX_PHRASE_LENGTH = 3;
const PHRASE_STARTS = new Set([...PHRASES.keys()].map((phrase) => phrase.split(" ")[0]));

/** How a word or sign that is not indexed relates the next term to the previous one. */
type Connector = "and" | "or" | "with" | "without" | "comma";

const CONNECTORS = new Map<string, Connector | null>([
  ...listEntries("and & n und", "and"),
  ...listEntries("or / oder", "or"),
  ...listEntries("with w/ w in on from for mit aus vom im", "with"),
  ...listEntries("without w/o no not excluding ohne", "without"),
  ...listEntries(", ; : ( -", "comma"),
  ...listEntries("a an the of to as added von g", null),
]);

function listEntries<const Value>(words: string, value: Value): [string, Value][] {
  return words.split(" ").map((word) => [word, value]);
}

export type Token = {
  /** As written, in lower case. A phrase such as "low fat" is one token. */
  text: string;
  term: string;
  /** What separates the token from the previous one. */
  connector: Connector | null;
};

/** `word` without accents, apostrophes or a per cent sign. */
export function foldWord(word: string): string {
  if (!NEEDS_FOLDING.test(word)) return word;
  return word
    .normalize("NFKD")
    .replace(COMBINING_MARKS, "")
    .replace(APOSTROPHES, "")
    .replace(/ ?%/, "")
    .replaceAll("œ", "oe")
    .replaceAll("ß", "ss");
}

function splitText(text: string): string[] {
  return (text.toLowerCase().match(TOKEN) ?? []).map((word) => word.trim());
}

/** Splits `text` into lower-case words without accents or stop words. */
export function splitWords(text: string): string[] {
  const words = splitText(text);
  const contentWords = words.filter((word) => !CONNECTORS.has(word));
  // A lone stop word is the start of a food: "on" for onion, "or" for orange.
  return (
    contentWords.length > 0 ? contentWords : words.filter((word) => /^[a-z]+$/.test(word))
  ).map(foldWord);
}

/** "93/7" is 93% lean, and "1,5" is 1.5. */
function convertNumber(word: string): string {
  const [first, second] = word.split("/");
  return Number(first) + Number(second) === 100 ? `${first}` : word.replace(",", ".");
}

function stemWord(word: string): string {
  if (/^\d/.test(word)) return convertNumber(word);
  const singular = word.length > 2 && word.endsWith("s") ? pluralize.singular(word) : word;
  // pluralize gives "browny" for "brownies" and "quich" for "quiches", so singulars end alike.
  const stem = singular.length > 4 ? singular.replace(/ie$/, "y").replace(/che$/, "ch") : singular;
  // German is typed with "ae", "oe" and "ue" for umlauts, which fold to plain vowels.
  return SYNONYMS.get(stem) ?? stem.replace(/([^q]u|[ao])e(?=[^aeiou])/g, "$1");
}

/**
 * The form under which a folded word is indexed, shared by its plural and its synonyms. It is
 * memoized because pluralize tries dozens of patterns, which is slow without a JIT compiler.
 */
export const convertToTerm = memoizeByText(stemWord);

function readPhrase(terms: string[], index: number) {
  if (!PHRASE_STARTS.has(terms[index])) return undefined;
  for (let length = MAX_PHRASE_LENGTH; length > 1; length--) {
    const term = PHRASES.get(terms.slice(index, index + length).join(" "));
    if (term) return { term, length };
  }
  return undefined;
}

/** The indexed terms of `text`, in order. A negated term starts with "-": "no skin" is "-skin". */
export function tokenize(text: string): Token[] {
  const words = splitText(text);
  const terms = words.map((word) => convertToTerm(foldWord(word)));
  const tokens: Token[] = [];
  let connector: Connector | null = null;
  for (let index = 0; index < words.length; index++) {
    const word = words[index] ?? "";
    const phrase = readPhrase(terms, index);
    const previousToken = tokens.at(-1);
    if (previousToken && word === "not" && words[index + 1] === "eaten") {
      previousToken.term = `-${previousToken.term}`;
      index += 1;
    } else if (!phrase && CONNECTORS.has(word)) {
      const nextConnector = CONNECTORS.get(word) ?? null;
      if (nextConnector && (connector !== "comma" || nextConnector === "without")) {
        connector = nextConnector;
      }
    } else {
      const term = phrase?.term ?? NEGATED_WORDS.get(word) ?? terms[index] ?? "";
      tokens.push({
        text: phrase ? words.slice(index, index + phrase.length).join(" ") : word,
        term: connector === "without" ? negateTerm(term) : term,
        connector,
      });
      connector = null;
      index += (phrase?.length ?? 1) - 1;
    }
  }
  return tokens;
}

export function extractTerms(text: string): string[] {
  return tokenize(text).map(({ term }) => term);
}

export function isNegated(term: string): boolean {
  return term.startsWith("-");
}

export function negateTerm(term: string): string {
  return isNegated(term) ? term.slice(1) : `-${term}`;
}

/** Equal for spellings of one name: "Mac & cheese" and "mac n cheese", but not "mac cheese". */
export function getPhraseKey(text: string): string {
  return tokenize(text)
    .map(({ term, connector }, index) => (connector && index > 0 ? `${connector} ${term}` : term))
    .join(" ");
}

/** Equal for words that differ only in vowels or doubled letters: "mozerela" and "mozzarella". */
export function getSoundKey(word: string): string {
  return word
    .replace(/ck|k/g, "c")
    .replace(/[aeiouy]+/g, "a")
    .replace(/(.)\1/g, "$1");
}

/** The part of `name` that says what the food is: "Salmon" in "Salmon, farmed, raw". */
export function getHead(name: string): string {
  return name.replace(/(, | \().*/, "");
}
