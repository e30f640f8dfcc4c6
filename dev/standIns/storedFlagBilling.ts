import { z } from "zod";
import { PLANS, PRODUCT_IDS, type Plan } from "@/domain/billing/plans";
import { receiptSchema, type Receipt } from "@/domain/billing/receipt";
import type { Billing, StorePurchase } from "@/services/billing/billing";

export const BILLING_STORAGE_KEY = "wheypoint.billing";

const SLOW_DELAY_MS = 5000;
const PRICES: Record<Plan, number> = { monthly: 4.99, yearly: 29.99, lifetime: 79.99 };

const billingFlagsSchema = z.object({
  nextOutcome: z.enum(["purchased", "cancelled", "failed", "pending"]).default("purchased"),
  storeState: z.enum(["up", "slow", "down"]).default("up"),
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

/** Resolves to whether the store answers. */
async function connectToStore(): Promise<boolean> {
  const { storeState } = readBillingFlags();
  if (storeState === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
  return storeState !== "down";
}

export function createStoredFlagBilling(): Billing {
  return {
    storeName: "app store",
    async products() {
      if (!(await connectToStore())) throw new Error('storeState is "down"');
      return PLANS.map((plan) => ({
        id: PRODUCT_IDS[plan],
        displayPrice: `€${PRICES[plan]}`,
        price: PRICES[plan],
        currencyCode: "EUR",
      }));
    },
    async purchase(productId, accountId) {
      const type = (await connectToStore()) ? readBillingFlags().nextOutcome : "failed";
      if (type === "cancelled" || type === "failed") return { type };
      const receipt = createDevReceipt(productId, accountId);
      updateBillingFlags({ receipt, isPending: type === "pending", needsRestore: false });
      return { type, purchases: listPurchases() };
    },
    async restore() {
      if (!(await connectToStore())) return { type: "failed" };
      if (readBillingFlags().nextOutcome === "cancelled") return { type: "cancelled" };
      updateBillingFlags({ needsRestore: false });
      return { type: "restored", purchases: listPurchases() };
    },
    entitlement: async () => listPurchases(),
    subscribeToChanges: subscribeToBillingFlags,
  };
}
