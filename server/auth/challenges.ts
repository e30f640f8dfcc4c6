import { randomInt, randomUUID, timingSafeEqual } from "node:crypto";
import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import type { FastifyRequest } from "fastify";
import { CODE_LENGTH } from "@/domain/account";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/apiError";
import type { Identity } from "../platformSignIn/identityStore";
import { enforceMailLimits } from "../rateLimits/clientLimits";
import { hashWithSecret } from "../tokens";
import { CODE_LIFETIME_MINUTES, composeChallengeMail } from "./challengeMail";
import type { Challenge, ChallengePurpose } from "./challengeStore";
import { hashPassword } from "./passwords";

const MAX_CODE_ATTEMPTS = 5;

type ChallengeRequest = {
  purpose: ChallengePurpose;
  email: string;
  password?: string;
  identity?: Identity;
};

const CODE_MESSAGES = {
  expired: "That code has expired or was already used. Ask for a new one.",
  exhausted: "Too many wrong tries, so this code no longer works. Ask for a new one.",
  replaced: "That code is from another email. Use the newest one.",
  incorrect: "That code isn't right. Check it and try again.",
};

function hashCode(secret: string, challengeId: string, code: string): string {
  return hashWithSecret(secret, `code:${challengeId}:${code}`);
}

/** Runs the same queries and sends one mail whether or not `email` has an account. */
export async function issueChallenge(
  dependencies: Dependencies,
  { purpose, email, password, identity }: ChallengeRequest,
  { ip, log }: Pick<FastifyRequest, "ip" | "log">,
): Promise<{ challengeId: string }> {
  const { stores, mailer, secret, getNowMs } = dependencies;
  await enforceMailLimits(dependencies, email, ip);

  const challengeId = randomUUID();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  await stores.challenges.createChallenge({
    id: challengeId,
    purpose,
    email,
    passwordHash: password === undefined ? null : await hashPassword(password),
    identity: identity ?? null,
    codeHash: hashCode(secret, challengeId, code),
    attemptCount: 0,
    expiresAt: getNowMs() + minutesToMilliseconds(CODE_LIFETIME_MINUTES),
  });

  const hasAccount = (await stores.accounts.findByEmail(email)) !== undefined;
  try {
    await mailer.sendMail(composeChallengeMail({ to: email, purpose, code, hasAccount }));
  } catch (error) {
    log.error({ err: error }, "Sending mail failed");
    throw new ApiError("mail_failed");
  }
  return { challengeId };
}

function createCodeError(reason: keyof typeof CODE_MESSAGES): ApiError {
  return new ApiError("invalid_code", { message: CODE_MESSAGES[reason] });
}

/** Consumes the challenge if `code` is correct. Every failure is an `invalid_code`. */
export async function redeemChallenge(
  { stores, secret, getNowMs }: Dependencies,
  { challengeId, code }: { challengeId: string; code: string },
  allowedPurposes: ChallengePurpose[],
): Promise<Challenge> {
  function matchesCode({ id, codeHash }: Challenge): boolean {
    return timingSafeEqual(Buffer.from(codeHash), Buffer.from(hashCode(secret, id, code)));
  }

  const challenge = await stores.challenges.countAttempt(challengeId);
  if (!challenge || challenge.expiresAt <= getNowMs()) throw createCodeError("expired");
  if (challenge.attemptCount > MAX_CODE_ATTEMPTS) throw createCodeError("exhausted");
  if (!allowedPurposes.includes(challenge.purpose)) throw createCodeError("incorrect");

  if (!matchesCode(challenge)) {
    if (challenge.attemptCount === MAX_CODE_ATTEMPTS) throw createCodeError("exhausted");
    const addressChallenges = await stores.challenges.listChallenges(challenge.email);
    throw createCodeError(addressChallenges.some(matchesCode) ? "replaced" : "incorrect");
  }
  if (!(await stores.challenges.deleteChallenge(challengeId))) throw createCodeError("expired");
  return challenge;
}
