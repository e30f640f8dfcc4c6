import path from "node:path";
import { z } from "zod";
import { gramsSchema } from "@/domain/food";
import { readCsv } from "./readCsv";

function parseMeasures(cell: string) {
  const pairs = cell === "" ? [] : cell.split(" ").map((pair) => pair.split("="));
  return pairs.map(([name, grams]) => ({ name, grams: Number(grams) }));
}

/** The columns that give a default portion and household measures such as "slice=30 cup=110". */
export const portionColumns = {
  portion_g: z.string().transform(Number).pipe(gramsSchema),
  measures: z
    .string()
    .transform(parseMeasures)
    .pipe(z.array(z.object({ name: z.string(), grams: z.number().positive() }))),
};

const PORTION_RULES = readCsv(
  path.join(__dirname, "portionRules.csv"),
  z.object({
    group_prefix: z.string(),
    name_pattern: z.string().transform((pattern) => new RegExp(pattern, "i")),
    ...portionColumns,
  }),
  ";",
);

/** The portion of the first rule that matches. `group` is a Ciqual group code or a category. */
export function findRulePortion(group: string, name: string) {
  const rule = PORTION_RULES.find(
    (rule) => group.startsWith(rule.group_prefix) && rule.name_pattern.test(name),
  );
  if (!rule) throw new Error(`No portion rule for "${name}" in group ${group}`);
  return { grams: rule.portion_g, measures: rule.measures };
}
