import { z } from "zod";
import { readCsv } from "./readCsv";
import type { SourceFood } from "./sourceFood";

const cellSchema = z.string().min(1).transform(Number).pipe(z.number());

const rowSchema = z.object({
  food_code: z.string(),
  description: z.string(),
  kcal: cellSchema,
  protein_g: cellSchema,
  carbohydrate_g: cellSchema,
  fibre_g: cellSchema,
  fat_g: cellSchema,
});

/** Reads the FNDDS foods. Fibre is subtracted from carbohydrate, which in Ciqual excludes it. */
export function readUsdaFoods(filePath: string): SourceFood[] {
  return readCsv(filePath, rowSchema).map((row) => ({
    source: "usda",
    code: row.food_code,
    name: row.description,
    groupCode: "",
    nutrients: {
      kcal: row.kcal,
      protein: row.protein_g,
      carb: Math.max(0, row.carbohydrate_g - row.fibre_g),
      fat: row.fat_g,
    },
  }));
}
