import { Platform } from "react-native";
import {
  useNotificationPermissions,
  useRequestNotificationPermission,
} from "@/hooks/notifications/useNotificationPermissions";
import { useLiveActivitySetting } from "@/hooks/useWidgets";
import { RowGroup } from "../ui/RowGroup";
import { SwitchRow } from "../ui/SwitchRow";
import { PermissionNotice } from "./PermissionNotice";
import { ReminderRows } from "./ReminderRows";

const SYSTEM_SETTING_NAME =
  Platform.OS === "android" ? "Progress notifications" : "Live Activities";

function LiveActivityRow() {
  const [isLiveActivityOn, saveSetting] = useLiveActivitySetting();
  const permission = useNotificationPermissions()?.liveActivity;
  const requestPermission = useRequestNotificationPermission();

  async function handleChange(isOn: boolean) {
    const isSaved = await saveSetting(isOn);
    if (isSaved && isOn && permission === "requestable") await requestPermission();
  }

  return (
    <>
      <SwitchRow
        icon="chart-donut"
        title="Live Activity"
        detail="Today’s progress on your lock screen"
        isOn={isLiveActivityOn ?? false}
        onChange={handleChange}
      />
      {isLiveActivityOn && (
        <PermissionNotice
          permission={permission}
          message={`${SYSTEM_SETTING_NAME} are off for Wheypoint, so this phone can’t show your progress.`}
        />
      )}
    </>
  );
}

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
