import { applyMigrations } from "./migrations";
import type { Queryable, SqlDriver } from "./sqlDriver";

export type Database = Queryable & {
  runTransaction<Result>(task: (transaction: SqlDriver) => Promise<Result>): Promise<Result>;
  /** The file did not exist before this launch: the app has just been installed. */
  isNewInstall: boolean;
};

const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

/**
 * Migrates the database and queues all access to it. There is one connection, so a statement run
 * during another caller's transaction would join that transaction.
 */
export async function openDatabase(driver: SqlDriver): Promise<Database> {
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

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
  const previousVersion = await runTransaction(applyMigrations);

  return {
    runQuery: (sql, parameters) => enqueueTask(() => driver.runQuery(sql, parameters)),
    runTransaction,
    isNewInstall: previousVersion === 0,
  };
}
