import { finished } from "node:stream";
import type { FastifyReply } from "fastify";
import type { SyncRecord } from "@/domain/sync/record";
import { RECORD_KINDS } from "@/domain/sync/recordKinds";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/apiError";
import { createBatchedLimiter } from "./batchedLimiter";

const REQUEST_BATCHES_PER_WINDOW = 60;
const UPLOAD_BATCHES_PER_WINDOW = 2048;

/** Even a deletion marker can be answered with the stored meal, which can be about this large. */
const SAVED_MEAL_REPLY_BYTES = 128 * 1024;

export type UploadLimiter = (accountId: string, records: SyncRecord[]) => Promise<void>;

/** Enforces `concurrentRequestLimit` and the `accountRequests` rule. */
export function createAccountRequestLimiter(dependencies: Dependencies) {
  const countHits = createBatchedLimiter(
    dependencies,
    "accountRequests",
    REQUEST_BATCHES_PER_WINDOW,
  );
  const openRepliesByAccount = new Map<string, Set<FastifyReply>>();

  return async function countRequest(accountId: string, reply: FastifyReply): Promise<void> {
    const openReplies = openRepliesByAccount.get(accountId) ?? new Set();
    if (openReplies.size >= dependencies.concurrentRequestLimit) {
      throw new ApiError("rate_limited", { retryAfterSeconds: 1 });
    }
    openRepliesByAccount.set(accountId, openReplies.add(reply));
    // Also called if the client disconnects, or already has.
    finished(reply.raw, () => {
      openReplies.delete(reply);
      if (openReplies.size === 0) openRepliesByAccount.delete(accountId);
    });
    await countHits(accountId, 1);
  };
}

/** Enforces the `uploadedBytes` rule. */
export function createUploadLimiter(dependencies: Dependencies): UploadLimiter {
  const countHits = createBatchedLimiter(dependencies, "uploadedBytes", UPLOAD_BATCHES_PER_WINDOW);
  return (accountId, records) => {
    const savedMealCount = records.filter(({ kind }) => RECORD_KINDS[kind].isLarge).length;
    const byteCount = Buffer.byteLength(JSON.stringify(records));
    return countHits(accountId, byteCount + savedMealCount * SAVED_MEAL_REPLY_BYTES);
  };
}
