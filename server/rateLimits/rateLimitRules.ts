export type RateLimitRule = { limit: number; windowMinutes: number };

const MINUTES_PER_DAY = 24 * 60;

/** Requests of one account that one process holds at a time. */
export const CONCURRENT_REQUEST_LIMIT = 32;

/** How many of those it works on. The others wait, unread. */
export const ACTIVE_REQUEST_LIMIT = 1;

/**
 * A client is an IPv4 address or an IPv6 /64 network. Each limit on an email address has a lower
 * one per client in front of it, so that one client cannot lock out the owner of the address.
 */
export const DEFAULT_RATE_LIMIT_RULES = {
  /** Calls to each public sign-in route, per client. A carrier puts many people behind one address. */
  signInRequests: { limit: 3000, windowMinutes: 15 },
  /** Per email address and client on sign-in, and per account on a password change. */
  passwordAttempts: { limit: 10, windowMinutes: 15 },
  passwordAttemptsPerEmail: { limit: 100, windowMinutes: 60 },
  /** Per email address and client. */
  mailBurst: { limit: 5, windowMinutes: 15 },
  /** Per email address and client. */
  mailDaily: { limit: 10, windowMinutes: MINUTES_PER_DAY },
  mailPerClient: { limit: 1000, windowMinutes: 60 },
  /** This also bounds the number of guesses at mailed codes. */
  mailPerEmail: { limit: 30, windowMinutes: MINUTES_PER_DAY },
  /** Authenticated calls, per account and process. */
  accountRequests: { limit: 1200, windowMinutes: 1 },
  /** Bytes of record writes and of the stored records that they meet, per account and process. */
  uploadedBytes: { limit: 256 * 1024 * 1024, windowMinutes: MINUTES_PER_DAY },
  /** Per account. */
  exports: { limit: 20, windowMinutes: 60 },
  /** Per account. Each one is a request to an app store. */
  receipts: { limit: 180, windowMinutes: 60 },
} satisfies Record<string, RateLimitRule>;

export type RateLimitName = keyof typeof DEFAULT_RATE_LIMIT_RULES;
export type RateLimitRules = Record<RateLimitName, RateLimitRule>;
