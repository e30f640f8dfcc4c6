import { useEffect } from "react";
import { clearGlanceData } from "@/services/glance/glanceUpdates";
import { useServices } from "../contexts";

/** Clears the widgets, the live activity and the notifications when no account is signed in. */
export function useGlanceCleanup(): void {
  const { notifier, glanceDisplay } = useServices();
  useEffect(() => {
    void clearGlanceData(notifier, glanceDisplay);
  }, [notifier, glanceDisplay]);
}
