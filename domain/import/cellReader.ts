import { SUPPORTED_DATES, type CalendarDate } from "../calendarDate";
import { memoizeByText } from "../collections";
import type { Amount } from "../food";
import { roundHalfUp } from "../numbers";
import { SERVING_UNIT } from "../portion";
import { MAX_NAME_LENGTH } from "../text";
import { normalizeUnitName } from "../unitNames";
import { findConversionFactor } from "../units";
import { parseDateCell, parseTimeCell, type DateOrder, type DateTime } from "./dateCell";
import type { Column } from "./formats";
import {
  detectDecimalSeparator,
  isMissingValue,
  parseLeadingNumber,
  type DecimalSeparator,
} from "./numberCell";
import type { KnownTable, TableRow } from "./readTables";
import { normalizeCell } from "./tableLayout";

/** Why one row cannot be read. The message continues "Line 12 …", in the user's words. */
export class RowError extends Error {}

export type CellOptions = { dateOrder: DateOrder; timeZone: string; today: CalendarDate };

type Cells = TableRow["cells"];

const NUMBER_LABELS = {
  energy: "calories",
  protein: "protein",
  carbs: "carbs",
  fat: "fat",
  fibre: "fibre",
  weight: "a weight",
  amount: "an amount",
  grams: "grams",
  unitGrams: "a serving’s weight",
} satisfies Partial<Record<Column, string>>;

type NumberColumn = keyof typeof NUMBER_LABELS;

const NUMBER_COLUMNS = Object.keys(NUMBER_LABELS) as NumberColumn[];

/** The number of leading rows that are searched for a decimal separator. */
const SEPARATOR_SAMPLE_SIZE = 1000;
const MAX_QUOTED_LENGTH = 30;

/** The apostrophe with which an export keeps a spreadsheet from running a name as a formula. */
const FORMULA_ESCAPE = /(^|;)'(?="*[=+@-])/g;

export function quoteCell(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `“${text.slice(0, MAX_QUOTED_LENGTH)}…”` : `“${text}”`;
}

/** One line of storable text. */
function cleanText(text: string): string {
  return text
    .replace(FORMULA_ESCAPE, "$1")
    .normalize("NFC")
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\p{Cc}\p{Cs}\s]+/gu, " ")
    .trim();
}

/**
 * How each column reads "1,250": by its own decimals, else by those of the other columns. Energy
 * that is otherwise whole does not have three decimals, so there it marks thousands.
 */
function findDecimalSeparators(rows: TableRow[]): Map<NumberColumn, DecimalSeparator | null> {
  const sample = rows.slice(0, SEPARATOR_SAMPLE_SIZE);
  function findOwnSeparator(column: NumberColumn) {
    for (const { cells } of sample) {
      const separator = cells[column] && detectDecimalSeparator(cells[column]);
      if (separator) return separator;
    }
    return null;
  }
  const ownSeparators = NUMBER_COLUMNS.map(findOwnSeparator);
  const tableSeparator = ownSeparators.find(Boolean) ?? null;
  return new Map(
    NUMBER_COLUMNS.map((column, index) => {
      const isWholeEnergy = column === "energy" && tableSeparator !== ".";
      return [column, ownSeparators[index] ?? (isWholeEnergy ? null : (tableSeparator ?? "."))];
    }),
  );
}

/** "x 0.75 cup" after the quantity 2 is 1.5 cups. Text that names no unit is a serving. */
function parseAmount(text: string, separator: DecimalSeparator | null): Amount | null {
  const count = parseLeadingNumber(text, separator);
  if (!count) return null;
  const unitText = count.suffix.replace(/^[x×]\s+/i, "");
  const size = parseLeadingNumber(unitText, ".");
  const hasSize = size !== null && /^\p{L}/u.test(size.suffix);
  const unit = cleanText(normalizeUnitName(hasSize ? size.suffix : unitText));
  const quantity = roundHalfUp(count.value * (hasSize ? size.value : 1), 4);
  if (!(quantity > 0 && Number.isFinite(quantity))) return null;
  return { quantity, unit: /^\p{L}/u.test(unit) && unit !== "each" ? unit : SERVING_UNIT };
}

/** Reads the values of one table's cells. A function throws `RowError` for text that it cannot read. */
export function createCellReader(
  { layout, rows, uses1904Dates }: KnownTable,
  options: CellOptions,
) {
  const separators = findDecimalSeparators(rows);
  const dateOptions = { ...options, uses1904Dates };
  const readKeyword = memoizeByText(normalizeCell);
  const parseDate = memoizeByText((text) => parseDateCell(readKeyword(text), dateOptions));
  const parseTime = memoizeByText((text) => parseTimeCell(readKeyword(text)));
  const readAmount = memoizeByText((text) => parseAmount(text, separators.get("amount") ?? null));

  function readDateTime(cells: Cells, latestDate: CalendarDate): DateTime {
    if (!cells.date) throw new RowError("has no date");
    const dateTime = parseDate(cells.date);
    if (!dateTime || dateTime.date < SUPPORTED_DATES.from) {
      throw new RowError(`has ${quoteCell(cells.date)} for a date`);
    }
    if (dateTime.date > latestDate)
      throw new RowError(`has a date in the future, ${dateTime.date}`);
    return dateTime.time || !cells.time
      ? dateTime
      : { date: dateTime.date, time: parseTime(cells.time) };
  }

  /** The cell's number and any text after it; `null` for a blank or unknown value. */
  function readNumberWithSuffix(cells: Cells, column: NumberColumn) {
    const text = cells[column];
    if (text === undefined) return null;
    const number = parseLeadingNumber(text, separators.get(column) ?? null);
    if (number || isMissingValue(text)) return number;
    throw new RowError(`has ${quoteCell(text)} for ${NUMBER_LABELS[column]}`);
  }

  /** The cell's value in `unit`, converted from the unit that the cell or its header states. */
  function readNumber(cells: Cells, column: NumberColumn, unit: string): number | null {
    const number = readNumberWithSuffix(cells, column);
    if (!number) return null;
    const statedUnit = number.suffix || layout.columns[column]?.unit || unit;
    const factor =
      statedUnit === unit ? 1 : findConversionFactor(normalizeUnitName(statedUnit), unit);
    if (factor) return number.value * factor;
    throw new RowError(`has ${quoteCell(cells[column] ?? "")} for ${NUMBER_LABELS[column]}`);
  }

  const readText = memoizeByText(cleanText);
  return { readKeyword, readText, readAmount, readDateTime, readNumberWithSuffix, readNumber };
}

export type CellReader = ReturnType<typeof createCellReader>;
