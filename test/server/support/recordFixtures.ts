import { randomUUID } from "node:crypto";
import { createEntryContent, type Entry } from "@/domain/entry";
import { createGramsPortion } from "@/domain/portion";
import type { CustomFood } from "@/domain/storedFood";
import { deriveDatedId, PROFILE_ID } from "@/domain/ids";
import type { RecordChange, RecordKind, RecordVersion, SyncRecord } from "@/domain/sync/record";

export const DEVICE_A = "aaaaaaaa-0000-4000-8000-000000000000";
export const DEVICE_B = "bbbbbbbb-0000-4000-8000-000000000000";
export const SAMPLE_DATE = "2027-01-05";

export const SAMPLE_ID = "11111111-0000-4000-8000-000000000000";
const FIRST_VERSION: RecordVersion = { updatedAt: 1000, deviceId: DEVICE_A, deviceSequence: 1 };

export const SAMPLE_FOOD: CustomFood = {
  source: "custom",
  name: "Crème brûlée protéinée",
  externalId: null,
  barcode: null,
  brand: null,
  kcal100: 120,
  protein100: 12.5,
  carb100: 9,
  fat100: null,
  defaultPortionG: 150,
  serving: null,
};

export const COLLECTION_URLS: Record<Exclude<RecordKind, "profile">, string> = {
  entry: "/v1/entries",
  weight: "/v1/weights",
  goal: "/v1/goals",
  hiddenFood: "/v1/hidden-foods",
  excludedDay: "/v1/excluded-days",
  food: "/v1/foods",
  savedMeal: "/v1/saved-meals",
  import: "/v1/imports",
  replacedRecord: "/v1/replaced-records",
};

export function getRecordUrl({ kind, id }: SyncRecord): string {
  return kind === "profile" ? "/v1/profile" : `${COLLECTION_URLS[kind]}/${id}`;
}

export function addFirstVersion<Change extends RecordChange>(change: Change) {
  return { ...change, ...FIRST_VERSION };
}

export function createEntryRecord(fields: Partial<Extract<Entry, { type: "quick" }>> = {}) {
  const data: Entry = {
    type: "quick",
    date: SAMPLE_DATE,
    meal: "lunch",
    nameSnapshot: "Shake",
    createdAt: 1000,
    kcal: 120,
    proteinG: 30,
    carbG: 0,
    fatG: 0,
    ...fields,
  };
  return addFirstVersion({ kind: "entry", id: randomUUID(), data });
}

/** About 80 kB. */
export function createLargeMeal() {
  const text = "鶏".repeat(200);
  const item = { food: { ...SAMPLE_FOOD, id: randomUUID(), name: text, brand: text }, grams: 10 };
  const data = { name: "Feast", items: Array.from({ length: 50 }, () => item) };
  return addFirstVersion({ kind: "savedMeal", id: randomUUID(), data });
}

/** One record of each kind, with the same ids on every call. */
export function createSampleRecords(): SyncRecord[] {
  const date = SAMPLE_DATE;
  const portion = { food: { ...SAMPLE_FOOD, id: SAMPLE_ID }, grams: 150 };
  const changes: RecordChange[] = [
    {
      kind: "profile",
      id: PROFILE_ID,
      data: {
        sex: "f",
        birthYear: 1990,
        heightCm: 170,
        targetWeightKg: 62,
        adaptiveGoals: false,
        reminderOn: true,
        reminderTime: "18:00",
        timezone: "Europe/Berlin",
        units: "metric",
        createdAt: 1000,
      },
    },
    {
      kind: "goal",
      id: deriveDatedId("goal", date),
      data: {
        date,
        source: "manual",
        proteinGoalG: 150,
        kcalGoal: 2200,
        carbGoalG: 260,
        fatGoalG: 60,
      },
    },
    {
      kind: "entry",
      id: SAMPLE_ID,
      data: {
        date,
        meal: "snack",
        createdAt: 1000,
        ...createEntryContent(createGramsPortion(portion.food, portion.grams)),
      },
    },
    { kind: "hiddenFood", id: SAMPLE_ID, data: { name: SAMPLE_FOOD.name } },
    { kind: "food", id: SAMPLE_ID, data: SAMPLE_FOOD },
    { kind: "savedMeal", id: SAMPLE_ID, data: { name: "Dessert", items: [portion] } },
    { kind: "weight", id: deriveDatedId("weight", date), data: { date, kg: 66.4 } },
    { kind: "excludedDay", id: deriveDatedId("excludedDay", date), data: { date } },
    {
      kind: "import",
      id: SAMPLE_ID,
      data: {
        name: "Cronometer",
        importedAt: 1000,
        firstDate: date,
        lastDate: date,
        dayCount: 1,
        entryCount: 2,
        weighInCount: 1,
        foods: [[1, 2]],
        reconciledImportIds: [],
      },
    },
    {
      kind: "replacedRecord",
      id: SAMPLE_ID,
      data: { recordId: deriveDatedId("weight", date), weighIn: { date, kg: 67 } },
    },
  ];
  return changes.map(addFirstVersion);
}
