import { withDangerousMod, type ConfigPlugin, type Mod } from "expo/config-plugins";
import { parseBuildSettings } from "../services/buildSettingsSchema";

const checkBuildSettings: Mod = (modConfig) => {
  parseBuildSettings(modConfig.extra);
  return modConfig;
};

/**
 * Fails prebuild when a build setting is missing. `app.config.ts` cannot throw itself, because
 * NativeWind also evaluates it for the dev entry, which needs no settings.
 */
const withBuildSettingsCheck: ConfigPlugin = (config) => {
  const withIosCheck = withDangerousMod(config, ["ios", checkBuildSettings]);
  return withDangerousMod(withIosCheck, ["android", checkBuildSettings]);
};

export default withBuildSettingsCheck;
