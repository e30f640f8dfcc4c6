import type { GlanceDisplay } from "./glanceDisplay";

export function createDeviceGlanceDisplay(): GlanceDisplay {
  return {};
}
