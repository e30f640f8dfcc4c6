import { FOOD_SOURCES, type Amount, type Food } from "./food";
import { formatNumber, roundHalfUp } from "./numbers";
import type { Portion } from "./portion";
import { inflectUnit } from "./unitNames";
import { formatFoodWeight, GRAMS_PER_UNIT, LIQUID_UNITS, type FoodUnit } from "./units";

const MENUSTAT_YEAR = 2018;

/** Units that state an amount exactly, so that no weight follows them. */
const EXACT_UNITS = new Set([...GRAMS_PER_UNIT.keys(), ...LIQUID_UNITS]);

const LABEL_DENOMINATORS = [2, 3, 4, 5, 6, 8, 12, 16];

/** "3/4" or "1/8", for a quantity below 1 that a label would write so. */
function formatFraction(quantity: number): string | undefined {
  for (const denominator of quantity < 1 ? LABEL_DENOMINATORS : []) {
    const numerator = roundHalfUp(quantity * denominator, 2);
    const isUsual = numerator === 1 || (denominator <= 4 && numerator === denominator - 1);
    if (isUsual) return `${numerator}/${denominator}`;
  }
  return undefined;
}

/** "2 cookies", "3/4 cup" or "6.5 oz". */
export function formatAmount({ quantity, unit }: Amount): string {
  const fraction = EXACT_UNITS.has(unit) ? undefined : formatFraction(quantity);
  const decimal = formatNumber(quantity, quantity < 10 ? 2 : 1);
  const unitText = /^\d/.test(unit) ? `× ${unit}` : inflectUnit(unit, quantity);
  return `${fraction ?? decimal} ${unitText}`;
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
