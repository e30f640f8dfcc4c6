import type { FoodIndex } from "./foodTable";
import { DISH_TERMS, FLAVOURED_TERMS, FORM_TERMS } from "./lexicon";
import { findOwnMatches, type OwnIndex, type OwnMatch } from "./ownIndex";
import type { QueryWord } from "./queryWords";
import {
  findTableMatches,
  getParsedLabel,
  listRequiredWords,
  type TableMatch,
  type TableQuery,
} from "./tableMatches";
import { extractTerms, getHead, type Token } from "./terms";

const MAX_LEADING_OWN_COUNT = 8;
/** How many own foods follow the table's top match when they only contain the typed words. */
const MAX_FOLLOWING_OWN_COUNT = 3;
const LOG_COUNT_WEIGHT = 6;

export function isExact({ unmatchedWords }: { unmatchedWords: string[] }): boolean {
  return unmatchedWords.length === 0;
}

/** The exact matches if one of them is the food that was named, or else all of them as similar. */
function selectTableMatches(words: QueryWord[], matches: TableMatch[]): TableMatch[] {
  const topMatch = matches.find((match) => isExact(match) && !match.isIncidental);
  if (topMatch && matches[0]?.label.kind !== "similar") {
    // Every chain has its "Banana", which adds nothing to the generic one.
    const isBrandedDuplicate = ({ label, namesBrand, untypedTerms }: TableMatch) =>
      topMatch.label.brandNames.length === 0 &&
      label.brandNames.length > 0 &&
      !namesBrand &&
      untypedTerms.length === 0;
    return [
      topMatch,
      ...matches.filter(
        (match) => match !== topMatch && isExact(match) && !isBrandedDuplicate(match),
      ),
    ];
  }
  const requiredWords = listRequiredWords(words);
  // A fuzzy match of one word among several is not similar: "fondant mass" for "eton mess".
  const isSimilar = ({ label, unmatchedWords }: TableMatch) =>
    label.kind === "similar" || unmatchedWords.length < Math.max(2, requiredWords.length);
  return matches
    .filter(isSimilar)
    .map((match) => (isExact(match) ? { ...match, unmatchedWords: requiredWords } : match));
}

/** Own items that match by their own name, or by an alias of the table food that they are. */
function collectOwnMatches(words: QueryWord[], tableMatches: TableMatch[], ownIndex: OwnIndex) {
  const matchesByItem = new Map(
    findOwnMatches(words, ownIndex).map((match) => [match.item, match]),
  );
  for (const { label, ...match } of tableMatches.filter(isExact)) {
    const item = ownIndex.itemsByEntryId.get(label.entryId);
    if (item && (match.namesHead || !matchesByItem.has(item))) {
      const score = match.score - label.prior;
      matchesByItem.set(item, { ...match, score, item, entryId: label.entryId, label: label.text });
    }
  }
  const getRank = ({ score, item }: OwnMatch) =>
    score + LOG_COUNT_WEIGHT * Math.log2(1 + item.logCount);
  return [...matchesByItem.values()].sort((left, right) => getRank(right) - getRank(left));
}

/**
 * Those of `matches` that are the named food, and not another that contains its name. "Impact
 * whey" is whey, since no common food has the word "impact", but "Peanut butter" is not butter.
 */
async function selectNamedMatches(words: QueryWord[], matches: OwnMatch[], index: FoodIndex) {
  const listUntypedTerms = ({ untypedTerms }: OwnMatch) =>
    untypedTerms.map(({ term }) => term).filter((term) => !FORM_TERMS.has(term));
  const indexedWords = await index.findWords(matches.flatMap(listUntypedTerms));
  const foodTerms = new Set(
    indexedWords
      .filter(({ kind, isCommon }) => kind === "food" && isCommon)
      .map(({ term }) => term),
  );
  const hasFlavours = words.some(({ term }) => FLAVOURED_TERMS.has(term));
  return matches.filter((match) => {
    const terms = listUntypedTerms(match);
    return hasFlavours
      ? match.untypedTerms.every(
          ({ term, role }) =>
            role !== "subject" || FLAVOURED_TERMS.has(term) || !DISH_TERMS.has(term),
        )
      : match.namesSubject && !terms.some((term) => foodTerms.has(term));
  });
}

/** Whether the table has `match` as a variety of the named food, as it has jasmine rice of rice. */
function isNamedVariety({ namesSubject, untypedTerms }: OwnMatch, exactMatches: TableMatch[]) {
  const hasUntypedTerms = ({ label }: TableMatch) => {
    const labelTerms = getParsedLabel(label).terms.map(({ term }) => term);
    return untypedTerms.every(({ term }) => FORM_TERMS.has(term) || labelTerms.includes(term));
  };
  return (
    namesSubject &&
    exactMatches
      .filter((match) => match.untypedTerms.length === 0 && match.label.brandNames.length === 0)
      .some(hasUntypedTerms)
  );
}

/** Whether `words` start the name of `match`, and are only a part of that of `topMatch`: "sunday". */
function startsOwnName(words: QueryWord[], match: OwnMatch, topMatch: TableMatch): boolean {
  if (extractTerms(getHead(topMatch.label.text)).length <= words.length) return false;
  const ownTerms = extractTerms(match.item.name);
  return words.every(({ matchKinds }, index) => matchKinds.has(ownTerms[index] ?? ""));
}

/** The user's own items and the table's entries for `tokens`, in the order that they are listed. */
export async function rankMatches(
  tokens: Token[],
  query: TableQuery,
  ownIndex: OwnIndex,
): Promise<(OwnMatch | TableMatch)[]> {
  const { words, matches } = await findTableMatches(tokens, query);
  const tableMatches = selectTableMatches(words, matches);
  const ownMatches = collectOwnMatches(words, tableMatches, ownIndex);
  if (ownMatches.length === 0) return tableMatches;

  const exactMatches = tableMatches.filter(isExact);
  const [topMatch] = exactMatches;
  const namedMatches =
    topMatch?.namesHead && !topMatch.namesBrand
      ? await selectNamedMatches(words, ownMatches, query.index)
      : ownMatches;
  const isLeading = (match: OwnMatch) =>
    namedMatches.includes(match) ||
    match.entryId === topMatch?.label.entryId ||
    isNamedVariety(match, exactMatches) ||
    (topMatch && startsOwnName(words, match, topMatch));
  const leadingMatches = ownMatches.filter(isLeading).slice(0, MAX_LEADING_OWN_COUNT);
  const followingMatches = ownMatches
    .filter((match) => !isLeading(match))
    .slice(0, MAX_FOLLOWING_OWN_COUNT);

  const ownEntryIds = [...leadingMatches, ...followingMatches].map(({ entryId }) => entryId);
  const otherMatches = exactMatches.filter(({ label }) => !ownEntryIds.includes(label.entryId));
  const topMatchCount = leadingMatches.length > 0 ? 0 : 1;
  return [
    ...leadingMatches,
    ...otherMatches.slice(0, topMatchCount),
    ...followingMatches,
    ...otherMatches.slice(topMatchCount),
  ];
}
