import { eq } from "drizzle-orm";
import type { Database } from "../database/connection";
import { purchases } from "../database/schema";
import type { PurchaseStore } from "./purchaseStore";

export function createPostgresPurchaseStore(database: Database): PurchaseStore {
  return {
    async listPurchases(accountId) {
      return database.select().from(purchases).where(eq(purchases.accountId, accountId));
    },

    async savePurchase(purchase) {
      const { rowCount } = await database
        .insert(purchases)
        .values(purchase)
        .onConflictDoUpdate({
          target: [purchases.store, purchases.purchaseKey],
          set: purchase,
          setWhere: eq(purchases.accountId, purchase.accountId),
        });
      return rowCount === 1;
    },
  };
}
