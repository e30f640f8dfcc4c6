import { and, eq, lte } from "drizzle-orm";
import type { Database } from "../database/connection";
import { getOnlyRow } from "../database/rows";
import { accounts, purchases } from "../database/schema";
import type { PurchaseStore } from "./purchaseStore";

export function createPostgresPurchaseStore(database: Database): PurchaseStore {
  return {
    async listPurchases(accountId) {
      return database.select().from(purchases).where(eq(purchases.accountId, accountId));
    },

    savePurchase: (purchase, options) =>
      database.transaction(async (transaction) => {
        // The lock waits for a deletion in progress, and delays one that starts later.
        const [account] = await transaction
          .select({ id: accounts.id })
          .from(accounts)
          .where(eq(accounts.id, purchase.accountId))
          .for("key share");
        if (!account) return null;

        const rows = await transaction
          .insert(purchases)
          .values(purchase)
          .onConflictDoUpdate({
            target: [purchases.store, purchases.purchaseKey],
            set: options?.replacesOwner ? purchase : { ...purchase, accountId: undefined },
          })
          .returning({ accountId: purchases.accountId });
        return getOnlyRow(rows).accountId;
      }),

    async listDuePurchases(nowMs, limit) {
      return database
        .select()
        .from(purchases)
        .where(lte(purchases.nextCheckAt, nowMs))
        .orderBy(purchases.nextCheckAt)
        .limit(limit);
    },

    async claimCheck({ store, purchaseKey }, nowMs, retryAt) {
      const { rowCount } = await database
        .update(purchases)
        .set({ nextCheckAt: retryAt })
        .where(
          and(
            eq(purchases.store, store),
            eq(purchases.purchaseKey, purchaseKey),
            lte(purchases.nextCheckAt, nowMs),
          ),
        );
      return rowCount === 1;
    },
  };
}
