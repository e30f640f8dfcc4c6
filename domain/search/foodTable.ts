import type { Food, WeighedFood } from "../food";
import { deriveFoodId } from "../ids";
import type { WordPostings } from "./wordPostings";

export type TableSource = "ciqual" | "usda";

/** How likely a food is to be the one meant, among foods that match a query equally well. */
export const POPULARITY = { rare: 0, prepared: 1, plain: 2, common: 3, staple: 4 } as const;
export type Popularity = (typeof POPULARITY)[keyof typeof POPULARITY];

/** Grams per household measure, by singular noun. The first entry is the food's named serving. */
export type Measures = Record<string, number>;

/** The serialised form of a food in data/foods.json. */
export type FoodRow = [
  source: TableSource,
  code: string,
  name: string,
  nutrientsPer100g: [kcal: number, protein: number, carb: number, fat: number],
  defaultPortionG: number,
  measures: Measures,
  popularity: Popularity,
  aliases: string[],
];

/** `rows` are ordered by preference: the earlier of two equal search matches ranks first. */
export type FoodTableData = {
  rows: FoodRow[];
  /** Of the names and aliases in `rows`. Built with the table, to spare the device the work. */
  wordPostings: WordPostings;
  proteinStaples: [TableSource, string][];
};

export type TableEntry = {
  name: string;
  aliases: string[];
  popularity: Popularity;
  measures: Measures;
  /** Builds the food on first use, because deriving its id costs a SHA-1. */
  getFood(): WeighedFood;
};

export type FoodTable = {
  entries: TableEntry[];
  wordPostings: WordPostings;
  /** The entry that `food` came from; `undefined` for custom foods and products. */
  findEntry(food: Pick<Food, "source" | "externalId">): TableEntry | undefined;
  findFood(source: TableSource, code: string): WeighedFood | undefined;
  /** Ready-to-eat or cooked protein foods to offer a user who has no history. */
  listProteinStaples(): WeighedFood[];
};

function createFood([
  source,
  code,
  name,
  nutrients,
  defaultPortionG,
  measures,
]: FoodRow): WeighedFood {
  const [kcal100, protein100, carb100, fat100] = nutrients;
  const [serving] = Object.entries(measures);
  return {
    id: deriveFoodId(source, code),
    source,
    externalId: code,
    barcode: null,
    brand: null,
    name,
    kcal100,
    protein100,
    carb100,
    fat100,
    defaultPortionG,
    serving: serving ? { name: serving[0], grams: serving[1] } : null,
  };
}

function createEntry(row: FoodRow): TableEntry {
  const [, , name, , , measures, popularity, aliases] = row;
  let food: WeighedFood | undefined;
  return { name, aliases, popularity, measures, getFood: () => (food ??= createFood(row)) };
}

export function createFoodTable({ rows, wordPostings, proteinStaples }: FoodTableData): FoodTable {
  const entriesByKey = new Map(rows.map((row) => [`${row[0]}:${row[1]}`, createEntry(row)]));
  const findEntry: FoodTable["findEntry"] = ({ source, externalId }) =>
    entriesByKey.get(`${source}:${externalId}`);
  const findFood: FoodTable["findFood"] = (source, code) =>
    findEntry({ source, externalId: code })?.getFood();

  return {
    entries: [...entriesByKey.values()],
    wordPostings,
    findEntry,
    findFood,
    listProteinStaples: () =>
      proteinStaples.flatMap(([source, code]) => findFood(source, code) ?? []),
  };
}
