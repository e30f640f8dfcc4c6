import type { Food } from "../food";
import type { FoodIndex } from "./foodTable";
import { parseLabel, type LabelTerm } from "./label";
import { scoreLabel, type MatchScore } from "./matchScore";
import type { QueryWord } from "./queryWords";

/**
 * Anything of the user's that search can find. `food` is `null` for what is not one food, such as
 * a saved meal or a named quick add.
 */
export type OwnItem = { name: string; brand: string | null; logCount: number; food: Food | null };

/** The lower `rank`, the likelier a match: a short name that is often logged. */
type IndexedItem = { item: OwnItem; label: LabelTerm[]; entryId: number | null; rank: number };

export type OwnIndex = {
  terms: string[];
  itemsByTerm: Map<string, IndexedItem[]>;
  /** The logged table foods. */
  itemsByEntryId: Map<number, OwnItem>;
  labelsByText: Map<string, LabelTerm[]>;
};

export type OwnMatch = MatchScore & { item: OwnItem; entryId: number | null; label: string };

const MAX_CANDIDATE_COUNT = 24;

/** Reuses the parsed names of `previous`, which are unchanged after a log. */
export async function createOwnIndex(
  items: OwnItem[],
  index: FoodIndex,
  previous?: OwnIndex,
): Promise<OwnIndex> {
  const sortedItems = [...items].sort((left, right) => right.logCount - left.logCount);
  const entryIds = await index.findEntryIds(
    sortedItems.map(({ food }) => food ?? { source: "custom", externalId: null }),
  );
  const itemsByTerm = new Map<string, IndexedItem[]>();
  const itemsByEntryId = new Map<number, OwnItem>();
  const labelsByText = new Map<string, LabelTerm[]>();
  sortedItems.forEach((item, itemIndex) => {
    const text = `${item.name}\n${item.brand}`;
    const label = previous?.labelsByText.get(text) ?? parseLabel(item.name, item.brand ?? "");
    labelsByText.set(text, label);
    const entryId = entryIds[itemIndex] ?? null;
    if (entryId !== null && !itemsByEntryId.has(entryId)) itemsByEntryId.set(entryId, item);
    const indexedItem = { item, label, entryId, rank: label.length - Math.log2(1 + item.logCount) };
    for (const { term } of label) {
      const termItems = itemsByTerm.get(term);
      if (termItems) termItems.push(indexedItem);
      else itemsByTerm.set(term, [indexedItem]);
    }
  });
  return { terms: [...itemsByTerm.keys()], itemsByTerm, itemsByEntryId, labelsByText };
}

/** The own items whose name and brand account for all of `words`. */
export function findOwnMatches(words: QueryWord[], { itemsByTerm }: OwnIndex): OwnMatch[] {
  const [candidates = [], ...otherCandidates] = words
    .filter(({ isOptional }) => !isOptional)
    .map(
      ({ matchKinds }) =>
        new Set([...matchKinds.keys()].flatMap((term) => itemsByTerm.get(term) ?? [])),
    );
  return [...candidates]
    .filter((candidate) => otherCandidates.every((others) => others.has(candidate)))
    .sort((left, right) => left.rank - right.rank)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ item, label, entryId }) => ({
      ...scoreLabel(words, { terms: label, brandTerms: [], isCommon: true, isProduct: false }),
      item,
      entryId,
      label: item.name,
    }))
    .filter(({ unmatchedWords }) => unmatchedWords.length === 0);
}
