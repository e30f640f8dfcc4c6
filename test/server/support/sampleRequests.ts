import { createDevReceipt } from "@/dev/standIns/storedFlagBilling";
import { PRODUCT_IDS } from "@/domain/billing/plans";
import { createSampleRecords, getRecordUrl, SAMPLE_ID } from "./recordFixtures";
import { TEST_PASSWORD, type Route } from "./testApi";

const LOGIN = { email: "sample@example.test", password: TEST_PASSWORD };
const CHALLENGE = { challengeId: SAMPLE_ID, code: "123456" };

/** Add each new route that takes a body: the isolation test fails on a 400 reply. */
const BODIES: Record<string, object> = {
  "POST /v1/auth/sign-up": LOGIN,
  "POST /v1/auth/sign-in": LOGIN,
  "POST /v1/auth/code": { email: LOGIN.email },
  "POST /v1/auth/account-status": { accountId: SAMPLE_ID },
  "POST /v1/auth/confirm": CHALLENGE,
  "POST /v1/auth/password-reset": { email: LOGIN.email },
  "POST /v1/auth/password-reset/confirm": { ...CHALLENGE, password: TEST_PASSWORD },
  "POST /v1/auth/platform": {
    provider: "apple",
    nonce: "nonce",
    identityToken: "a.b.c",
    authorizationCode: "code",
  },
  "PUT /v1/account/password": { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD },
  "PUT /v1/device-token": { pushId: "sample-push-id", platform: "ios" },
  "POST /v1/purchases": createDevReceipt(PRODUCT_IDS.lifetime, SAMPLE_ID),
  "POST /v1/sync/push": { records: createSampleRecords() },
};

/** A well-formed request to `route`. */
export function createSampleRequest({ method, url }: Route): { url: string; body?: object } {
  const record = createSampleRecords().find(
    (sample) => getRecordUrl(sample) === url.replace(":id", sample.id),
  );
  if (!record) return { url, body: BODIES[`${method} ${url}`] };
  return { url: getRecordUrl(record), body: method === "PUT" ? record : undefined };
}
