import axios, { HttpStatusCode } from "axios";
import { PRODUCT_FIELDS } from "@/domain/products/productFields";
import {
  parseProductReply,
  parseSearchReply,
  type ProductLookup,
} from "@/domain/products/productReply";
import { RateLimitError, type ProductClient } from "./productClient";

// The service may ban an IP address that exceeds these limits.
const MAX_READS_PER_MINUTE = 15;
const MAX_SEARCHES_PER_MINUTE = 10;
const RATE_WINDOW_MS = 60_000;

const SEARCH_PAGE_SIZE = 24;

/** Leaves the fallback service the rest of `PRODUCT_TIMEOUT_MS`. */
const MAIN_SEARCH_TIMEOUT_MS = 5000;

/** Holds one set of values. For a product with "prepared" values, it omits those as sold. */
const STABLE_API_VERSION = "2";

/** Holds every column of the label. The service marks it as under development. */
const INPUT_SETS_API_VERSION = "3.5";

function countKnownValues(lookup: ProductLookup): number {
  if (lookup.outcome !== "incomplete") return lookup.outcome === "found" ? Infinity : 0;
  return Object.values(lookup.draft.values).filter((value) => value !== null).length;
}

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
  /** Of the newer search service, which answers when the main search fails. */
  searchBaseUrl: string;
  mainSearchTimeoutMs?: number;
  /** Identifies the app as `AppName/Version (contact address)`. A browser cannot set `User-Agent`. */
  headers: { "User-Agent": string } | { "X-User-Agent": string };
};

export function createOpenFoodFactsClient({
  baseUrl,
  searchBaseUrl,
  mainSearchTimeoutMs = MAIN_SEARCH_TIMEOUT_MS,
  headers,
}: OpenFoodFactsOptions): ProductClient {
  const httpClient = axios.create({
    baseURL: baseUrl,
    headers,
    params: { fields: PRODUCT_FIELDS.join(",") },
  });
  const countRead = createRateLimiter(MAX_READS_PER_MINUTE);
  const countSearch = createRateLimiter(MAX_SEARCHES_PER_MINUTE);

  async function readProduct(apiVersion: string, barcode: string, signal: AbortSignal) {
    countRead();
    const { status, data } = await httpClient.get(`/api/v${apiVersion}/product/${barcode}.json`, {
      signal,
      validateStatus: (code) => code === HttpStatusCode.Ok || code === HttpStatusCode.NotFound,
    });
    return parseProductReply(status === HttpStatusCode.NotFound ? { status: 0 } : data, barcode);
  }

  async function searchMainService(terms: string, signal: AbortSignal) {
    const { data } = await httpClient.get("/cgi/search.pl", {
      signal,
      timeout: mainSearchTimeoutMs,
      params: {
        search_terms: terms,
        json: 1,
        page_size: SEARCH_PAGE_SIZE,
        api_version: INPUT_SETS_API_VERSION,
      },
    });
    return parseSearchReply(data);
  }

  async function searchFallbackService(terms: string, signal: AbortSignal) {
    // `q` is Lucene syntax, in which punctuation and upper-case AND, OR and NOT are operators.
    const words = terms.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
    const { data } = await httpClient.get("/search", {
      baseURL: searchBaseUrl,
      signal,
      params: { q: words.join(" "), langs: "en,main", page_size: SEARCH_PAGE_SIZE },
    });
    return parseSearchReply(data);
  }

  return {
    async lookUpProduct(barcode, signal) {
      const lookup = await readProduct(STABLE_API_VERSION, barcode, signal);
      if (lookup.outcome !== "incomplete") return lookup;
      // What the first reply knows is still worth showing if the second request fails.
      const secondLookup = await readProduct(INPUT_SETS_API_VERSION, barcode, signal).catch(
        () => lookup,
      );
      return countKnownValues(secondLookup) > countKnownValues(lookup) ? secondLookup : lookup;
    },

    async searchProducts(terms, signal) {
      countSearch();
      return searchMainService(terms, signal).catch(() => searchFallbackService(terms, signal));
    },
  };
}
