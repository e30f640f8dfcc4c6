import { useStore } from "zustand";
import {
  countUnsentRows,
  discardFailedRow,
  findSyncHoldReason,
  listUnsentRows,
  retryFailedRows,
} from "@/db/outbox";
import { readPullState } from "@/db/pulledRecords";
import type { RecordKey } from "@/domain/sync/record";
import type { SyncStatus } from "@/services/sync/syncEngine";
import { useSession } from "../contexts";
import { reportWriteFailure } from "../useSaveChanges";
import { useStoreQuery } from "../useStoreQuery";

export function useSyncStatus<Value>(selectValue: (status: SyncStatus) => Value): Value {
  return useStore(useSession().syncEngine.statusStore, selectValue);
}

export function useUnsentCounts() {
  const { data } = useStoreQuery({
    key: ["unsentCounts"],
    topics: ["syncState"],
    read: countUnsentRows,
  });
  return data ?? { pendingCount: 0, failedCount: 0 };
}

export function useSyncHoldReason() {
  const { data } = useStoreQuery({
    key: ["syncHoldReason"],
    topics: ["syncState"],
    read: findSyncHoldReason,
  });
  return data ?? null;
}

export function useLastSyncedAt(): number | null {
  const { data } = useStoreQuery({
    key: ["pullState"],
    topics: ["syncState"],
    read: readPullState,
  });
  return data?.lastSyncedAt ?? null;
}

const MAX_LISTED_ROWS = 50;

/** The rows that the server rejected, and the two ways to resolve them without an edit. */
export function useFailedRows() {
  const { store, syncEngine } = useSession();
  const { data: failedRows = [] } = useStoreQuery({
    key: ["failedRows"],
    topics: ["syncState"],
    read: () => listUnsentRows(store, "failed", MAX_LISTED_ROWS),
  });
  return {
    failedRows,
    discardRow: (key: RecordKey) => reportWriteFailure(discardFailedRow(store, key)),
    async retryAndSync() {
      if (await reportWriteFailure(retryFailedRows(store))) void syncEngine.requestSync();
    },
  };
}
