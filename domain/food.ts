import { z } from "zod";
import { idSchema } from "./ids";
import { createRangeSchema, roundHalfUp, type NumberRange } from "./numbers";
import type { NutrientsPer100g } from "./nutrients";
import { nameSchema } from "./text";

export const GRAMS_RANGE: NumberRange = { min: 1, max: 5000, unit: "g" };
export const MACRO_PER_100G_RANGE: NumberRange = { min: 0, max: 100, unit: "g" };
export const KCAL_PER_100G_RANGE: NumberRange = { min: 0, max: 900, unit: "kcal" };

export const MACRO_SUM_MESSAGE = "Protein, carbs and fat add up to more than 100 g per 100 g";

export const gramsSchema = createRangeSchema(GRAMS_RANGE);
const macroPer100gSchema = createRangeSchema(MACRO_PER_100G_RANGE);

export function hasPossibleMacroSum(food: Omit<NutrientsPer100g, "kcal100">): boolean {
  const macroSum = food.protein100 + (food.carb100 ?? 0) + (food.fat100 ?? 0);
  return roundHalfUp(macroSum, 6) <= MACRO_PER_100G_RANGE.max;
}

/** Everything about a food except its id and name, which an entry stores in its own fields. */
export const foodSnapshotSchema = z
  .object({
    source: z.enum(["custom", "off", "ciqual", "usda"]),
    externalId: nameSchema.nullable(),
    barcode: z
      .string()
      .regex(/^\d{8,14}$/, "A barcode has 8 to 14 digits")
      .nullable(),
    brand: nameSchema.nullable(),
    kcal100: createRangeSchema(KCAL_PER_100G_RANGE),
    protein100: macroPer100gSchema,
    carb100: macroPer100gSchema.nullable(),
    fat100: macroPer100gSchema.nullable(),
    defaultPortionG: gramsSchema,
    /** One named serving, with a singular noun: `{ name: "egg", grams: 50 }`. */
    serving: z.object({ name: nameSchema, grams: gramsSchema }).nullable(),
  })
  .refine(hasPossibleMacroSum, { error: MACRO_SUM_MESSAGE, path: ["protein100"] });

export const foodSchema = foodSnapshotSchema.safeExtend({ id: idSchema, name: nameSchema });

/** The synced data of a food that the user created. */
export const customFoodSchema = foodSnapshotSchema.safeExtend({
  source: z.literal("custom"),
  name: nameSchema,
});

export type Food = z.infer<typeof foodSchema>;
export type CustomFood = z.infer<typeof customFoodSchema>;

/** An amount of a food. */
export type Portion = { food: Food; grams: number };
