import type { Food } from "../food";
import type { Region } from "./region";

/** The strictest diet that allows a food. */
export type DietClass = "vegan" | "vegetarian" | "pescatarian" | "meat";

/** An entry is one row of the search results. It merges the sources' records of the same food. */
export type TableFood = { food: Food; diet: DietClass | null; entryId: number };

export type FoodReference = Pick<Food, "source" | "externalId">;

/** The bundled foods. */
export type FoodTable = {
  /** The food with exactly this source and code, also when search lists another in its place. */
  findFood(reference: FoodReference, region: Region): Promise<TableFood | null>;
  /** `barcode` is normalised. The food carries it, whichever of the product's packs it is on. */
  findByBarcode(barcode: string): Promise<TableFood | null>;
  /** Ready-to-eat foods to offer for closing the protein gap to a user who has no history. */
  listProteinStaples(region: Region): Promise<TableFood[]>;
};

/**
 * "food" is in the head of a generic food's name, and "descriptor" elsewhere in one. "brand" names
 * a brand or chain, and "product" occurs only in the names of their items.
 */
export type WordKind = "food" | "descriptor" | "brand" | "product";

export type IndexedWord = {
  word: string;
  term: string;
  kind: WordKind;
  /** Whether a curated food or a listed brand has the word. */
  isCommon: boolean;
  /** Whether the word is a food's name by itself, as "ham" is and "straw" is not. */
  isName: boolean;
  /** Whether only German names have the word. */
  isGerman: boolean;
};

/**
 * A "product" label is the name on a pack or of a chain's best-known item. A "synonym" is
 * an alias that the row shows as its name. A "similar" one names a food that the table lacks, and
 * leads to the nearest that it has.
 */
export type LabelKind = "name" | "product" | "alias" | "synonym" | "german" | "similar";

export type IndexedLabel = {
  entryId: number;
  kind: LabelKind;
  text: string;
  /** Words that the food has although `text` lacks them, such as its name or menu section. */
  impliedText: string;
  /** The brand's or chain's name and other spellings of it; empty for a generic food. */
  brandNames: string[];
  /** How likely the food is to be the one meant, among those that match equally well. */
  prior: number;
  /** The regions in which the label gets the regional bonus. */
  regions: Region[];
};

/** The word index of the bundled foods. Labels are numbered in order of preference. */
export type FoodIndex = {
  findWords(words: string[]): Promise<IndexedWord[]>;
  /** The likeliest completions of `prefix`. */
  findWordsByPrefix(prefix: string, includesGerman: boolean): Promise<IndexedWord[]>;
  /** The German compounds that end in `suffix`. */
  findCompounds(suffix: string): Promise<IndexedWord[]>;
  findWordsBySound(soundKey: string): Promise<IndexedWord[]>;
  /** Those of `phraseKeys` that are a whole name or alias. */
  findPhrases(phraseKeys: string[]): Promise<string[]>;
  /** See `packPosting`. */
  readPostings(terms: string[]): Promise<Map<string, Uint32Array>>;
  /** `getBaseScore` of every label. */
  readBaseScores(region: Region): Promise<Int8Array>;
  readLabels(labelIds: number[]): Promise<IndexedLabel[]>;
  /** The record that each entry shows in `region`, under its German name if `isGerman`. */
  readEntries(
    entries: { entryId: number; isGerman: boolean }[],
    region: Region,
  ): Promise<TableFood[]>;
  /** The entry of each of `references`, or `null` for a food that is not in the table. */
  findEntryIds(references: FoodReference[]): Promise<(number | null)[]>;
};
