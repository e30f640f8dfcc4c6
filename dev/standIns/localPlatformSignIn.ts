import type { PlatformSignIn } from "@/services/platformSignIn/platformSignIn";
import { devHttpClient } from "../devApi";

const IDENTITY = {
  provider: "google",
  email: "google@wheypoint.test",
  claims: { hd: "wheypoint.test" },
} as const;

/** Signs in as `IDENTITY`, with a token from the dev server's local key server. */
export function createLocalPlatformSignIn(): PlatformSignIn {
  return {
    provider: IDENTITY.provider,
    async requestIdentity(nonce) {
      const { data } = await devHttpClient.post<{ identityToken: string }>("/identity-token", {
        ...IDENTITY,
        nonce,
      });
      return { provider: IDENTITY.provider, identityToken: data.identityToken };
    },
  };
}
