import { createRangeSchema, isInRange, roundHalfUp, type NumberRange } from "./numbers";
import {
  convertToPer100g,
  getNutrientsPer100g,
  mapNutrients,
  NUTRIENT_KEYS,
  NUTRIENTS,
  type FoodNutrients,
  type NutrientsPer100g,
  type PartialNutrients,
} from "./nutrients";
import { getMaxNutrientValue, sumMacros } from "./nutrientSchemas";

export const GRAMS_RANGE: NumberRange = { min: 1, max: 5000, unit: "g" };
export const gramsSchema = createRangeSchema(GRAMS_RANGE);

export const MAX_MEASURES = 30;

/**
 * Where a food's values come from. Release 1.0.0 accepts only four values of `source`, so records
 * hold `storedAs` there, and any other source in `origin`.
 */
export const FOOD_SOURCES = {
  custom: { label: "My food", storedAs: "custom" },
  recipe: { label: "My recipe", storedAs: "custom" },
  import: { label: "Imported", storedAs: "custom" },
  off: { label: "Open Food Facts", storedAs: "off" },
  ciqual: { label: "Ciqual", storedAs: "ciqual" },
  cofid: { label: "CoFID", storedAs: "ciqual" },
  bls: { label: "BLS", storedAs: "ciqual" },
  usda: { label: "USDA", storedAs: "usda" },
  sr: { label: "USDA", storedAs: "usda" },
  branded: { label: "USDA", storedAs: "usda" },
  menustat: { label: "MenuStat", storedAs: "usda" },
  estimate: { label: "Estimated from a typical recipe", storedAs: "usda" },
} as const;

export type FoodSource = keyof typeof FOOD_SOURCES;

/** `unit` is a symbol or a singular noun: `{ quantity: 2, unit: "cookie" }`. */
export type Amount = { quantity: number; unit: string };

/** The weight of one household unit, with a singular noun: `{ name: "egg", grams: 50 }`. */
export type Measure = { name: string; grams: number };

type FoodIdentity = {
  id: string;
  name: string;
  brand: string | null;
  barcode: string | null;
  source: FoodSource;
  /** The food's code in `source`. */
  externalId: string | null;
  /** A `FoodCategory`, unless a later release stored the food. */
  category?: string;
};

export type WeighedNutrition = NutrientsPer100g & {
  defaultPortionG: number;
  /** The default portion as the label names it. */
  servingSize?: Amount;
  /** The measure that the food is usually counted in. */
  serving: Measure | null;
  measures?: Measure[];
  /** The values were stated for the default portion rather than for 100 g. */
  isLabelPerServing?: boolean;
};

type ServingNutrition = {
  perServing: FoodNutrients;
  /** One serving as the label or menu names it. */
  servingSize?: Amount;
};

export type Nutrition = WeighedNutrition | ServingNutrition;

export type WeighedFood = FoodIdentity & WeighedNutrition;

/** A food of unknown weight, which is logged in servings. */
export type ServingFood = FoodIdentity & ServingNutrition;

export type Food = WeighedFood | ServingFood;

export function hasWeight(food: Food): food is WeighedFood;
export function hasWeight(food: Nutrition): food is WeighedNutrition;
export function hasWeight(food: Nutrition): boolean {
  return !("perServing" in food && food.perServing);
}

/** The food's values for 100 g, or for one serving if it has no weight. */
export function getStatedNutrients(food: Nutrition): FoodNutrients {
  return hasWeight(food) ? getNutrientsPer100g(food) : food.perServing;
}

/** The most that rounding adds to a value on a label: American ones round to 1 g and 10 kcal. */
const LABEL_ROUNDING = { g: 1.5, kcal: 10 };

/** `values` trimmed to what `grams` of food can hold, or `null` if rounding cannot be the cause. */
export function fitValuesToWeight<Values extends PartialNutrients>(
  values: Values,
  grams: number,
): Values | null {
  const maxima = mapNutrients((key) => getMaxNutrientValue(key, grams));
  const macroSum = sumMacros(values);
  const isImpossible =
    macroSum > grams + LABEL_ROUNDING.g ||
    NUTRIENT_KEYS.some(
      (key) => (values[key] ?? 0) > maxima[key] + LABEL_ROUNDING[NUTRIENTS[key].unit],
    );
  if (isImpossible) return null;

  const gramScale = macroSum > grams ? grams / macroSum : 1;
  return mapNutrients((key) => {
    const value = values[key] ?? null;
    const scale = NUTRIENTS[key].unit === "g" ? gramScale : 1;
    return value && Math.min(value * scale, maxima[key]);
  }) as Values;
}

/** The portion fields of a food whose default portion weighs `grams` and is named `servingSize`. */
export function createPortionFields(grams: number, servingSize?: Amount) {
  if (!servingSize) return { defaultPortionG: grams, serving: null };
  const serving = { name: servingSize.unit, grams: roundHalfUp(grams / servingSize.quantity, 6) };
  return {
    defaultPortionG: grams,
    servingSize,
    serving: isInRange(serving.grams, GRAMS_RANGE) ? serving : null,
  };
}

/** A food's values from those of one serving. `grams` is left out unless it can hold them. */
export function createServingNutrition(
  perServing: FoodNutrients,
  { grams, servingSize }: { grams: number | null; servingSize?: Amount },
): Nutrition {
  if (grams !== null && isInRange(grams, GRAMS_RANGE)) {
    const values = fitValuesToWeight(perServing, grams);
    if (values) {
      const portionFields = createPortionFields(grams, servingSize);
      return { ...convertToPer100g(values, grams), ...portionFields, isLabelPerServing: true };
    }
  }
  return servingSize ? { perServing, servingSize } : { perServing };
}
