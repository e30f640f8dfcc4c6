import { clampTimestamps, isSameWrite } from "@/domain/sync/conflict";
import type { PushResponse, PushResult, ServerSchema } from "@/domain/sync/protocol";
import {
  formatRecordKey,
  type RecordKey,
  type RecordKind,
  type SyncRecord,
} from "@/domain/sync/record";
import type { AccountStore } from "./accountStore";
import {
  createSyncedRow,
  describeRowChanges,
  loadRecordRows,
  saveRecordRows,
  selectRecordRows,
  updateRecordRows,
  type RecordRow,
  type SyncHoldReason,
} from "./recordRows";
import { adoptServerRecord } from "./serverVersions";

// SQLite uses the partial index only where the query repeats its condition.
const UNSENT_ROWS = "account_key = ? AND sync_state != 'synced'";

/** How a 1.0.0 server words a kind or an enum value that it does not know. */
const UNKNOWN_VALUE_REASON = /^[\w.]+: Invalid (option|input|discriminator)/;

type UnsentCounts = {
  /** Includes held rows. */
  pendingCount: number;
  failedCount: number;
};

export async function countUnsentRows(store: AccountStore): Promise<UnsentCounts> {
  const [counts] = await store.database.runQuery<UnsentCounts>(
    `SELECT count(*) FILTER (WHERE sync_state = 'pending') AS pendingCount,
       count(*) FILTER (WHERE sync_state = 'failed') AS failedCount
     FROM records WHERE ${UNSENT_ROWS}`,
    [store.accountKey],
  );
  return counts ?? { pendingCount: 0, failedCount: 0 };
}

/** Why some pending rows are not being pushed, or `null` if all are. */
export async function findSyncHoldReason(store: AccountStore): Promise<SyncHoldReason | null> {
  const [row] = await store.database.runQuery<{ holdReason: SyncHoldReason | null }>(
    `SELECT max(hold_reason) AS holdReason FROM records
     WHERE ${UNSENT_ROWS} AND sync_state = 'pending'`,
    [store.accountKey],
  );
  return row?.holdReason ?? null;
}

/** Leaves out held rows. */
export function listUnsentRows(
  store: AccountStore,
  syncState: "pending" | "failed",
  limit: number,
) {
  return selectRecordRows(
    store.database,
    `SELECT * FROM records WHERE ${UNSENT_ROWS} AND sync_state = ? AND hold_reason IS NULL LIMIT ?`,
    [store.accountKey, syncState, limit],
  );
}

function applyRejection(
  row: RecordRow,
  { reason, code }: PushResult & { status: "rejected" },
  { schemaId }: ServerSchema,
): RecordRow | undefined {
  if (code === "send_again") return undefined;
  if (code === "storage_full") return { ...row, holdReason: code };
  if (!schemaId && UNKNOWN_VALUE_REASON.test(reason))
    return { ...row, holdReason: "server_outdated" };
  return { ...row, syncState: "failed", syncError: reason };
}

function applyPushResult(
  row: RecordRow,
  pushed: SyncRecord,
  result: PushResult,
  serverSchema: ServerSchema,
): RecordRow | undefined {
  const wasEditedDuringPush = !isSameWrite(row.record, pushed);
  if (result.status === "rejected") {
    return wasEditedDuringPush ? undefined : applyRejection(row, result, serverSchema);
  }
  const serverRecord =
    result.status === "accepted" ? clampTimestamps(pushed, result.updatedAt) : result.record;
  if (wasEditedDuringPush) return { ...row, serverRecord };
  if (serverSchema.schemaId) return createSyncedRow(serverRecord, row);

  // Only a pull shows what a 1.0.0 server kept of a write, and a retry is not pulled again.
  const pulledRecord =
    row.serverRecord && isSameWrite(row.serverRecord, serverRecord) && row.serverRecord;
  return adoptServerRecord(row, pulledRecord || serverRecord, serverSchema);
}

/** `reply.results[index]` is the server's answer to `pushedRecords[index]`. */
export async function applyPushResults(
  store: AccountStore,
  pushedRecords: SyncRecord[],
  reply: PushResponse & ServerSchema,
): Promise<void> {
  const change = await store.database.runTransaction(async (transaction) => {
    const rowChange = await updateRecordRows(
      transaction,
      store.accountKey,
      pushedRecords,
      (row, pushed, index) => {
        const result = reply.results[index];
        if (!result) throw new Error(`Push reply has no result at index ${index}`);
        return row && applyPushResult(row, pushed, result, reply);
      },
    );
    const hasFreedStorage = pushedRecords.some(
      ({ data }, index) => !data && reply.results[index]?.status === "accepted",
    );
    if (hasFreedStorage) {
      await transaction.runQuery(
        `UPDATE records SET hold_reason = NULL
         WHERE ${UNSENT_ROWS} AND sync_state = 'pending' AND hold_reason = 'storage_full'`,
        [store.accountKey],
      );
    }
    return rowChange;
  });
  store.publishChange(change);
}

/** Replaces a failed row with the server's version, or removes it if the server has none. */
export async function discardFailedRow(store: AccountStore, key: RecordKey): Promise<void> {
  const change = await store.database.runTransaction(async (transaction) => {
    const before = (await loadRecordRows(transaction, store.accountKey, [key])).get(
      formatRecordKey(key),
    );
    if (before?.syncState !== "failed") return describeRowChanges([]);

    await transaction.runQuery(
      "DELETE FROM records WHERE account_key = ? AND kind = ? AND id = ?",
      [store.accountKey, key.kind, key.id],
    );
    const after = before.serverRecord ? createSyncedRow(before.serverRecord) : undefined;
    if (after) await saveRecordRows(transaction, store.accountKey, [after]);
    return describeRowChanges([{ before, after }]);
  });
  store.publishChange(change);
}

/** Lets every failed or held row be pushed again, and resolves to whether there was one. */
export async function retryFailedRows(store: AccountStore): Promise<boolean> {
  const rows = await store.database.runQuery<{ kind: RecordKind }>(
    `UPDATE records SET sync_state = 'pending', sync_error = NULL, hold_reason = NULL
     WHERE ${UNSENT_ROWS} AND (sync_state = 'failed' OR hold_reason IS NOT NULL) RETURNING kind`,
    [store.accountKey],
  );
  const topics = new Set(rows.map(({ kind }) => `${kind}SyncState` as const));
  store.publishChange({ topics: ["syncState", ...topics] });
  return rows.length > 0;
}
