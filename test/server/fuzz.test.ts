import fc from "fast-check";
import type { InjectOptions } from "fastify";
import { beforeAll, expect, it } from "vitest";
import { apiErrorBodySchema } from "@/domain/account";
import { createSampleRequest } from "./support/sampleRequests";
import { startTestApi, type TestApi, type TestUser } from "./support/testApi";

const FUZZ_OPTIONS = { seed: 20270108, numRuns: 60 };

const EDGE_VALUES = [
  "",
  "\0",
  "a\0b@example.test",
  "\ud800",
  "\\u0000",
  "'; select 1; --",
  "x".repeat(5000),
  "0000-00-00",
  "2027-02-30",
  "9999-12-31",
  `${"0".repeat(32)}.${"9".repeat(15)}`,
  -1,
  0.5,
  1e308,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  null,
];
const valueArbitrary = fc.oneof(
  fc.constantFrom<unknown>(...EDGE_VALUES),
  fc.string({ unit: "binary" }),
  fc.jsonValue({ maxDepth: 2 }),
);

let api: TestApi;
let user: TestUser;

beforeAll(async () => {
  api = await startTestApi("postgres");
  user = await api.signUp();
  return api.close;
});

/** Serializes `body` with one of its nodes, chosen by `nodeIndex`, replaced by `replacement`. */
function mutateJson(body: object, nodeIndex: number, replacement: unknown): string {
  let nodeCount = 0;
  JSON.stringify(body, (_key, value) => {
    nodeCount += 1;
    return value;
  });
  let index = 0;
  return JSON.stringify(body, (_key, value) =>
    index++ === nodeIndex % nodeCount ? replacement : value,
  );
}

async function sendAndCheck(options: InjectOptions) {
  const headers = { ...user.headers, "content-type": "application/json", ...options.headers };
  const response = await api.server.inject({ ...options, headers });
  expect(response.statusCode, `${options.method} ${options.url}`).toBeLessThan(500);
  if (response.statusCode >= 400) apiErrorBodySchema.strict().parse(response.json());
  return response;
}

it("answers no mutated body with a 5xx", async () => {
  for (const route of api.routes) {
    const { url, body } = createSampleRequest(route);
    if (!body) continue;
    const property = fc.asyncProperty(fc.nat(), valueArbitrary, async (nodeIndex, value) => {
      await sendAndCheck({
        method: route.method,
        url,
        payload: mutateJson(body, nodeIndex, value),
      });
    });
    await fc.assert(property, FUZZ_OPTIONS);
  }
});

it("answers no path or query value with a 5xx", async () => {
  const parameterArbitrary = fc.constantFrom("cursor", "date", "from", "to", "page");
  for (const route of api.routes.filter(({ method }) => method === "GET")) {
    const property = fc.asyncProperty(
      parameterArbitrary,
      valueArbitrary,
      async (parameter, value) => {
        const text = typeof value === "string" ? value : JSON.stringify(value);
        const encoded = encodeURIComponent(Buffer.from(text).toString());
        await sendAndCheck({
          method: "GET",
          url: `${route.url.replace(":id", encoded)}?${parameter}=${encoded}`,
        });
      },
    );
    await fc.assert(property, FUZZ_OPTIONS);
  }
});

it.each([
  ["truncated JSON", '{"records":[', 400],
  ["an empty body", "", 400],
  ["invalid UTF-8", Buffer.from([0x22, 0xff, 0xfe, 0x22]), 400],
  ["a prototype key", '{"records":[],"__proto__":{"a":1}}', 400],
  ["deep nesting", `{"records":${"[".repeat(40_000)}${"]".repeat(40_000)}}`, 200],
  ["nesting past the limit", `{"records":${"[".repeat(200_000)}${"]".repeat(200_000)}}`, 413],
])("handles a push with %s", async (_name, payload, statusCode) => {
  const response = await sendAndCheck({ method: "POST", url: "/v1/sync/push", payload });
  expect(response.statusCode).toBe(statusCode);
});

it("refuses malformed percent-encoding", async () => {
  expect((await sendAndCheck({ method: "GET", url: "/v1/entries/%E0%A4%A" })).statusCode).toBe(400);
});

it.each([
  { payload: "a=1", statusCode: 415 },
  { payload: undefined, statusCode: 200 },
])(
  "answers $statusCode to a form content type with the body $payload",
  async ({ payload, statusCode }) => {
    const headers = { "content-type": "application/x-www-form-urlencoded" };
    const response = await sendAndCheck({
      method: "POST",
      url: "/v1/auth/nonce",
      headers,
      payload,
    });
    expect(response.statusCode).toBe(statusCode);
  },
);
