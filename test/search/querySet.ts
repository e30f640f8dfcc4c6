import { readFileSync } from "node:fs";
import path from "node:path";
import { z } from "zod";
import { TABLE_SOURCES } from "@/data/foodTableFormat";
import type { Food } from "@/domain/food";
import type { OwnItem } from "@/domain/mealText/ownItems";
import { readSearchText } from "@/domain/mealText/readSearchText";
import type { FoodFinder } from "@/domain/search/foodFinder";
import type { FoodTable } from "@/domain/search/foodTable";
import { resolveRegion, type Region } from "@/domain/search/region";

/** Model-labelled searches for everyday foods, each with the source codes that answer it. */
export const PROJECT_QUERY_SET_PATH = path.join(__dirname, "queries.json");

const labelledQuerySchema = z.object({
  query: z.string(),
  region: z.string().optional().transform(resolveRegion),
  accept: z.array(z.coerce.string()),
});

export type LabelledQuery = z.infer<typeof labelledQuerySchema>;

export function readQuerySet(filePath: string): LabelledQuery[] {
  return z.array(labelledQuerySchema).parse(JSON.parse(readFileSync(filePath, "utf8")));
}

/** The 1-based position of the first of `foods` that stands for an accepted code, or `Infinity`. */
export async function findAcceptedRank(
  table: FoodTable,
  { accept, region }: LabelledQuery,
  foods: Food[],
) {
  const findEntryId = async (reference: Pick<Food, "source" | "externalId">) =>
    (await table.findFood(reference, region))?.entryId;
  // MenuStat's item numbers overlap Ciqual's codes.
  const references = TABLE_SOURCES.filter((source) => source !== "menustat").flatMap((source) =>
    accept.map((externalId) => ({ source, externalId })),
  );
  const acceptedIds = await Promise.all(references.map(findEntryId));
  const entryIds = await Promise.all(foods.map(findEntryId));
  const index = foods.findIndex(
    (food, index) =>
      acceptedIds.includes(entryIds[index] ?? -1) || accept.includes(food.externalId ?? ""),
  );
  return index < 0 ? Infinity : index + 1;
}

const NO_OWN_ITEMS: OwnItem[] = [];

/** The foods that the search field shows for `text`: its results, or the rows of a typed meal. */
export async function searchShownFoods(
  finder: FoodFinder,
  text: string,
  region: Region,
  ownItems = NO_OWN_ITEMS,
) {
  const reading = await readSearchText(finder, text, { region, ownItems, foodUnit: "g" });
  const choices =
    reading.kind === "meal"
      ? reading.typedFoods.map(({ choice }) => choice)
      : reading.kind === "food"
        ? reading.choices
        : [];
  return choices.flatMap((choice) => choice?.portion.food ?? []);
}
