import path from "node:path";
import { z } from "zod";
import { groupBy } from "@/domain/collections";
import type { Measure } from "@/domain/food";
import type { FoodCategory } from "@/domain/foodCategory";
import { roundHalfUp } from "@/domain/numbers";
import { getBrandKey } from "../brands";
import { numberCell, readCsv, usNutrientColumns } from "../readCsv";
import { convertUsNutrients, hasPlausibleEnergy, type SourceFood } from "../sourceFood";
import { convertProductName } from "./brandedNames";
import { GRAMS_PER_OUNCE, parseServingText } from "./servingText";

const rowSchema = z.object({
  gtin13: z.string(),
  fdc_id: z.string(),
  brand: z.string(),
  description: z.string(),
  group: z.string(),
  serving_size: numberCell,
  serving_unit: z.string(),
  household_serving: z.string(),
  ...usNutrientColumns,
});

type Row = z.infer<typeof rowSchema>;

type Group = [
  category: FoodCategory,
  impliedText: string,
  minServingG: number,
  maxServingG: number,
  maxProtein100: number,
  unit?: string,
];

const GROUPS: Record<string, Group> = {
  "bread, tortilla": ["bread", "bread", 15, 130, 35],
  "cereal, oats": ["grain", "cereal", 26, 100, 55],
  "chicken, lean mince": ["poultry", "", 50, 230, 35],
  "cottage cheese": ["cheese", "cottage cheese", 100, 170, 18],
  "deli meat": ["sausage", "deli lunch meat", 14, 115, 40],
  eggs: ["egg", "egg", 30, 115, 16],
  "greek yogurt, skyr": ["yogurt", "Greek yogurt", 55, 355, 18],
  jerky: ["sausage", "jerky", 8, 85, 70],
  milk: ["milk", "milk", 150, 480, 10],
  "nut butter": ["nuts", "", 10, 45, 60],
  "protein bar": ["bar", "protein bar", 17, 110, 55, "bar"],
  "protein drink": ["supplement", "protein shake drink", 200, 600, 15],
  "protein powder": ["supplement", "protein powder", 7, 340, 100],
  "protein snack": ["snack", "protein", 14, 300, 75],
  "string cheese": ["cheese", "string cheese stick", 18, 60, 36],
  "tofu, meat substitute": ["legume", "meatless", 14, 300, 60],
  "tuna, tinned fish": ["fish", "canned fish", 14, 200, 35],
};

const MILLILITRE = { name: "ml", grams: 1 };
/** Measures that hardly differ between the products of a group. */
const GROUP_MEASURES: Record<string, Measure[]> = {
  "cottage cheese": [{ name: "cup", grams: 226 }],
  "greek yogurt, skyr": [{ name: "cup", grams: 227 }],
  milk: [MILLILITRE],
};

/** Records from mid-2024 on, whose recipes are the likeliest to be current. */
const FIRST_RECENT_ID = 2_700_000;
const BASE_PRIOR_OFFSET = -10;
const LINE_SHARE_WEIGHT = 16;
const DEVIATION_WEIGHT = 60;
const MAX_DEVIATION = 0.5;
const RECENT_BONUS = 2;
const UNKNOWN_SERVING_PENALTY = 15;

const SINGLE_PACK_GROUPS = ["greek yogurt, skyr", "protein bar", "cottage cheese", "protein drink"];

/** Units that name a food, and so fit only the products that have them in their names. */
const FOOD_UNITS =
  "bagel bun burger link muffin nugget patty pita sausage strip tortilla wrap".split(" ");

function getGroup(row: Row) {
  const group = GROUPS[row.group];
  if (!group) throw new Error(`Unknown product group "${row.group}"`);
  const [category, impliedText, minServingG, maxServingG, maxProtein100, unit] = group;
  return { category, impliedText, minServingG, maxServingG, maxProtein100, unit };
}

/** A shake is known by its grams of protein ("core power 42"), and a flapjack as a pancake. */
function getImpliedText(row: Row, servingProteinG: number): string {
  const { impliedText } = getGroup(row);
  if (row.group === "protein drink") return `${impliedText} ${Math.round(servingProteinG)}`;
  return /flapjack/i.test(row.description) ? `${impliedText} pancakes` : impliedText;
}

function findUpperMedian(values: number[]): number | undefined {
  return [...values].sort((left, right) => left - right)[Math.floor(values.length / 2)];
}

/** The stated serving may be another pack's, so a weight in the label's words or the name wins. */
function findServingGrams(row: Row): number | undefined {
  const { minServingG, maxServingG } = getGroup(row);
  const labelOunces = /^([\d.]+) ?(onz|oz)\b/.exec(row.household_serving)?.[1];
  const packOunces = /([\d.]+) ?(oz|ounce)/i.exec(row.description)?.[1];
  const labelG = row.serving_unit === "g" ? Number(labelOunces) * GRAMS_PER_OUNCE : NaN;
  const packG = SINGLE_PACK_GROUPS.includes(row.group) ? Number(packOunces) * GRAMS_PER_OUNCE : NaN;
  const statedG = row.serving_size ?? Infinity;
  return [
    Math.abs(labelG / statedG - 1) > 0.25 ? labelG : NaN,
    statedG > packG * 1.2 ? packG : NaN,
    statedG,
  ]
    .filter((grams) => grams >= minServingG && grams <= maxServingG)
    .map((grams) => roundHalfUp(grams, grams < 50 ? 1 : 0))[0];
}

/** What most of `rows` call a serving of `grams`. */
function findServingSize(rows: Row[], grams: number) {
  const servingSizes = rows
    .filter(({ serving_size }) => Math.abs((serving_size ?? 0) / grams - 1) < 0.04)
    .flatMap(({ household_serving }) => parseServingText(household_serving) ?? []);
  const groups = [...groupBy(servingSizes, ({ quantity, unit }) => `${quantity} ${unit}`).values()];
  return groups.sort((left, right) => right.length - left.length)[0]?.[0];
}

/** Where a label's words for a serving are missing, other flavours of that weight have them. */
function inferServingSize(row: Row, lineRows: Row[], grams: number) {
  const servingSize = findServingSize(lineRows, grams);
  const unit = servingSize?.unit ?? "";
  const isOtherFood = FOOD_UNITS.includes(unit) && !row.description.toLowerCase().includes(unit);
  return isOtherFood ? undefined : servingSize;
}

/** Reads USDA's branded products, one food for all the barcodes of a product. */
export function readBrandedFoods(directory: string): SourceFood[] {
  const rows = readCsv(path.join(directory, "usda-branded.csv"), rowSchema);
  const brandNames = new Map(
    rows.filter(({ brand }) => brand).map(({ brand }) => [getBrandKey(brand), brand]),
  );
  const products = [...groupBy(rows, (row) => row.fdc_id).values()].flatMap((packs) => {
    const [row] = packs;
    const nutrients = row && convertUsNutrients(row);
    if (
      !nutrients?.kcal ||
      !row ||
      !hasPlausibleEnergy(nutrients) ||
      nutrients.proteinG > getGroup(row).maxProtein100
    )
      return [];
    const barcodes = packs.map(({ gtin13 }) => gtin13);
    return {
      row,
      nutrients,
      barcodes,
      servingG: findServingGrams(row),
      ...convertProductName(row, brandNames),
    };
  });
  const productsByBrand = groupBy(products, ({ brand }) => `${brand}`);
  const productsByLine = groupBy(products, ({ brand, row }) => `${brand} ${row.group}`);

  return products
    .sort((left, right) => Number(right.row.fdc_id) - Number(left.row.fdc_id))
    .map(({ row, nutrients, barcodes, servingG, name, brand }): SourceFood => {
      const { category, unit } = getGroup(row);
      const line = productsByLine.get(`${brand} ${row.group}`) ?? [];
      const grams =
        servingG ?? findUpperMedian(line.flatMap((other) => other.servingG ?? [])) ?? 100;
      const lineRows = line.map((other) => other.row);
      const labelServing = findServingSize([row], grams) ?? inferServingSize(row, lineRows, grams);

      // With no flavour typed, the best answer is a typical product of the brand's main line.
      const lineShare = line.length / (productsByBrand.get(`${brand}`)?.length ?? 1);
      const typicalProteinG = findUpperMedian(
        line.map((other) => other.nutrients.proteinG * (other.servingG ?? grams)),
      );
      const deviation = Math.abs((nutrients.proteinG * grams) / (typicalProteinG || 1) - 1);
      const isRecent = Number(row.fdc_id) >= FIRST_RECENT_ID;
      return {
        source: "branded",
        code: row.fdc_id,
        name: name || (brand ?? row.description),
        brand,
        impliedText: getImpliedText(row, (nutrients.proteinG * grams) / 100),
        category: category === "poultry" && !/chicken|turkey/i.test(name) ? "meat" : category,
        nutrients,
        portion: {
          grams,
          measures: row.serving_unit === "ml" ? [MILLILITRE] : (GROUP_MEASURES[row.group] ?? []),
          servingSize: labelServing ?? (unit ? { quantity: 1, unit } : undefined),
        },
        priorOffset: Math.round(
          BASE_PRIOR_OFFSET +
            LINE_SHARE_WEIGHT * lineShare -
            DEVIATION_WEIGHT * Math.min(MAX_DEVIATION, deviation) +
            (isRecent ? RECENT_BONUS : 0) -
            (servingG ? 0 : UNKNOWN_SERVING_PENALTY),
        ),
        barcodes,
      };
    });
}
