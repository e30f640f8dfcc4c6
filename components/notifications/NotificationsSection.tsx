import { RowGroup } from "../ui/RowGroup";
import { LiveActivityRow } from "./LiveActivityRow";
import { ReminderRows } from "./ReminderRows";

export function NotificationsSection() {
  return (
    <RowGroup
      title="At a glance"
      footnote="To add a widget, touch and hold your home screen, then look for Wheypoint among the widgets."
    >
      <ReminderRows />
      <LiveActivityRow />
    </RowGroup>
  );
}
