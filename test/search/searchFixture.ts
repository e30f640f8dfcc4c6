import { loadFoodTable } from "@/data/foodTable";
import type { Food, Portion } from "@/domain/food";
import { createFoodSearch } from "@/domain/search/foodSearch";
import type { PersonalFood } from "@/domain/search/personalFood";
import { buildFood, getTableFood } from "../support/records";

const foodSearch = createFoodSearch(loadFoodTable());

export function searchFoods(query: string, personalFoods: PersonalFood[] = []) {
  return foodSearch.searchFoods(query, personalFoods);
}

export function listNames(portions: Portion[]): string[] {
  return portions.map(({ food }) => food.name);
}

export function createLoggedFood(name: string, history: Partial<PersonalFood> = {}): PersonalFood {
  return { food: getTableFood(name), logCount: 1, lastPortion: null, ...history };
}

export function createCustomFood(name: string, fields: Partial<Food> = {}): PersonalFood {
  return { food: buildFood({ name, ...fields }), logCount: 0, lastPortion: null };
}
