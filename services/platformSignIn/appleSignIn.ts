import { AppleAuthenticationScope, signInAsync } from "expo-apple-authentication";
import type { PlatformSignIn } from "./platformSignIn";

function isCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_REQUEST_CANCELED";
}

export const appleSignIn: PlatformSignIn = {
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
