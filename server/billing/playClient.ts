import { PRODUCT_IDS } from "@/domain/billing/plans";
import { ApiError } from "../http/apiError";
import { createUpstreamError } from "../http/upstreamError";
import {
  STORE_REQUEST_TIMEOUT_MS,
  type BillingClient,
  type PurchaseReference,
} from "./billingClient";
import { createAccessTokenProvider, type ServiceAccount } from "./googleAccessTokens";
import { parseLifetimePurchase, parseSubscription } from "./playPurchases";

const PLAY_ENDPOINTS = {
  apiOrigin: "https://androidpublisher.googleapis.com",
  tokenUrl: "https://oauth2.googleapis.com/token",
};

export type PlayCredentials = ServiceAccount & { packageName: string };

export function createPlayClient(
  credentials: PlayCredentials,
  getNowMs: () => number,
  { apiOrigin, tokenUrl } = PLAY_ENDPOINTS,
): BillingClient {
  const { packageName } = credentials;
  const purchasesUrl = `${apiOrigin}/androidpublisher/v3/applications/${packageName}/purchases`;
  const getAccessToken = createAccessTokenProvider(credentials, tokenUrl, getNowMs);

  function getPurchaseUrl(collection: string, purchaseToken: string): string {
    return `${purchasesUrl}/${collection}/tokens/${encodeURIComponent(purchaseToken)}`;
  }

  async function sendRequest(url: string, init: Pick<RequestInit, "method" | "body"> = {}) {
    const authorization = `Bearer ${await getAccessToken()}`;
    const response = await fetch(url, {
      ...init,
      headers: { authorization, "content-type": "application/json" },
      signal: AbortSignal.timeout(STORE_REQUEST_TIMEOUT_MS),
    });
    return { isOk: response.ok, statusCode: response.status, body: await response.text() };
  }

  async function acknowledgePurchase({ purchaseKey, plan }: PurchaseReference): Promise<void> {
    const collection = `${plan === "lifetime" ? "products" : "subscriptions"}/${PRODUCT_IDS[plan]}`;
    const url = `${getPurchaseUrl(collection, purchaseKey)}:acknowledge`;
    const { isOk, statusCode } = await sendRequest(url, { method: "POST", body: "{}" });
    if (!isOk) throw createUpstreamError("Google Play", statusCode);
  }

  return {
    readPurchaseKey: async (token) => token,

    async fetchPurchase({ purchaseKey, plan }) {
      const isLifetime = plan === "lifetime";
      const collection = isLifetime ? `products/${PRODUCT_IDS.lifetime}` : "subscriptionsv2";
      const { isOk, statusCode, body } = await sendRequest(getPurchaseUrl(collection, purchaseKey));
      if (statusCode === 410) return null;
      // A wrong package name gives these too, so they refuse a receipt but end no stored purchase.
      if (statusCode === 400 || statusCode === 404) throw new ApiError("invalid_receipt");
      if (!isOk) throw createUpstreamError("Google Play", statusCode);

      const { isAcknowledged, ...purchase } = isLifetime
        ? parseLifetimePurchase(JSON.parse(body), getNowMs())
        : parseSubscription(JSON.parse(body), getNowMs());
      if (isAcknowledged || purchase.status !== "active") return purchase;
      return {
        ...purchase,
        acknowledge: () => acknowledgePurchase({ purchaseKey, plan: purchase.plan }),
      };
    },

    getManageUrl(plan) {
      const query = new URLSearchParams({ sku: PRODUCT_IDS[plan], package: packageName });
      return `https://play.google.com/store/account/subscriptions?${query}`;
    },
  };
}
