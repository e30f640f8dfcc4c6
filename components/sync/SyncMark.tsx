import { View } from "react-native";
import type { SyncState } from "@/db/recordRows";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";

export const SYNC_STATE_LABELS: Record<SyncState, string | null> = {
  synced: null,
  pending: "Pending",
  failed: "Sync failed",
};

const MARK_STYLES = {
  pending: { icon: "cloud-upload-outline", color: "subtle" },
  failed: { icon: "cloud-alert-outline", color: "dangerText" },
} as const;

type SyncMarkProps = { syncState: SyncState };

/** Marks a row that the server does not have yet. */
export function SyncMark({ syncState }: SyncMarkProps) {
  if (syncState === "synced") return null;
  const { icon, color } = MARK_STYLES[syncState];
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={16} color={color} />
      <AppText variant="tiny" color={color}>
        {SYNC_STATE_LABELS[syncState]}
      </AppText>
    </View>
  );
}
