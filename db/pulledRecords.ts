import { isSameWrite } from "@/domain/sync/conflict";
import type { PullResponse } from "@/domain/sync/protocol";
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
    is_bootstrapped: number;
    cursor: string | null;
    last_synced_at: number | null;
  }>("SELECT * FROM accounts WHERE account_key = ?", [store.accountKey]);
  return {
    isBootstrapped: row?.is_bootstrapped === 1,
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

export async function applyBootstrap(store: AccountStore, records: SyncRecord[]): Promise<void> {
  const change = await store.database.runTransaction(async (transaction) => {
    await transaction.runQuery("UPDATE accounts SET is_bootstrapped = 1 WHERE account_key = ?", [
      store.accountKey,
    ]);
    return mergeServerRecords(transaction, store.accountKey, records);
  });
  store.publishChange({ ...change, topics: [...change.topics, "bootstrap"] });
}

/** Stores the page's records and its cursor in one transaction. */
export async function applyPullPage(store: AccountStore, page: PullResponse): Promise<void> {
  const change = await store.database.runTransaction(async (transaction) => {
    if (page.wasReset) {
      await transaction.runQuery(
        "UPDATE records SET sync_state = 'pending' WHERE account_key = ? AND sync_state = 'synced'",
        [store.accountKey],
      );
    }
    await transaction.runQuery(
      `UPDATE accounts SET cursor = ?, last_synced_at = coalesce(?, last_synced_at)
       WHERE account_key = ?`,
      [page.cursor, page.hasMore ? null : store.getNowMs(), store.accountKey],
    );
    return mergeServerRecords(transaction, store.accountKey, page.records);
  });
  store.publishChange(change);
}
