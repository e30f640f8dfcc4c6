import { useQuery } from "@tanstack/react-query";
import { createAccountApi } from "@/services/api/accountApi";
import { useDiary, useServices, useSession } from "../contexts";
import { useNotificationPermissions } from "./useNotificationPermissions";

/**
 * Sends the push token to the server once per launch while the reminder is on. A failure is retried
 * on foreground and on reconnect. Reminders are local and do not depend on it.
 */
export function useDeviceTokenRegistration(): void {
  const { notifier } = useServices();
  const { httpClient } = useSession();
  const { reminderOn } = useDiary().profile;
  const permission = useNotificationPermissions()?.notifications;

  useQuery({
    queryKey: ["deviceToken"],
    queryFn: async () => {
      const deviceToken = await notifier.register();
      await createAccountApi(httpClient).saveDeviceToken(deviceToken);
      return deviceToken;
    },
    enabled: reminderOn && permission === "granted",
    networkMode: "online",
    staleTime: Infinity,
  });
}
