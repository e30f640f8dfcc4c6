import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import type { Queryable, SqlValue } from "@/db/sqlDriver";
import { listBarcodeForms } from "@/domain/products/barcode";
import { createFoodFinder, type FoodCatalog } from "@/domain/search/foodFinder";
import type { FoodTable, TableFood } from "@/domain/search/foodTable";
import type { Region } from "@/domain/search/region";
import { createFoodIndex, getSourceIndex } from "./foodIndex";
import { encodeRegions } from "./foodTableFormat";
import { createTableFood, SELECT_RECORDS, type RecordRow } from "./tableFood";

/** The bundled foods and their search. `openDatabase` runs at the first query, and after a failure. */
export function createFoodCatalog(openDatabase: () => Promise<Queryable>): FoodCatalog {
  // The driver reuses prepared statements, which two queries cannot share.
  const enqueueTask = pLimit(1);
  const foodsByQuery = new LRUCache<string, TableFood[]>({ max: 300 });
  let database: Queryable | undefined;

  function runQuery<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return enqueueTask(async () => {
      database ??= await openDatabase();
      return database.runQuery<Row>(sql, parameters);
    });
  }

  async function selectFoods(condition: string, parameters: SqlValue[], region: Region) {
    const key = [condition, region, ...parameters].join();
    const foods =
      foodsByQuery.get(key) ??
      (await runQuery<RecordRow>(`${SELECT_RECORDS} WHERE ${condition}`, parameters)).map((row) =>
        createTableFood(row, region),
      );
    foodsByQuery.set(key, foods);
    return foods;
  }

  const table: FoodTable = {
    async findFood(reference, region) {
      const sourceIndex = getSourceIndex(reference);
      if (sourceIndex < 0) return null;
      const parameters = [sourceIndex, reference.externalId];
      const [tableFood] = await selectFoods("source = ? AND code = ?", parameters, region);
      return tableFood ?? null;
    },
    async findByBarcode(barcode) {
      const [tableFood] = await selectFoods(
        `(source, code) IN (SELECT source, code FROM barcodes WHERE barcode IN (SELECT value FROM json_each(?)))`,
        [JSON.stringify(listBarcodeForms(barcode).map(Number))],
        "US",
      );
      return tableFood ? { ...tableFood, food: { ...tableFood.food, barcode } } : null;
    },
    listProteinStaples: (region) =>
      selectFoods(
        "entry_id IN protein_staples AND regions & ? ORDER BY entry_id",
        [encodeRegions([region])],
        region,
      ),
  };
  return { ...table, ...createFoodFinder(createFoodIndex({ runQuery }), table) };
}
