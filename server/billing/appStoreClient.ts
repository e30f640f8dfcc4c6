import {
  APIError,
  APIException,
  AutoRenewStatus,
  Environment,
  Status,
  type JWSTransactionDecodedPayload,
} from "@apple/app-store-server-library";
import { findPlan } from "@/domain/billing/plans";
import { ApiError } from "../http/apiError";
import { createUpstreamError } from "../http/upstreamError";
import {
  APP_STORE_ORIGINS,
  createAppStoreApi,
  type AppStoreApi,
  type AppStoreCredentials,
} from "./appStoreApi";
import { limitTestLifetime, type BillingClient, type FetchedPurchase } from "./billingClient";

/** App Review and TestFlight buy in the sandbox, whose transaction ids are separate. */
const SANDBOX_KEY_PREFIX = "sandbox:";

/** The state that a transaction alone shows, which is all there is to a lifetime purchase. */
function readTransaction(transaction: JWSTransactionDecodedPayload): FetchedPurchase {
  const plan = findPlan(transaction.productId);
  if (!plan) throw new ApiError("invalid_receipt");
  return {
    plan,
    status: transaction.revocationDate === undefined ? "active" : "ended",
    expiresAt: transaction.expiresDate ?? null,
    willRenew: false,
    buyerAccountId: transaction.appAccountToken,
  };
}

async function fetchLifetimePurchase(
  api: AppStoreApi,
  id: string,
  nowMs: number,
): Promise<FetchedPurchase> {
  const { signedTransactionInfo = "" } = await api.client.getTransactionInfo(id);
  const transaction = await api.verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  const purchase = readTransaction(transaction);
  if (purchase.plan !== "lifetime") throw new ApiError("invalid_receipt");
  return transaction.environment === Environment.SANDBOX
    ? limitTestLifetime(purchase, transaction.purchaseDate ?? 0, nowMs)
    : purchase;
}

async function fetchSubscription(api: AppStoreApi, id: string): Promise<FetchedPurchase> {
  const { data: groups = [] } = await api.client.getAllSubscriptionStatuses(id);
  const latest = groups
    .flatMap((group) => group.lastTransactions ?? [])
    .find((item) => item.originalTransactionId === id);
  if (!latest) throw new ApiError("invalid_receipt");

  const purchase = readTransaction(
    await api.verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo ?? ""),
  );
  const renewal = await api.verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo ?? "");
  const isInGracePeriod = latest.status === Status.BILLING_GRACE_PERIOD;
  const gracePeriodEnd = isInGracePeriod ? renewal.gracePeriodExpiresDate : undefined;
  return {
    ...purchase,
    status: latest.status === Status.ACTIVE || isInGracePeriod ? purchase.status : "ended",
    expiresAt: gracePeriodEnd ?? purchase.expiresAt,
    willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
  };
}

export function createAppStoreClient(
  credentials: AppStoreCredentials,
  getNowMs: () => number,
  origins = APP_STORE_ORIGINS,
): BillingClient {
  const productionApi = createAppStoreApi(credentials, Environment.PRODUCTION, origins.Production);
  const sandboxApi = createAppStoreApi(credentials, Environment.SANDBOX, origins.Sandbox);

  return {
    async readPurchaseKey(token) {
      const transaction = await Promise.any(
        [productionApi, sandboxApi].map(({ verifier }) =>
          verifier.verifyAndDecodeTransaction(token),
        ),
      ).catch(() => null);
      if (!transaction?.originalTransactionId) throw new ApiError("invalid_receipt");
      const prefix = transaction.environment === Environment.SANDBOX ? SANDBOX_KEY_PREFIX : "";
      return prefix + transaction.originalTransactionId;
    },

    async fetchPurchase({ purchaseKey, plan }) {
      const api = purchaseKey.startsWith(SANDBOX_KEY_PREFIX) ? sandboxApi : productionApi;
      const originalTransactionId = purchaseKey.replace(SANDBOX_KEY_PREFIX, "");
      try {
        return plan === "lifetime"
          ? await fetchLifetimePurchase(api, originalTransactionId, getNowMs())
          : await fetchSubscription(api, originalTransactionId);
      } catch (error) {
        if (!(error instanceof APIException)) throw error;
        if (error.apiError === APIError.TRANSACTION_ID_NOT_FOUND) return null;
        throw createUpstreamError("The App Store", error.httpStatusCode);
      }
    },

    getManageUrl: () => "https://apps.apple.com/account/subscriptions",
  };
}
