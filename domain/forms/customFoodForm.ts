import { z } from "zod";
import {
  createPortionFields,
  createServingNutrition,
  fitValuesToWeight,
  type Nutrition,
} from "../food";
import {
  createNumberField,
  createOptionalNumberField,
  formatFieldValue,
  parseTypedNumber,
  unwrapParseResult,
} from "../numberInput";
import {
  calculateKcalFromMacros,
  convertToPer100g,
  formatGrams,
  formatKcal,
  mapNutrients,
  NUTRIENT_KEYS,
  NUTRIENTS,
  type FoodNutrients,
  type NutrientKey,
} from "../nutrients";
import {
  describeKcalLimit,
  getMaxNutrientValue,
  MACRO_SUM_MESSAGE,
  PER_100G_RANGES,
  PER_SERVING_RANGES,
  sumMacros,
} from "../nutrientSchemas";
import { formatAmount } from "../portionLabel";
import { optionalBarcodeField } from "../products/barcode";
import { FALLBACK_PORTION_G, type FoodDraft, type LabelBasis } from "../products/foodDraft";
import { addPlaceholderWeight, type CustomFood } from "../storedFood";
import { nameSchema, textLineSchema } from "../text";
import { convertFromMetric, FOOD_WEIGHT_UNITS, type FoodUnit } from "../units";
import {
  combineServingFields,
  parseServingName,
  parseServingSize,
  type Serving,
} from "./servingFields";

const LABEL_RANGES = { per100g: PER_100G_RANGES, perServing: PER_SERVING_RANGES };

function createLabelSchema(basis: LabelBasis, portionUnit: FoodUnit) {
  const ranges = LABEL_RANGES[basis];
  return z.object({
    basis: z.literal(basis),
    name: nameSchema,
    brand: textLineSchema,
    barcode: optionalBarcodeField,
    portionUnit: z.literal(portionUnit),
    portionSize: textLineSchema.transform((text, context) =>
      unwrapParseResult(parseServingSize(text, portionUnit), context),
    ),
    servingName: textLineSchema.transform((text, context) =>
      unwrapParseResult(parseServingName(text), context),
    ),
    ...mapNutrients((key) => createOptionalNumberField(ranges[key])),
    proteinG: createNumberField(ranges.proteinG),
  });
}

function createBasisSchema(basis: LabelBasis) {
  return z.discriminatedUnion("portionUnit", [
    createLabelSchema(basis, "g"),
    createLabelSchema(basis, "oz"),
  ]);
}

/** The value that exceeds what `grams` of food can hold, and what to tell the user. */
function describeExcess(values: FoodNutrients, grams: number): [NutrientKey, string] {
  const key = NUTRIENT_KEYS.find(
    (candidate) => (values[candidate] ?? 0) > getMaxNutrientValue(candidate, grams),
  );
  if (!key || sumMacros(values) > grams) {
    return [
      "proteinG",
      `Protein, carbs and fat add up to more than the ${formatGrams(grams)} serving`,
    ];
  }
  const formatValue = NUTRIENTS[key].unit === "kcal" ? formatKcal : formatGrams;
  const maxText = formatValue(getMaxNutrientValue(key, grams));
  return [key, `${formatGrams(grams)} of food has at most ${maxText}`];
}

function createNutrition(
  basis: LabelBasis,
  values: FoodNutrients,
  { grams, servingSize }: Serving,
  context: z.RefinementCtx,
): Nutrition {
  if (basis === "per100g") {
    if (sumMacros(values) > 100) {
      context.addIssue({ code: "custom", path: ["proteinG"], message: MACRO_SUM_MESSAGE });
    }
    const portionFields = createPortionFields(grams ?? FALLBACK_PORTION_G, servingSize);
    return { ...convertToPer100g(values, 100), ...portionFields, isLabelPerServing: false };
  }
  if (grams && !fitValuesToWeight(values, grams)) {
    const [key, message] = describeExcess(values, grams);
    context.addIssue({ code: "custom", path: [key], message });
  }
  return createServingNutrition(values, { grams: grams ?? null, servingSize });
}

export const customFoodFormSchema = z
  .discriminatedUnion("basis", [createBasisSchema("per100g"), createBasisSchema("perServing")])
  .transform((label, context): CustomFood => {
    const values = {
      ...mapNutrients((key) => label[key]),
      proteinG: label.proteinG,
      kcal: label.kcal ?? calculateKcalFromMacros(label),
    };
    if (values.kcal > PER_SERVING_RANGES.kcal.max) {
      context.addIssue({ code: "custom", path: ["kcal"], message: describeKcalLimit(values.kcal) });
    }
    const serving = combineServingFields(label.portionSize, label.servingName);
    return {
      source: "custom",
      externalId: null,
      name: label.name,
      brand: label.brand || null,
      barcode: label.barcode,
      ...addPlaceholderWeight(createNutrition(label.basis, values, serving, context)),
    };
  });

export type CustomFoodValues = z.input<typeof customFoodFormSchema>;

/** The fields that together give the food's nutrients and portion. */
export const LABEL_FIELDS = [
  "basis",
  "portionUnit",
  "portionSize",
  "servingName",
  ...NUTRIENT_KEYS,
] as const;

export function formatPortionField(grams: number | null, portionUnit: FoodUnit): string {
  return formatFieldValue(grams && convertFromMetric(grams, FOOD_WEIGHT_UNITS[portionUnit]));
}

/** The portion is in `foodUnit`, unless rounding would change it: a 60 g bar stays in grams. */
export function getCustomFoodValues(draft: FoodDraft, foodUnit: FoodUnit): CustomFoodValues {
  const servingName = draft.servingSize
    ? formatAmount(draft.servingSize).replace(/^1 (× )?/, "")
    : "";
  // A name such as "330 ml" states the size, which a second field could only contradict.
  const portionG =
    parseServingName(servingName).value?.grams === draft.portionG ? null : draft.portionG;
  const shownG = parseServingSize(formatPortionField(portionG, foodUnit), foodUnit).value?.grams;
  const portionUnit = (shownG ?? null) === portionG ? foodUnit : "g";
  return {
    basis: draft.basis,
    name: draft.name,
    brand: draft.brand ?? "",
    barcode: draft.barcode ?? "",
    portionUnit,
    portionSize: formatPortionField(portionG, portionUnit),
    servingName,
    ...mapNutrients((key) => formatFieldValue(draft.values[key])),
  };
}

/**
 * The form after a change to `basis`. A food that came with values stays the same food, so all its
 * values are converted; that needs the serving's weight, and gives `null` without it. The values of
 * a new food all stay as typed: the user is saying which column of the label they came from.
 */
export function changeLabelBasis(
  values: CustomFoodValues,
  draft: FoodDraft,
  basis: LabelBasis,
): CustomFoodValues | null {
  const isNewFood = NUTRIENT_KEYS.every((key) => draft.values[key] === null);
  if (isNewFood || basis === values.basis) return { ...values, basis };

  const size = parseServingSize(values.portionSize, values.portionUnit).value;
  if (!size) return null;
  const { grams } = combineServingFields(size, parseServingName(values.servingName).value ?? {});
  if (!grams) {
    if (basis === "per100g") return null;
    return { ...values, basis, portionUnit: "g", portionSize: String(FALLBACK_PORTION_G) };
  }

  const factor = basis === "perServing" ? grams / 100 : 100 / grams;
  function convertText(key: NutrientKey): string {
    // Text that still rounds the draft's value returns to that value, so switching back does not drift.
    const draftValue = draft.values[key];
    if (
      basis === draft.basis &&
      values[key] === formatFieldValue(draftValue && draftValue / factor)
    ) {
      return formatFieldValue(draftValue);
    }
    const { value } = parseTypedNumber(values[key], {
      min: 0,
      max: Infinity,
      unit: NUTRIENTS[key].unit,
    });
    return value === undefined ? values[key] : formatFieldValue(value * factor);
  }
  return { ...values, basis, ...mapNutrients(convertText) };
}

/** The portion field after a change to `portionUnit`: converted if from `draft`, kept if typed. */
export function convertPortionSize(
  values: CustomFoodValues,
  draft: FoodDraft,
  portionUnit: FoodUnit,
): string {
  const isTyped = values.portionSize !== formatPortionField(draft.portionG, values.portionUnit);
  return isTyped ? values.portionSize : formatPortionField(draft.portionG, portionUnit);
}
