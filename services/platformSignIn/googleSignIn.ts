import { loadGoogleSignInModule } from "@/modules/google-sign-in";
import type { PlatformSignIn } from "./platformSignIn";

/** `webClientId` becomes the identity token's audience, which the server checks. */
export function createGoogleSignIn(webClientId: string): PlatformSignIn {
  return {
    provider: "google",
    async requestIdentity(nonce) {
      const identityToken = await loadGoogleSignInModule().requestIdToken(webClientId, nonce);
      return identityToken ? { provider: "google", identityToken } : null;
    },
  };
}
