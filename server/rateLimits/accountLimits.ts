import { performance } from "node:perf_hooks";
import { finished } from "node:stream";
import { setTimeout as sleep } from "node:timers/promises";
import type { FastifyReply, FastifyRequest } from "fastify";
import pLimit, { type LimitFunction } from "p-limit";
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

/** A slow upload or download keeps the account's next request waiting for this long at most. */
const QUEUE_SLOT_TIMEOUT_MS = 1000;

const MIN_PACED_WORK_MS = 2;
const PAUSE_FACTOR = 3;
const MAX_PAUSE_MS = 2000;

function createBusyError(): ApiError {
  return new ApiError("rate_limited", { retryAfterSeconds: 1 });
}

/** A body of unknown length counts as the most that its route reads. */
function getBodyByteCount({ headers, routeOptions }: FastifyRequest): number {
  const declaredBytes = headers["transfer-encoding"] ? Infinity : Number(headers["content-length"]);
  return Math.min(declaredBytes || 0, routeOptions.bodyLimit);
}

/**
 * Runs `work`, and then pauses for three times as long as the process was busy meanwhile. A series
 * of such calls leaves most of the process's time to others.
 */
export async function runPaced<Result>(work: () => Promise<Result>): Promise<Result> {
  const start = performance.eventLoopUtilization();
  const result = await work();
  const busyMs = performance.eventLoopUtilization(start).active;
  if (busyMs > MIN_PACED_WORK_MS) await sleep(Math.min(PAUSE_FACTOR * busyMs, MAX_PAUSE_MS));
  return result;
}

/** A reply that its client abandoned may still be worked on, so only the timeout ends that wait. */
function waitForReply(reply: FastifyReply): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, QUEUE_SLOT_TIMEOUT_MS).unref();
    reply.raw.once("finish", () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

type AccountUsage = { queue: LimitFunction; requestCount: number; bodyByteCount: number };

/** Enforces the limits of each account and queues its requests, before their bodies are read. */
export function limitRequestsByAccount(server: HttpServer, dependencies: Dependencies): void {
  const countRequests = createProcessLimiter(dependencies, "accountRequests");
  const usageByAccount = new Map<string, AccountUsage>();

  function findOrCreateUsage(accountId: string): AccountUsage {
    const usage = usageByAccount.get(accountId) ?? {
      queue: pLimit(dependencies.activeRequestLimit),
      requestCount: 0,
      bodyByteCount: 0,
    };
    usageByAccount.set(accountId, usage);
    return usage;
  }

  async function admitRequest(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    const usage = findOrCreateUsage(request.accountId);
    const { queue } = usage;
    if (usage.requestCount >= dependencies.concurrentRequestLimit) throw createBusyError();

    function deleteUsageIfIdle() {
      const isIdle = usage.requestCount + queue.activeCount + queue.pendingCount === 0;
      if (isIdle) usageByAccount.delete(request.accountId);
    }

    let [isOpen, reservedByteCount] = [true, 0];
    usage.requestCount += 1;
    // Also called if the client disconnects, or already has.
    finished(reply.raw, () => {
      isOpen = false;
      usage.requestCount -= 1;
      usage.bodyByteCount -= reservedByteCount;
      deleteUsageIfIdle();
    });

    await new Promise<void>((startRequest) => {
      function holdQueueSlot() {
        startRequest();
        return isOpen ? runPaced(() => waitForReply(reply)) : undefined;
      }
      // The queue counts a task as active until just after its promise has resolved.
      void queue(holdQueueSlot).then(() => setImmediate(deleteUsageIfIdle));
    });

    const bodyByteCount = getBodyByteCount(request);
    if (!isOpen || usage.bodyByteCount + bodyByteCount > MAX_OPEN_BODY_BYTES)
      throw createBusyError();
    reservedByteCount = bodyByteCount;
    usage.bodyByteCount += bodyByteCount;
  }

  server.decorate("countUploadedBytes", createProcessLimiter(dependencies, "uploadedBytes"));
  server.addHook("onRequest", async (request, reply) => {
    if (!request.accountId) return;
    countRequests(request.accountId, 1);
    await admitRequest(request, reply);
  });
}

/** Counts the body of `request` against its account, and returns the function to count more. */
export function countUpload({ server, accountId, bodyByteCount }: FastifyRequest) {
  const countBytes = (byteCount: number) => server.countUploadedBytes(accountId, byteCount);
  countBytes(bodyByteCount);
  return countBytes;
}
