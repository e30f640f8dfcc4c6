import { createOpenFoodFactsClient } from "@/services/products/openFoodFactsClient";
import type { ProductClient } from "@/services/products/productClient";
import { fixtureProductClient } from "./fixtureProductClient";

/** The real client at `PRODUCTS_URL` when that is set, otherwise the fixture client. */
export function createDevProductClient(): ProductClient {
  const baseUrl = process.env.EXPO_PUBLIC_PRODUCTS_URL;
  if (!baseUrl) return fixtureProductClient;
  return createOpenFoodFactsClient({
    baseUrl,
    searchBaseUrl: baseUrl,
    headers: { "X-User-Agent": "Wheypoint/dev (development build)" },
  });
}
