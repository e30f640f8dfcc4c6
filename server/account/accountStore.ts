import type { Account } from "@/domain/account";

export type StoredAccount = { id: string; email: string | null; passwordHash: string | null };

/** A change by the session `keptTokenHash`, which proved the password `expectedPasswordHash`. */
export type PasswordChange = { keptTokenHash: string; expectedPasswordHash: string };

export type AccountStore = {
  findById(accountId: string): Promise<StoredAccount | undefined>;
  findByEmail(email: string): Promise<StoredAccount | undefined>;
  /** `email` must be verified. An existing account takes `passwordHash` only if it has none. */
  findOrCreate(email: string, passwordHash: string | null): Promise<StoredAccount>;
  /**
   * Atomically also deletes the account's challenges and every session but the one of `change`.
   * Returns the password's version, or does nothing and returns `null` if the account is gone or
   * `change` is out of date.
   */
  setPassword(
    accountId: string,
    passwordHash: string,
    change?: PasswordChange,
  ): Promise<number | null>;
  /**
   * Atomically deletes the account, its rows, its challenges and the rate limit counters of
   * `subjectHashes`, and queues its Apple refresh tokens for revocation. Returns those tokens.
   */
  deleteAccount(accountId: string, subjectHashes: string[]): Promise<string[]>;
  wasDeleted(accountId: string): Promise<boolean>;
};

export function toPublicAccount({ id, email, passwordHash }: StoredAccount): Account {
  return { id, email, hasPassword: passwordHash !== null };
}
