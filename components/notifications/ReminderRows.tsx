import { REMINDER_THRESHOLD_PERCENT } from "@/domain/reminders";
import { useUpdateProfile } from "@/hooks/account/useUpdateProfile";
import { useDiary } from "@/hooks/contexts";
import { usePlatformUi } from "@/hooks/usePlatformUi";
import {
  useNotificationPermissions,
  useRequestNotificationPermission,
} from "@/hooks/notifications/useNotificationPermissions";
import { ListRow } from "../ui/ListRow";
import { SwitchRow } from "../ui/SwitchRow";
import { PermissionNotice } from "./PermissionNotice";

export function ReminderRows() {
  const { DateTimePicker } = usePlatformUi();
  const { reminderOn, reminderTime } = useDiary().profile;
  const updateProfile = useUpdateProfile();
  const permission = useNotificationPermissions()?.notifications;
  const requestPermission = useRequestNotificationPermission();

  async function handleChange(isOn: boolean) {
    const isSaved = await updateProfile({ reminderOn: isOn });
    if (isSaved && isOn && permission === "requestable") await requestPermission();
  }

  return (
    <>
      <SwitchRow
        icon="bell-outline"
        title="Protein reminder"
        detail={`Only if under ${REMINDER_THRESHOLD_PERCENT}% of your goal`}
        isOn={reminderOn}
        onChange={handleChange}
      />
      {reminderOn && (
        <>
          <PermissionNotice
            permission={permission}
            message="Notifications are off for Wheypoint, so this phone can’t remind you."
          />
          <ListRow icon="clock-outline" title="Reminder time">
            <DateTimePicker
              mode="time"
              label="Reminder time"
              value={reminderTime}
              displayValue={reminderTime}
              onChange={(time) => updateProfile({ reminderTime: time })}
            />
          </ListRow>
        </>
      )}
    </>
  );
}
