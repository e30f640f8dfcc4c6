import Constants from "expo-constants";
import { openSettings } from "expo-linking";
import { Platform } from "react-native";
import { createFoodCatalog } from "@/data/foodCatalog";
import { loadStoreBillingModule } from "@/modules/store-billing";
import type { Billing } from "./billing/billing";
import { createStoreBilling } from "./billing/storeBilling";
import { readBuildSettings, type BuildSettings } from "./buildSettings";
import { deviceConnectivity } from "./connectivity/deviceConnectivity";
import { deviceFilePicker } from "./files/deviceFilePicker";
import { deviceFileSharer } from "./files/deviceFileSharer";
import { createDeviceNotifier } from "./notifier/deviceNotifier";
import { createDevicePlatformSignIn } from "./platformSignIn/devicePlatformSignIn";
import { createOpenFoodFactsClient } from "./products/openFoodFactsClient";
import type { ProductClient } from "./products/productClient";
import type { Services } from "./services";
import { secureSessionStorage } from "./session/secureSessionStorage";
import { openDeviceFoodDatabase } from "./sqlite/deviceFoodDatabase";
import { openExpoSqlDriver } from "./sqlite/expoSqlDriver";
import { createDeviceWidgetDisplay } from "./widgets/deviceWidgetDisplay";

function createProductionProductClient({ contactEmail }: BuildSettings): ProductClient {
  return createOpenFoodFactsClient({
    baseUrl: "https://world.openfoodfacts.org",
    searchBaseUrl: "https://search.openfoodfacts.org",
    headers: { "User-Agent": `Wheypoint/${Constants.expoConfig?.version} (${contactEmail})` },
  });
}

function createDeviceBilling(): Billing {
  return createStoreBilling(loadStoreBillingModule(), Platform.OS === "ios" ? "apple" : "google");
}

export function createProductionServices(): Services {
  const settings = readBuildSettings();
  return {
    apiUrl: settings.apiUrl,
    openSqlDriver: openExpoSqlDriver,
    foodCatalog: createFoodCatalog(openDeviceFoodDatabase),
    sessionStorage: secureSessionStorage,
    connectivity: deviceConnectivity,
    products: createProductionProductClient(settings),
    billing: createDeviceBilling(),
    notifier: createDeviceNotifier(),
    widgetDisplay: createDeviceWidgetDisplay(),
    platformSignIn: createDevicePlatformSignIn(settings),
    filePicker: deviceFilePicker,
    fileSharer: deviceFileSharer,
    openSystemSettings: openSettings,
  };
}
