import type { AxiosInstance, AxiosResponse } from "axios";
import { z } from "zod";
import {
  SCHEMA_ID_HEADER,
  type BootstrapResponse,
  type PullResponse,
  type PushResponse,
  type ServerSchema,
} from "@/domain/sync/protocol";
import type { SyncRecord } from "@/domain/sync/record";

export type SyncApi = {
  fetchBootstrap(signal: AbortSignal): Promise<BootstrapResponse & ServerSchema>;
  pushRecords(records: SyncRecord[], signal: AbortSignal): Promise<PushResponse & ServerSchema>;
  pullPage(cursor: string, signal: AbortSignal): Promise<PullResponse & ServerSchema>;
};

/** A successful reply that is not the API's, such as a captive portal's page. */
export class UnexpectedReplyError extends Error {}

const versionSchema = z.object({
  updatedAt: z.int(),
  deviceId: z.string(),
  deviceSequence: z.int(),
});

// `kind` and `data` may come from a later release. The store keeps them, and reads what it can.
const serverRecordSchema = versionSchema
  .extend({
    kind: z.string(),
    id: z.string(),
    data: z.custom((data) => typeof data === "object"),
    fieldVersions: z
      .array(versionSchema.extend({ fields: z.array(z.string()) }))
      .optional()
      .catch(undefined),
  })
  .transform((record) => record as SyncRecord);

const bootstrapResponseSchema = z.object({
  // An item that is not a record is skipped: failing would stop every later pull at this page.
  records: z
    .array(z.unknown())
    .transform((items) => items.flatMap((item) => serverRecordSchema.safeParse(item).data ?? [])),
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
      z.object({
        status: z.literal("rejected"),
        reason: z.string(),
        code: z.enum(["storage_full", "send_again"]).optional().catch(undefined),
      }),
    ]),
  ),
});

function parseReply<Body>(schema: z.ZodType<Body>, { data, headers, config }: AxiosResponse) {
  const body = schema.safeParse(data);
  if (!body.success) throw new UnexpectedReplyError(`Unexpected reply to ${config.url}`);
  const schemaId: string | undefined = headers[SCHEMA_ID_HEADER];
  return { ...body.data, schemaId };
}

export function createSyncApi(httpClient: AxiosInstance): SyncApi {
  return {
    async fetchBootstrap(signal) {
      return parseReply(
        bootstrapResponseSchema,
        await httpClient.get("/sync/bootstrap", { signal }),
      );
    },
    async pushRecords(records, signal) {
      const response = await httpClient.post("/sync/push", { records }, { signal });
      const reply = parseReply(pushResponseSchema, response);
      if (reply.results.length === records.length) return reply;
      throw new UnexpectedReplyError(
        `Expected ${records.length} push results, got ${reply.results.length}`,
      );
    },
    async pullPage(cursor, signal) {
      const response = await httpClient.get("/sync/pull", { params: { cursor }, signal });
      return parseReply(pullResponseSchema, response);
    },
  };
}
