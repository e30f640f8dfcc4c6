import { isAxiosError } from "axios";
import type { AccountStore } from "@/db/accountStore";
import { applyPushResults, listUnsentRows } from "@/db/outbox";
import {
  applyBootstrap,
  applyPullPage,
  applyServerSchema,
  readPullState,
} from "@/db/pulledRecords";
import {
  MAX_PUSH_BYTES,
  MAX_PUSH_RECORDS,
  type PullResponse,
  type ServerSchema,
} from "@/domain/sync/protocol";
import type { SyncRecord } from "@/domain/sync/record";
import type { SyncApi } from "../api/syncApi";

export type SyncCycleOptions = {
  store: AccountStore;
  api: SyncApi;
  signal: AbortSignal;
  /** Called after each page of a pull that has more pages, with a value from 0 to 1. */
  onPullProgress?(progress: number): void;
  /** Called once the store has all of the server's records, even if a push was refused. */
  onPullEnd?(): void;
};

type PullPage = PullResponse & ServerSchema;

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

async function readPushBatch(store: AccountStore): Promise<SyncRecord[]> {
  const batch: SyncRecord[] = [];
  let byteCount = 0;
  for (const { record } of await listUnsentRows(store, "pending", MAX_PUSH_RECORDS)) {
    byteCount += JSON.stringify(record).length * MAX_UTF8_BYTES_PER_CODE_UNIT;
    if (byteCount > MAX_PUSH_BYTES && batch.length > 0) break;
    batch.push(record);
  }
  return batch;
}

async function pushPendingRecords({ store, api, signal }: SyncCycleOptions): Promise<void> {
  let batch = await readPushBatch(store);
  while (batch.length > 0) {
    await applyPushResults(store, batch, await api.pushRecords(batch, signal));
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
 * throws loses nothing and the next one resumes from there. The error of a push is thrown only
 * after the pull, unless the server did not answer at all.
 */
export async function runSyncCycle(options: SyncCycleOptions): Promise<void> {
  const { store, api, signal, onPullProgress, onPullEnd } = options;
  const pushErrors: unknown[] = [];

  async function attemptPush(): Promise<void> {
    if (pushErrors.length > 0) return;
    try {
      await pushPendingRecords(options);
    } catch (error) {
      if (isAxiosError(error) && (!error.response || error.response.status === 401)) throw error;
      pushErrors.push(error);
    }
  }

  /** Requests the next page while `page` is being stored, unless there are rows to push first. */
  async function applyPageAndPullNext(page: PullPage): Promise<PullPage> {
    // A page that was requested before a push could hold the versions that the push replaces.
    const needsPush = page.wasReset || (await listUnsentRows(store, "pending", 1)).length > 0;
    const pageWrite = applyPullPage(store, page).then(() => {
      if (page.hasMore) onPullProgress?.(page.progress);
    });
    if (needsPush) {
      await pageWrite;
      await attemptPush();
    }
    const nextPage = api.pullPage(page.cursor, signal);
    // The cycle must not end while either is running, and the write's error comes first.
    await Promise.allSettled([pageWrite, nextPage]);
    await pageWrite;
    return nextPage;
  }

  const cursor = (await readPullState(store)).cursor ?? (await bootstrapStore(options));
  await attemptPush();
  let page = await api.pullPage(cursor, signal);
  while (page.hasMore || page.wasReset) page = await applyPageAndPullNext(page);
  await applyPullPage(store, page);

  const hasRowsToResend = await applyServerSchema(store, page);
  if (hasRowsToResend) await attemptPush();
  onPullEnd?.();
  if (pushErrors.length > 0) throw pushErrors[0];
}
