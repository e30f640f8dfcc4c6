import { useEffect } from "react";
import { buildGlanceSnapshot, type GlanceDiary } from "@/domain/glance/snapshot";
import { subscribeToForeground } from "@/services/foreground";
import { publishToLiveActivity, publishToWidgets } from "@/services/glance/glanceUpdates";
import { useDiary, useServices } from "../contexts";
import { useLiveActivitySetting } from "./useLiveActivitySetting";
import { useGlancePermissions } from "./useGlancePermissions";

/** Also publishes on foreground, which restarts a live activity that the system has ended. */
export function useSnapshotPublishing(diary: GlanceDiary | undefined): void {
  const { glanceDisplay } = useServices();
  const { timezone } = useDiary().profile;
  const [isLiveActivityOn] = useLiveActivitySetting();
  const permission = useGlancePermissions()?.liveActivity;
  const isSettingLoaded = isLiveActivityOn !== undefined && permission !== undefined;
  const showsLiveActivity = isLiveActivityOn && permission === "granted";

  useEffect(() => {
    if (!diary) return;
    const publishSnapshot = () => {
      const snapshot = buildGlanceSnapshot(diary, timezone, Date.now());
      void publishToWidgets(glanceDisplay, snapshot);
      if (isSettingLoaded) {
        void publishToLiveActivity(glanceDisplay, showsLiveActivity ? snapshot : null);
      }
    };
    publishSnapshot();
    return subscribeToForeground(publishSnapshot);
  }, [glanceDisplay, diary, timezone, isSettingLoaded, showsLiveActivity]);
}
