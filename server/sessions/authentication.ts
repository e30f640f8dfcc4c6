import { DATABASE_EPOCH_HEADER } from "@/domain/sync/protocol";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/apiError";
import type { HttpServer } from "../http/httpServer";
import { hashToken } from "../tokens";
import { resumeSession } from "./sessions";

declare module "fastify" {
  interface FastifyContextConfig {
    isPublic?: boolean;
  }
  /** Both fields are empty on a public route. */
  interface FastifyRequest {
    accountId: string;
    tokenHash: string;
  }
}

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** The `config` of a route that needs no session. */
export const PUBLIC_ROUTE = { isPublic: true };

export function requireSessionByDefault(server: HttpServer, dependencies: Dependencies): void {
  server.decorateRequest("accountId", "");
  server.decorateRequest("tokenHash", "");
  server.addHook("onRequest", async (request, reply) => {
    if (request.routeOptions.config.isPublic) return;
    const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    if (!token) throw new ApiError("unauthorized");
    request.tokenHash = hashToken(token);
    const accountId = await resumeSession(dependencies, request.tokenHash);
    if (!accountId) {
      reply.header(DATABASE_EPOCH_HEADER, await dependencies.stores.records.readDatabaseEpoch());
      throw new ApiError("unauthorized");
    }
    request.accountId = accountId;
  });
}
