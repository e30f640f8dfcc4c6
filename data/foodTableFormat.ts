import type { Amount, FoodSource, Measure } from "@/domain/food";
import { mapNutrients, NUTRIENT_KEYS, type FoodNutrients } from "@/domain/nutrients";
import type { LabelKind } from "@/domain/search/foodTable";
import { REGIONS, type Region } from "@/domain/search/region";

/** The layout of foods.db. The file ships with the code that reads it, so it needs no migrations. */
export const FOOD_TABLE_SCHEMA = `
  -- Values that many rows share.
  CREATE TABLE texts (id INTEGER PRIMARY KEY, text TEXT NOT NULL);
  CREATE TABLE entries (
    id INTEGER PRIMARY KEY, name TEXT NOT NULL, us_name TEXT, german_name TEXT,
    brand_names_id INTEGER NOT NULL, implied_id INTEGER NOT NULL,
    category_id INTEGER NOT NULL, diet_id INTEGER
  );
  CREATE TABLE protein_staples (entry_id INTEGER PRIMARY KEY);
  CREATE TABLE records (
    entry_id INTEGER, source INTEGER, code TEXT, regions INTEGER NOT NULL,
    nutrients TEXT NOT NULL, portion_id INTEGER NOT NULL,
    PRIMARY KEY (entry_id, source, code)
  ) WITHOUT ROWID;
  CREATE UNIQUE INDEX records_by_code ON records (source, code);
  CREATE TABLE barcodes (barcode INTEGER PRIMARY KEY, source INTEGER NOT NULL, code TEXT NOT NULL);
  -- A label without text has its entry's name, and a word without a term is its own term.
  CREATE TABLE labels (
    id INTEGER PRIMARY KEY, entry_id INTEGER NOT NULL, kind INTEGER NOT NULL, text TEXT,
    prior INTEGER NOT NULL, regions INTEGER NOT NULL
  );
  CREATE TABLE words (
    word TEXT PRIMARY KEY, term TEXT, kind TEXT NOT NULL, is_common INTEGER NOT NULL,
    is_name INTEGER NOT NULL, is_german INTEGER NOT NULL, rank INTEGER NOT NULL, sound_key TEXT NOT NULL
  ) WITHOUT ROWID;
  CREATE INDEX words_by_sound ON words (sound_key);
  CREATE TABLE postings (term TEXT PRIMARY KEY, postings BLOB NOT NULL);
  CREATE TABLE phrases (phrase TEXT PRIMARY KEY) WITHOUT ROWID;
  CREATE TABLE base_scores (region TEXT PRIMARY KEY, scores BLOB NOT NULL);
`;

/** A record stores the index of its source, and a label the index of its kind. */
export const TABLE_SOURCES = [
  "menustat",
  "branded",
  "ciqual",
  "usda",
  "sr",
  "cofid",
  "bls",
  "estimate",
] as const satisfies FoodSource[];
export const LABEL_KINDS: LabelKind[] = [
  "name",
  "product",
  "alias",
  "synonym",
  "german",
  "similar",
];

export type TableSource = (typeof TABLE_SOURCES)[number];

/** The first of `measures` is the unit that the food is counted in, unless `servingSize` has one. */
export type RecordPortion = { grams: number | null; measures: Measure[]; servingSize?: Amount };

export function encodeRegions(regions: Region[]): number {
  return regions.reduce((mask, region) => mask | (1 << REGIONS.indexOf(region)), 0);
}

export function decodeRegions(mask: number): Region[] {
  return REGIONS.filter((_, index) => mask & (1 << index));
}

/** Truncates to two decimals, so that macros that fit in 100 g still do. */
export function encodeNutrients(nutrients: FoodNutrients): string {
  return NUTRIENT_KEYS.map((key) => nutrients[key] ?? null)
    .map((value) => (value === null ? "" : Math.floor(value * 100 + 1e-6) / 100))
    .join();
}

export function decodeNutrients(text: string): FoodNutrients {
  const cells = text.split(",");
  return mapNutrients((key) => {
    const cell = cells[NUTRIENT_KEYS.indexOf(key)];
    return cell ? Number(cell) : null;
  }) as FoodNutrients;
}

/** For example "30|2 slice|cup=110,tbsp=7". */
export function encodePortion({ grams, servingSize, measures }: RecordPortion): string {
  const servingText = servingSize && `${servingSize.quantity} ${servingSize.unit}`;
  return [grams, servingText, measures.map(({ name, grams }) => `${name}=${grams}`)].join("|");
}

export function decodePortion(text: string): RecordPortion {
  const [grams, servingText, measuresText] = text.split("|");
  const [quantity, unit] = servingText ? servingText.split(" ") : [];
  return {
    grams: grams ? Number(grams) : null,
    servingSize: unit ? { quantity: Number(quantity), unit } : undefined,
    measures: (measuresText ? measuresText.split(",") : []).map((pair) => {
      const separatorIndex = pair.indexOf("=");
      return { name: pair.slice(0, separatorIndex), grams: Number(pair.slice(separatorIndex + 1)) };
    }),
  };
}

/** An alias implies the words of its food's name: "penne" is also "Pasta, cooked". */
export function getImpliedText(
  kind: LabelKind,
  entry: { name: string; germanName?: string | null; impliedText: string },
): string {
  if (kind === "german") return entry.germanName ?? "";
  return kind === "name" || kind === "product"
    ? entry.impliedText
    : `${entry.name}, ${entry.impliedText}`;
}
