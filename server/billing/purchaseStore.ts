import type { Plan } from "@/domain/billing/plans";
import type { PurchaseStatus } from "@/domain/billing/receipt";

/** What an app store last said about a purchase. */
export type PurchaseState = {
  plan: Plan;
  status: PurchaseStatus;
  /** Epoch milliseconds at which access or its grace period ends. `null` for a paid lifetime. */
  expiresAt: number | null;
  willRenew: boolean;
};

export type Purchase = PurchaseState & {
  /** The name of the app store that sold it. */
  store: string;
  /** The store's stable identifier of the purchase. It belongs to one account. */
  purchaseKey: string;
  accountId: string;
  /** Epoch milliseconds at which to ask the store again. `null` once no change is expected. */
  nextCheckAt: number | null;
};

export type PurchaseStore = {
  listPurchases(accountId: string): Promise<Purchase[]>;
  /**
   * Inserts or updates, and returns the id of the owning account. A stored purchase keeps its
   * owner unless `replacesOwner` is set. Stores nothing and returns `null` if the account
   * `purchase.accountId` does not exist.
   */
  savePurchase(purchase: Purchase, options?: { replacesOwner: boolean }): Promise<string | null>;
  /** At most `limit` purchases whose `nextCheckAt` has passed. */
  listDuePurchases(nowMs: number, limit: number): Promise<Purchase[]>;
  /** Atomically moves a due `nextCheckAt` to `retryAt`. Returns `false` if it is no longer due. */
  claimCheck(purchase: Purchase, nowMs: number, retryAt: number): Promise<boolean>;
};

export function isCheckDue({ nextCheckAt }: Purchase, nowMs: number): boolean {
  return nextCheckAt !== null && nextCheckAt <= nowMs;
}
