import { createAuthorizedHttpClient } from "@/services/api/httpClient";
import { createSyncApi, type SyncApi } from "@/services/api/syncApi";
import { runSyncCycle, type SyncCycleOptions } from "@/services/sync/syncCycle";

/** The app's own client, without a session manager behind it. */
export function createHttpSyncApi(apiUrl: string, token: string): SyncApi {
  return createSyncApi(createAuthorizedHttpClient(apiUrl, token, async () => undefined));
}

export function syncOnce(options: Omit<SyncCycleOptions, "signal">): Promise<void> {
  return runSyncCycle({ ...options, signal: new AbortController().signal });
}
