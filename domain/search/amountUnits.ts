import pluralize from "pluralize";
import { BODY_WEIGHT_UNITS, FOOD_WEIGHT_UNITS } from "../units";

export const GRAMS_PER_UNIT = new Map([
  ["mg", 0.001],
  ["g", 1],
  ["kg", 1000],
  ["oz", FOOD_WEIGHT_UNITS.oz.metricPerUnit],
  ["lb", BODY_WEIGHT_UNITS.lb.metricPerUnit * 1000],
]);

/** Household volumes have the rounded sizes that nutrition labels use. */
export const MILLILITRES_PER_UNIT = new Map([
  ["ml", 1],
  ["cl", 10],
  ["dl", 100],
  ["l", 1000],
  ["tsp", 5],
  ["tbsp", 15],
  ["floz", 30],
  ["cup", 240],
]);

/** Units that mean one usual helping of any food. */
export const PORTION_UNITS = new Set(["serving", "bowl", "plate"]);

/** Units that hold many items or loose food, so they do not count pieces of it. */
export const BULK_UNITS = new Set([
  ...MILLILITRES_PER_UNIT.keys(),
  ...PORTION_UNITS,
  "bag",
  "handful",
  "pinch",
  "scoop",
]);

const ITEM_UNITS = [
  "bar",
  "bottle",
  "can",
  "clove",
  "glass",
  "piece",
  "pint",
  "pot",
  "shot",
  "slice",
  "square",
  "stick",
];

const UNIT_SYNONYMS = new Map(
  Object.entries({
    gm: "g",
    gr: "g",
    gram: "g",
    gramme: "g",
    kilo: "kg",
    kilogram: "kg",
    ounce: "oz",
    pound: "lb",
    milliliter: "ml",
    millilitre: "ml",
    liter: "l",
    litre: "l",
    teaspoon: "tsp",
    tablespoon: "tbsp",
    tbs: "tbsp",
    spoon: "tbsp",
    spoonful: "tbsp",
    mug: "cup",
    portion: "serving",
    packet: "bag",
    tin: "can",
    pc: "piece",
    tub: "pot",
    container: "pot",
    rasher: "slice",
  }),
);

const UNITS = new Set([...GRAMS_PER_UNIT.keys(), ...BULK_UNITS, ...ITEM_UNITS]);

/** The unit that `word` spells, such as "tbsp" for "Tablespoons"; `undefined` for other words. */
export function findUnit(word: string): string | undefined {
  const spelling = word.toLowerCase().replace(/\.$/, "");
  return [spelling, pluralize.singular(spelling)]
    .map((form) => UNIT_SYNONYMS.get(form) ?? form)
    .find((unit) => UNITS.has(unit));
}
