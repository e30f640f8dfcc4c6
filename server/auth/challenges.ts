import { randomInt, randomUUID, timingSafeEqual } from "node:crypto";
import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import type { FastifyRequest } from "fastify";
import { CODE_LENGTH } from "@/domain/account";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/apiError";
import { enforceMailLimits } from "../rateLimits/clientLimits";
import { hashWithSecret } from "../tokens";
import { CODE_LIFETIME_MINUTES, composeChallengeMail } from "./challengeMail";
import type { Challenge, ChallengePurpose } from "./challengeStore";
import { hashPassword } from "./passwords";

const MAX_CODE_ATTEMPTS = 5;

type ChallengeRequest = { purpose: ChallengePurpose; email: string; password?: string };

function hashCode(secret: string, challengeId: string, code: string): string {
  return hashWithSecret(secret, `code:${challengeId}:${code}`);
}

/** Runs the same queries and sends one mail whether or not `email` has an account. */
export async function issueChallenge(
  dependencies: Dependencies,
  { purpose, email, password }: ChallengeRequest,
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

/** Consumes the challenge if `code` is correct. Every failure is the same `invalid_code`. */
export async function redeemChallenge(
  { stores, secret, getNowMs }: Dependencies,
  { challengeId, code }: { challengeId: string; code: string },
  allowedPurposes: ChallengePurpose[],
): Promise<Challenge> {
  const challenge = await stores.challenges.countAttempt(challengeId);
  const codeHash = hashCode(secret, challengeId, code);
  const isValid =
    challenge !== undefined &&
    challenge.attemptCount <= MAX_CODE_ATTEMPTS &&
    challenge.expiresAt > getNowMs() &&
    allowedPurposes.includes(challenge.purpose) &&
    timingSafeEqual(Buffer.from(challenge.codeHash), Buffer.from(codeHash));
  if (!isValid || !(await stores.challenges.deleteChallenge(challengeId))) {
    throw new ApiError("invalid_code");
  }
  return challenge;
}
