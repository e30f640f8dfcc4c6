import {
  getStatedNutrients,
  GRAMS_RANGE,
  hasWeight,
  type Amount,
  type Food,
  type Measure,
  type ServingFood,
  type WeighedFood,
} from "./food";
import { describeRange, isInRange, roundHalfUp, type NumberRange } from "./numbers";
import {
  calculateNutrients,
  mapNutrients,
  NUTRIENT_KEYS,
  scaleNutrients,
  sumNutrients,
  type Nutrients,
  type PartialNutrients,
} from "./nutrients";
import { PER_SERVING_RANGES } from "./nutrientSchemas";
import { inflectUnit } from "./unitNames";
import { convertRange, GRAMS_PER_UNIT, MILLILITRES_PER_UNIT } from "./units";

export type WeighedPortion = {
  food: WeighedFood;
  quantity: number;
  /** `null` for a weight that nobody typed: `quantity` is grams, shown in the user's food unit. */
  unit: string | null;
  grams: number;
};

export type ServingPortion = Amount & { food: ServingFood; grams: null };

/** An amount of a food, in the unit that it is logged in. */
export type Portion = WeighedPortion | ServingPortion;

export const SERVING_UNIT = "serving";

const SERVING_COUNT_RANGE = { min: 0.01, max: 50 };

/** The food's household measures, the usual one first. */
export function listMeasures({ servingSize, defaultPortionG, serving, measures }: WeighedFood) {
  const labelMeasure = servingSize && {
    name: servingSize.unit,
    grams: defaultPortionG / servingSize.quantity,
  };
  const distinctMeasures: Measure[] = [];
  for (const measure of [labelMeasure, serving, ...(measures ?? [])]) {
    if (!measure || distinctMeasures.some(({ name }) => name === measure.name)) continue;
    distinctMeasures.push(measure);
  }
  return distinctMeasures;
}

/** Grams per millilitre, from the first volume among `measures`. */
function findDensity(measures: Measure[]): number | undefined {
  for (const [unit, millilitres] of MILLILITRES_PER_UNIT) {
    const measure = measures.find(({ name }) => name === unit);
    if (measure) return measure.grams / millilitres;
  }
  return undefined;
}

/** The weight of one `unit` of `food`: a weight, a measure, a serving, or a volume by density. */
export function findUnitGrams(food: Food, unit: string): number | undefined {
  if (!hasWeight(food)) return undefined;
  const measures = listMeasures(food);
  const grams = GRAMS_PER_UNIT.get(unit) ?? measures.find(({ name }) => name === unit)?.grams;
  if (grams) return grams;
  if (unit === SERVING_UNIT) return food.defaultPortionG;

  const millilitres = MILLILITRES_PER_UNIT.get(unit);
  const density = findDensity(measures);
  return millilitres && density ? millilitres * density : undefined;
}

function findUnitServings({ servingSize }: ServingFood, unit: string): number | undefined {
  if (unit === servingSize?.unit) return 1 / servingSize.quantity;
  return unit === SERVING_UNIT ? 1 : undefined;
}

export function countServings({ food, quantity, unit }: ServingPortion): number {
  return roundHalfUp(quantity * (findUnitServings(food, unit) ?? 1), 5);
}

/** Compares portions of one food, whatever their units: grams, or else servings. */
export function getPortionSize(portion: Portion): number {
  return portion.grams === null ? countServings(portion) : portion.grams;
}

/** The `getPortionSize` of one `unit` of `food`. */
export function findUnitSize(food: Food, unit: string): number | undefined {
  return hasWeight(food) ? findUnitGrams(food, unit) : findUnitServings(food, unit);
}

/** `null` if `food` has no such unit. `unitGrams` supplies the weight of one that it lacks. */
export function createPortion(
  food: Food,
  { quantity, unit }: Amount,
  unitGrams = findUnitGrams(food, unit),
): Portion | null {
  if (!hasWeight(food)) {
    return findUnitServings(food, unit) ? { food, quantity, unit, grams: null } : null;
  }
  return unitGrams ? { food, quantity, unit, grams: roundHalfUp(quantity * unitGrams, 3) } : null;
}

/** `grams` of `food`, as a count if it is the label's serving or whole or half usual measures. */
export function createGramsPortion(food: WeighedFood, grams: number): WeighedPortion {
  const { serving, servingSize } = food;
  if (servingSize && grams === food.defaultPortionG) return { food, ...servingSize, grams };
  const measureCount = serving ? roundHalfUp(grams / serving.grams, 2) : 0;
  return serving && measureCount > 0 && Number.isInteger(measureCount * 2)
    ? { food, quantity: measureCount, unit: serving.name, grams }
    : { food, quantity: grams, unit: null, grams };
}

/** A portion from a record, which has no `amount` if no unit was chosen. */
export function restoreWeighedPortion(food: WeighedFood, grams: number, amount?: Amount): Portion {
  return amount ? { food, ...amount, grams } : createGramsPortion(food, grams);
}

export function getDefaultPortion(food: Food): Portion {
  if (hasWeight(food)) return createGramsPortion(food, food.defaultPortionG);
  return { food, ...(food.servingSize ?? { quantity: 1, unit: SERVING_UNIT }), grams: null };
}

/** `factor` times `portion`, in the same unit. `findPortionError` checks the result's range. */
export function scalePortion<Item extends Portion>(portion: Item, factor: number): Item {
  const quantity = roundHalfUp(portion.quantity * factor, 6);
  return { ...portion, quantity, grams: portion.grams && roundHalfUp(portion.grams * factor, 3) };
}

/** The same amount of another version of the food: one bar stays one bar, whatever it weighs now. */
export function replacePortionFood(portion: Portion, food: Food): Portion {
  if (food === portion.food) return portion;
  const { quantity, unit, grams } = portion;
  const sameAmount = unit === null ? null : createPortion(food, { quantity, unit });
  if (sameAmount) return sameAmount;
  if (grams !== null && hasWeight(food)) return { food, quantity, unit, grams };

  const servingCount =
    portion.grams === null ? countServings(portion) : portion.grams / portion.food.defaultPortionG;
  return scalePortion(getDefaultPortion(food), servingCount);
}

/** What to offer of `food` after `lastPortion`. A default portion follows the user's correction. */
export function repeatPortion(lastPortion: Portion, food: Food): Portion {
  const { unit, grams, food: lastFood } = lastPortion;
  const wasDefault = unit === null && grams === getDefaultPortion(lastFood).grams;
  return wasDefault && food.source === "custom"
    ? getDefaultPortion(food)
    : replacePortionFood(lastPortion, food);
}

function getServingCountRange({ perServing }: ServingFood): NumberRange {
  const maxCounts = NUTRIENT_KEYS.map(
    (key) => PER_SERVING_RANGES[key].max / (perServing[key] ?? 0),
  );
  const max = Math.min(SERVING_COUNT_RANGE.max, ...maxCounts);
  return { min: SERVING_COUNT_RANGE.min, max, unit: "" };
}

/** Why an entry cannot hold `portion`, in the user's words and the portion's unit, or `null`. */
export function findPortionError(portion: Portion): string | null {
  const size = getPortionSize(portion);
  const range = portion.grams === null ? getServingCountRange(portion.food) : GRAMS_RANGE;
  if (isInRange(size, range)) return null;

  const unit = portion.unit ?? "g";
  const unitSize = findUnitSize(portion.food, unit) ?? size / portion.quantity;
  if (!(unitSize > 0)) return "Enter an amount above 0";
  return describeRange(
    convertRange(range, { label: inflectUnit(unit, 2), metricPerUnit: unitSize }),
  );
}

export function calculatePortionNutrients(portion: Portion): Nutrients {
  return portion.grams === null
    ? scaleNutrients(portion.food.perServing, countServings(portion))
    : calculateNutrients(portion.food, portion.grams);
}

/** What logging each of `portions` would add to the day. */
export function sumPortions(portions: Portion[]): Nutrients {
  return sumNutrients(portions.map(calculatePortionNutrients));
}

/** Like `calculatePortionNutrients`, but `null` for what the food does not state. */
export function calculateKnownNutrients(portion: Portion): PartialNutrients {
  const statedValues = getStatedNutrients(portion.food);
  const nutrients = calculatePortionNutrients(portion);
  return mapNutrients((key) => (statedValues[key] === null ? null : nutrients[key]));
}
