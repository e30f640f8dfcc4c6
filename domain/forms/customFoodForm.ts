import pluralize from "pluralize";
import { z } from "zod";
import { GRAMS_RANGE } from "../food";
import {
  MACRO_SUM_MESSAGE,
  PER_100G_RANGES,
  PER_SERVING_RANGES,
  sumMacros,
} from "../nutrientSchemas";
import type { CustomFood } from "../storedFood";
import { createNumberField, createOptionalNumberField, formatFieldValue } from "../numberInput";
import { roundHalfUp } from "../numbers";
import { calculateKcalFromMacros, formatGrams, formatKcal } from "../nutrients";
import { optionalBarcodeField } from "../products/barcode";
import {
  FALLBACK_PORTION_G,
  mapLabelNutrients,
  type FoodDraft,
  type LabelBasis,
} from "../products/foodDraft";
import { nameSchema, textLineSchema } from "../text";
import {
  convertFromMetric,
  convertRange,
  convertToMetric,
  FOOD_WEIGHT_UNITS,
  type FoodUnit,
} from "../units";

const LABEL_RANGES = {
  per100g: { kcal: PER_100G_RANGES.kcal, macro: PER_100G_RANGES.proteinG },
  perServing: { kcal: PER_SERVING_RANGES.kcal, macro: PER_SERVING_RANGES.proteinG },
};

function createPortionField(portionUnit: FoodUnit, isRequired: boolean) {
  const unit = FOOD_WEIGHT_UNITS[portionUnit];
  const createField = isRequired ? createNumberField : createOptionalNumberField;
  return createField(convertRange(GRAMS_RANGE, unit)).transform(
    (size) => size && convertToMetric(size, unit),
  );
}

/** The grams of a valid, non-blank portion field. */
function parsePortionGrams(portionSize: string, portionUnit: FoodUnit): number | null {
  return createPortionField(portionUnit, true).safeParse(portionSize).data ?? null;
}

export function formatPortionSize(grams: number | null, portionUnit: FoodUnit): string {
  return formatFieldValue(grams && convertFromMetric(grams, FOOD_WEIGHT_UNITS[portionUnit]));
}

function createLabelSchema(basis: LabelBasis, portionUnit: FoodUnit) {
  const ranges = LABEL_RANGES[basis];
  return z.object({
    basis: z.literal(basis),
    name: nameSchema,
    brand: textLineSchema,
    barcode: optionalBarcodeField,
    portionUnit: z.literal(portionUnit),
    portionSize: createPortionField(portionUnit, basis === "perServing"),
    servingName: textLineSchema
      .overwrite((text) => text.replace(/^1 /, ""))
      .regex(/^(?!\d)/, "Name one portion, such as bar or scoop"),
    protein: createNumberField(ranges.macro),
    kcal: createOptionalNumberField(ranges.kcal),
    carb: createOptionalNumberField(ranges.macro),
    fat: createOptionalNumberField(ranges.macro),
  });
}

function createBasisSchema(basis: LabelBasis) {
  return z.discriminatedUnion("portionUnit", [
    createLabelSchema(basis, "g"),
    createLabelSchema(basis, "oz"),
  ]);
}

export const customFoodFormSchema = z
  .discriminatedUnion("basis", [createBasisSchema("per100g"), createBasisSchema("perServing")])
  .transform((label, context): CustomFood => {
    const { basis, protein, carb, fat } = label;
    const portionG = label.portionSize ?? FALLBACK_PORTION_G;
    const basisG = basis === "perServing" ? portionG : 100;
    const convertTo100g = (value: number) => roundHalfUp((value * 100) / basisG, 8);

    const macros = {
      protein100: convertTo100g(protein),
      carb100: carb && convertTo100g(carb),
      fat100: fat && convertTo100g(fat),
    };
    const kcal100 =
      label.kcal === null
        ? calculateKcalFromMacros({
            proteinG: macros.protein100,
            carbG: macros.carb100 ?? 0,
            fatG: macros.fat100 ?? 0,
          })
        : convertTo100g(label.kcal);

    if (sumMacros({ proteinG: protein, carbG: carb, fatG: fat }) > basisG) {
      const message =
        basis === "per100g"
          ? MACRO_SUM_MESSAGE
          : `Protein, carbs and fat add up to more than the ${formatGrams(basisG)} serving`;
      context.addIssue({ code: "custom", path: ["protein"], message });
    } else if (kcal100 > PER_100G_RANGES.kcal.max) {
      const maxKcal = Math.floor((PER_100G_RANGES.kcal.max * basisG) / 100);
      const message = `${formatGrams(basisG)} of food has at most ${formatKcal(maxKcal)}`;
      context.addIssue({ code: "custom", path: ["kcal"], message });
    }

    return {
      source: "custom",
      externalId: null,
      name: label.name,
      brand: label.brand || null,
      barcode: label.barcode,
      kcal100,
      ...macros,
      defaultPortionG: portionG,
      serving: label.servingName
        ? { name: pluralize.singular(label.servingName), grams: portionG }
        : null,
    };
  });

export type CustomFoodValues = z.input<typeof customFoodFormSchema>;

/** The portion is in `foodUnit`, unless rounding would change it: a 60 g bar stays in grams. */
export function getCustomFoodValues(draft: FoodDraft, foodUnit: FoodUnit): CustomFoodValues {
  const isExact =
    parsePortionGrams(formatPortionSize(draft.portionG, foodUnit), foodUnit) === draft.portionG;
  const portionUnit = isExact ? foodUnit : "g";
  return {
    basis: draft.basis,
    name: draft.name,
    brand: draft.brand ?? "",
    barcode: draft.barcode ?? "",
    portionUnit,
    portionSize: formatPortionSize(draft.portionG, portionUnit),
    servingName: draft.servingName ?? "",
    ...mapLabelNutrients((nutrient) => formatFieldValue(draft[nutrient])),
  };
}

/**
 * The nutrient fields after a change to `basis`. A value that came from `draft` is converted, so
 * that the food stays the same. A typed value is kept: it was read off the label in that basis.
 */
export function convertLabelValues(values: CustomFoodValues, draft: FoodDraft, basis: LabelBasis) {
  const portionG = parsePortionGrams(values.portionSize, values.portionUnit);

  function formatDraftValue(value: number | null, targetBasis: LabelBasis): string {
    if (value === null || targetBasis === draft.basis) return formatFieldValue(value);
    if (portionG === null) return "";
    return formatFieldValue(value * (targetBasis === "per100g" ? 100 / portionG : portionG / 100));
  }

  return mapLabelNutrients((nutrient) => {
    const isTyped = values[nutrient] !== formatDraftValue(draft[nutrient], values.basis);
    return isTyped ? values[nutrient] : formatDraftValue(draft[nutrient], basis);
  });
}

/** The portion field after a change to `portionUnit`: converted if from `draft`, kept if typed. */
export function convertPortionSize(
  values: CustomFoodValues,
  draft: FoodDraft,
  portionUnit: FoodUnit,
): string {
  const isTyped = values.portionSize !== formatPortionSize(draft.portionG, values.portionUnit);
  return isTyped ? values.portionSize : formatPortionSize(draft.portionG, portionUnit);
}
