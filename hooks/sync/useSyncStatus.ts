import { useStore } from "zustand";
import { countUnsentRows, findSyncHoldReason } from "@/db/outbox";
import { readPullState } from "@/db/pulledRecords";
import type { SyncStatus } from "@/services/sync/syncEngine";
import { useSession } from "../contexts";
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
