import type { FastifyBaseLogger } from "fastify";
import { idSchema } from "@/domain/ids";
import type { Dependencies } from "../dependencies";
import type { FetchedPurchase } from "./billingClient";
import { getNextCheckTime } from "./checkSchedule";
import type { Purchase } from "./purchaseStore";

/**
 * Saves a store's answer, acknowledges the purchase and returns the id of its owner. That is the
 * account that paid or, if it is unknown or deleted, the first account to claim the purchase.
 * Does nothing and returns `null` if that account is deleted meanwhile.
 */
export async function recordPurchase(
  { stores, getNowMs }: Dependencies,
  claim: Pick<Purchase, "store" | "purchaseKey" | "accountId">,
  fetched: FetchedPurchase,
  log: FastifyBaseLogger,
): Promise<string | null> {
  const { buyerAccountId, acknowledge, ...state } = fetched;
  const buyerId = idSchema.safeParse(buyerAccountId).data;
  const buyer = buyerId ? await stores.accounts.findById(buyerId) : undefined;

  const ownerId = await stores.purchases.savePurchase(
    {
      ...claim,
      ...state,
      accountId: buyer?.id ?? claim.accountId,
      nextCheckAt: getNextCheckTime(fetched, getNowMs()),
    },
    // Apple keeps the purchase key when a lapsed subscriber pays again from another account.
    { replacesOwner: buyer !== undefined },
  );
  if (ownerId === null) return null;

  await acknowledge?.().catch((error: unknown) =>
    log.error({ err: error, store: claim.store }, "A purchase could not be acknowledged"),
  );
  return ownerId;
}
