import { beforeEach, expect, it, onTestFinished } from "vitest";
import { withConnection } from "@/server/database/connection";
import { migrateDatabase } from "@/server/database/migrate";
import { createTestDatabase, type TestDatabase } from "../support/postgres";
import { queryDatabase, waitForBlockedQueries } from "./support/databaseInspection";
import { fetchApi } from "./support/httpClient";
import {
  createSignedInAccount,
  REQUIRED_SETTINGS,
  startProductionServer,
  withStores,
} from "./support/productionServer";
import { createEntryRecord } from "./support/recordFixtures";
import { startSmtpServer } from "./support/smtpServer";
import { TEST_PASSWORD } from "./support/testApi";

let database: TestDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
  return database.drop;
});

async function startServer(settings?: Record<string, string>) {
  const server = await startProductionServer(database.url, settings);
  onTestFinished(async () => {
    await server.stop("SIGKILL");
  });
  return server;
}

it("signs up with a code delivered over SMTP", async () => {
  const smtpServer = await startSmtpServer();
  onTestFinished(smtpServer.close);
  const { url } = await startServer({ SMTP_URL: smtpServer.url });
  const email = "o'neil+diary@example.test";

  const signUp = await fetchApi("POST", `${url}/v1/auth/sign-up`, {
    email,
    password: TEST_PASSWORD,
  });
  expect(smtpServer.deliveries).toMatchObject([
    {
      recipients: [email],
      mail: { from: { value: [{ name: "Wheypoint", address: REQUIRED_SETTINGS.MAIL_FROM }] } },
    },
  ]);
  const body = { ...(await signUp.json()), code: smtpServer.getLatestCode() };
  const confirmation = await fetchApi("POST", `${url}/v1/auth/confirm`, body);
  expect(await confirmation.json()).toMatchObject({ account: { email } });
});

it("exits with a message that names a missing setting", async () => {
  await expect(startServer({ SERVER_SECRET: "" })).rejects.toThrow(
    /code 1:.*SERVER_SECRET: Required/s,
  );
});

it("has no dev route and no seeded account", async () => {
  const { url } = await startServer();
  expect((await fetch(`${url}/dev/mail`)).status).toBe(404);
  expect(await queryDatabase(database.url, "select * from accounts")).toEqual([]);
});

it("applies each migration once when several connections migrate together", async () => {
  await Promise.all([1, 2, 3, 4].map(() => migrateDatabase(database.url)));
  const text = "select distinct count(*)::int from drizzle.__drizzle_migrations group by hash";
  expect(await queryDatabase(database.url, text)).toEqual([{ count: 1 }]);
});

it("shares rate limits between processes that start together", async () => {
  const servers = await Promise.all([1, 2].map(() => startServer({ SIGN_IN_REQUEST_LIMIT: "1" })));
  const responses = await Promise.all(
    servers.map(({ url }) => fetchApi("POST", `${url}/v1/auth/nonce`)),
  );
  expect(responses.map((response) => response.status).sort()).toEqual([200, 429]);
});

it("finishes a request in flight on SIGTERM, then exits with code 0", async () => {
  const server = await startServer();
  const { token } = await withStores(database.url, createSignedInAccount);
  await withConnection(database.url, async (client) => {
    await client.query("begin; select from accounts for update");
    const push = fetchApi(
      "POST",
      `${server.url}/v1/sync/push`,
      { records: [createEntryRecord()] },
      token,
    );
    await waitForBlockedQueries(database.url, 1);
    const exitCode = server.stop();
    await expect.poll(server.getOutput, { timeout: 20_000 }).toContain("Shutting down");
    await client.query("commit");

    expect(await (await push).json()).toMatchObject({ results: [{ status: "accepted" }] });
    expect(await exitCode).toBe(0);
  });
});

it("shuts down on a SIGTERM to `npm run server:start`", async () => {
  const npmScript = { command: "npm", args: ["run", "server:start"] };
  const server = await startProductionServer(database.url, {}, npmScript);
  await server.stop();
  expect(server.getOutput()).toContain("Shutting down");
});

it("survives a database outage without answering 401", async () => {
  const { url } = await startServer();
  const { headers } = await withStores(database.url, createSignedInAccount);
  expect((await fetch(`${url}/health`)).status).toBe(200);
  await database.drop();
  expect((await fetch(`${url}/health`)).status).toBe(503);
  expect((await fetch(`${url}/v1/account`, { headers })).status).toBe(500);
});
