import { createFoodTable, type FoodTable } from "@/domain/search/foodTable";

export type { FoodTable };

let foodTable: FoodTable | undefined;

/** Returns the bundled food table, evaluating its JSON on the first call only. */
export function loadFoodTable(): FoodTable {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run at launch
  foodTable ??= createFoodTable(require("./foods.json"));
  return foodTable;
}
