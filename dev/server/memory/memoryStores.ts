import type { Stores } from "@/server/dependencies";
import type { RateLimitStore } from "@/server/rateLimits/rateLimitStore";
import { createMemoryAccountStore } from "./memoryAccountStore";
import { createMemoryPurchaseStore } from "./memoryPurchaseStore";
import { createMemoryRecordStore } from "./memoryRecordStore";
import {
  createMemoryChallengeStore,
  createMemoryIdentityStore,
  createMemorySessionStore,
} from "./memorySignInStores";
import { createMemoryTables, deleteRows, type MemoryTables } from "./memoryTables";

function createMemoryRateLimitStore({ rateLimits }: MemoryTables): RateLimitStore {
  return {
    async addHits(window, addedHitCount) {
      const key = `${window.subjectHash}:${window.rule}:${window.expiresAt}`;
      const hitCount = (rateLimits.get(key)?.hitCount ?? 0) + addedHitCount;
      rateLimits.set(key, { ...window, hitCount });
      return hitCount;
    },
  };
}

/** Each method runs without awaiting, which makes it atomic. */
export function createMemoryStores(): Stores {
  const tables = createMemoryTables();
  return {
    accounts: createMemoryAccountStore(tables),
    challenges: createMemoryChallengeStore(tables),
    identities: createMemoryIdentityStore(tables),
    purchases: createMemoryPurchaseStore(tables),
    rateLimits: createMemoryRateLimitStore(tables),
    records: createMemoryRecordStore(tables),
    sessions: createMemorySessionStore(tables),
    async checkConnection() {},
    async deleteExpiredRows(nowMs) {
      for (const table of [tables.sessions, tables.challenges, tables.nonces, tables.rateLimits]) {
        deleteRows<{ expiresAt: number }>(table, (row) => row.expiresAt <= nowMs);
      }
    },
  };
}
