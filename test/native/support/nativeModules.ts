import { randomUUID } from "node:crypto";
import { NativeModule } from "expo-modules-core";
import { URL_SCHEME } from "@/domain/deepLinks";
import { notificationModules } from "./notificationModules";
import { DEFAULT_KEYCHAIN_SERVICE, phone } from "./phone";
import { sqliteModule } from "./sqliteModule";

const GRANTED = { status: "granted", granted: true, canAskAgain: true };

function assertKeyUsable(keychainService: string, operation: "read" | "write"): void {
  if (phone.isKeyBroken(keychainService, operation))
    throw new Error(`Cannot ${operation} with the key of ${keychainService}`);
}

const MODULE_MEMBERS = {
  ...notificationModules,
  ExpoSQLite: sqliteModule,
  ExponentConstants: {
    executionEnvironment: "bare",
    manifest: {
      scheme: URL_SCHEME,
      version: "1.0.0",
      extra: {
        apiUrl: "https://api.wheypoint.invalid",
        contactEmail: "contact@wheypoint.invalid",
        googleWebClientId: "client-id",
      },
    },
  },
  ExpoAsset: {
    async downloadAsync(_url: string, hash: string) {
      const { File, Paths } = jest.requireActual("expo-file-system");
      const file = new File(Paths.cache, `ExponentAsset-${hash}`);
      file.create({ overwrite: true });
      return file.uri;
    },
  },
  ExpoCamera: {
    getCameraPermissionsAsync: async () => GRANTED,
    requestCameraPermissionsAsync: async () => GRANTED,
  },
  ExpoCrypto: { randomUUID },
  ExpoLinking: { getLinkingURL: () => phone.launchUrl },
  ExpoLocalization: {
    getCalendars: () => [{ timeZone: phone.timeZone }],
    getLocales: () => [{ languageTag: "en-IN", languageCode: "en", measurementSystem: "metric" }],
  },
  ExpoNetwork: { getNetworkStateAsync: async () => ({ isConnected: phone.isConnected }) },
  ExpoSecureStore: {
    async getValueWithKeyAsync(key: string, { keychainService = DEFAULT_KEYCHAIN_SERVICE }) {
      assertKeyUsable(keychainService, "read");
      return phone.keychain.get(`${keychainService}-${key}`) ?? null;
    },
    async setValueWithKeyAsync(
      value: string,
      key: string,
      { keychainService = DEFAULT_KEYCHAIN_SERVICE },
    ) {
      assertKeyUsable(keychainService, "write");
      phone.keychain.set(`${keychainService}-${key}`, value);
    },
    async deleteValueWithKeyAsync(key: string, { keychainService = DEFAULT_KEYCHAIN_SERVICE }) {
      phone.keychain.delete(`${keychainService}-${key}`);
    },
  },
  ExpoSharing: {
    shareAsync: async (uri: string, options: object) => phone.sharedFiles.push({ uri, ...options }),
  },
  Widgets: {
    updateWidgets: async (json: string) => void (phone.widgetSnapshot = JSON.parse(json)),
    clearWidgets: async () => void (phone.widgetSnapshot = null),
    showLiveActivity: async (json: string) => void (phone.liveActivitySnapshot = JSON.parse(json)),
    endLiveActivity: async () => void (phone.liveActivitySnapshot = null),
    isLiveActivityAllowed: async () =>
      process.env.EXPO_OS === "ios" || phone.notificationStatus === "granted",
  },
  StoreBilling: {
    getProducts: async (productIds: string[]) =>
      productIds.map((id) => ({ id, displayPrice: "€24.00", price: 24, currencyCode: "EUR" })),
    getPurchases: async () => [],
    purchase: async (productId: string) => ({
      status: "purchased",
      purchases: [{ id: "purchase-1", productId, token: "store-token" }],
    }),
    finishPurchase: async (id: string) => void phone.finishedPurchaseIds.push(id),
  },
};

/** The native modules that read or change `phone`. jest-expo's inert mocks cover the others. */
export const nativeModules = Object.fromEntries(
  Object.entries(MODULE_MEMBERS).map(([name, members]) => [
    name,
    Object.assign(new NativeModule(), { __expo_module_name__: name }, members),
  ]),
);
