import type { z } from "zod";
import { createRangeSchema, roundHalfUp, type NumberRange } from "./numbers";
import {
  formatKcal,
  mapNutrients,
  NUTRIENT_KEYS,
  NUTRIENTS,
  roundNutrient,
  type FoodNutrients,
  type NutrientKey,
  type Nutrients,
  type NutrientsPer100g,
  type PartialNutrients,
} from "./nutrients";

function createRanges(maxima: { g: number; kcal: number }): Record<NutrientKey, NumberRange> {
  return mapNutrients((key) => {
    const { unit } = NUTRIENTS[key];
    return { min: 0, max: maxima[unit], unit };
  });
}

export const PER_100G_RANGES = createRanges({ g: 100, kcal: 900 });

/** For what has no weight to bound it: a serving, an entry of servings or a quick add. */
export const PER_SERVING_RANGES = createRanges({ g: 1000, kcal: 10_000 });

/** The upper bound of the nutrient `key` in `grams` of any food. */
export function getMaxNutrientValue(key: NutrientKey, grams: number): number {
  return (PER_100G_RANGES[key].max * grams) / 100;
}

export const MACRO_SUM_MESSAGE = "Protein, carbs and fat add up to more than 100 g per 100 g";

/** For calories that were calculated from the macros and exceed `PER_SERVING_RANGES`. */
export function describeKcalLimit(kcal: number): string {
  return `These macros come to ${formatKcal(kcal)}. The limit is ${formatKcal(PER_SERVING_RANGES.kcal.max)}`;
}

export function sumMacros({ proteinG, carbG, fatG }: PartialNutrients): number {
  return roundHalfUp((proteinG ?? 0) + (carbG ?? 0) + (fatG ?? 0), 6);
}

type ObjectShape<Values> = {
  [Key in keyof Values]-?: undefined extends Values[Key]
    ? z.ZodOptional<z.ZodType<Exclude<Values[Key], undefined>>>
    : z.ZodType<Values[Key]>;
};

function createShape<Values>(createField: (key: NutrientKey) => [string, z.ZodType]) {
  return Object.fromEntries(NUTRIENT_KEYS.map(createField)) as ObjectShape<Values>;
}

function createFoodValueSchema(key: NutrientKey, range: NumberRange): z.ZodType {
  const schema = createRangeSchema(range);
  const schemas = { required: schema, nullable: schema.nullable(), optional: schema.nullish() };
  return schemas[NUTRIENTS[key].presence];
}

export const per100gShape = createShape<NutrientsPer100g>((key) => [
  NUTRIENTS[key].per100gKey,
  createFoodValueSchema(key, PER_100G_RANGES[key]),
]);

export const perServingShape = createShape<FoodNutrients>((key) => [
  key,
  createFoodValueSchema(key, PER_SERVING_RANGES[key]),
]);

/** The fields of an entry's totals, each validated by `createSchema(key)`. */
export function createTotalsShape(createSchema: (key: NutrientKey) => z.ZodNumber) {
  return createShape<Nutrients>((key) => {
    const schema = createSchema(key);
    return [key, NUTRIENTS[key].presence === "optional" ? schema.optional() : schema];
  });
}

export const quickTotalsShape = createTotalsShape((key) =>
  createRangeSchema(PER_SERVING_RANGES[key]).overwrite((value) => roundNutrient(key, value)),
);
