import { getEntryPortion, type Entry } from "../entry";
import { hasWeight, type WeighedFood } from "../food";
import type { FoodTable } from "../search/foodTable";
import type { Region } from "../search/region";

// Release 1.0.0 logged table foods without a category, measures or fibre. A habit repeats its last
// entry, so it would never gain them.

/** The table foods whose latest entry lacks those details. `entries` are newest first. */
export function listFoodsWithoutDetails(entries: Entry[]): WeighedFood[] {
  const latestEntries = new Map([...entries].reverse().map((entry) => [entry.foodId, entry]));
  return [...latestEntries.values()]
    .flatMap((entry) => getEntryPortion(entry)?.food ?? [])
    .filter((food) => hasWeight(food))
    .filter(({ source, category }) => !category && (source === "ciqual" || source === "usda"));
}

/** `food` keeps its name, figures and portion. */
export async function addTableDetails(food: WeighedFood, table: FoodTable, region: Region) {
  const tableFood = await table.findFood(food, region);
  return { ...tableFood?.food, ...food };
}
