import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/apiError";
import { hashWithSecret } from "../tokens";
import type { RateLimitName, RateLimitRule } from "./rateLimitRules";

type HitOptions = {
  hitCount?: number;
  /** Gives the subject a separate counter for this client. */
  client?: string;
};

export function hashSubject({ secret }: Dependencies, subject: string): string {
  return hashWithSecret(secret, `rate-limit:${subject}`);
}

function getWindowEnd({ windowMinutes }: RateLimitRule, nowMs: number): number {
  const windowMs = minutesToMilliseconds(windowMinutes);
  return (Math.floor(nowMs / windowMs) + 1) * windowMs;
}

function createRateLimitError(windowEnd: number, nowMs: number): ApiError {
  const delay = formatDistanceStrict(windowEnd, nowMs, { roundingMethod: "ceil" });
  return new ApiError("rate_limited", {
    message: `Too many tries. Try again in ${delay}.`,
    retryAfterSeconds: Math.ceil((windowEnd - nowMs) / 1000),
  });
}

/** Counts `hitCount` hits against `subject`, and throws `rate_limited` past the rule's limit. */
export async function enforceRateLimit(
  dependencies: Dependencies,
  ruleName: RateLimitName,
  subject: string,
  { hitCount = 1, client }: HitOptions = {},
): Promise<void> {
  const rule = dependencies.rateLimitRules[ruleName];
  const nowMs = dependencies.getNowMs();
  const expiresAt = getWindowEnd(rule, nowMs);
  // The client goes in `rule`, so that deleting an account finds all counters by `subjectHash`.
  const clientSuffix = client ? `:${hashSubject(dependencies, `${client}:${subject}`)}` : "";
  const window = {
    rule: ruleName + clientSuffix,
    subjectHash: hashSubject(dependencies, subject),
    expiresAt,
  };
  const totalHitCount = await dependencies.stores.rateLimits.addHits(window, hitCount);
  if (totalHitCount > rule.limit) throw createRateLimitError(expiresAt, nowMs);
}

/** Like `enforceRateLimit`, for a hot path: each process counts on its own, in memory. */
export function createProcessLimiter(dependencies: Dependencies, ruleName: RateLimitName) {
  const rule = dependencies.rateLimitRules[ruleName];
  const hitCountsBySubject = new Map<string, number>();
  let currentWindowEnd = 0;

  return function countHits(subject: string, hitCount: number): void {
    const nowMs = dependencies.getNowMs();
    const windowEnd = getWindowEnd(rule, nowMs);
    if (windowEnd !== currentWindowEnd) hitCountsBySubject.clear();
    currentWindowEnd = windowEnd;

    const totalHitCount = (hitCountsBySubject.get(subject) ?? 0) + hitCount;
    if (totalHitCount > rule.limit) throw createRateLimitError(windowEnd, nowMs);
    hitCountsBySubject.set(subject, totalHitCount);
  };
}
