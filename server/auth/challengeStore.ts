import type { Identity } from "../platformSignIn/identityStore";

export type ChallengePurpose = "signUp" | "signIn" | "passwordReset" | "platformSignIn";

/** One mailed code, bound to the request that caused it. */
export type Challenge = {
  id: string;
  purpose: ChallengePurpose;
  email: string;
  /** The password of a sign-up. It reaches an account only when this challenge is confirmed. */
  passwordHash: string | null;
  /** The identity of a platform sign-in. It too reaches an account only on confirmation. */
  identity: Identity | null;
  codeHash: string;
  attemptCount: number;
  /** Epoch milliseconds. */
  expiresAt: number;
};

export type ChallengeStore = {
  createChallenge(challenge: Challenge): Promise<void>;
  listChallenges(email: string): Promise<Challenge[]>;
  /** Atomically increments `attemptCount`, and returns the updated challenge. */
  countAttempt(challengeId: string): Promise<Challenge | undefined>;
  /** Returns `true` to exactly one of any concurrent callers. */
  deleteChallenge(challengeId: string): Promise<boolean>;
};
