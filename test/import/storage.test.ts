import { describe, expect, it } from "vitest";
import type { AccountStore } from "@/db/accountStore";
import { listDayTotals } from "@/db/dayTotals";
import { readDiaryCsv } from "@/db/entryExport";
import { listImportedFoods, undoImport } from "@/db/import/importedRecords";
import { saveImport } from "@/db/import/saveImport";
import { listMealProtein } from "@/db/mealProtein";
import { listRecords } from "@/db/recordReads";
import { writeRecords } from "@/db/recordWrites";
import { SUPPORTED_DATES } from "@/domain/calendarDate";
import { createEntryContent, getEntryPortion } from "@/domain/entry";
import { deriveDatedId } from "@/domain/ids";
import { createGramsPortion, getDefaultPortion } from "@/domain/portion";
import { createWeighInChange } from "@/domain/sync/recordChanges";
import {
  buildFood,
  buildQuickEntry,
  buildServingFood,
  createEntryChange,
} from "../support/records";
import { openTestStore } from "../support/sqlite";
import { countRowsByTable } from "../sync/support/diaryStore";
import {
  createLongDiary,
  CRONOMETER_DAY_TOTALS,
  CRONOMETER_SERVINGS,
  CRONOMETER_SUMMARY,
  ignoreProgress,
  importFiles,
  joinLines,
  LOSE_IT_HEADER,
  previewFiles,
  WEIGHTS,
} from "./exportFiles";

async function importIntoNewStore(...files: string[]) {
  const store = await openTestStore();
  await importFiles(store, files);
  return store;
}

/** A store with one entry of 111 kcal and one weigh-in of 77 kg, both on 20 May. */
async function openUsedStore() {
  const store = await openTestStore();
  const date = "2026-05-20";
  await writeRecords(store, [
    createEntryChange(buildQuickEntry(date, { kcal: 111 })),
    { kind: "weight", id: deriveDatedId("weight", date), data: { date, kg: 77 } },
  ]);
  return store;
}

async function readFigures(store: AccountStore) {
  return {
    kcal: (await listDayTotals(store, SUPPORTED_DATES)).map((day) => day.kcal),
    kg: (await listRecords(store, "weight")).map((weighIn) => weighIn.kg),
  };
}

describe("imported entries", () => {
  it("are foods where the row has a name and an amount, with grams only if it gives a weight", async () => {
    const entries = await listRecords(await importIntoNewStore(CRONOMETER_SERVINGS), "entry");
    expect(entries.map(getEntryPortion)).toMatchObject([
      { food: { name: "Kefir, Plain", source: "import", protein100: 3.5 }, grams: 300 },
      { quantity: 1.5, unit: "scoop", grams: null },
      { quantity: 1.5, unit: "scoop", grams: null },
      { quantity: 8, unit: "oz", grams: 226.796 },
    ]);
  });

  it("keep the row's totals where its weight could not hold them", async () => {
    const store = await importIntoNewStore(
      joinLines(LOSE_IT_HEADER, "05/20/2026,Oil,,Lunch,14,Grams,130,0,14,0,0"),
    );
    expect(await listRecords(store, "entry")).toMatchObject([{ kcal: 130, fatG: 14 }]);
  });

  it("are quick adds where protein is unknown", async () => {
    const store = await importIntoNewStore(
      joinLines(
        LOSE_IT_HEADER,
        "05/20/2026,Stew,,Lunch,1,Serving,350,0,n/a,n/a,n/a",
        "05/20/2026,Calories,,Lunch,61,Each,610,0,0,0,0",
      ),
    );
    expect((await listRecords(store, "entry")).map(getEntryPortion)).toEqual([null, null]);
  });

  it("are plainly named quick entries for a meal's total", async () => {
    const [entry] = await listRecords(await importIntoNewStore(CRONOMETER_SUMMARY), "entry");
    expect(entry).toMatchObject({
      nameSnapshot: "Breakfast (imported total)",
      totalOf: "meal",
      meal: "breakfast",
    });
  });

  it("stay out of protein by meal when they total a day", async () => {
    const store = await importIntoNewStore(
      CRONOMETER_SUMMARY,
      joinLines("Date,Protein", "2026-05-19,150"),
    );
    const days = await listMealProtein(store, SUPPORTED_DATES);
    expect(days.map(({ date }) => date)).toEqual(["2026-05-20", "2026-05-21"]);
  });

  it("have storable names, whatever the file holds", async () => {
    const file = joinLines(
      "Date,Food,Amount,kcal,Protein",
      `2026-05-20,"<b>Tea</b>\0\n${"🍵".repeat(200)}",1 cup,2,0`,
    );
    const [entry] = await listRecords(await importIntoNewStore(file), "entry");
    expect(entry.nameSnapshot).toBe(`<b>Tea</b> ${"🍵".repeat(94)}`);
  });

  it("give each food once, with its number of entries", async () => {
    const foods = await listImportedFoods(await importIntoNewStore(CRONOMETER_SERVINGS));
    expect(
      Object.fromEntries(foods.map(({ portion, logCount }) => [portion.food.name, logCount])),
    ).toEqual({
      "Kefir, Plain": 1,
      "Moor Isolate": 2,
      "Zander Fillet": 1,
    });
  });
});

describe("saveImport", () => {
  it("leaves days and weigh-ins that the diary has", async () => {
    const store = await openUsedStore();
    await importFiles(store, [CRONOMETER_SERVINGS, WEIGHTS]);
    expect(await readFigures(store)).toEqual({ kcal: [111, 410], kg: [77, 79.6] });
  });

  it("replaces them on request", async () => {
    const store = await openUsedStore();
    await importFiles(store, [CRONOMETER_SERVINGS, WEIGHTS], true);
    expect(await readFigures(store)).toEqual({ kcal: [520, 410], kg: [80, 79.6] });
  });

  it.each([false, true])(
    "doubles nothing the second time (replacesExisting: %s)",
    async (replacesExisting) => {
      const store = await importIntoNewStore(CRONOMETER_SUMMARY);
      await importFiles(store, [CRONOMETER_SERVINGS], replacesExisting);
      expect(await listDayTotals(store, SUPPORTED_DATES)).toMatchObject(CRONOMETER_DAY_TOTALS);
    },
  );

  it("writes nothing when it is cancelled part of the way", async () => {
    const store = await openTestStore();
    const preview = await previewFiles([createLongDiary(600, "2026-05-20")]);
    const cancelLate = async (fraction: number) => {
      if (fraction > 0.9) throw new Error("Cancelled");
    };
    await expect(
      saveImport(store, { preview, replacesExisting: false }, cancelLate),
    ).rejects.toThrow("Cancelled");
    expect(await countRowsByTable(store.database)).toEqual({ accounts: 1 });
  });

  it("gives a new account the daily totals and names of our own export", async () => {
    const store = await importIntoNewStore(joinLines("Date,Protein", "2026-05-19,150"));
    const portions = [
      createGramsPortion(buildFood({ name: '=Bar;+"20"', protein100: 33.3 }), 47.5),
      createGramsPortion(
        buildFood({ name: "Oil", kcal100: 900, protein100: 0, carb100: 0, fat100: 100 }),
        1.5,
      ),
      createGramsPortion(buildFood({ name: "Feast", kcal100: 400 }), 5000),
      getDefaultPortion(buildServingFood()),
    ];
    await writeRecords(store, [
      createEntryChange(buildQuickEntry("2026-05-21", { nameSnapshot: "Shake" })),
      ...portions.map((portion, createdAt) =>
        createEntryChange({
          ...createEntryContent(portion),
          date: "2026-05-20",
          meal: "dinner",
          createdAt,
        }),
      ),
    ]);
    const readDiary = async (source: AccountStore) => ({
      days: await listDayTotals(source, SUPPORTED_DATES),
      meals: await listMealProtein(source, SUPPORTED_DATES),
      names: (await listRecords(source, "entry")).map((entry) => entry.nameSnapshot).sort(),
    });

    const newStore = await importIntoNewStore(await readDiaryCsv(store));
    expect(await readDiary(newStore)).toEqual(await readDiary(store));
  });
});

describe("undoImport", () => {
  it.each([false, true])("restores the diary (replacesExisting: %s)", async (replacesExisting) => {
    const store = await openUsedStore();
    const record = await importFiles(store, [CRONOMETER_SERVINGS, WEIGHTS], replacesExisting);
    await undoImport(store, record!.id, ignoreProgress);
    expect(await readFigures(store)).toEqual({ kcal: [111], kg: [77] });
  });

  it("keeps the user's copy of an imported entry", async () => {
    const store = await openTestStore();
    const record = await importFiles(store, [CRONOMETER_SERVINGS]);
    const [entry] = await listRecords(store, "entry");
    await writeRecords(store, [createEntryChange({ ...entry, date: "2027-01-08" })]);
    await undoImport(store, record!.id, ignoreProgress);
    expect(await readFigures(store)).toEqual({ kcal: [180], kg: [] });
  });

  it("restores a replaced weigh-in whose replacement the user deleted", async () => {
    const store = await openUsedStore();
    const record = await importFiles(store, [WEIGHTS], true);
    await writeRecords(store, [
      { kind: "weight", id: deriveDatedId("weight", "2026-05-20"), data: null },
    ]);
    await undoImport(store, record!.id, ignoreProgress);
    expect((await readFigures(store)).kg).toEqual([77]);
  });

  it("keeps the user's correction of an imported weigh-in", async () => {
    const store = await openUsedStore();
    const record = await importFiles(store, [WEIGHTS], true);
    await writeRecords(store, [createWeighInChange({ date: "2026-05-20", kg: 81 })]);
    await undoImport(store, record!.id, ignoreProgress);
    expect((await readFigures(store)).kg).toEqual([81]);
  });

  describe("after a second import replaced the first", () => {
    async function undoImports(importIndexes: number[]) {
      const store = await openUsedStore();
      const records = [
        await importFiles(store, [CRONOMETER_SUMMARY, WEIGHTS], true),
        await importFiles(store, [CRONOMETER_SERVINGS, WEIGHTS], true),
      ];
      for (const index of importIndexes)
        await undoImport(store, records[index]!.id, ignoreProgress);
      return readFigures(store);
    }

    it("leaves the second one's days as they are when the first is undone", async () => {
      expect(await undoImports([0])).toEqual({ kcal: [520, 410], kg: [80, 79.6] });
    });

    it.each([
      [0, 1],
      [1, 0],
    ])("restores the user's own records when undoing import %i and then %i", async (...indexes) => {
      expect(await undoImports(indexes)).toEqual({ kcal: [111], kg: [77] });
    });
  });

  it("does not bring back an import that was undone before", async () => {
    const store = await openTestStore();
    const first = await importFiles(store, [CRONOMETER_SUMMARY, WEIGHTS]);
    const second = await importFiles(store, [CRONOMETER_SERVINGS, WEIGHTS], true);
    await undoImport(store, first!.id, ignoreProgress);
    await undoImport(store, second!.id, ignoreProgress);
    expect(await readFigures(store)).toEqual({ kcal: [], kg: [] });
  });
});
