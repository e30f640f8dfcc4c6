import { randomUUID } from "node:crypto";
import type { Portion } from "@/domain/food";
import type { RecordChange } from "@/domain/sync/record";
import { buildFood, createFoodChange } from "./records";

export function createSavedMealChange(name: string, items: Portion[]): RecordChange {
  return { kind: "savedMeal", id: randomUUID(), data: { name, items } };
}

/** Custom foods named "Food 1" to "Food `foodCount`". */
export function createNumberedFoodChanges(foodCount: number): RecordChange[] {
  return Array.from({ length: foodCount }, (_, index) =>
    createFoodChange(buildFood({ name: `Food ${index + 1}` })),
  );
}
