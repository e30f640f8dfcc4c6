import pluralize from "pluralize";
import { GRAMS_RANGE, type Measure } from "@/domain/food";
import { roundHalfUp } from "@/domain/numbers";
import { getHead } from "@/domain/search/terms";
import { applyRewrites, type Rewrite } from "../names";

/** Weights, yields of another state of the food, and the survey's coding aids. */
const UNUSABLE_LABEL =
  /^(oz|lb|g\b|gram|unit|nlea|surface|portion|recipe|crust|roast)|yields?(?! after)|amount to make|not eaten|with ice|linear/i;

const LABEL_REWRITES: Rewrite[] = [
  [/\s*\([^)]*\)?/g, ""],
  [/,? (nfs|ns as to .*|any (size|cut)|cooked|excluding refuse|without refuse|prepared)\b/g, ""],
  [/\btablespoons?/, "tbsp"],
  [/\bteaspoons?/, "tsp"],
  [/\bminiature/, "mini"],
  [/\bfloweret/, "floret"],
  [/extra-large/, "extra large"],
  [/ ?single serving (?=\w)/, " "],
  [/^individual (?=container|packet|package)/, ""],
  [/^piece, (.* pizza)/, "piece of $1"],
  [/,/g, ""],
];
const SIZE_WORDS =
  /^(mini|small|medium|regular|large|extra large|thin|thick|fun|sharing|cocktail)$/;

/** "small/regular fillet" gives "small fillet" and "regular fillet". */
function splitAlternatives(label: string): string[] {
  const alternatives = label.split(/ or |(?<=[a-z]) ?\/ ?(?=[a-z])/);
  const noun = /\S (\w+)$/.exec(alternatives.at(-1) ?? "")?.[1];
  return alternatives.map((text) =>
    SIZE_WORDS.test(text) && noun && noun !== "size" && noun !== "large" ? `${text} ${noun}` : text,
  );
}

/** The first measure of each name. */
export function mergeMeasures(...measureLists: Measure[][]): Measure[] {
  const measures = measureLists.flat();
  return measures.filter(
    ({ name }, index) => measures.findIndex((other) => other.name === name) === index,
  );
}

/** Converts rows such as "0.5 cup, chopped" to the weight of one unit under a short name. */
export function convertMeasures(rows: { portion: string; grams: number | null }[]): Measure[] {
  const measures = rows.flatMap(({ portion, grams }) => {
    const [, numerator, denominator = 1, label = ""] =
      /^([\d.]+)(?:\/(\d+))? (.+)/.exec(portion) ?? [];
    const quantity = Number(numerator) / Number(denominator);
    if (
      !grams ||
      !quantity ||
      label.includes("yield from 1 lb") ||
      UNUSABLE_LABEL.test(label.replace(/\(.*/, ""))
    )
      return [];
    return splitAlternatives(applyRewrites(label.toLowerCase(), LABEL_REWRITES).toLowerCase())
      .filter((name) => /^[a-z\d][a-z\d .-]{1,29}$/.test(name))
      .map((name) => ({
        name: name.includes(" ") ? name : pluralize.singular(name).replace("cooky", "cookie"),
        grams: roundHalfUp(grams / quantity, 1),
      }))
      .filter((measure) => measure.grams > 0 && measure.grams <= GRAMS_RANGE.max);
  });
  const plainMeasures = ["cup", "tbsp", "slice", "bag", "can", "bottle"].flatMap((unit) => {
    const measure =
      measures.find(({ name }) => new RegExp(`^(medium|regular|standard) ${unit}$`).test(name)) ??
      measures.find(({ name }) => name.startsWith(`${unit} `));
    return measure ? { name: unit, grams: measure.grams } : [];
  });
  return mergeMeasures(measures, plainMeasures);
}

const WHOLE_ITEM_NAMES = ["medium", "regular", "fruit", "item", "whole", "each"];
const NON_COUNT_NAME =
  /^(cup|tbsp|tsp|fl oz|cubic inch|quart|pint|gallon|serving|\d)|^(mini|small|large|extra large|thin|thick)$/;

function getItemNoun(foodName: string): string {
  const head = getHead(foodName)
    .replace(/ (with|on|in|or) .*/, "")
    .toLowerCase();
  return pluralize
    .singular(/(hot dog|corn dog|[a-z]+)$/.exec(head)?.[0] ?? "piece")
    .replace("cooky", "cookie");
}

/** `measures`, led by the unit that people count the food in, if it has one. */
export function leadWithCountUnit(
  measures: Measure[],
  foodName: string,
  portionG: number,
): Measure[] {
  const noun = getItemNoun(foodName);
  const findMeasure = (names: string[]) =>
    names.map((name) => measures.find((measure) => measure.name === name)).find(Boolean);
  const wholeItem = findMeasure([noun, `medium ${noun}`, `regular ${noun}`, ...WHOLE_ITEM_NAMES]);
  const isPortionSized = ({ grams }: Measure) => grams <= portionG * 2.5;
  const isLiquid = measures.some(({ name }) => name === "fl oz");
  if (wholeItem && isPortionSized(wholeItem) && !isLiquid) {
    return mergeMeasures([{ name: noun, grams: wholeItem.grams }], measures);
  }
  const countUnits = measures.filter(
    (measure) =>
      !NON_COUNT_NAME.test(measure.name) &&
      measure.name.split(" ").length <= (isLiquid ? 1 : 2) &&
      isPortionSized(measure),
  );
  const countUnit =
    countUnits.find(({ grams }) => grams === portionG) ??
    countUnits.find(({ name }) => ["piece", "slice", "link", "patty"].includes(name)) ??
    countUnits.find(({ grams }) => Number.isInteger(portionG / grams)) ??
    findMeasure(portionG < 40 ? ["tbsp", "cup"] : ["cup", "fl oz"]);
  return mergeMeasures(countUnit ? [countUnit] : [], measures);
}
