import type { ChallengeStore } from "@/server/auth/challengeStore";
import type { Identity, IdentityStore } from "@/server/platformSignIn/identityStore";
import type { SessionStore } from "@/server/sessions/sessionStore";
import { upsertAccount } from "./memoryAccountStore";
import { updateRow, type MemoryTables } from "./memoryTables";

export function createMemorySessionStore({ accounts, sessions }: MemoryTables): SessionStore {
  return {
    async createSession(tokenHash, session, expectedPasswordHash) {
      if (accounts.get(session.accountId)?.passwordHash !== expectedPasswordHash) return false;
      sessions.set(tokenHash, session);
      return true;
    },
    findSession: async (tokenHash) => sessions.get(tokenHash),
    extendSession: async (tokenHash, expiresAt) => updateRow(sessions, tokenHash, { expiresAt }),
    setDeviceToken: async (tokenHash, deviceToken) => updateRow(sessions, tokenHash, deviceToken),
    async deleteSession(tokenHash) {
      sessions.delete(tokenHash);
    },
  };
}

export function createMemoryChallengeStore({ challenges }: MemoryTables): ChallengeStore {
  return {
    async createChallenge(challenge) {
      challenges.set(challenge.id, challenge);
    },
    listChallenges: async (email) =>
      [...challenges.values()].filter((challenge) => challenge.email === email),
    async countAttempt(challengeId) {
      const attemptCount = (challenges.get(challengeId)?.attemptCount ?? 0) + 1;
      updateRow(challenges, challengeId, { attemptCount });
      return challenges.get(challengeId);
    },
    deleteChallenge: async (challengeId) => challenges.delete(challengeId),
  };
}

function getIdentityKey({ provider, subject }: Identity): string {
  return `${provider}:${subject}`;
}

export function createMemoryIdentityStore(tables: MemoryTables): IdentityStore {
  const { accounts, identities, nonces, pendingRevocations } = tables;
  return {
    async createNonce(nonceHash, expiresAt) {
      nonces.set(nonceHash, { expiresAt });
    },
    async consumeNonce(nonceHash, nowMs) {
      return (nonces.get(nonceHash)?.expiresAt ?? 0) > nowMs && nonces.delete(nonceHash);
    },
    isIdentityLinked: async (identity) => identities.has(getIdentityKey(identity)),
    async linkIdentity(identity, verifiedEmail) {
      const key = getIdentityKey(identity);
      const linked = identities.get(key);
      const linkedAccount = linked && accounts.get(linked.accountId);
      const account = linkedAccount ?? upsertAccount(tables, verifiedEmail, null);
      const refreshToken = identity.refreshToken ?? linked?.refreshToken ?? null;
      identities.set(key, { ...identity, accountId: account.id, refreshToken });
      return account;
    },
    listPendingRevocations: async () => [...pendingRevocations],
    async deletePendingRevocation(refreshToken) {
      pendingRevocations.delete(refreshToken);
    },
  };
}
