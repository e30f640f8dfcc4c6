import { useQuery } from "@tanstack/react-query";
import { z } from "zod";
import { entitlementSchema, resolveEntitlement, type Entitlement } from "@/domain/entitlement";
import { useSession } from "../contexts";
import { useClockValue } from "../useClockValue";
import { useLocalValue } from "../useLocalValue";

const CACHED_ENTITLEMENT = {
  name: "entitlement",
  schema: z.object({ entitlement: entitlementSchema, checkedAt: z.number() }),
};

/** The cached entitlement, refreshed from the server. `undefined` until the cache has been read. */
export function useEntitlement(): Entitlement | undefined {
  const { httpClient } = useSession();
  const [cached, saveCached] = useLocalValue(CACHED_ENTITLEMENT);

  useQuery({
    queryKey: ["serverEntitlement"],
    networkMode: "online",
    retry: 3,
    refetchOnReconnect: true,
    queryFn: async ({ signal }) => {
      const entitlement = entitlementSchema.parse(
        (await httpClient.get("/entitlement", { signal })).data,
      );
      await saveCached({ entitlement, checkedAt: Date.now() });
      return entitlement;
    },
  });

  return useClockValue((nowMs) =>
    cached === undefined ? undefined : resolveEntitlement(cached, nowMs),
  );
}
