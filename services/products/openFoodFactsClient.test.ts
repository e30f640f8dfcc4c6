import { once } from "node:events";
import { createServer, type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { PRODUCT_FIXTURES } from "@/dev/standIns/productFixtures";
import { createOpenFoodFactsClient } from "./openFoodFactsClient";
import { RateLimitError } from "./productClient";

const { skyr } = PRODUCT_FIXTURES;
const USER_AGENT = "Wheypoint/1.0.0 (team@example.com)";
const { signal } = new AbortController();

/** `null` never answers. */
type Reply = { status: number; body: object | string } | null;

async function startMockService(defaultReply: Reply, repliesByPath: Record<string, Reply> = {}) {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    const [path] = request.url!.split("?");
    const reply = path in repliesByPath ? repliesByPath[path] : defaultReply;
    if (!reply) return;
    const { status, body } = reply;
    response.writeHead(status).end(typeof body === "string" ? body : JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close().closeAllConnections());

  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const client = createOpenFoodFactsClient({
    baseUrl,
    searchBaseUrl: `${baseUrl}/newer`,
    mainSearchTimeoutMs: defaultReply ? undefined : 20,
    headers: { "User-Agent": USER_AGENT },
  });
  return {
    client,
    requests,
    getRequestUrl: (index = 0) => new URL(requests[index]!.url!, baseUrl),
  };
}

test("a lookup names the app, asks for its fields and reads the product", async () => {
  const service = await startMockService({ status: 200, body: { status: 1, product: skyr } });

  const lookup = await service.client.lookUpProduct(skyr.code, signal);

  expect(lookup).toMatchObject({ food: { name: "Vanilla skyr", protein100: 10.4 } });
  expect(service.requests[0]?.headers["user-agent"]).toBe(USER_AGENT);
  expect(service.getRequestUrl().pathname).toBe(`/api/v2/product/${skyr.code}.json`);
  expect(service.getRequestUrl().searchParams.get("fields")?.split(",")).toEqual(
    expect.arrayContaining(["code", "product_name", "brands", "nutriments", "serving_quantity"]),
  );
});

test.each([404, 200])("status 0 with HTTP %i means not found", async (status) => {
  const { client } = await startMockService({ status, body: { status: 0 } });

  expect(await client.lookUpProduct(skyr.code, signal)).toEqual({ outcome: "notFound" });
});

test.each([200, 429, 503])("an HTML page with HTTP %i is a failure", async (status) => {
  const { client } = await startMockService({ status, body: "<html>Busy</html>" });

  await expect(client.lookUpProduct(skyr.code, signal)).rejects.toThrow();
});

test("a lookup ends when its signal aborts", async () => {
  const { client } = await startMockService(null);

  await expect(client.lookUpProduct(skyr.code, AbortSignal.timeout(20))).rejects.toThrow(
    "canceled",
  );
});

test("a search sends its terms as one parameter", async () => {
  const { client, getRequestUrl } = await startMockService({
    status: 200,
    body: { products: [skyr] },
  });

  const foods = await client.searchProducts("crème & oats 5%#", signal);

  expect(foods).toMatchObject([{ name: "Vanilla skyr" }]);
  expect(getRequestUrl().pathname).toBe("/cgi/search.pl");
  expect(Object.fromEntries(getRequestUrl().searchParams)).toMatchObject({
    search_terms: "crème & oats 5%#",
    json: "1",
    api_version: "3.5",
    fields: expect.stringContaining(",nutrition,"),
  });
});

describe("a product whose first reply holds only prepared values", () => {
  const product = { code: skyr.code, product_name: "Whey", serving_quantity: 30 };
  const firstReply = {
    status: 200,
    body: { status: 1, product: { ...product, nutriments: { proteins_prepared_100g: 7.1 } } },
  };
  const secondPath = `/api/v3.5/product/${skyr.code}.json`;

  test("is read again for its values as sold", async () => {
    const nutrients = {
      proteins: { value: 78, unit: "g" },
      "energy-kcal": { value: 380, unit: "kcal" },
    };
    const inputSet = { preparation: "as_sold", source: "packaging", per: "100g", nutrients };
    const body = {
      status: "success",
      product: { ...product, nutrition: { input_sets: [inputSet] } },
    };
    const { client } = await startMockService(firstReply, { [secondPath]: { status: 200, body } });

    expect(await client.lookUpProduct(skyr.code, signal)).toMatchObject({
      food: { protein100: 78, defaultPortionG: 30 },
    });
  });

  test.each([404, 503])("keeps its name if the second read gets HTTP %i", async (status) => {
    const { client } = await startMockService(firstReply, { [secondPath]: { status, body: "" } });

    expect(await client.lookUpProduct(skyr.code, signal)).toMatchObject({
      draft: { name: "Whey" },
    });
  });
});

test("a complete product takes one request", async () => {
  const { client, requests } = await startMockService({
    status: 200,
    body: { status: 1, product: skyr },
  });

  await client.lookUpProduct(skyr.code, signal);

  expect(requests).toHaveLength(1);
});

describe("the newer search service", () => {
  const BUSY_REPLY = { status: 503, body: "<html>Busy</html>" };
  const hit = { ...skyr, brands: ["xx:fjordvik"], serving_quantity: undefined, _score: 12.5 };
  const newerReplies = { "/newer/search": { status: 200, body: { hits: [hit], count: 1 } } };

  test.each([
    ["is busy", BUSY_REPLY],
    ["sends a web page", { status: 200, body: "<html>Sign in</html>" }],
    ["never answers", null],
  ])("answers when the main search %s", async (_title, mainReply) => {
    const { client } = await startMockService(mainReply, newerReplies);

    expect(await client.searchProducts("skyr", signal)).toMatchObject([
      { name: "Vanilla skyr", brand: "Fjordvik", protein100: 10.4, defaultPortionG: 100 },
    ]);
  });

  test("gets plain words, not query syntax", async () => {
    const { client, getRequestUrl } = await startMockService(BUSY_REPLY, newerReplies);

    await client.searchProducts('Crème OR brands:"x" (5%) -oats*', signal);

    expect(getRequestUrl(1).searchParams.get("q")).toBe("crème or brands x 5 oats");
  });

  test("is not asked when the main search finds nothing", async () => {
    const { client } = await startMockService(
      { status: 200, body: { products: [] } },
      newerReplies,
    );

    expect(await client.searchProducts("skyr", signal)).toEqual([]);
  });

  test("fails the search if it is busy too", async () => {
    const { client } = await startMockService(BUSY_REPLY);

    await expect(client.searchProducts("skyr", signal)).rejects.toThrow("503");
  });
});

test.each([
  ["lookUpProduct", 15],
  ["searchProducts", 10],
] as const)("%s sends at most %i requests a minute", async (method, limit) => {
  const { client, requests } = await startMockService({
    status: 200,
    body: { status: 0, products: [] },
  });
  vi.useFakeTimers({ toFake: ["Date"] });
  onTestFinished(() => void vi.useRealTimers());
  for (let index = 0; index < limit; index++) await client[method](skyr.code, signal);

  await expect(client[method](skyr.code, signal)).rejects.toThrow(RateLimitError);
  vi.advanceTimersByTime(60_000);
  await client[method](skyr.code, signal);

  expect(requests).toHaveLength(limit + 1);
});
