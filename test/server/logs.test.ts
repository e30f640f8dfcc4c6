import { beforeEach, expect, it, vi } from "vitest";
import { expectApiError } from "./support/assertions";
import { queryDatabase } from "./support/databaseInspection";
import { SAMPLE_DATE, SAMPLE_FOOD } from "./support/recordFixtures";
import { createSampleRequest } from "./support/sampleRequests";
import { startTestApi, TEST_PASSWORD, type TestApi } from "./support/testApi";

const UUID_PATTERN = /[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}/;

let api: TestApi;

beforeEach(async () => {
  api = await startTestApi("postgres");
  return api.close;
});

it("logs no token, address, id or diary data on any route", async () => {
  const privateValues = [
    "@example.test",
    "127.0.0.1",
    TEST_PASSWORD,
    SAMPLE_DATE,
    SAMPLE_FOOD.name,
  ];
  for (const route of api.routes) {
    const user = await api.signUp();
    privateValues.push(user.token);
    const { url, body } = createSampleRequest(route);
    await user.request(route.method, `${url}?date=${SAMPLE_DATE}`, body);
    await user.request("GET", `/unknown/${user.email}`);
  }
  const log = api.logLines.join("");
  expect(log).toContain("/v1/entries/:id");
  expect(log).not.toMatch(UUID_PATTERN);
  expect(privateValues.filter((value) => log.includes(value))).toEqual([]);
});

it("logs a failed query's error code without its parameters", async () => {
  await queryDatabase(api.databaseUrl!, "alter table accounts rename to missing");
  expectApiError(await api.signIn("private@example.test"), 500, "internal_error");
  expect(api.logLines.join("")).toContain("42P01");
  expect(api.logLines.join("")).not.toContain("private@");
});

it("logs a mail failure without the recipient", async () => {
  const email = "private@example.test";
  vi.spyOn(api.mailbox, "sendMail").mockRejectedValue(new Error(`550 Unknown user ${email}`));
  expectApiError(await api.request("POST", "/v1/auth/code", { email }), 503, "mail_failed");
  expect(api.logLines.join("")).toContain("Sending mail failed");
  expect(api.logLines.join("")).not.toContain(email);
});
