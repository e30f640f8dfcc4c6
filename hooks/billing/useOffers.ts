import { useQuery } from "@tanstack/react-query";
import { listOffers } from "@/domain/billing/offers";
import { useServices } from "../contexts";

/** The plans on sale, at the store's prices. */
export function useOffers() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ["offers"],
    networkMode: "online",
    refetchOnReconnect: true,
    queryFn: async () => listOffers(await billing.products(), billing.storeName),
  });
}
