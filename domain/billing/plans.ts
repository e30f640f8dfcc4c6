/** In the order that the Paywall lists them. */
export const PLANS = ["yearly", "monthly", "lifetime"] as const;

export type Plan = (typeof PLANS)[number];

/** The same in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<Plan, string> = {
  yearly: "app.wheypoint.pro.yearly",
  monthly: "app.wheypoint.pro.monthly",
  lifetime: "app.wheypoint.pro.lifetime",
};

export const PLAN_NAMES: Record<Plan, string> = {
  yearly: "Yearly",
  monthly: "Monthly",
  lifetime: "Lifetime",
};

export function findPlan(productId: string | undefined): Plan | undefined {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}
