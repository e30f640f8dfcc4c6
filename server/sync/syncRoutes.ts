import { createHash } from "node:crypto";
import type { FastifyReply } from "fastify";
import { z } from "zod";
import {
  MAX_PUSH_BYTES,
  MAX_PUSH_RECORDS,
  SCHEMA_ID_HEADER,
  type PushResponse,
} from "@/domain/sync/protocol";
import { RECORD_KIND_NAMES, RECORD_KINDS } from "@/domain/sync/recordKinds";
import type { Dependencies } from "../dependencies";
import type { HttpServer } from "../http/httpServer";
import { countUpload } from "../rateLimits/accountLimits";
import { cursorSchema, pullRecords, readBootstrap } from "./pull";
import { pushRecords } from "./push";
import { sendRecords } from "./sendRecords";

const pushRequestSchema = z.object({
  records: z.array(z.unknown()).max(MAX_PUSH_RECORDS, `Send up to ${MAX_PUSH_RECORDS} at once`),
});

/** Changes with every kind, field and enum value that a release adds. */
function calculateSchemaId(): string {
  const schemas = RECORD_KIND_NAMES.map((kind) => [
    kind,
    z.toJSONSchema(RECORD_KINDS[kind].schema, { io: "input", unrepresentable: "any" }),
  ]);
  return createHash("sha256").update(JSON.stringify(schemas)).digest("hex").slice(0, 16);
}

export function registerSyncRoutes(server: HttpServer, dependencies: Dependencies): void {
  const store = dependencies.stores.records;
  const schemaId = calculateSchemaId();

  async function onRequest(_request: unknown, reply: FastifyReply): Promise<void> {
    reply.header(SCHEMA_ID_HEADER, schemaId);
  }

  server.post(
    "/v1/sync/push",
    { onRequest, bodyLimit: MAX_PUSH_BYTES, schema: { body: pushRequestSchema } },
    async (request): Promise<PushResponse> => ({
      results: await pushRecords(
        dependencies,
        request.accountId,
        request.body.records,
        countUpload(request),
      ),
    }),
  );

  server.get(
    "/v1/sync/pull",
    { onRequest, schema: { querystring: z.object({ cursor: cursorSchema }) } },
    async ({ accountId, query }, reply) =>
      sendRecords(reply, await pullRecords(store, accountId, query.cursor)),
  );

  server.get("/v1/sync/bootstrap", { onRequest }, async ({ accountId }, reply) =>
    sendRecords(reply, await readBootstrap(store, accountId)),
  );
}
