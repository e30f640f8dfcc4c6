import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { countUnsentRows } from "@/db/outbox";
import { readPullState } from "@/db/pulledRecords";
import { countRecords, findRecord, listRecords } from "@/db/recordReads";
import { writeRecords } from "@/db/recordWrites";
import { MAX_SAVED_MEAL_ITEMS } from "@/domain/savedMeal";
import { createGoalChange, createWeighInChange } from "@/domain/sync/recordChanges";
import { MAX_NAME_LENGTH } from "@/domain/text";
import { createSampleRecords } from "../server/support/recordFixtures";
import { buildFood, buildGoal } from "../support/records";
import { createEntries, DIARY_DATE, fillDisk } from "./support/diaryStore";
import { syncOnce } from "./support/httpSyncApi";
import { startSyncServer } from "./support/syncServer";
import { dropConnection, openTestDevice, type TestDevice } from "./support/testDevice";

const { clock, openDevicePair } = await startSyncServer("postgres");

let phone: TestDevice;
let tablet: TestDevice;
beforeEach(async () => {
  [phone, tablet] = await openDevicePair();
});

describe("conflicts", () => {
  it("keeps the later of two weigh-ins on one date, although it syncs first", async () => {
    await writeRecords(phone.store, [createWeighInChange({ date: DIARY_DATE, kg: 80 })]);
    clock.nowMs += 1000;
    await writeRecords(tablet.store, [createWeighInChange({ date: DIARY_DATE, kg: 81 })]);
    await tablet.runSync();
    await phone.runSync();
    expect(await listRecords(phone.store, "weight")).toMatchObject([{ kg: 81 }]);
  });

  it("keeps an edit from a clock set years behind", async () => {
    const id = await phone.writeEntry("Original");
    await phone.runSync();
    const slowDevice = await openTestDevice(phone.api, () => Date.parse("2001-01-01"));
    await slowDevice.runSync();
    await slowDevice.writeEntry("Edited", id);
    await slowDevice.runSync();
    await phone.runSync();
    expect(await phone.readDiary()).toEqual({ Edited: "synced" });
  });

  it("keeps a newer edit over the retry of a clock set years ahead", async () => {
    const fastDevice = await openTestDevice(phone.api, () => Date.parse("2099-01-01"));
    const id = await fastDevice.writeEntry("Original");
    await expect(fastDevice.runSyncInterruptedBy(dropConnection)).rejects.toThrow("dropped");
    await phone.runSync();
    await phone.writeEntry("Edited", id);
    await phone.runSync();

    clock.nowMs += 1000;
    await fastDevice.runSync();
    expect(await fastDevice.readDiary()).toEqual({ Edited: "synced" });
  });

  it("keeps an edit made during a push", async () => {
    const id = await phone.writeEntry("Original");
    await phone.runSyncInterruptedBy(() => phone.writeEntry("Edited", id));
    await tablet.runSync();
    expect(await tablet.readDiary()).toEqual({ Edited: "synced" });
  });

  it("keeps an edit made during a pull of the same record", async () => {
    const id = await phone.writeEntry("Original");
    await phone.runSync({
      pullPage: (cursor, signal) =>
        phone.api.pullPage(cursor, signal).finally(() => phone.writeEntry("Edited", id)),
    });
    expect(await phone.readDiary()).toEqual({ Edited: "pending" });
  });

  it("keeps the user's goal over a later automatic one", async () => {
    await writeRecords(phone.store, [createGoalChange(buildGoal(DIARY_DATE))]);
    clock.nowMs += 1000;
    const adaptiveGoal = buildGoal(DIARY_DATE, { source: "adaptive" });
    await writeRecords(tablet.store, [createGoalChange(adaptiveGoal)], { isAutomatic: true });
    await tablet.runSync();
    await phone.runSync();
    expect(await listRecords(phone.store, "goal")).toMatchObject([
      { source: "manual", syncState: "synced" },
    ]);
  });
});

describe("push", () => {
  it("delivers every kind of record unchanged", async () => {
    const records = createSampleRecords();
    await writeRecords(phone.store, records);
    await phone.runSync();
    await tablet.runSync();
    for (const { kind, id, data } of records) {
      const expected = { ...data, id, syncState: "synced", syncError: null };
      expect(await findRecord(tablet.store, kind, id)).toEqual(expected);
    }
  });

  it("splits a backlog at the server's record limit", async () => {
    await writeRecords(phone.store, createEntries(1001));
    const pushRecords = vi.fn(phone.api.pushRecords);
    await phone.runSync({ pushRecords });
    expect(pushRecords.mock.calls.map(([batch]) => batch.length)).toEqual([500, 500, 1]);
  });

  it("keeps a backlog of the largest records within the server's byte limit", async () => {
    const name = "鶏".repeat(MAX_NAME_LENGTH);
    const food = buildFood({ name, brand: name, externalId: name, serving: { name, grams: 1 } });
    const items = Array.from({ length: MAX_SAVED_MEAL_ITEMS }, () => ({ food, grams: 1 }));
    await writeRecords(
      phone.store,
      Array.from({ length: 20 }, () => ({
        kind: "savedMeal",
        id: randomUUID(),
        data: { name, items },
      })),
    );
    await phone.runSync();
    expect(await countUnsentRows(phone.store)).toEqual({ pendingCount: 0, failedCount: 0 });
  });
});

describe("a pull of two pages", () => {
  beforeEach(async () => {
    await writeRecords(phone.store, createEntries(2500));
    await phone.runSync();
  });

  function interruptAfterFirstPage() {
    const pullPage = vi.fn(tablet.api.pullPage).mockImplementation(dropConnection);
    pullPage.mockImplementationOnce(tablet.api.pullPage);
    return expect(tablet.runSync({ pullPage })).rejects.toThrow("dropped");
  }

  it("reports its progress", async () => {
    const onPullProgress = vi.fn();
    await syncOnce({ ...tablet, onPullProgress });
    expect(onPullProgress.mock.calls).toEqual([[0.8]]);
  });

  it("requests the second page before the first is stored", async () => {
    const [pullPage, onPullProgress] = [vi.fn(tablet.api.pullPage), vi.fn()];
    await syncOnce({ store: tablet.store, api: { ...tablet.api, pullPage }, onPullProgress });
    expect(pullPage.mock.invocationCallOrder[1]).toBeLessThan(
      onPullProgress.mock.invocationCallOrder[0]!,
    );
  });

  it("pushes an entry logged during the first page before it requests the second", async () => {
    const pullPage = vi.fn(tablet.api.pullPage).mockImplementationOnce(async (cursor, signal) => {
      await tablet.writeEntry("Shake");
      return tablet.api.pullPage(cursor, signal);
    });
    await tablet.runSync({ pullPage });
    const secondPage = await pullPage.mock.results[1]!.value;
    expect(secondPage.records.at(-1).data).toMatchObject({ nameSnapshot: "Shake" });
  });

  it("resumes after the last stored page", async () => {
    await interruptAfterFirstPage();
    const pullPage = vi.fn(tablet.api.pullPage);
    await tablet.runSync({ pullPage });
    expect(pullPage).toHaveBeenCalledOnce();
    expect(await countRecords(tablet.store, "entry")).toBe(2500);
  });

  it("does not count as the last sync until it ends", async () => {
    const lastSyncedAt = clock.nowMs;
    clock.nowMs += 1000;
    await interruptAfterFirstPage();
    expect(await readPullState(tablet.store)).toMatchObject({ lastSyncedAt });
  });

  it("skips no record after a page did not fit on the disk", async () => {
    const freeDisk = await fillDisk(tablet.store.database);
    await expect(tablet.runSync()).rejects.toThrow("disk is full");
    await freeDisk();
    await tablet.runSync();
    expect(await countRecords(tablet.store, "entry")).toBe(2500);
  });
});
