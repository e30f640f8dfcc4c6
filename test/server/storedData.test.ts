import { beforeEach, expect, it } from "vitest";
import { seedLifetimePurchase } from "@/dev/server/seedAccount";
import { PRODUCT_IDS } from "@/domain/billing/plans";
import { MS_PER_DAY } from "@/domain/calendarDate";
import { withConnection } from "@/server/database/connection";
import { runMaintenance } from "@/server/operations/maintenance";
import { hashToken } from "@/server/tokens";
import { expectApiError } from "./support/assertions";
import { readAllTables, waitForBlockedQueries } from "./support/databaseInspection";
import { createEntryRecord, createSampleRecords, SAMPLE_ID } from "./support/recordFixtures";
import { generateEmail, startTestApi, TEST_PASSWORD, type TestApi } from "./support/testApi";

const PUSH_ID = "stored-push-id";

let api: TestApi;
let databaseUrl: string;
let user: Awaited<ReturnType<TestApi["signUp"]>>;

const listUsedTables = async () => Object.keys(await readAllTables(databaseUrl)).sort();
const readDatabaseText = async () => JSON.stringify(await readAllTables(databaseUrl));

beforeEach(async () => {
  api = await startTestApi("postgres");
  databaseUrl = api.databaseUrl!;
  user = await api.signUp(generateEmail("icloud.com"));
  await user.push(createSampleRecords());
  await user.request("PUT", "/v1/device-token", { pushId: PUSH_ID, platform: "ios" });
  await seedLifetimePurchase(api.dependencies.stores, user.account.id);
  await user.request("GET", "/v1/export");
  await api.signIn(user.email);
  await api.signInWithPlatform({ provider: "apple", email: user.email });
  await api.requestCode("password-reset", user.email);
  return api.close;
});

it("leaves nothing of a deleted account but the hash of its id", async () => {
  expect(await listUsedTables()).toEqual([
    "accounts",
    "challenges",
    "identities",
    "purchases",
    "rate_limits",
    "records",
    "sessions",
  ]);
  expect((await user.request("DELETE", "/v1/account")).statusCode).toBe(204);
  const { rate_limits: counters = [], ...otherTables } = await readAllTables(databaseUrl);
  expect(otherTables).toEqual({ deleted_accounts: [{ account_hash: hashToken(user.account.id) }] });
  // The remaining counters belong to the client's network, not to an account.
  expect(new Set(counters.map(({ rule }) => rule))).toEqual(
    new Set(["mailPerClient", "signInRequests"]),
  );
});

it("refuses the credentials of a deleted account", async () => {
  await user.request("DELETE", "/v1/account");
  expectApiError(await api.signIn(user.email), 401, "invalid_credentials");
});

it.each([
  { url: "/v1/sync/push", body: { records: [createEntryRecord()] }, statusCode: 401 },
  {
    url: "/v1/purchases",
    body: { store: "dev", productId: PRODUCT_IDS.monthly, token: `${SAMPLE_ID}:0` },
    statusCode: 503,
  },
])("stores nothing from $url in flight during the deletion", async ({ url, body, statusCode }) => {
  await withConnection(databaseUrl, async (client) => {
    // Pauses the deletion after it has locked the account.
    await client.query("begin; lock table identities");
    const deletion = user.request("DELETE", "/v1/account").then((response) => response.statusCode);
    await waitForBlockedQueries(databaseUrl, 1);
    const write = user.request("POST", url, body).then((response) => response.statusCode);
    await waitForBlockedQueries(databaseUrl, 2);
    await client.query("commit");
    expect([await deletion, await write]).toEqual([204, statusCode]);
  });
  expect(await listUsedTables()).toEqual(["deleted_accounts", "rate_limits"]);
});

it("deletes the device token with its session", async () => {
  expect(await readDatabaseText()).toContain(PUSH_ID);
  await user.request("POST", "/v1/auth/sign-out");
  expect(await readDatabaseText()).not.toContain(PUSH_ID);
});

it("stores no password, session token, code or client address in clear", async () => {
  const databaseText = await readDatabaseText();
  const code = api.mailbox.listMail(user.email)[0]?.code;
  for (const secret of [TEST_PASSWORD, user.token, `"${code}"`, "127.0.0.1"]) {
    expect(databaseText).not.toContain(secret);
  }
});

it("deletes rows in maintenance only once they have expired", async () => {
  await api.request("POST", "/v1/auth/nonce");
  const databaseText = await readDatabaseText();
  await runMaintenance(api.dependencies, api.server.log);
  expect(await readDatabaseText()).toBe(databaseText);

  api.clock.nowMs += 90 * MS_PER_DAY;
  await runMaintenance(api.dependencies, api.server.log);
  expect(await listUsedTables()).toEqual(["accounts", "identities", "purchases", "records"]);
});
