import { openSettings } from "expo-linking";
import { readBuildSettings } from "./buildSettings";
import { deviceConnectivity } from "./connectivity/deviceConnectivity";
import { deviceFileSharer } from "./files/deviceFileSharer";
import { createProductionProductClient } from "./products/productionProductClient";
import { createDeviceBilling } from "./billing/deviceBilling";
import { createDeviceNotifier } from "./notifier/deviceNotifier";
import { createDeviceWidgetDisplay } from "./widgets/deviceWidgetDisplay";
import { createDevicePlatformSignIn } from "./platformSignIn/devicePlatformSignIn";
import type { Services } from "./services";
import { secureSessionStorage } from "./session/secureSessionStorage";
import { openExpoSqlDriver } from "./sqlite/expoSqlDriver";

export function createProductionServices(): Services {
  const settings = readBuildSettings();
  return {
    apiUrl: settings.apiUrl,
    openSqlDriver: openExpoSqlDriver,
    sessionStorage: secureSessionStorage,
    connectivity: deviceConnectivity,
    products: createProductionProductClient(settings),
    billing: createDeviceBilling(),
    notifier: createDeviceNotifier(),
    widgetDisplay: createDeviceWidgetDisplay(),
    platformSignIn: createDevicePlatformSignIn(settings),
    fileSharer: deviceFileSharer,
    openSystemSettings: openSettings,
  };
}
