import path from "node:path";
import { z } from "zod";
import type { FoodCategory } from "@/domain/foodCategory";
import { roundHalfUp } from "@/domain/numbers";
import { mapNutrients, type FoodNutrients } from "@/domain/nutrients";
import { getBrandName } from "../brands";
import { refineCategory } from "../categories";
import { applyRewrites, type Rewrite } from "../names";
import { numberCell, readCsv, usNutrientColumns } from "../readCsv";
import { convertUsNutrients, hasPlausibleEnergy, type SourceFood } from "../sourceFood";
import { GRAMS_PER_OUNCE, parseServingText } from "./servingText";

const rowSchema = z.object({
  menu_item_id: z.string(),
  restaurant: z.string(),
  name: z.string(),
  category: z.string(),
  serving_size: numberCell,
  serving_unit: z.string(),
  household_serving: z.string(),
  flags: z.string().transform((cell) => cell.split(" ")),
  without: z.string(),
  ...usNutrientColumns,
});

type Row = z.infer<typeof rowSchema>;

/** The category of each menu section, and the words that it implies. */
const SECTIONS: Record<string, [FoodCategory, string]> = {
  "Baked Goods": ["bread", ""],
  Beverages: ["drink", "drink"],
  Burgers: ["sandwich", "burger"],
  Desserts: ["dessert", ""],
  Pizza: ["pizza", "pizza"],
  Salads: ["dish", "salad"],
  Sandwiches: ["restaurant", "sandwich"],
  Soup: ["soup", "soup"],
};

const DROPPED_FLAGS = ["part", "samename", "differs"];
const FLAG_PRIORS: Record<string, number> = {
  kids: -4,
  regional: -5,
  limited: -5,
  share: -10,
  combo: -20,
};
const TOPPING_PRIOR = -14;
const INCOMPLETE_PRIOR = -14;
const MIN_BREAD_CARB_G = 13;
const FOOTLONG_PRIOR = -9;
const MAX_KCAL = 2000;
/** A drink's fluid ounces include its ice, so they give no weight. */
const GRAMS_PER_UNIT: Record<string, number> = { g: 1, oz: GRAMS_PER_OUNCE };

const NAME_REWRITES: Rewrite[] = [
  [/\bw\/o /g, "without "],
  [/\bw\/ ?/g, "with "],
  [/^1 (?!Topping)/, ""],
  // The source omits this count; the figures are two thirds of those for 12 pieces.
  [/^Chick Fil a Nuggets$/, "8 Nuggets"],
  [
    /^(\d+) (?:Pieces? |Pc )?(?!oz|in\b|lb|Cheese|Meat|Layer|Treasure|Grain|Topping|Up|Bean|Pepper|Alarm|Berry)([^,]*s)\b(,.*|$)/,
    "$2, $1 pieces$3",
  ],
  [/(\d) ?in\b/, "$1 inch"],
  [/(\d)"/, "$1 inch"],
  [/Chick Fil a /, ""],
  [/Pike Place Roast/, "$& Coffee"],
  [/^1\/2 (?!lb|Pound)(.*)/, "$1, half portion"],
  [/, 1 Slice$/, ""],
  [/(Whopper( Jr)?|King( Jr)?) Sandwich/, "$1"],
  [/Frappuccino Blended (Coffee|Beverage|Creme)/, "Frappuccino"],
];

const OTHER_NAMES: [RegExp, string][] = [
  [/Pike Place|Blonde Roast|Dark Roast/, "black coffee"],
  [/Green Tea (Latte|Frappuccino)/, "matcha"],
];

function getName({ name, without, household_serving: serving }: Row): string {
  const isSize = /^(Small|Medium|Large|Mini|Kids?|Bowl|Cup|Side|1\/2 (Sandwich|Salad))$/.test(
    serving,
  );
  const size = isSize && !name.includes(serving.slice(0, 3)) && !/half/i.test(name) ? serving : "";
  return applyRewrites(
    `${applyRewrites(name, NAME_REWRITES)}, ${size}, ${without && `without ${without.toLowerCase()}`}`,
    [],
  );
}

/** McNuggets are nuggets, but a burrito in the sandwich section is no sandwich. */
function getImpliedText(name: string, sectionText: string): string {
  const hasOwnNoun = /\b(Biscuit|Burrito|Taco|Quesadilla|Wrap)\b/.test(name);
  const otherName =
    OTHER_NAMES.find(([pattern]) => pattern.test(name))?.[1] ?? /\bMc(\w+)/.exec(name)?.[1];
  return `${hasOwnNoun ? "" : sectionText} ${otherName ?? ""}`.trim();
}

function getServingSize(row: Row, name: string) {
  if (/^1\/\d+ (of )?Pizza|^Per Slice/i.test(row.household_serving))
    return { quantity: 1, unit: "slice" };
  return parseServingText(
    /\d+ pieces|1 Slice/.exec(`${name} ${row.name}`)?.[0] ?? row.household_serving,
  );
}

/** Subway publishes its subs at 6 inches, and a footlong is two of them. */
function deriveFootlong(food: SourceFood): SourceFood[] {
  if (food.brand !== "Subway" || !food.name.endsWith("6 inch")) return [];
  const doubleValue = (value: number | null = null) => value && value * 2;
  return [
    {
      ...food,
      code: `${food.code}-footlong`,
      name: food.name.replace("6 inch", "footlong"),
      priorOffset: (food.priorOffset ?? 0) + FOOTLONG_PRIOR,
      searchName: food.searchName?.replace("6 inch", "footlong"),
      impliedText: `${food.impliedText} 12 inch`,
      nutrients: mapNutrients((key) => doubleValue(food.nutrients[key])) as FoodNutrients,
      portion: { grams: doubleValue(food.portion.grams), measures: [] },
    },
  ];
}

/** Reads MenuStat's chain restaurant items, whose figures are per serving. */
export function readMenuStatFoods(directory: string): SourceFood[] {
  return readCsv(path.join(directory, "menustat-2018.csv"), rowSchema).flatMap((sourceRow) => {
    // Some chains publish a sandwich's filling apart from its bread.
    const lacksBread =
      /(Hoagie|Sandwich|Panini|Sub),/.test(`${sourceRow.name},`) &&
      (sourceRow.carbohydrate_g ?? Infinity) < MIN_BREAD_CARB_G;
    const row = lacksBread ? { ...sourceRow, without: sourceRow.without || "bread" } : sourceRow;
    const nutrients = convertUsNutrients(row);
    const isDropped = row.flags.some((flag) => DROPPED_FLAGS.includes(flag));
    if (isDropped || !nutrients || nutrients.kcal > MAX_KCAL || !hasPlausibleEnergy(nutrients))
      return [];
    const name = getName(row);
    const [sectionCategory, sectionText] = SECTIONS[row.category] ?? ["restaurant", ""];
    const isWeighed =
      !row.flags.includes("weight") && (row.category !== "Beverages" || row.serving_unit === "g");
    const grams = isWeighed ? (row.serving_size ?? 0) * (GRAMS_PER_UNIT[row.serving_unit] ?? 0) : 0;
    const food: SourceFood = {
      source: "menustat",
      code: row.menu_item_id,
      name,
      // In "Bacon, Egg & Cheese Biscuit", the comma does not end the head of the name.
      searchName: name.replace(/^([^,]{1,20}), (?=[^,]* & )/, "$1 & "),
      brand: getBrandName(row.restaurant),
      impliedText: getImpliedText(name, sectionText),
      category: refineCategory(sectionCategory, name),
      nutrients,
      portion: {
        grams: roundHalfUp(grams) || null,
        measures: [],
        servingSize: getServingSize(row, name),
      },
      priorOffset: row.flags.reduce(
        (total, flag) => total + (FLAG_PRIORS[flag] ?? 0),
        (row.category.startsWith("Toppings") ? TOPPING_PRIOR : 0) +
          (row.without ? INCOMPLETE_PRIOR : 0),
      ),
    };
    return [food, ...deriveFootlong(food)];
  });
}
