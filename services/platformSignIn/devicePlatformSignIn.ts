import { AppleAuthenticationScope, signInAsync } from "expo-apple-authentication";
import { Platform } from "react-native";
import { loadGoogleSignInModule } from "@/modules/google-sign-in";
import type { BuildSettings } from "../buildSettings";
import type { PlatformSignIn } from "./platformSignIn";

function isCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_REQUEST_CANCELED";
}

const appleSignIn: PlatformSignIn = {
  provider: "apple",
  async requestIdentity(nonce) {
    try {
      const { identityToken, authorizationCode } = await signInAsync({
        nonce,
        requestedScopes: [AppleAuthenticationScope.EMAIL],
      });
      if (!identityToken || !authorizationCode) {
        throw new Error("Apple's credential lacks identityToken or authorizationCode");
      }
      return { provider: "apple", identityToken, authorizationCode };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};

/** `webClientId` becomes the identity token's audience, which the server checks. */
function createGoogleSignIn(webClientId: string): PlatformSignIn {
  return {
    provider: "google",
    async requestIdentity(nonce) {
      const identityToken = await loadGoogleSignInModule().requestIdToken(webClientId, nonce);
      return identityToken ? { provider: "google", identityToken } : null;
    },
  };
}

/** `null` in an Android build without `googleWebClientId`. */
export function createDevicePlatformSignIn({
  googleWebClientId,
}: BuildSettings): PlatformSignIn | null {
  if (Platform.OS === "ios") return appleSignIn;
  return googleWebClientId ? createGoogleSignIn(googleWebClientId) : null;
}
