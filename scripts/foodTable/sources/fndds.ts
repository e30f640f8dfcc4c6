import path from "node:path";
import { z } from "zod";
import { groupBy } from "@/domain/collections";
import { splitLeadingBrand } from "../brands";
import { findCategory } from "../categories";
import { applyRewrites, invertIndexName, type Rewrite } from "../names";
import { findRulePortion } from "../portionRules";
import { numberCell, readCsv, usNutrientColumns } from "../readCsv";
import { convertUsNutrients, type SourceFood } from "../sourceFood";
import { convertMeasures, leadWithCountUnit } from "./usdaMeasures";

const foodRowSchema = z.object({
  food_code: z.string(),
  description: z.string(),
  category: z.string(),
  typical_portion_g: numberCell,
  ...usNutrientColumns,
});
const portionRowSchema = z.object({
  food_code: z.string(),
  portion: z.string(),
  grams: numberCell,
});

const DROPPED_CATEGORY = /^(Baby|Formula|Human)/;
const DROPPED_DESCRIPTION = /as ingredient|for use (with|on)|^Topping from|^Milk, human/;
/** "Not further specified" and "not specified as to" mark the usual form of a food. */
const UNSPECIFIED =
  /,? (or )?(NFS|NS as to (fresh, smoked or cured|light, heavy, or half and half|[^,]*))/g;
const NARROW_FORM =
  /school|Puerto Rican|sodium|frozen meal|not reconstituted|pre-?cooked|other sources/;

const DESCRIPTION_REWRITES: Rewrite[] = [
  [UNSPECIFIED, ""],
  [/other than/g, "not"],
  [/skin \/ coating not eaten/, "skin not eaten, coating not eaten"],
  [/Bluberries/, "Blueberries"],
  [/Chesnut/, "chestnut"],
];

const NAME_REWRITES: Rewrite[] = [
  [/flavors not (chocolate|fruit)/, "vanilla or other flavor"],
  [/meat not pepperoni/, "sausage or other meat"],
  [/vegetables not dark green and\/or tomatoes/, "mixed vegetables"],
  [/,? including carrots,? broccoli,? and\/or dark- ?green leafy/, ""],
  [/vegetables,? excluding carrots,? broccoli,? and(\/or)? dark- ?green leafy/, "other vegetables"],
  [/[;,] (no|excluding) potatoes/, ""],
  [/, chicken and\/or turkey/, ""],
  [/and\/or/g, "or"],
  [/,? skin \/ coating eaten/, ", with skin"],
  [/skin not eaten, coating not eaten/, "skin and coating removed"],
  [/(skin|peel) not eaten/, "without $1"],
  [/(skin|peel) eaten/, "with $1"],
  [/lean only eaten/, "lean"],
  [/ eaten/, ""],
  [/baked(, broiled, or roasted| or broiled)/, "baked"],
  [/, from (raw|fresh|other sources)/, ""],
  [
    /, (from )?(fast food \/ restaurant|restaurant \/ fast food|restaurant or fast food|restaurant)/,
    ", restaurant",
  ],
  [/, from fast food/, ", fast food"],
  [/(made from )?home recipe( or purchased at a? ?bakery)?/, "homemade"],
  [/(tomato|soy)[- ]based sauce/, "$1 sauce"],
  [/, fresh, cooked/, ", cooked"],
  [/, prepackaged or deli, luncheon meat/, ", deli"],
  [/, drumstick and thigh/, ""],
  [/, 100%( juice)?/, ""],
  [/^Egg, whole/, "Egg"],
  [/^Egg omelet or scrambled egg/, "Omelet or scrambled eggs"],
  [/^Macaroni or noodles with cheese/, "Macaroni and cheese"],
  [/^Beef, steak, ([^,]+)/, "$1 steak"],
  [
    /^(Pork|Lamb|Veal|Turkey|Crab), (chop|steak|tenderloin|ribs|belly|drumstick|thigh|wing|cake)/,
    "$1 $2",
  ],
  [/^Cake or cupcake, ([a-zA-Z ]+?)(?=,| with|$)/, "$1 cake or cupcake"],
  [/^Potato, (?=french fries|home fries|hash brown)/, ""],
  [/^Yogurt, Greek/, "Greek yogurt"],
  [/^Sushi roll,? (\w+)$/, "$1 sushi roll"],
  [/^Ice cream, (vanilla|chocolate)/, "$1 ice cream"],
  [/^Crisp, (\w+)/, "$1 crisp"],
  [/^Rice, fried/, "Fried rice"],
  [/^Tea, iced/, "Iced tea"],
  [/^Tea, hot(, leaf)?, (?!with)(\w+)/, "$2 tea"],
  [/^Coffee, (?=Latte|Iced|Cafe|Cappuccino|macchiato|espresso|cafe)/, ""],
  [/^Fish, (?!raw|canned|smoked|pickled|stick|cake|baked|fried|steamed|tofu|white)/, ""],
  [/^Soup, (?=pho|pozole|borscht|gazpacho|bouillabaisse|.*chowder|sopa|bisque|broth|ramen)/, ""],
  [/^Cookie, (?=brownie|biscotti|macaroon)/, ""],
  [/"/g, ""],
];

/** "Big Mac (McDonalds)" is a brand's item. The brand's own name for it may be in the brackets. */
function splitBrand(name: string): Pick<SourceFood, "name" | "brand" | "impliedText"> {
  const [, genericName, brandText] = /^(.*) \(([A-Z][^)]*)\)$/.exec(name) ?? [];
  if (!genericName || !brandText) return { name };
  const { brand = brandText, rest } = splitLeadingBrand(
    brandText.replace(/^(General Mills|Kellogg's) /, ""),
  );
  const hasOwnName = brand !== brandText && rest.includes(" ");
  if (hasOwnName) return { name: rest, brand, impliedText: genericName };
  const isMenuItem = /McDonald|Burger King/.test(brand);
  return {
    name: isMenuItem ? genericName : `${brandText} ${invertIndexName(genericName).toLowerCase()}`,
    brand,
  };
}

/** Reads the Food and Nutrient Database for Dietary Studies. */
export function readFnddsFoods(directory: string): SourceFood[] {
  const portionRows = readCsv(path.join(directory, "usda-portions.csv"), portionRowSchema);
  const portionRowsByCode = groupBy(portionRows, (row) => row.food_code);
  return readCsv(path.join(directory, "usda-foods.csv"), foodRowSchema).flatMap((row) => {
    const nutrients = convertUsNutrients(row);
    if (
      !nutrients ||
      DROPPED_CATEGORY.test(row.category) ||
      DROPPED_DESCRIPTION.test(row.description)
    ) {
      return [];
    }
    const description = applyRewrites(row.description, DESCRIPTION_REWRITES);
    const identity = splitBrand(applyRewrites(description, NAME_REWRITES));
    const name = invertIndexName(identity.name);
    const category = findCategory("usda", row.category, name);
    const measures = convertMeasures(portionRowsByCode.get(row.food_code) ?? []);
    const canG = identity.brand && measures.find((measure) => measure.name === "can")?.grams;
    const grams = Math.max(
      1,
      canG || row.typical_portion_g || findRulePortion(category, name, nutrients.kcal).grams,
    );
    const isUsualForm = /NFS|NS as to/.test(row.description);
    return {
      source: "usda",
      code: row.food_code,
      ...identity,
      name,
      description: identity.brand ? undefined : description,
      category,
      nutrients,
      portion: { grams, measures: leadWithCountUnit(measures, name, grams) },
      priorOffset: (isUsualForm ? 3 : 0) - (NARROW_FORM.test(description) ? 6 : 0),
    };
  });
}
