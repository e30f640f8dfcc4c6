import { Platform } from "react-native";
import { getGlanceModule } from "@/modules/glance";
import { getPermission } from "../notifier/deviceNotifier";
import type { GlanceDisplay } from "./glanceDisplay";

export function createDeviceGlanceDisplay(): GlanceDisplay {
  const glanceModule = getGlanceModule();
  return {
    updateWidgets: (snapshot) =>
      snapshot ? glanceModule.updateWidgets(JSON.stringify(snapshot)) : glanceModule.clearWidgets(),
    updateLiveActivity: (snapshot) =>
      snapshot
        ? glanceModule.showLiveActivity(JSON.stringify(snapshot))
        : glanceModule.endLiveActivity(),
    async getLiveActivityPermission() {
      if (await glanceModule.isLiveActivityAllowed()) return "granted";
      // On Android the live activity is a notification. iOS has a setting for it, and no prompt.
      const canPrompt = Platform.OS === "android" && (await getPermission()) === "requestable";
      return canPrompt ? "requestable" : "blocked";
    },
  };
}
