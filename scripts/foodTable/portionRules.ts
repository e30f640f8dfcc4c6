import path from "node:path";
import { z } from "zod";
import { portionColumns } from "./portionColumns";
import { readCsv } from "./readCsv";
import type { SourceFood } from "./sourceFood";

const rowSchema = z.object({
  group_prefix: z.string(),
  name_pattern: z.string().transform((pattern) => new RegExp(pattern, "i")),
  ...portionColumns,
});

export type PortionRule = z.infer<typeof rowSchema>;

export function readPortionRules(): PortionRule[] {
  return readCsv(path.join(__dirname, "portionRules.csv"), rowSchema, ";");
}

/** The first of `rules` that matches the food's group code and published name. */
export function findPortionRule(food: SourceFood, rules: PortionRule[]): PortionRule {
  const matchingRule = rules.find(
    (rule) => food.groupCode.startsWith(rule.group_prefix) && rule.name_pattern.test(food.name),
  );
  if (!matchingRule) throw new Error(`No portion rule for ${food.code} in group ${food.groupCode}`);
  return matchingRule;
}
