import pluralize from "pluralize";
import { STOP_WORDS, SYNONYMS } from "./lexicon";

const NEEDS_FOLDING = /[^ -~]|'| %/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['’]/g;
// The ranges cover the letters of other scripts and skip the punctuation and symbol blocks.
const WORD = /\d+(?:[.,]\d+)?%?|[a-z\u00df-\u1fff\u3040-\uffff]+/g;

function foldCharacters(text: string): string {
  return text
    .normalize("NFKD")
    .replace(COMBINING_MARKS, "")
    .replace(APOSTROPHES, "")
    .replaceAll("œ", "oe")
    .replaceAll(" %", "%");
}

/** Splits `text` into lower-case words without accents or stop words. */
export function splitWords(text: string): string[] {
  const lowerCaseText = text.toLowerCase();
  const plainText = NEEDS_FOLDING.test(text) ? foldCharacters(lowerCaseText) : lowerCaseText;
  const words: string[] = plainText.match(WORD) ?? [];
  const contentWords = words.filter((word) => !STOP_WORDS.has(word));
  // A lone stop word is the start of a food: "on" for onion, "or" for orange.
  return contentWords.length > 0 ? contentWords : words;
}

/** The form under which `word` is indexed, shared by its plural and its synonyms. */
export function convertToTerm(word: string): string {
  const singular = word.length > 2 && word.endsWith("s") ? pluralize.singular(word) : word;
  // pluralize gives "browny" for "brownies" and "quich" for "quiches", so singulars end alike.
  const stem = singular.length > 4 ? singular.replace(/ie$/, "y").replace(/che$/, "ch") : singular;
  return SYNONYMS.get(stem) ?? stem;
}

/** The part of `name` that says what the food is: "Salmon" in "Salmon, farmed, raw". */
export function getHead(name: string): string {
  return name.replace(/(, | \().*/, "");
}
