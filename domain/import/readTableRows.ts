import { addCalendarDays, type CalendarDate } from "../calendarDate";
import { fitValuesToWeight, GRAMS_RANGE, type Amount } from "../food";
import type { Meal } from "../meal";
import { formatNumber, isInRange, roundHalfUp } from "../numbers";
import { NUTRIENT_KEYS, NUTRIENTS, type FoodNutrients, type NutrientKey } from "../nutrients";
import { PER_SERVING_RANGES } from "../nutrientSchemas";
import { PLANNING_DAYS } from "../planning";
import { GRAMS_PER_UNIT, type BodyUnit } from "../units";
import {
  createCellReader,
  quoteCell,
  RowError,
  type CellOptions,
  type CellReader,
} from "./cellReader";
import type { DateTime } from "./dateCell";
import { resolveMeal } from "./mealNames";
import type { KnownTable, TableRow } from "./readTables";
import { parseWeightUnit, type TableLayout } from "./tableLayout";

/** What a row of a diary stands for, from the least detailed. */
export const DETAIL_LEVELS = ["day", "meal", "food"] as const;

export type FoodRow = DateTime & {
  detail: (typeof DETAIL_LEVELS)[number];
  meal: Meal;
  /** The food's name, or the other app's name for the meal of a total. It may be blank. */
  name: string;
  amount: Amount | null;
  grams: number | null;
  /** `null` is unknown. */
  nutrients: Record<NutrientKey, number | null>;
};

type RowPosition = { tableLabel: string; line: number };

/** `unit` is `null` where neither the row nor its header states one. */
export type WeightRow = DateTime & RowPosition & { value: number; unit: BodyUnit | null };

/** `reason` continues "Line 12 …". */
export type UnreadableRow = RowPosition & { reason: string };

export type TableContents = {
  foodRows: FoodRow[];
  weightRows: WeightRow[];
  unreadableRows: UnreadableRow[];
};

const ROWS_PER_BATCH = 500;

const NOT_DELETED_VALUE = /^(0([.,]0*)?|false|falsch|faux|no)?$/;
/** What other apps call their quick adds, whose amounts mean nothing. */
const QUICK_ADD_NAME = /^(calories|quick[ -]?add.*)$/i;
const TOTAL_LABEL = /^(totals?|sum|average)\b/;
/** Also "Weight (Google Fit)". */
const WEIGHT_METRIC = /^(weight|gewicht)( ?\(.*\))?$/;

/** The values of a row that says enough to be logged again; `null` for one that is a quick add. */
export function getFoodValues({
  detail,
  name,
  amount,
  grams,
  nutrients,
}: FoodRow): FoodNutrients | null {
  const { kcal, proteinG } = nutrients;
  if (detail !== "food" || !name || !(amount || grams) || kcal === null || proteinG === null)
    return null;
  return { ...nutrients, kcal, proteinG };
}

function areValuesValidForWeight(row: FoodRow): boolean {
  const values = getFoodValues(row);
  const grams = row.grams ?? 0;
  if (!values || Object.values(values).some((value) => (value ?? 0) < 0)) return false;
  return isInRange(grams, GRAMS_RANGE) && fitValuesToWeight(values, grams) !== null;
}

/**
 * Throws for impossible energy or protein. Another impossible value, which crowd-sourced foods
 * have, becomes unknown. Only an entry with a weight may exceed the limits of a serving.
 */
function enforceNutrientRanges(row: FoodRow) {
  for (const key of NUTRIENT_KEYS) {
    const value = row.nutrients[key] ?? 0;
    if (value >= 0 && (value <= PER_SERVING_RANGES[key].max || areValuesValidForWeight(row)))
      continue;
    const { unit, label, presence } = NUTRIENTS[key];
    if (presence === "required") {
      throw new RowError(`has ${formatNumber(value, 1)} ${unit} for ${label.toLowerCase()}`);
    }
    row.nutrients[key] = null;
  }
}

function readGrams({ cells }: TableRow, amount: Amount | null, reader: CellReader): number | null {
  const gramsPerUnit = amount && GRAMS_PER_UNIT.get(amount.unit);
  if (gramsPerUnit) return roundHalfUp(amount.quantity * gramsPerUnit, 3);
  const unitGrams = reader.readNumber(cells, "unitGrams", "g") ?? 0;
  const unitCount = reader.readAmount(cells.amount)?.quantity ?? 0;
  const grams = reader.readNumber(cells, "grams", "g") ?? unitCount * unitGrams;
  return grams > 0 && Number.isFinite(grams) ? grams : null;
}

function readFoodRow(
  row: TableRow,
  layout: TableLayout,
  reader: CellReader,
  latestDate: CalendarDate,
): FoodRow | null {
  const { cells } = row;
  const mealName = reader.readKeyword(cells.meal);
  if (!cells.energy && !cells.protein) return null;
  // Lose It! lists exercise among the foods, with negative calories.
  if (mealName === "exercise" && !(Number(cells.protein) > 0)) return null;

  const { date, time } = reader.readDateTime(cells, latestDate);
  const nutrients = {
    kcal: reader.readNumber(cells, "energy", "kcal"),
    proteinG: reader.readNumber(cells, "protein", "g"),
    carbG: reader.readNumber(cells, "carbs", "g"),
    fatG: reader.readNumber(cells, "fat", "g"),
    fibreG: reader.readNumber(cells, "fibre", "g"),
  };
  if (nutrients.kcal === null && nutrients.proteinG === null) return null;

  const amount = reader.readAmount(cells.unit ? `${cells.amount} x ${cells.unit}` : cells.amount);
  const grams = readGrams(row, amount, reader);

  const isMealTotal = mealName ? mealName !== "total" : time !== null && time !== "00:00:00";
  const totalDetail = isMealTotal ? "meal" : "day";
  const detail = layout.columns.name ? "food" : totalDetail;
  const meal = detail === "day" ? "snack" : resolveMeal(mealName, time);
  const name = reader
    .readText(detail === "food" ? cells.name : cells.meal)
    .replace(QUICK_ADD_NAME, "");
  const foodRow: FoodRow = { date, time, detail, meal, name, amount, grams, nutrients };
  enforceNutrientRanges(foodRow);
  return foodRow;
}

function readWeight(
  { cells }: TableRow,
  layout: TableLayout,
  reader: CellReader,
  latestDate: CalendarDate,
) {
  const isMetricRow = WEIGHT_METRIC.test(reader.readKeyword(cells.metric));
  const column = isMetricRow ? "amount" : "weight";
  if (!cells[column]) return null;
  const dateTime = reader.readDateTime(cells, latestDate);
  const weight = reader.readNumberWithSuffix(cells, column);
  // Some apps write 0 on a day without a weigh-in.
  if (!weight?.value) return null;

  const unitText = weight.suffix || cells.unit || layout.columns[column]?.unit || "";
  const unit = parseWeightUnit(unitText);
  if (unitText && !unit) throw new RowError(`has ${quoteCell(unitText)} for a weight’s unit`);
  return { ...dateTime, value: weight.value, unit: unit ?? layout.mentionedWeightUnit };
}

/** A spreadsheet's sum below the table, or the rest of a note from the line above. */
function isAnnotation({ cells, cellCount }: TableRow, layout: TableLayout, reader: CellReader) {
  if (TOTAL_LABEL.test(reader.readKeyword(cells.date))) return true;
  const mayBeNote = layout.format.hasUnquotedNotes && cellCount < layout.headerCount;
  return Boolean(mayBeNote) && !/^\d+[-/.]\d+[-/.]\d+$/.test(cells.date ?? "");
}

/** `onBatch` is awaited after each batch of rows, with the batch's size. */
export async function readTableRows(
  table: KnownTable,
  options: CellOptions,
  onBatch: (rowCount: number) => Promise<void>,
): Promise<TableContents> {
  const { label: tableLabel, layout, rows } = table;
  const reader = createCellReader(table, options);
  const lastPlannedDate = addCalendarDays(options.today, PLANNING_DAYS);
  const contents: TableContents = { foodRows: [], weightRows: [], unreadableRows: [] };

  function readRow(row: TableRow) {
    if (isAnnotation(row, layout, reader)) return;
    if (row.hasExtraCells) throw new RowError("has more values than there are columns");
    if (!NOT_DELETED_VALUE.test(reader.readKeyword(row.cells.deleted))) return;
    const foodRow = readFoodRow(row, layout, reader, lastPlannedDate);
    const weight = readWeight(row, layout, reader, options.today);
    if (foodRow) contents.foodRows.push(foodRow);
    if (weight) contents.weightRows.push({ ...weight, tableLabel, line: row.line });
  }

  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_BATCH) {
    const batch = rows.slice(startIndex, startIndex + ROWS_PER_BATCH);
    for (const row of batch) {
      try {
        readRow(row);
      } catch (error) {
        if (!(error instanceof RowError)) throw error;
        contents.unreadableRows.push({ tableLabel, line: row.line, reason: error.message });
      }
    }
    await onBatch(batch.length);
  }
  return contents;
}
