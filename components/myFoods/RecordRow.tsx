import { View } from "react-native";
import type { SyncState } from "@/db/recordRows";
import { SYNC_STATE_LABELS, SyncMark } from "../sync/SyncMark";
import { Icon } from "../ui/Icon";
import { SwipeableRow } from "../ui/SwipeableRow";
import { describeRowSummary, RowSummary, type RowSummaryProps } from "./RowSummary";

type RecordRowProps = {
  summary: RowSummaryProps;
  syncState?: SyncState;
  onEdit(): unknown;
  onDelete(): unknown;
};

/** A custom food, a saved meal or one item of a meal, in a card. */
export function RecordRow({ summary, syncState = "synced", onEdit, onDelete }: RecordRowProps) {
  const label = [`Edit ${describeRowSummary(summary)}`, SYNC_STATE_LABELS[syncState]];
  return (
    <SwipeableRow label={label.filter(Boolean).join(", ")} onEdit={onEdit} onDelete={onDelete}>
      <RowSummary {...summary} />
      <View className="flex-row items-center gap-1">
        <SyncMark syncState={syncState} />
        <Icon name="chevron-right" color="decoration" />
      </View>
    </SwipeableRow>
  );
}
