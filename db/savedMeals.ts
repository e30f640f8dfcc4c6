import { resolveSavedMeals, type MealResolution } from "@/domain/resolvedMeals";
import { createMealItem, getMealItemPortion, savedMealSchema } from "@/domain/savedMeal";
import type { Portion } from "@/domain/portion";
import { isSameJson } from "@/domain/sync/json";
import type { RecordEdit } from "@/domain/sync/recordEdits";
import { runStoreTransaction, type AccountStore } from "./accountStore";
import { listRecords, type LiveRecord } from "./recordReads";
import { writeRecords } from "./recordWrites";

export type ResolvedMeal = LiveRecord<"savedMeal"> & MealResolution;

export async function listResolvedMeals(store: AccountStore): Promise<ResolvedMeal[]> {
  return resolveSavedMeals(await listRecords(store, "savedMeal"), await listRecords(store, "food"));
}

/** `undefined` where a corrected food has taken an amount out of range. */
function createValidItems(portions: Portion[]) {
  return savedMealSchema.shape.items.safeParse(portions.map(createMealItem)).data;
}

/** Copies each food's current values into the meals that hold it, for use once it is deleted. */
export function updateMealSnapshots(accountStore: AccountStore): Promise<void> {
  return runStoreTransaction(accountStore, async (store) => {
    const edits = (await listResolvedMeals(store)).flatMap((meal): RecordEdit[] => {
      const items = createValidItems(meal.portions);
      const storedItems = createValidItems(meal.items.map(getMealItemPortion));
      if (!items || isSameJson(items, storedItems)) return [];
      return [{ kind: "savedMeal", id: meal.id, fields: { items } }];
    });
    if (edits.length > 0) await writeRecords(store, edits, { isAutomatic: true });
  });
}
