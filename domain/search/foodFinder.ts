import { LRUCache } from "lru-cache";
import type { FoodIndex, FoodTable, TableFood, WordKind } from "./foodTable";
import { isOptionalTerm } from "./label";
import { createOwnIndex, type OwnIndex, type OwnItem, type OwnMatch } from "./ownIndex";
import { isExact, rankMatches } from "./ranking";
import type { Region } from "./region";
import type { TableMatch } from "./tableMatches";
import { convertToTerm, foldWord, getPhraseKey, splitWords, tokenize, type Token } from "./terms";

export type { OwnItem };

export type FoodMatch<Own extends OwnItem = OwnItem> = {
  /** A logged table food has both `ownItem` and `tableFood`. */
  ownItem: Own | null;
  tableFood: TableFood | null;
  /** The name, alias or source description that matched best. */
  label: string;
  /** Whether the food accounts for every food word typed. */
  isExact: boolean;
  unmatchedWords: string[];
};

export type FindOptions<Own extends OwnItem = OwnItem> = {
  region: Region;
  /** Indexed again only when the array's identity changes. */
  ownItems: Own[];
  limit?: number;
  /** Whether the user may still be typing the last word. The default is `true`. */
  isLastWordPartial?: boolean;
  /** Ranks uncooked forms first, as a recipe weighs them. */
  prefersRaw?: boolean;
};

export type FoodFinder = {
  /** Best first. Either every match is exact or none is. `text` holds no amount. */
  findFoods<Own extends OwnItem>(
    text: string,
    options: FindOptions<Own>,
  ): Promise<FoodMatch<Own>[]>;
  /** Whether each of `phrases` is a whole name, alias or brand, such as "mac and cheese". */
  isFoodName(phrases: string[], ownItems: OwnItem[]): Promise<boolean[]>;
  classifyWords(words: string[], ownItems: OwnItem[]): Promise<(WordKind | "unknown")[]>;
};

export type FoodCatalog = FoodTable & FoodFinder;

const DEFAULT_LIMIT = 20;
const MAX_TEXT_LENGTH = 200;
const MAX_WORD_COUNT = 12;
const MAX_CACHED_RANKING_COUNT = 100;

/** What holds for as long as the user's own items are unchanged. */
type UserState = {
  ownIndex: OwnIndex;
  rankingsByQuery: LRUCache<string, (OwnMatch | TableMatch)[]>;
};

function tokenizeQuery(text: string): Token[] {
  const tokens = tokenize(text).slice(0, MAX_WORD_COUNT);
  if (tokens.length > 0) return tokens;
  return splitWords(text)
    .slice(0, 1)
    .map((word) => ({ text: word, term: word, connector: null }));
}

/** One food has several names: "Potato, baked" is "Jacket potato" to whoever typed or logged that. */
function renameFood(
  tableFood: TableFood | null | undefined,
  name: string | undefined,
): TableFood | null {
  return tableFood && name
    ? { ...tableFood, food: { ...tableFood.food, name } }
    : (tableFood ?? null);
}

export function createFoodFinder(index: FoodIndex, table: FoodTable): FoodFinder {
  const userStates = new WeakMap<OwnItem[], Promise<UserState>>();
  let latestOwnIndex: OwnIndex | undefined;

  async function createUserState(ownItems: OwnItem[]): Promise<UserState> {
    try {
      const ownIndex = (latestOwnIndex = await createOwnIndex(ownItems, index, latestOwnIndex));
      return { ownIndex, rankingsByQuery: new LRUCache({ max: MAX_CACHED_RANKING_COUNT }) };
    } catch (error) {
      userStates.delete(ownItems);
      throw error;
    }
  }

  function loadUserState(ownItems: OwnItem[]): Promise<UserState> {
    const userState = userStates.get(ownItems) ?? createUserState(ownItems);
    userStates.set(ownItems, userState);
    return userState;
  }

  async function findRanking(text: string, options: FindOptions) {
    const { region, ownItems, isLastWordPartial = true, prefersRaw = false } = options;
    const { ownIndex, rankingsByQuery } = await loadUserState(ownItems);
    const key = [text, region, isLastWordPartial, prefersRaw].join("\n");
    let ranking = rankingsByQuery.get(key);
    if (!ranking) {
      const tokens = tokenizeQuery(text);
      const query = {
        index,
        region,
        isLastWordPartial,
        prefersRaw,
        ownTerms: ownIndex.terms,
        includesGerman: region === "DE",
      };
      ranking = tokens.length > 0 ? await rankMatches(tokens, query, ownIndex) : [];
      rankingsByQuery.set(key, ranking);
    }
    return ranking;
  }

  async function findFoods<Own extends OwnItem>(
    text: string,
    options: FindOptions<Own>,
  ): Promise<FoodMatch<Own>[]> {
    const { region, limit = DEFAULT_LIMIT } = options;
    const matches = (await findRanking(text.slice(0, MAX_TEXT_LENGTH), options)).slice(0, limit);
    const entries = matches.flatMap((match) =>
      "item" in match
        ? []
        : { entryId: match.label.entryId, isGerman: match.label.kind === "german" },
    );
    const tableFoods = await index.readEntries(entries, region);
    return Promise.all(
      matches.map(async (match) => {
        const { unmatchedWords } = match;
        if (!("item" in match)) {
          const entryFood = tableFoods.find(({ entryId }) => entryId === match.label.entryId);
          const tableFood = renameFood(
            entryFood,
            match.label.kind === "synonym" ? match.label.text : undefined,
          );
          return {
            ownItem: null,
            tableFood,
            label: match.label.text,
            isExact: isExact(match),
            unmatchedWords,
          };
        }
        // The index holds the elements of `options.ownItems` themselves.
        const ownItem = match.item as Own;
        const tableFood =
          ownItem.food && renameFood(await table.findFood(ownItem.food, region), ownItem.name);
        return { ownItem, tableFood, label: match.label, isExact: true, unmatchedWords };
      }),
    );
  }

  async function isFoodName(phrases: string[], ownItems: OwnItem[]): Promise<boolean[]> {
    const { itemsByTerm } = (await loadUserState(ownItems)).ownIndex;
    const keys = phrases.map(getPhraseKey);
    const tableKeys = new Set(await index.findPhrases(keys));
    const isOwnName = (key: string) => {
      const terms = key.split(" ");
      return (itemsByTerm.get(terms.at(-1) ?? "") ?? []).some(
        ({ item, label }) => label[0]?.term === terms[0] && getPhraseKey(item.name) === key,
      );
    };
    return keys.map((key) => tableKeys.has(key) || isOwnName(key));
  }

  async function classifyWords(words: string[], ownItems: OwnItem[]) {
    const { itemsByTerm } = (await loadUserState(ownItems)).ownIndex;
    const terms = words.map((word) => tokenize(word)[0]?.term ?? convertToTerm(foldWord(word)));
    const kindsByTerm = new Map(
      (await index.findWords(terms)).map(({ word, kind }) => [word, kind]),
    );
    return terms.map((term) => {
      if (isOptionalTerm(term)) return "descriptor";
      const kind = kindsByTerm.get(term) ?? "unknown";
      return itemsByTerm.has(term) && (kind === "unknown" || kind === "product") ? "food" : kind;
    });
  }

  return { findFoods, isFoodName, classifyWords };
}
