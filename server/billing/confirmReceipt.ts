import type { FastifyBaseLogger } from "fastify";
import { findPlan } from "@/domain/billing/plans";
import type { PurchaseStatus, Receipt } from "@/domain/billing/receipt";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/apiError";
import type { BillingClients } from "./billingClient";
import { recordPurchase } from "./recordPurchase";

async function lookUpReceipt(billingClients: BillingClients, receipt: Receipt) {
  const client = billingClients.get(receipt.store);
  const plan = findPlan(receipt.productId);
  if (!client || !plan) throw new ApiError("invalid_receipt");

  const purchaseKey = await client.readPurchaseKey(receipt.token);
  const fetched = await client.fetchPurchase({ purchaseKey, plan });
  if (!fetched) throw new ApiError("invalid_receipt");
  return { purchaseKey, fetched };
}

/** Asks the store about `receipt` and records its answer. Idempotent. */
export async function confirmReceipt(
  dependencies: Dependencies,
  accountId: string,
  receipt: Receipt,
  log: FastifyBaseLogger,
): Promise<PurchaseStatus> {
  const { store } = receipt;
  const { purchaseKey, fetched } = await lookUpReceipt(dependencies.billingClients, receipt).catch(
    (error: unknown) => {
      if (error instanceof ApiError) throw error;
      log.error({ err: error, store }, "A receipt could not be checked");
      throw new ApiError("store_unavailable");
    },
  );

  const claim = { store, purchaseKey, accountId };
  const ownerId = await recordPurchase(dependencies, claim, fetched, log);
  // Not a 401: the deleted account may be the buyer's, and a retry then succeeds.
  if (ownerId === null) throw new ApiError("unavailable");
  if (ownerId !== accountId) throw new ApiError("purchase_in_use");
  return fetched.status;
}
