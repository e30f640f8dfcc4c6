import { and, eq, inArray, ne, sql, type SQL } from "drizzle-orm";
import type { Database } from "../database/connection";
import { getOnlyRow } from "../database/rows";
import {
  accounts,
  challenges,
  deletedAccounts,
  identities,
  pendingRevocations,
  rateLimits,
  sessions,
} from "../database/schema";
import { hashToken } from "../tokens";
import type { AccountStore, StoredAccount } from "./accountStore";

export const accountColumns = {
  id: accounts.id,
  email: accounts.email,
  passwordHash: accounts.passwordHash,
};

/** Locks the row of the account with `email`, or creates one. A `null` email always creates. */
export async function upsertAccount(
  executor: Pick<Database, "insert">,
  email: string | null,
  passwordHash: string | null,
): Promise<StoredAccount> {
  const rows = await executor
    .insert(accounts)
    .values({ email, passwordHash })
    .onConflictDoUpdate({
      target: accounts.email,
      set: { passwordHash: sql`coalesce(${accounts.passwordHash}, excluded.password_hash)` },
    })
    .returning(accountColumns);
  return getOnlyRow(rows);
}

/** Deletes the account's mailed codes, and its sessions except `keptTokenHash`. */
export async function revokeSignIns(
  transaction: Pick<Database, "select" | "delete">,
  accountId: string,
  keptTokenHash = "",
): Promise<void> {
  const accountEmail = transaction
    .select({ email: accounts.email })
    .from(accounts)
    .where(eq(accounts.id, accountId));
  await transaction.delete(challenges).where(inArray(challenges.email, accountEmail));
  await transaction
    .delete(sessions)
    .where(and(eq(sessions.accountId, accountId), ne(sessions.tokenHash, keptTokenHash)));
}

export function createPostgresAccountStore(database: Database): AccountStore {
  async function findAccount(condition: SQL) {
    const [account] = await database.select(accountColumns).from(accounts).where(condition);
    return account;
  }

  return {
    findById: (accountId) => findAccount(eq(accounts.id, accountId)),
    findByEmail: (email) => findAccount(eq(accounts.email, email)),
    findOrCreate: (email, passwordHash) => upsertAccount(database, email, passwordHash),

    setPassword: (accountId, passwordHash, change) =>
      database.transaction(async (transaction) => {
        const hasExpectedPassword =
          change && eq(accounts.passwordHash, change.expectedPasswordHash);
        const [account] = await transaction
          .update(accounts)
          .set({ passwordHash, passwordVersion: sql`${accounts.passwordVersion} + 1` })
          .where(and(eq(accounts.id, accountId), hasExpectedPassword))
          .returning({ passwordVersion: accounts.passwordVersion });
        if (!account) return null;

        await revokeSignIns(transaction, accountId, change?.keptTokenHash);
        return account.passwordVersion;
      }),

    deleteAccount: (accountId, subjectHashes) =>
      database.transaction(async (transaction) => {
        await transaction.select().from(accounts).where(eq(accounts.id, accountId)).for("update");
        const deletedIdentities = await transaction
          .delete(identities)
          .where(eq(identities.accountId, accountId))
          .returning();
        const refreshTokens = deletedIdentities.flatMap((identity) => identity.refreshToken ?? []);
        for (const refreshToken of refreshTokens) {
          await transaction
            .insert(pendingRevocations)
            .values({ refreshToken })
            .onConflictDoNothing();
        }
        await revokeSignIns(transaction, accountId);
        await transaction.delete(rateLimits).where(inArray(rateLimits.subjectHash, subjectHashes));
        await transaction.delete(accounts).where(eq(accounts.id, accountId));
        await transaction
          .insert(deletedAccounts)
          .values({ accountHash: hashToken(accountId) })
          .onConflictDoNothing();
        return refreshTokens;
      }),

    async wasDeleted(accountId) {
      const hasAccountHash = eq(deletedAccounts.accountHash, hashToken(accountId));
      return (await database.$count(deletedAccounts, hasAccountHash)) > 0;
    },
  };
}
