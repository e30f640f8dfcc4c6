import type { Settings } from "../settings";
import type { AppStoreCredentials } from "./appStoreApi";
import { createAppStoreClient } from "./appStoreClient";
import type { BillingClient, BillingClients } from "./billingClient";
import { createPlayClient, type PlayCredentials } from "./playClient";

function getAppStoreCredentials({
  APP_STORE_BUNDLE_ID: bundleId,
  APP_STORE_APP_ID: appAppleId,
  APP_STORE_ISSUER_ID: issuerId,
  APP_STORE_KEY_ID: keyId,
  APP_STORE_PRIVATE_KEY: privateKey,
  APP_STORE_ROOT_CERTIFICATE: rootCertificate,
}: Settings): AppStoreCredentials | null {
  if (!bundleId || !appAppleId || !issuerId || !keyId || !privateKey || !rootCertificate)
    return null;
  return { bundleId, appAppleId, issuerId, keyId, privateKey, rootCertificate };
}

function getPlayCredentials({
  PLAY_PACKAGE_NAME: packageName,
  PLAY_CLIENT_EMAIL: email,
  PLAY_PRIVATE_KEY: privateKey,
}: Settings): PlayCredentials | null {
  return packageName && email && privateKey ? { packageName, email, privateKey } : null;
}

/** A client for each store that `settings` configures. Receipts from any other store are refused. */
export function createProductionBillingClients(settings: Settings): BillingClients {
  const appStore = getAppStoreCredentials(settings);
  const play = getPlayCredentials(settings);
  const clients = new Map<string, BillingClient>();
  if (appStore) clients.set("apple", createAppStoreClient(appStore, Date.now));
  if (play) clients.set("google", createPlayClient(play, Date.now));
  return clients;
}
