import { useLocalSearchParams } from "expo-router";
import type { AccountStore } from "@/db/accountStore";
import { listRecords, type LiveRecord } from "@/db/recordReads";
import { listResolvedMeals } from "@/db/savedMeals";
import { getEntryPortion, type DiarySlot } from "@/domain/entry";
import { compareEntriesByLogOrder } from "@/domain/entryOrder";
import { createCurrentFoodLookup } from "@/domain/habits/foodHabits";
import type { Portion } from "@/domain/portion";
import { refreshPortions } from "@/domain/savedMeal";
import { capitalize } from "@/domain/text";
import { useSlotParams } from "../diary/useSlotParams";
import { useStoreQuery } from "../useStoreQuery";
import type { MealEditorKind } from "./navigation";

export type MealEditorSource = {
  kind: MealEditorKind;
  name: string;
  items: Portion[];
  /** Absent for a new meal or recipe. */
  record?: LiveRecord<"savedMeal">;
  /** Quick adds have no food, so a saved meal cannot hold them. */
  omittedQuickAddCount?: number;
};

async function readLoggedMeal(store: AccountStore, slot: DiarySlot): Promise<MealEditorSource> {
  const entries = (await listRecords(store, "entry", { from: slot.date, to: slot.date }))
    .filter(({ meal }) => meal === slot.meal)
    .sort(compareEntriesByLogOrder);
  const items = refreshPortions(
    entries.flatMap((entry) => getEntryPortion(entry) ?? []),
    createCurrentFoodLookup(await listRecords(store, "food"), []),
  );
  return {
    kind: "savedMeal",
    name: "",
    items,
    omittedQuickAddCount: entries.length - items.length,
  };
}

async function readSavedMeal(store: AccountStore, id: string): Promise<MealEditorSource | null> {
  const record = (await listResolvedMeals(store)).find((meal) => meal.id === id);
  if (!record) return null;
  const kind = record.recipeFood ? "recipe" : "savedMeal";
  return { kind, name: record.name, items: record.portions, record };
}

/** Whether the route was opened for a recipe or for a meal. */
export function useMealEditorKind(): MealEditorKind {
  return useLocalSearchParams().kind === "recipe" ? "recipe" : "savedMeal";
}

/** The saved meal, recipe or logged meal that the route names, else an empty one. `null` if it is deleted. */
export function useMealEditorSource() {
  const {
    id,
    meal,
    name = "",
  } = useLocalSearchParams<{ id?: string; meal?: string; name?: string }>();
  const kind = useMealEditorKind();
  const slot = useSlotParams();
  return useStoreQuery({
    key: ["mealEditorSource", id, meal, kind, name],
    topics: id ? ["savedMeal"] : [],
    isUncached: true,
    read: async (store): Promise<MealEditorSource | null> => {
      if (id) return readSavedMeal(store, id);
      return meal
        ? readLoggedMeal(store, slot)
        : { kind, name: capitalize(String(name)), items: [] };
    },
  });
}
