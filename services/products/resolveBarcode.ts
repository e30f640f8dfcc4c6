import type { AccountStore } from "@/db/accountStore";
import { listRecords } from "@/db/recordReads";
import { findLoggedProduct, findScannedProduct, saveScannedProduct } from "@/db/scannedProducts";
import { findFoodByBarcode, listBarcodeForms } from "@/domain/products/barcode";
import type { ProductLookup } from "@/domain/products/productReply";
import { PRODUCT_TIMEOUT_MS, type ProductClient } from "./productClient";

type BarcodeSources = { store: AccountStore; products: ProductClient; isOnline: boolean };

/** Tries each form of `barcode` within one timeout. */
async function fetchProduct(products: ProductClient, barcode: string): Promise<ProductLookup> {
  const signal = AbortSignal.timeout(PRODUCT_TIMEOUT_MS);
  let bestLookup: ProductLookup = { outcome: "notFound" };
  for (const barcodeForm of listBarcodeForms(barcode)) {
    const lookup = await products.lookUpProduct(barcodeForm, signal);
    if (lookup.outcome === "found") return lookup;
    if (bestLookup.outcome === "notFound") bestLookup = lookup;
  }
  return bestLookup;
}

/**
 * Asks the user's own foods, then earlier scans and entries, then the product database. Rejects when the
 * database is needed and cannot be reached.
 */
export async function resolveBarcode(
  barcode: string,
  { store, products, isOnline }: BarcodeSources,
): Promise<ProductLookup> {
  const customFood = findFoodByBarcode(await listRecords(store, "food"), barcode);
  if (customFood) return { outcome: "found", food: customFood };

  const knownProduct =
    (await findScannedProduct(store, barcode)) ?? (await findLoggedProduct(store, barcode));
  if (!knownProduct && !isOnline) throw new Error(`Barcode ${barcode} is not stored locally`);

  const lookup: ProductLookup = knownProduct
    ? { outcome: "found", food: knownProduct }
    : await fetchProduct(products, barcode);
  if (lookup.outcome === "found") await saveScannedProduct(store, lookup.food);
  return lookup;
}
