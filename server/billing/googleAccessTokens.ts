import type { KeyObject } from "node:crypto";
import { secondsToMilliseconds } from "date-fns/secondsToMilliseconds";
import { SignJWT } from "jose";
import { z } from "zod";
import { createUpstreamError } from "../http/upstreamError";
import { STORE_REQUEST_TIMEOUT_MS } from "./billingClient";

const PUBLISHER_SCOPE = "https://www.googleapis.com/auth/androidpublisher";
const EXPIRY_MARGIN_SECONDS = 300;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

export type ServiceAccount = { email: string; privateKey: KeyObject };

/** Returns a function that yields a cached OAuth 2.0 access token for the Play Developer API. */
export function createAccessTokenProvider(
  { email, privateKey }: ServiceAccount,
  tokenUrl: string,
  getNowMs: () => number,
): () => Promise<string> {
  let cached = { accessToken: "", expiresAt: 0 };

  return async () => {
    if (getNowMs() < cached.expiresAt) return cached.accessToken;

    const assertion = await new SignJWT({ iss: email, aud: tokenUrl, scope: PUBLISHER_SCOPE })
      .setProtectedHeader({ alg: "RS256", typ: "JWT" })
      .setIssuedAt()
      .setExpirationTime("10 minutes")
      .sign(privateKey);
    const response = await fetch(tokenUrl, {
      method: "POST",
      body: new URLSearchParams({
        grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
        assertion,
      }),
      signal: AbortSignal.timeout(STORE_REQUEST_TIMEOUT_MS),
    });
    const body = await response.text();
    if (!response.ok) throw createUpstreamError("Google's token endpoint", response.status);

    const token = tokenResponseSchema.parse(JSON.parse(body));
    const lifetimeMs = secondsToMilliseconds(token.expires_in - EXPIRY_MARGIN_SECONDS);
    cached = { accessToken: token.access_token, expiresAt: getNowMs() + lifetimeMs };
    return cached.accessToken;
  };
}
