import { isCheckDue, type Purchase, type PurchaseStore } from "@/server/billing/purchaseStore";
import { updateRow, type MemoryTables } from "./memoryTables";

function getRowKey({ store, purchaseKey }: Purchase): string {
  return `${store}:${purchaseKey}`;
}

export function createMemoryPurchaseStore({ accounts, purchases }: MemoryTables): PurchaseStore {
  return {
    async listPurchases(accountId) {
      return [...purchases.values()].filter((purchase) => purchase.accountId === accountId);
    },

    async savePurchase(purchase, options) {
      if (!accounts.has(purchase.accountId)) return null;
      const stored = options?.replacesOwner ? undefined : purchases.get(getRowKey(purchase));
      const { accountId } = stored ?? purchase;
      purchases.set(getRowKey(purchase), { ...purchase, accountId });
      return accountId;
    },

    async listDuePurchases(nowMs, limit) {
      return [...purchases.values()].filter((row) => isCheckDue(row, nowMs)).slice(0, limit);
    },

    async claimCheck(purchase, nowMs, retryAt) {
      const stored = purchases.get(getRowKey(purchase));
      if (!stored || !isCheckDue(stored, nowMs)) return false;
      updateRow(purchases, getRowKey(purchase), { nextCheckAt: retryAt });
      return true;
    },
  };
}
