import type { KeyObject, X509Certificate } from "node:crypto";
import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
} from "@apple/app-store-server-library";
import { STORE_REQUEST_TIMEOUT_MS } from "./billingClient";

/** The library skips signature checks for Xcode and LocalTesting, so those must never be added. */
export const APP_STORE_ORIGINS = {
  [Environment.PRODUCTION]: "https://api.storekit.apple.com",
  [Environment.SANDBOX]: "https://api.storekit-sandbox.apple.com",
};

export type AppStoreCredentials = {
  bundleId: string;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  rootCertificate: X509Certificate;
};

export type AppStoreApi = { client: AppStoreServerAPIClient; verifier: SignedDataVerifier };

type LibraryResponse = Awaited<ReturnType<AppStoreServerAPIClient["makeFetchRequest"]>>;

export function createAppStoreApi(
  { bundleId, appAppleId, issuerId, keyId, privateKey, rootCertificate }: AppStoreCredentials,
  environment: keyof typeof APP_STORE_ORIGINS,
  origin: string,
): AppStoreApi {
  /** The library's own transport has no timeout. */
  class ClientWithTimeout extends AppStoreServerAPIClient {
    protected override async makeFetchRequest(
      path: string,
      query: URLSearchParams,
      method: string,
      body: string | Buffer | undefined,
      headers: Record<string, string>,
    ) {
      const response = await fetch(`${origin}${path}?${query}`, {
        method,
        headers,
        body: body?.toString(),
        signal: AbortSignal.timeout(STORE_REQUEST_TIMEOUT_MS),
      });
      // The library is typed for node-fetch, and reads only `ok`, `status` and `json()`.
      return response as unknown as LibraryResponse;
    }
  }

  const signingKey = privateKey.export({ type: "pkcs8", format: "pem" }).toString();
  // No OCSP request: every purchase is confirmed with Apple's API over TLS.
  const enableOnlineChecks = false;
  return {
    client: new ClientWithTimeout(signingKey, keyId, issuerId, bundleId, environment),
    verifier: new SignedDataVerifier(
      [rootCertificate.raw],
      enableOnlineChecks,
      environment,
      bundleId,
      appAppleId,
    ),
  };
}
