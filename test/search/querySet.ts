import { readFileSync } from "node:fs";
import path from "node:path";
import { z } from "zod";
import type { FoodSearchResult } from "@/domain/search/foodSearch";

/** Model-labelled searches, each with the Ciqual or USDA codes that answer it. */
export const PROJECT_QUERY_SET_PATH = path.join(__dirname, "queries.json");

const labelledQuerySchema = z.object({ query: z.string(), accept: z.array(z.coerce.string()) });

export type LabelledQuery = z.infer<typeof labelledQuerySchema>;

export function readQuerySet(filePath: string): LabelledQuery[] {
  return z.array(labelledQuerySchema).parse(JSON.parse(readFileSync(filePath, "utf8")));
}

/** The 1-based position of the first accepted food in `result`, or `Infinity`. */
export function getAcceptedRank({ accept }: LabelledQuery, result: FoodSearchResult): number {
  const index = [...result.own, ...result.table].findIndex(({ food }) =>
    accept.includes(food.externalId ?? ""),
  );
  return index < 0 ? Infinity : index + 1;
}
