import { useEffect } from "react";
import { z } from "zod";
import { buildWidgetSnapshot, type GoalProgress } from "@/domain/widgetSnapshot";
import { subscribeToForeground } from "@/services/foreground";
import { publishToLiveActivity, publishToWidgets } from "@/services/systemUpdates";
import { useDiary, useServices } from "./contexts";
import { useNotificationPermissions } from "./notifications/useNotificationPermissions";
import { useLocalValue } from "./useLocalValue";

const LIVE_ACTIVITY_KEY = { name: "isLiveActivityOn", schema: z.boolean() };

/** Whether this device shows the live activity. The choice is not synced. */
export function useLiveActivitySetting() {
  return useLocalValue(LIVE_ACTIVITY_KEY);
}

/** Also publishes on foreground, which restarts a live activity that the system has ended. */
export function useSnapshotPublishing(progress: GoalProgress | undefined): void {
  const { widgetDisplay } = useServices();
  const { timezone } = useDiary().profile;
  const [isLiveActivityOn] = useLiveActivitySetting();
  const permission = useNotificationPermissions()?.liveActivity;
  const isSettingLoaded = isLiveActivityOn !== undefined && permission !== undefined;
  const showsLiveActivity = isLiveActivityOn && permission === "granted";

  useEffect(() => {
    if (!progress) return;
    const publishSnapshot = () => {
      const snapshot = buildWidgetSnapshot(progress, timezone, Date.now());
      void publishToWidgets(widgetDisplay, snapshot);
      if (isSettingLoaded) {
        void publishToLiveActivity(widgetDisplay, showsLiveActivity ? snapshot : null);
      }
    };
    publishSnapshot();
    return subscribeToForeground(publishSnapshot);
  }, [widgetDisplay, progress, timezone, isSettingLoaded, showsLiveActivity]);
}
