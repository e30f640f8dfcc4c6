import { beforeEach, expect, it, vi } from "vitest";
import { discardFailedRow, retryFailedRows } from "@/db/outbox";
import { findRecord } from "@/db/recordReads";
import { startSyncServer } from "./support/syncServer";
import type { TestDevice } from "./support/testDevice";

const { openDevicePair } = await startSyncServer("memory");

let phone: TestDevice;
let tablet: TestDevice;
beforeEach(async () => {
  [phone, tablet] = await openDevicePair();
});

async function writeFailedEntry(existingId?: string) {
  const id = await phone.writeEntry("Invalid", existingId);
  await phone.runSyncRejecting("Invalid");
  return { kind: "entry", id } as const;
}

it("marks a rejected row failed and syncs the rest of its batch", async () => {
  await phone.writeEntry("Valid");
  await writeFailedEntry();
  expect(await phone.readDiary()).toEqual({ Valid: "synced", Invalid: "failed" });
});

it("stores the server's reason", async () => {
  const { id } = await writeFailedEntry();
  expect((await findRecord(phone.store, "entry", id))?.syncError).toContain("Enter a name");
});

it("does not push a failed row again by itself", async () => {
  await writeFailedEntry();
  const pushRecords = vi.fn();
  await phone.runSync({ pushRecords });
  expect(pushRecords).not.toHaveBeenCalled();
});

it("pushes a failed row again on request", async () => {
  await writeFailedEntry();
  await retryFailedRows(phone.store);
  await phone.runSync();
  expect(await phone.readDiary()).toEqual({ Invalid: "synced" });
});

it("syncs a failed row once it is fixed", async () => {
  const { id } = await writeFailedEntry();
  await phone.writeEntry("Fixed", id);
  await phone.runSync();
  await tablet.runSync();
  expect(await tablet.readDiary()).toEqual({ Fixed: "synced" });
});

it("does not fail a row that was fixed during its push", async () => {
  const id = await phone.writeEntry("Invalid");
  await phone.runSyncRejecting("Invalid", () => phone.writeEntry("Fixed", id));
  expect(await phone.readDiary()).toEqual({ Fixed: "synced" });
});

it("removes a discarded row that never synced", async () => {
  await discardFailedRow(phone.store, await writeFailedEntry());
  expect(await phone.readDiary()).toEqual({});
});

it("returns a discarded row to the version that last synced", async () => {
  const id = await phone.writeEntry("Original");
  await phone.runSync();
  await phone.writeEntry("Never sent", id);
  await discardFailedRow(phone.store, await writeFailedEntry(id));
  expect(await phone.readDiary()).toEqual({ Original: "synced" });
});

it("returns a discarded row to a version that was pulled after it failed", async () => {
  const key = await writeFailedEntry();
  await tablet.writeEntry("Remote", key.id);
  await tablet.runSync();
  await phone.runSync();
  await discardFailedRow(phone.store, key);
  expect(await phone.readDiary()).toEqual({ Remote: "synced" });
});

it("does not discard a row that has been fixed since", async () => {
  const key = await writeFailedEntry();
  await phone.writeEntry("Fixed", key.id);
  await discardFailedRow(phone.store, key);
  expect(await phone.readDiary()).toEqual({ Fixed: "pending" });
});
