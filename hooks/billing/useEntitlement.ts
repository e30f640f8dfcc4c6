import { useQuery, useQueryClient } from "@tanstack/react-query";
import { hoursToMilliseconds } from "date-fns/hoursToMilliseconds";
import { z } from "zod";
import { entitlementSchema, resolveEntitlement, type Entitlement } from "@/domain/entitlement";
import { createBillingApi } from "@/services/billing/billingApi";
import { useSession } from "../contexts";
import { useClockValue } from "../useClockValue";
import { useLocalValue } from "../useLocalValue";

const ENTITLEMENT_QUERY_KEY = ["serverEntitlement"];

const CACHED_ENTITLEMENT = {
  name: "entitlement",
  schema: z.object({ entitlement: entitlementSchema, checkedAt: z.number() }),
};

/** The cached entitlement, refreshed from the server. `undefined` until the cache has been read. */
export function useEntitlement(): Entitlement | undefined {
  const { httpClient } = useSession();
  const [cached, saveCached] = useLocalValue(CACHED_ENTITLEMENT);

  useQuery({
    queryKey: ENTITLEMENT_QUERY_KEY,
    networkMode: "online",
    retry: 3,
    refetchOnReconnect: true,
    refetchInterval: hoursToMilliseconds(1),
    queryFn: async ({ signal }) => {
      const entitlement = await createBillingApi(httpClient).fetchEntitlement(signal);
      await saveCached({ entitlement, checkedAt: Date.now() });
      return entitlement;
    },
  });

  return useClockValue((nowMs) =>
    cached === undefined ? undefined : resolveEntitlement(cached, nowMs),
  );
}

/** Returns a function that caches the entitlement from the server's answer to a receipt. */
export function useSaveEntitlement(): (entitlement: Entitlement) => Promise<void> {
  const queryClient = useQueryClient();
  const [, saveCached] = useLocalValue(CACHED_ENTITLEMENT);
  return async (entitlement) => {
    // Closing the store's sheet starts a refresh, whose older answer must not arrive after this one.
    await queryClient.cancelQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
    await saveCached({ entitlement, checkedAt: Date.now() });
  };
}
