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

export function getWindowEnd({ windowMinutes }: RateLimitRule, nowMs: number): number {
  const windowMs = minutesToMilliseconds(windowMinutes);
  return (Math.floor(nowMs / windowMs) + 1) * windowMs;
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
  if ((await dependencies.stores.rateLimits.addHits(window, hitCount)) <= rule.limit) return;

  const delay = formatDistanceStrict(expiresAt, nowMs, { roundingMethod: "ceil" });
  throw new ApiError("rate_limited", {
    message: `Too many tries. Try again in ${delay}.`,
    retryAfterSeconds: Math.ceil((expiresAt - nowMs) / 1000),
  });
}
