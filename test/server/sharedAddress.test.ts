import { beforeAll, expect, it } from "vitest";
import { DEFAULT_RATE_LIMIT_RULES } from "@/server/rateLimits/rateLimitRules";
import { generateEmail, startTestApi, type TestApi } from "./support/testApi";

// Every request of these tests comes from one network address, under the default limits.
let api: TestApi;

beforeAll(async () => {
  api = await startTestApi("memory", { rateLimitRules: DEFAULT_RATE_LIMIT_RULES });
  return api.close;
});

async function countMailedCodes(emails: string[]): Promise<number> {
  const responses = await Promise.all(
    emails.map((email) => api.request("POST", "/v1/auth/code", { email })),
  );
  return responses.filter((response) => response.statusCode === 202).length;
}

it("mails a code to each of 120 people", async () => {
  expect(await countMailedCodes(Array.from({ length: 120 }, () => generateEmail()))).toBe(120);
});

it("still protects each mailbox", async () => {
  expect(await countMailedCodes(Array(20).fill(generateEmail()))).toBe(5);
});

it("signs a bystander in after others have used up the limit on codes", async () => {
  const { email } = await api.signUp();
  const { limit } = DEFAULT_RATE_LIMIT_RULES.signInRequests;
  await countMailedCodes(Array(limit).fill(generateEmail()));
  expect((await api.signIn(email)).statusCode).toBe(200);
});
