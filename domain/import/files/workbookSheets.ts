import { decode as decodeEntities, Parser, type Attributes } from "saxen";
import { createDamagedFileError } from "../importTask";
import { readTextChunks, type ByteSource } from "./byteSource";
import type { Sheet, SheetRow } from "./sheet";

const WORKBOOK_PATH = "xl/workbook.xml";
const RELATIONSHIPS_PATH = "xl/_rels/workbook.xml.rels";
const SHARED_STRINGS_PATH = "xl/sharedStrings.xml";

/** Cells further right are dropped. The widest export has about 100 columns. */
const MAX_COLUMN_COUNT = 500;

type XmlHandlers = {
  onOpenTag(name: string, getAttributes: () => Attributes, isEmpty: boolean): void;
  onCloseTag?(name: string): void;
  /** `parentName` is the element that directly holds the text. */
  onText?(text: string, parentName: string): void;
};

function removePrefix(qualifiedName: string): string {
  return qualifiedName.length > 2
    ? qualifiedName.slice(qualifiedName.indexOf(":") + 1)
    : qualifiedName;
}

/** Parses one chunk of `part` for each step of the returned iterator. */
function* streamXml(part: ByteSource, fileName: string, handlers: XmlHandlers): Iterator<void> {
  const parser = new Parser();
  let openTagName = "";
  parser.on("openTag", (name, getAttributes, _decodeEntities, isSelfClosing) => {
    openTagName = removePrefix(name);
    handlers.onOpenTag(openTagName, getAttributes, isSelfClosing);
  });
  parser.on("closeTag", (name) => {
    openTagName = "";
    handlers.onCloseTag?.(removePrefix(name));
  });
  parser.on("text", (text) => handlers.onText?.(decodeEntities(text), openTagName));
  parser.on("error", () => {
    throw createDamagedFileError(fileName);
  });
  for (const text of readTextChunks(part)) {
    parser.write(text);
    yield;
  }
  parser.end();
}

/** 0 for "A7", 27 for "AB7". */
function getColumnIndex(cellReference: string): number {
  let columnNumber = 0;
  for (let index = 0; cellReference.charCodeAt(index) >= 65; index++) {
    columnNumber = columnNumber * 26 + cellReference.charCodeAt(index) - 64;
  }
  return columnNumber - 1;
}

function* readRowBatches(part: ByteSource, fileName: string, sharedStrings: string[]) {
  const finishedRows: SheetRow[] = [];
  let row: SheetRow = { line: 0, cells: [] };
  let columnIndex = -1;
  let isSharedString = false;

  const chunkSteps = streamXml(part, fileName, {
    onOpenTag(name, getAttributes, isEmpty) {
      if (name === "c" && isEmpty) {
        columnIndex += 1;
      } else if (name === "c") {
        const { r: reference, t: type } = getAttributes();
        columnIndex = reference ? getColumnIndex(reference) : columnIndex + 1;
        isSharedString = type === "s";
      } else if (name === "row") {
        row = { line: Number(getAttributes().r ?? row.line + 1), cells: [] };
        columnIndex = -1;
      }
    },
    onText(text, parentName) {
      // <v> holds a value, and <t> one run of an inline string.
      if ((parentName !== "v" && parentName !== "t") || columnIndex >= MAX_COLUMN_COUNT) return;
      while (row.cells.length <= columnIndex) row.cells.push("");
      row.cells[columnIndex] += isSharedString ? (sharedStrings[Number(text)] ?? "") : text;
    },
    onCloseTag(name) {
      if (name === "row") finishedRows.push(row);
    },
  });
  while (!chunkSteps.next().done) yield finishedRows.splice(0);
}

export function isWorkbook(entries: ByteSource[]): boolean {
  return entries.some((entry) => entry.name === WORKBOOK_PATH);
}

/** The sheets of an XLSX file, given the entries of its archive. `yieldControl` is awaited between chunks. */
export async function openWorkbookSheets(
  entries: ByteSource[],
  fileName: string,
  yieldControl: () => Promise<void>,
): Promise<Sheet[]> {
  const partsByPath = new Map(entries.map((entry) => [entry.name, entry]));
  function getPart(path: string | undefined): ByteSource {
    const part = partsByPath.get(path ?? "");
    if (!part) throw createDamagedFileError(fileName);
    return part;
  }
  async function parsePart(path: string, handlers: XmlHandlers) {
    const chunkSteps = streamXml(getPart(path), fileName, handlers);
    while (!chunkSteps.next().done) await yieldControl();
  }

  const pathsByRelationshipId = new Map<string | undefined, string>();
  await parsePart(RELATIONSHIPS_PATH, {
    onOpenTag(_name, getAttributes) {
      const { Id: id, Target: target = "" } = getAttributes();
      pathsByRelationshipId.set(id, target.startsWith("/") ? target.slice(1) : `xl/${target}`);
    },
  });

  const sharedStrings: string[] = [];
  if (partsByPath.has(SHARED_STRINGS_PATH)) {
    await parsePart(SHARED_STRINGS_PATH, {
      onOpenTag(name) {
        if (name === "si") sharedStrings.push("");
      },
      onText(text, parentName) {
        if (parentName === "t") sharedStrings[sharedStrings.length - 1] += text;
      },
    });
  }

  const tabs: Attributes[] = [];
  let uses1904Dates = false;
  await parsePart(WORKBOOK_PATH, {
    onOpenTag(name, getAttributes) {
      if (name === "sheet") tabs.push(getAttributes());
      if (name === "workbookPr")
        uses1904Dates ||= /^(1|true)$/.test(getAttributes().date1904 ?? "");
    },
  });

  return tabs.map((tab) => {
    const tabName = decodeEntities(tab.name ?? "");
    const part = getPart(pathsByRelationshipId.get(tab["r:id"]));
    const rowBatches = readRowBatches(part, fileName, sharedStrings);
    return { label: `Sheet “${tabName}”`, tabName, uses1904Dates, rowBatches };
  });
}
