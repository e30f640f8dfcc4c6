import type { StoreProduct } from "@/domain/billing/offers";
import type { Receipt } from "@/domain/billing/receipt";

export type StorePurchase = {
  receipt: Receipt;
  /** Tells the store that the server has recorded the purchase. */
  finish(): Promise<void>;
};

export type BillingEvent =
  | { type: "purchased" | "restored" | "pending"; purchases: StorePurchase[] }
  | { type: "cancelled" }
  | { type: "failed" };

/** The phone's app store. It supplies receipts; only the server turns them into a tier. */
export type Billing = {
  /** Fits the phrase "your … account". */
  storeName: string;
  products(): Promise<StoreProduct[]>;
  /** The store records `accountId` with the purchase. Never rejects. */
  purchase(id: string, accountId: string): Promise<BillingEvent>;
  /** May ask for the store's password, so it must follow a tap. Never rejects. */
  restore(): Promise<BillingEvent>;
  /** The store account's current and unfinished purchases, read without a prompt. */
  entitlement(): Promise<StorePurchase[]>;
  /** Calls `listener` on a change outside `purchase`. Returns the unsubscribe function. */
  subscribeToChanges(listener: () => void): () => void;
};
