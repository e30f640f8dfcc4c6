import { FREE_ENTITLEMENT, type Entitlement } from "@/domain/entitlement";
import type { Dependencies } from "../dependencies";
import type { Purchase } from "./purchaseStore";

function getAccessEnd(purchase: Purchase): number {
  return purchase.expiresAt ?? Number.MAX_SAFE_INTEGER;
}

/** The entitlement from the account's active purchase that lasts longest. */
export async function getEntitlement(
  { stores, getNowMs }: Dependencies,
  accountId: string,
): Promise<Entitlement> {
  const purchases = await stores.purchases.listPurchases(accountId);
  const [longestPurchase] = purchases
    .filter((purchase) => purchase.revokedAt === null && getAccessEnd(purchase) > getNowMs())
    .sort((left, right) => getAccessEnd(right) - getAccessEnd(left));
  if (!longestPurchase) return FREE_ENTITLEMENT;
  return { tier: "paid", tierSource: longestPurchase.plan, expiresAt: longestPurchase.expiresAt };
}
