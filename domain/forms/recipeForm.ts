import { z } from "zod";
import { fitValuesToWeight } from "../food";
import { createOptionalNumberField, formatFieldValue } from "../numberInput";
import { NUTRIENT_KEYS, type Nutrients } from "../nutrients";
import { PER_SERVING_RANGES } from "../nutrientSchemas";
import { isRecipe, type RecipeYield } from "../recipe";
import { COOKED_GRAMS_RANGE, SERVING_COUNT_RANGE } from "../savedMeal";
import {
  convertFromMetric,
  convertRange,
  convertToMetric,
  FOOD_WEIGHT_UNITS,
  type FoodUnit,
} from "../units";

export type YieldFormValues = { cookedWeight: string; servingCount: string };

export function getYieldFormValues(
  { cookedGrams, servingCount }: RecipeYield,
  foodUnit: FoodUnit,
): YieldFormValues {
  const cookedWeight = cookedGrams && convertFromMetric(cookedGrams, FOOD_WEIGHT_UNITS[foodUnit]);
  return {
    cookedWeight: formatFieldValue(cookedWeight ?? null, foodUnit === "g" ? 0 : 1),
    servingCount: formatFieldValue(servingCount ?? null),
  };
}

/**
 * The form schema of what a recipe makes, given the `totals` of its ingredients. A weight whose text
 * is unchanged keeps its exact value from `storedYield`.
 */
export function createYieldFormSchema(
  totals: Nutrients,
  foodUnit: FoodUnit,
  storedYield: RecipeYield,
) {
  const unit = FOOD_WEIGHT_UNITS[foodUnit];
  const storedWeight = Number(getYieldFormValues(storedYield, foodUnit).cookedWeight);
  const convertToGrams = (weight: number) =>
    weight === storedWeight ? storedYield.cookedGrams : convertToMetric(weight, unit);

  return z
    .object({
      // Whole grams, so that "2,500" is not ambiguous.
      cookedWeight: createOptionalNumberField({
        ...convertRange(COOKED_GRAMS_RANGE, unit),
        isInteger: foodUnit === "g",
      }),
      servingCount: createOptionalNumberField(SERVING_COUNT_RANGE),
    })
    .transform((values, context): RecipeYield => {
      const cookedGrams = values.cookedWeight ? convertToGrams(values.cookedWeight) : undefined;
      const servingCount = values.servingCount ?? undefined;
      const addIssue = (field: keyof YieldFormValues, message: string) =>
        context.addIssue({ code: "custom", path: [field], message });
      const isServingTooLarge = NUTRIENT_KEYS.some(
        (key) => (totals[key] ?? 0) / (servingCount ?? 1) > PER_SERVING_RANGES[key].max,
      );

      if (!isRecipe({ cookedGrams, servingCount })) {
        addIssue("cookedWeight", "Enter a weight, servings or both");
      } else if (cookedGrams && !fitValuesToWeight(totals, cookedGrams)) {
        addIssue("cookedWeight", "Too light for these ingredients. Weigh the whole dish");
      } else if (!cookedGrams && isServingTooLarge) {
        addIssue("servingCount", "Too few for this much food");
      }
      return { cookedGrams, servingCount };
    });
}
