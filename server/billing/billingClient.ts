import type { Plan } from "@/domain/billing/plans";
import { MS_PER_DAY } from "@/domain/calendarDate";
import type { Purchase, PurchaseState } from "./purchaseStore";

export const STORE_REQUEST_TIMEOUT_MS = 8000;

const TEST_LIFETIME_ACCESS_MS = 7 * MS_PER_DAY;

export type PurchaseReference = Pick<Purchase, "purchaseKey" | "plan">;

export type FetchedPurchase = PurchaseState & {
  /** The account id that the app gave the store at the time of purchase. */
  buyerAccountId: string | undefined;
  /** Present while the store awaits an acknowledgement. */
  acknowledge?(): Promise<void>;
};

/** One app store's server API. Any rejection but `invalid_receipt` means that it gave no answer. */
export type BillingClient = {
  /** The purchase key in the `token` of a receipt. */
  readPurchaseKey(token: string): Promise<string>;
  /** `null` if the store says that the purchase no longer exists. */
  fetchPurchase(reference: PurchaseReference): Promise<FetchedPurchase | null>;
  /** The page on which a subscriber changes or cancels `plan`. */
  getManageUrl(plan: Plan): string;
};

/** By the `store` of a receipt. */
export type BillingClients = ReadonlyMap<string, BillingClient>;

/** A lifetime purchase in a store's sandbox costs nothing, so it lasts only for a review. */
export function limitTestLifetime<Fetched extends FetchedPurchase>(
  purchase: Fetched,
  purchasedAt: number,
  nowMs: number,
): Fetched {
  const expiresAt = purchasedAt + TEST_LIFETIME_ACCESS_MS;
  return { ...purchase, expiresAt, status: expiresAt <= nowMs ? "ended" : purchase.status };
}
