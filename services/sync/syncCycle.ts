import type { AccountStore } from "@/db/accountStore";
import { applyPushResults, listUnsentRows } from "@/db/outbox";
import { applyBootstrap, applyPullPage, readPullState } from "@/db/pulledRecords";
import { MAX_PUSH_BYTES, MAX_PUSH_RECORDS } from "@/domain/sync/protocol";
import type { SyncRecord } from "@/domain/sync/record";
import type { SyncApi } from "../api/syncApi";

export type SyncCycleOptions = {
  store: AccountStore;
  api: SyncApi;
  signal: AbortSignal;
  /** Called after each page of a pull that has more pages, with a value from 0 to 1. */
  onPullProgress?(progress: number): void;
};

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

async function readPushBatch(store: AccountStore): Promise<SyncRecord[]> {
  const batch: SyncRecord[] = [];
  let byteCount = 0;
  for (const { record } of await listUnsentRows(store, "pending", MAX_PUSH_RECORDS)) {
    byteCount += JSON.stringify(record).length * MAX_UTF8_BYTES_PER_CODE_UNIT;
    if (byteCount > MAX_PUSH_BYTES) break;
    batch.push(record);
  }
  return batch;
}

async function pushPendingRecords({ store, api, signal }: SyncCycleOptions): Promise<void> {
  let batch = await readPushBatch(store);
  while (batch.length > 0) {
    const { results } = await api.pushRecords(batch, signal);
    await applyPushResults(store, batch, results);
    batch = await readPushBatch(store);
  }
}

/** Returns the cursor for the first pull. */
async function bootstrapStore({ store, api, signal }: SyncCycleOptions): Promise<string> {
  const bootstrap = await api.fetchBootstrap(signal);
  await applyBootstrap(store, bootstrap);
  return bootstrap.cursor;
}

/**
 * Pushes every pending row and pulls to the end. Each step commits on its own, so a cycle that
 * throws loses nothing and the next one resumes from there.
 */
export async function runSyncCycle(options: SyncCycleOptions): Promise<void> {
  const { store, api, signal, onPullProgress } = options;
  let cursor = (await readPullState(store)).cursor ?? (await bootstrapStore(options));
  let isComplete = false;
  while (!isComplete) {
    await pushPendingRecords(options);

    const page = await api.pullPage(cursor, signal);
    await applyPullPage(store, page);
    if (page.hasMore) onPullProgress?.(page.progress);

    cursor = page.cursor;
    isComplete = !page.hasMore && !page.wasReset;
  }
}
