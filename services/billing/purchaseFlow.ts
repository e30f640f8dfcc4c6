import type { PurchaseStatus, Receipt, ReceiptResponse } from "@/domain/billing/receipt";
import type { Entitlement } from "@/domain/entitlement";
import { describeApiError } from "../api/apiError";
import type { Billing, StorePurchase } from "./billing";

/** The server's verdict on one purchase. `unconfirmed` means that it has not given one yet. */
type Verdict = PurchaseStatus | "unconfirmed" | "otherAccount" | "refused";

/** With several purchases, the user is told the first of these that applies. */
const REPORTED_VERDICTS = ["active", "unconfirmed", "pending", "otherAccount", "refused"] as const;

const VERDICTS_BY_ERROR_CODE: Partial<Record<string, Verdict>> = {
  purchase_in_use: "otherAccount",
  invalid_receipt: "refused",
};

export type PurchaseOutcome =
  | (typeof REPORTED_VERDICTS)[number]
  // Pending, with no receipt for the server to follow.
  | "awaitingApproval"
  | "cancelled"
  | "failed"
  | "restoreCancelled"
  | "restoreFailed"
  | "nothingToRestore";

type PurchaseFlowOptions = {
  billing: Billing;
  accountId: string;
  submitReceipt(receipt: Receipt): Promise<ReceiptResponse>;
  saveEntitlement(entitlement: Entitlement): Promise<unknown>;
};

/**
 * Carries purchases from the store to the server. The store is the durable queue: it lists a
 * purchase until it is finished, and one is finished only after the server has recorded it.
 */
export function createPurchaseFlow(options: PurchaseFlowOptions) {
  const { billing, accountId, submitReceipt, saveEntitlement } = options;

  async function requestVerdict(receipt: Receipt): Promise<Verdict> {
    try {
      const { status, entitlement } = await submitReceipt(receipt);
      await saveEntitlement(entitlement);
      return status;
    } catch (error) {
      return VERDICTS_BY_ERROR_CODE[describeApiError(error).code] ?? "unconfirmed";
    }
  }

  async function confirmPurchases(purchases: StorePurchase[]): Promise<PurchaseOutcome | null> {
    const verdicts = new Set<Verdict>();
    // One at a time, so that the last entitlement saved is the newest.
    for (const purchase of purchases) {
      const verdict = await requestVerdict(purchase.receipt);
      verdicts.add(verdict);
      const isRecorded = verdict === "active" || verdict === "ended" || verdict === "otherAccount";
      // If this fails, the store lists the purchase again and the next run finishes it.
      if (isRecorded) await purchase.finish().catch(() => undefined);
    }
    return REPORTED_VERDICTS.find((verdict) => verdicts.has(verdict)) ?? null;
  }

  return {
    async buyProduct(productId: string): Promise<PurchaseOutcome> {
      const event = await billing.purchase(productId, accountId);
      if (event.type === "cancelled" || event.type === "failed") return event.type;
      const outcome = await confirmPurchases(event.purchases);
      if (event.type === "pending" && event.purchases.length === 0) return "awaitingApproval";
      if (event.type === "pending" && outcome !== "active") return "pending";
      return outcome ?? "failed";
    },

    async restorePurchases(): Promise<PurchaseOutcome> {
      const event = await billing.restore();
      if (event.type === "cancelled") return "restoreCancelled";
      if (event.type === "failed") return "restoreFailed";
      return (await confirmPurchases(event.purchases)) ?? "nothingToRestore";
    },

    /** Sends whatever the store holds, without a prompt. `null` if there is nothing to report. */
    syncPurchases: async () => confirmPurchases(await billing.entitlement()),
  };
}
