import path from "node:path";
import Sqlite from "better-sqlite3";
import { encodeRegions, TABLE_SOURCES, type TableSource } from "@/data/foodTableFormat";
import { createTableFood, SELECT_RECORDS, type RecordRow } from "@/data/tableFood";
import { hasWeight, type WeighedFood } from "@/domain/food";

export const FOOD_TABLE_PATH = path.join(__dirname, "../data/foods.db");

const IS_SHOWN = `regions & ${encodeRegions(["EU"])}`;

const foodsByQuery = new Map<string, WeighedFood[]>();

/** Synchronous reads of the bundled table as the EU region sees it, for demo data and fixtures. */
function selectFoods(condition: string, ...parameters: (string | number)[]): WeighedFood[] {
  const key = [condition, ...parameters].join();
  const cachedFoods = foodsByQuery.get(key);
  if (cachedFoods) return cachedFoods;
  const database = new Sqlite(FOOD_TABLE_PATH, { readonly: true });
  const rows = database
    .prepare<unknown[], RecordRow>(`${SELECT_RECORDS} WHERE ${condition}`)
    .all(parameters);
  database.close();
  const foods = rows
    .map((row) => createTableFood(row, "EU").food)
    .filter((food): food is WeighedFood => hasWeight(food));
  foodsByQuery.set(key, foods);
  return foods;
}

export function getTableFoodByCode(source: TableSource, code: string): WeighedFood {
  const [food] = selectFoods("source = ? AND code = ?", TABLE_SOURCES.indexOf(source), code);
  if (!food) throw new Error(`The food table has no ${source} food with code ${code}`);
  return food;
}

/** The bundled table's first food with exactly this name. */
export function getTableFood(name: string): WeighedFood {
  const [food] = selectFoods(`name = ? AND ${IS_SHOWN} LIMIT 1`, name);
  if (!food) throw new Error(`The food table has no food named "${name}"`);
  return food;
}

export function listStapleFoods(): WeighedFood[] {
  return selectFoods(`entry_id IN protein_staples AND ${IS_SHOWN}`);
}

/** The first `count` foods, which begin with the commonest. */
export function listTableFoods(count: number): WeighedFood[] {
  return selectFoods(`${IS_SHOWN} LIMIT ?`, count);
}
