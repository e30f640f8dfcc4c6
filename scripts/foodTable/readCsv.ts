import { readFileSync } from "node:fs";
import Papa from "papaparse";
import { z } from "zod";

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
