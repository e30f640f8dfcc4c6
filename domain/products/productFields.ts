import { decode as decodeHtmlEntities } from "html-entities";
import { z } from "zod";
import { roundHalfUp } from "../numbers";
import { MAX_NAME_LENGTH, nameSchema } from "../text";
import type { OtherEnergySources } from "./doubtfulNutrients";
import type { LabelValues } from "./foodDraft";

const KJ_PER_KCAL = 4.184;
const SERVING_RANGE_G = { min: 1, max: 750 };

/** In order of preference. `xx` is the service's code for a name that has no language. */
const NAME_LANGUAGES = "en xx fr de es it nl pt pl cs sk sv da nb fi hu ro el tr ru ar ja zh";
const NAME_FIELDS = [
  "product_name",
  ...NAME_LANGUAGES.split(" ").map((language) => `product_name_${language}`),
  "generic_name",
];

/** The fields to request from Open Food Facts. */
export const PRODUCT_FIELDS = [
  "code",
  ...NAME_FIELDS,
  "brands",
  "nutriments",
  "no_nutrition_data",
  "serving_quantity",
];

export const fieldsSchema = z.record(z.string(), z.unknown());
export type Fields = z.infer<typeof fieldsSchema>;

const numberSchema = z.union([
  z.number(),
  z.string().trim().min(1).transform(Number).pipe(z.number()),
]);

function readNumber(value: unknown): number | null {
  const { data } = numberSchema.safeParse(value);
  return data === undefined ? null : roundHalfUp(data, 2);
}

function readText(value: unknown): string | null {
  if (typeof value !== "string") return null;
  const text = decodeHtmlEntities(value, { scope: "strict" }).trim().slice(0, MAX_NAME_LENGTH);
  return nameSchema.safeParse(text).data ?? null;
}

function readLabelValues(nutriments: Fields, suffix: "100g" | "serving"): LabelValues {
  const readNutriment = (name: string) => readNumber(nutriments[`${name}_${suffix}`]);
  const kilojoules = readNutriment("energy-kj") ?? readNutriment("energy");
  return {
    protein: readNutriment("proteins"),
    kcal: readNutriment("energy-kcal") ?? (kilojoules && roundHalfUp(kilojoules / KJ_PER_KCAL)),
    carb: readNutriment("carbohydrates") ?? readNutriment("carbohydrates-total"),
    fat: readNutriment("fat"),
  };
}

function readServingGrams(value: unknown): number | null {
  const grams = readNumber(value) ?? 0;
  return grams >= SERVING_RANGE_G.min && grams <= SERVING_RANGE_G.max ? grams : null;
}

/** Reads a product record, in which any field may be missing or of an unexpected type. */
export function readProductFields(product: Fields) {
  const hasNutritionData = product.no_nutrition_data !== "on";
  const nutriments = hasNutritionData ? fieldsSchema.catch({}).parse(product.nutriments) : {};
  const otherSources: OtherEnergySources = {
    fibreG: readNumber(nutriments.fiber_100g) ?? 0,
    polyolsG: readNumber(nutriments.polyols_100g) ?? readNumber(nutriments.erythritol_100g) ?? 0,
    alcoholPercent: readNumber(nutriments.alcohol_100g) ?? 0,
  };
  return {
    name: NAME_FIELDS.map((field) => readText(product[field])).find(Boolean) ?? null,
    brand: readText(readText(product.brands)?.split(",")[0]),
    servingG: readServingGrams(product.serving_quantity),
    per100g: readLabelValues(nutriments, "100g"),
    perServing: readLabelValues(nutriments, "serving"),
    otherSources,
  };
}
