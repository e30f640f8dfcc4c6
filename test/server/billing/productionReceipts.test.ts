import { generateKeyPairSync, type KeyObject } from "node:crypto";
import { beforeAll, beforeEach, expect, it, vi } from "vitest";
import { createDevReceipt } from "@/dev/standIns/storedFlagBilling";
import { PRODUCT_IDS } from "@/domain/billing/plans";
import { createProductionBillingClients } from "@/server/billing/productionBillingClients";
import { parseSettings } from "@/server/settings";
import { expectApiError } from "../support/assertions";
import { REQUIRED_SETTINGS } from "../support/productionServer";
import { startTestApi, type TestUser } from "../support/testApi";
import { createAppleSigner } from "./appleSigner";
import { APP_ID } from "./mockStore";

const appleSigner = createAppleSigner();

function exportPem({ privateKey }: { privateKey: KeyObject }): string {
  return privateKey.export({ type: "pkcs8", format: "pem" }).toString();
}

const SETTINGS = {
  ...REQUIRED_SETTINGS,
  DATABASE_URL: "postgres://localhost/unused",
  APP_STORE_BUNDLE_ID: APP_ID,
  APP_STORE_APP_ID: "1234567890",
  APP_STORE_ISSUER_ID: "issuer",
  APP_STORE_KEY_ID: "KEY",
  APP_STORE_PRIVATE_KEY: exportPem(generateKeyPairSync("ec", { namedCurve: "P-256" })),
  APP_STORE_ROOT_CERTIFICATE: appleSigner.rootCertificate.toString(),
  PLAY_PACKAGE_NAME: APP_ID,
  PLAY_CLIENT_EMAIL: "billing@example.test",
  PLAY_PRIVATE_KEY: exportPem(generateKeyPairSync("rsa", { modulusLength: 2048 })),
};

// These clients address the real stores, so no request may leave the process.
const fetchStub = vi.fn(async (_url: string) => new Response(null, { status: 503 }));
vi.stubGlobal("fetch", fetchStub);

let user: TestUser;

async function submitAppleReceipt(fields: object, { signPayload } = appleSigner) {
  const productId = PRODUCT_IDS.lifetime;
  const transaction = { originalTransactionId: "7", bundleId: APP_ID, environment: "Production" };
  const token = await signPayload({ ...transaction, productId, ...fields });
  return user.request("POST", "/v1/purchases", { store: "apple", productId, token });
}

beforeAll(async () => {
  const api = await startTestApi("memory");
  api.dependencies.billingClients = createProductionBillingClients(parseSettings(SETTINGS));
  user = await api.signUp();
  return api.close;
});

beforeEach(() => {
  fetchStub.mockClear();
});

it.each(["dev", "apple"])(
  "refuses the stand-in's receipt under the store name %s",
  async (store) => {
    const receipt = { ...createDevReceipt(PRODUCT_IDS.lifetime, user.account.id), store };
    expectApiError(await user.request("POST", "/v1/purchases", receipt), 400, "invalid_receipt");
  },
);

it.each([{ environment: "Xcode" }, { environment: "LocalTesting" }, { bundleId: "app.other" }])(
  "refuses a transaction with %j",
  async (fields) => {
    expectApiError(await submitAppleReceipt(fields), 400, "invalid_receipt");
  },
);

it("refuses a transaction signed under another root certificate", async () => {
  expectApiError(await submitAppleReceipt({}, createAppleSigner()), 400, "invalid_receipt");
});

it.each([
  ["Production", "https://api.storekit.apple.com"],
  ["Sandbox", "https://api.storekit-sandbox.apple.com"],
])("grants nothing for a valid %s signature until %s confirms it", async (environment, origin) => {
  expectApiError(await submitAppleReceipt({ environment }), 503, "store_unavailable");
  expect(fetchStub.mock.calls.map(([url]) => url)).toEqual([`${origin}/inApps/v1/transactions/7?`]);
});

it.each([
  ["APP_STORE_ISSUER_ID", ""],
  ["APP_STORE_ROOT_CERTIFICATE", "not a certificate"],
  ["PLAY_PACKAGE_NAME", ""],
  ["PLAY_PRIVATE_KEY", SETTINGS.APP_STORE_PRIVATE_KEY],
])("does not start with a missing or invalid %s", (name, value) => {
  expect(() => parseSettings({ ...SETTINGS, [name]: value })).toThrow(name);
});
