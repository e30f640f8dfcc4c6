import { expect, it, vi } from "vitest";
import { PRODUCT_IDS } from "@/domain/billing/plans";
import type { StoreBillingModule } from "@/modules/store-billing";
import { createStoreBilling } from "./storeBilling";

it("lists all three plans from a store that separates the product types", async () => {
  const getProducts = vi.fn(async (productIds: string[], isSubscription: boolean) =>
    productIds
      .filter((id) => (id !== PRODUCT_IDS.lifetime) === isSubscription)
      .map((id) => ({ id })),
  );
  const billing = createStoreBilling({ getProducts } as unknown as StoreBillingModule, "google");
  const productIds = (await billing.products()).map(({ id }) => id);
  expect(productIds.sort()).toEqual(Object.values(PRODUCT_IDS).sort());
});
