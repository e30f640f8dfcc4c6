import Sqlite from "better-sqlite3";
import {
  encodeNutrients,
  encodePortion,
  encodeRegions,
  FOOD_TABLE_SCHEMA,
  LABEL_KINDS,
  TABLE_SOURCES,
} from "@/data/foodTableFormat";
import { getSoundKey } from "@/domain/search/terms";
import type { TableEntry } from "./entries";
import { buildWordIndex, listBrandNames } from "./wordIndex";

type Cell = string | number | Buffer | null;

/** The bytes of a SQLite database of `entries` and their word index. */
export function serializeTable(entries: TableEntry[]): Buffer {
  const database = new Sqlite(":memory:");
  database.exec(FOOD_TABLE_SCHEMA);

  function insertRows(table: string, rows: Cell[][]) {
    const placeholders = rows[0]?.map(() => "?").join(", ");
    if (!placeholders) return;
    const statement = database.prepare(`INSERT INTO ${table} VALUES (${placeholders})`);
    database.transaction(() => rows.forEach((row) => statement.run(row)))();
  }

  const textIds = new Map<string, number>();
  function internText(text: string): number {
    if (!textIds.has(text)) textIds.set(text, textIds.size);
    return textIds.get(text) ?? 0;
  }

  const labels = entries.flatMap((entry, entryId) =>
    entry.labels.map((label) => ({ ...label, entry, entryId })),
  );
  const records = entries.flatMap((entry, entryId) =>
    entry.records.map((record) => ({ ...record, entryId })),
  );
  const { words, postingsByTerm, phrases, baseScores } = buildWordIndex(labels);

  insertRows(
    "entries",
    entries.map((entry, entryId) => [
      entryId,
      entry.name,
      entry.usName === entry.name ? null : entry.usName,
      entry.germanName ?? null,
      internText(
        JSON.stringify(entry.isProduct && !entry.brand ? [""] : listBrandNames(entry.brand)),
      ),
      internText(entry.impliedText),
      internText(entry.category),
      entry.diet && internText(entry.diet),
    ]),
  );
  insertRows(
    "protein_staples",
    entries.flatMap((entry, entryId) => (entry.isProteinStaple ? [[entryId]] : [])),
  );
  insertRows(
    "records",
    records.map(({ entryId, source, code, regions, nutrients, portion }) => [
      entryId,
      TABLE_SOURCES.indexOf(source),
      code,
      encodeRegions(regions),
      encodeNutrients(nutrients),
      internText(encodePortion(portion)),
    ]),
  );
  insertRows(
    "barcodes",
    records.flatMap(({ source, code, barcodes = [] }) =>
      barcodes.map((barcode) => [Number(barcode), TABLE_SOURCES.indexOf(source), code]),
    ),
  );
  insertRows(
    "labels",
    labels.map(({ entry, entryId, kind, text, prior, regions }, labelId) => [
      labelId,
      entryId,
      LABEL_KINDS.indexOf(kind),
      text === (kind === "german" ? entry.germanName : entry.name) ? null : text,
      prior,
      encodeRegions(regions),
    ]),
  );
  insertRows(
    "words",
    words.map(({ word, term, kind, isCommon, isName, isGerman, rank }) => [
      word,
      term === word ? null : term,
      kind,
      Number(isCommon),
      Number(isName),
      Number(isGerman),
      rank,
      getSoundKey(word),
    ]),
  );
  insertRows(
    "postings",
    [...postingsByTerm].map(([term, postings]) => [term, Buffer.from(postings.buffer)]),
  );
  insertRows(
    "phrases",
    phrases.map((phrase) => [phrase]),
  );
  insertRows(
    "base_scores",
    baseScores.map(({ region, scores }) => [region, Buffer.from(scores.buffer)]),
  );
  insertRows(
    "texts",
    [...textIds].map(([text, id]) => [id, text]),
  );
  database.exec("VACUUM");
  return database.serialize();
}
