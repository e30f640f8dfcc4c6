import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { SessionContext } from "@/hooks/contexts";
import { invalidateStoreQueries } from "@/hooks/useStoreQuery";
import { subscribeToForeground } from "@/services/foreground";
import type { ActiveSession } from "@/services/session/sessionManager";
import type { SyncEngine } from "@/services/sync/syncEngine";

const POLL_INTERVAL_MS = 60_000;

/** Syncs on reconnect, on foreground and, while the app is open, once a minute. */
function useSyncTriggers({ requestSync }: SyncEngine): void {
  useEffect(() => subscribeToForeground(requestSync), [requestSync]);

  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => {
        if (isOnline) void requestSync();
      }),
    [requestSync],
  );

  useEffect(() => {
    const timer = setInterval(() => {
      if (focusManager.isFocused() && onlineManager.isOnline()) void requestSync();
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [requestSync]);
}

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
