import type { Session } from "@/domain/account";
import { MS_PER_DAY } from "@/domain/calendarDate";
import { toPublicAccount, type StoredAccount } from "../account/accountStore";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/apiError";
import { generateToken, hashToken } from "../tokens";

const IDLE_TIMEOUT_MS = 90 * MS_PER_DAY;
const ABSOLUTE_TIMEOUT_MS = 365 * MS_PER_DAY;
const MIN_EXTENSION_MS = MS_PER_DAY;

type SessionDependencies = Pick<Dependencies, "stores" | "getNowMs">;

export async function startSession(
  { stores, getNowMs }: SessionDependencies,
  account: StoredAccount,
): Promise<Session> {
  const token = generateToken();
  const createdAt = getNowMs();
  const wasCreated = await stores.sessions.createSession(
    hashToken(token),
    { accountId: account.id, createdAt, expiresAt: createdAt + IDLE_TIMEOUT_MS },
    account.passwordHash,
  );
  if (!wasCreated) throw new ApiError("invalid_credentials");
  return { token, account: toPublicAccount(account) };
}

/** Returns a live session's account id, and restarts its idle timeout at most once a day. */
export async function resumeSession(
  { stores, getNowMs }: SessionDependencies,
  tokenHash: string,
): Promise<string | null> {
  const nowMs = getNowMs();
  const session = await stores.sessions.findSession(tokenHash);
  if (!session || session.expiresAt <= nowMs) return null;

  const expiresAt = Math.min(nowMs + IDLE_TIMEOUT_MS, session.createdAt + ABSOLUTE_TIMEOUT_MS);
  if (expiresAt - session.expiresAt >= MIN_EXTENSION_MS) {
    await stores.sessions.extendSession(tokenHash, expiresAt);
  }
  return session.accountId;
}
