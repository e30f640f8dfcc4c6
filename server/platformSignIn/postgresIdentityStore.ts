import { and, eq, gt, sql } from "drizzle-orm";
import { accountColumns, upsertAccount } from "../account/postgresAccountStore";
import type { Database } from "../database/connection";
import { accounts, identities, nonces, pendingRevocations } from "../database/schema";
import type { Identity, IdentityStore } from "./identityStore";

function matchIdentity({ provider, subject }: Identity) {
  return and(eq(identities.provider, provider), eq(identities.subject, subject));
}

export function createPostgresIdentityStore(database: Database): IdentityStore {
  return {
    async createNonce(nonceHash, expiresAt) {
      await database.insert(nonces).values({ nonceHash, expiresAt });
    },

    async consumeNonce(nonceHash, nowMs) {
      const { rowCount } = await database
        .delete(nonces)
        .where(and(eq(nonces.nonceHash, nonceHash), gt(nonces.expiresAt, nowMs)));
      return rowCount === 1;
    },

    async isIdentityLinked(identity) {
      return (await database.$count(identities, matchIdentity(identity))) > 0;
    },

    linkIdentity: (identity, verifiedEmail) =>
      database.transaction(async (transaction) => {
        const { provider, subject } = identity;
        // Without this lock, two concurrent first sign-ins could each create an account.
        await transaction.execute(
          sql`select pg_advisory_xact_lock(hashtext(${provider}), hashtext(${subject}))`,
        );
        const [linkedAccount] = await transaction
          .select(accountColumns)
          .from(accounts)
          .innerJoin(identities, eq(identities.accountId, accounts.id))
          .where(matchIdentity(identity))
          .for("key share", { of: accounts });
        const account = linkedAccount ?? (await upsertAccount(transaction, verifiedEmail, null));
        await transaction
          .insert(identities)
          .values({ ...identity, accountId: account.id })
          .onConflictDoUpdate({
            target: [identities.provider, identities.subject],
            set: {
              refreshToken: sql`coalesce(excluded.refresh_token, ${identities.refreshToken})`,
            },
          });
        return account;
      }),

    async listPendingRevocations() {
      const rows = await database.select().from(pendingRevocations);
      return rows.map((row) => row.refreshToken);
    },

    async deletePendingRevocation(refreshToken) {
      await database
        .delete(pendingRevocations)
        .where(eq(pendingRevocations.refreshToken, refreshToken));
    },
  };
}
