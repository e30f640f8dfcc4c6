import { GRAMS_RANGE, type WeighedFood } from "../food";
import type { NumberParseResult } from "../numberInput";
import { describeRange, formatNumber, roundHalfUp } from "../numbers";
import { createGramsPortion, type Portion } from "../portion";
import {
  BULK_UNITS,
  findUnit,
  GRAMS_PER_UNIT,
  MILLILITRES_PER_UNIT,
  PORTION_UNITS,
} from "./amountUnits";
import type { QueryAmount } from "./foodQuery";

type Measures = Record<string, number>;

/** With an `error`, which is text for the user, `grams` is the fallback. */
export type QueryGrams = { grams: number; error: string | null };

type FoodWeights = { gramsByUnit: Map<string, number>; portionG: number; pieceG?: number };

const KITCHEN_VOLUME_UNITS = ["cup", "tbsp", "tsp"];

// Bounds for reading a number that has no unit.
const MAX_PORTION_COUNT = 4;
const MAX_LARGE_PIECE_COUNT = 12;
const MAX_SMALL_PIECES_TOTAL_G = 750;
const MIN_EVIDENT_GRAMS = 20;
const MIN_SHARE_OF_PORTION = 1 / 3;

function collectWeights(food: WeighedFood, measures: Measures): FoodWeights {
  const namedWeights = Object.entries(measures);
  if (food.serving) namedWeights.push([food.serving.name, food.serving.grams]);
  const gramsByUnit = new Map(namedWeights.map(([name, grams]) => [findUnit(name) ?? name, grams]));
  const pieceG =
    gramsByUnit.get("piece") ?? [...gramsByUnit].find(([unit]) => !BULK_UNITS.has(unit))?.[1];
  return { gramsByUnit, portionG: food.defaultPortionG, pieceG };
}

function findDensity({ gramsByUnit }: FoodWeights): number | undefined {
  for (const [unit, grams] of gramsByUnit) {
    const millilitres = MILLILITRES_PER_UNIT.get(unit);
    if (millilitres) return grams / millilitres;
  }
  return undefined;
}

function findUnitGrams(unit: string, weights: FoodWeights): number | undefined {
  const knownGrams = GRAMS_PER_UNIT.get(unit) ?? weights.gramsByUnit.get(unit);
  if (knownGrams) return knownGrams;
  if (PORTION_UNITS.has(unit)) return weights.portionG;
  if (unit === "piece") return weights.pieceG;

  const millilitres = MILLILITRES_PER_UNIT.get(unit);
  // Millilitres imply a liquid, close to 1 g/ml. A cup or spoon could hold anything.
  const density = findDensity(weights) ?? (KITCHEN_VOLUME_UNITS.includes(unit) ? undefined : 1);
  return millilitres && density ? millilitres * density : undefined;
}

function classifyNumber(
  { quantity, precedesPlural }: Extract<QueryAmount, { kind: "number" }>,
  { pieceG, portionG }: FoodWeights,
): "count" | "grams" | "ambiguous" {
  if (quantity <= MAX_PORTION_COUNT) return "count";
  const canBeCount =
    pieceG !== undefined &&
    (quantity <= MAX_LARGE_PIECE_COUNT || quantity * pieceG <= MAX_SMALL_PIECES_TOTAL_G);
  if (canBeCount && precedesPlural) return "count";
  if (quantity >= MIN_EVIDENT_GRAMS) return "grams";
  const canBeGrams = !precedesPlural && quantity >= portionG * MIN_SHARE_OF_PORTION;
  if (canBeCount === canBeGrams) return "ambiguous";
  return canBeCount ? "count" : "grams";
}

function convertToGrams(
  amount: QueryAmount,
  food: WeighedFood,
  measures: Measures,
): NumberParseResult {
  const weights = collectWeights(food, measures);
  if (amount.kind === "measure") {
    const unitGrams = findUnitGrams(amount.unit, weights);
    return unitGrams
      ? { value: amount.quantity * unitGrams }
      : { error: `“${food.name}” has no ${amount.unit} size. Type its weight, such as 50 g` };
  }
  const pieceG =
    amount.nouns.map((noun) => weights.gramsByUnit.get(noun)).find(Boolean) ?? weights.pieceG;
  switch (amount.kind === "count" ? "count" : classifyNumber(amount, { ...weights, pieceG })) {
    case "count":
      return {
        value: amount.quantity * (pieceG ?? food.serving?.grams ?? weights.portionG),
      };
    case "grams":
      return { value: amount.quantity };
    case "ambiguous": {
      const number = formatNumber(amount.quantity, 2);
      return { error: `“${number}” could be grams or servings. Type ${number} g or x${number}` };
    }
  }
}

/**
 * The grams of `food` that `amount` stands for, or `fallbackGrams` when there is no amount or it
 * cannot apply. `measures` adds household measures beyond `food.serving`.
 */
export function resolveQueryGrams(
  amount: QueryAmount | null,
  food: WeighedFood,
  fallbackGrams: number,
  measures: Measures = {},
): QueryGrams {
  if (!amount) return { grams: fallbackGrams, error: null };
  const result = convertToGrams(amount, food, measures);
  if (result.error !== undefined) return { grams: fallbackGrams, error: result.error };
  const grams = roundHalfUp(result.value, 1);
  return grams >= GRAMS_RANGE.min && grams <= GRAMS_RANGE.max
    ? { grams, error: null }
    : { grams: fallbackGrams, error: describeRange(GRAMS_RANGE) };
}

/** As `resolveQueryGrams`, with `usualPortion` as the fallback. */
export function resolveQueryPortion(
  amount: QueryAmount | null,
  usualPortion: Portion,
  measures?: Measures,
): { portion: Portion; error: string | null } {
  if (!amount) return { portion: usualPortion, error: null };
  if (usualPortion.grams === null) {
    return { portion: usualPortion, error: `“${usualPortion.food.name}” is logged in servings` };
  }
  const { food } = usualPortion;
  const { grams, error } = resolveQueryGrams(amount, food, usualPortion.grams, measures);
  return { portion: createGramsPortion(food, grams), error };
}
