import { z } from "zod";
import { MAX_PUSH_BYTES, MAX_PUSH_RECORDS, type PushResponse } from "@/domain/sync/protocol";
import type { Dependencies } from "../dependencies";
import type { HttpServer } from "../http/httpServer";
import { createUploadLimiter } from "../rateLimits/accountLimits";
import { cursorSchema, pullRecords, readBootstrap } from "./pull";
import { pushRecords } from "./push";
import { sendRecords } from "./sendRecords";

const pushRequestSchema = z.object({
  records: z.array(z.unknown()).max(MAX_PUSH_RECORDS, `Send up to ${MAX_PUSH_RECORDS} at once`),
});

export function registerSyncRoutes(server: HttpServer, dependencies: Dependencies): void {
  const store = dependencies.stores.records;
  const countUpload = createUploadLimiter(dependencies);

  server.post(
    "/v1/sync/push",
    { bodyLimit: MAX_PUSH_BYTES, schema: { body: pushRequestSchema } },
    async ({ accountId, body }): Promise<PushResponse> => ({
      results: await pushRecords(dependencies, accountId, body.records, countUpload),
    }),
  );

  server.get(
    "/v1/sync/pull",
    { schema: { querystring: z.object({ cursor: cursorSchema }) } },
    async ({ accountId, query }, reply) =>
      sendRecords(reply, await pullRecords(store, accountId, query.cursor)),
  );

  server.get("/v1/sync/bootstrap", async ({ accountId }, reply) =>
    sendRecords(reply, await readBootstrap(store, accountId)),
  );
}
