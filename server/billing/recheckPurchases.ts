import type { FastifyBaseLogger } from "fastify";
import type { Dependencies } from "../dependencies";
import { RETRY_DELAY_MS } from "./checkSchedule";
import type { Purchase } from "./purchaseStore";
import { recordPurchase } from "./recordPurchase";

const CONCURRENT_CHECK_COUNT = 8;

const REMOVED_PURCHASE = {
  status: "ended",
  expiresAt: null,
  willRenew: false,
  buyerAccountId: undefined,
} as const;

async function recheckPurchase(
  dependencies: Dependencies,
  purchase: Purchase,
  log: FastifyBaseLogger,
): Promise<void> {
  const { stores, billingClients, getNowMs } = dependencies;
  const nowMs = getNowMs();
  // The claim keeps other processes off this purchase, and is the retry time if the check fails.
  if (!(await stores.purchases.claimCheck(purchase, nowMs, nowMs + RETRY_DELAY_MS))) return;

  try {
    const client = billingClients.get(purchase.store);
    if (!client) throw new Error(`The store "${purchase.store}" is not configured`);
    const fetched = await client.fetchPurchase(purchase);
    const state = fetched ?? { ...REMOVED_PURCHASE, plan: purchase.plan };
    await recordPurchase(dependencies, purchase, state, log);
  } catch (error) {
    log.error({ err: error, store: purchase.store }, "A purchase could not be rechecked");
  }
}

/** A purchase keeps its state if the store gives no answer about it. */
export async function recheckPurchases(
  dependencies: Dependencies,
  purchases: Purchase[],
  log: FastifyBaseLogger,
): Promise<void> {
  await Promise.all(purchases.map((purchase) => recheckPurchase(dependencies, purchase, log)));
}

/** Rechecks every purchase that is due at the time of the call. */
export async function recheckDuePurchases(
  dependencies: Dependencies,
  log: FastifyBaseLogger,
): Promise<void> {
  const startedAt = dependencies.getNowMs();
  let batch: Purchase[];
  do {
    batch = await dependencies.stores.purchases.listDuePurchases(startedAt, CONCURRENT_CHECK_COUNT);
    await recheckPurchases(dependencies, batch, log);
  } while (batch.length === CONCURRENT_CHECK_COUNT);
}
