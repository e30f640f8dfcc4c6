import path from "node:path";
import { z } from "zod";
import { groupBy } from "@/domain/collections";
import { getBrandName } from "../brands";
import { findCategory, refineCategory } from "../categories";
import { applyRewrites, convertCapitals, invertIndexName, type Rewrite } from "../names";
import { findRulePortion } from "../portionRules";
import { numberCell, readCsv, usNutrientColumns } from "../readCsv";
import { convertUsNutrients, type SourceFood } from "../sourceFood";
import { convertMeasures, leadWithCountUnit, mergeMeasures } from "./usdaMeasures";

const foodRowSchema = z.object({
  fdc_id: z.string(),
  description: z.string(),
  category: z.string(),
  ...usNutrientColumns,
});
const portionRowSchema = z.object({ fdc_id: z.string(), portion: z.string(), grams: numberCell });

/** Baby food, trade and laboratory rows, and chains whose later menus MenuStat has. */
const DROPPED_DESCRIPTION =
  /^(Babyfood|Infant|Child formula|Toddler|McDONALD|BURGER KING|WENDY|KFC|POPEYES|SUBWAY|TACO BELL|APPLEBEE|DENNY|OLIVE GARDEN|T\.G\.I|CARRABBA|ON THE BORDER|CHICK-FIL|ARBY|School)|imported|industrial|separable fat|(external|seam) fat|mechanically|Milk, human|with added solution|manufacturing|USDA Commodity|ultraviolet/;

const NAME_REWRITES: Rewrite[] = [
  [/ ?\((Includes foods for|includes|may (contain|have))[^)]*\)+/gi, ""],
  [/(MARS SNACKFOOD US|NESTLE|HERSHEY'?S?|M&M MARS),? (?=[A-Z\d]{2}|M&M|3 )/, ""],
  [
    /^(Fish|Nuts|Seeds|Spices|Snacks?|Beverages?|Alcoholic [Bb]everages?|Candies|Game meat|Mollusks|Crustaceans|Cereals|Frozen novelties|Leavening agents|Melons|Desserts|Toppings), /,
    "",
  ],
  [/^Cereals ready-to-eat, (.*?)( Cereal)?$/, "$1, cereal"],
  [/^Fast [Ff]oods?, (.*)/, "$1, fast food"],
  [/^Restaurant, [^,]+, (.*)/, "$1, restaurant"],
  [/^Salad dressing, ([^,]*dressing)/, "$1"],
  [
    /, trimmed to [\d/]+" ?fat|, (all grades|choice|select|prime|all classes|broilers? or fryers?|mixed species|variety meats and by-products|composite of trimmed retail cuts|domesticated|domestic|fluid|commercially prepared|(un)?enriched|mature seeds|solids and liquids?|lip[- ]o(n|ff)|retail parts|all (commercial )?varieties|all types|year round average|regular pack|ready-to-serve|unheated|with(out)? salt( added)?|with(out)? added (vitamin|ascorbic)[^,]*|boneless|bone-in)(?=,|$)/g,
    "",
  ],
  [/,? separable lean and fat/, ""],
  [/separable lean only/, "lean"],
  [/Classic Hand-Tossed/, "Hand-Tossed"],
  [/^(Pork|Lamb), (fresh|cured)/, "$1"],
  [
    /^(Beef|Pork|Lamb), (round|chuck|short loin|loin|rib|plate|bottom sirloin), (?=[^,]*(steak|roast|round|loin|ribs))/,
    "$1, ",
  ],
  [
    /^(Beef|Pork|Lamb|Veal|Chicken|Turkey), (?!ground|cured|raw|cooked|meat|grass|whole|canned|meatless)/,
    "$1 ",
  ],
  [/cooked, boiled,? drained/, "boiled"],
  [/cooked, (dry|moist) heat/, "cooked"],
  [
    /cooked, (?=roasted|braised|broiled|grilled|boiled|baked|fried|stewed|simmered|pan-|steamed)/,
    "",
  ],
  [/(soy)milk/i, "$1 milk"],
  [/meat only/, "without skin"],
  [/meat and skin/, "with skin"],
  [/drained solids/, "drained"],
  [/(prepared[- ]from[- ]recipe|home[- ]prepared)/, "homemade"],
  [/prepared with equal volume/, "made with"],
  [/ \(([^)]*)\)(?=.*\()/, ""],
];

const CAPITALS =
  /\b(M&M's|V8|3 MUSKETEERS|100 GRAND|[A-Z][A-Z'&.-]{2,}s?( [A-Z][A-Z'&.-]+){0,2})(?=[ ,!]|$)/;
const PIZZA_CHAIN = /^(DOMINO'S|PIZZA HUT|PAPA JOHN'S|LITTLE CAESARS|DIGIORNO),? (?:(1\d)")? ?(.*)/;

function splitBrand(name: string): Pick<SourceFood, "name" | "brand"> {
  const [, chain, diameter, pizza] = PIZZA_CHAIN.exec(name) ?? [];
  const brand =
    chain ??
    CAPITALS.exec(name.replace(/\b(BBQ|KAMUT|USA|USDA|NFS|DHA|UHT|RTD|NFSMI)\b/g, ""))?.[0];
  return {
    name: applyRewrites(
      convertCapitals(
        pizza
          ? `${pizza}, ${diameter ? `${diameter} inch` : ""}`
          : name.replace(/^(POST|NATURE'S PATH|QUAKER|RALSTON|MALT-O-MEAL), /, ""),
      ),
      [],
    ),
    brand: brand && getBrandName(convertCapitals(brand)),
  };
}

/** Reads USDA's Standard Reference, legacy release. */
export function readSrFoods(directory: string): SourceFood[] {
  const portionRows = readCsv(path.join(directory, "usda-sr-portions.csv"), portionRowSchema);
  const portionRowsById = groupBy(portionRows, (row) => row.fdc_id);
  return readCsv(path.join(directory, "usda-sr-foods.csv"), foodRowSchema).flatMap((row) => {
    const nutrients = convertUsNutrients(row);
    if (!nutrients || row.category === "Baby Foods" || DROPPED_DESCRIPTION.test(row.description))
      return [];
    const identity = splitBrand(applyRewrites(row.description, NAME_REWRITES));
    const name = identity.brand ? identity.name : invertIndexName(identity.name);
    const groupCategory = row.description.startsWith("Alcoholic")
      ? "alcohol"
      : findCategory("sr", row.category, name);
    const isBread = groupCategory === "dessert" && refineCategory("dish", name) === "bread";
    const category = isBread ? "bread" : groupCategory;

    const rulePortion = findRulePortion(
      category,
      row.description.includes("mature seeds, raw") ? "dry" : name,
      nutrients.kcal,
    );
    const ownMeasures = convertMeasures(portionRowsById.get(row.fdc_id) ?? []);
    const measures = leadWithCountUnit(ownMeasures, name, rulePortion.grams);
    const serving = [measures.find(({ name }) => name.startsWith("serving")), measures[0]].find(
      (measure) =>
        measure &&
        measure.grams >= rulePortion.grams / 3 &&
        measure.grams <= rulePortion.grams * (identity.brand ? 2.5 : 1.5),
    );
    return {
      source: "sr",
      code: row.fdc_id,
      ...identity,
      name,
      impliedText: /^(Fish|Candies|Nuts|Seeds|Cereals)\b/.exec(row.description)?.[0],
      category,
      nutrients,
      portion: {
        grams: Math.max(1, serving?.grams ?? rulePortion.grams),
        measures: mergeMeasures(
          measures.filter(({ name }) => !name.startsWith("serving")),
          measures.length > 0 ? [] : rulePortion.measures,
        ),
      },
      priorOffset: row.category.startsWith("American Indian") ? -15 : 0,
    };
  });
}
