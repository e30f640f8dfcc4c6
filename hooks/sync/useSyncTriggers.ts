import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { subscribeToForeground } from "@/services/foreground";
import type { SyncEngine } from "@/services/sync/syncEngine";

const POLL_INTERVAL_MS = 60_000;

/** Syncs on reconnect, on foreground and, while the app is open, once a minute. */
export function useSyncTriggers({ requestSync }: SyncEngine): void {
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
