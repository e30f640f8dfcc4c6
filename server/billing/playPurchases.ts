import { z } from "zod";
import { findPlan, PRODUCT_IDS } from "@/domain/billing/plans";
import type { PurchaseStatus } from "@/domain/billing/receipt";
import { ApiError } from "../http/apiError";
import { limitTestLifetime, type FetchedPurchase } from "./billingClient";

type PlayPurchase = FetchedPurchase & { isAcknowledged: boolean };

// An unknown state fails to parse, which counts as no answer and so downgrades nobody.
const subscriptionStateSchema = z.enum([
  "SUBSCRIPTION_STATE_PENDING",
  "SUBSCRIPTION_STATE_ACTIVE",
  "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
  "SUBSCRIPTION_STATE_CANCELED",
  "SUBSCRIPTION_STATE_PAUSED",
  "SUBSCRIPTION_STATE_ON_HOLD",
  "SUBSCRIPTION_STATE_EXPIRED",
  "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED",
]);

const subscriptionSchema = z.object({
  subscriptionState: subscriptionStateSchema,
  acknowledgementState: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.iso.datetime({ offset: true }).transform(Date.parse).optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

const productPurchaseSchema = z.object({
  purchaseState: z.literal([0, 1, 2]),
  /** Absent from an ordinary purchase. */
  purchaseType: z.number().optional(),
  purchaseTimeMillis: z.coerce.number().default(0),
  acknowledgementState: z.number().optional(),
  productId: z.string().optional(),
  obfuscatedExternalAccountId: z.string().optional(),
});

const TEST_PURCHASE_TYPE = 0;
const STATUS_BY_PURCHASE_STATE = { 0: "active", 1: "ended", 2: "pending" } as const;

function getSubscriptionStatus(
  state: z.infer<typeof subscriptionStateSchema>,
  hasTimeLeft: boolean,
): PurchaseStatus {
  switch (state) {
    case "SUBSCRIPTION_STATE_PENDING":
      return "pending";
    case "SUBSCRIPTION_STATE_ACTIVE":
    case "SUBSCRIPTION_STATE_IN_GRACE_PERIOD":
      return "active";
    case "SUBSCRIPTION_STATE_CANCELED":
      return hasTimeLeft ? "active" : "ended";
    default:
      return "ended";
  }
}

/** Reads a `SubscriptionPurchaseV2` resource. */
export function parseSubscription(resource: unknown, nowMs: number): PlayPurchase {
  const subscription = subscriptionSchema.parse(resource);
  const [lineItem] = subscription.lineItems;
  const plan = findPlan(lineItem?.productId);
  if (!lineItem || !plan) throw new ApiError("invalid_receipt");

  const expiresAt = lineItem.expiryTime ?? null;
  const hasTimeLeft = expiresAt !== null && expiresAt > nowMs;
  return {
    plan,
    status: getSubscriptionStatus(subscription.subscriptionState, hasTimeLeft),
    expiresAt,
    willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
    buyerAccountId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    isAcknowledged: subscription.acknowledgementState === "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
  };
}

/** Reads a `ProductPurchase` resource, which may omit its `productId`. */
export function parseLifetimePurchase(resource: unknown, nowMs: number): PlayPurchase {
  const { productId, ...purchase } = productPurchaseSchema.parse(resource);
  if (productId && productId !== PRODUCT_IDS.lifetime) throw new ApiError("invalid_receipt");
  const lifetime: PlayPurchase = {
    plan: "lifetime",
    status: STATUS_BY_PURCHASE_STATE[purchase.purchaseState],
    expiresAt: null,
    willRenew: false,
    buyerAccountId: purchase.obfuscatedExternalAccountId,
    isAcknowledged: purchase.acknowledgementState === 1,
  };
  return purchase.purchaseType === TEST_PURCHASE_TYPE
    ? limitTestLifetime(lifetime, purchase.purchaseTimeMillis, nowMs)
    : lifetime;
}
