import { LRUCache } from "lru-cache";
import type { Queryable, SqlValue } from "@/db/sqlDriver";
import type {
  FoodIndex,
  FoodReference,
  IndexedLabel,
  IndexedWord,
  TableFood,
  WordKind,
} from "@/domain/search/foodTable";
import type { Region } from "@/domain/search/region";
import {
  decodeRegions,
  encodeRegions,
  getImpliedText,
  LABEL_KINDS,
  TABLE_SOURCES,
} from "./foodTableFormat";
import { createTableFood, SELECT_RECORDS, type RecordRow } from "./tableFood";

type WordRow = {
  word: string;
  term: string | null;
  kind: WordKind;
  is_common: number;
  is_name: number;
  is_german: number;
};

type LabelRow = {
  id: number;
  entry_id: number;
  kind: number;
  text: string | null;
  prior: number;
  regions: number;
  name: string;
  german_name: string | null;
  implied: string;
  brand_names: string;
};

const MAX_COMPLETION_COUNT = 14;
/** The first letters complete to the commonest words, which have the longest postings. */
const COMPLETIONS_PER_LETTER = 6;
const IN_LIST = "IN (SELECT value FROM json_each(?))";
const SELECT_WORDS = "SELECT word, term, kind, is_common, is_name, is_german FROM words";
const SELECT_LABELS = `
  SELECT labels.*, name, german_name,
    (SELECT text FROM texts WHERE id = implied_id) AS implied,
    (SELECT text FROM texts WHERE id = brand_names_id) AS brand_names
  FROM labels JOIN entries ON entries.id = entry_id WHERE labels.id ${IN_LIST}`;

export function getSourceIndex({ source }: FoodReference): number {
  return TABLE_SOURCES.findIndex((tableSource) => tableSource === source);
}

function createLabel(row: LabelRow): IndexedLabel {
  const kind = LABEL_KINDS[row.kind] ?? "name";
  const { name, german_name: germanName } = row;
  return {
    entryId: row.entry_id,
    kind,
    text: row.text ?? ((kind === "german" && germanName) || name),
    impliedText: getImpliedText(kind, { name, germanName, impliedText: row.implied }),
    brandNames: JSON.parse(row.brand_names),
    prior: row.prior,
    regions: decodeRegions(row.regions),
  };
}

/** Reads the values of many keys in one query, leaving out the `maxCount` most recently used. */
function createBatchReader<Key extends string | number, Value extends object>(
  maxCount: number,
  readValues: (keys: Key[]) => Promise<[Key, Value][]>,
) {
  const cache = new LRUCache<Key, Value>({ max: maxCount });
  return async (keys: Key[]): Promise<Map<Key, Value>> => {
    const values = new Map<Key, Value>();
    const missingKeys = keys.filter((key) => {
      const value = cache.get(key);
      if (value) values.set(key, value);
      return !value;
    });
    for (const [key, value] of missingKeys.length > 0 ? await readValues(missingKeys) : []) {
      cache.set(key, value);
      values.set(key, value);
    }
    return values;
  };
}

/** Each keystroke repeats most reads of the one before it, so recent rows stay in memory. */
export function createFoodIndex({ runQuery }: Queryable): FoodIndex {
  const wordsByQuery = new LRUCache<string, IndexedWord[]>({ max: 200 });
  const foodsByKey = new LRUCache<string, TableFood>({ max: 300 });

  async function selectWords(condition: string, parameters: SqlValue[]): Promise<IndexedWord[]> {
    const key = condition + parameters.join();
    const words =
      wordsByQuery.get(key) ??
      (await runQuery<WordRow>(`${SELECT_WORDS} WHERE ${condition}`, parameters)).map((row) => ({
        word: row.word,
        term: row.term ?? row.word,
        kind: row.kind,
        isCommon: row.is_common === 1,
        isName: row.is_name === 1,
        isGerman: row.is_german === 1,
      }));
    wordsByQuery.set(key, words);
    return words;
  }

  const readPostings = createBatchReader<string, Uint32Array>(400, async (terms) => {
    const rows = await runQuery<{ term: string; postings: Uint8Array | null }>(
      "SELECT value AS term, postings FROM json_each(?) LEFT JOIN postings ON term = value",
      [JSON.stringify(terms)],
    );
    // The copy aligns the bytes. They are little-endian, as is every phone.
    return rows.map((row) => [
      row.term,
      new Uint32Array(new Uint8Array(row.postings ?? []).buffer),
    ]);
  });

  const readBaseScores = createBatchReader<Region, Int8Array>(1, async (regions) => {
    const rows = await runQuery<{ region: Region; scores: Uint8Array }>(
      `SELECT region, scores FROM base_scores WHERE region ${IN_LIST}`,
      [JSON.stringify(regions)],
    );
    return rows.map(({ region, scores }) => [region, new Int8Array(scores)]);
  });

  const readLabels = createBatchReader<number, IndexedLabel>(1500, async (labelIds) => {
    const rows = await runQuery<LabelRow>(SELECT_LABELS, [JSON.stringify(labelIds)]);
    return rows.map((row) => [row.id, createLabel(row)]);
  });

  const readEntries: FoodIndex["readEntries"] = async (entries, region) => {
    const getKey = ({ entryId, isGerman }: (typeof entries)[number]) =>
      `${entryId} ${region} ${isGerman}`;
    const cachedFoods = entries.map((entry) => foodsByKey.get(getKey(entry)));
    const missingIds = entries
      .filter((_, index) => !cachedFoods[index])
      .map(({ entryId }) => entryId);
    const rows =
      missingIds.length > 0
        ? await runQuery<RecordRow>(`${SELECT_RECORDS} WHERE entry_id ${IN_LIST} AND regions & ?`, [
            JSON.stringify(missingIds),
            encodeRegions([region]),
          ])
        : [];
    return entries.map((entry, index) => {
      const row = rows.find(({ entry_id }) => entry_id === entry.entryId);
      const tableFood = cachedFoods[index] ?? (row && createTableFood(row, region, entry.isGerman));
      if (!tableFood) throw new Error(`Entry ${entry.entryId} has no record for region ${region}`);
      foodsByKey.set(getKey(entry), tableFood);
      return tableFood;
    });
  };

  return {
    findWords: async (words) =>
      words.length > 0 ? selectWords(`word ${IN_LIST}`, [JSON.stringify(words)]) : [],
    findWordsByPrefix: (prefix, includesGerman) =>
      selectWords(`word > ? AND word < ? AND is_german <= ? ORDER BY rank DESC LIMIT ?`, [
        prefix,
        `${prefix}\uffff`,
        Number(includesGerman),
        Math.min(MAX_COMPLETION_COUNT, COMPLETIONS_PER_LETTER * prefix.length),
      ]),
    findCompounds: (suffix) =>
      selectWords(`is_german AND word LIKE ? ORDER BY rank DESC LIMIT ${MAX_COMPLETION_COUNT}`, [
        `%${suffix}`,
      ]),
    findWordsBySound: (soundKey) => selectWords("sound_key = ?", [soundKey]),
    async findPhrases(phraseKeys) {
      const sql = `SELECT phrase FROM phrases WHERE phrase ${IN_LIST}`;
      const rows = await runQuery<{ phrase: string }>(sql, [JSON.stringify(phraseKeys)]);
      return rows.map(({ phrase }) => phrase);
    },
    readPostings,
    readBaseScores: async (region) =>
      (await readBaseScores([region])).get(region) ?? new Int8Array(),
    async readLabels(labelIds) {
      const labelsById = await readLabels(labelIds);
      return labelIds.flatMap((labelId) => labelsById.get(labelId) ?? []);
    },
    readEntries,
    async findEntryIds(references) {
      if (references.length === 0) return [];
      const rows = await runQuery<{ entry_id: number | null }>(
        `SELECT (SELECT entry_id FROM records WHERE source = value ->> 0 AND code = value ->> 1) AS entry_id
         FROM json_each(?) ORDER BY key`,
        [
          JSON.stringify(
            references.map((reference) => [getSourceIndex(reference), reference.externalId]),
          ),
        ],
      );
      return rows.map(({ entry_id }) => entry_id);
    },
  };
}
