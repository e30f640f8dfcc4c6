import Constants from "expo-constants";
import { parseBuildSettings, type BuildSettings } from "./buildSettingsSchema";

export type { BuildSettings };

/** The values that `app.config.ts` took from the environment at build time. */
export function readBuildSettings(): BuildSettings {
  return parseBuildSettings(Constants.expoConfig?.extra);
}
