import { once } from "node:events";
import { createServer, type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";
import { expect, onTestFinished, test, vi } from "vitest";
import { PRODUCT_FIXTURES } from "@/dev/standIns/productFixtures";
import { createOpenFoodFactsClient } from "./openFoodFactsClient";
import { RateLimitError } from "./productClient";

const { skyr } = PRODUCT_FIXTURES;
const USER_AGENT = "Wheypoint/1.0.0 (team@example.com)";
const { signal } = new AbortController();

/** Answers every request with `reply`, or never if it is `null`. */
async function startMockService(reply: { status: number; body: object | string } | null) {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    if (!reply) return;
    const { status, body } = reply;
    response.writeHead(status).end(typeof body === "string" ? body : JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close().closeAllConnections());

  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const client = createOpenFoodFactsClient({ baseUrl, headers: { "User-Agent": USER_AGENT } });
  return { client, requests, getRequestUrl: () => new URL(requests[0]!.url!, baseUrl) };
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
    fields: expect.stringContaining("nutriments"),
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
