import type { Dependencies } from "../dependencies";
import type { RateLimitName } from "./rateLimitRules";
import { enforceRateLimit, getWindowEnd } from "./rateLimits";

/** Concurrent requests share one `reservation`, which rejects if the batch was refused. */
type HitBatch = { reservation: Promise<void>; remainingCount: number };

/**
 * Enforces a rule on a hot path. The process reserves hits from the shared counter in batches, so
 * that most requests write nothing and all processes together never exceed the limit.
 */
export function createBatchedLimiter(
  dependencies: Dependencies,
  ruleName: RateLimitName,
  batchesPerWindow: number,
) {
  const rule = dependencies.rateLimitRules[ruleName];
  const batchSize = Math.ceil(rule.limit / batchesPerWindow);
  const batchesBySubject = new Map<string, HitBatch>();
  let currentWindowEnd = 0;

  function findOrReserveBatch(subject: string, minHitCount: number): HitBatch {
    const latestBatch = batchesBySubject.get(subject);
    if (latestBatch && latestBatch.remainingCount >= minHitCount) return latestBatch;

    const hitCount = Math.max(batchSize, minHitCount);
    const reservation = enforceRateLimit(dependencies, ruleName, subject, { hitCount });
    const batch = { reservation, remainingCount: hitCount };
    reservation.catch(() => (batch.remainingCount = 0));
    batchesBySubject.set(subject, batch);
    return batch;
  }

  return function countHits(subject: string, hitCount: number): Promise<void> {
    const windowEnd = getWindowEnd(rule, dependencies.getNowMs());
    if (windowEnd !== currentWindowEnd) batchesBySubject.clear();
    currentWindowEnd = windowEnd;

    const batch = findOrReserveBatch(subject, hitCount);
    batch.remainingCount -= hitCount;
    return batch.reservation;
  };
}
