import { z } from "zod";
import { PLANS } from "./billing/plans";
import { MS_PER_DAY } from "./calendarDate";

export const entitlementSchema = z.object({
  tier: z.enum(["free", "paid"]),
  tierSource: z.enum(["none", ...PLANS]),
  /** Epoch milliseconds at which the paid period ends; `null` for free and lifetime. */
  expiresAt: z.int().nullable(),
  willRenew: z.boolean(),
  /** The subscription's page in the store that sold it; `null` without a subscription. */
  manageUrl: z.url().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type Tier = Entitlement["tier"];

/** The server's last answer, and the epoch milliseconds at which the device received it. */
export type CachedEntitlement = { entitlement: Entitlement; checkedAt: number };

export const FREE_ENTITLEMENT: Entitlement = {
  tier: "free",
  tierSource: "none",
  expiresAt: null,
  willRenew: false,
  manageUrl: null,
};

const OFFLINE_CACHE_MS = 7 * MS_PER_DAY;

/**
 * A cached answer holds for 7 days, also past `expiresAt`: a renewal cannot be seen offline.
 * The limit applies in both directions, so an answer cached on a fast clock does not hold for years.
 */
export function resolveEntitlement(cached: CachedEntitlement | null, nowMs: number): Entitlement {
  if (!cached || Math.abs(nowMs - cached.checkedAt) > OFFLINE_CACHE_MS) return FREE_ENTITLEMENT;
  return cached.entitlement;
}
