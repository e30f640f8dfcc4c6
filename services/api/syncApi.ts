import type { AxiosInstance } from "axios";
import type { BootstrapResponse, PullResponse, PushResponse } from "@/domain/sync/protocol";
import type { SyncRecord } from "@/domain/sync/record";

export type SyncApi = {
  fetchBootstrap(signal: AbortSignal): Promise<BootstrapResponse>;
  pushRecords(records: SyncRecord[], signal: AbortSignal): Promise<PushResponse>;
  pullPage(cursor: string | null, signal: AbortSignal): Promise<PullResponse>;
};

export function createSyncApi(httpClient: AxiosInstance): SyncApi {
  return {
    fetchBootstrap: async (signal) => (await httpClient.get("/sync/bootstrap", { signal })).data,
    pushRecords: async (records, signal) =>
      (await httpClient.post("/sync/push", { records }, { signal })).data,
    pullPage: async (cursor, signal) =>
      (await httpClient.get("/sync/pull", { params: { cursor }, signal })).data,
  };
}
