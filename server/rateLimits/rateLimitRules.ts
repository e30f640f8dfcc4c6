export type RateLimitRule = { limit: number; windowMinutes: number };

export const DEFAULT_RATE_LIMIT_RULES = {
  /** Calls to the public sign-in routes, per IPv4 address or IPv6 /64 network. */
  signInRequests: { limit: 300, windowMinutes: 15 },
  /** Per email address on sign-in, and per account on a password change. */
  passwordAttempts: { limit: 10, windowMinutes: 15 },
  /** Per email address. */
  mailBurst: { limit: 5, windowMinutes: 15 },
  /** Per email address. This also bounds the number of guesses at mailed codes. */
  mailDaily: { limit: 20, windowMinutes: 24 * 60 },
  /** Authenticated calls, per account. */
  accountRequests: { limit: 1200, windowMinutes: 1 },
  /** Per account. */
  exports: { limit: 20, windowMinutes: 60 },
  /** Per account. Each one is a request to an app store. */
  receipts: { limit: 180, windowMinutes: 60 },
} satisfies Record<string, RateLimitRule>;

export type RateLimitName = keyof typeof DEFAULT_RATE_LIMIT_RULES;
export type RateLimitRules = Record<RateLimitName, RateLimitRule>;
