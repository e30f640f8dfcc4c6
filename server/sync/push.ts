import { findAcceptedTimestamp, resolveWrite, type ServerRecord } from "@/domain/sync/conflict";
import { isSameJson } from "@/domain/sync/json";
import { MAX_PUSH_BYTES, STORAGE_FULL_MESSAGE, type PushResult } from "@/domain/sync/protocol";
import { formatRecordKey, type SyncRecord } from "@/domain/sync/record";
import { parseSyncRecord } from "@/domain/sync/recordValidation";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/apiError";
import type { RecordUpdate, StoredRecord } from "./recordStore";

const STORAGE_FULL: PushResult = {
  status: "rejected",
  code: "storage_full",
  reason: STORAGE_FULL_MESSAGE,
};
const SEND_AGAIN: PushResult = {
  status: "rejected",
  code: "send_again",
  reason: "That was too much to send at once. Sync again.",
};

/** Reporting an invalid value costs zod far more than passing a valid one. */
const MAX_VALIDATION_ISSUES = 5000;

/** Bounds the work of a push whose small, stale records each refer to a large stored one. */
const MAX_UNCHANGED_BYTES = 2 * MAX_PUSH_BYTES;

/** A valid record, and its index in the request. */
type PushedRecord = { record: SyncRecord; index: number };

/** What the records of one key in a request make of `stored`. */
type MergePlan = {
  pushed: PushedRecord[];
  merged: SyncRecord;
  byteCount: number;
  /** Absent if they change nothing. */
  update?: RecordUpdate;
  /** Set if the merged record is invalid, although each of its parts is valid. */
  error?: string;
};

function planMerge(
  pushed: PushedRecord[],
  stored: StoredRecord | undefined,
  nowMs: number,
): MergePlan {
  let resolved: ServerRecord | undefined = stored;
  for (const { record } of pushed) {
    const next = resolveWrite(resolved, record, nowMs);
    const error = resolved && next ? parseSyncRecord(next.record).error : undefined;
    if (error) return { pushed, merged: record, byteCount: 0, error };
    resolved = next ?? resolved;
  }
  if (!resolved) throw new Error("planMerge needs at least one pushed record");
  if (resolved === stored) return { pushed, merged: stored.record, byteCount: stored.byteCount };

  const byteCount = Buffer.byteLength(JSON.stringify(resolved.record));
  const revision = (stored?.revision ?? 0) + 1;
  const addedBytes = byteCount - (stored?.byteCount ?? 0);
  const update = { ...resolved, revision, byteCount, addedBytes };
  return { pushed, merged: resolved.record, byteCount, update };
}

/** Collects the results, whose `superseded` records take about `MAX_PUSH_BYTES` at most. */
function createResultList() {
  const results: PushResult[] = [];
  let replyByteCount = 0;

  function getResult(
    { merged, byteCount, update, error }: MergePlan,
    record: SyncRecord,
  ): PushResult {
    if (error) return { status: "rejected", reason: error };
    const updatedAt = findAcceptedTimestamp(merged, record);
    // Without an update no pull follows, so only this reply can correct the device's copy.
    const isCopyStale = !update && !isSameJson(merged.data, record.data);
    if (updatedAt !== null && !isCopyStale) return { status: "accepted", updatedAt };
    if (replyByteCount >= MAX_PUSH_BYTES) return SEND_AGAIN;
    replyByteCount += byteCount;
    return { status: "superseded", record: merged };
  }

  function addResults(plan: MergePlan): void {
    for (const { record, index } of plan.pushed) results[index] = getResult(plan, record);
  }

  function addStorageFull(pushed: PushedRecord[]): void {
    for (const { index } of pushed) results[index] = STORAGE_FULL;
  }

  return { results, addResults, addStorageFull };
}

/**
 * Validates and stores `inputs`, and returns one result per input, in the same order.
 *
 * It merges with optimistic concurrency. The first attempt assumes that every record is new, so
 * logging an entry takes one statement. Records that conflict are read, `MAX_READ_BYTES` at a
 * time, and resolved again. `countReadBytes` may throw to stop that.
 */
export async function pushRecords(
  { stores, getNowMs }: Pick<Dependencies, "stores" | "getNowMs">,
  accountId: string,
  inputs: unknown[],
  countReadBytes?: (byteCount: number) => void,
): Promise<PushResult[]> {
  const { results, addResults, addStorageFull } = createResultList();
  const unresolved = new Map<string, PushedRecord[]>();
  let totalIssueCount = 0;
  for (const [index, input] of inputs.entries()) {
    if (totalIssueCount > MAX_VALIDATION_ISSUES) {
      results[index] = SEND_AGAIN;
      continue;
    }
    const { value: record, error, issueCount = 0 } = parseSyncRecord(input);
    totalIssueCount += issueCount;
    if (record) {
      const key = formatRecordKey(record);
      unresolved.set(key, [...(unresolved.get(key) ?? []), { record, index }]);
    } else {
      results[index] = { status: "rejected", reason: error };
    }
  }

  const nowMs = getNowMs();
  let unchangedByteCount = 0;
  let plans = Array.from(unresolved.values(), (pushed) => planMerge(pushed, undefined, nowMs));
  while (plans.length > 0) {
    const updates = plans.flatMap(({ update }) => update ?? []);
    const outcome =
      updates.length > 0
        ? await stores.records.compareAndSet(accountId, updates)
        : { keys: [], isFull: false };
    if (!outcome) throw new ApiError("unauthorized");

    const writtenKeys = new Set(outcome.keys.map(formatRecordKey));
    for (const plan of plans) {
      const { merged, update, pushed } = plan;
      const key = formatRecordKey(merged);
      if (!update) unchangedByteCount += plan.byteCount;
      if (!update || writtenKeys.has(key)) addResults(plan);
      else if (outcome.isFull && update.revision > 1 && update.addedBytes > 0)
        addStorageFull(pushed);
      else continue;
      unresolved.delete(key);
    }
    if (unresolved.size === 0) break;
    if (unchangedByteCount >= MAX_UNCHANGED_BYTES) {
      for (const { index } of [...unresolved.values()].flat()) results[index] = SEND_AGAIN;
      return results;
    }

    const keys = [...unresolved.values()].flatMap(([first]) => first?.record ?? []);
    const storedRecords = await stores.records.findRecords(accountId, keys);
    plans = storedRecords.map((stored) => {
      const pushed = unresolved.get(formatRecordKey(stored.record)) ?? [];
      countReadBytes?.(stored.byteCount);
      return planMerge(pushed, stored, nowMs);
    });
  }

  // These were neither inserted nor found, so they are new records of a full account.
  unresolved.forEach(addStorageFull);
  return results;
}
