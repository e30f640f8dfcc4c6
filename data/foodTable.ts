import { createFoodTable, type FoodTable } from "@/domain/search/foodTable";

let foodTable: FoodTable | undefined;

/** Returns the bundled food table, evaluating its JSON on the first call only. */
export function loadFoodTable(): FoodTable {
  // A static import would evaluate the table at launch.
  foodTable ??= createFoodTable(require("./foods.json"));
  return foodTable;
}
