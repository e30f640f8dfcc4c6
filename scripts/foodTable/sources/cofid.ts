import path from "node:path";
import { z } from "zod";
import { findCategory } from "../categories";
import { applyRewrites, invertIndexName, type Rewrite } from "../names";
import { findRulePortion } from "../portionRules";
import { numberCell, readCsv } from "../readCsv";
import type { SourceFood } from "../sourceFood";

const rowSchema = z.object({
  food_code: z.string(),
  name: z.string(),
  group: z.string(),
  kcal: numberCell,
  protein_g: numberCell,
  carbohydrate_mse_g: numberCell,
  fat_g: numberCell,
  fibre_aoac_g: numberCell,
});

/** Foods "weighed with" shell or bone have figures for a weight that nobody eats. */
const DROPPED_NAME = /weighed|infant|human|summer|winter and|rind only/i;

/**
 * CoFID states carbohydrate as monosaccharides, which weigh 1.05 times a sugar and 1.10 times a
 * starch. The share of each is unknown here, so the smaller factor is removed.
 */
const MONOSACCHARIDE_FACTOR = 1.05;

const NAME_REWRITES: Rewrite[] = [
  [/ in (un)?salted water/, ""],
  [
    /, (flesh only|flesh and (skin|pips|seeds)|kernel only|whole contents|whole fruit|average|retail( and takeaway)?|re-?heated|(un)?fortified|pasteurised|as purchased|standard|homemade|ready-to-eat|assorted flavours)(?=,|$)/gi,
    "",
  ],
  [/ and (own brand equivalents|similar products|restaurant|retail)/, ""],
  [/juice, unsweetened/, "juice"],
  [/purchased cooked/, "cooked"],
  [/(, whole)?, dried, boiled/, ", boiled"],
  [/(, whole)?, dried, raw/, ", dry"],
  [/^(Potatoes|Carrots), old/, "$1"],
  [/^Apples, eating/, "Apples"],
  [/^Eggs, chicken(, whole)?/, "Eggs"],
  [/^Beans, chick peas(, Kabuli)?/, "Chickpeas"],
  [/^Breakfast cereal, ([^,]*)/, "$1, cereal"],
  [/^Peppers?, capsicum, (red|green|yellow)/, "$1 pepper"],
  [/^Sandwich, white bread, (.*)/, "$1 sandwich"],
  [/^Bacon rashers, (\w+)/, "$1 bacon rashers"],
  [/^Quiche, Lorraine/, "Quiche Lorraine"],
  [/^Curry, (?=.*(biryani|rogan|vindaloo|korma|bhuna|madras|balti))/, ""],
  [/^Pastries, (Greek, )?(?=chocolate|baklava)/, ""],
  [/^Pudding, (?=spotted)/, ""],
  [/^Cream, fresh, (\w+)/, "$1 cream"],
  [/^Potato chips/, "Chips (fries)"],
  [/^Pakora\/bhajia, ([^,]*)/, "$1 pakora or bhaji"],
  [
    /^(Beef|Pork|Lamb|Veal|Chicken|Turkey), (?!lean|raw|meat|whole|stir|fat|sweet|corn|New|diced|stewing|rack)/,
    "$1 ",
  ],
  [/meat and skin/, "with skin"],
  [/lean only/, "lean"],
];

/** Reads McCance and Widdowson's Composition of Foods Integrated Dataset. */
export function readCofidFoods(directory: string): SourceFood[] {
  const rows = readCsv(path.join(directory, "cofid.csv"), rowSchema);
  const rowsByCode = new Map(rows.map((row) => [row.food_code, row]));
  return [...rowsByCode.values()].flatMap((row) => {
    const { kcal, protein_g: proteinG, carbohydrate_mse_g: carbG, fat_g: fatG } = row;
    if (kcal === null || proteinG === null || DROPPED_NAME.test(row.name)) return [];
    const name = invertIndexName(applyRewrites(row.name, NAME_REWRITES));
    const category = findCategory("cofid", row.group, name);
    return {
      source: "cofid",
      code: row.food_code,
      name,
      category,
      nutrients: {
        kcal,
        proteinG,
        carbG: carbG && carbG / MONOSACCHARIDE_FACTOR,
        fatG,
        fibreG: row.fibre_aoac_g,
      },
      portion: findRulePortion(category, name, kcal),
    };
  });
}
