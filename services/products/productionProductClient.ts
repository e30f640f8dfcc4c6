import Constants from "expo-constants";
import type { BuildSettings } from "../buildSettings";
import { createOpenFoodFactsClient } from "./openFoodFactsClient";
import type { ProductClient } from "./productClient";

export function createProductionProductClient({ contactEmail }: BuildSettings): ProductClient {
  return createOpenFoodFactsClient({
    baseUrl: "https://world.openfoodfacts.org",
    searchBaseUrl: "https://search.openfoodfacts.org",
    headers: { "User-Agent": `Wheypoint/${Constants.expoConfig?.version} (${contactEmail})` },
  });
}
