import { getEditTimestamp } from "@/domain/sync/conflict";
import { parseSyncRecord, type RecordChange } from "@/domain/sync/record";
import type { AccountStore } from "./accountStore";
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

/** Validates `changes` and stores all of them as pending, or none. */
export async function writeRecords(
  store: AccountStore,
  changes: RecordChange[],
  { isAutomatic = false }: WriteOptions = {},
): Promise<void> {
  const change = await store.database.runTransaction(async (transaction) => {
    const deviceSequence = await takeDeviceSequence(transaction, store);
    const findPreviousRow = await loadRecordRows(transaction, store.accountKey, changes);
    const writeTimeMs = isAutomatic ? 0 : store.getNowMs();

    const rows = changes.map((recordChange): RecordRow => {
      const previous = findPreviousRow(recordChange);
      const { record, error } = parseSyncRecord({
        ...recordChange,
        updatedAt: getEditTimestamp(previous?.record.updatedAt, writeTimeMs),
        deviceId: store.deviceId,
        deviceSequence,
      });
      if (!record) throw new Error(`Invalid ${recordChange.kind} ${recordChange.id}: ${error}`);
      const serverRecord =
        previous?.syncState === "synced" ? previous.record : previous?.serverRecord;
      return { record, syncState: "pending", syncError: null, serverRecord: serverRecord ?? null };
    });

    await saveRecordRows(transaction, store.accountKey, rows);
    return describeRowChange([...rows, ...changes.map(findPreviousRow)]);
  });
  store.publishChange({ ...change, isLocalWrite: true });
}
