import { isSameWrite, resolveWrite } from "@/domain/sync/conflict";
import type { PushResult } from "@/domain/sync/protocol";
import { parseSyncRecord, type SyncRecord } from "@/domain/sync/record";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/apiError";
import type { UploadLimiter } from "../rateLimits/accountLimits";
import { formatRecordKey, type RecordStore, type StoredRecord } from "./recordStore";

type RecordsByKey = Map<string, StoredRecord>;

/** The new state of each record that `incoming` changes. `incoming` may repeat a key. */
function planWrites(current: RecordsByKey, incoming: SyncRecord[], nowMs: number): RecordsByKey {
  const writes: RecordsByKey = new Map();
  for (const record of incoming) {
    const key = formatRecordKey(record);
    const stored = current.get(key);
    const resolved = resolveWrite(writes.get(key) ?? stored, record, nowMs);
    if (resolved) writes.set(key, { ...resolved, revision: (stored?.revision ?? 0) + 1 });
  }
  return writes;
}

/**
 * Merges `incoming` with optimistic concurrency, and returns the resulting state of each key.
 * The first attempt assumes that every record is new, so logging an entry takes one statement.
 * Records that conflict are read and resolved again.
 */
async function mergeRecords(
  store: RecordStore,
  accountId: string,
  incoming: SyncRecord[],
  nowMs: number,
): Promise<RecordsByKey> {
  const current: RecordsByKey = new Map();
  let writes = planWrites(current, incoming, nowMs);

  while (writes.size > 0) {
    const writtenKeys = await store.compareAndSet(accountId, [...writes.values()]);
    if (!writtenKeys) throw new ApiError("unauthorized");

    const conflictingKeys = new Set(writes.keys());
    for (const key of writtenKeys) conflictingKeys.delete(formatRecordKey(key));
    for (const [key, write] of writes) {
      if (conflictingKeys.has(key)) current.delete(key);
      else current.set(key, write);
    }
    if (conflictingKeys.size === 0) break;

    const conflicts = incoming.filter((record) => conflictingKeys.has(formatRecordKey(record)));
    for (const stored of await store.findRecords(accountId, conflicts)) {
      current.set(formatRecordKey(stored.record), stored);
    }
    writes = planWrites(current, conflicts, nowMs);
  }
  return current;
}

function getPushResult(pushed: SyncRecord, merged: RecordsByKey): PushResult {
  const record = merged.get(formatRecordKey(pushed))?.record;
  if (!record) throw new Error(`mergeRecords returned no state for a pushed ${pushed.kind}`);
  return isSameWrite(record, pushed)
    ? { status: "accepted", updatedAt: record.updatedAt }
    : { status: "superseded", record };
}

/**
 * Validates and stores `inputs`. Returns one result per input, in the same order. Nothing is
 * stored if `countUpload` rejects.
 */
export async function pushRecords(
  { stores, getNowMs }: Pick<Dependencies, "stores" | "getNowMs">,
  accountId: string,
  inputs: unknown[],
  countUpload?: UploadLimiter,
): Promise<PushResult[]> {
  const parsedInputs = inputs.map(parseSyncRecord);
  const validRecords = parsedInputs.flatMap(({ record }) => record ?? []);
  await countUpload?.(accountId, validRecords);
  const merged = await mergeRecords(stores.records, accountId, validRecords, getNowMs());
  return parsedInputs.map((parsed) =>
    parsed.record
      ? getPushResult(parsed.record, merged)
      : { status: "rejected", reason: parsed.error },
  );
}
