import Papa from "papaparse";
import type { Entry } from "./entry";
import { compareEntriesByDiaryOrder } from "./entryOrder";

const LINE_BREAK = "\r\n";

/** The byte order mark makes Excel read the file as UTF-8. */
export const CSV_HEADER = `\uFEFFdate,meal,name,grams,kcal,protein,carbs,fat${LINE_BREAK}`;

/** In many European locales a spreadsheet starts a new cell at each semicolon. */
const SEMICOLON_BEFORE_FORMULA = /;(?="*[=+@-])/g;

function toCsvRow(entry: Entry) {
  const { date, meal, nameSnapshot, kcal, proteinG, carbG, fatG } = entry;
  const grams = entry.type === "weighed" ? entry.grams : null;
  const name = nameSnapshot.replace(SEMICOLON_BEFORE_FORMULA, ";'");
  return [date, meal, name, grams, kcal, proteinG, carbG, fatG];
}

/** One line per entry, in diary order. A name that looks like a formula gets a leading `'`. */
export function formatCsvRows(entries: Entry[]): string {
  if (entries.length === 0) return "";
  const rows = [...entries].sort(compareEntriesByDiaryOrder).map(toCsvRow);
  return Papa.unparse(rows, { escapeFormulae: true, newline: LINE_BREAK }) + LINE_BREAK;
}
