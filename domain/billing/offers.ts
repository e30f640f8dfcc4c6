import { PLAN_NAMES, PLANS, PRODUCT_IDS, type Plan } from "./plans";

const MONTHS_PER_YEAR = 12;

export type StoreProduct = {
  id: string;
  /** The price as the store formats it for the user's storefront. */
  displayPrice: string;
  /** In major units of `currencyCode`. */
  price: number;
  currencyCode: string;
};

/** A plan as the Paywall words it. */
export type Offer = {
  productId: string;
  title: string;
  displayPrice: string;
  /** Follows the price: "a year". */
  period: string;
  detail: string;
  badge: string | null;
  action: string;
  terms: string;
};

const PERIODS: Record<Plan, string> = { yearly: "a year", monthly: "a month", lifetime: "once" };

function describeDetail(plan: Plan, { price, currencyCode }: StoreProduct): string {
  if (plan === "lifetime") return "No subscription";
  if (plan === "monthly") return "Cancel any time";
  const currencyFormat = new Intl.NumberFormat("en", { style: "currency", currency: currencyCode });
  return `About ${currencyFormat.format(price / MONTHS_PER_YEAR)} a month`;
}

/** Rounds down, so that the saving is never overstated. */
function describeSaving(yearly: StoreProduct, monthly: StoreProduct | undefined): string | null {
  if (!monthly) return null;
  const percent = Math.floor(100 - (100 * yearly.price) / (MONTHS_PER_YEAR * monthly.price));
  return percent > 0 ? `Save ${percent}%` : null;
}

function describeTerms(plan: Plan, priceText: string, storeName: string): string {
  if (plan === "lifetime") return `One payment from your ${storeName} account. Nothing renews.`;
  return `Renews at ${priceText} unless you cancel in your ${storeName} account at least 24 hours before.`;
}

/** One offer for each plan that the store sells. */
export function listOffers(products: StoreProduct[], storeName: string): Offer[] {
  const findProduct = (plan: Plan) => products.find(({ id }) => id === PRODUCT_IDS[plan]);

  return PLANS.flatMap((plan) => {
    const product = findProduct(plan);
    if (!product) return [];
    const priceText = `${product.displayPrice} ${PERIODS[plan]}`;
    return {
      productId: product.id,
      title: PLAN_NAMES[plan],
      displayPrice: product.displayPrice,
      period: PERIODS[plan],
      detail: describeDetail(plan, product),
      badge: plan === "yearly" ? describeSaving(product, findProduct("monthly")) : null,
      action:
        plan === "lifetime" ? `Buy for ${product.displayPrice}` : `Subscribe for ${priceText}`,
      terms: describeTerms(plan, priceText, storeName),
    };
  });
}
