import type { PlatformSignInRequest } from "../api/authApi";

export type PlatformSignIn = {
  provider: PlatformSignInRequest["provider"];
  /** Asks the provider for an identity token that carries `nonce`. `null` if the user cancels. */
  requestIdentity(nonce: string): Promise<Omit<PlatformSignInRequest, "nonce"> | null>;
};
