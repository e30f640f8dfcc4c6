import type { DateRange } from "@/domain/calendarDate";
import type { RecordKind } from "@/domain/sync/record";
import type { Database } from "./database";

export type StoreTopic = RecordKind | "syncState" | "bootstrap" | "scannedProduct" | "localValue";

export type StoreChange = {
  topics: StoreTopic[];
  /** Spans the old and new dates of the changed records; absent when none has a date. */
  dates?: DateRange;
  /** The change left rows to push. */
  isLocalWrite?: boolean;
};

export type StoreEnvironment = { getNowMs(): number; createId(): string };

/** One account's part of the database. Every query in `db/` is scoped by `accountKey`. */
export type AccountStore = StoreEnvironment & {
  database: Database;
  accountKey: number;
  deviceId: string;
  publishChange(change: StoreChange): void;
  /** Returns the function that unsubscribes `listener`. */
  subscribeToChanges(listener: (change: StoreChange) => void): () => void;
};

export async function openAccountStore(
  database: Database,
  accountId: string,
  environment: StoreEnvironment,
): Promise<AccountStore> {
  const account = await database.runTransaction(async (transaction) => {
    await transaction.runQuery(
      "INSERT INTO accounts (account_id, device_id) VALUES (?, ?) ON CONFLICT DO NOTHING",
      [accountId, environment.createId()],
    );
    const [row] = await transaction.runQuery<{ accountKey: number; deviceId: string }>(
      "SELECT account_key AS accountKey, device_id AS deviceId FROM accounts WHERE account_id = ?",
      [accountId],
    );
    if (!row) throw new Error(`No accounts row for accountId ${accountId} after INSERT`);
    return row;
  });

  const listeners = new Set<(change: StoreChange) => void>();
  return {
    ...environment,
    ...account,
    database,
    publishChange: (change) => listeners.forEach((listener) => listener(change)),
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/**
 * Deletes the account's data from the device. With `keepUnsentRows`, rows that the server does not
 * have stay under the account's key until it signs in again.
 */
export function clearAccountStore(
  { database, accountKey }: AccountStore,
  { keepUnsentRows }: { keepUnsentRows: boolean },
): Promise<void> {
  const statements = [
    `DELETE FROM records WHERE account_key = ? ${keepUnsentRows ? "AND sync_state = 'synced'" : ""}`,
    "UPDATE records SET server_record = NULL WHERE account_key = ?",
    "DELETE FROM meal_totals WHERE account_key = ? AND entry_count = 0",
    "DELETE FROM scanned_products WHERE account_key = ?",
    "DELETE FROM local_values WHERE account_key = ?",
    keepUnsentRows
      ? "UPDATE accounts SET is_bootstrapped = 0, cursor = NULL, last_synced_at = NULL WHERE account_key = ?"
      : "DELETE FROM accounts WHERE account_key = ?",
  ];
  return database.runTransaction(async (transaction) => {
    for (const statement of statements) await transaction.runQuery(statement, [accountKey]);
  });
}
