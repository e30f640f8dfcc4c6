import type { ProductClient } from "@/services/products/productClient";

export function createDevProductClient(): ProductClient {
  return {};
}
