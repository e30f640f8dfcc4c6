import type { Entry } from "@/domain/entry";
import { getEditTimestamp } from "@/domain/sync/conflict";
import { formatRecordKey } from "@/domain/sync/record";
import { applyWrite, type LocalRecord, type RecordWrite } from "@/domain/sync/recordEdits";
import type { AccountStore, StoreChange } from "./accountStore";
import { describeRowChanges, saveRecordRows, updateRecordRows, type RecordRow } from "./recordRows";
import type { Queryable } from "./sqlDriver";

const MAX_DELETED_RECORDS = 200;

type WriteOptions = {
  /** The app wrote this without the user: any concurrent edit from another device outranks it. */
  isAutomatic?: boolean;
};

/** Never below the clock, so that a database restored from a phone backup repeats no value. */
async function incrementDeviceSequence(
  transaction: Queryable,
  store: AccountStore,
): Promise<number> {
  const [account] = await transaction.runQuery<{ device_sequence: number }>(
    `UPDATE accounts SET device_sequence = max(device_sequence + 1, ?)
     WHERE account_key = ? RETURNING device_sequence`,
    [store.getNowMs(), store.accountKey],
  );
  if (!account) throw new Error(`Cannot write to cleared accountKey ${store.accountKey}`);
  return account.device_sequence;
}

function cacheDeletedRecord({ deletedRecords }: AccountStore, deleted: LocalRecord): void {
  deletedRecords.set(formatRecordKey(deleted.record), deleted);
  const [oldestKey] = deletedRecords.keys();
  if (oldestKey && deletedRecords.size > MAX_DELETED_RECORDS) deletedRecords.delete(oldestKey);
}

function createPendingRow(
  { record, readableData }: LocalRecord,
  serverRecord: RecordRow["serverRecord"] = null,
): RecordRow {
  return {
    record,
    readableData,
    syncState: "pending",
    syncError: null,
    holdReason: null,
    serverRecord,
  };
}

async function storeWrites(
  transaction: Queryable,
  store: AccountStore,
  writes: RecordWrite[],
  { isAutomatic = false }: WriteOptions,
): Promise<StoreChange> {
  const { accountKey, deviceId, deletedRecords } = store;
  const deviceSequence = await incrementDeviceSequence(transaction, store);
  const nowMs = store.getNowMs();

  return updateRecordRows(transaction, accountKey, writes, (previous, write) => {
    const deletedRecord = previous && deletedRecords.get(formatRecordKey(write));
    const written = applyWrite(previous, write, {
      nowMs,
      isAutomatic,
      deviceId,
      deviceSequence,
      deletedRecord,
    });
    // Saving a failed row unchanged sends it again.
    const next = written ?? (previous?.syncState === "failed" ? previous : undefined);
    if (!next) return undefined;

    if (previous?.readableData && !next.record.data) cacheDeletedRecord(store, previous);
    const serverRecord =
      previous?.syncState === "synced" ? previous.record : previous?.serverRecord;
    return createPendingRow(next, serverRecord);
  });
}

/** Validates `writes` and stores all of them as pending, or none. */
export async function writeRecords(
  store: AccountStore,
  writes: RecordWrite[],
  options: WriteOptions = {},
): Promise<void> {
  const change = await store.database.runTransaction((transaction) =>
    storeWrites(transaction, store, writes, options),
  );
  store.publishChange({ ...change, isLocalWrite: true });
}

/**
 * Stores new entries as pending without validating them, which is a third of the time of a large
 * import. Each `id` must be unused, and each `data` must equal its own result from `entrySchema`.
 */
export async function insertValidEntries(
  store: AccountStore,
  entries: { id: string; data: Entry }[],
): Promise<void> {
  const change = await store.database.runTransaction(async (transaction) => {
    const { accountKey, deviceId } = store;
    const deviceSequence = await incrementDeviceSequence(transaction, store);
    const updatedAt = getEditTimestamp(undefined, store.getNowMs());
    const rows = entries.map(({ id, data }) =>
      createPendingRow({
        record: { kind: "entry", id, data, updatedAt, deviceId, deviceSequence },
        readableData: data,
      }),
    );
    await saveRecordRows(transaction, accountKey, rows);
    return describeRowChanges(rows.map((after) => ({ before: undefined, after })));
  });
  store.publishChange({ ...change, isLocalWrite: true });
}
