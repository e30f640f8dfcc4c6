import type { ComponentType } from "react";
import type { PlatformSignInRequest } from "../api/authApi";

export type ProviderButtonProps = { onPress(): void };

export type PlatformSignIn = {
  /** The button that the provider's branding rules require. */
  ProviderButton: ComponentType<ProviderButtonProps>;
  /** Asks the provider for an identity token that carries `nonce`. `null` if the user cancels. */
  requestIdentity(nonce: string): Promise<Omit<PlatformSignInRequest, "nonce"> | null>;
};
