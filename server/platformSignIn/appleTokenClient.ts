import type { KeyObject } from "node:crypto";
import { decodeJwt, SignJWT } from "jose";
import { z } from "zod";
import { createUpstreamError } from "../http/upstreamError";

const APPLE_ORIGIN = "https://appleid.apple.com";
const REQUEST_TIMEOUT_MS = 5000;

const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

export type AppleCredentials = {
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
};

export type AppleTokenClient = {
  /** Returns the refresh token. Rejects unless `authorizationCode` was issued to `subject`. */
  exchangeCode(authorizationCode: string, subject: string): Promise<string>;
  revokeToken(refreshToken: string): Promise<void>;
};

export function createAppleTokenClient(
  { bundleId, teamId, keyId, privateKey }: AppleCredentials,
  baseUrl = APPLE_ORIGIN,
): AppleTokenClient {
  async function postForm(path: string, fields: Record<string, string>): Promise<string> {
    const clientSecret = await new SignJWT({ iss: teamId, sub: bundleId, aud: APPLE_ORIGIN })
      .setProtectedHeader({ alg: "ES256", kid: keyId })
      .setIssuedAt()
      .setExpirationTime("5 minutes")
      .sign(privateKey);
    const response = await fetch(`${baseUrl}${path}`, {
      method: "POST",
      body: new URLSearchParams({ client_id: bundleId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = await response.text();
    if (!response.ok) throw createUpstreamError(`Apple's ${path}`, response.status);
    return body;
  }

  return {
    async exchangeCode(authorizationCode, subject) {
      const body = await postForm("/auth/token", {
        grant_type: "authorization_code",
        code: authorizationCode,
      });
      const tokens = tokenResponseSchema.parse(JSON.parse(body));
      if (decodeJwt(tokens.id_token).sub !== subject) {
        throw new Error("authorizationCode was issued to a different subject");
      }
      return tokens.refresh_token;
    },

    async revokeToken(refreshToken) {
      await postForm("/auth/revoke", { token: refreshToken, token_type_hint: "refresh_token" });
    },
  };
}
