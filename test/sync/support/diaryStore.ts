import { randomUUID } from "node:crypto";
import type { AccountStore } from "@/db/accountStore";
import { listRecords } from "@/db/recordReads";
import { writeRecords } from "@/db/recordWrites";
import type { Queryable } from "@/db/sqlDriver";
import { buildQuickEntry, createEntryChange } from "../../support/records";

export const DIARY_DATE = "2027-01-05";

export function createNamedEntry(nameSnapshot: string, id?: string) {
  return createEntryChange(buildQuickEntry(DIARY_DATE, { nameSnapshot }), id);
}

export function createEntries(entryCount: number) {
  return Array.from({ length: entryCount }, (_, index) => createNamedEntry(`Entry ${index}`));
}

/** Creates an entry, or renames the one with `id`. Returns its id. */
export async function writeEntry(store: AccountStore, name: string, id: string = randomUUID()) {
  await writeRecords(store, [createNamedEntry(name, id)]);
  return id;
}

/** The sync state of each entry, by name. */
export async function readDiary(store: AccountStore) {
  const entries = await listRecords(store, "entry");
  return Object.fromEntries(entries.map((entry) => [entry.nameSnapshot, entry.syncState]));
}

/** The row count of every non-empty table in the schema, by table name. */
export async function countRowsByTable(database: Queryable) {
  const tables = await database.runQuery<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  const rowCounts: Record<string, number> = {};
  for (const { name } of tables) {
    const rows = await database.runQuery(`SELECT 1 FROM ${name}`);
    if (rows.length > 0) rowCounts[name] = rows.length;
  }
  return rowCounts;
}

/** Makes SQLite fail with `SQLITE_FULL` where the file would grow. Returns the undo function. */
export async function fillDisk(database: Queryable) {
  await database.runQuery("PRAGMA max_page_count = 1");
  return () => database.runQuery("PRAGMA max_page_count = 1000000");
}
