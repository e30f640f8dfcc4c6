import { randomUUID } from "node:crypto";
import type { AccountStore, StoredAccount } from "@/server/account/accountStore";
import { createRecordLog } from "./memoryRecordStore";
import { deleteRows, updateRow, type MemoryTables } from "./memoryTables";

function findAccountByEmail(tables: MemoryTables, email: string) {
  return [...tables.accounts.values()].find((account) => account.email === email);
}

export function upsertAccount(
  tables: MemoryTables,
  email: string | null,
  passwordHash: string | null,
): StoredAccount {
  const existing = email === null ? undefined : findAccountByEmail(tables, email);
  const account = {
    id: existing?.id ?? randomUUID(),
    email,
    passwordHash: existing?.passwordHash ?? passwordHash,
    passwordVersion: existing?.passwordVersion ?? 0,
  };
  tables.accounts.set(account.id, account);
  if (!existing) tables.recordLogs.set(account.id, createRecordLog());
  return account;
}

export function createMemoryAccountStore(tables: MemoryTables): AccountStore {
  function deleteChallenges(accountId: string) {
    const email = tables.accounts.get(accountId)?.email;
    deleteRows(tables.challenges, (challenge) => challenge.email === email);
  }

  return {
    findById: async (accountId) => tables.accounts.get(accountId),
    findByEmail: async (email) => findAccountByEmail(tables, email),
    findOrCreate: async (email, passwordHash) => upsertAccount(tables, email, passwordHash),

    async setPassword(accountId, passwordHash, change) {
      const account = tables.accounts.get(accountId);
      if (!account || (change && account.passwordHash !== change.expectedPasswordHash)) return null;
      const passwordVersion = account.passwordVersion + 1;
      updateRow(tables.accounts, accountId, { passwordHash, passwordVersion });
      deleteChallenges(accountId);
      deleteRows(
        tables.sessions,
        (session, tokenHash) =>
          session.accountId === accountId && tokenHash !== change?.keptTokenHash,
      );
      return passwordVersion;
    },

    async deleteAccount(accountId, subjectHashes) {
      const isOwned = (row: { accountId: string }) => row.accountId === accountId;
      const refreshTokens = [...tables.identities.values()]
        .filter(isOwned)
        .flatMap((identity) => identity.refreshToken ?? []);
      for (const refreshToken of refreshTokens) tables.pendingRevocations.add(refreshToken);

      deleteChallenges(accountId);
      deleteRows(tables.identities, isOwned);
      deleteRows(tables.purchases, isOwned);
      deleteRows(tables.sessions, isOwned);
      deleteRows(tables.rateLimits, (row) => subjectHashes.includes(row.subjectHash));
      tables.recordLogs.delete(accountId);
      tables.accounts.delete(accountId);
      tables.deletedAccountIds.add(accountId);
      return refreshTokens;
    },

    wasDeleted: async (accountId) => tables.deletedAccountIds.has(accountId),
  };
}
