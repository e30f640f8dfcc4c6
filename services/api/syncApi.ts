import type { AxiosInstance } from "axios";
import { z } from "zod";
import type { BootstrapResponse, PullResponse, PushResponse } from "@/domain/sync/protocol";
import type { SyncRecord } from "@/domain/sync/record";

export type SyncApi = {
  fetchBootstrap(signal: AbortSignal): Promise<BootstrapResponse>;
  pushRecords(records: SyncRecord[], signal: AbortSignal): Promise<PushResponse>;
  pullPage(cursor: string, signal: AbortSignal): Promise<PullResponse>;
};

// The server validated each record. Parsing it again would drop the fields of a later release.
const serverRecordSchema = z.custom<SyncRecord>(Boolean);

const bootstrapResponseSchema = z.object({
  records: z.array(serverRecordSchema),
  cursor: z.string().min(1),
});

const pullResponseSchema = bootstrapResponseSchema.extend({
  hasMore: z.boolean(),
  progress: z.number(),
  wasReset: z.boolean(),
});

const pushResponseSchema = z.object({
  results: z.array(
    z.discriminatedUnion("status", [
      z.object({ status: z.literal("accepted"), updatedAt: z.number() }),
      z.object({ status: z.literal("superseded"), record: serverRecordSchema }),
      z.object({ status: z.literal("rejected"), reason: z.string() }),
    ]),
  ),
});

/** Each call rejects on a reply that is not the API's, such as a captive portal's page. */
export function createSyncApi(httpClient: AxiosInstance): SyncApi {
  return {
    async fetchBootstrap(signal) {
      const { data } = await httpClient.get("/sync/bootstrap", { signal });
      return bootstrapResponseSchema.parse(data);
    },
    async pushRecords(records, signal) {
      const { data } = await httpClient.post("/sync/push", { records }, { signal });
      return pushResponseSchema.parse(data);
    },
    async pullPage(cursor, signal) {
      const { data } = await httpClient.get("/sync/pull", { params: { cursor }, signal });
      return pullResponseSchema.parse(data);
    },
  };
}
