import type { Entitlement } from "@/domain/entitlement";

export type Plan = Exclude<Entitlement["tierSource"], "none">;

/** Times are epoch milliseconds. */
export type Purchase = {
  /** The name of the app store that sold it. */
  store: string;
  /** The store's stable identifier of the purchase. It belongs to one account. */
  purchaseKey: string;
  accountId: string;
  plan: Plan;
  /** `null` for a lifetime purchase. */
  expiresAt: number | null;
  revokedAt: number | null;
  /** When the store last confirmed this state. */
  checkedAt: number;
};

export type PurchaseStore = {
  listPurchases(accountId: string): Promise<Purchase[]>;
  /** Inserts or updates. Returns `false`, changing nothing, if another account owns the purchase. */
  savePurchase(purchase: Purchase): Promise<boolean>;
};
