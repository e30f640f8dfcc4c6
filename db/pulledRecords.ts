import type { BootstrapResponse, PullResponse, ServerSchema } from "@/domain/sync/protocol";
import type { SyncRecord } from "@/domain/sync/record";
import { runStoreTransaction, type AccountStore } from "./accountStore";
import { retryFailedRows } from "./outbox";
import { updateRecordRows } from "./recordRows";
import { mergePulledRecord } from "./serverVersions";

type PullState = {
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

async function mergeServerRecords(
  store: AccountStore,
  { records, schemaId }: ServerSchema & { records: SyncRecord[] },
): Promise<void> {
  const change = await updateRecordRows(store.database, store.accountKey, records, (row, record) =>
    mergePulledRecord(row, record, { schemaId }),
  );
  store.publishChange(change);
}

export function applyBootstrap(
  store: AccountStore,
  bootstrap: BootstrapResponse & ServerSchema,
): Promise<void> {
  return runStoreTransaction(store, async (transactionStore) => {
    await transactionStore.database.runQuery(
      "UPDATE accounts SET cursor = ? WHERE account_key = ?",
      [bootstrap.cursor, store.accountKey],
    );
    await mergeServerRecords(transactionStore, bootstrap);
    transactionStore.publishChange({ topics: ["syncState", "bootstrap"] });
  });
}

/** After a restore from backup, the device cannot tell which versions the server has. */
export async function markAllRowsUnsent({ database, accountKey }: AccountStore): Promise<void> {
  await database.runQuery(
    `UPDATE records SET server_record = NULL, hold_reason = NULL,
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
  if (!cursor?.startsWith(databaseEpoch)) await markAllRowsUnsent(store);
}

/** Stores the page's records and its cursor in one transaction. */
export function applyPullPage(
  store: AccountStore,
  page: PullResponse & ServerSchema,
): Promise<void> {
  return runStoreTransaction(store, async (transactionStore) => {
    const { database, accountKey, publishChange } = transactionStore;
    if (page.wasReset) await markAllRowsUnsent(transactionStore);
    await database.runQuery(
      `UPDATE accounts SET cursor = ?, last_synced_at = coalesce(?, last_synced_at)
       WHERE account_key = ?`,
      [page.cursor, page.hasMore ? null : store.getNowMs(), accountKey],
    );
    await mergeServerRecords(transactionStore, page);
    publishChange({ topics: ["syncState"] });
  });
}

/**
 * A server with other schemas than at the last pull may take the rows that it refused, so they are
 * queued again. Resolves to whether there were any.
 */
export async function applyServerSchema(
  store: AccountStore,
  { schemaId }: ServerSchema,
): Promise<boolean> {
  const parameters = [schemaId ?? null, store.accountKey];
  const unchangedRows = await store.database.runQuery(
    "SELECT 1 FROM accounts WHERE server_schema_id IS ? AND account_key = ?",
    parameters,
  );
  if (unchangedRows.length > 0) return false;

  const hasRowsToResend = await retryFailedRows(store);
  await store.database.runQuery(
    "UPDATE accounts SET server_schema_id = ? WHERE account_key = ?",
    parameters,
  );
  return hasRowsToResend;
}
