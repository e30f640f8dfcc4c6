import { format } from "date-fns/format";
import { ListRow } from "@/components/ui/ListRow";
import { Ring } from "@/components/ui/Ring";
import { RowGroup } from "@/components/ui/RowGroup";
import { SwitchRow } from "@/components/ui/SwitchRow";
import type { WidgetSnapshot } from "@/domain/widgetSnapshot";
import { useWidgetRecording } from "../standIns/recordingWidgetDisplay";
import { useNotifierRecording } from "../standIns/recordingNotifier";

const VISIBLE_DELIVERY_COUNT = 3;

function formatInstant(timeMs: number): string {
  return format(timeMs, "EEE d MMM, HH:mm");
}

function tapReminder(): void {
  useNotifierRecording.setState({ hasPendingTap: true });
}

function NotificationControls() {
  const { permission, scheduled, delivered } = useNotifierRecording();
  const [nextReminder] = scheduled;
  return (
    <RowGroup title="Notifications">
      <SwitchRow
        title="Refuse notifications"
        isOn={permission === "blocked"}
        onChange={(isOn) =>
          useNotifierRecording.setState({ permission: isOn ? "blocked" : "requestable" })
        }
      />
      <ListRow
        title={`${scheduled.length} scheduled`}
        detail={
          nextReminder && `Next on ${formatInstant(nextReminder.timeMs)}: ${nextReminder.text}`
        }
      />
      {delivered.slice(-VISIBLE_DELIVERY_COUNT).map(({ timeMs, text, isReminder }) => (
        <ListRow
          key={`${timeMs} ${text}`}
          icon="bell-ring-outline"
          title={text}
          detail={`Delivered ${formatInstant(timeMs)}`}
          onPress={isReminder ? tapReminder : undefined}
        />
      ))}
    </RowGroup>
  );
}

type SnapshotRowProps = { title: string; snapshot: WidgetSnapshot | null; emptyText: string };

function SnapshotRow({ title, snapshot, emptyText }: SnapshotRowProps) {
  if (!snapshot) return <ListRow title={title} detail={emptyText} />;
  const { inlineText, proteinShare, isGoalMet } = snapshot.beforeMidnight;
  return (
    <ListRow
      title={title}
      detail={`${inlineText}\nZero from ${formatInstant(snapshot.expiresAtMs)}`}
    >
      <Ring
        progress={proteinShare}
        size={36}
        strokeWidth={5}
        color={isGoalMet ? "positive" : "brand"}
      />
    </ListRow>
  );
}

export function WidgetControls() {
  const { widgets, liveActivity, isLiveActivityBlocked } = useWidgetRecording();
  return (
    <>
      <NotificationControls />
      <RowGroup title="Outside the app">
        <SnapshotRow title="Widgets" snapshot={widgets} emptyText="Signed out" />
        <SnapshotRow title="Lock screen activity" snapshot={liveActivity} emptyText="Not running" />
        <SwitchRow
          title="Refuse live activities"
          isOn={isLiveActivityBlocked}
          onChange={(isOn) => useWidgetRecording.setState({ isLiveActivityBlocked: isOn })}
        />
      </RowGroup>
    </>
  );
}
