import { PRODUCT_IDS } from "@/domain/billing/plans";
import type { NativePurchase, StoreBillingModule } from "@/modules/store-billing";
import type { Billing, BillingEvent, StorePurchase } from "./billing";

const STORE_NAMES = { apple: "App Store", google: "Google Play" };
const SUBSCRIPTION_IDS = [PRODUCT_IDS.monthly, PRODUCT_IDS.yearly];
const FAILED_EVENT: BillingEvent = { type: "failed" };

export function createStoreBilling(
  nativeModule: StoreBillingModule,
  store: keyof typeof STORE_NAMES,
): Billing {
  function toStorePurchase({ id, productId, token }: NativePurchase): StorePurchase {
    return { receipt: { store, productId, token }, finish: () => nativeModule.finishPurchase(id) };
  }

  async function listPurchases(): Promise<StorePurchase[]> {
    // StoreKit lists a new purchase both as unfinished and as a current entitlement.
    const purchases = await nativeModule.getPurchases();
    const purchasesById = new Map(purchases.map((purchase) => [purchase.id, purchase]));
    return [...purchasesById.values()].map(toStorePurchase);
  }

  async function purchaseProduct(productId: string, accountId: string): Promise<BillingEvent> {
    const isSubscription = SUBSCRIPTION_IDS.includes(productId);
    const { status, purchases } = await nativeModule.purchase(productId, isSubscription, accountId);
    if (status === "cancelled") return { type: "cancelled" };
    if (status === "alreadyOwned") return { type: "restored", purchases: await listPurchases() };
    return { type: status, purchases: purchases.map(toStorePurchase) };
  }

  async function restorePurchases(): Promise<BillingEvent> {
    if (!(await nativeModule.syncPurchases())) return { type: "cancelled" };
    return { type: "restored", purchases: await listPurchases() };
  }

  return {
    storeName: STORE_NAMES[store],
    async products() {
      const productLists = await Promise.all([
        nativeModule.getProducts(SUBSCRIPTION_IDS, true),
        nativeModule.getProducts([PRODUCT_IDS.lifetime], false),
      ]);
      return productLists.flat();
    },
    purchase: (id, accountId) => purchaseProduct(id, accountId).catch(() => FAILED_EVENT),
    restore: () => restorePurchases().catch(() => FAILED_EVENT),
    entitlement: listPurchases,
    subscribeToChanges(listener) {
      const subscription = nativeModule.addListener("onPurchasesChanged", listener);
      return () => subscription.remove();
    },
  };
}
