import { beforeEach, expect, it, vi } from "vitest";
import { findSyncHoldReason } from "@/db/outbox";
import { writeRecords } from "@/db/recordWrites";
import { fillAccountStorage } from "../server/support/databaseInspection";
import { startSyncServer } from "./support/syncServer";
import { openTestDevice, type TestDevice } from "./support/testDevice";

const { createSession, clock, databaseUrl } = await startSyncServer("postgres");

let phone: TestDevice;
let oldEntryId: string;

beforeEach(async () => {
  const { api, account } = await createSession();
  phone = await openTestDevice(api, () => clock.nowMs);
  oldEntryId = await phone.writeEntry("Old");
  await phone.runSync();
  await fillAccountStorage(databaseUrl!, account.id);
  await phone.writeEntry("New");
  await phone.runSync();
});

it("keeps a new entry on the phone as pending", async () => {
  expect(await phone.readDiary()).toEqual({ Old: "synced", New: "pending" });
});

it("knows why the entry waits", async () => {
  expect(await findSyncHoldReason(phone.store)).toBe("storage_full");
});

it("does not push the entry again by itself", async () => {
  const pushRecords = vi.fn();
  await phone.runSync({ pushRecords });
  expect(pushRecords).not.toHaveBeenCalled();
});

it("sends the entry once a deletion has made room", async () => {
  await writeRecords(phone.store, [{ kind: "entry", id: oldEntryId, data: null }]);
  await phone.runSync();
  expect(await phone.readDiary()).toEqual({ New: "synced" });
});
