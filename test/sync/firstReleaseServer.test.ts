import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { clearAccountStore } from "@/db/accountCleanup";
import { countUnsentRows, findSyncHoldReason, listUnsentRows, retryFailedRows } from "@/db/outbox";
import { applyDatabaseEpoch } from "@/db/pulledRecords";
import { findRecord, listRecords } from "@/db/recordReads";
import { writeRecords } from "@/db/recordWrites";
import { createEntryContent, getEntryPortion } from "@/domain/entry";
import { PROFILE_ID } from "@/domain/ids";
import { scalePortion } from "@/domain/portion";
import { createWeighInChange } from "@/domain/sync/recordChanges";
import { buildFood, buildProfile, buildWeighedEntry } from "../support/records";
import { DIARY_DATE } from "./support/diaryStore";
import { createFirstReleaseServer } from "./support/firstReleaseServer";
import { startSyncServer } from "./support/syncServer";
import { openTestDevice, syncInOrder, type TestDevice } from "./support/testDevice";

const { createSession, clock } = await startSyncServer("memory");

const PROFILE = { kind: "profile", id: PROFILE_ID } as const;
const ENTRY = { kind: "entry", id: randomUUID() } as const;
const ENTRY_WITH_FIBRE = buildWeighedEntry(
  { date: DIARY_DATE, meal: "lunch" },
  { food: buildFood({ fibre100: 8 }), grams: 50 },
);

let server: ReturnType<typeof createFirstReleaseServer>;
let phone: TestDevice;
let tablet: TestDevice;

beforeEach(async () => {
  server = createFirstReleaseServer((await createSession()).api);
  phone = await openTestDevice(server.api, () => clock.nowMs);
  tablet = await openTestDevice(server.api, () => clock.nowMs);
});

async function upgradeAndSync() {
  server.upgradeServer();
  await syncInOrder(phone, tablet);
}

describe("fields that the server drops", () => {
  const readEntry = ({ store }: TestDevice) => findRecord(store, "entry", ENTRY.id);

  beforeEach(async () => {
    await writeRecords(phone.store, [
      { ...ENTRY, data: ENTRY_WITH_FIBRE },
      { ...PROFILE, data: buildProfile({ foodUnit: "oz" }) },
    ]);
    await syncInOrder(phone, tablet);
    clock.nowMs += 1000;
  });

  it("do not keep the rest of the record from other devices", async () => {
    expect(await readEntry(tablet)).toMatchObject({ grams: 50, syncState: "synced" });
  });

  it("stay on the phone, which does not call them synced", async () => {
    expect(await readEntry(phone)).toMatchObject({ ...ENTRY_WITH_FIBRE, syncState: "pending" });
  });

  it("are not pushed again to the same server", async () => {
    const pushRecords = vi.fn();
    await phone.runSync({ pushRecords });
    expect(pushRecords).not.toHaveBeenCalled();
  });

  it("are pushed again to a server that was restored from a backup", async () => {
    await applyDatabaseEpoch(phone.store, "another epoch");
    expect(await listUnsentRows(phone.store, "pending", 10)).toHaveLength(2);
  });

  it("reach other devices after the upgrade", async () => {
    await upgradeAndSync();
    expect(await readEntry(tablet)).toMatchObject(ENTRY_WITH_FIBRE);
    expect(await findRecord(tablet.store, "profile", PROFILE_ID)).toHaveProperty("foodUnit", "oz");
  });

  it("count as synced after the upgrade", async () => {
    await upgradeAndSync();
    expect(await countUnsentRows(phone.store)).toEqual({ pendingCount: 0, failedCount: 0 });
  });

  it("outlast a sync on request", async () => {
    await retryFailedRows(phone.store);
    await phone.runSync();
    await upgradeAndSync();
    expect(await readEntry(tablet)).toMatchObject(ENTRY_WITH_FIBRE);
  });

  it("outlast the end of the session", async () => {
    await clearAccountStore(phone.store, { keepUnsentRows: true });
    await phone.runSync();
    await upgradeAndSync();
    expect(await readEntry(tablet)).toMatchObject(ENTRY_WITH_FIBRE);
  });

  it.each(["phone", "tablet"])("outlast an edit on the %s", async (deviceName) => {
    const { store } = deviceName === "phone" ? phone : tablet;
    await writeRecords(store, [{ ...ENTRY, fields: { meal: "dinner" } }]);
    await syncInOrder(tablet, phone);
    await upgradeAndSync();
    expect(await readEntry(tablet)).toMatchObject({ ...ENTRY_WITH_FIBRE, meal: "dinner" });
  });

  it.each(["phone", "tablet"])(
    "outlast a new amount from the tablet's incomplete copy, if the %s syncs first",
    async (deviceName) => {
      const portion = scalePortion(getEntryPortion((await readEntry(tablet))!)!, 2);
      await writeRecords(tablet.store, [{ ...ENTRY, fields: createEntryContent(portion) }]);
      server.upgradeServer();
      await syncInOrder(deviceName === "phone" ? phone : tablet, phone, tablet, phone);
      expect(await readEntry(phone)).toMatchObject({ grams: 100, fibreG: 8 });
    },
  );

  it("do not keep a deleted entry on the phone", async () => {
    await writeRecords(tablet.store, [{ ...ENTRY, data: null }]);
    await syncInOrder(tablet, phone);
    expect(await readEntry(phone)).toBeNull();
  });
});

describe("a kind that the server rejects", () => {
  beforeEach(async () => {
    await writeRecords(phone.store, [createWeighInChange({ date: DIARY_DATE, kg: 80 })]);
    await phone.runSync();
  });

  it("waits for the upgrade instead of failing", async () => {
    expect(await findSyncHoldReason(phone.store)).toBe("server_outdated");
  });

  it("is sent after the upgrade", async () => {
    await upgradeAndSync();
    expect(await listRecords(tablet.store, "weight")).toMatchObject([{ kg: 80 }]);
  });
});

it("counts a record that the server stores whole as synced", async () => {
  await phone.writeEntry("Shake");
  await phone.runSync();
  expect(await phone.readDiary()).toEqual({ Shake: "synced" });
});
