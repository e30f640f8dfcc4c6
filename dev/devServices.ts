import { createFoodCatalog } from "@/data/foodCatalog";
import type { SqlDriver } from "@/db/sqlDriver";
import { createOpenFoodFactsClient } from "@/services/products/openFoodFactsClient";
import type { ProductClient } from "@/services/products/productClient";
import type { Services } from "@/services/services";
import { openExpoSqlDriver } from "@/services/sqlite/expoSqlDriver";
import { showToast } from "@/stores/toastStore";
import { DEV_API_URL } from "./devApi";
import { createPanelAccountStore } from "./panel/panelSignIn";
import { browserConnectivity } from "./standIns/browserConnectivity";
import { browserFilePicker } from "./standIns/browserFilePicker";
import { browserFileSharer } from "./standIns/browserFileSharer";
import { openBrowserFoodDatabase } from "./standIns/browserFoodDatabase";
import { browserSessionStorage } from "./standIns/browserSessionStorage";
import { fixtureProductClient } from "./standIns/fixtureProductClient";
import { createLocalPlatformSignIn } from "./standIns/localPlatformSignIn";
import { createRecordingNotifier } from "./standIns/recordingNotifier";
import { createRecordingWidgetDisplay } from "./standIns/recordingWidgetDisplay";
import { createStoredFlagBilling } from "./standIns/storedFlagBilling";

async function openDevSqlDriver(): Promise<SqlDriver> {
  const driver = await openExpoSqlDriver();
  // expo-sqlite compiles its iOS and Android builds with this setting.
  await driver.executeScript("PRAGMA temp_store = MEMORY");
  await createPanelAccountStore(driver);
  return driver;
}

/** The real client at `PRODUCTS_URL` when that is set, otherwise the fixture client. */
function createDevProductClient(): ProductClient {
  const baseUrl = process.env.EXPO_PUBLIC_PRODUCTS_URL;
  if (!baseUrl) return fixtureProductClient;
  return createOpenFoodFactsClient({
    baseUrl,
    searchBaseUrl: baseUrl,
    headers: { "X-User-Agent": "Wheypoint/dev (development build)" },
  });
}

async function explainBrowserSettings(): Promise<void> {
  showToast({ tone: "error", message: "In a browser, change this from the address bar." });
}

export const devServices: Services = {
  apiUrl: DEV_API_URL,
  openSqlDriver: openDevSqlDriver,
  foodCatalog: createFoodCatalog(openBrowserFoodDatabase),
  sessionStorage: browserSessionStorage,
  connectivity: browserConnectivity,
  products: createDevProductClient(),
  billing: createStoredFlagBilling(),
  notifier: createRecordingNotifier(),
  widgetDisplay: createRecordingWidgetDisplay(),
  platformSignIn: createLocalPlatformSignIn(),
  filePicker: browserFilePicker,
  fileSharer: browserFileSharer,
  openSystemSettings: explainBrowserSettings,
};
