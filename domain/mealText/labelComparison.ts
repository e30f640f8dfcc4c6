import { isOptionalTerm, listTermRoles } from "../search/label";
import { CLASS_TERMS, FORM_TERMS, isMemberOf, listBroaderTerms } from "../search/lexicon";
import { splitWords, tokenize } from "../search/terms";
import { listExpandedTerms, listTerms } from "./foodLookup";
import { FILLED_DISH_TERMS } from "./foodWords";

/** Separates the food of a label from its additions. */
export const LABEL_LINK = /\b(?:with|in|on|and|mit|und)\b|&/i;

/** Whether `label` is what `text` names, with additions: "Rice with peas", but not "Rice soup". */
export function hasSameSubject(label: string, text: string): boolean {
  const tokens = tokenize(label.split(LABEL_LINK)[0] ?? "");
  const roles = listTermRoles(tokens);
  const typedTerms = listExpandedTerms(text);
  const hasAlternatives = tokens.some(({ connector }) => connector === "or");
  const headTerms = tokens
    .filter((_, index) => roles[index] !== "tail")
    .map(({ term }) => term)
    .filter((term) => !isOptionalTerm(term) && !FORM_TERMS.has(term));
  return hasAlternatives
    ? headTerms.some((term) => typedTerms.includes(term))
    : headTerms.every((term) => typedTerms.includes(term) || CLASS_TERMS.has(term));
}

/** Whether `label` has the last word of `text`, "and", and a word of `nextText`. */
export function hasConjoinedTerms(label: string, text: string, nextText: string): boolean {
  const tokens = tokenize(label);
  const [lastTerm, nextTerms] = [listTerms(text).at(-1), listTerms(nextText)];
  return tokens.some(
    ({ term, connector }, index) =>
      connector === "and" && nextTerms.includes(term) && tokens[index - 1]?.term === lastTerm,
  );
}

/** Whether `label` has the folded `word` itself, and not merely its singular or a synonym. */
export function hasWord(label: string, word: string): boolean {
  return splitWords(label).includes(word);
}

/** How many of the terms that identify `label` are not in `text`. */
export function countUntypedTerms(label: string, text: string): number {
  const typedTerms = listTerms(text);
  return listTerms(label).filter(
    (term) => !typedTerms.includes(term) && !isOptionalTerm(term) && !FORM_TERMS.has(term),
  ).length;
}

/** Whether `label` has only a general word for one in `text`: "fish-shaped" for "tuna". */
export function hasGeneralizedTerm(label: string, text: string): boolean {
  const labelTerms = listTerms(label);
  return listTerms(text).some(
    (term) =>
      !labelTerms.includes(term) &&
      listBroaderTerms(term).some((broaderTerm) => labelTerms.includes(broaderTerm)),
  );
}

/** Whether `label` names a kind of meat that `text` does not: "Ham, turkey" for "ham". */
export function hasOtherMeat(label: string, text: string): boolean {
  return listTerms(label).some(
    (term) => isMemberOf(term, "meat") && !listTerms(text).includes(term),
  );
}

/** Whether `label` has a meat or a dish that `text` lacks: "Ramen with meat and egg" for an egg. */
export function hasUntypedMeatOrDish(label: string, text: string): boolean {
  const typedTerms = listExpandedTerms(text.replace(/scrambled|fried/i, "omelette $&"));
  const labelTerms = listTerms(label);
  const dishTerms = labelTerms.filter((term) => FILLED_DISH_TERMS.has(term));
  const hasOtherDish = dishTerms.length > 0 && !dishTerms.some((term) => typedTerms.includes(term));
  return hasOtherDish || (labelTerms.includes("meat") && !typedTerms.includes("meat"));
}
