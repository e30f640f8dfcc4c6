import { useQuery } from "@tanstack/react-query";
import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import { useEffect } from "react";
import { useServices } from "../contexts";
import { usePurchaseFlow } from "./usePurchaseFlow";

export const PURCHASE_SYNC_QUERY_KEY = ["purchaseSync"];

const RETRY_INTERVAL_MS = 60_000;

/**
 * Sends the store's purchases to the server on mount, foreground and reconnect, unless that was
 * done in the last `maxAgeMs`. An unconfirmed purchase is always sent again, and once a minute.
 */
export function usePurchaseSync(maxAgeMs = 0) {
  const { syncPurchases } = usePurchaseFlow();
  return useQuery({
    queryKey: PURCHASE_SYNC_QUERY_KEY,
    queryFn: syncPurchases,
    refetchOnReconnect: true,
    staleTime: ({ state }) => (state.data === "unconfirmed" ? 0 : maxAgeMs),
    refetchInterval: ({ state }) => state.data === "unconfirmed" && RETRY_INTERVAL_MS,
  });
}

const MAX_SYNC_AGE_MS = minutesToMilliseconds(30);

/** Delivers renewals, approvals and interrupted purchases to the server, on any screen. */
export function usePurchaseUpdates(): void {
  const { billing } = useServices();
  const { refetch } = usePurchaseSync(MAX_SYNC_AGE_MS);
  useEffect(() => billing.subscribeToChanges(() => void refetch()), [billing, refetch]);
}
