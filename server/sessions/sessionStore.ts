import type { DeviceToken } from "@/domain/account";

/** Times are epoch milliseconds. */
export type StoredSession = { accountId: string; createdAt: number; expiresAt: number };

export type SessionStore = {
  /**
   * Stores nothing and returns `false` if the account is gone or its password hash is no longer
   * `expectedPasswordHash`, so that a sign-in in flight cannot outlive a password change.
   */
  createSession(
    tokenHash: string,
    session: StoredSession,
    expectedPasswordHash: string | null,
  ): Promise<boolean>;
  findSession(tokenHash: string): Promise<StoredSession | undefined>;
  extendSession(tokenHash: string, expiresAt: number): Promise<void>;
  setDeviceToken(tokenHash: string, deviceToken: DeviceToken): Promise<void>;
  deleteSession(tokenHash: string): Promise<void>;
};
