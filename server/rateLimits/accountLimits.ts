import { finished } from "node:stream";
import type { FastifyReply, FastifyRequest } from "fastify";
import { MAX_PUSH_BYTES } from "@/domain/sync/protocol";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/apiError";
import type { HttpServer } from "../http/httpServer";
import { createProcessLimiter } from "./rateLimits";

declare module "fastify" {
  interface FastifyInstance {
    /** Counts against the `uploadedBytes` rule, and throws `rate_limited` past it. */
    countUploadedBytes(accountId: string, byteCount: number): void;
  }
}

/** Bounds the memory that one account's request bodies take in one process. */
const MAX_OPEN_BODY_BYTES = 2 * MAX_PUSH_BYTES;

/** A body of unknown length counts as the most that its route reads. */
function getBodyByteCount({ headers, routeOptions }: FastifyRequest): number {
  const declaredBytes = headers["transfer-encoding"] ? Infinity : Number(headers["content-length"]);
  return Math.min(declaredBytes || 0, routeOptions.bodyLimit);
}

/** Enforces the limits of each account, before its request's body is read. */
export function limitRequestsByAccount(server: HttpServer, dependencies: Dependencies): void {
  const countRequests = createProcessLimiter(dependencies, "accountRequests");
  const countUploadedBytes = createProcessLimiter(dependencies, "uploadedBytes");
  const usageByAccount = new Map<string, { requestCount: number; bodyByteCount: number }>();

  function reserveCapacity(accountId: string, bodyByteCount: number, reply: FastifyReply): void {
    const usage = usageByAccount.get(accountId) ?? { requestCount: 0, bodyByteCount: 0 };
    if (
      usage.requestCount >= dependencies.concurrentRequestLimit ||
      usage.bodyByteCount + bodyByteCount > MAX_OPEN_BODY_BYTES
    ) {
      throw new ApiError("rate_limited", { retryAfterSeconds: 1 });
    }
    usage.requestCount += 1;
    usage.bodyByteCount += bodyByteCount;
    usageByAccount.set(accountId, usage);
    // Also called if the client disconnects, or already has.
    finished(reply.raw, () => {
      usage.requestCount -= 1;
      usage.bodyByteCount -= bodyByteCount;
      if (usage.requestCount === 0) usageByAccount.delete(accountId);
    });
  }

  server.decorate("countUploadedBytes", countUploadedBytes);
  server.addHook("onRequest", async (request, reply) => {
    const { accountId } = request;
    if (!accountId) return;
    countRequests(accountId, 1);
    reserveCapacity(accountId, getBodyByteCount(request), reply);
  });
}

/** Counts the body of `request` against its account, and returns the function to count more. */
export function countUpload({ server, accountId, bodyByteCount }: FastifyRequest) {
  const countBytes = (byteCount: number) => server.countUploadedBytes(accountId, byteCount);
  countBytes(bodyByteCount);
  return countBytes;
}
