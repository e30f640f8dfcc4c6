import type { Food } from "@/domain/food";
import type { ProductLookup } from "@/domain/products/productReply";

/** The product database. Each method rejects when the service fails or `signal` aborts. */
export type ProductClient = {
  /** `barcode` is normalised. */
  lookUpProduct(barcode: string, signal: AbortSignal): Promise<ProductLookup>;
  searchProducts(terms: string, signal: AbortSignal): Promise<Food[]>;
};

export const PRODUCT_TIMEOUT_MS = 8000;

/** The client refused to send a request that would exceed the service's rate limit. */
export class RateLimitError extends Error {}
