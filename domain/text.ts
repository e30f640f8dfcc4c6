import pluralize from "pluralize";
import { z } from "zod";
import { formatNumber } from "./numbers";

export const MAX_NAME_LENGTH = 200;

// With the `u` flag, \p{Cs} matches unpaired surrogates only. PostgreSQL rejects those and NUL.
const UNSTORABLE_CHARACTERS = /[\p{Cc}\p{Cs}]/u;

/** A single line of user text. Runs of white space, such as a pasted tab, become one space. */
export const textLineSchema = z
  .string()
  .overwrite((text) => text.replace(/\s+/g, " ").trim())
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`)
  .refine((text) => !UNSTORABLE_CHARACTERS.test(text), "Remove the unreadable characters");

export const nameSchema = textLineSchema.min(1, "Enter a name");

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Orders by code unit, so the result is the same in every locale and engine. */
export function compareStrings(left = "", right = ""): number {
  return Number(left > right) - Number(left < right);
}

/** "1 day", "1,204 days". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${pluralize(noun, count)}`;
}

/** Joins each number to its unit with a no-break space, so that a line cannot end between them. */
export function bindUnits(text: string): string {
  return text.replace(/(\d) (g|kcal|kg|lb|st)\b/g, "$1\u00a0$2");
}

export function joinSentences(sentences: (string | null)[]): string {
  return sentences.filter((sentence) => sentence !== null).join(" ");
}
