import { request as createHttpRequest } from "node:http";
import { setImmediate } from "node:timers/promises";
import { beforeEach, expect, it } from "vitest";
import { MAX_PUSH_BYTES } from "@/domain/sync/protocol";
import { startTestApi, type TestApi, type TestUser } from "./support/testApi";

let api: TestApi;
let user: TestUser;
let origin: string;

const getAccountStatus = async () => (await user.request("GET", "/v1/account")).statusCode;

/** Starts a push whose body never arrives, and waits until the server has authenticated it. */
async function startUnfinishedPush(byteCount = 100) {
  const bodyRead = new Promise((resolve) =>
    api.server.server.once("request", (incoming) => incoming.once("resume", resolve)),
  );
  const headers = {
    ...user.headers,
    "content-type": "application/json",
    "content-length": byteCount,
  };
  const push = createHttpRequest(`${origin}/v1/sync/push`, { method: "POST", headers });
  // `destroy` emits an error.
  push.on("error", () => {});
  push.flushHeaders();
  await bodyRead;
  return push;
}

beforeEach(async () => {
  api = await startTestApi("memory", { concurrentRequestLimit: 1 });
  user = await api.signUp();
  origin = await api.server.listen({ host: "127.0.0.1", port: 0 });
  return async () => {
    api.server.server.closeAllConnections();
    await api.close();
  };
});

it("refuses a request while the account is at its limit", async () => {
  await startUnfinishedPush();
  expect(await getAccountStatus()).toBe(429);
});

it("refuses a body while two of the largest are open", async () => {
  api.dependencies.concurrentRequestLimit = 32;
  await startUnfinishedPush(MAX_PUSH_BYTES);
  await startUnfinishedPush(MAX_PUSH_BYTES);
  expect((await user.request("POST", "/v1/sync/push", { records: [] })).statusCode).toBe(429);
});

it("starts a queued request once a stalled one has had its time", async () => {
  Object.assign(api.dependencies, { concurrentRequestLimit: 32, activeRequestLimit: 1 });
  await startUnfinishedPush();
  expect(await getAccountStatus()).toBe(200);
});

it("works on one request of an account at a time", async () => {
  Object.assign(api.dependencies, { concurrentRequestLimit: 32, activeRequestLimit: 1 });
  const { records } = api.dependencies.stores;
  const { listChanges } = records;
  const events: string[] = [];
  records.listChanges = async (accountId, query) => {
    events.push("start");
    await setImmediate();
    events.push("end");
    return listChanges(accountId, query);
  };
  await Promise.all([user.pull(), user.pull()]);
  expect(events).toEqual(["start", "end", "start", "end"]);
});

it("serves another account meanwhile", async () => {
  await startUnfinishedPush();
  const otherUser = await api.signUp();
  expect((await otherUser.request("GET", "/v1/account")).statusCode).toBe(200);
});

it("stops counting a request that has its reply", async () => {
  expect([await getAccountStatus(), await getAccountStatus()]).toEqual([200, 200]);
});

it("stops counting a request whose client has disconnected", async () => {
  (await startUnfinishedPush()).destroy();
  await expect.poll(getAccountStatus, { timeout: 20_000 }).toBe(200);
});
