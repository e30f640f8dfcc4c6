import axios, { HttpStatusCode } from "axios";
import { PRODUCT_FIELDS } from "@/domain/products/productFields";
import { parseProductReply, parseSearchReply } from "@/domain/products/productReply";
import { RateLimitError, type ProductClient } from "./productClient";

// The service may ban an IP address that exceeds these limits.
const MAX_READS_PER_MINUTE = 15;
const MAX_SEARCHES_PER_MINUTE = 10;
const RATE_WINDOW_MS = 60_000;

const SEARCH_PAGE_SIZE = 24;

/** Returns a function that counts one request, or throws if it would exceed `maxPerMinute`. */
function createRateLimiter(maxPerMinute: number): () => void {
  let requestTimesMs: number[] = [];
  return () => {
    const nowMs = Date.now();
    // The absolute difference keeps a clock that was set back from blocking requests for long.
    requestTimesMs = requestTimesMs.filter((timeMs) => Math.abs(nowMs - timeMs) < RATE_WINDOW_MS);
    if (requestTimesMs.length >= maxPerMinute) {
      throw new RateLimitError(`Limit of ${maxPerMinute} requests per minute reached`);
    }
    requestTimesMs.push(nowMs);
  };
}

type OpenFoodFactsOptions = {
  baseUrl: string;
  /** Identifies the app as `AppName/Version (contact address)`. A browser cannot set `User-Agent`. */
  headers: { "User-Agent": string } | { "X-User-Agent": string };
};

export function createOpenFoodFactsClient({
  baseUrl,
  headers,
}: OpenFoodFactsOptions): ProductClient {
  const httpClient = axios.create({
    baseURL: baseUrl,
    headers,
    params: { fields: PRODUCT_FIELDS.join(",") },
  });
  const countRead = createRateLimiter(MAX_READS_PER_MINUTE);
  const countSearch = createRateLimiter(MAX_SEARCHES_PER_MINUTE);

  return {
    async lookUpProduct(barcode, signal) {
      countRead();
      const { status, data } = await httpClient.get(`/api/v2/product/${barcode}.json`, {
        signal,
        validateStatus: (code) => code === HttpStatusCode.Ok || code === HttpStatusCode.NotFound,
      });
      if (status === HttpStatusCode.NotFound) return { outcome: "notFound" };
      return parseProductReply(data, barcode);
    },

    async searchProducts(terms, signal) {
      countSearch();
      const { data } = await httpClient.get("/cgi/search.pl", {
        signal,
        params: { search_terms: terms, json: 1, page_size: SEARCH_PAGE_SIZE },
      });
      return parseSearchReply(data);
    },
  };
}
