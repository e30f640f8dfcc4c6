import DataLoader from "dataloader";
import { eq, sql } from "drizzle-orm";
import type { Database } from "../database/connection";
import { accounts, sessions } from "../database/schema";
import type { SessionStore } from "./sessionStore";

/** Looks up the sessions of one event loop turn in one query. Nothing is cached. */
function createSessionLoader(database: Database) {
  const { tokenHash, accountId, createdAt, expiresAt } = sessions;
  const query = database
    .select({ tokenHash, accountId, createdAt, expiresAt })
    .from(sessions)
    .where(sql`${tokenHash} = any(${sql.placeholder("tokenHashes")})`)
    .prepare("find_sessions");

  async function findSessions(tokenHashes: readonly string[]) {
    const rows = await query.execute({ tokenHashes });
    const rowsByHash = new Map(rows.map((row) => [row.tokenHash, row]));
    return tokenHashes.map((hash) => rowsByHash.get(hash));
  }
  return new DataLoader(findSessions, {
    cache: false,
    batchScheduleFn: (dispatch) => setImmediate(dispatch),
  });
}

export function createPostgresSessionStore(database: Database): SessionStore {
  const sessionLoader = createSessionLoader(database);

  async function updateSession(tokenHash: string, values: Partial<typeof sessions.$inferInsert>) {
    await database.update(sessions).set(values).where(eq(sessions.tokenHash, tokenHash));
  }

  return {
    createSession: (tokenHash, session, expectedPasswordHash) =>
      database.transaction(async (transaction) => {
        const [account] = await transaction
          .select({ passwordHash: accounts.passwordHash })
          .from(accounts)
          .where(eq(accounts.id, session.accountId))
          .for("share");
        if (account?.passwordHash !== expectedPasswordHash) return false;
        await transaction.insert(sessions).values({ tokenHash, ...session });
        return true;
      }),

    findSession: (tokenHash) => sessionLoader.load(tokenHash),

    extendSession: (tokenHash, expiresAt) => updateSession(tokenHash, { expiresAt }),

    setDeviceToken: (tokenHash, { pushId, platform }) =>
      updateSession(tokenHash, { pushId, pushPlatform: platform }),

    async deleteSession(tokenHash) {
      await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    },
  };
}
