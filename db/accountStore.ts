import { getDateSpan, type DateRange } from "@/domain/calendarDate";
import type { RecordKind } from "@/domain/sync/record";
import type { LocalRecord } from "@/domain/sync/recordEdits";
import type { Database } from "./database";

/** `entrySyncState` is a change to the `syncState` of entries whose data stayed the same. */
export type StoreTopic =
  | RecordKind
  | `${RecordKind}SyncState`
  | "syncState"
  | "bootstrap"
  | "scannedProduct"
  | "localValue";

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
  /** The latest deletions by `formatRecordKey`, so that Undo restores every field and version. */
  deletedRecords: Map<string, LocalRecord>;
  publishChange(change: StoreChange): void;
  /** Returns the function that unsubscribes `listener`. */
  subscribeToChanges(listener: (change: StoreChange) => void): () => void;
};

type AccountRow = Pick<AccountStore, "accountKey" | "deviceId">;

/** `undefined` unless the account's store has been opened, and not cleared since. */
export async function findSignedInAccount(
  database: Database,
  accountId: string,
): Promise<AccountRow | undefined> {
  const [row] = await database.runQuery<AccountRow>(
    `SELECT account_key AS accountKey, device_id AS deviceId FROM accounts
     WHERE account_id = ? AND device_id IS NOT NULL`,
    [accountId],
  );
  return row;
}

async function signInAccount(database: Database, accountId: string, deviceId: string) {
  const [row] = await database.runQuery<AccountRow>(
    `INSERT INTO accounts (account_id, device_id) VALUES (?, ?)
     ON CONFLICT DO UPDATE SET device_id = excluded.device_id
     RETURNING account_key AS accountKey, device_id AS deviceId`,
    [accountId, deviceId],
  );
  if (!row) throw new Error(`No accounts row for accountId ${accountId} after INSERT`);
  return row;
}

/** Writes nothing for an account that is signed in, so the diary also opens on a full disk. */
export async function openAccountStore(
  database: Database,
  accountId: string,
  environment: StoreEnvironment,
): Promise<AccountStore> {
  const account =
    (await findSignedInAccount(database, accountId)) ??
    (await signInAccount(database, accountId, environment.createId()));

  const listeners = new Set<(change: StoreChange) => void>();
  return {
    ...environment,
    ...account,
    database,
    deletedRecords: new Map(),
    publishChange: (change) => listeners.forEach((listener) => listener(change)),
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function combineChanges(changes: StoreChange[]): StoreChange {
  const dates = changes.flatMap(({ dates }) => (dates ? [dates.from, dates.to] : []));
  return {
    topics: [...new Set(changes.flatMap((change) => change.topics))],
    dates: getDateSpan(dates),
    isLocalWrite: changes.some((change) => change.isLocalWrite),
  };
}

/**
 * Commits everything that `task` writes through `transactionStore`, or nothing if it throws, and
 * then publishes one change. `task` must not await `store` itself, which waits for the commit.
 */
export async function runStoreTransaction<Result>(
  store: AccountStore,
  task: (transactionStore: AccountStore) => Promise<Result>,
): Promise<Result> {
  const changes: StoreChange[] = [];
  const result = await store.database.runTransaction((driver) =>
    task({
      ...store,
      database: {
        runQuery: (sql, parameters) => driver.runQuery(sql, parameters),
        runTransaction: (nestedTask) => nestedTask(driver),
      },
      publishChange: (change) => changes.push(change),
    }),
  );
  if (changes.length > 0) store.publishChange(combineChanges(changes));
  return result;
}
