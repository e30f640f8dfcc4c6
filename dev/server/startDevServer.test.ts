import { afterEach, beforeAll, expect, it } from "vitest";
import { fetchApi } from "@/test/server/support/httpClient";
import { TEST_PASSWORD } from "@/test/server/support/testApi";
import { startDevServer, type DevServer } from "./startDevServer";
import type { Switches } from "./switches";

const IN_MEMORY = { port: 0, databaseUrl: null, printMail: false };

let server: DevServer;

const setSwitches = (switches: Partial<Switches>) =>
  fetchApi("PUT", `${server.url}/dev/switches`, switches);
const postJson = async (path: string, body?: object) =>
  (await fetchApi("POST", server.url + path, body)).json();

beforeAll(async () => {
  server = await startDevServer(IN_MEMORY);
  return server.close;
});

afterEach(() => setSwitches({ delayMs: 0, offline: false, unauthorized: false }));

it("lists the code of a sign-up", async () => {
  const email = "new@example.test";
  const challenge = await postJson("/v1/auth/sign-up", { email, password: TEST_PASSWORD });
  const [{ code }] = await (await fetch(`${server.url}/dev/mail?to=${email}`)).json();
  expect(await postJson("/v1/auth/confirm", { ...challenge, code })).toMatchObject({
    account: { email },
  });
});

it("issues an identity token that signs in", async () => {
  const request = {
    provider: "apple",
    email: "sample@privaterelay.appleid.com",
    ...(await postJson("/v1/auth/nonce")),
  };
  const tokens = await postJson("/dev/identity-token", request);
  expect(await postJson("/v1/auth/platform", { ...request, ...tokens })).toMatchObject({
    account: { email: request.email },
  });
});

it("drops only /v1 connections while offline", async () => {
  await setSwitches({ offline: true });
  await expect(postJson("/v1/auth/nonce")).rejects.toThrow("fetch failed");
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});

it("answers 401 while unauthorized", async () => {
  await setSwitches({ unauthorized: true });
  expect(await postJson("/v1/auth/nonce")).toMatchObject({ code: "unauthorized" });
});

it("holds a reply for the delay", async () => {
  await setSwitches({ delayMs: 60_000 });
  const signal = AbortSignal.timeout(200);
  await expect(fetch(`${server.url}/v1/account`, { signal })).rejects.toMatchObject({
    name: "TimeoutError",
  });
});

it.each([
  ["http://localhost:8081", "http://localhost:8081"],
  ["https://example.test", null],
])("answers the origin %s with the CORS origin %s", async (origin, expected) => {
  const response = await fetch(`${server.url}/dev/mail`, { headers: { origin } });
  expect(response.headers.get("access-control-allow-origin")).toBe(expected);
});

it("says in one line what to do when PostgreSQL is unreachable", async () => {
  const stoppedServer = await startDevServer(IN_MEMORY);
  await stoppedServer.close();
  const databaseUrl = `postgres://${new URL(stoppedServer.url).host}/wheypoint_dev`;
  await expect(startDevServer({ port: 0, databaseUrl })).rejects.toThrow(
    /^Cannot use PostgreSQL .*ECONNREFUSED.*set DATABASE_URL.*$/,
  );
});
