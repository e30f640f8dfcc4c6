import { z } from "zod";
import {
  FOOD_SOURCES,
  gramsSchema,
  hasWeight,
  GRAMS_RANGE,
  MAX_MEASURES,
  type Food,
  type FoodSource,
  type Nutrition,
  type ServingFood,
  type WeighedFood,
  type WeighedNutrition,
} from "./food";
import { idSchema } from "./ids";
import { convertToPer100g, getNutrientsPer100g, NUTRIENT_KEYS } from "./nutrients";
import {
  MACRO_SUM_MESSAGE,
  PER_100G_RANGES,
  per100gShape,
  perServingShape,
  sumMacros,
} from "./nutrientSchemas";
import { nameSchema } from "./text";

export const amountSchema = z.object({ quantity: z.number().positive(), unit: nameSchema });

const measureSchema = z.object({ name: nameSchema, grams: gramsSchema });
/** A pistachio or a teaspoon of herbs weighs less than the smallest portion. */
const smallMeasureSchema = measureSchema.extend({
  grams: z.number().positive().max(GRAMS_RANGE.max),
});
const perServingSchema = z.object(perServingShape);

const commonFields = {
  source: z.enum(["custom", "off", "ciqual", "usda"]),
  // Not enums, so that a later release can add values.
  origin: nameSchema.optional(),
  category: nameSchema.optional(),
  externalId: nameSchema.nullable(),
  barcode: z
    .string()
    .regex(/^\d{8,14}$/, "A barcode has 8 to 14 digits")
    .nullable(),
  brand: nameSchema.nullable(),
  servingSize: amountSchema.optional(),
};

/** A `WeighedFood` except its id and name, which an entry stores in its own fields. */
export const foodSnapshotSchema = z
  .object({
    ...commonFields,
    ...per100gShape,
    defaultPortionG: gramsSchema,
    serving: measureSchema.nullable(),
    measures: z.array(smallMeasureSchema).max(MAX_MEASURES).optional(),
    isLabelPerServing: z.boolean().optional(),
  })
  .refine((food) => sumMacros(getNutrientsPer100g(food)) <= 100, {
    error: MACRO_SUM_MESSAGE,
    path: ["protein100"],
  });

/** A `ServingFood` except its id and name. */
export const servingSnapshotSchema = z.object({ ...commonFields, perServing: perServingSchema });

/** With `perServing`, the food has no weight and its weight fields are placeholders. */
const namedFoodSchema = foodSnapshotSchema.safeExtend({
  name: nameSchema,
  perServing: perServingSchema.optional(),
});

/** A food within a saved meal. */
export const storedFoodSchema = namedFoodSchema.safeExtend({ id: idSchema });

/** The synced data of a food that the user created. With its record's id, it is a `Food`. */
export const customFoodSchema = namedFoodSchema.safeExtend({ source: z.literal("custom") });

export type CustomFood = z.infer<typeof customFoodSchema>;

type StoredSource = Pick<z.infer<typeof foodSnapshotSchema>, "source" | "origin">;

function getStoredSource(source: FoodSource): StoredSource {
  const { storedAs } = FOOD_SOURCES[source];
  return storedAs === source ? { source: storedAs } : { source: storedAs, origin: source };
}

export function encodeSource<Item extends { source: FoodSource }>({ source, ...fields }: Item) {
  return { ...fields, ...getStoredSource(source) };
}

/** Only the fields of `shape`, since `food` may be a whole record. */
function pickSnapshotFields(food: Food, shape: z.ZodRawShape): Record<string, unknown> {
  const fields: Record<string, unknown> = food;
  const snapshot: Record<string, unknown> = {};
  for (const name in shape) if (fields[name] !== undefined) snapshot[name] = fields[name];
  return Object.assign(snapshot, getStoredSource(food.source));
}

export function createFoodSnapshot(food: WeighedFood) {
  return pickSnapshotFields(food, foodSnapshotSchema.shape) as z.infer<typeof foodSnapshotSchema>;
}

export function createServingSnapshot(food: ServingFood) {
  const snapshot = pickSnapshotFields(food, servingSnapshotSchema.shape);
  return snapshot as z.infer<typeof servingSnapshotSchema>;
}

function isFoodSource(value: string): value is FoodSource {
  return Object.hasOwn(FOOD_SOURCES, value);
}

export function decodeSource<Item extends StoredSource>(storedFood: Item) {
  const { source, origin = source, ...fields } = storedFood;
  return { ...fields, source: isFoodSource(origin) ? origin : source };
}

/**
 * Release 1.0.0 requires a weight of each custom food and saved-meal item. This gives a food
 * without one the fields from which that release calculates the right nutrients per serving.
 * `hasWeight` stays false, so nothing else reads them.
 */
export function addPlaceholderWeight<Item extends Nutrition>(food: Item): Item & WeighedNutrition {
  const nutrition: Nutrition = food;
  if (hasWeight(nutrition)) return { ...food, ...nutrition };
  const { perServing } = nutrition;
  const minWeights = NUTRIENT_KEYS.map(
    (key) => ((perServing[key] ?? 0) * 100) / PER_100G_RANGES[key].max,
  );
  const grams = Math.ceil(Math.max(100, sumMacros(perServing), ...minWeights));
  const placeholder: WeighedNutrition = {
    ...convertToPer100g(perServing, grams),
    defaultPortionG: grams,
    serving: { name: "serving", grams },
  };
  return { ...food, ...placeholder };
}
