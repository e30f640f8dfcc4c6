import { getEditTimestamp } from "@/domain/sync/conflict";
import { parseSyncRecord } from "@/domain/sync/record";
import type { RecordWrite } from "@/domain/sync/recordEdits";
import type { AccountStore, StoreChange } from "./accountStore";
import { describeRowChange, loadRecordRows, saveRecordRows, type RecordRow } from "./recordRows";
import type { Queryable } from "./sqlDriver";

export type WriteOptions = {
  /** The app wrote this without the user: any concurrent edit from another device outranks it. */
  isAutomatic?: boolean;
};

/** Never below the clock, so that a database restored from a phone backup repeats no value. */
async function takeDeviceSequence(transaction: Queryable, store: AccountStore): Promise<number> {
  const [account] = await transaction.runQuery<{ device_sequence: number }>(
    `UPDATE accounts SET device_sequence = max(device_sequence + 1, ?)
     WHERE account_key = ? RETURNING device_sequence`,
    [store.getNowMs(), store.accountKey],
  );
  if (!account) throw new Error(`Cannot write to cleared accountKey ${store.accountKey}`);
  return account.device_sequence;
}

async function storeWrites(
  transaction: Queryable,
  store: AccountStore,
  writes: RecordWrite[],
  { isAutomatic = false }: WriteOptions,
): Promise<StoreChange> {
  const deviceSequence = await takeDeviceSequence(transaction, store);
  const findPreviousRow = await loadRecordRows(transaction, store.accountKey, writes);
  const writeTimeMs = isAutomatic ? 0 : store.getNowMs();

  const rows = writes.flatMap((write): RecordRow[] => {
    const previous = findPreviousRow(write);
    const baseData = "fields" in write ? (previous?.record.data ?? write.initial) : null;
    if (baseData === undefined) return [];
    const { record, error } = parseSyncRecord({
      kind: write.kind,
      id: write.id,
      data: "fields" in write ? { ...baseData, ...write.fields } : write.data,
      updatedAt: getEditTimestamp(previous?.record.updatedAt, writeTimeMs),
      deviceId: store.deviceId,
      deviceSequence,
    });
    if (!record) throw new Error(`Invalid ${write.kind} ${write.id}: ${error}`);
    const serverRecord =
      previous?.syncState === "synced" ? previous.record : previous?.serverRecord;
    return [{ record, syncState: "pending", syncError: null, serverRecord: serverRecord ?? null }];
  });

  await saveRecordRows(transaction, store.accountKey, rows);
  return describeRowChange([...rows, ...writes.map(findPreviousRow)]);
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
