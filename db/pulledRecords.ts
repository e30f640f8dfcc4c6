import { isSameWrite } from "@/domain/sync/conflict";
import type { BootstrapResponse, PullResponse } from "@/domain/sync/protocol";
import type { SyncRecord } from "@/domain/sync/record";
import type { AccountStore, StoreChange } from "./accountStore";
import { createSyncedRow, describeRowChange, loadRecordRows, saveRecordRows } from "./recordRows";
import type { Queryable } from "./sqlDriver";

export type PullState = {
  /** The server has said whether the account has a profile. */
  isBootstrapped: boolean;
  cursor: string | null;
  /** Epoch milliseconds at which a pull last reached the end of the server's records. */
  lastSyncedAt: number | null;
};

export async function readPullState(store: AccountStore): Promise<PullState> {
  const [row] = await store.database.runQuery<{
    cursor: string | null;
    last_synced_at: number | null;
  }>("SELECT * FROM accounts WHERE account_key = ?", [store.accountKey]);
  return {
    isBootstrapped: Boolean(row?.cursor),
    cursor: row?.cursor ?? null,
    lastSyncedAt: row?.last_synced_at ?? null,
  };
}

/** An unsent row keeps its local version: the server decides between the two when it is pushed. */
async function mergeServerRecords(
  transaction: Queryable,
  accountKey: number,
  records: SyncRecord[],
): Promise<StoreChange> {
  const findLocalRow = await loadRecordRows(transaction, accountKey, records);
  const rows = records.flatMap((record) => {
    const local = findLocalRow(record);
    if (!local) return [createSyncedRow(record)];
    if (local.syncState !== "synced") return [{ ...local, serverRecord: record }];
    const isUnchanged =
      isSameWrite(local.record, record) && local.record.updatedAt === record.updatedAt;
    return isUnchanged ? [] : [createSyncedRow(record)];
  });
  await saveRecordRows(transaction, accountKey, rows);
  return describeRowChange([...rows, ...rows.map((row) => findLocalRow(row.record))]);
}

export async function applyBootstrap(
  store: AccountStore,
  { records, cursor }: BootstrapResponse,
): Promise<void> {
  const change = await store.database.runTransaction(async (transaction) => {
    await transaction.runQuery("UPDATE accounts SET cursor = ? WHERE account_key = ?", [
      cursor,
      store.accountKey,
    ]);
    return mergeServerRecords(transaction, store.accountKey, records);
  });
  store.publishChange({ ...change, topics: [...change.topics, "bootstrap"] });
}

/** After a restore from backup, the device cannot tell which versions the server has. */
async function markAllRowsUnsent(target: Queryable, accountKey: number): Promise<void> {
  await target.runQuery(
    `UPDATE records SET server_record = NULL,
       sync_state = iif(sync_state = 'failed', 'failed', 'pending')
     WHERE account_key = ?`,
    [accountKey],
  );
}

/** Marks every row unsent if `databaseEpoch` shows that the server has been restored. */
export async function applyDatabaseEpoch(
  store: AccountStore,
  databaseEpoch: string,
): Promise<void> {
  const { cursor } = await readPullState(store);
  if (!cursor?.startsWith(databaseEpoch)) await markAllRowsUnsent(store.database, store.accountKey);
}

/** Stores the page's records and its cursor in one transaction. */
export async function applyPullPage(store: AccountStore, page: PullResponse): Promise<void> {
  const change = await store.database.runTransaction(async (transaction) => {
    if (page.wasReset) await markAllRowsUnsent(transaction, store.accountKey);
    await transaction.runQuery(
      `UPDATE accounts SET cursor = ?, last_synced_at = coalesce(?, last_synced_at)
       WHERE account_key = ?`,
      [page.cursor, page.hasMore ? null : store.getNowMs(), store.accountKey],
    );
    return mergeServerRecords(transaction, store.accountKey, page.records);
  });
  store.publishChange(change);
}
