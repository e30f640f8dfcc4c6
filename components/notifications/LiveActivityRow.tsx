import { Platform } from "react-native";
import {
  useNotificationPermissions,
  useRequestNotificationPermission,
} from "@/hooks/notifications/useNotificationPermissions";
import { useLiveActivitySetting } from "@/hooks/useWidgets";
import { SwitchRow } from "../ui/SwitchRow";
import { PermissionNotice } from "./PermissionNotice";

const SYSTEM_SETTING_NAME =
  Platform.OS === "android" ? "Progress notifications" : "Live Activities";

export function LiveActivityRow() {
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
