import type { LightMyRequestResponse } from "fastify";
import { beforeEach, expect, it } from "vitest";
import { MS_PER_DAY } from "@/domain/calendarDate";
import { DEFAULT_RATE_LIMIT_RULES } from "@/server/rateLimits/rateLimitRules";
import { describeOnBothStores } from "../support/contractSuite";
import { createEntryRecord } from "../support/recordFixtures";
import { generateEmail, TEST_PASSWORD, type TestApi } from "../support/testApi";

const MAX_ATTEMPTS = 200;

const rateLimitRules = {
  ...DEFAULT_RATE_LIMIT_RULES,
  signInRequests: { limit: 40, windowMinutes: 15 },
  accountRequests: { limit: 120, windowMinutes: 1 },
  passwordAttemptsPerEmail: { limit: 15, windowMinutes: 60 },
  mailPerClient: { limit: 25, windowMinutes: 60 },
  uploadedBytes: {
    limit: 3 * JSON.stringify({ records: [createEntryRecord()] }).length,
    windowMinutes: 60,
  },
};

async function countAllowedRequests(
  sendRequest: (index: number) => Promise<LightMyRequestResponse>,
) {
  let count = 0;
  while (count < MAX_ATTEMPTS && (await sendRequest(count)).statusCode !== 429) count += 1;
  return count;
}

function defineTests(api: TestApi) {
  function startNextDay() {
    api.clock.nowMs = (Math.floor(api.clock.nowMs / MS_PER_DAY) + 1) * MS_PER_DAY;
  }
  const requestCode = (email: string) => api.request("POST", "/v1/auth/code", { email });
  const requestNonce = (remoteAddress: string, headers = {}) =>
    api.server.inject({ method: "POST", url: "/v1/auth/nonce", remoteAddress, headers });
  const postFrom = (remoteAddress: string, route: string, payload: object) =>
    api.server.inject({ method: "POST", url: `/v1/auth/${route}`, remoteAddress, payload });

  beforeEach(startNextDay);

  it("limits password attempts alike for known and unknown addresses", async () => {
    for (const email of [(await api.signUp()).email, generateEmail()]) {
      expect(await countAllowedRequests(() => api.signIn(email, "wrong"))).toBe(10);
    }
  });

  it("limits mail alike for known and unknown addresses", async () => {
    const emails = [(await api.signUp()).email, generateEmail()];
    startNextDay();
    for (const email of emails)
      expect(await countAllowedRequests(() => requestCode(email))).toBe(5);
  });

  it("limits the mail of one client to an address to 10 a day", async () => {
    const email = generateEmail();
    for (let windowIndex = 0; windowIndex < 6; windowIndex += 1) {
      await countAllowedRequests(() => requestCode(email));
      api.clock.nowMs += 15 * 60_000;
    }
    expect(api.mailbox.listMail(email)).toHaveLength(10);
  });

  it.each([
    { route: "sign-in", statusCode: 200 },
    { route: "code", statusCode: 202 },
  ])(
    "lets the owner use $route after another client has reached its limit",
    async ({ route, statusCode }) => {
      const { email } = await api.signUp();
      for (let index = 0; index < 35; index += 1) {
        await postFrom("192.0.2.1", route, { email, password: "wrong" });
      }
      const response = await postFrom("192.0.2.2", route, { email, password: TEST_PASSWORD });
      expect(response.statusCode).toBe(statusCode);
    },
  );

  it.each([
    { route: "sign-in", limit: 15 },
    { route: "code", limit: 30 },
  ])("limits $route for one address across clients", async ({ route, limit }) => {
    const payload = { email: generateEmail(), password: "wrong" };
    expect(
      await countAllowedRequests((index) => postFrom(`192.0.2.${index}`, route, payload)),
    ).toBe(limit);
  });

  it("limits the mail of one client across addresses", async () => {
    expect(await countAllowedRequests(() => requestCode(generateEmail()))).toBe(25);
  });

  it("stores no push past the account's upload limit", async () => {
    const user = await api.signUp();
    await countAllowedRequests(() =>
      user.request("POST", "/v1/sync/push", { records: [createEntryRecord()] }),
    );
    expect((await user.pull()).records).toHaveLength(3);
  });

  it("counts single records against the upload limit", async () => {
    const user = await api.signUp();
    function putEntry() {
      const record = createEntryRecord();
      return user.request("PUT", `/v1/entries/${record.id}`, record);
    }
    expect(await countAllowedRequests(putEntry)).toBe(3);
  });

  it("counts the stored record that a write meets against the upload limit", async () => {
    const user = await api.signUp();
    const records = [createEntryRecord()];
    expect(
      await countAllowedRequests(() => user.request("POST", "/v1/sync/push", { records })),
    ).toBe(2);
  });

  it("counts invalid records against the upload limit", async () => {
    const user = await api.signUp();
    const records = [{ ...createEntryRecord(), kind: "other" }];
    expect(
      await countAllowedRequests(() => user.request("POST", "/v1/sync/push", { records })),
    ).toBe(3);
  });

  it("says when to try again", async () => {
    const email = generateEmail();
    await countAllowedRequests(() => requestCode(email));
    api.clock.nowMs += 5 * 60_000;
    const response = await requestCode(email);
    expect(response.headers["retry-after"]).toBe("600");
    expect(response.json()).toEqual({
      code: "rate_limited",
      message: "Too many tries. Try again in 10 minutes.",
    });
  });

  it("counts an IPv6 /64 network as one client", async () => {
    expect(await countAllowedRequests((index) => requestNonce(`2001:db8:0:1::${index}`))).toBe(40);
    expect((await requestNonce("2001:db8:0:2::1")).statusCode).toBe(200);
  });

  it("ignores X-Forwarded-For from an untrusted client", async () => {
    const sendRequest = (index: number) =>
      requestNonce("192.0.2.1", { "x-forwarded-for": `198.51.100.${index}` });
    expect(await countAllowedRequests(sendRequest)).toBe(40);
  });

  it("limits each account's requests separately", async () => {
    for (const user of [await api.signUp(), await api.signUp()]) {
      expect(await countAllowedRequests(() => user.request("GET", "/v1/account"))).toBe(120);
    }
  });

  it("allows a concurrent burst within the account's limit", async () => {
    const user = await api.signUp();
    const responses = await Promise.all(
      Array.from({ length: 120 }, () => user.request("GET", "/v1/account")),
    );
    expect(responses.filter((response) => response.statusCode === 200)).toHaveLength(120);
  });
}

describeOnBothStores("rate limits", defineTests, { rateLimitRules });
