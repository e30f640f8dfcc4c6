import { FOOD_SOURCES, type Amount, type Food } from "./food";
import { formatNumber, roundHalfUp } from "./numbers";
import type { Portion } from "./portion";
import { inflectUnit } from "./unitNames";
import { formatFoodWeight, GRAMS_PER_UNIT, LIQUID_UNITS, type FoodUnit } from "./units";

const MENUSTAT_YEAR = 2018;

/** Units that state an amount exactly, so that no weight follows them. */
const EXACT_UNITS = new Set([...GRAMS_PER_UNIT.keys(), ...LIQUID_UNITS]);

const FRACTIONS = new Map([
  [0.25, "1/4"],
  [0.333, "1/3"],
  [0.5, "1/2"],
  [0.667, "2/3"],
  [0.75, "3/4"],
]);

/** "2 cookies", "3/4 cup" or "6.5 oz". */
export function formatAmount({ quantity, unit }: Amount): string {
  const fraction = EXACT_UNITS.has(unit) ? undefined : FRACTIONS.get(roundHalfUp(quantity, 3));
  const decimal = formatNumber(quantity, quantity < 10 ? 2 : 1);
  return `${fraction ?? decimal} ${inflectUnit(unit, quantity)}`;
}

/** The amount in the unit that it is logged in: "3 eggs", "6 oz" or "1 serving". */
export function formatPortionQuantity({ quantity, unit }: Portion, foodUnit: FoodUnit): string {
  return unit === null ? formatFoodWeight(quantity, foodUnit) : formatAmount({ quantity, unit });
}

/** "2 eggs" if `portion` is a number of measures that each have a weight, otherwise `null`. */
export function formatPortionCount({ quantity, unit, grams }: Portion): string | null {
  if (grams === null || unit === null || EXACT_UNITS.has(unit)) return null;
  return formatAmount({ quantity, unit });
}

/** The most exact form of the amount: "100 g" for 2 eggs, "250 ml", or "1 serving" if unweighed. */
export function formatPortionSize(portion: Portion, foodUnit: FoodUnit): string {
  return portion.grams !== null && formatPortionCount(portion)
    ? formatFoodWeight(portion.grams, foodUnit)
    : formatPortionQuantity(portion, foodUnit);
}

/** "2 eggs, 100 g", "170 g" or "1 serving". */
export function formatPortionAmount(portion: Portion, foodUnit: FoodUnit): string {
  return [formatPortionCount(portion), formatPortionSize(portion, foodUnit)]
    .filter(Boolean)
    .join(", ");
}

/** "Ferrero" or "Chipotle, 2018 menu". */
export function describeFoodBrand({ brand, source }: Food): string | null {
  return brand && source === "menustat" ? `${brand}, ${MENUSTAT_YEAR} menu` : brand;
}

/** "Ferrero · Open Food Facts" or "Ciqual". */
export function describeFoodOrigin(food: Food): string {
  return [describeFoodBrand(food), FOOD_SOURCES[food.source].label].filter(Boolean).join(" · ");
}
