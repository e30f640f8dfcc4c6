import { createStore } from "zustand/vanilla";
import type { AccountStore } from "@/db/accountStore";
import type { SyncApi } from "../api/syncApi";
import { runSyncCycle } from "./syncCycle";

export type SyncStatus = {
  isSyncing: boolean;
  /** Cycles that have failed since the last one that completed. */
  failureCount: number;
  /** From 0 to 1 during a pull of several pages, otherwise `null`. */
  pullProgress: number | null;
  /** Epoch milliseconds at which a cycle of this engine last completed. */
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

/** Runs one sync cycle at a time: after each local write, on request, and again after a failure. */
export function createSyncEngine(store: AccountStore, api: SyncApi) {
  const statusStore = createStore<SyncStatus>(() => ({
    isSyncing: false,
    failureCount: 0,
    pullProgress: null,
    completedAt: null,
  }));
  const abortController = new AbortController();
  const { signal } = abortController;
  let activeRun: Promise<void> = Promise.resolve();
  let isCycleRequested = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function attemptCycle(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      const onPullProgress = (pullProgress: number) => statusStore.setState({ pullProgress });
      await runSyncCycle({ store, api, signal, onPullProgress });
      statusStore.setState({ failureCount: 0, pullProgress: null, completedAt: store.getNowMs() });
    } catch {
      if (signal.aborted) return;
      const failureCount = statusStore.getState().failureCount + 1;
      statusStore.setState({ failureCount });
      retryTimer = setTimeout(requestSync, getRetryDelayMs(failureCount));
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
