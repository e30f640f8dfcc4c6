import pluralize from "pluralize";
import type { Food, Portion } from "./food";
import { formatNumber, roundHalfUp } from "./numbers";
import { formatFoodWeight, type UnitSystem } from "./units";

const UNIT_ABBREVIATION = /\b(tbsp|tsp|oz|ml|g)$/i;

const SOURCE_LABELS: Record<Food["source"], string> = {
  custom: "My food",
  off: "Open Food Facts",
  ciqual: "Ciqual",
  usda: "USDA",
};

/** "egg", "eggs" or "servings", to follow the number `servingCount`. */
export function getServingNoun(food: Food, servingCount: number): string {
  const noun = food.serving?.name ?? "serving";
  return servingCount <= 1 || UNIT_ABBREVIATION.test(noun) ? noun : pluralize(noun);
}

/** "2 eggs", or `null` unless the portion is a whole or half number of named servings. */
export function formatServings({ food, grams }: Portion): string | null {
  if (!food.serving) return null;
  const servingCount = roundHalfUp(grams / food.serving.grams, 2);
  if (servingCount === 0 || !Number.isInteger(servingCount * 2)) return null;
  return `${formatNumber(servingCount, 1)} ${getServingNoun(food, servingCount)}`;
}

/** "2 eggs, 100 g" or "170 g". */
export function formatPortionAmount(portion: Portion, units: UnitSystem): string {
  return [formatServings(portion), formatFoodWeight(portion.grams, units)]
    .filter(Boolean)
    .join(", ");
}

/** "Ferrero · Open Food Facts" or "Ciqual". */
export function describeFoodOrigin(food: Food): string {
  return [food.brand, SOURCE_LABELS[food.source]].filter(Boolean).join(" · ");
}
