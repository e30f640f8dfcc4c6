import { memoizeByText } from "../collections";
import {
  createEntryContent,
  DEFAULT_QUICK_ADD_NAME,
  type Entry,
  type EntryContent,
  type QuickContent,
} from "../entry";
import { createServingNutrition, type Food } from "../food";
import { deriveFoodId } from "../ids";
import { MEAL_LABELS } from "../meal";
import { NUTRIENT_KEYS, scaleNutrients, type FoodNutrients } from "../nutrients";
import { createPortion, findPortionError, getDefaultPortion, type Portion } from "../portion";
import { capitalize, MAX_NAME_LENGTH } from "../text";
import { GRAMS_PER_UNIT } from "../units";
import { getFoodValues, type FoodRow } from "./readTableRows";

const TOTAL_SUFFIX = " (imported total)";
const DAY_TOTAL_NAME = `Whole day${TOTAL_SUFFIX}`;

function getQuickEntryName({ detail, name, meal }: FoodRow): string {
  if (detail === "food") return name || DEFAULT_QUICK_ADD_NAME;
  if (detail === "day") return DAY_TOTAL_NAME;
  const ownName = capitalize(name) + TOTAL_SUFFIX;
  return name && ownName.length <= MAX_NAME_LENGTH ? ownName : MEAL_LABELS[meal] + TOTAL_SUFFIX;
}

/** The name decides `totalOf`, so that a total is still one after our own export is imported. */
function createQuickContent(row: FoodRow): QuickContent {
  const nameSnapshot = getQuickEntryName(row);
  const content = { type: "quick" as const, nameSnapshot, ...scaleNutrients(row.nutrients, 1) };
  if (!nameSnapshot.endsWith(TOTAL_SUFFIX)) return content;
  return { ...content, totalOf: nameSnapshot === DAY_TOTAL_NAME ? "day" : "meal" };
}

/** Returns the function that turns a row into an entry. Rows of one name and unit share a food id. */
export function createEntryBuilder() {
  const getFoodId = memoizeByText((code) => deriveFoodId("import", code));

  /** The row as one portion of a food. With `grams` of `null`, the food has no weight. */
  function createRowPortion(row: FoodRow, values: FoodNutrients, grams: number | null): Portion {
    const amount = row.amount ?? { quantity: row.grams ?? 1, unit: "g" };
    const isPlainWeight = grams !== null && GRAMS_PER_UNIT.has(amount.unit);
    const food: Food = {
      id: getFoodId(`${row.name.toLowerCase()}:${grams === null ? amount.unit : ""}`),
      name: row.name,
      brand: null,
      barcode: null,
      source: "import",
      externalId: null,
      ...createServingNutrition(values, { grams, servingSize: isPlainWeight ? undefined : amount }),
    };
    return (isPlainWeight && createPortion(food, amount)) || getDefaultPortion(food);
  }

  function createContent(row: FoodRow): EntryContent {
    const values = getFoodValues(row);
    if (!values) return createQuickContent(row);
    const content = createEntryContent(createRowPortion(row, values, row.grams));
    if (row.grams === null) return content;

    const totals = scaleNutrients(values, 1);
    const hasRowTotals = NUTRIENT_KEYS.every((key) => content[key] === totals[key]);
    if (content.type === "weighed" && hasRowTotals) return content;
    // A weight trims values that it cannot hold, such as 130 kcal in 14 g. The totals matter more.
    const servingPortion = createRowPortion(row, values, null);
    return findPortionError(servingPortion) ? content : createEntryContent(servingPortion);
  }

  /** `indexInDay` keeps the file's order within a meal. */
  return function buildEntry(row: FoodRow, indexInDay: number): Entry {
    const { date, meal } = row;
    return { ...createContent(row), date, meal, createdAt: Date.parse(date) + indexInDay };
  };
}
