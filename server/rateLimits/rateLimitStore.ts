/** One fixed window, ending at `expiresAt` (epoch milliseconds), of one rule and subject. */
export type RateLimitWindow = { rule: string; subjectHash: string; expiresAt: number };

export type RateLimitStore = {
  /** Atomically adds `hitCount` to the window's counter, and returns the new total. */
  addHits(window: RateLimitWindow, hitCount: number): Promise<number>;
};
