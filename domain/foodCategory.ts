/** What kind of food something is. It chooses the icon. Records store these values. */
export const FOOD_CATEGORIES = [
  "poultry",
  "meat",
  "sausage",
  "fish",
  "egg",
  "milk",
  "yogurt",
  "cheese",
  "supplement",
  "bar",
  "legume",
  "nuts",
  "grain",
  "rice",
  "pasta",
  "bread",
  "vegetable",
  "fruit",
  "fat",
  "sauce",
  "soup",
  "dish",
  "sandwich",
  "pizza",
  "taco",
  "snack",
  "sweet",
  "dessert",
  "coffee",
  "drink",
  "alcohol",
  "restaurant",
] as const;

export type FoodCategory = (typeof FOOD_CATEGORIES)[number];

/** False for a category that a later release stored. */
export function isFoodCategory(value: string | undefined): value is FoodCategory {
  return FOOD_CATEGORIES.some((category) => category === value);
}

const DRINK_CATEGORIES: FoodCategory[] = ["milk", "coffee", "drink", "alcohol"];

export function isDrinkCategory(value: string | undefined): boolean {
  return DRINK_CATEGORIES.some((category) => category === value);
}
