import { dictionary } from "@zxcvbn-ts/language-common";
import argon2 from "argon2";
import { ApiError } from "../http/apiError";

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
