import type { WeighedFood } from "../food";
import { isDrinkCategory } from "../foodCategory";
import { findUnitGrams, listMeasures, SERVING_UNIT } from "../portion";
import { CONTAINER_MILLILITRES, type Region } from "../search/region";
import { convertToTerm } from "../search/terms";
import { GRAMS_PER_UNIT, LIQUID_UNITS, MILLILITRES_PER_UNIT } from "../units";
import {
  BULK_UNITS,
  findUnit,
  isAbsoluteUnit,
  PIECE_NOUNS,
  SIZE_FACTORS,
  type Size,
} from "./amountUnits";
import { parseList, parseSet } from "./wordLists";

/** The weight of one `unit` of a food. It `isEstimated` unless the food or a standard gives it. */
export type UnitWeight = { unit: string; grams: number; isEstimated: boolean };

const PACKAGE_UNITS = parseList("bag, packet, package, pouch");

/** Words of a measure's name that people leave unsaid: a "large drink" is "a large cola". */
const IMPLIED_MEASURE_WORDS = parseSet("of, size, drink, individual, fast, food, serving, 100");

/** Units that stand in for each other when a food has only one of them. */
const RELATED_UNITS = [
  PACKAGE_UNITS.join(),
  "pot, carton, package, jar",
  "piece, slice, wedge, square",
  "slice, strip",
  "fillet, cutlet, breast, steak",
  "bowl, plate",
].map(parseList);

const TYPICAL_MILLILITRES = new Map(
  Object.entries({
    "cubic inch": 16.4,
    dollop: 20,
    drizzle: 8,
    splash: 30,
    handful: 90,
    ladle: 120,
    scoop: 120,
  }),
);
const TYPICAL_DRINK_MILLILITRES = new Map(Object.entries({ bottle: 500, carton: 240, pot: 240 }));
const TYPICAL_GRAMS = new Map(
  Object.entries({
    bite: 15,
    block: 200,
    clove: 3,
    handful: 30,
    head: 500,
    knob: 15,
    loaf: 600,
    pat: 7,
    pinch: 1,
    scoop: 30,
    slice: 28,
    sprig: 1,
    sprinkle: 5,
    strip: 20,
    "surface inch": 6,
  }),
);
const CAN_GRAMS_BY_CATEGORY = new Map(Object.entries({ fish: 120, poultry: 125, legume: 250 }));
/** Herbs are in the category "sauce". */
const BUNCH_GRAMS_BY_CATEGORY = new Map(Object.entries({ sauce: 40, vegetable: 300 }));
const TYPICAL_CAN_GRAMS = 400;
const CLOVES_PER_HEAD = 12;
/** Grams per millilitre of solid food in a cup or a spoon. */
const TYPICAL_DENSITY = 0.7;

function isSize(name: string): name is Size {
  return Object.hasOwn(SIZE_FACTORS, name);
}

const weightsByFood = new WeakMap<WeighedFood, Map<string, UnitWeight>>();

/** The food's measures under the names that typed units have, the usual one first. */
function getWeightsByName(food: WeighedFood): Map<string, UnitWeight> {
  const cachedWeights = weightsByFood.get(food);
  if (cachedWeights) return cachedWeights;
  const weights = new Map<string, UnitWeight>();
  for (const { name, grams } of listMeasures(food)) {
    const key = findUnit(name) ?? name.toLowerCase();
    if (!weights.has(key)) weights.set(key, { unit: name, grams, isEstimated: false });
  }
  weightsByFood.set(food, weights);
  return weights;
}

function isDrink(food: WeighedFood): boolean {
  const weights = getWeightsByName(food);
  return isDrinkCategory(food.category) || weights.has("ml") || weights.has("fl oz");
}

function findMeasure(food: WeighedFood, name: string): UnitWeight | undefined {
  return getWeightsByName(food).get(name);
}

function listMeasureWords(words: string[]): string[] {
  return words.map((word) => findUnit(word) ?? convertToTerm(word));
}

/**
 * The most specific measure whose every word was typed: "piece of large pizza" for "a piece of a
 * large pizza". It must be of `unit`, unless that is a mere package.
 */
export function findDescribedMeasure(food: WeighedFood, typedWords: string[], unit: string | null) {
  if (GRAMS_PER_UNIT.has(unit ?? "")) return undefined;
  const typedSet = new Set(listMeasureWords(typedWords));
  if (unit === "slice") typedSet.add("piece");
  const [best] = [...getWeightsByName(food).values()]
    .filter((weight) => /[ -]/.test(weight.unit))
    .map((weight) => ({ weight, words: listMeasureWords(weight.unit.split(/[ -]/)) }))
    .filter(
      ({ words }) =>
        words.some((word) => typedSet.has(word) && !IMPLIED_MEASURE_WORDS.has(word)) &&
        words.every((word) => typedSet.has(word) || IMPLIED_MEASURE_WORDS.has(word)) &&
        (unit
          ? words.includes(unit === "slice" && words[0] === "piece" ? "piece" : unit) ||
            (PACKAGE_UNITS.includes(unit) && words.includes("size"))
          : !words.some(isAbsoluteUnit)),
    )
    .sort((left, right) => right.words.length - left.words.length);
  return best?.weight;
}

/** `weight` in another size. The result is an estimate, as the food lists no such size. */
export function resizeWeight(weight: UnitWeight, size: Size | null): UnitWeight {
  if (!size || size === "medium") return weight;
  const grams = Math.round(weight.grams * SIZE_FACTORS[size] * 10) / 10;
  return { unit: `${size} ${weight.unit}`, grams, isEstimated: true };
}

/** The food's own weight for a `unit` of `size`, from "large slice", "slice" or "thin slice". */
export function findSizedMeasure(food: WeighedFood, unit: string, size: Size | null) {
  const sizedMeasure = size ? findMeasure(food, `${size} ${unit}`) : undefined;
  const measure =
    findMeasure(food, unit) ??
    findMeasure(food, `medium ${unit}`) ??
    findMeasure(food, `small ${unit}`) ??
    findMeasure(food, `individual ${unit === "pot" ? "container" : unit}`) ??
    findMeasure(food, `large ${unit}`);
  return sizedMeasure ?? (measure && size ? resizeWeight({ ...measure, unit }, size) : measure);
}

/** The measure that counts the food, such as its egg, slice or bar. */
export function findPieceWeight(food: WeighedFood): UnitWeight | undefined {
  const isBulk = (name: string) => BULK_UNITS.has(findUnit(name) ?? "");
  return [...getWeightsByName(food).values()].find(
    ({ unit }) => !isBulk(unit) && !unit.split(" ").some(isBulk),
  );
}

/** The weight of one piece or serving in `size`, where the food lists that size by itself. */
export function findSizeWeight(food: WeighedFood, size: Size | null): UnitWeight | undefined {
  const measure = size ? findMeasure(food, size) : undefined;
  const noun = findPieceWeight(food)?.unit ?? "";
  const isFoodNoun = noun !== "" && !isSize(noun) && food.name.toLowerCase().includes(noun);
  return measure && isFoodNoun ? { ...measure, unit: `${size} ${noun}` } : measure;
}

export function getServingWeight(food: WeighedFood): UnitWeight {
  return { unit: SERVING_UNIT, grams: food.defaultPortionG, isEstimated: false };
}

function findAbsoluteWeight(food: WeighedFood, unit: string): UnitWeight | undefined {
  const grams = findUnitGrams(food, unit);
  if (grams) return { unit, grams, isEstimated: false };
  const millilitres = MILLILITRES_PER_UNIT.get(unit);
  if (!millilitres) return undefined;
  // Millilitres imply a liquid, close to 1 g/ml. A cup or a spoon could hold anything.
  const isLiquid = isDrink(food) || LIQUID_UNITS.has(unit);
  return { unit, grams: millilitres * (isLiquid ? 1 : TYPICAL_DENSITY), isEstimated: !isLiquid };
}

function findRelatedWeight(food: WeighedFood, unit: string, size: Size | null) {
  const relatedUnits = RELATED_UNITS.filter((units) => units.includes(unit)).flat();
  const related = relatedUnits.map((other) => findSizedMeasure(food, other, size)).find(Boolean);
  if (related || (unit !== "piece" && !PIECE_NOUNS.has(unit)) || TYPICAL_GRAMS.has(unit))
    return related;
  const piece = findPieceWeight(food);
  const weight = findSizeWeight(food, size) ?? (piece && resizeWeight(piece, size));
  // The food's own piece need not be the typed one: a wedge of a melon is not the melon.
  return weight && unit !== "piece" ? { ...weight, isEstimated: true } : weight;
}

function estimateGrams(food: WeighedFood, unit: string): number {
  const density = findUnitGrams(food, "ml");
  const millilitres =
    TYPICAL_MILLILITRES.get(unit) ??
    (isDrink(food) ? TYPICAL_DRINK_MILLILITRES.get(unit) : undefined);
  if (millilitres && (density || !TYPICAL_GRAMS.has(unit))) {
    return Math.max(1, Math.round(millilitres * (density ?? 1)));
  }
  if (unit === "can") return CAN_GRAMS_BY_CATEGORY.get(food.category ?? "") ?? TYPICAL_CAN_GRAMS;
  if (unit === "bunch")
    return BUNCH_GRAMS_BY_CATEGORY.get(food.category ?? "") ?? food.defaultPortionG;
  const clove = unit === "head" && findMeasure(food, "clove");
  if (clove) return clove.grams * CLOVES_PER_HEAD;
  return TYPICAL_GRAMS.get(unit) ?? food.defaultPortionG;
}

/** The weight of one typed `unit` of `food`: its own measure, a standard one, or an estimate. */
export function findUnitWeight(
  food: WeighedFood,
  { unit, size }: { unit: string; size: Size | null },
  region: Region,
): UnitWeight {
  const measure = findSizedMeasure(food, unit, size);
  const isContainer = unit === "cup" || unit === "glass" || unit === SERVING_UNIT;
  const listedSize = isContainer ? findSizeWeight(food, size) : undefined;
  if (listedSize && (!measure || measure.isEstimated || size === "medium")) return listedSize;
  if (measure) return measure;

  if (unit === SERVING_UNIT) return resizeWeight(getServingWeight(food), size);
  const absoluteWeight = findAbsoluteWeight(food, unit === "oz" && isDrink(food) ? "fl oz" : unit);
  if (absoluteWeight) return absoluteWeight;

  // A packaged product's serving is usually its package.
  if (food.brand && /^(bag|packet|package|pouch|pot|carton|can|bottle|scoop)$/.test(unit)) {
    return findRelatedWeight(food, unit, size) ?? { ...getServingWeight(food), isEstimated: true };
  }
  const containerMillilitres =
    unit === "can" && !isDrink(food) ? undefined : CONTAINER_MILLILITRES[region][unit];
  if (containerMillilitres) {
    const grams = Math.round(containerMillilitres * (findUnitGrams(food, "ml") ?? 1));
    return resizeWeight({ unit, grams, isEstimated: !isDrink(food) }, size);
  }
  return (
    findRelatedWeight(food, unit, size) ??
    resizeWeight({ unit, grams: estimateGrams(food, unit), isEstimated: true }, size)
  );
}
