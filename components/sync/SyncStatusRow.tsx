import pluralize from "pluralize";
import { formatRelativeDay } from "@/domain/calendarDate";
import { getDateInZone, getTimeInZone } from "@/domain/timeZone";
import { useDiary } from "@/hooks/contexts";
import { useLastSyncedAt, useSyncStatus, useUnsentCounts } from "@/hooks/sync/useSyncStatus";
import { useIsOnline } from "@/hooks/useIsOnline";
import { ListRow, type ListRowProps } from "../ui/ListRow";

function useSyncHeadline(): Pick<ListRowProps, "icon" | "title" | "isDestructive"> {
  const { pendingCount, failedCount } = useUnsentCounts();
  const isOnline = useIsOnline();
  const isUnreachable = useSyncStatus((status) => status.failureCount > 0);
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
  if (!isOnline || isUnreachable) {
    const cause = isOnline ? "Can’t sync right now" : "Offline";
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
