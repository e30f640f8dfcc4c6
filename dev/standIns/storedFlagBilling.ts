import { z } from "zod";
import { PLANS, PRODUCT_IDS, type Plan } from "@/domain/billing/plans";
import { receiptSchema, type Receipt } from "@/domain/billing/receipt";
import type { Billing, StorePurchase } from "@/services/billing/billing";

export const BILLING_STORAGE_KEY = "wheypoint.billing";

const PRICES: Record<Plan, number> = { monthly: 4.99, yearly: 29.99, lifetime: 79.99 };

const billingFlagsSchema = z.object({
  nextOutcome: z.enum(["purchased", "cancelled", "failed", "pending"]).default("purchased"),
  isStoreDown: z.boolean().default(false),
  /** The purchase that this browser's store account owns. Only the dev server accepts it. */
  receipt: receiptSchema.nullable().default(null),
  isPending: z.boolean().default(false),
  /** The device lists `receipt` only after a restore. */
  needsRestore: z.boolean().default(false),
});

export type BillingFlags = z.infer<typeof billingFlagsSchema>;

export function readBillingFlags(): BillingFlags {
  return billingFlagsSchema.parse(JSON.parse(localStorage.getItem(BILLING_STORAGE_KEY) ?? "{}"));
}

export function updateBillingFlags(flags: Partial<BillingFlags>): void {
  localStorage.setItem(BILLING_STORAGE_KEY, JSON.stringify({ ...readBillingFlags(), ...flags }));
  window.dispatchEvent(new Event(BILLING_STORAGE_KEY));
}

export function subscribeToBillingFlags(listener: () => void): () => void {
  window.addEventListener(BILLING_STORAGE_KEY, listener);
  return () => window.removeEventListener(BILLING_STORAGE_KEY, listener);
}

export function createDevReceipt(productId: string, accountId: string): Receipt {
  return { store: "dev", productId, token: `${accountId}:${Date.now()}` };
}

function listPurchases(): StorePurchase[] {
  const { receipt, isPending, needsRestore } = readBillingFlags();
  return receipt && !isPending && !needsRestore ? [{ receipt, finish: async () => undefined }] : [];
}

export function createStoredFlagBilling(): Billing {
  return {
    storeName: "app store",
    async products() {
      if (readBillingFlags().isStoreDown) throw new Error("isStoreDown is set");
      return PLANS.map((plan) => ({
        id: PRODUCT_IDS[plan],
        displayPrice: `€${PRICES[plan]}`,
        price: PRICES[plan],
        currencyCode: "EUR",
      }));
    },
    async purchase(productId, accountId) {
      const { nextOutcome, isStoreDown } = readBillingFlags();
      const type = isStoreDown ? "failed" : nextOutcome;
      if (type === "cancelled" || type === "failed") return { type };
      const receipt = createDevReceipt(productId, accountId);
      updateBillingFlags({ receipt, isPending: type === "pending", needsRestore: false });
      return { type, purchases: listPurchases() };
    },
    async restore() {
      if (readBillingFlags().isStoreDown) return { type: "failed" };
      updateBillingFlags({ needsRestore: false });
      return { type: "restored", purchases: listPurchases() };
    },
    entitlement: async () => listPurchases(),
    subscribeToChanges: subscribeToBillingFlags,
  };
}
