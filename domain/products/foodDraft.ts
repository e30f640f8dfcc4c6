import type { WeighedFood } from "../food";
import { roundHalfUp } from "../numbers";

/** The default portion of a food that has no serving size. */
export const FALLBACK_PORTION_G = 100;

export const LABEL_NUTRIENTS = ["protein", "kcal", "carb", "fat"] as const;
export type LabelNutrient = (typeof LABEL_NUTRIENTS)[number];

/** The amount of food that a label's values refer to. */
export type LabelBasis = "per100g" | "perServing";

/** `null` means that the value is unknown. */
export type LabelValues = Record<LabelNutrient, number | null>;

/** What is known of a food before the user completes it. */
export type FoodDraft = LabelValues & {
  name: string;
  brand: string | null;
  barcode: string | null;
  basis: LabelBasis;
  portionG: number | null;
  servingName: string | null;
};

export function mapLabelNutrients<Value>(
  getValue: (nutrient: LabelNutrient) => Value,
): Record<LabelNutrient, Value> {
  return {
    protein: getValue("protein"),
    kcal: getValue("kcal"),
    carb: getValue("carb"),
    fat: getValue("fat"),
  };
}

export const EMPTY_FOOD_DRAFT: FoodDraft = {
  name: "",
  brand: null,
  barcode: null,
  basis: "per100g",
  portionG: null,
  servingName: null,
  ...mapLabelNutrients(() => null),
};

/** Values per 100 g that a field would round came from a serving, and are shown per serving again. */
export function createFoodDraft(food: WeighedFood): FoodDraft {
  const values: LabelValues = {
    protein: food.protein100,
    kcal: food.kcal100,
    carb: food.carb100,
    fat: food.fat100,
  };
  const isPerServing = Object.values(values).some(
    (value) => value !== null && roundHalfUp(value, 2) !== roundHalfUp(value, 6),
  );
  const scale = isPerServing ? food.defaultPortionG / 100 : 1;
  return {
    name: food.name,
    brand: food.brand,
    barcode: food.barcode,
    basis: isPerServing ? "perServing" : "per100g",
    portionG: food.defaultPortionG,
    servingName: food.serving?.name ?? null,
    ...mapLabelNutrients((nutrient) => values[nutrient] && values[nutrient] * scale),
  };
}
