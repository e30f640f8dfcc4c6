import type { WidgetSnapshot } from "@/domain/widgetSnapshot";
import type { NotificationPermission } from "../notifier/notifier";

/** The widgets and the live activity. */
export type WidgetDisplay = {
  /** `null` deletes the stored snapshot and shows the signed-out state. */
  updateWidgets(snapshot: WidgetSnapshot | null): Promise<void>;
  /** Updates the live activity, or starts one if none is running. `null` ends it. */
  updateLiveActivity(snapshot: WidgetSnapshot | null): Promise<void>;
  getLiveActivityPermission(): Promise<NotificationPermission>;
};
