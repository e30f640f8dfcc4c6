import { randomUUID } from "node:crypto";
import { loadFoodTable } from "@/data/foodTable";
import type { Food, Portion } from "@/domain/food";
import { createFoodSearch } from "@/domain/search/foodSearch";
import type { PersonalFood } from "@/domain/search/personalFood";

const foodSearch = createFoodSearch(loadFoodTable());

export function searchFoods(query: string, personalFoods: PersonalFood[] = []) {
  return foodSearch.searchFoods(query, personalFoods);
}

export function listNames(portions: Portion[]): string[] {
  return portions.map(({ food }) => food.name);
}

export function createLoggedFood(name: string, history: Partial<PersonalFood> = {}): PersonalFood {
  const entry = loadFoodTable().entries.find((candidate) => candidate.name === name);
  if (!entry) throw new Error(`The table has no food named "${name}"`);
  return { food: entry.getFood(), logCount: 1, lastGrams: null, ...history };
}

export function createCustomFood(name: string, fields: Partial<Food> = {}): PersonalFood {
  const food: Food = {
    id: randomUUID(),
    source: "custom",
    externalId: null,
    barcode: null,
    brand: null,
    name,
    kcal100: 100,
    protein100: 10,
    carb100: 10,
    fat100: 2,
    defaultPortionG: 100,
    serving: null,
    ...fields,
  };
  return { food, logCount: 0, lastGrams: null };
}
