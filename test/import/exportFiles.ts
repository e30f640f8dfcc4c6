import { strToU8, zipSync, type Zippable } from "fflate";
import type { AccountStore } from "@/db/accountStore";
import { saveImport } from "@/db/import/saveImport";
import { addCalendarDays, type CalendarDate } from "@/domain/calendarDate";
import { createImportPreview, type ImportPreview } from "@/domain/import/importPreview";
import { readHistory, type HistoryOptions } from "@/domain/import/readHistory";
import { readTables, type ChosenFile } from "@/domain/import/readTables";
import type { BodyUnit } from "@/domain/units";

export type FileContent = string | Uint8Array;

export const HISTORY_OPTIONS: HistoryOptions = { today: "2027-01-08", timeZone: "Europe/Berlin" };

export async function ignoreProgress(): Promise<void> {}

function toBytes(content: FileContent): Uint8Array {
  return typeof content === "string" ? strToU8(content) : content;
}

export function joinLines(...lines: string[]): string {
  return `${lines.join("\n")}\n`;
}

export function createChosenFile(content: FileContent, name = "export"): ChosenFile {
  const bytes = toBytes(content);
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

export function createZip(contentsByPath: Record<string, FileContent>): Uint8Array {
  const entries = Object.entries(contentsByPath).map(([path, content]) => [path, toBytes(content)]);
  return zipSync(Object.fromEntries(entries) as Zippable, { mtime: "2026-06-01" });
}

/** An XLSX file with shared strings, in which `null` omits a cell. */
export function createWorkbook(
  rowsByTabName: Record<string, (string | number | null)[][]>,
  workbookProperties = "",
): Uint8Array {
  const escapeXml = (text: string) => text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
  const stringIndexes = new Map<string, number>();
  function formatCell(value: string | number | null, reference: string): string {
    if (value === null) return "";
    if (typeof value === "number") return `<c r="${reference}" t="n"><v>${value}</v></c>`;
    if (!stringIndexes.has(value)) stringIndexes.set(value, stringIndexes.size);
    return `<c r="${reference}" t="s"><v>${stringIndexes.get(value)}</v></c>`;
  }

  const parts: Record<string, string> = {};
  let [tabs, relationships] = ["", ""];
  for (const [tabIndex, [tabName, rows]] of Object.entries(rowsByTabName).entries()) {
    const rowElements = rows.map((values, rowIndex) => {
      const cells = values.map((value, index) =>
        formatCell(value, String.fromCharCode(65 + index) + (rowIndex + 1)),
      );
      return `<row r="${rowIndex + 1}">${cells.join("")}</row>`;
    });
    parts[`xl/worksheets/sheet${tabIndex}.xml`] =
      `<worksheet><sheetData>${rowElements.join("")}</sheetData></worksheet>`;
    tabs += `<sheet name="${escapeXml(tabName)}" r:id="rId${tabIndex}"/>`;
    relationships += `<Relationship Id="rId${tabIndex}" Target="worksheets/sheet${tabIndex}.xml"/>`;
  }
  const strings = [...stringIndexes.keys()].map((text) => `<si><t>${escapeXml(text)}</t></si>`);
  return createZip({
    ...parts,
    "xl/workbook.xml": `<workbook><workbookPr ${workbookProperties}/><sheets>${tabs}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${relationships}</Relationships>`,
    "xl/sharedStrings.xml": `<sst>${strings.join("")}</sst>`,
  });
}

export async function previewFiles(
  contents: FileContent[],
  { weightUnit = "kg", ...options }: Partial<HistoryOptions> & { weightUnit?: BodyUnit } = {},
): Promise<ImportPreview> {
  const tables = await readTables(
    contents.map((content) => createChosenFile(content)),
    ignoreProgress,
  );
  const history = await readHistory(tables, { ...HISTORY_OPTIONS, ...options }, ignoreProgress);
  return createImportPreview(history, history.mentionedWeightUnit ?? weightUnit);
}

export const WEIGHTS = joinLines("Date,Weight (kg)", "2026-05-20,80", "2026-05-21,79.6");

export async function importFiles(store: AccountStore, files: string[], replacesExisting = false) {
  return saveImport(
    store,
    { preview: await previewFiles(files), replacesExisting },
    ignoreProgress,
  );
}

export const MYFITNESSPAL_HEADER =
  "Date,Meal,Time,Calories,Fat (g),Polyunsaturated Fat,Carbohydrates (g),Protein (g),Vitamin A,Note";

export const LOSE_IT_HEADER =
  "Date,Name,Icon,Meal,Quantity,Units,Calories,Deleted,Fat (g),Protein (g),Carbohydrates (g)";

/** 20 May: 520 kcal and 68.5 g of protein. 21 May: 410 kcal and 44 g. */
export const CRONOMETER_SERVINGS = joinLines(
  "Day,Time,Group,Food Name,Amount,Energy (kcal),Carbs (g),Fat (g),Protein (g),Category",
  '2026-05-20,7:10 AM,"Breakfast","Kefir, Plain","300.00 g",180.00,14.00,9.00,10.50,""',
  '2026-05-20,,"Uncategorized","Moor Isolate","1.50 Scoops",170.00,3.00,2.00,29.00,""',
  '2026-05-20,,"Uncategorized","Moor Isolate","1.50 Scoops",170.00,3.00,2.00,29.00,""',
  '2026-05-21,19:30,"Late","Zander Fillet","8.00 oz",410.00,0.00,24.00,44.00,""',
);

/** The same food as `CRONOMETER_SERVINGS`. */
export const CRONOMETER_SUMMARY = joinLines(
  "Date,Group,Energy (kcal),Carbs (g),Fat (g),Protein (g),Completed",
  '2026-05-20,"Breakfast",180.00,14.00,9.00,10.50,false',
  '2026-05-20,"Uncategorized",340.00,6.00,4.00,58.00,false',
  '2026-05-20,"Total",520.00,20.00,13.00,68.50,false',
  '2026-05-21,"Late",410.00,0.00,24.00,44.00,false',
  '2026-05-21,"Total",410.00,0.00,24.00,44.00,false',
  '2026-05-22,"Total",,,,,false',
);

export const CRONOMETER_DAY_TOTALS = [
  { date: "2026-05-20", kcal: 520, proteinG: 68.5 },
  { date: "2026-05-21", kcal: 410, proteinG: 44 },
];

const ROWS_PER_DAY = 14;
const MICRONUTRIENT_COUNT = 48;

/** A Cronometer diary as wide as a real one, of 3,000 foods in amounts that seldom repeat. */
export function createLongDiary(rowCount: number, lastDate: CalendarDate): string {
  const micronutrients = Array.from({ length: MICRONUTRIENT_COUNT }, (_, index) => index);
  const header = `Day,Time,Group,Food Name,Amount,Energy (kcal),${micronutrients.map((index) => `Nutrient ${index} (mg)`)},Carbs (g),Fiber (g),Fat (g),Protein (g),Category`;
  const lines = Array.from({ length: rowCount }, (_, index) => {
    const date = addCalendarDays(lastDate, -Math.floor((rowCount - 1 - index) / ROWS_PER_DAY));
    const grams = 20 + ((index * 37) % 211);
    const formatShare = (share: number) => (grams * share).toFixed(2);
    return [
      date,
      `${7 + (index % ROWS_PER_DAY)}:${10 + (index % 49)}`,
      ['"Breakfast"', '"Lunch"', '"Dinner"', '"Snacks"', '"Uncategorized"'][index % 5],
      `"Pantry Item ${(index * 7919) % 3000}, Cooked"`,
      index % 3 === 0 ? `"${formatShare(0.01)} cup"` : `"${grams}.00 g"`,
      formatShare(1.43),
      ...micronutrients.map((column) => formatShare(column / 100)),
      ...[0.14, 0.02, 0.05, 0.1].map(formatShare),
      '"Meals, Entrees and Sidedishes"',
    ].join(",");
  });
  return `${header}\n${lines.join("\n")}\n`;
}
