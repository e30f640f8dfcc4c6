import { isSameWrite } from "@/domain/sync/conflict";
import type { PushResult } from "@/domain/sync/protocol";
import type { RecordKey, SyncRecord } from "@/domain/sync/record";
import type { AccountStore } from "./accountStore";
import {
  createSyncedRow,
  describeRowChange,
  loadRecordRows,
  saveRecordRows,
  selectRecordRows,
  type RecordRow,
} from "./recordRows";

// SQLite uses the partial index only where the query repeats its condition.
const UNSENT_RECORDS = "records WHERE account_key = ? AND sync_state != 'synced'";

export type UnsentCounts = { pendingCount: number; failedCount: number };

export async function countUnsentRows(store: AccountStore): Promise<UnsentCounts> {
  const [counts] = await store.database.runQuery<UnsentCounts>(
    `SELECT count(*) FILTER (WHERE sync_state = 'pending') AS pendingCount,
       count(*) FILTER (WHERE sync_state = 'failed') AS failedCount
     FROM ${UNSENT_RECORDS}`,
    [store.accountKey],
  );
  return counts ?? { pendingCount: 0, failedCount: 0 };
}

export function listUnsentRows(
  store: AccountStore,
  syncState: "pending" | "failed",
  limit: number,
) {
  return selectRecordRows(
    store.database,
    `SELECT * FROM ${UNSENT_RECORDS} AND sync_state = ? LIMIT ?`,
    [store.accountKey, syncState, limit],
  );
}

function applyPushResult(row: RecordRow, pushedRecord: SyncRecord, result: PushResult): RecordRow {
  const wasEditedDuringPush = !isSameWrite(row.record, pushedRecord);
  if (result.status === "rejected") {
    return wasEditedDuringPush ? row : { ...row, syncState: "failed", syncError: result.reason };
  }
  const serverRecord =
    result.status === "accepted" ? { ...pushedRecord, updatedAt: result.updatedAt } : result.record;
  return wasEditedDuringPush ? { ...row, serverRecord } : createSyncedRow(serverRecord);
}

/** `results[index]` is the server's answer to `pushedRecords[index]`. */
export async function applyPushResults(
  store: AccountStore,
  pushedRecords: SyncRecord[],
  results: PushResult[],
): Promise<void> {
  const change = await store.database.runTransaction(async (transaction) => {
    const findRow = await loadRecordRows(transaction, store.accountKey, pushedRecords);
    const rows = pushedRecords.flatMap((pushedRecord, index) => {
      const result = results[index];
      if (!result) throw new Error(`Push reply has no result at index ${index}`);
      const row = findRow(pushedRecord);
      return row ? [applyPushResult(row, pushedRecord, result)] : [];
    });
    await saveRecordRows(transaction, store.accountKey, rows);
    return describeRowChange([...rows, ...pushedRecords.map(findRow)]);
  });
  store.publishChange(change);
}

/** Replaces a failed row with the server's version, or removes it if the server has none. */
export async function discardFailedRow(store: AccountStore, key: RecordKey): Promise<void> {
  const change = await store.database.runTransaction(async (transaction) => {
    const findRow = await loadRecordRows(transaction, store.accountKey, [key]);
    const row = findRow(key);
    if (row?.syncState !== "failed") return describeRowChange([]);

    await transaction.runQuery(
      "DELETE FROM records WHERE account_key = ? AND kind = ? AND id = ?",
      [store.accountKey, key.kind, key.id],
    );
    const restoredRows = row.serverRecord ? [createSyncedRow(row.serverRecord)] : [];
    await saveRecordRows(transaction, store.accountKey, restoredRows);
    return describeRowChange([row, ...restoredRows]);
  });
  store.publishChange(change);
}

export async function retryFailedRows(store: AccountStore): Promise<void> {
  const rows = await selectRecordRows(
    store.database,
    `UPDATE records SET sync_state = 'pending', sync_error = NULL
     WHERE rowid IN (SELECT rowid FROM ${UNSENT_RECORDS} AND sync_state = 'failed') RETURNING *`,
    [store.accountKey],
  );
  store.publishChange({ ...describeRowChange(rows), isLocalWrite: true });
}
