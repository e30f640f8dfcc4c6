import { createHash, createHmac, randomBytes } from "node:crypto";

/** 256 random bits, as base64url. */
export function generateToken(): string {
  return randomBytes(32).toString("base64url");
}

export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("hex");
}

/** For low-entropy values, such as codes and addresses, whose plain hash could be brute-forced. */
export function hashWithSecret(secret: string, value: string): string {
  return createHmac("sha256", secret).update(value).digest("hex");
}
