import { createFoodCatalog } from "@/data/foodCatalog";
import { FOOD_TABLE_PATH } from "@/dev/tableFoods";
import type { FoodCatalog } from "@/domain/search/foodFinder";
import { openTestSqlDriver } from "./sqlite";

/** A new catalog, with empty caches, over the bundled table. */
export function openFoodCatalog(): FoodCatalog {
  return createFoodCatalog(async () => openTestSqlDriver(FOOD_TABLE_PATH));
}
