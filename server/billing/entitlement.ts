import type { FastifyBaseLogger } from "fastify";
import { FREE_ENTITLEMENT, type Entitlement } from "@/domain/entitlement";
import type { Dependencies } from "../dependencies";
import { isCheckDue, type Purchase } from "./purchaseStore";
import { recheckPurchases } from "./recheckPurchases";

function getAccessEnd(purchase: Purchase): number {
  return purchase.expiresAt ?? Number.MAX_SAFE_INTEGER;
}

async function listCheckedPurchases(
  dependencies: Dependencies,
  accountId: string,
  log: FastifyBaseLogger,
): Promise<Purchase[]> {
  const { stores, getNowMs } = dependencies;
  const purchases = await stores.purchases.listPurchases(accountId);
  const duePurchases = purchases.filter((purchase) => isCheckDue(purchase, getNowMs()));
  if (duePurchases.length === 0) return purchases;
  await recheckPurchases(dependencies, duePurchases, log);
  return stores.purchases.listPurchases(accountId);
}

/**
 * The entitlement from the account's active purchase that lasts longest. Only the store's answer
 * ends a purchase, never the clock, so an outage at renewal time downgrades nobody.
 */
export async function getEntitlement(
  dependencies: Dependencies,
  accountId: string,
  log: FastifyBaseLogger,
): Promise<Entitlement> {
  const activePurchases = (await listCheckedPurchases(dependencies, accountId, log))
    .filter((purchase) => purchase.status === "active")
    .sort((left, right) => getAccessEnd(right) - getAccessEnd(left));
  const [longestPurchase] = activePurchases;
  if (!longestPurchase) return FREE_ENTITLEMENT;

  // A lifetime owner may still have a subscription to cancel.
  const subscription = activePurchases.find(({ plan }) => plan !== "lifetime");
  const manageUrl =
    subscription &&
    dependencies.billingClients.get(subscription.store)?.getManageUrl(subscription.plan);

  const { plan, expiresAt, willRenew } = longestPurchase;
  return { tier: "paid", tierSource: plan, expiresAt, willRenew, manageUrl: manageUrl ?? null };
}
