import { useLocalSearchParams } from "expo-router";
import type { AccountStore } from "@/db/accountStore";
import { findRecord, listRecords, type LiveRecord } from "@/db/recordReads";
import { getEntryPortion, type DiarySlot } from "@/domain/entry";
import { compareEntriesByLogOrder } from "@/domain/entryOrder";
import { createCurrentFoodLookup } from "@/domain/habits/foodHabits";
import type { Portion } from "@/domain/portion";
import { getMealItemPortion, refreshPortions } from "@/domain/savedMeal";
import { useSlotParams } from "../diary/useSlotParams";
import { useStoreQuery } from "../useStoreQuery";

export type MealEditorSource = {
  name: string;
  items: Portion[];
  /** Absent for a new meal. */
  record?: LiveRecord<"savedMeal">;
  /** Quick adds have no food, so a saved meal cannot hold them. */
  omittedQuickAddCount?: number;
};

async function readLoggedMeal(store: AccountStore, slot: DiarySlot): Promise<MealEditorSource> {
  const entries = (await listRecords(store, "entry", { from: slot.date, to: slot.date }))
    .filter(({ meal }) => meal === slot.meal)
    .sort(compareEntriesByLogOrder);
  const items = entries.flatMap((entry) => getEntryPortion(entry) ?? []);
  return { name: "", items, omittedQuickAddCount: entries.length - items.length };
}

async function readSavedMeal(store: AccountStore, id: string): Promise<MealEditorSource | null> {
  const record = await findRecord(store, "savedMeal", id);
  return record && { name: record.name, items: record.items.map(getMealItemPortion), record };
}

/** The saved meal or logged meal that the route names, else an empty one. `null` if it is deleted. */
export function useMealEditorSource() {
  const { id, meal } = useLocalSearchParams<{ id?: string; meal?: string }>();
  const slot = useSlotParams();
  return useStoreQuery({
    key: ["mealEditorSource", id, meal],
    // Read once: a change from another device must not replace a draft.
    topics: [],
    isUncached: true,
    read: async (store): Promise<MealEditorSource | null> => {
      if (!id && !meal) return { name: "", items: [] };
      const source = await (id ? readSavedMeal(store, id) : readLoggedMeal(store, slot));
      const findCurrentFood = createCurrentFoodLookup(await listRecords(store, "food"), []);
      return source && { ...source, items: refreshPortions(source.items, findCurrentFood) };
    },
  });
}
