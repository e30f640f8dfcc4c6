import { LRUCache } from "lru-cache";
import type { FoodIndex, FoodTable, TableFood, WordKind } from "./foodTable";
import { isOptionalTerm } from "./label";
import { DISH_TERMS, FLAVOURED_TERMS, FORM_TERMS } from "./lexicon";
import {
  createOwnIndex,
  findOwnMatches,
  type OwnIndex,
  type OwnItem,
  type OwnMatch,
} from "./ownIndex";
import type { QueryWord } from "./queryWords";
import type { Region } from "./region";
import { findTableMatches, listRequiredWords, type TableMatch } from "./tableMatches";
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
const MAX_CACHED_SEARCH_COUNT = 200;
const MAX_OWN_RESULT_COUNT = 8;
/** How many own foods follow the table's answer when they only contain the typed words. */
const MAX_INCIDENTAL_RESULT_COUNT = 3;
const LOG_COUNT_WEIGHT = 6;

function tokenizeQuery(text: string): Token[] {
  const tokens = tokenize(text).slice(0, MAX_WORD_COUNT);
  if (tokens.length > 0) return tokens;
  return splitWords(text)
    .slice(0, 1)
    .map((word) => ({ text: word, term: word, connector: null }));
}

function isExact({ unmatchedWords }: { unmatchedWords: string[] }): boolean {
  return unmatchedWords.length === 0;
}

/** The exact matches if one of them is the food that was named, or else all of them as similar. */
function selectTableMatches(words: QueryWord[], matches: TableMatch[]): TableMatch[] {
  const answer = matches.find((match) => isExact(match) && !match.isIncidental);
  if (answer && matches[0]?.label.kind !== "similar") {
    // Every chain has its "Banana", which adds nothing to the generic one.
    const isRepeat = ({ label, namesBrand, untypedTerms }: TableMatch) =>
      answer.label.brandNames.length === 0 &&
      label.brandNames.length > 0 &&
      !namesBrand &&
      untypedTerms.length === 0;
    return [
      answer,
      ...matches.filter((match) => match !== answer && isExact(match) && !isRepeat(match)),
    ];
  }
  return matches.map((match) =>
    isExact(match) ? { ...match, unmatchedWords: listRequiredWords(words) } : match,
  );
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

export function createFoodFinder(index: FoodIndex, table: FoodTable): FoodFinder {
  let latest: { ownItems: OwnItem[]; ownIndex: Promise<OwnIndex> } | undefined;
  const resultsByQuery = new LRUCache<string, FoodMatch[]>({ max: MAX_CACHED_SEARCH_COUNT });

  function loadOwnIndex(ownItems: OwnItem[]): Promise<OwnIndex> {
    if (latest?.ownItems === ownItems) return latest.ownIndex;
    const previousIndex = Promise.resolve(latest?.ownIndex).catch(() => undefined);
    const ownIndex = previousIndex.then((previous) => createOwnIndex(ownItems, index, previous));
    const current = (latest = { ownItems, ownIndex });
    ownIndex.catch(() => {
      if (latest === current) latest = undefined;
    });
    resultsByQuery.clear();
    return ownIndex;
  }

  async function readTableResults(matches: TableMatch[], region: Region): Promise<FoodMatch[]> {
    const tableFoods = await index.readEntries(
      matches.map(({ label }) => ({ entryId: label.entryId, isGerman: label.kind === "german" })),
      region,
    );
    return matches.map((match, matchIndex) => ({
      ownItem: null,
      tableFood: tableFoods[matchIndex] ?? null,
      label: match.label.text,
      isExact: isExact(match),
      unmatchedWords: match.unmatchedWords,
    }));
  }

  function readOwnResults(matches: OwnMatch[], region: Region): Promise<FoodMatch[]> {
    return Promise.all(
      matches.map(async ({ item, entryId, label }) => ({
        ownItem: item,
        tableFood: item.food && entryId !== null ? await table.findFood(item.food, region) : null,
        label,
        isExact: true,
        unmatchedWords: [],
      })),
    );
  }

  async function searchFoods(tokens: Token[], options: Required<FindOptions>) {
    const { region, limit } = options;
    const ownIndex = await loadOwnIndex(options.ownItems);
    const query = { ...options, index, ownTerms: ownIndex.terms, includesGerman: region === "DE" };
    const { words, matches } = await findTableMatches(tokens, query);
    const tableMatches = selectTableMatches(words, matches);
    const ownMatches = collectOwnMatches(words, tableMatches, ownIndex);

    const [topMatch] = tableMatches;
    const hasTableAnswer =
      topMatch !== undefined && isExact(topMatch) && topMatch.namesHead && !topMatch.namesBrand;
    const leadingMatches = hasTableAnswer
      ? await selectNamedMatches(words, ownMatches, index)
      : ownMatches;
    const isTableAnswer = ({ entryId }: OwnMatch) => entryId === topMatch?.label.entryId;
    const ownGroups = [
      ownMatches
        .filter((match) => leadingMatches.includes(match) || isTableAnswer(match))
        .slice(0, Math.min(limit, MAX_OWN_RESULT_COUNT)),
      ownMatches
        .filter((match) => !leadingMatches.includes(match) && !isTableAnswer(match))
        .slice(0, Math.min(limit - 1, MAX_INCIDENTAL_RESULT_COUNT)),
    ] as const;
    const ownEntryIds = new Set(ownGroups.flat().map(({ entryId }) => entryId));
    const otherMatches = tableMatches
      .filter((match) => !ownEntryIds.has(match.label.entryId))
      .filter((match) => ownMatches.length === 0 || isExact(match));

    const [leadingResults, incidentalResults, tableResults] = await Promise.all([
      readOwnResults(ownGroups[0], region),
      readOwnResults(ownGroups[1], region),
      readTableResults(otherMatches.slice(0, limit), region),
    ]);
    const answerCount = leadingResults.length > 0 ? 0 : 1;
    return [
      ...leadingResults,
      ...tableResults.slice(0, answerCount),
      ...incidentalResults,
      ...tableResults.slice(answerCount),
    ].slice(0, limit);
  }

  async function findFoods<Own extends OwnItem>(text: string, options: FindOptions<Own>) {
    const { region, ownItems, limit = DEFAULT_LIMIT } = options;
    const { isLastWordPartial = true, prefersRaw = false } = options;
    const key = [text, region, limit, isLastWordPartial, prefersRaw].join("\n");
    const cachedResults = latest?.ownItems === ownItems ? resultsByQuery.get(key) : undefined;
    const tokens = cachedResults ? [] : tokenizeQuery(text.slice(0, MAX_TEXT_LENGTH));
    const results =
      tokens.length > 0
        ? await searchFoods(tokens, { region, ownItems, limit, isLastWordPartial, prefersRaw })
        : (cachedResults ?? []);
    if (latest?.ownItems === ownItems) resultsByQuery.set(key, results);
    // Every own item in `results` is an element of `ownItems`.
    return results as FoodMatch<Own>[];
  }

  async function isFoodName(phrases: string[], ownItems: OwnItem[]): Promise<boolean[]> {
    const { itemsByTerm } = await loadOwnIndex(ownItems);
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
    const { itemsByTerm } = await loadOwnIndex(ownItems);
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
