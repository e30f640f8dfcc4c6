import { formatNumber } from "../numbers";
import { sumBy } from "../statistics";
import { readAllBytes, splitBytes, type ByteSource } from "./files/byteSource";
import { openCsvSheet } from "./files/csvSheet";
import { MAX_HEADER_ROW_COUNT, type Sheet, type SheetRow } from "./files/sheet";
import { isWorkbook, openWorkbookSheets } from "./files/workbookSheets";
import { hasZipSignature, listZipEntries } from "./files/zipArchive";
import type { Column } from "./formats";
import {
  createSizeLimitError,
  IMPORT_LIMITS,
  ImportError,
  type ReportProgress,
} from "./importTask";
import { countKnownHeaders, findTableLayout, type TableLayout } from "./tableLayout";

/** A file that the user chose. `byteCount` is known before the file is read into memory. */
export type ChosenFile = { name: string; byteCount: number; readBytes(): Promise<Uint8Array> };

export type TableRow = {
  line: number;
  /** Trimmed text of the layout's columns. A blank cell is absent. */
  cells: Partial<Record<Column, string>>;
  cellCount: number;
  /** Values lie beyond the last header, so the others may be under the wrong headers. */
  hasExtraCells: boolean;
};

/** `layout` is `null` for a table of no known format. */
export type Table = Pick<Sheet, "label" | "uses1904Dates"> & {
  layout: TableLayout | null;
  rows: TableRow[];
};

export type KnownTable = Table & { layout: TableLayout };

/** Longer than any name that can be stored. It bounds the cost of matching patterns in a cell. */
const MAX_CELL_LENGTH = 400;

const ARCHIVE_PATH = /\.(zip|xlsx)$/i;
const CSV_PATH = /\.(csv|tsv)$/i;
/** macOS adds a hidden "._name" metadata file for each file to an archive. */
const HIDDEN_PATH = /(^|\/)\.[^/]*$/;

/** Counts what one import has read, for its limits and its progress. */
function createReadTracker(reportProgress: ReportProgress) {
  let sourceCount = 0;
  let declaredByteCount = 0;
  let readByteCount = 0;
  let rowCount = 0;

  function trackSource(source: ByteSource): ByteSource {
    sourceCount += 1;
    declaredByteCount += source.byteCount;
    if (declaredByteCount > IMPORT_LIMITS.unpackedBytes) throw createSizeLimitError();
    if (sourceCount > IMPORT_LIMITS.fileCount) {
      throw new ImportError(
        `This is more than ${formatNumber(IMPORT_LIMITS.fileCount)} files. Choose fewer at a time.`,
      );
    }
    function* readChunks() {
      for (const chunk of source.readChunks()) {
        readByteCount += chunk.length;
        // A workbook can list one part as many sheets.
        if (readByteCount > IMPORT_LIMITS.unpackedBytes) throw createSizeLimitError();
        yield chunk;
      }
    }
    return { ...source, readChunks };
  }

  function countRows(addedRowCount: number) {
    rowCount += addedRowCount;
    if (rowCount <= IMPORT_LIMITS.rowCount) return;
    throw new ImportError(
      `This is more than ${formatNumber(IMPORT_LIMITS.rowCount)} rows. Choose fewer files, or export a shorter period.`,
    );
  }

  const yieldControl = () => reportProgress(readByteCount / Math.max(1, declaredByteCount));
  return { trackSource, countRows, yieldControl };
}

type ReadTracker = ReturnType<typeof createReadTracker>;

/** The contents decide what a file is, as its name is often not the original. */
async function openSheets(
  name: string,
  bytes: Uint8Array,
  tracker: ReadTracker,
  depth = 1,
): Promise<Sheet[]> {
  if (!hasZipSignature(bytes)) {
    const source = { name, byteCount: bytes.length, readChunks: () => splitBytes(bytes) };
    return [openCsvSheet(tracker.trackSource(source), countKnownHeaders)];
  }
  if (depth > IMPORT_LIMITS.archiveDepth) {
    throw new ImportError(`${name} is inside too many ZIP files. Unpack them first.`);
  }
  const entries = listZipEntries(bytes, name);
  if (isWorkbook(entries)) {
    return openWorkbookSheets(entries.map(tracker.trackSource), name, tracker.yieldControl);
  }

  const sheets: Sheet[] = [];
  for (const entry of entries.filter((candidate) => !HIDDEN_PATH.test(candidate.name))) {
    const source = { ...entry, name: entry.name.slice(entry.name.lastIndexOf("/") + 1) };
    if (CSV_PATH.test(source.name)) {
      sheets.push(openCsvSheet(tracker.trackSource(source), countKnownHeaders));
    } else if (ARCHIVE_PATH.test(source.name)) {
      const innerBytes = await readAllBytes(tracker.trackSource(source), tracker.yieldControl);
      sheets.push(...(await openSheets(source.name, innerBytes, tracker, depth + 1)));
    }
  }
  return sheets;
}

function hasText(cell: string): boolean {
  return cell.trim() !== "";
}

function selectColumns(rows: SheetRow[], layout: TableLayout, isCsv: boolean): TableRow[] {
  const positions = Object.entries(layout.columns).map(([column, { index }]) => ({
    column: column as Column,
    index,
  }));
  const checksExtraCells = isCsv && !layout.endsWithFreeText;
  return rows.map((row) => {
    const cells: TableRow["cells"] = {};
    for (const { column, index } of positions) {
      const text = row.cells[index]?.trim().slice(0, MAX_CELL_LENGTH);
      if (text) cells[column] = text;
    }
    const hasExtraCells = checksExtraCells && row.cells.slice(layout.headerCount).some(hasText);
    return { line: row.line, cells, cellCount: row.cells.length, hasExtraCells };
  });
}

/** A file that ends inside a row has a last line without a line end and with too few cells. */
function isCutOff(lastRow: SheetRow, earlierRows: TableRow[], layout: TableLayout): boolean {
  const { cells, lacksLineEnd } = lastRow;
  if (!lacksLineEnd || cells.length >= layout.headerCount) return false;
  const isRestOfNote = layout.format.hasUnquotedNotes && !/^[\d./-]+$/.test(cells[0] ?? "");
  const isCompleteRow = (row: TableRow) => /^\d/.test(row.cells.date ?? "");
  return (
    !isRestOfNote && !earlierRows.some((row) => row.cellCount <= cells.length && isCompleteRow(row))
  );
}

async function readTable(sheet: Sheet, tracker: ReadTracker): Promise<Table> {
  const { label, tabName, uses1904Dates } = sheet;
  const batches = sheet.rowBatches[Symbol.iterator]();
  async function readNextBatch(): Promise<SheetRow[] | null> {
    await tracker.yieldControl();
    const batch = batches.next();
    return batch.done ? null : batch.value.filter((row) => row.cells.some(hasText));
  }

  let firstRows: SheetRow[] = [];
  while (firstRows.length < MAX_HEADER_ROW_COUNT) {
    const batch = await readNextBatch();
    if (!batch) break;
    firstRows = firstRows.concat(batch);
  }
  const headerCandidates = firstRows.slice(0, MAX_HEADER_ROW_COUNT).map((row) => row.cells);
  const layout = findTableLayout(headerCandidates, tabName);
  const rows: TableRow[] = [];
  if (!layout?.columns.date) return { label, uses1904Dates, layout, rows };

  let lastRow: SheetRow | undefined;
  let batch: SheetRow[] | null = firstRows.slice(layout.headerRowIndex + 1);
  for (; batch; batch = await readNextBatch()) {
    tracker.countRows(batch.length);
    for (const row of selectColumns(batch, layout, tabName === null)) rows.push(row);
    lastRow = batch.at(-1) ?? lastRow;
  }
  if (lastRow && isCutOff(lastRow, rows.slice(0, -1), layout)) {
    throw new ImportError(
      `${label} is cut off in line ${lastRow.line}. Download or export it again.`,
    );
  }
  return { label, uses1904Dates, layout, rows };
}

/** Every table in `files`, at any depth of an archive. Throws `ImportError` to refuse them all. */
export async function readTables(
  files: ChosenFile[],
  reportProgress: ReportProgress,
): Promise<Table[]> {
  const byteCount = sumBy(files, (file) => file.byteCount);
  if (byteCount > IMPORT_LIMITS.unpackedBytes) throw createSizeLimitError();

  const tracker = createReadTracker(reportProgress);
  const sheets: Sheet[] = [];
  for (const file of files) {
    sheets.push(...(await openSheets(file.name, await file.readBytes(), tracker)));
  }
  const tables: Table[] = [];
  for (const sheet of sheets) tables.push(await readTable(sheet, tracker));
  return tables;
}
