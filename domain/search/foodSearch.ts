import type { Food } from "../food";
import { getDefaultPortion, repeatPortion, type Portion } from "../portion";
import { parseFoodQuery, type FoodQuery, type QueryAmount } from "./foodQuery";
import { POPULARITY, type FoodTable, type Popularity } from "./foodTable";
import { createNameIndex } from "./nameIndex";
import type { PersonalFood } from "./personalFood";
import { createPersonalIndex, findOwnFoods } from "./personalIndex";
import { resolveQueryPortion } from "./queryGrams";

/**
 * While `amountError` is `null`, every portion has the amount of the query, if there is one.
 * Otherwise the portions that cannot take the amount have their usual grams.
 */
export type FoodSearchResult = FoodQuery & { own: Portion[]; table: Portion[] };

export type FoodSearch = {
  /** `personalFoods` is re-indexed only when its identity changes. */
  searchFoods(query: string, personalFoods: PersonalFood[]): FoodSearchResult;
};

const MAX_TABLE_RESULTS = 20;
// Bounds the work for a one-letter query, which matches most of the table.
const MAX_TABLE_CANDIDATES = 500;

const POPULARITY_BOOSTS: Record<Popularity, number> = {
  [POPULARITY.rare]: -1.5,
  [POPULARITY.prepared]: 0,
  [POPULARITY.plain]: 0.4,
  [POPULARITY.common]: 3,
  [POPULARITY.staple]: 3.3,
};

export function createFoodSearch(table: FoodTable): FoodSearch {
  const tableIndex = createNameIndex({
    items: table.entries,
    wordPostings: table.wordPostings,
    getNames: (entry) => [entry.name, ...entry.aliases],
    getBoost: (entry) => POPULARITY_BOOSTS[entry.popularity],
    maxCandidates: MAX_TABLE_CANDIDATES,
  });
  let personalIndex = createPersonalIndex([], table);

  function isFoodName(text: string): boolean {
    return tableIndex.hasPhrase(text) || personalIndex.labelIndex.hasPhrase(text);
  }

  function resolvePortion(amount: QueryAmount | null, food: Food, lastPortion?: Portion | null) {
    const usualPortion = lastPortion ? repeatPortion(lastPortion, food) : getDefaultPortion(food);
    return resolveQueryPortion(amount, usualPortion, table.findEntry(food)?.measures);
  }

  function searchFoods(query: string, personalFoods: PersonalFood[]): FoodSearchResult {
    if (personalFoods !== personalIndex.personalFoods) {
      personalIndex = createPersonalIndex(personalFoods, table, personalIndex);
    }
    const { terms, amount, amountError: parseError } = parseFoodQuery(query, isFoodName);
    const tableMatches = tableIndex.findMatches(terms);
    const ownFoods = findOwnFoods(terms, personalIndex, tableMatches);
    const ownEntries = new Set(ownFoods.map(({ food }) => table.findEntry(food)));

    const ownRows = ownFoods.map(({ food, lastPortion }) =>
      resolvePortion(amount, food, lastPortion),
    );
    const tableRows = tableMatches
      .filter(({ item }) => !ownEntries.has(item))
      .slice(0, MAX_TABLE_RESULTS)
      .map(({ item }) =>
        resolvePortion(amount, item.getFood(), personalIndex.foodsByEntry.get(item)?.lastPortion),
      );

    // The first row decides: its error is reported, or else rows with an error are left out.
    const amountError = parseError ?? (ownRows[0] ?? tableRows[0])?.error ?? null;
    const listPortions = (rows: typeof ownRows) =>
      rows.filter((row) => amountError !== null || row.error === null).map((row) => row.portion);
    return {
      terms,
      amount,
      amountError,
      own: listPortions(ownRows),
      table: listPortions(tableRows),
    };
  }

  return { searchFoods };
}
