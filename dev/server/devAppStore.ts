import { milliseconds } from "date-fns/milliseconds";
import { z } from "zod";
import { idSchema } from "@/domain/ids";
import type { BillingClient } from "@/server/billing/billingClient";
import type { PurchaseStore } from "@/server/billing/purchaseStore";
import { ApiError } from "@/server/http/apiError";
import type { HttpServer } from "@/server/http/httpServer";

/** The stored-flag Billing's token: the buyer's account id and the time of purchase. */
const TOKEN_PATTERN = /^[\w-]{36}:\d{1,13}$/;
const PERIODS_MS = { monthly: milliseconds({ months: 1 }), yearly: milliseconds({ years: 1 }) };

const lapseRequestSchema = z.object({ accountId: idSchema });

export type DevAppStore = ReturnType<typeof createDevAppStore>;

/** The server side of the stored-flag Billing. A subscription renews until it is made to lapse. */
export function createDevAppStore(purchaseStore: PurchaseStore, getNowMs: () => number) {
  const lapsedKeys = new Set<string>();

  function getPeriodEnd(purchasedAt: number, periodMs: number): number {
    return purchasedAt + (Math.floor((getNowMs() - purchasedAt) / periodMs) + 1) * periodMs;
  }

  const client: BillingClient = {
    async readPurchaseKey(token) {
      if (!TOKEN_PATTERN.test(token)) throw new ApiError("invalid_receipt");
      return token;
    },
    async fetchPurchase({ purchaseKey, plan }) {
      const [buyerAccountId, purchasedAt] = purchaseKey.split(":");
      const isSubscription = plan !== "lifetime";
      return {
        plan,
        status: lapsedKeys.has(purchaseKey) ? "ended" : "active",
        expiresAt: isSubscription ? getPeriodEnd(Number(purchasedAt), PERIODS_MS[plan]) : null,
        willRenew: isSubscription,
        buyerAccountId,
      };
    },
    getManageUrl: () => "about:blank#manage-subscription",
  };

  async function lapsePurchases(accountId: string): Promise<void> {
    for (const purchase of await purchaseStore.listPurchases(accountId)) {
      lapsedKeys.add(purchase.purchaseKey);
      await purchaseStore.savePurchase({ ...purchase, status: "ended", nextCheckAt: null });
    }
  }

  return { client, lapsePurchases };
}

export function registerLapseRoute(server: HttpServer, appStore: DevAppStore): void {
  server.post("/dev/billing/lapse", { schema: { body: lapseRequestSchema } }, ({ body }) =>
    appStore.lapsePurchases(body.accountId),
  );
}
