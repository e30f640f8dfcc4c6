import { normalizeUnitName } from "../unitNames";
import { bodyUnitSchema, type BodyUnit } from "../units";
import { COLUMN_HEADERS, TABLE_FORMATS, type Column, type TableFormat } from "./formats";

/** `unit` is the one that the header states, in lower case, or "". */
type ColumnPosition = { index: number; unit: string };

export type TableLayout = {
  format: TableFormat;
  headerRowIndex: number;
  headerCount: number;
  /** The last column is free text, in which an unquoted delimiter makes extra cells. */
  endsWithFreeText: boolean;
  columns: Partial<Record<Column, ColumnPosition>>;
  /** The unit of body weights that the table mentions outside a weight column. */
  mentionedWeightUnit: BodyUnit | null;
};

type Header = { name: string; unit: string };

const HEADER_WITH_UNIT = /^(.+?)[\s_([]+(g|kg|lbs?|st|kcal|cal|kj)[)\]]?$/;
const MAX_HEADER_LENGTH = 80;
const FREE_TEXT_HEADER = /note|comment|kommentar|remark|category|^log$/;
const FIGURE_COLUMNS: Column[] = ["energy", "protein", "weight", "metric"];

const KNOWN_HEADERS = new Set([
  ...Object.values(COLUMN_HEADERS).flat(),
  ...TABLE_FORMATS.flatMap(({ headers = [], anyHeader = [] }) => [...headers, ...anyHeader]),
]);

/** Lower case and trimmed, with full-width forms and no-break spaces as their plain equivalents. */
export function normalizeCell(cell: string): string {
  return cell.normalize("NFKC").trim().toLowerCase();
}

export function parseWeightUnit(text: string): BodyUnit | null {
  const unit = text && normalizeUnitName(text);
  return bodyUnitSchema.options.find((bodyUnit) => bodyUnit === unit) ?? null;
}

function parseHeader(cell: string): Header {
  const text = normalizeCell(cell.slice(0, MAX_HEADER_LENGTH).replace(/["#\uFEFF]/g, ""));
  const [, name = text, unit = ""] = HEADER_WITH_UNIT.exec(text) ?? [];
  return { name: name.replace(/[\s_]/g, ""), unit: /^(kj|kilojoule)/.test(name) ? "kj" : unit };
}

export function countKnownHeaders(cells: string[]): number {
  return cells.filter((cell) => cell !== "" && KNOWN_HEADERS.has(parseHeader(cell).name)).length;
}

function findColumn(headers: Header[], column: Column): ColumnPosition | undefined {
  for (const name of COLUMN_HEADERS[column]) {
    const index = headers.findIndex((header) => header.name === name);
    const header = headers[index];
    if (header) return { index, unit: header.unit };
  }
  return undefined;
}

/** `null` unless `format` describes the table. */
function matchColumns(format: TableFormat, headers: Header[], tabName: string | null) {
  const hasHeader = (name: string) => headers.some((header) => header.name === name);
  if (format.headers && !format.headers.every(hasHeader)) return null;
  if (format.anyHeader && !format.anyHeader.some(hasHeader)) return null;
  if (format.noHeader?.some(hasHeader)) return null;
  if (format.tabName && !format.tabName.test(tabName ?? "")) return null;

  const columns: TableLayout["columns"] = {};
  for (const column of format.columns) {
    const position = findColumn(headers, column);
    if (position) columns[column] = position;
  }
  const hasDatedFigures = columns.date && FIGURE_COLUMNS.some((column) => columns[column]);
  return format.columns.length === 0 || hasDatedFigures ? columns : null;
}

function findMentionedWeightUnit(format: TableFormat, firstRows: string[][]): BodyUnit | null {
  for (const cells of firstRows) {
    const unitText = format.weightUnitPattern?.exec(cells.map(normalizeCell).join(","))?.[1];
    if (unitText) return parseWeightUnit(unitText);
  }
  return null;
}

/** Finds the header among a table's `firstRows`, and the format that it belongs to. */
export function findTableLayout(firstRows: string[][], tabName: string | null): TableLayout | null {
  for (const [headerRowIndex, cells] of firstRows.entries()) {
    // One known word is a title, such as "Exercise".
    if (countKnownHeaders(cells) < 2) continue;
    const headers = cells.map(parseHeader);
    for (const format of TABLE_FORMATS) {
      const columns = matchColumns(format, headers, tabName);
      if (!columns) continue;
      return {
        format,
        headerRowIndex,
        headerCount: headers.length,
        endsWithFreeText: FREE_TEXT_HEADER.test(headers.at(-1)?.name ?? ""),
        columns,
        mentionedWeightUnit: findMentionedWeightUnit(format, firstRows),
      };
    }
  }
  return null;
}
