import { readFileSync } from "node:fs";
import Papa from "papaparse";
import { z } from "zod";

/** Reads a trace or a value under the limit of detection as 0, and an unknown value as `null`. */
export function parseNutrientCell(cell: string): number | null {
  const text = cell.trim();
  if (["", "-", "N"].includes(text)) return null;
  return /^(tr|<)/i.test(text) ? 0 : Number(text.replace(",", "."));
}

export const numberCell = z.string().transform(parseNutrientCell).pipe(z.number().nullable());

/** A cell of texts that are separated by "|". */
export const listCell = z.string().transform((cell) => (cell === "" ? [] : cell.split("|")));

export const usNutrientColumns = {
  kcal: numberCell,
  protein_g: numberCell,
  carbohydrate_g: numberCell,
  fibre_g: numberCell,
  fat_g: numberCell,
};

/** Reads a CSV file with a header row and validates each row against `rowSchema`. */
export function readCsv<Row>(filePath: string, rowSchema: z.ZodType<Row>, delimiter = ","): Row[] {
  const { data, errors } = Papa.parse(readFileSync(filePath, "utf8"), {
    delimiter,
    header: true,
    skipEmptyLines: true,
  });
  if (errors[0]) throw new Error(`${filePath}, row ${errors[0].row}: ${errors[0].message}`);
  return data.map((row, rowIndex) => {
    const result = rowSchema.safeParse(row);
    if (result.success) return result.data;
    throw new Error(`${filePath}, row ${rowIndex}: ${z.prettifyError(result.error)}`);
  });
}
