import { beforeEach, expect, it } from "vitest";
import { discardFailedRow } from "@/db/outbox";
import { writeRecords } from "@/db/recordWrites";
import { queryDatabase } from "../server/support/databaseInspection";
import { startSyncServer } from "./support/syncServer";
import { dropConnection, openTestDevice, type TestDevice } from "./support/testDevice";

const { clock, databaseUrl, openDevicePair } = await startSyncServer("postgres");

let phone: TestDevice;
let tablet: TestDevice;
let backedUpId: string;

beforeEach(async () => {
  [phone, tablet] = await openDevicePair();
  backedUpId = await phone.writeEntry("Old");
  await phone.runSync();
  await tablet.runSync();
  await queryDatabase(databaseUrl!, "create table backup as table records");
  clock.nowMs += 1000;
  return () => queryDatabase(databaseUrl!, "drop table backup");
});

function restoreBackup() {
  return queryDatabase(
    databaseUrl!,
    `truncate records;
     insert into records table backup;
     update accounts set last_commit_number =
       (select coalesce(max(commit_number), 0) from records where account_id = accounts.id);
     insert into restores default values`,
  );
}

async function readServerDiary() {
  const newDevice = await openTestDevice(phone.api, () => clock.nowMs);
  await newDevice.runSync();
  return newDevice.readDiary();
}

it("returns the entries that the server lost", async () => {
  await phone.writeEntry("New");
  await phone.runSync();
  await restoreBackup();
  await phone.runSync();
  expect(await readServerDiary()).toEqual({ Old: "synced", New: "synced" });
});

it("returns another device's entries too", async () => {
  await phone.writeEntry("New");
  await phone.runSync();
  await tablet.runSync();
  await restoreBackup();
  await tablet.runSync();
  expect(await readServerDiary()).toEqual({ Old: "synced", New: "synced" });
});

it("does not bring back an entry that was deleted after the backup", async () => {
  await writeRecords(phone.store, [{ kind: "entry", id: backedUpId, data: null }]);
  await phone.runSync();
  await restoreBackup();
  await phone.runSync();
  await tablet.runSync();
  expect(await tablet.readDiary()).toEqual({});
});

it("delivers an entry that reuses a commit number which the device has passed", async () => {
  await phone.writeEntry("Before");
  await phone.runSync();
  await restoreBackup();
  await tablet.writeEntry("After");
  await tablet.runSync();
  await phone.runSync();
  expect(await phone.readDiary()).toEqual({ Old: "synced", Before: "synced", After: "synced" });
});

it("is noticed between a new device's bootstrap and its first pull", async () => {
  await phone.writeEntry("New");
  await phone.runSync();
  const newDevice = await openTestDevice(phone.api, () => clock.nowMs);
  await expect(newDevice.runSync({ pullPage: dropConnection })).rejects.toThrow("dropped");
  await restoreBackup();
  await newDevice.runSync();
  expect(await readServerDiary()).toEqual({ Old: "synced", New: "synced" });
});

it("returns a discarded row to the version that the server has now", async () => {
  const id = await phone.writeEntry("New");
  await phone.runSync();
  await phone.writeEntry("Invalid", id);
  await phone.runSyncRejecting("Invalid");
  await restoreBackup();
  await phone.runSync();
  await discardFailedRow(phone.store, { kind: "entry", id });
  await phone.runSync();
  expect(await phone.readDiary()).toEqual(await readServerDiary());
});
