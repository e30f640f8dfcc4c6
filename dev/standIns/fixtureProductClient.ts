import { create } from "zustand";
import { parseProductReply, parseSearchReply } from "@/domain/products/productReply";
import { filterByName } from "@/domain/nameFilter";
import type { ProductClient } from "@/services/products/productClient";
import { PRODUCT_FIXTURES } from "./productFixtures";

export const useProductSwitches = create(() => ({ delayMs: 0, isFailing: false }));

async function applySwitches(signal: AbortSignal): Promise<void> {
  const { delayMs, isFailing } = useProductSwitches.getState();
  await new Promise((resolve, reject) => {
    setTimeout(resolve, delayMs);
    signal.addEventListener("abort", () => reject(signal.reason));
  });
  if (isFailing) throw new Error("The fixture product client is switched to fail");
}

const products = Object.values(PRODUCT_FIXTURES);

/** Answers from `PRODUCT_FIXTURES`, through the real client's parser. */
export const fixtureProductClient: ProductClient = {
  async lookUpProduct(barcode, signal) {
    await applySwitches(signal);
    const product = products.find(({ code }) => code === barcode);
    return parseProductReply(product ? { status: 1, product } : { status: 0 }, barcode);
  },

  async searchProducts(terms, signal) {
    await applySwitches(signal);
    return filterByName(parseSearchReply({ products }), terms);
  },
};
