import { Platform } from "react-native";
import type { BuildSettings } from "../buildSettings";
import { appleSignIn } from "./appleSignIn";
import { createGoogleSignIn } from "./googleSignIn";
import type { PlatformSignIn } from "./platformSignIn";

/** `null` in an Android build without `googleWebClientId`. */
export function createDevicePlatformSignIn({
  googleWebClientId,
}: BuildSettings): PlatformSignIn | null {
  if (Platform.OS === "ios") return appleSignIn;
  return googleWebClientId ? createGoogleSignIn(googleWebClientId) : null;
}
