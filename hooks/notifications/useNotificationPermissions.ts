import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useServices } from "../contexts";

const QUERY_KEY = ["notificationPermissions"];

/** `undefined` while loading. Read again on foreground, as after a visit to the system's settings. */
export function useNotificationPermissions() {
  const { notifier, widgetDisplay } = useServices();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => ({
      notifications: await notifier.getPermission(),
      liveActivity: await widgetDisplay.getLiveActivityPermission(),
    }),
  }).data;
}

/** Returns a function that shows the system's notification prompt. */
export function useRequestNotificationPermission(): () => Promise<void> {
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  return async () => {
    await notifier.requestPermission();
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  };
}
