import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import ipaddr from "ipaddr.js";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/apiError";
import type { HttpServer } from "../http/httpServer";
import { hashWithSecret } from "../tokens";
import type { RateLimitName, RateLimitRule } from "./rateLimitRules";

const RESERVATIONS_PER_WINDOW = 60;
const IPV6_NETWORK_BYTES = 8;

/** Concurrent requests share one `reservation`, which rejects if the batch was refused. */
type RequestBatch = { reservation: Promise<void>; remainingCount: number };

export function hashSubject({ secret }: Dependencies, subject: string): string {
  return hashWithSecret(secret, `rate-limit:${subject}`);
}

function getWindowEnd({ windowMinutes }: RateLimitRule, nowMs: number): number {
  const windowMs = minutesToMilliseconds(windowMinutes);
  return (Math.floor(nowMs / windowMs) + 1) * windowMs;
}

/** Counts `hitCount` hits against `subject`, and throws `rate_limited` past the rule's limit. */
export async function enforceRateLimit(
  dependencies: Dependencies,
  ruleName: RateLimitName,
  subject: string,
  hitCount = 1,
): Promise<void> {
  const rule = dependencies.rateLimitRules[ruleName];
  const nowMs = dependencies.getNowMs();
  const expiresAt = getWindowEnd(rule, nowMs);
  const window = { rule: ruleName, subjectHash: hashSubject(dependencies, subject), expiresAt };
  if ((await dependencies.stores.rateLimits.addHits(window, hitCount)) <= rule.limit) return;

  const delay = formatDistanceStrict(expiresAt, nowMs, { roundingMethod: "ceil" });
  throw new ApiError("rate_limited", {
    message: `Too many tries. Try again in ${delay}.`,
    retryAfterSeconds: Math.ceil((expiresAt - nowMs) / 1000),
  });
}

/**
 * Enforces `accountRequests`. The process reserves requests from the shared counter in batches,
 * so that most requests write nothing and all processes together never exceed the limit.
 */
export function createAccountRequestLimiter(dependencies: Dependencies) {
  const rule = dependencies.rateLimitRules.accountRequests;
  const batchSize = Math.ceil(rule.limit / RESERVATIONS_PER_WINDOW);
  const batchesByAccount = new Map<string, RequestBatch>();
  let currentWindowEnd = 0;

  function reserveBatch(accountId: string): RequestBatch {
    const reservation = enforceRateLimit(dependencies, "accountRequests", accountId, batchSize);
    const batch = { reservation, remainingCount: batchSize };
    reservation.catch(() => (batch.remainingCount = 0));
    batchesByAccount.set(accountId, batch);
    return batch;
  }

  return function countRequest(accountId: string): Promise<void> {
    const windowEnd = getWindowEnd(rule, dependencies.getNowMs());
    if (windowEnd !== currentWindowEnd) batchesByAccount.clear();
    currentWindowEnd = windowEnd;

    const latestBatch = batchesByAccount.get(accountId);
    const batch = latestBatch?.remainingCount ? latestBatch : reserveBatch(accountId);
    batch.remainingCount -= 1;
    return batch.reservation;
  };
}

/** An IPv6 client controls a whole /64 network, so that is what identifies it. */
function getClientNetwork(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return "unknown";
  return ipaddr.process(ipAddress).toByteArray().slice(0, IPV6_NETWORK_BYTES).join(".");
}

/** Enforces `signInRequests` on every route of `scope`. */
export function limitRequestsByClient(scope: HttpServer, dependencies: Dependencies): void {
  scope.addHook("onRequest", async (request) => {
    await enforceRateLimit(dependencies, "signInRequests", getClientNetwork(request.ip));
  });
}
