import { z } from "zod";
import { fitValuesToWeight, GRAMS_RANGE } from "../food";
import { isInRange, roundHalfUp } from "../numbers";
import { mapNutrients, NUTRIENTS, type NutrientKey } from "../nutrients";
import { PER_100G_RANGES } from "../nutrientSchemas";
import type { OtherEnergySources } from "../plausibility";
import { normalizeUnitName } from "../unitNames";
import { GRAMS_PER_UNIT, KJ_PER_KCAL, MILLILITRES_PER_UNIT } from "../units";
import { scaleLabelValues, type LabelBasis, type LabelValues } from "./foodDraft";

/** Open Food Facts' names for each nutrient, in order of preference. */
const NUTRIENT_NAMES: Record<NutrientKey, string[]> = {
  proteinG: ["proteins"],
  kcal: ["energy-kcal"],
  carbG: ["carbohydrates", "carbohydrates-total"],
  fatG: ["fat"],
  fibreG: ["fiber"],
};

export const fieldsSchema = z.record(z.string(), z.unknown());
export type Fields = z.infer<typeof fieldsSchema>;

const numberSchema = z.union([
  z.number(),
  z.string().trim().min(1).transform(Number).pipe(z.number()),
]);

export function readNumber(value: unknown): number | null {
  const { data } = numberSchema.safeParse(value);
  return data === undefined ? null : roundHalfUp(data, 2);
}

/** One column of a label, in the schema of API 3.5. */
const inputSetSchema = z.object({
  preparation: z.literal("as_sold"),
  // An estimate is calculated from the ingredient list.
  source: z
    .unknown()
    .refine((source) => source !== "estimate")
    .optional(),
  per: z.string(),
  per_quantity: z.unknown().optional(),
  per_unit: z.string().catch("g"),
  nutrients: fieldsSchema,
});

const setNutrientSchema = z.object({ value: z.unknown(), unit: z.string().catch("") });

const nutritionSchema = z.object({
  input_sets: z.array(z.unknown()),
  no_nutrition_data_on_packaging: z.unknown().optional(),
});

const GRAMS_PER_BASIS = new Map([
  ["100g", 100],
  ["100ml", 100],
  ["1kg", 1000],
  ["1l", 1000],
]);

type LabelColumn = {
  /** The weight that the values are for. `null` for a serving of unknown weight. */
  grams: number | null;
  /** The value of the nutrient that the service calls `name`, with any weight in grams. */
  readValue(name: string): number | null;
};

function createSetColumn(set: z.infer<typeof inputSetSchema>): LabelColumn {
  const unit = normalizeUnitName(set.per_unit);
  const unitGrams = GRAMS_PER_UNIT.get(unit) ?? MILLILITRES_PER_UNIT.get(unit) ?? 0;
  const servingG = (readNumber(set.per_quantity) ?? 0) * unitGrams;
  return {
    grams: GRAMS_PER_BASIS.get(set.per) ?? (isInRange(servingG, GRAMS_RANGE) ? servingG : null),
    readValue(name) {
      const { data: nutrient } = setNutrientSchema.safeParse(set.nutrients[name]);
      const value = readNumber(nutrient?.value);
      return value && value * (GRAMS_PER_UNIT.get(nutrient?.unit ?? "") ?? 1);
    },
  };
}

/** The as-sold columns of either schema, in the service's order of trust. */
function listColumns(product: Fields): LabelColumn[] {
  const { data: nutrition } = nutritionSchema.safeParse(product.nutrition);
  if (product.no_nutrition_data === "on" || nutrition?.no_nutrition_data_on_packaging) return [];
  const inputSets = nutrition?.input_sets.flatMap(
    (set) => inputSetSchema.safeParse(set).data ?? [],
  );
  const nutriments = fieldsSchema.catch({}).parse(product.nutriments);
  return [
    ...(inputSets ?? []).map(createSetColumn),
    { grams: 100, readValue: (name) => readNumber(nutriments[`${name}_100g`]) },
    { grams: null, readValue: (name) => readNumber(nutriments[`${name}_serving`]) },
  ];
}

function readValues({ readValue }: LabelColumn): LabelValues {
  const values = mapNutrients(
    (key) => NUTRIENT_NAMES[key].map(readValue).find((value) => value !== null) ?? null,
  );
  const kilojoules = readValue("energy-kj") ?? readValue("energy");
  return { ...values, kcal: values.kcal ?? (kilojoules && roundHalfUp(kilojoules / KJ_PER_KCAL)) };
}

/** A column with protein and energy outranks one with less. A known weight breaks the tie. */
function rankColumn(column: LabelColumn): number {
  const { proteinG, kcal } = readValues(column);
  return 2 * [proteinG, kcal].filter((value) => value !== null).length + (column.grams ? 1 : 0);
}

function convertColumnTo100g(values: LabelValues, grams: number): LabelValues {
  const fittedValues = grams === 100 ? values : (fitValuesToWeight(values, grams) ?? values);
  const per100g = scaleLabelValues(fittedValues, 100 / grams);
  return mapNutrients((key) => {
    const value = per100g[key] && roundHalfUp(per100g[key], 8);
    // A product stays loggable without an optional nutrient.
    const isDropped =
      NUTRIENTS[key].presence === "optional" && !isInRange(value ?? 0, PER_100G_RANGES[key]);
    return isDropped ? null : value;
  });
}

const EMPTY_COLUMN: LabelColumn = { grams: 100, readValue: () => null };

type ProductNutrition = {
  basis: LabelBasis;
  values: LabelValues;
  otherSources: OtherEnergySources;
};

/** The product's values as sold, never as prepared: per 100 g wherever a weight is known. */
export function readProductNutrition(product: Fields): ProductNutrition {
  const [column = EMPTY_COLUMN] = listColumns(product).sort(
    (left, right) => rankColumn(right) - rankColumn(left),
  );
  const { grams, readValue } = column;
  const values = readValues(column);
  const polyolsG = readValue("polyols") ?? readValue("erythritol") ?? 0;
  return {
    basis: grams ? "per100g" : "perServing",
    values: grams ? convertColumnTo100g(values, grams) : values,
    otherSources: {
      polyolsG: (polyolsG * 100) / (grams ?? 100),
      alcoholPercent: readValue("alcohol") ?? 0,
    },
  };
}
