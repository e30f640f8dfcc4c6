import type { Food } from "@/domain/food";
import { getDefaultPortion } from "@/domain/portion";
import type { RecordChange } from "@/domain/sync/record";
import {
  buildFood,
  buildPortionEntry,
  buildServingFood,
  createEntryChange,
  createFoodChange,
} from "./records";
import { getDateDaysAgo } from "./seededAccount";

/** An own food with fibre and several measures. */
export const MUESLI = buildFood({
  name: "House muesli",
  kcal100: 370,
  protein100: 20,
  carb100: 55,
  fat100: 6,
  fibre100: 10,
  defaultPortionG: 50,
  measures: [
    { name: "cup", grams: 80 },
    { name: "tbsp", grams: 5 },
    { name: "handful", grams: 30 },
    { name: "small bowl", grams: 45 },
  ],
});

/** An own food without a weight. */
export const COOKIES = buildServingFood({
  name: "Bakery cookies",
  perServing: { kcal: 300, proteinG: 6, carbG: 40, fatG: null },
  servingSize: { quantity: 2, unit: "cookie" },
});

/** `food` and an entry of its default portion in today's breakfast. */
export function createLoggedFoodChanges(food: Food): RecordChange[] {
  const slot = { date: getDateDaysAgo(0), meal: "breakfast" } as const;
  return [
    createFoodChange(food),
    createEntryChange(buildPortionEntry(slot, getDefaultPortion(food))),
  ];
}
