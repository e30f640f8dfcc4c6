import { z } from "zod";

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
