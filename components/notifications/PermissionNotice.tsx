import { View } from "react-native";
import { useServices } from "@/hooks/contexts";
import { useRequestNotificationPermission } from "@/hooks/notifications/useNotificationPermissions";
import type { NotificationPermission } from "@/services/notifier/notifier";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";

type PermissionNoticeProps = { permission: NotificationPermission | undefined; message: string };

/** Explains a missing permission and offers the way to grant it. Draws nothing once granted. */
export function PermissionNotice({ permission, message }: PermissionNoticeProps) {
  const { openSystemSettings } = useServices();
  const requestPermission = useRequestNotificationPermission();
  if (!permission || permission === "granted") return null;

  return (
    <View className="px-4 pb-3">
      <Notice icon="bell-off-outline" message={message}>
        {permission === "requestable" ? (
          <Button
            variant="plain"
            isCompact
            title="Allow notifications"
            onPress={requestPermission}
          />
        ) : (
          <Button
            variant="plain"
            isCompact
            title="Open phone settings"
            onPress={openSystemSettings}
          />
        )}
      </Notice>
    </View>
  );
}
