import { eq, sql } from "drizzle-orm";
import type { Database } from "../database/connection";
import { accounts, sessions } from "../database/schema";
import type { SessionStore } from "./sessionStore";

export function createPostgresSessionStore(database: Database): SessionStore {
  const findSessionQuery = database
    .select({
      accountId: sessions.accountId,
      createdAt: sessions.createdAt,
      expiresAt: sessions.expiresAt,
    })
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
    .prepare("find_session");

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

    async findSession(tokenHash) {
      const [session] = await findSessionQuery.execute({ tokenHash });
      return session;
    },

    extendSession: (tokenHash, expiresAt) => updateSession(tokenHash, { expiresAt }),

    setDeviceToken: (tokenHash, { pushId, platform }) =>
      updateSession(tokenHash, { pushId, pushPlatform: platform }),

    async deleteSession(tokenHash) {
      await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    },
  };
}
