import type { BuildSettings } from "../buildSettings";
import type { PlatformSignIn } from "./platformSignIn";

export function createDevicePlatformSignIn(_settings: BuildSettings): PlatformSignIn {
  return {};
}
