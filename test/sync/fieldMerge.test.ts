import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { runStoreTransaction } from "@/db/accountStore";
import { countUnsentRows, listUnsentRows } from "@/db/outbox";
import { findRecord } from "@/db/recordReads";
import { writeRecords } from "@/db/recordWrites";
import { createEntryContent, entrySchema } from "@/domain/entry";
import { deriveDatedId, PROFILE_ID } from "@/domain/ids";
import { createGramsPortion } from "@/domain/portion";
import { createMealItem } from "@/domain/savedMeal";
import type { RecordKey } from "@/domain/sync/record";
import { createRestoration } from "@/domain/sync/recordChanges";
import type { RecordWrite } from "@/domain/sync/recordEdits";
import { buildFood, buildGoal, buildProfile, buildWeighedEntry } from "../support/records";
import { createNamedEntry, DIARY_DATE } from "./support/diaryStore";
import { startSyncServer } from "./support/syncServer";
import { dropConnection, syncInOrder, type TestDevice } from "./support/testDevice";

const { openDevicePair, clock } = await startSyncServer("memory");

const FOOD = buildFood();
const PROFILE = { kind: "profile", id: PROFILE_ID } as const;
const ENTRY = { kind: "entry", id: randomUUID() } as const;
const GOAL = { kind: "goal", id: deriveDatedId("goal", DIARY_DATE) } as const;

let phone: TestDevice;
let tablet: TestDevice;

/** Each write is a second later than the one before. */
function writeRecord({ store }: TestDevice, recordWrite: RecordWrite) {
  clock.nowMs += 1000;
  return writeRecords(store, [recordWrite]);
}

function setGrams(device: TestDevice, grams: number) {
  return writeRecord(device, {
    ...ENTRY,
    fields: createEntryContent(createGramsPortion(FOOD, grams)),
  });
}

/** The record as both devices have it once they have exchanged their writes. */
async function readConverged({ kind, id }: RecordKey) {
  await syncInOrder(phone, tablet, phone);
  const record = await findRecord(phone.store, kind, id);
  expect(await findRecord(tablet.store, kind, id)).toEqual(record);
  return record;
}

beforeEach(async () => {
  [phone, tablet] = await openDevicePair();
  const entry = buildWeighedEntry({ date: DIARY_DATE, meal: "lunch" }, { food: FOOD, grams: 50 });
  await writeRecord(phone, { ...PROFILE, data: buildProfile({ foodUnit: "oz" }) });
  await writeRecord(phone, { ...ENTRY, data: entry });
  await syncInOrder(phone, tablet);
});

describe("concurrent edits", () => {
  it("keep a new target weight and a reminder turned on", async () => {
    await writeRecord(phone, { ...PROFILE, fields: { targetWeightKg: 70 } });
    await writeRecord(tablet, { ...PROFILE, fields: { reminderOn: true } });
    expect(await readConverged(PROFILE)).toMatchObject({ targetWeightKg: 70, reminderOn: true });
  });

  it("keep an earlier edit of another field that arrives last", async () => {
    await writeRecord(tablet, { ...PROFILE, fields: { reminderOn: true } });
    await writeRecord(phone, { ...PROFILE, fields: { targetWeightKg: 70 } });
    expect(await readConverged(PROFILE)).toMatchObject({ targetWeightKg: 70, reminderOn: true });
  });

  it("keep the later value of one field", async () => {
    await writeRecord(tablet, { ...PROFILE, fields: { targetWeightKg: 60 } });
    await writeRecord(phone, { ...PROFILE, fields: { targetWeightKg: 70 } });
    expect(await readConverged(PROFILE)).toMatchObject({ targetWeightKg: 70 });
  });

  it("count only the changed fields of a whole record", async () => {
    await writeRecord(phone, { ...PROFILE, fields: { targetWeightKg: 70 } });
    await writeRecord(tablet, {
      ...PROFILE,
      data: buildProfile({ foodUnit: "oz", reminderOn: true }),
    });
    expect(await readConverged(PROFILE)).toMatchObject({ targetWeightKg: 70, reminderOn: true });
  });

  it("keep a cleared field cleared", async () => {
    await writeRecord(phone, { ...PROFILE, fields: { foodUnit: undefined } });
    await writeRecord(tablet, { ...PROFILE, fields: { reminderOn: true } });
    expect(await readConverged(PROFILE)).not.toHaveProperty("foodUnit");
  });

  it("keep a cleared field of a group cleared, beside one that the other device added", async () => {
    const key = { kind: "savedMeal", id: randomUUID() } as const;
    const items = [createMealItem(createGramsPortion(FOOD, 500))];
    await writeRecord(phone, { ...key, data: { name: "Chili", items, servingCount: 4 } });
    await syncInOrder(phone, tablet);
    await writeRecord(tablet, { ...key, fields: { cookedGrams: 900 } });
    await writeRecord(phone, { ...key, fields: { servingCount: undefined } });
    const { cookedGrams, servingCount } = await readConverged(key);
    expect([cookedGrams, servingCount]).toEqual([900, undefined]);
  });

  it("keep a new amount on a new date", async () => {
    await setGrams(tablet, 200);
    await writeRecord(phone, { ...ENTRY, fields: { date: "2027-01-04" } });
    expect(await readConverged(ENTRY)).toMatchObject({
      date: "2027-01-04",
      grams: 200,
      proteinG: 40,
    });
  });

  it("keep an amount with its nutrients, also those that it left the same", async () => {
    await setGrams(phone, 200);
    await setGrams(tablet, 50.1);
    expect(entrySchema.parse(await readConverged(ENTRY))).toMatchObject({
      grams: 50.1,
      proteinG: 10,
    });
  });

  it("keep both changes to a goal that each device created", async () => {
    const initial = buildGoal(DIARY_DATE);
    await writeRecord(phone, { ...GOAL, initial, fields: { proteinGoalG: 180 } });
    await writeRecord(tablet, { ...GOAL, initial, fields: { kcalGoal: 2000 } });
    expect(await readConverged(GOAL)).toMatchObject({ proteinGoalG: 180, kcalGoal: 2000 });
  });

  it("lose to a later deletion", async () => {
    await setGrams(tablet, 200);
    await writeRecord(phone, { ...ENTRY, data: null });
    expect(await readConverged(ENTRY)).toBeNull();
  });

  it("bring back an entry that was deleted earlier", async () => {
    await writeRecord(phone, { ...ENTRY, data: null });
    await setGrams(tablet, 200);
    expect(await readConverged(ENTRY)).toMatchObject({ grams: 200, meal: "lunch" });
  });
});

describe("the Undo of a deletion", () => {
  /** Deletes the entry on the phone, and returns the function that undoes it. */
  async function deleteEntry() {
    const data = await findRecord(phone.store, "entry", ENTRY.id);
    await writeRecord(phone, { ...ENTRY, data: null });
    return () => writeRecord(phone, createRestoration({ ...ENTRY, data }));
  }

  it("restores an entry whose deletion has reached another device", async () => {
    const undoDeletion = await deleteEntry();
    await syncInOrder(phone, tablet);
    await undoDeletion();
    expect(await readConverged(ENTRY)).toMatchObject({ grams: 50, syncState: "synced" });
  });

  it("restores an edit that was unsent at the deletion", async () => {
    await setGrams(phone, 200);
    const undoDeletion = await deleteEntry();
    await phone.runSync();
    await undoDeletion();
    expect(await readConverged(ENTRY)).toMatchObject({ grams: 200 });
  });

  it("keeps an edit that a sync has brought since", async () => {
    const undoDeletion = await deleteEntry();
    await setGrams(tablet, 200);
    await syncInOrder(phone, tablet, phone);
    await undoDeletion();
    expect(await readConverged(ENTRY)).toMatchObject({ grams: 200 });
  });

  it("keeps an earlier edit that the phone, being offline, has not seen", async () => {
    await setGrams(tablet, 200);
    await tablet.runSync();
    const undoDeletion = await deleteEntry();
    await undoDeletion();
    expect(await readConverged(ENTRY)).toMatchObject({ grams: 200 });
  });
});

it("lets an edit outrank an automatic write that followed an edit of another field", async () => {
  await writeRecord(tablet, { ...PROFILE, fields: { heightCm: 170 } });
  await writeRecord(phone, { ...PROFILE, fields: { reminderOn: true } });
  await writeRecords(phone.store, [{ ...PROFILE, fields: { heightCm: 190 } }], {
    isAutomatic: true,
  });
  expect(await readConverged(PROFILE)).toMatchObject({ heightCm: 170, reminderOn: true });
});

it("delivers an automatic write that meets no edit", async () => {
  await writeRecord(phone, { ...PROFILE, fields: { reminderOn: true } });
  await phone.runSync();
  await writeRecords(phone.store, [{ ...PROFILE, fields: { heightCm: 190 } }], {
    isAutomatic: true,
  });
  expect(await readConverged(PROFILE)).toMatchObject({ heightCm: 190 });
});

it("does not let a field from a fast clock win again after a lost reply", async () => {
  const fastStore = { ...phone.store, getNowMs: () => Date.parse("2099-01-01") };
  await writeRecords(fastStore, [{ ...PROFILE, fields: { targetWeightKg: 60 } }]);
  await expect(phone.runSyncInterruptedBy(dropConnection)).rejects.toThrow();
  await writeRecord(tablet, { ...PROFILE, fields: { targetWeightKg: 70 } });
  await tablet.runSync();
  await writeRecord(phone, { ...PROFILE, fields: { reminderOn: true } });
  expect(await readConverged(PROFILE)).toMatchObject({ targetWeightKg: 70, reminderOn: true });
});

it("stores nothing for a write that changes nothing", async () => {
  await setGrams(phone, 50);
  expect(await countUnsentRows(phone.store)).toMatchObject({ pendingCount: 0 });
});

it("skips an edit of a deleted record", async () => {
  await writeRecord(phone, { ...ENTRY, data: null });
  await setGrams(phone, 200);
  expect(await findRecord(phone.store, "entry", ENTRY.id)).toBeNull();
});

it("stores no field versions for a new entry", async () => {
  await phone.writeEntry("Shake");
  const [row] = await listUnsentRows(phone.store, "pending", 1);
  expect(row?.record).not.toHaveProperty("fieldVersions");
});

it("announces no change of data for an accepted push and its echo", async () => {
  await setGrams(phone, 200);
  const topics = new Set<string>();
  phone.store.subscribeToChanges((change) => change.topics.forEach((topic) => topics.add(topic)));
  await phone.runSync();
  expect(topics).toEqual(new Set(["syncState", "entrySyncState"]));
});

describe("runStoreTransaction", () => {
  it("stores none of its writes if the task throws", async () => {
    const transaction = runStoreTransaction(phone.store, async (store) => {
      await writeRecords(store, [createNamedEntry("Shake")]);
      throw new Error("Cancelled");
    });
    await expect(transaction).rejects.toThrow("Cancelled");
    expect(await phone.readDiary()).not.toHaveProperty("Shake");
  });

  it("publishes one change for all of its writes", async () => {
    const listener = vi.fn();
    phone.store.subscribeToChanges(listener);
    await runStoreTransaction(phone.store, async (store) => {
      await writeRecords(store, [{ ...PROFILE, fields: { reminderOn: true } }]);
      await writeRecords(store, [{ ...ENTRY, fields: { date: "2027-01-01" } }]);
    });
    const dates = { from: "2027-01-01", to: DIARY_DATE };
    expect(listener.mock.calls).toEqual([
      [{ topics: ["syncState", "profile", "entry"], dates, isLocalWrite: true }],
    ]);
  });
});
