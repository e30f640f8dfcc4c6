import { useQuery } from "@tanstack/react-query";
import { PRODUCT_TIMEOUT_MS } from "@/services/products/productClient";
import { useServices } from "../contexts";

const CACHE_DURATION_MS = 60 * 60_000;

/** Holds the cached products for `terms`. Only `refetch` searches: the service forbids type-ahead. */
export function useProductSearch(terms: string) {
  const { products } = useServices();
  return useQuery({
    queryKey: ["productSearch", terms.toLowerCase()],
    queryFn: () => products.searchProducts(terms, AbortSignal.timeout(PRODUCT_TIMEOUT_MS)),
    enabled: false,
    gcTime: CACHE_DURATION_MS,
  });
}
