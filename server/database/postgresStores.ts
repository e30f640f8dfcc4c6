import { lte, sql } from "drizzle-orm";
import { createPostgresAccountStore } from "../account/postgresAccountStore";
import { createPostgresChallengeStore } from "../auth/postgresChallengeStore";
import { createPostgresPurchaseStore } from "../billing/postgresPurchaseStore";
import type { Stores } from "../dependencies";
import { createPostgresIdentityStore } from "../platformSignIn/postgresIdentityStore";
import { createPostgresRateLimitStore } from "../rateLimits/postgresRateLimitStore";
import { createPostgresSessionStore } from "../sessions/postgresSessionStore";
import { createPostgresRecordStore } from "../sync/postgresRecordStore";
import type { Database } from "./connection";
import { challenges, nonces, rateLimits, sessions } from "./schema";

export function createPostgresStores(database: Database): Stores {
  return {
    accounts: createPostgresAccountStore(database),
    challenges: createPostgresChallengeStore(database),
    identities: createPostgresIdentityStore(database),
    purchases: createPostgresPurchaseStore(database),
    rateLimits: createPostgresRateLimitStore(database),
    records: createPostgresRecordStore(database),
    sessions: createPostgresSessionStore(database),

    async checkConnection() {
      await database.execute(sql`select 1`);
    },

    async deleteExpiredRows(nowMs) {
      for (const table of [sessions, challenges, nonces, rateLimits]) {
        await database.delete(table).where(lte(table.expiresAt, nowMs));
      }
    },
  };
}
