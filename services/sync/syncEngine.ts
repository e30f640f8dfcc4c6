import { createStore } from "zustand/vanilla";
import type { AccountStore } from "@/db/accountStore";
import type { SyncApi } from "../api/syncApi";
import { runSyncCycle } from "./syncCycle";
import { classifySyncError, getRetryAfterMs, type SyncFailure } from "./syncFailures";

export type SyncStatus = {
  isSyncing: boolean;
  /** Cycles that have failed since the last one that completed. */
  failureCount: number;
  /** The cause of the latest of them. */
  failure: SyncFailure | null;
  /** From 0 to 1 during a pull of several pages, otherwise `null`. */
  pullProgress: number | null;
  /** Epoch milliseconds at which this engine last pulled to the end. */
  completedAt: number | null;
};

export type SyncEngine = ReturnType<typeof createSyncEngine>;

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Exponential back-off with jitter, so that devices do not return together after an outage. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}

/** After a reply with `Retry-After`, fails each request with that reply's error until it has passed. */
function createRequestGate(getNowMs: () => number) {
  let refusal: { error: unknown; startMs: number; endMs: number } | undefined;

  /** A clock that was set back ends the wait, rather than prolonging it. */
  function getWaitMs(): number {
    const nowMs = getNowMs();
    return refusal && nowMs >= refusal.startMs ? Math.max(0, refusal.endMs - nowMs) : 0;
  }

  async function sendRequest<Reply>(request: () => Promise<Reply>): Promise<Reply> {
    if (getWaitMs() > 0) throw refusal?.error;
    refusal = undefined;
    try {
      return await request();
    } catch (error) {
      const [startMs, delayMs] = [getNowMs(), getRetryAfterMs(error)];
      if (delayMs) refusal = { error, startMs, endMs: startMs + delayMs };
      throw error;
    }
  }

  return { getWaitMs, sendRequest };
}

/** Runs one sync cycle at a time: after each local write, on request, and again after a failure. */
export function createSyncEngine(store: AccountStore, api: SyncApi) {
  const statusStore = createStore<SyncStatus>(() => ({
    isSyncing: false,
    failureCount: 0,
    failure: null,
    pullProgress: null,
    completedAt: null,
  }));
  const abortController = new AbortController();
  const { signal } = abortController;
  let activeRun: Promise<void> = Promise.resolve();
  let isCycleRequested = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const pushGate = createRequestGate(store.getNowMs);
  const pullGate = createRequestGate(store.getNowMs);
  const gatedApi: SyncApi = {
    fetchBootstrap: () => pullGate.sendRequest(() => api.fetchBootstrap(signal)),
    pullPage: (cursor) => pullGate.sendRequest(() => api.pullPage(cursor, signal)),
    pushRecords: (records) => pushGate.sendRequest(() => api.pushRecords(records, signal)),
  };

  function handleFailure(error: unknown): void {
    const failure = classifySyncError(error);
    const failureCount = statusStore.getState().failureCount + 1;
    statusStore.setState({ failure, failureCount });
    if (failure === "bug") {
      // A retry would fail in the same way, so it is left to the next write, launch or poll.
      console.error("Sync cycle failed for a cause other than an outage", error);
      return;
    }
    const waitMs = pullGate.getWaitMs() || pushGate.getWaitMs();
    const isRefusal = waitMs > 0 && getRetryAfterMs(error) !== null;
    retryTimer = setTimeout(requestSync, isRefusal ? waitMs : getRetryDelayMs(failureCount));
  }

  async function attemptCycle(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      await runSyncCycle({
        store,
        api: gatedApi,
        signal,
        onPullProgress: (pullProgress) => statusStore.setState({ pullProgress }),
        onPullEnd: () =>
          statusStore.setState({ pullProgress: null, completedAt: store.getNowMs() }),
      });
      statusStore.setState({ failureCount: 0, failure: null });
    } catch (error) {
      if (!signal.aborted) handleFailure(error);
    }
  }

  async function runRequestedCycles(): Promise<void> {
    statusStore.setState({ isSyncing: true });
    while (isCycleRequested && !signal.aborted) {
      isCycleRequested = false;
      await attemptCycle();
    }
    statusStore.setState({ isSyncing: false });
  }

  /** Resolves after a cycle that started later than this call, whether or not it completed. */
  function requestSync(): Promise<void> {
    isCycleRequested = true;
    if (!statusStore.getState().isSyncing) activeRun = runRequestedCycles();
    return activeRun;
  }

  const unsubscribe = store.subscribeToChanges((change) => {
    if (change.isLocalWrite) void requestSync();
  });

  /** Resolves once the engine can no longer write to the store. */
  async function stopSync(): Promise<void> {
    unsubscribe();
    abortController.abort();
    clearTimeout(retryTimer);
    await activeRun;
  }

  return { statusStore, requestSync, stopSync };
}
