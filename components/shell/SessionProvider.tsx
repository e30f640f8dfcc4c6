import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { SessionContext } from "@/hooks/contexts";
import { useSyncTriggers } from "@/hooks/sync/useSyncTriggers";
import { invalidateStoreQueries } from "@/hooks/useStoreQuery";
import type { ActiveSession } from "@/services/session/sessionManager";

// react-query pauses work while offline unless told otherwise, and the local store needs no network.
const QUERY_DEFAULTS = {
  queries: { networkMode: "always", retry: false },
  mutations: { networkMode: "always" },
} as const;

type SessionProviderProps = { session: ActiveSession; children: ReactNode };

export function SessionProvider({ session, children }: SessionProviderProps) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));
  useSyncTriggers(session.syncEngine);

  useEffect(
    () =>
      session.store.subscribeToChanges(
        (change) => void invalidateStoreQueries(queryClient, change),
      ),
    [session, queryClient],
  );

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
