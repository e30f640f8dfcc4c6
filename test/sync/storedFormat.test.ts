import { readFileSync } from "node:fs";
import path from "node:path";
import { beforeEach, expect, it } from "vitest";
import { z } from "zod";
import type { AccountStore } from "@/db/accountStore";
import { openDatabase } from "@/db/database";
import { listDayTotals } from "@/db/dayTotals";
import { readLocalValue } from "@/db/localValues";
import { discardFailedRow, listUnsentRows } from "@/db/outbox";
import { readPullState } from "@/db/pulledRecords";
import { findRecord } from "@/db/recordReads";
import { listScannedProducts } from "@/db/scannedProducts";
import { SUPPORTED_DATES } from "@/domain/calendarDate";
import { PROFILE_ID } from "@/domain/ids";
import type { SyncRecord } from "@/domain/sync/record";
import { RECORD_KINDS } from "@/domain/sync/recordKinds";
import { openTestSqlDriver, openTestStore, type TestSqlDriver } from "../support/sqlite";
import sample from "./samples/format-1.json";
import { DIARY_DATE, readDiary, writeEntry } from "./support/diaryStore";

// A database in the first format. Never regenerate it: add a migration instead.
const DATABASE_IMAGE = readFileSync(path.join(__dirname, "samples/format-1.sqlite"));

let driver: TestSqlDriver;
let store: AccountStore;

beforeEach(async () => {
  driver = openTestSqlDriver(DATABASE_IMAGE);
  store = await openTestStore({ driver, accountId: sample.signedInAccountId });
});

it.each(sample.syncedRecords as SyncRecord[])(
  "reads a stored $kind, which is still valid",
  async ({ kind, id, data }) => {
    expect(RECORD_KINDS[kind].schema.parse(await findRecord(store, kind, id))).toEqual(data);
  },
);

it("still has the pending entry and the pending deletion to push", async () => {
  const rows = await listUnsentRows(store, "pending", 10);
  expect(rows.map((row) => row.record)).toEqual(sample.pendingRecords);
});

it("returns the failed row to the server's version", async () => {
  expect(await readDiary(store)).toHaveProperty("Failed edit", "failed");
  await discardFailedRow(store, { kind: "entry", id: sample.failedEntryId });
  expect(await readDiary(store)).toHaveProperty("Before the failed edit", "synced");
});

it("resumes syncing as the same device, from the stored cursor", async () => {
  expect(store.deviceId).toBe(sample.deviceId);
  expect(await readPullState(store)).toMatchObject(sample.pullState);
});

it("adds a new entry to the stored totals", async () => {
  await writeEntry(store, "New entry");
  expect(await listDayTotals(store, SUPPORTED_DATES)).toEqual([
    { date: DIARY_DATE, kcal: 780, proteinG: 108.8, carbG: 13.5, fatG: 0 },
  ]);
});

it("reads the scanned product", async () => {
  expect(await listScannedProducts(store, 10)).toEqual([sample.scannedProduct]);
});

it("reads the local value", async () => {
  expect(await readLocalValue(store, { name: "sample", schema: z.string() })).toBe("Europe/Lisbon");
});

it("keeps the unsent row of a signed-out account", async () => {
  const otherStore = await openTestStore({ driver, accountId: sample.signedOutAccountId });
  expect(await readDiary(otherStore)).toEqual({ "Kept after a 401": "pending" });
});

it("repairs a value that format 1 stored unchecked", async () => {
  const oldDriver = openTestSqlDriver(DATABASE_IMAGE);
  await oldDriver.executeScript(
    "UPDATE records SET data = json_set(data, '$.units', 'lunar') WHERE kind = 'profile'",
  );
  store = await openTestStore({ driver: oldDriver, accountId: sample.signedInAccountId });
  expect(await findRecord(store, "profile", PROFILE_ID)).toHaveProperty("units", "metric");
});

it("refuses a database from a later release, and leaves it unchanged", async () => {
  await driver.executeScript("PRAGMA user_version = 1000");
  const imageBefore = driver.connection.serialize();
  await expect(openDatabase(driver)).rejects.toThrow("newer than the supported");
  expect(driver.connection.serialize().equals(imageBefore)).toBe(true);
});
