import type { GlanceSnapshot } from "@/domain/glance/snapshot";
import type { NotificationPermission } from "../notifier/notifier";

/** The widgets and the live activity. */
export type GlanceDisplay = {
  /** `null` deletes the stored snapshot and shows the signed-out state. */
  updateWidgets(snapshot: GlanceSnapshot | null): Promise<void>;
  /** Updates the live activity, or starts one if none is running. `null` ends it. */
  updateLiveActivity(snapshot: GlanceSnapshot | null): Promise<void>;
  getLiveActivityPermission(): Promise<NotificationPermission>;
};
