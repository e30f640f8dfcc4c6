import { readdirSync } from "node:fs";
import path from "node:path";
import { z } from "zod";
import { nameSchema } from "@/domain/text";
import { portionColumns } from "./portionRules";
import { listCell, readCsv } from "./readCsv";

const COMMON_FOODS_DIRECTORY = path.join(__dirname, "commonFoods");

const rowSchema = z.object({
  /** "source:code". The first serves each region that has no record in its own source. */
  codes: z.string().transform((cell) => cell.split(" ")),
  /** A "protein" food is a staple that is also offered for closing the protein gap. */
  tier: z.enum(["common", "staple", "protein"]),
  name: nameSchema,
  /** Empty where the American name follows from `name`. */
  us_name: z.string(),
  ...portionColumns,
  /**
   * An alias with a capital is shown as the name when it is typed. "GB:chips" holds in one region,
   * and "~rasgulla" names a food that is only similar.
   */
  aliases: listCell,
  /** The German name, then German aliases. */
  german: listCell,
});

export type CommonFood = z.infer<typeof rowSchema>;

/** Reads the curated foods. File order and row order break ties in search. */
export function readCommonFoods(): CommonFood[] {
  return readdirSync(COMMON_FOODS_DIRECTORY)
    .sort()
    .flatMap((fileName) => readCsv(path.join(COMMON_FOODS_DIRECTORY, fileName), rowSchema, ";"));
}
