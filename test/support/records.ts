import { randomUUID } from "node:crypto";
import type { CalendarDate } from "@/domain/calendarDate";
import { createEntryContent, type DiarySlot, type Entry, type QuickContent } from "@/domain/entry";
import type { Food, ServingFood, WeighedFood } from "@/domain/food";
import type { Goal } from "@/domain/goal";
import { createGramsPortion, type Portion } from "@/domain/portion";
import type { Profile } from "@/domain/profile";
import { addPlaceholderWeight } from "@/domain/storedFood";
import type { RecordChange } from "@/domain/sync/record";

export { getTableFood } from "@/dev/tableFoods";

export const LONG_FOOD_NAME =
  "Slow-roasted free-range chicken thigh with rosemary, garlic and preserved lemon, served on wholegrain basmati rice with charred broccoli stems";

let nextCreatedAt = 1;

export function buildProfile(fields: Partial<Profile> = {}): Profile {
  return {
    sex: "m",
    birthYear: 1994,
    heightCm: 180,
    targetWeightKg: 75,
    adaptiveGoals: false,
    reminderOn: false,
    reminderTime: "18:00",
    timezone: "Europe/Berlin",
    units: "metric",
    createdAt: Date.parse("2026-01-01T12:00:00Z"),
    ...fields,
  };
}

export function buildGoal(date: CalendarDate, fields: Partial<Goal> = {}): Goal {
  return {
    date,
    source: "manual",
    proteinGoalG: 150,
    kcalGoal: 2400,
    carbGoalG: 300,
    fatGoalG: 67,
    ...fields,
  };
}

export function buildFood(fields: Partial<WeighedFood> = {}): WeighedFood {
  return {
    id: randomUUID(),
    name: "Test food",
    source: "custom",
    externalId: null,
    barcode: null,
    brand: null,
    kcal100: 150,
    protein100: 20,
    carb100: 10,
    fat100: 3,
    defaultPortionG: 100,
    serving: null,
    ...fields,
  };
}

export function buildServingFood(fields: Partial<ServingFood> = {}): ServingFood {
  return {
    id: randomUUID(),
    name: "Canteen bowl",
    source: "custom",
    externalId: null,
    barcode: null,
    brand: null,
    perServing: { kcal: 650, proteinG: 42, carbG: 70, fatG: 20 },
    ...fields,
  };
}

export function buildQuickEntry(
  date: CalendarDate,
  fields: Partial<QuickContent & DiarySlot> = {},
): Entry {
  return {
    type: "quick",
    date,
    meal: "lunch",
    createdAt: nextCreatedAt++,
    nameSnapshot: "Shake",
    kcal: 200,
    proteinG: 30,
    carbG: 0,
    fatG: 0,
    ...fields,
  };
}

export function buildPortionEntry(slot: DiarySlot, portion: Portion): Entry {
  return { ...createEntryContent(portion), ...slot, createdAt: nextCreatedAt++ };
}

export type FoodAndGrams = { food: WeighedFood; grams: number };

export function buildWeighedEntry(slot: DiarySlot, { food, grams }: FoodAndGrams): Entry {
  return buildPortionEntry(slot, createGramsPortion(food, grams));
}

export function createEntryChange(entry: Entry, id: string = randomUUID()): RecordChange {
  return { kind: "entry", id, data: entry };
}

export function createFoodChange({ id, ...food }: Food): RecordChange {
  return { kind: "food", id, data: { ...addPlaceholderWeight(food), source: "custom" } };
}
