import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { getDefaultPortion, sumPortions } from "@/domain/portion";
import { createRecipeFood } from "@/domain/recipe";
import { createMealItem } from "@/domain/savedMeal";
import { buildFood } from "@/test/support/records";
import { openTestStore } from "@/test/support/sqlite";
import { writeRecords } from "./recordWrites";
import { listResolvedMeals, updateMealSnapshots } from "./savedMeals";

const whey = { ...buildFood({ name: "Wehy", protein100: 2.4 }), source: "custom" as const };
const items = [createMealItem(getDefaultPortion(whey))];
const correction = { kind: "food", id: whey.id, fields: { name: "Whey", protein100: 24 } } as const;

async function openStoreWithShake() {
  const store = await openTestStore();
  await writeRecords(store, [
    { kind: "food", id: whey.id, data: whey },
    { kind: "savedMeal", id: randomUUID(), data: { name: "Shake", items } },
  ]);
  return store;
}

describe("updateMealSnapshots", () => {
  it("lets a meal keep the latest values of a food that was corrected, then deleted", async () => {
    const store = await openStoreWithShake();
    await writeRecords(store, [correction]);
    await updateMealSnapshots(store);
    await writeRecords(store, [{ kind: "food", id: whey.id, data: null }]);

    const [meal] = await listResolvedMeals(store);
    expect(meal.portions).toMatchObject([{ food: { name: "Whey", protein100: 24 } }]);
  });

  it("writes nothing when no food has changed", async () => {
    const store = await openStoreWithShake();
    const changes: unknown[] = [];
    store.subscribeToChanges((change) => changes.push(change));
    await updateMealSnapshots(store);
    expect(changes).toEqual([]);
  });
});

describe("listResolvedMeals", () => {
  it("carries a correction through a recipe into a meal that holds the recipe", async () => {
    const store = await openStoreWithShake();
    const recipe = { id: randomUUID(), name: "Pancakes", items, servingCount: 2 };
    const serving = createMealItem(
      getDefaultPortion(createRecipeFood(recipe, [getDefaultPortion(whey)])),
    );
    await writeRecords(store, [
      { kind: "savedMeal", id: recipe.id, data: recipe },
      { kind: "savedMeal", id: randomUUID(), data: { name: "Brunch", items: [serving] } },
      correction,
    ]);

    const brunch = (await listResolvedMeals(store)).find(({ name }) => name === "Brunch")!;
    expect(sumPortions(brunch.portions).proteinG).toBe(12);
  });
});
