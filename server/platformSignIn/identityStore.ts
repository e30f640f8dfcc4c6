import type { StoredAccount } from "../account/accountStore";
import type { ProviderName } from "./identityTokens";

export type Identity = { provider: ProviderName; subject: string; refreshToken: string | null };

export type IdentityStore = {
  createNonce(nonceHash: string, expiresAt: number): Promise<void>;
  /** Returns `true` at most once per nonce, and only before it expires. */
  consumeNonce(nonceHash: string, nowMs: number): Promise<boolean>;
  isIdentityLinked(identity: Identity): Promise<boolean>;
  /**
   * The account of `identity`. A new identity joins the account with `verifiedEmail`, or else gets
   * a new account. A `refreshToken` of `null` keeps the stored one.
   */
  linkIdentity(identity: Identity, verifiedEmail: string | null): Promise<StoredAccount>;
  listPendingRevocations(): Promise<string[]>;
  deletePendingRevocation(refreshToken: string): Promise<void>;
};
