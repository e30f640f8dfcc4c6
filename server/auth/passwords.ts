import { dictionary } from "@zxcvbn-ts/language-common";
import argon2 from "argon2";
import type { PasswordChange } from "../account/accountStore";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/apiError";
import { hashToken } from "../tokens";

const ARGON2_OPTIONS = {
  type: argon2.argon2id,
  memoryCost: 12 * 1024,
  timeCost: 3,
  parallelism: 1,
} as const;

const COMMON_PASSWORDS = new Set(dictionary["passwords-common"]);

/** Keyboards encode the same accented letter in different ways. */
function normalizePassword(password: string): string {
  return password.normalize("NFKC");
}

export function assertUncommonPassword(password: string): void {
  if (COMMON_PASSWORDS.has(normalizePassword(password).toLowerCase())) {
    throw new ApiError("common_password");
  }
}

export function hashPassword(password: string): Promise<string> {
  return argon2.hash(normalizePassword(password), ARGON2_OPTIONS);
}

/** Computes one hash even when `passwordHash` is `null`, so that timing reveals no account. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash !== null) return argon2.verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}

/** Stores `passwordHash` as `AccountStore.setPassword` does, and revokes the old one for good. */
export async function replacePassword(
  { stores, revocationLog }: Dependencies,
  accountId: string,
  passwordHash: string,
  change?: PasswordChange,
): Promise<boolean> {
  const passwordVersion = await stores.accounts.setPassword(accountId, passwordHash, change);
  if (passwordVersion === null) return false;
  const accountHash = hashToken(accountId);
  await revocationLog.appendRevocations([{ type: "passwordChange", accountHash, passwordVersion }]);
  return true;
}
