import type { GlanceDisplay } from "@/services/glance/glanceDisplay";

export function createRecordingGlanceDisplay(): GlanceDisplay {
  return {};
}
