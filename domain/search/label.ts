import {
  CLASS_TERMS,
  DESCRIPTIVE_TERMS,
  FORM_TERMS,
  NEUTRAL_TERMS,
  USUAL_SIZE_TERMS,
} from "./lexicon";
import { isNegated, tokenize, type Token } from "./terms";

/**
 * In "Greek yogurt with honey, plain", yogurt is the subject, Greek the rest of the head, and the
 * others the tail. An implied term belongs to the food without being in this name.
 */
export type TermRole = "subject" | "head" | "tail" | "implied";

/** `cost` is what a match loses when the query leaves the term out. */
export type LabelTerm = { term: string; role: TermRole; cost: number };

const ROLE_COSTS = { subject: 30, head: 16, tail: 8, implied: 0 };
const CLASS_OR_FORM_COST = 7;
const DESCRIPTIVE_COST = 3;
/** For a negation, and for the size that stands in where a menu has no medium. */
const MINOR_COST = 2;
/** The length of the name on a pack says little about how well the product is known. */
const MAX_PACK_TERM_COST = 5;
/** Either of "chicken or turkey" names the food, so that the other costs little. */
const ALTERNATIVE_COST_SHARE = 0.25;

/** Whether `term` can be left out of a name or a query without changing which food is meant. */
export function isOptionalTerm(term: string): boolean {
  return DESCRIPTIVE_TERMS.has(term) || isNegated(term);
}

function canBeSubject({ term }: Token, previousToken?: Token): boolean {
  // "Goose fat" is a fat, but "5% fat" describes another food.
  if (term === "fat") return !/^\d/.test(previousToken?.term ?? "");
  return !FORM_TERMS.has(term) && !isOptionalTerm(term) && !/^\d/.test(term);
}

function countHeadTokens(tokens: Token[]): number {
  const tailIndex = tokens.findIndex(
    ({ connector }, index) => index > 0 && connector && connector !== "and" && connector !== "or",
  );
  return tailIndex < 0 ? tokens.length : tailIndex;
}

/** The role of each of `tokens`. A cut or form after the subject is part of the subject. */
export function listTermRoles(tokens: Token[]): TermRole[] {
  const headLength = countHeadTokens(tokens);
  const nounIndex = tokens.findLastIndex(
    (token, index) => index < headLength && canBeSubject(token, tokens[index - 1]),
  );
  const subjectIndex = nounIndex < 0 ? headLength - 1 : nounIndex;
  return tokens.map(({ term }, index) => {
    if (index >= headLength) return "tail";
    const isSubject =
      index === subjectIndex ||
      (index > subjectIndex && FORM_TERMS.has(term)) ||
      (index === subjectIndex - 1 && tokens[subjectIndex]?.connector === "or");
    return isSubject ? "subject" : "head";
  });
}

function getTermCost(term: string, role: TermRole): number {
  if (NEUTRAL_TERMS.has(term) || USUAL_SIZE_TERMS.has(term)) return 0;
  if (isNegated(term) || term === "small") return MINOR_COST;
  if (role !== "subject" && (DESCRIPTIVE_TERMS.has(term) || /^\d/.test(term)))
    return DESCRIPTIVE_COST;
  const isClassOrFormSubject =
    role === "subject" && (CLASS_TERMS.has(term) || FORM_TERMS.has(term));
  return isClassOrFormSubject ? CLASS_OR_FORM_COST : ROLE_COSTS[role];
}

/** The distinct terms of a name or alias, followed by those that only `impliedText` has. */
export function parseLabel(text: string, impliedText = "", isPackName = false): LabelTerm[] {
  const tokens = tokenize(text);
  const labelTerms = new Map<string, LabelTerm>();
  listTermRoles(tokens).forEach((role, index) => {
    const { term = "", connector } = tokens[index] ?? {};
    const isAlternative = connector === "or" || tokens[index + 1]?.connector === "or";
    const fullCost = getTermCost(term, role) * (isAlternative ? ALTERNATIVE_COST_SHARE : 1);
    const cost = Math.round(isPackName ? Math.min(fullCost, MAX_PACK_TERM_COST) : fullCost);
    if (role === "subject" || !labelTerms.has(term)) labelTerms.set(term, { term, role, cost });
  });
  for (const { term } of impliedText ? tokenize(impliedText) : []) {
    if (!labelTerms.has(term)) labelTerms.set(term, { term, role: "implied", cost: 0 });
  }
  return [...labelTerms.values()];
}
