import {
  getStatedNutrients,
  hasWeight,
  type Amount,
  type Food,
  type Nutrition,
  type WeighedNutrition,
} from "../food";
import { roundHalfUp } from "../numbers";
import { mapNutrients, type NutrientKey, type PartialNutrients } from "../nutrients";
import { getDefaultPortion, SERVING_UNIT } from "../portion";

/** The default portion of a food that has no serving size. */
export const FALLBACK_PORTION_G = 100;

/** The amount of food that a label's values refer to. */
export type LabelBasis = "per100g" | "perServing";

/** `null` means that the value is unknown. */
export type LabelValues = Record<NutrientKey, number | null>;

/** What is known of a food before the user completes it. */
export type FoodDraft = {
  name: string;
  brand: string | null;
  barcode: string | null;
  basis: LabelBasis;
  values: LabelValues;
  portionG: number | null;
  servingSize: Amount | null;
};

export const EMPTY_FOOD_DRAFT: FoodDraft = {
  name: "",
  brand: null,
  barcode: null,
  basis: "per100g",
  values: mapNutrients(() => null),
  portionG: null,
  servingSize: null,
};

export function scaleLabelValues(values: PartialNutrients, factor: number): LabelValues {
  return mapNutrients((key) => {
    const value = values[key] ?? null;
    return value && value * factor;
  });
}

function isLabelPerServing(food: WeighedNutrition): boolean {
  // Release 1.0.0 did not record it, but only a conversion gave more than two decimals.
  return (
    food.isLabelPerServing ??
    Object.values(getStatedNutrients(food)).some(
      (value) => value !== null && roundHalfUp(value, 2) !== roundHalfUp(value, 6),
    )
  );
}

/** The values of `food` in the basis that its label gave them in. */
export function getLabelValues(food: Nutrition): LabelValues {
  const factor = hasWeight(food) && isLabelPerServing(food) ? food.defaultPortionG / 100 : 1;
  return scaleLabelValues(getStatedNutrients(food), factor);
}

/** `food` as its label gave it. */
export function createFoodDraft(food: Food): FoodDraft {
  const { quantity, unit, grams } = getDefaultPortion(food);
  const isPerServing = !hasWeight(food) || isLabelPerServing(food);
  const isNamed = unit !== null && !(unit === SERVING_UNIT && quantity === 1);
  return {
    name: food.name,
    brand: food.brand,
    barcode: food.barcode,
    basis: isPerServing ? "perServing" : "per100g",
    values: getLabelValues(food),
    portionG: grams,
    servingSize: isNamed ? { quantity, unit } : null,
  };
}
