import type { Food } from "@/domain/food";
import type { FindOptions, FoodMatch, OwnItem } from "@/domain/search/foodFinder";
import { openFoodCatalog } from "../support/foodCatalog";
import { buildFood, getTableFood } from "../support/records";

export const catalog = openFoodCatalog();

const NEW_USER: FindOptions = { region: "EU", ownItems: [] };

export function findFoods(text: string, options: Partial<FindOptions> = {}) {
  return catalog.findFoods(text, { ...NEW_USER, ...options });
}

function getName({ ownItem, tableFood }: FoodMatch): string | undefined {
  return ownItem?.name ?? tableFood?.food.name;
}

export async function findNames(text: string, options?: Partial<FindOptions>) {
  return (await findFoods(text, options)).map(getName);
}

/** The first match, with its food's fields. */
export async function findFirst(text: string, options?: Partial<FindOptions>) {
  const [match] = await findFoods(text, options);
  return { ...match, ...match?.tableFood?.food };
}

function createOwnItem(food: Food, logCount: number): OwnItem {
  return { name: food.name, brand: food.brand, food, logCount };
}

export function createLoggedItem(name: string, logCount = 1): OwnItem {
  return createOwnItem(getTableFood(name), logCount);
}

export function createCustomItem(name: string, brand: string | null = null): OwnItem {
  return createOwnItem(buildFood({ name, brand }), 0);
}
