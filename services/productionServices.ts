import { openSettings } from "expo-linking";
import { createFoodCatalog } from "@/data/foodCatalog";
import { readBuildSettings } from "./buildSettings";
import { deviceConnectivity } from "./connectivity/deviceConnectivity";
import { deviceFilePicker } from "./files/deviceFilePicker";
import { deviceFileSharer } from "./files/deviceFileSharer";
import { createProductionProductClient } from "./products/productionProductClient";
import { createDeviceBilling } from "./billing/deviceBilling";
import { createDeviceNotifier } from "./notifier/deviceNotifier";
import { createDeviceWidgetDisplay } from "./widgets/deviceWidgetDisplay";
import { createDevicePlatformSignIn } from "./platformSignIn/devicePlatformSignIn";
import type { Services } from "./services";
import { secureSessionStorage } from "./session/secureSessionStorage";
import { openDeviceFoodDatabase } from "./sqlite/deviceFoodDatabase";
import { openExpoSqlDriver } from "./sqlite/expoSqlDriver";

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
