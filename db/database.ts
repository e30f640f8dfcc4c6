import pLimit from "p-limit";
import { applyMigrations } from "./migrations";
import { refreshRepairedRows } from "./recordRows";
import type { Queryable, SqlDriver } from "./sqlDriver";

export type Database = Queryable & {
  runTransaction<Result>(task: (transaction: SqlDriver) => Promise<Result>): Promise<Result>;
};

// The app is the file's only user, so it keeps the lock instead of taking it for every statement.
const CONNECTION_SETTINGS = `
  PRAGMA page_size = 16384; -- For a new file only; a first sync or an import makes fewer writes
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = WAL;
  PRAGMA wal_autocheckpoint = 250; -- Pages; keeps the log short, because each launch reads it
  PRAGMA synchronous = FULL;
  PRAGMA cache_size = -16000; -- KiB; holds the id index of a ten-year diary during its first sync
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

/**
 * Migrates the database and queues all access to it. There is one connection, so a statement run
 * during another caller's transaction would join that transaction.
 */
export async function openDatabase(driver: SqlDriver): Promise<Database> {
  const enqueueTask = pLimit(1);

  function runTransaction<Result>(task: (transaction: SqlDriver) => Promise<Result>) {
    return enqueueTask(async () => {
      await driver.executeScript("BEGIN IMMEDIATE");
      try {
        const result = await task(driver);
        await driver.executeScript("COMMIT");
        return result;
      } catch (error) {
        // ROLLBACK fails where SQLite has already rolled back, as it does when the disk is full.
        await driver.executeScript("ROLLBACK").catch(() => undefined);
        throw error;
      }
    });
  }

  await driver.executeScript(CONNECTION_SETTINGS);
  await runTransaction(async (transaction) => {
    await applyMigrations(transaction);
    await refreshRepairedRows(transaction);
  });

  return {
    runQuery: (sql, parameters) => enqueueTask(() => driver.runQuery(sql, parameters)),
    runTransaction,
  };
}
