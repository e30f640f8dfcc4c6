import { MAX_NAME_LENGTH } from "../text";
import { findUnit } from "./amountUnits";

// Shorter runs of letters stay attached to their digits, as in "7up" and "B12".
const MIN_DETACHED_WORD_LENGTH = 3;

/** Splits `query` at spaces and around amounts: "rice(1½cups)" gives rice, 1, 1/2, cups. */
export function tokenizeQuery(query: string): string[] {
  return query
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[¼-¾⅐-⅞]/g, " $&")
    .normalize("NFKC")
    .replace(/(\d)\s*[/⁄]\s*(?=\d)/g, "$1/")
    .replace(/(\d)\s*(%|percent\b)/gi, "$1%")
    .replace(/(^|[\s\d])fl(?:uid|\.)?\s*(?:oz|ounces?)\b/gi, "$1floz")
    .replace(/[()]|,(?!\d)/g, " ")
    .replace(/([a-z])(?:[,:]|-(?=[\d.,]+[a-z]))/gi, "$1 ")
    .replace(/[×*]/g, " x ")
    .replace(/(^|[\s\d])x(?=[\s\d]|$)/gi, "$1 x ")
    .replace(/([a-z]+)(?=\d)/gi, (word) =>
      word.length >= MIN_DETACHED_WORD_LENGTH ? `${word} ` : word,
    )
    .replace(/(\d)-?([a-z]+)/gi, (text, digit: string, word: string) =>
      findUnit(word) || word.length >= MIN_DETACHED_WORD_LENGTH ? `${digit} ${word}` : text,
    )
    .split(/\s+/)
    .filter((token) => token !== "");
}
