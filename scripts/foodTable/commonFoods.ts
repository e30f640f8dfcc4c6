import { readdirSync } from "node:fs";
import path from "node:path";
import { z } from "zod";
import { nameSchema } from "@/domain/text";
import { portionColumns } from "./portionColumns";
import { readCsv } from "./readCsv";

const COMMON_FOODS_DIRECTORY = path.join(__dirname, "commonFoods");

const rowSchema = z.object({
  source: z.enum(["ciqual", "usda"]),
  code: z.string(),
  /** A "protein" food is a staple that is also offered for closing the protein gap. */
  tier: z.enum(["common", "staple", "protein"]),
  name: nameSchema,
  ...portionColumns,
  aliases: z.string().transform((cell) => (cell === "" ? [] : cell.split("|"))),
});

export type CommonFood = z.infer<typeof rowSchema>;

/** Reads the foods that have an everyday name. File order and row order break ties in search. */
export function readCommonFoods(): CommonFood[] {
  return readdirSync(COMMON_FOODS_DIRECTORY)
    .sort()
    .flatMap((fileName) => readCsv(path.join(COMMON_FOODS_DIRECTORY, fileName), rowSchema, ";"));
}
