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

const MAX_PORTION_KCAL: Record<string, number> = {
  coffee: 250,
  drink: 280,
  fruit: 250,
  milk: 300,
  soup: 450,
  vegetable: 450,
  sauce: 250,
};
const DEFAULT_MAX_PORTION_KCAL = 650;
const CONCENTRATED_KCAL_100 = 450;
const CONCENTRATED_PORTION_G = 20;

/** The portion of the first rule that matches. `group` is a Ciqual group code or a category. */
export function findRulePortion(group: string, name: string, kcal100: number) {
  const rule = PORTION_RULES.find(
    (rule) => group.startsWith(rule.group_prefix) && rule.name_pattern.test(name),
  );
  if (!rule) throw new Error(`No portion rule for "${name}" in group ${group}`);
  const maxKcal = MAX_PORTION_KCAL[group] ?? DEFAULT_MAX_PORTION_KCAL;
  if ((rule.portion_g * kcal100) / 100 <= maxKcal)
    return { grams: rule.portion_g, measures: rule.measures };
  // The food is richer than the rule expects: a sauce among the dishes, a powder among the drinks.
  const isConcentrated = kcal100 >= Math.min(maxKcal, CONCENTRATED_KCAL_100);
  return {
    grams: isConcentrated ? CONCENTRATED_PORTION_G : Math.floor((maxKcal / kcal100) * 10) * 10,
    measures: [],
  };
}
