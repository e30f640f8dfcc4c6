import { Platform } from "react-native";
import { getWidgetsModule } from "@/modules/widgets";
import { getPermission } from "../notifier/deviceNotifier";
import type { WidgetDisplay } from "./widgetDisplay";

export function createDeviceWidgetDisplay(): WidgetDisplay {
  const widgetsModule = getWidgetsModule();
  return {
    updateWidgets: (snapshot) =>
      snapshot
        ? widgetsModule.updateWidgets(JSON.stringify(snapshot))
        : widgetsModule.clearWidgets(),
    updateLiveActivity: (snapshot) =>
      snapshot
        ? widgetsModule.showLiveActivity(JSON.stringify(snapshot))
        : widgetsModule.endLiveActivity(),
    async getLiveActivityPermission() {
      if (await widgetsModule.isLiveActivityAllowed()) return "granted";
      // On Android the live activity is a notification. iOS has a setting for it, and no prompt.
      const canPrompt = Platform.OS === "android" && (await getPermission()) === "requestable";
      return canPrompt ? "requestable" : "blocked";
    },
  };
}
