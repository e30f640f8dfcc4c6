import { countDaysBetween, getDateSpan, type CalendarDate } from "../calendarDate";
import { groupBy } from "../collections";
import { sumBy } from "../statistics";
import { compareStrings } from "../text";
import type { BodyUnit } from "../units";
import { detectDateOrder, parseDateCell, type DateOrder } from "./dateCell";
import type { ReportProgress } from "./importTask";
import {
  DETAIL_LEVELS,
  readTableRows,
  type FoodRow,
  type TableContents,
  type UnreadableRow,
  type WeightRow,
} from "./readTableRows";
import type { KnownTable, Table } from "./readTables";

export type HistoryOptions = {
  today: CalendarDate;
  timeZone: string;
  /** The user's answer, for dates that fit both orders. */
  dateOrder?: DateOrder;
};

/** `example` is a date as the file writes it, and `order` the order that it was read in. */
export type DateQuestion = {
  example: string;
  order: DateOrder;
  readings: Record<DateOrder, CalendarDate>;
};

/** What the chosen files hold, before anything is compared with the user's diary. */
export type History = {
  /** The apps that wrote the tables with something to import, where the headers tell. */
  apps: string[];
  /** Oldest first. */
  days: { date: CalendarDate; rows: FoodRow[] }[];
  /** Oldest first. */
  weightRows: WeightRow[];
  /** The unit that the files mention outside their weight columns. */
  mentionedWeightUnit: BodyUnit | null;
  unreadableRows: UnreadableRow[];
  /** Present where the files cannot settle day against month. */
  dateQuestion: DateQuestion | null;
  /** The tables that hold nothing to import. */
  unusedTables: Table[];
};

/** The order of a table's dates, with the question to ask if it is only a guess or an answer. */
function resolveDateOrder({ layout, rows, uses1904Dates }: KnownTable, options: HistoryOptions) {
  const texts = [...new Set(rows.map(({ cells }) => cells.date ?? ""))].map((text) =>
    text.toLowerCase(),
  );
  const detectedOrder = detectDateOrder(texts);
  if (detectedOrder === "either") return { order: "dayFirst" as const };
  if (detectedOrder !== "ambiguous") return { order: detectedOrder };
  const { slashDateOrder, likelyDateOrder } = layout.format;
  if (slashDateOrder && texts.some((text) => text.includes("/"))) return { order: slashDateOrder };

  const datedTexts = texts.flatMap((example) => {
    const readDate = (dateOrder: DateOrder) =>
      parseDateCell(example, { ...options, dateOrder, uses1904Dates })?.date;
    const [dayFirst, monthFirst] = [readDate("dayFirst"), readDate("monthFirst")];
    return dayFirst && monthFirst ? [{ example, readings: { dayFirst, monthFirst } }] : [];
  });
  function countSpannedDays(order: DateOrder): number {
    const span = getDateSpan(datedTexts.map(({ readings }) => readings[order]));
    return span ? countDaysBetween(span.from, span.to) : 0;
  }
  // A diary is more likely twelve days in a row than one day of each month.
  const shortestSpanOrder =
    countSpannedDays("monthFirst") < countSpannedDays("dayFirst") ? "monthFirst" : "dayFirst";
  const order = options.dateOrder ?? likelyDateOrder ?? shortestSpanOrder;
  const ambiguousDate = datedTexts.find(
    ({ readings }) => readings.dayFirst !== readings.monthFirst,
  );
  return { order, question: ambiguousDate && { ...ambiguousDate, order } };
}

function sumKcal(rows: FoodRow[]): number {
  return sumBy(rows, (row) => row.nutrients.kcal ?? 0);
}

/** Compares by level of detail, then by energy: the smaller version was exported during the day. */
function isBetterVersion(rows: FoodRow[], otherRows: FoodRow[]): boolean {
  const getLevel = ([row]: FoodRow[]) => (row ? DETAIL_LEVELS.indexOf(row.detail) : -1);
  const levelDifference = getLevel(rows) - getLevel(otherRows);
  return levelDifference === 0 ? sumKcal(rows) > sumKcal(otherRows) : levelDifference > 0;
}

/**
 * A table's rows of one date and one level of detail are a complete version of that day. Keeps the
 * best version of each day in `rowsByDate`, so that a summary never adds to its detail.
 */
function mergeFoodRows(rowsByDate: Map<CalendarDate, FoodRow[]>, foodRows: FoodRow[]) {
  for (const detail of DETAIL_LEVELS) {
    const detailRows = foodRows.filter((row) => row.detail === detail);
    for (const [date, rows] of groupBy(detailRows, (row) => row.date)) {
      if (isBetterVersion(rows, rowsByDate.get(date) ?? [])) rowsByDate.set(date, rows);
    }
  }
}

/** A meal that totals nothing is left out, unless it is all that marks the day as logged. */
function dropEmptyTotals(rows: FoodRow[]): FoodRow[] {
  const keptRows = rows.filter(
    (row) => row.detail === "food" || Object.values(row.nutrients).some(Boolean),
  );
  return keptRows.length > 0 ? keptRows : rows.slice(0, 1);
}

/** Without times, a file that lists the newest date first also lists a day's last reading first. */
function orderOldestFirst(weightRows: WeightRow[]): WeightRow[] {
  const isNewestFirst = (weightRows[0]?.date ?? "") > (weightRows.at(-1)?.date ?? "");
  return isNewestFirst ? [...weightRows].reverse() : weightRows;
}

function isKnownTable(table: Table): table is KnownTable {
  return table.layout !== null;
}

/** Reads the rows of `tables` and joins them into one history. */
export async function readHistory(
  tables: Table[],
  options: HistoryOptions,
  reportProgress: ReportProgress,
): Promise<History> {
  const knownTables = tables.filter(isKnownTable);
  const rowCount = sumBy(knownTables, (table) => table.rows.length);
  let readRowCount = 0;
  function reportBatch(batchSize: number) {
    readRowCount += batchSize;
    return reportProgress(readRowCount / rowCount);
  }

  const rowsByDate = new Map<CalendarDate, FoodRow[]>();
  const allContents: TableContents[] = [];
  const usedTables: Table[] = [];
  let dateQuestion: DateQuestion | null = null;
  for (const table of knownTables) {
    const { order, question = null } = resolveDateOrder(table, options);
    const contents = await readTableRows(table, { ...options, dateOrder: order }, reportBatch);
    mergeFoodRows(rowsByDate, contents.foodRows);
    allContents.push(contents);
    await reportBatch(0);
    if (contents.foodRows.length + contents.weightRows.length > 0) usedTables.push(table);
    if (usedTables.at(-1) === table || contents.unreadableRows.length > 0)
      dateQuestion ??= question;
  }

  return {
    apps: [...new Set(usedTables.flatMap((table) => table.layout?.format.app ?? []))],
    days: [...rowsByDate]
      .map(([date, rows]) => ({ date, rows: dropEmptyTotals(rows) }))
      .sort((left, right) => compareStrings(left.date, right.date)),
    weightRows: allContents
      .flatMap((contents) => orderOldestFirst(contents.weightRows))
      .sort(
        (left, right) =>
          compareStrings(left.date, right.date) ||
          compareStrings(left.time ?? "", right.time ?? ""),
      ),
    mentionedWeightUnit:
      knownTables.map(({ layout }) => layout.mentionedWeightUnit).find(Boolean) ?? null,
    unreadableRows: allContents.flatMap((contents) => contents.unreadableRows),
    dateQuestion,
    unusedTables: tables.filter((table) => !usedTables.includes(table)),
  };
}
