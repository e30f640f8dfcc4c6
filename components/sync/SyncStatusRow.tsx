import pluralize from "pluralize";
import { formatRelativeDay } from "@/domain/calendarDate";
import { getDateInZone, getTimeInZone } from "@/domain/timeZone";
import { useDiary } from "@/hooks/contexts";
import { useLastSyncedAt, useSyncStatus, useUnsentCounts } from "@/hooks/sync/useSyncStatus";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { SyncFailure } from "@/services/sync/syncFailures";
import { ListRow, type ListRowProps } from "../ui/ListRow";

const FAILURE_HEADLINES: Record<SyncFailure, string> = {
  outage: "Can’t sync right now",
  diskFull: "This phone’s storage is full",
  bug: "Sync ran into a problem",
};

function useSyncHeadline(): Pick<ListRowProps, "icon" | "title" | "isDestructive"> {
  const { pendingCount, failedCount } = useUnsentCounts();
  const isOnline = useIsOnline();
  const failure = useSyncStatus((status) => status.failure);
  const isSyncing = useSyncStatus((status) => status.isSyncing);

  if (failedCount > 0) {
    return {
      icon: "cloud-alert-outline",
      title: `${pluralize("change", failedCount, true)} failed to sync`,
      isDestructive: true,
    };
  }
  const pendingText =
    pendingCount > 0 && `${pluralize("change", pendingCount, true)} waiting to sync`;
  if (!isOnline || failure) {
    const cause = isOnline && failure ? FAILURE_HEADLINES[failure] : "Offline";
    return { icon: "cloud-off-outline", title: pendingText ? `${cause} · ${pendingText}` : cause };
  }
  if (pendingText) return { icon: "cloud-upload-outline", title: pendingText };
  if (isSyncing) return { icon: "cloud-sync-outline", title: "Syncing…" };
  return { icon: "cloud-check-outline", title: "Everything is synced" };
}

type SyncStatusRowProps = { onPress?(): void };

export function SyncStatusRow({ onPress }: SyncStatusRowProps) {
  const { profile, today } = useDiary();
  const lastSyncedAt = useLastSyncedAt();
  const detail =
    lastSyncedAt === null
      ? "Not fully synced yet"
      : `Last synced: ${formatRelativeDay(getDateInZone(lastSyncedAt, profile.timezone), today)}, ${getTimeInZone(lastSyncedAt, profile.timezone)}`;
  return <ListRow {...useSyncHeadline()} detail={detail} onPress={onPress} />;
}
