import type { AccountStore } from "@/db/accountStore";
import { listRecords } from "@/db/recordReads";
import { findLoggedProduct, findScannedProduct, saveScannedProduct } from "@/db/scannedProducts";
import { findFoodByBarcode, listBarcodeForms } from "@/domain/products/barcode";
import type { ProductLookup } from "@/domain/products/productReply";
import type { FoodTable } from "@/domain/search/foodTable";
import { PRODUCT_TIMEOUT_MS, type ProductClient } from "./productClient";

type BarcodeSources = {
  store: AccountStore;
  products: ProductClient;
  foodTable: Pick<FoodTable, "findByBarcode">;
  isOnline: boolean;
};

/** The product database may have a newer recipe than the table, which is worth only a short wait. */
const BUNDLED_PRODUCT_TIMEOUT_MS = 2000;

/** Tries each form of `barcode` within one timeout. */
async function fetchProduct(
  products: ProductClient,
  barcode: string,
  timeoutMs: number,
): Promise<ProductLookup> {
  const signal = AbortSignal.timeout(timeoutMs);
  let bestLookup: ProductLookup = { outcome: "notFound" };
  for (const barcodeForm of listBarcodeForms(barcode)) {
    const lookup = await products.lookUpProduct(barcodeForm, signal);
    if (lookup.outcome === "found") return lookup;
    if (bestLookup.outcome === "notFound") bestLookup = lookup;
  }
  return bestLookup;
}

async function findNewProduct(sources: BarcodeSources, barcode: string): Promise<ProductLookup> {
  const { products, foodTable, isOnline } = sources;
  const bundledProduct = (await foodTable.findByBarcode(barcode))?.food;
  if (!bundledProduct) {
    if (!isOnline) throw new Error(`Barcode ${barcode} is not stored locally`);
    return fetchProduct(products, barcode, PRODUCT_TIMEOUT_MS);
  }
  const lookup = isOnline
    ? await fetchProduct(products, barcode, BUNDLED_PRODUCT_TIMEOUT_MS).catch(() => null)
    : null;
  return lookup?.outcome === "found" ? lookup : { outcome: "found", food: bundledProduct };
}

/**
 * Asks the user's own foods, earlier scans and entries, the product database and the bundled table,
 * in that order. Rejects when only the database could know `barcode` and it cannot be reached.
 */
export async function resolveBarcode(
  barcode: string,
  sources: BarcodeSources,
): Promise<ProductLookup> {
  const { store } = sources;
  const customFood = findFoodByBarcode(await listRecords(store, "food"), barcode);
  if (customFood) return { outcome: "found", food: customFood };

  const knownProduct =
    (await findScannedProduct(store, barcode)) ?? (await findLoggedProduct(store, barcode));
  const lookup: ProductLookup = knownProduct
    ? { outcome: "found", food: knownProduct }
    : await findNewProduct(sources, barcode);
  if (lookup.outcome === "found") await saveScannedProduct(store, lookup.food);
  return lookup;
}
