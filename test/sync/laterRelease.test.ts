import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it } from "vitest";
import type { AccountStore } from "@/db/accountStore";
import { listDayTotals } from "@/db/dayTotals";
import { listUnsentRows } from "@/db/outbox";
import { applyPullPage, readPullState } from "@/db/pulledRecords";
import { findRecord, listRecords } from "@/db/recordReads";
import { writeRecords } from "@/db/recordWrites";
import { SUPPORTED_DATES } from "@/domain/calendarDate";
import { createEntryContent, getEntryPortion } from "@/domain/entry";
import { deriveDatedId, PROFILE_ID } from "@/domain/ids";
import { scalePortion } from "@/domain/portion";
import type { RecordChange } from "@/domain/sync/record";
import { addFirstVersion } from "../server/support/recordFixtures";
import {
  buildFood,
  buildGoal,
  buildProfile,
  buildQuickEntry,
  buildWeighedEntry,
} from "../support/records";
import { openTestSqlDriver, openTestStore } from "../support/sqlite";
import { createNamedEntry, DIARY_DATE, readDiary } from "./support/diaryStore";
import { createHttpSyncApi, syncOnce } from "./support/httpSyncApi";
import { respondWithJson, startStubServer } from "./support/stubServer";

const ENTRY = { kind: "entry", id: randomUUID() } as const;
const PROFILE = { kind: "profile", id: PROFILE_ID } as const;
const LAST_PAGE = { cursor: "end", hasMore: false, progress: 1, wasReset: false };

const QUICK_ENTRY = buildQuickEntry(DIARY_DATE, { kcal: 225 });
const WEIGHED_ENTRY = buildWeighedEntry(
  { date: DIARY_DATE, meal: "lunch" },
  { food: buildFood(), grams: 150 },
);
const SNAPSHOT = WEIGHED_ENTRY.type === "weighed" ? WEIGHED_ENTRY.foodSnapshot : {};

let store: AccountStore;
beforeEach(async () => {
  store = await openTestStore();
});

function pullRecord(key: { kind: string; id: string }, data: object) {
  const records = [addFirstVersion({ ...key, data } as RecordChange)];
  return applyPullPage(store, { ...LAST_PAGE, records });
}

async function readDataToPush() {
  const [row] = await listUnsentRows(store, "pending", 1);
  return row?.record.data;
}

describe("a field of a later release", () => {
  it("stays when the meal changes", async () => {
    await pullRecord(ENTRY, { ...QUICK_ENTRY, note: "Post-workout" });
    await writeRecords(store, [{ ...ENTRY, fields: { meal: "dinner" } }]);
    expect(await readDataToPush()).toEqual({
      ...QUICK_ENTRY,
      meal: "dinner",
      note: "Post-workout",
    });
  });

  it("stays when the whole record is written without it", async () => {
    await pullRecord(ENTRY, { ...QUICK_ENTRY, note: "Post-workout" });
    await writeRecords(store, [{ ...ENTRY, data: { ...QUICK_ENTRY, meal: "dinner" } }]);
    expect(await readDataToPush()).toHaveProperty("note", "Post-workout");
  });

  it("stays in the food's snapshot when the amount changes", async () => {
    await pullRecord(ENTRY, { ...WEIGHED_ENTRY, foodSnapshot: { ...SNAPSHOT, sugar100: 4 } });
    const fields = createEntryContent(scalePortion(getEntryPortion(WEIGHED_ENTRY)!, 2));
    await writeRecords(store, [{ ...ENTRY, fields }]);
    expect(await readDataToPush()).toMatchObject({ grams: 300, foodSnapshot: { sugar100: 4 } });
  });

  it("stays in a meal's item when another item is added", async () => {
    const meal = { kind: "savedMeal", id: randomUUID() } as const;
    const [item, addedItem] = [100, 50].map((grams) => ({ food: buildFood(), grams }));
    await pullRecord(meal, { name: "Bowl", items: [{ ...item, isOptional: true }] });
    await writeRecords(store, [{ ...meal, fields: { items: [addedItem, item] } }]);
    expect(await readDataToPush()).toHaveProperty("items", [
      addedItem,
      { ...item, isOptional: true },
    ]);
  });

  it("comes back with the Undo of a deletion", async () => {
    const data = { ...QUICK_ENTRY, meal: "brunch", note: "Post-workout" };
    await pullRecord(ENTRY, data);
    const entry = await findRecord(store, "entry", ENTRY.id);
    await writeRecords(store, [{ ...ENTRY, data: null }]);
    await writeRecords(store, [{ ...ENTRY, data: entry }]);
    expect(await readDataToPush()).toEqual(data);
  });
});

describe("an unknown value", () => {
  it.each([
    { field: "units", expected: "metric" },
    { field: "timezone", expected: "UTC" },
    { field: "bodyUnit", expected: undefined },
  ])("of the profile's $field reads as $expected", async ({ field, expected }) => {
    await pullRecord(PROFILE, { ...buildProfile(), [field]: "lunar" });
    expect(await findRecord(store, "profile", PROFILE_ID)).toEqual({
      ...buildProfile(),
      [field]: expected,
      id: PROFILE_ID,
      syncState: "synced",
      syncError: null,
    });
  });

  it("of a goal's source reads as manual", async () => {
    const id = deriveDatedId("goal", DIARY_DATE);
    await pullRecord({ kind: "goal", id }, { ...buildGoal(DIARY_DATE), source: "coach" });
    expect(await listRecords(store, "goal")).toMatchObject([buildGoal(DIARY_DATE)]);
  });

  it("stays when another field is edited", async () => {
    await pullRecord(PROFILE, { ...buildProfile(), units: "lunar" });
    await writeRecords(store, [{ ...PROFILE, data: buildProfile({ reminderOn: true }) }]);
    expect(await readDataToPush()).toMatchObject({ units: "lunar", reminderOn: true });
  });

  it("is replaced when the user chooses its fallback", async () => {
    await pullRecord(PROFILE, { ...buildProfile(), units: "lunar" });
    await writeRecords(store, [{ ...PROFILE, fields: { units: "metric" } }]);
    expect(await readDataToPush()).toMatchObject({ units: "metric" });
  });
});

describe.each([
  ["an unknown meal", { ...QUICK_ENTRY, meal: "brunch" }, "snack"],
  ["no carbG", { ...QUICK_ENTRY, carbG: undefined }, "lunch"],
  ["a weight and no carbG", { ...WEIGHED_ENTRY, carbG: null }, "lunch"],
  ["an unknown type", { ...QUICK_ENTRY, type: "photo" }, "lunch"],
  [
    "an unknown food source",
    { ...WEIGHED_ENTRY, foodSnapshot: { ...SNAPSHOT, source: "x" } },
    "lunch",
  ],
])("an entry with %s", (_name, data, expectedMeal) => {
  beforeEach(() => pullRecord(ENTRY, data));

  it("is a row of the diary", async () => {
    expect(await listRecords(store, "entry")).toMatchObject([{ meal: expectedMeal, proteinG: 30 }]);
  });

  it("counts in its day's totals", async () => {
    expect(await listDayTotals(store, SUPPORTED_DATES)).toMatchObject([
      { kcal: 225, proteinG: 30 },
    ]);
  });
});

it("hides an entry that no fallback can repair", async () => {
  await pullRecord(ENTRY, { ...QUICK_ENTRY, date: { week: 2 } });
  expect(await listRecords(store, "entry")).toEqual([]);
});

it("gives a record of an unknown kind back to a restored server", async () => {
  await pullRecord({ kind: "workout", id: randomUUID() }, { sets: 5 });
  await applyPullPage(store, { ...LAST_PAGE, records: [], wasReset: true });
  expect(await readDataToPush()).toEqual({ sets: 5 });
});

it("pulls past items that are not records", async () => {
  const valid = addFirstVersion(createNamedEntry("Shake"));
  const records = [null, { kind: "entry" }, { ...valid, id: randomUUID(), data: "text" }, valid];
  const apiUrl = await startStubServer(respondWithJson(200, { ...LAST_PAGE, records }));
  await syncOnce({ store, api: createHttpSyncApi(apiUrl, "token") });
  expect([await readDiary(store), (await readPullState(store)).cursor]).toEqual([
    { Shake: "synced" },
    "end",
  ]);
});

it("shows a record that an earlier release had to hide", async () => {
  const options = { driver: openTestSqlDriver(), accountId: "account" };
  store = await openTestStore(options);
  await pullRecord(ENTRY, QUICK_ENTRY);
  await store.database.runQuery("UPDATE records SET raw_data = data, data = NULL, date = NULL");
  expect(await listDayTotals(await openTestStore(options), SUPPORTED_DATES)).toMatchObject([
    { proteinG: 30 },
  ]);
});
