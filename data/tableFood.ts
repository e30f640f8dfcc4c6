import { createPortionFields, createServingNutrition, GRAMS_RANGE, type Food } from "@/domain/food";
import { isDrinkCategory, type FoodCategory } from "@/domain/foodCategory";
import { deriveFoodId } from "@/domain/ids";
import { isInRange } from "@/domain/numbers";
import { convertToPer100g } from "@/domain/nutrients";
import type { DietClass, TableFood } from "@/domain/search/foodTable";
import { CONTAINER_MILLILITRES, type Region } from "@/domain/search/region";
import {
  decodeNutrients,
  decodePortion,
  TABLE_SOURCES,
  type RecordPortion,
} from "./foodTableFormat";

/** The columns of `RecordRow`, and the joins that they need. */
export const SELECT_RECORDS = `
  SELECT records.entry_id, records.source, records.code, nutrients, name, us_name, german_name,
    (SELECT text FROM texts WHERE id = portion_id) AS portion,
    (SELECT text ->> 0 FROM texts WHERE id = brand_names_id) AS brand,
    (SELECT text FROM texts WHERE id = category_id) AS category,
    (SELECT text FROM texts WHERE id = diet_id) AS diet
  FROM records JOIN entries ON entries.id = records.entry_id`;

export type RecordRow = {
  entry_id: number;
  source: number;
  code: string;
  nutrients: string;
  name: string;
  us_name: string | null;
  german_name: string | null;
  portion: string;
  brand: string | null;
  category: FoodCategory;
  diet: DietClass | null;
};

/** Below this default portion, a food of those categories is a powder, a syrup or a cream. */
const MIN_DRINK_PORTION_G = 100;

/** A portion of more pieces than this is weighed rather than counted. */
const MAX_UNIT_COUNT = 12;

/** The size under which the table stores each standard container. Any other size is the food's own. */
const STORED_CONTAINER_MILLILITRES: Record<string, number> = {
  can: 330,
  bottle: 330,
  pint: 568,
  shot: 40,
  glass: 250,
};

function localizeDrinkPortion({ grams, measures }: RecordPortion, region: Region): RecordPortion {
  const localMeasures = measures.map((measure) => {
    if (STORED_CONTAINER_MILLILITRES[measure.name] !== measure.grams) return measure;
    // A standard bottle has the volume of a can.
    const container = measure.name === "bottle" ? "can" : measure.name;
    return { ...measure, grams: CONTAINER_MILLILITRES[region][container] ?? measure.grams };
  });
  return {
    grams: grams === measures[0]?.grams ? (localMeasures[0]?.grams ?? grams) : grams,
    measures: [...localMeasures, { name: "ml", grams: 1 }],
  };
}

function createWeighedNutrition(row: RecordRow, region: Region) {
  const storedPortion = decodePortion(row.portion);
  const isDrink =
    isDrinkCategory(row.category) &&
    TABLE_SOURCES[row.source] !== "branded" &&
    (row.category === "alcohol" || (storedPortion.grams ?? 0) >= MIN_DRINK_PORTION_G);
  const { grams, measures, servingSize } = isDrink
    ? localizeDrinkPortion(storedPortion, region)
    : storedPortion;
  const portionFields = createPortionFields(grams ?? 100, servingSize);
  const [countUnit] = measures;
  const isCountable =
    countUnit &&
    countUnit.grams * MAX_UNIT_COUNT >= portionFields.defaultPortionG &&
    (countUnit.name !== "fl oz" || region === "US") &&
    isInRange(countUnit.grams, GRAMS_RANGE);
  return {
    ...convertToPer100g(decodeNutrients(row.nutrients), 100),
    ...portionFields,
    serving: portionFields.serving ?? (isCountable ? countUnit : null),
    ...(measures.length > 0 && { measures }),
  };
}

export function createTableFood(row: RecordRow, region: Region, isGerman = false): TableFood {
  const source = TABLE_SOURCES[row.source] ?? "estimate";
  const englishName = (region === "US" && row.us_name) || row.name;
  const food: Food = {
    id: deriveFoodId(source, row.code),
    name: (isGerman && row.german_name) || englishName,
    brand: row.brand || null,
    barcode: null,
    source,
    externalId: row.code,
    category: row.category,
    ...(source === "menustat"
      ? createServingNutrition(decodeNutrients(row.nutrients), decodePortion(row.portion))
      : createWeighedNutrition(row, region)),
  };
  return { food, diet: row.diet, entryId: row.entry_id };
}
