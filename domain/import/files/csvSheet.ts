import Papa from "papaparse";
import { ImportError } from "../importTask";
import { CHUNK_BYTES, readTextChunks, type ByteSource } from "./byteSource";
import { MAX_HEADER_ROW_COUNT, type Sheet, type SheetRow } from "./sheet";

/** Scores a line, split by one candidate delimiter, as a header. */
type CountKnownHeaders = (cells: string[]) => number;

const DELIMITERS = [",", ";", "\t", "|"];

/** A longer row is the rest of the file inside a quote that never closes. */
const MAX_ROW_LENGTH = 100_000;

/** Yields text with LF line ends. Every chunk but the last holds at least `CHUNK_BYTES` characters. */
function* readNormalizedText(source: ByteSource): Generator<string, void> {
  let pendingText = "";
  for (const text of readTextChunks(source)) {
    pendingText += text;
    if (pendingText.length < CHUNK_BYTES) continue;
    const endIndex = pendingText.endsWith("\r") ? pendingText.length - 1 : pendingText.length;
    yield pendingText.slice(0, endIndex).replace(/\r\n?/g, "\n");
    pendingText = pendingText.slice(endIndex);
  }
  yield pendingText.replace(/\r\n?/g, "\n");
}

/** The delimiter under which one of the first lines has the most known headers. */
function findDelimiter(text: string, countKnownHeaders: CountKnownHeaders): string {
  let best = { delimiter: ",", headerCount: 0 };
  for (const line of text.split("\n", MAX_HEADER_ROW_COUNT)) {
    for (const delimiter of DELIMITERS.filter((candidate) => line.includes(candidate))) {
      const cells = line.split(delimiter);
      const headerCount = countKnownHeaders(cells);
      if (headerCount <= best.headerCount) continue;
      // Papa Parse honours a quote only directly after the delimiter, so the space must be in it.
      const isPadded = cells.slice(1).every((cell) => cell.startsWith(" "));
      best = {
        delimiter: isPadded && text.includes(`${delimiter} "`) ? `${delimiter} ` : delimiter,
        headerCount,
      };
    }
  }
  return best.delimiter;
}

function countLineBreaks(text: string, startIndex: number, endIndex: number): number {
  let count = 0;
  let index = text.indexOf("\n", startIndex);
  for (; index !== -1 && index < endIndex; index = text.indexOf("\n", index + 1)) count += 1;
  return count;
}

/** A spreadsheet that expects another delimiter saves each whole line as one quoted cell. */
function splitWrappedLine(cells: string[], delimiter: string): string[] {
  const [line = ""] = cells;
  if (!line.includes(delimiter) || cells.slice(1).some(Boolean)) return cells;
  const [innerCells = []] = Papa.parse<string[]>(line, { delimiter }).data;
  return innerCells.length >= cells.length ? innerCells : cells;
}

type ParsedRow = SheetRow & { startIndex: number; hasUnclosedQuote: boolean };

function parseRows(text: string, delimiter: string, firstLine: number): ParsedRow[] {
  const rows: ParsedRow[] = [];
  let line = firstLine;
  let startIndex = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    step({ data, errors, meta }) {
      const hasUnclosedQuote = errors.some((error) => error.code === "MissingQuotes");
      rows.push({ line, cells: splitWrappedLine(data, delimiter), startIndex, hasUnclosedQuote });
      line += countLineBreaks(text, startIndex, meta.cursor);
      startIndex = meta.cursor;
    },
  });
  return rows;
}

function* readRowBatches(
  source: ByteSource,
  countKnownHeaders: CountKnownHeaders,
): Iterable<SheetRow[]> {
  let delimiter: string | undefined;
  // The last row of a chunk may continue in the next one, so it is parsed again with it.
  let lastRow: ParsedRow | undefined;
  let lastRowText = "";
  for (const chunk of readNormalizedText(source)) {
    const text = lastRowText + chunk;
    delimiter ??= findDelimiter(text, countKnownHeaders);
    const rows = parseRows(text, delimiter, lastRow?.line ?? 1);
    lastRow = rows.pop();
    lastRowText = text.slice(lastRow?.startIndex);
    yield rows;
    if (lastRowText.length > MAX_ROW_LENGTH) break;
  }
  if (!lastRow) return;
  if (lastRow.hasUnclosedQuote || lastRowText.length > MAX_ROW_LENGTH) {
    throw new ImportError(
      `${source.name} is cut off or damaged: line ${lastRow.line} never ends. Export it again.`,
    );
  }
  yield [{ ...lastRow, lacksLineEnd: true }];
}

export function openCsvSheet(source: ByteSource, countKnownHeaders: CountKnownHeaders): Sheet {
  const rowBatches = readRowBatches(source, countKnownHeaders);
  return { label: source.name, tabName: null, uses1904Dates: false, rowBatches };
}
