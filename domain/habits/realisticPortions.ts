import type { Measure, WeighedFood } from "../food";
import { roundHalfUp } from "../numbers";
import {
  calculatePortionNutrients,
  countServings,
  createGramsPortion,
  findPortionError,
  getDefaultPortion,
  getPortionSize,
  scalePortion,
  type Portion,
  type ServingPortion,
  type WeighedPortion,
} from "../portion";

export type PortionOption = { portion: Portion; proteinG: number; kcal: number };

/** No portion beyond the food's default one holds more than this. */
const PORTION_LIMITS = { proteinG: 75, kcal: 700, grams: 700 };

/** A realistic portion is from half to twice the usual or the default one. */
const SIZE_FACTORS = { min: 0.5, max: 2 };

/** Servings up to this size, such as eggs, scoops and slices, are counted, and at most this many. */
const SMALL_SERVING = { maxGrams: 70, maxCount: 4 };

/** Cheese, powders and bars are eaten in small amounts, whatever was logged last. */
const DENSE_FOOD = { minKcalPer100g: 300, maxGrams: 120 };

/** Larger servings that are finished once they are opened. */
const PACKAGE_NAMES = new Set(["bar", "bottle", "can", "carton", "pot", "pouch", "tin"]);

const STEP_GRAMS = { solid: 10, drink: 50 };

function listMultiples(step: number, max: number): number[] {
  const length = Math.floor(roundHalfUp(max / step, 3));
  return Array.from({ length }, (_, index) => roundHalfUp((index + 1) * step, 3));
}

function isSmallServing(serving: Measure): boolean {
  return serving.grams <= SMALL_SERVING.maxGrams && !PACKAGE_NAMES.has(serving.name);
}

function getStepGrams({ serving, category }: WeighedFood): number {
  if (serving && (isSmallServing(serving) || PACKAGE_NAMES.has(serving.name))) return serving.grams;
  return category === "milk" || category === "drink" ? STEP_GRAMS.drink : STEP_GRAMS.solid;
}

function getMaxGrams({ food, grams }: WeighedPortion): number {
  const { serving, defaultPortionG, kcal100 } = food;
  const maxGrams =
    serving && isSmallServing(serving)
      ? Math.max(serving.grams * SMALL_SERVING.maxCount, defaultPortionG)
      : Math.max(grams, defaultPortionG) * SIZE_FACTORS.max;
  return kcal100 >= DENSE_FOOD.minKcalPer100g
    ? Math.min(maxGrams, defaultPortionG * SIZE_FACTORS.max, DENSE_FOOD.maxGrams)
    : Math.min(maxGrams, PORTION_LIMITS.grams);
}

function listRoundWeights(usualPortion: WeighedPortion): Portion[] {
  const { food } = usualPortion;
  const minGrams = Math.min(usualPortion.grams, food.defaultPortionG) * SIZE_FACTORS.min;
  return listMultiples(getStepGrams(food), getMaxGrams(usualPortion))
    .filter((grams) => grams >= minGrams)
    .map((grams) => createGramsPortion(food, grams));
}

function listRoundServings(usualPortion: ServingPortion): Portion[] {
  const { food } = usualPortion;
  const step = food.source === "recipe" || !Number.isInteger(countServings(usualPortion)) ? 0.5 : 1;
  return listMultiples(step, SIZE_FACTORS.max).map((count) =>
    scalePortion(getDefaultPortion(food), count),
  );
}

/** The amounts of a food that someone who has `usualPortion` would eat, smallest first. */
export function listRealisticPortions(usualPortion: Portion): PortionOption[] {
  const defaultPortion = getDefaultPortion(usualPortion.food);
  const roundPortions =
    usualPortion.grams === null ? listRoundServings(usualPortion) : listRoundWeights(usualPortion);
  return [usualPortion, defaultPortion, ...roundPortions]
    .filter((portion) => !findPortionError(portion))
    .sort((left, right) => getPortionSize(left) - getPortionSize(right))
    .map((portion) => ({ portion, ...calculatePortionNutrients(portion) }))
    .filter(
      ({ portion, proteinG, kcal }) =>
        getPortionSize(portion) <= getPortionSize(defaultPortion) ||
        (proteinG <= PORTION_LIMITS.proteinG &&
          kcal <= PORTION_LIMITS.kcal &&
          (portion.grams ?? 0) <= PORTION_LIMITS.grams),
    );
}
