import type { AccountStore } from "./account/accountStore";
import type { ChallengeStore } from "./auth/challengeStore";
import type { BillingClients } from "./billing/billingClient";
import type { PurchaseStore } from "./billing/purchaseStore";
import type { Operator } from "./legal/legalPages";
import type { Mailer } from "./mail/mailer";
import type { AppleTokenClient } from "./platformSignIn/appleTokenClient";
import type { IdentityStore } from "./platformSignIn/identityStore";
import type { IdentityProviders } from "./platformSignIn/identityTokens";
import type { RateLimitRules } from "./rateLimits/rateLimitRules";
import type { RateLimitStore } from "./rateLimits/rateLimitStore";
import type { RevocationLog } from "./revocations/revocationLog";
import type { SessionStore } from "./sessions/sessionStore";
import type { RecordStore } from "./sync/recordStore";

export type Stores = {
  accounts: AccountStore;
  challenges: ChallengeStore;
  identities: IdentityStore;
  purchases: PurchaseStore;
  rateLimits: RateLimitStore;
  records: RecordStore;
  sessions: SessionStore;
  /** Rejects if the storage is unreachable. */
  checkConnection(): Promise<void>;
  /** Deletes the sessions, challenges, nonces and rate limit counters that have expired. */
  deleteExpiredRows(nowMs: number): Promise<void>;
};

/** Everything that an entry point hands to the routes. */
export type Dependencies = {
  stores: Stores;
  revocationLog: RevocationLog;
  mailer: Mailer;
  identityProviders: IdentityProviders;
  /** `null` when Sign in with Apple is not configured. */
  appleTokenClient: AppleTokenClient | null;
  billingClients: BillingClients;
  rateLimitRules: RateLimitRules;
  concurrentRequestLimit: number;
  activeRequestLimit: number;
  operator: Operator;
  /** The HMAC key for mailed codes and rate limit subjects. */
  secret: string;
  getNowMs(): number;
};
