import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, it, onTestFinished, vi } from "vitest";
import { z } from "zod";
import { clearAccountStore } from "@/db/accountCleanup";
import { listDayTotals } from "@/db/dayTotals";
import { readLocalValue, writeLocalValue } from "@/db/localValues";
import { writeRecords } from "@/db/recordWrites";
import { SUPPORTED_DATES } from "@/domain/calendarDate";
import { buildQuickEntry, createEntryChange } from "../support/records";
import { openTestSqlDriver, openTestStore } from "../support/sqlite";
import {
  createEntries,
  createNamedEntry,
  DIARY_DATE,
  fillDisk,
  readDiary,
  writeEntry,
} from "./support/diaryStore";

it("stores none of a batch that holds an invalid change", async () => {
  const store = await openTestStore();
  const changes = [createNamedEntry("Valid"), createNamedEntry("")];
  await expect(writeRecords(store, changes)).rejects.toThrow("Enter a name");
  expect(await readDiary(store)).toEqual({});
});

it("stores none of a write whose invalid change follows several statements' worth", async () => {
  const store = await openTestStore();
  const changes = [...createEntries(1000), createNamedEntry("")];
  await expect(writeRecords(store, changes)).rejects.toThrow("Enter a name");
  expect(await readDiary(store)).toEqual({});
});

it("keeps a write that overlaps a transaction which rolls back", async () => {
  const store = await openTestStore();
  await Promise.allSettled([
    writeEntry(store, ""),
    writeEntry(store, "Valid"),
    writeEntry(store, ""),
  ]);
  expect(await readDiary(store)).toEqual({ Valid: "pending" });
});

it("keeps quotes, SQL and JSON in a name as text", async () => {
  const store = await openTestStore();
  const name = `'); DROP TABLE records; -- {"a": "\\u0000"} 鶏 🍗`;
  await writeEntry(store, name);
  expect(await readDiary(store)).toEqual({ [name]: "pending" });
});

it("rejects a write on a full disk, and leaves the diary and its totals whole", async () => {
  const store = await openTestStore();
  await writeEntry(store, "Before");
  await fillDisk(store.database);
  await expect(writeRecords(store, createEntries(100))).rejects.toThrow("disk is full");
  expect(await readDiary(store)).toEqual({ Before: "pending" });
  expect(await listDayTotals(store, SUPPORTED_DATES)).toMatchObject([{ proteinG: 30 }]);
});

it("writes again once the disk has space", async () => {
  const store = await openTestStore();
  const freeDisk = await fillDisk(store.database);
  await expect(writeRecords(store, createEntries(100))).rejects.toThrow("disk is full");
  await freeDisk();
  await writeEntry(store, "After");
  expect(await readDiary(store)).toEqual({ After: "pending" });
});

it("reports both dates of an entry that moves", async () => {
  const store = await openTestStore();
  const id = await writeEntry(store, "Shake");
  const listener = vi.fn();
  store.subscribeToChanges(listener);
  await writeRecords(store, [createEntryChange(buildQuickEntry("2026-12-30"), id)]);
  expect(listener.mock.calls).toMatchObject([[{ dates: { from: "2026-12-30", to: DIARY_DATE } }]]);
});

it("reads a local value that fails its schema as null", async () => {
  const store = await openTestStore();
  await writeLocalValue(store, { name: "setting", schema: z.string() }, "on");
  expect(await readLocalValue(store, { name: "setting", schema: z.boolean() })).toBeNull();
});

it("refuses a write to a cleared account", async () => {
  const store = await openTestStore();
  await clearAccountStore(store, { keepUnsentRows: false });
  await expect(writeEntry(store, "Late")).rejects.toThrow("cleared");
});

it("leaves no text of a cleared account in the database's files", async () => {
  const directory = mkdtempSync(path.join(tmpdir(), "wheypoint-"));
  const driver = openTestSqlDriver(path.join(directory, "wheypoint.db"));
  onTestFinished(() => {
    driver.connection.close();
    rmSync(directory, { recursive: true });
  });
  const listFilesWithName = () =>
    readdirSync(directory).filter((file) =>
      readFileSync(path.join(directory, file)).includes("Secret"),
    );

  const store = await openTestStore({ driver });
  await writeEntry(store, "Secret snack");
  expect(listFilesWithName()).not.toEqual([]);
  await clearAccountStore(store, { keepUnsentRows: false });
  expect(listFilesWithName()).toEqual([]);
});
