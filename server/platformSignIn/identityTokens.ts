import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from "jose";
import { z } from "zod";
import { emailSchema } from "@/domain/account";
import { ApiError } from "../http/apiError";

const PROVIDER_ENDPOINTS = {
  apple: { issuers: ["https://appleid.apple.com"], keysUrl: "https://appleid.apple.com/auth/keys" },
  google: {
    issuers: ["https://accounts.google.com", "accounts.google.com"],
    keysUrl: "https://www.googleapis.com/oauth2/v3/certs",
  },
};

/** The mailboxes that a provider runs. Any other address may have changed hands since it was verified. */
const PROVIDER_EMAIL_PATTERNS: Record<ProviderName, RegExp> = {
  apple: /@(icloud\.com|me\.com|mac\.com|privaterelay\.appleid\.com|private\.icloud\.com)$/,
  google: /@gmail\.com$/,
};

const CLOCK_TOLERANCE_SECONDS = 30;

const claimsSchema = z.object({
  sub: z.string().regex(/^[\x21-\x7e]{1,255}$/),
  nonce: z.string(),
  email: z.string().optional(),
  // Apple sends this claim as a boolean or as a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
  /** The Google Workspace domain that hosts the user. */
  hd: z.string().optional(),
});

export type ProviderName = keyof typeof PROVIDER_ENDPOINTS;
type IdentityClaims = {
  subject: string;
  nonce: string;
  verifiedEmail: string | null;
  /** The provider controls the mailbox of `verifiedEmail`, so the user still owns it. */
  isEmailAuthority: boolean;
};

type IdentityProvider = {
  /** Checks the signature, issuer, audience and expiry. The caller checks the nonce. */
  verifyToken(identityToken: string, nowMs: number): Promise<IdentityClaims>;
};

/** A provider that the operator has not configured is absent. */
export type IdentityProviders = Partial<Record<ProviderName, IdentityProvider>>;

/** Distinguishes an outage of the key server from a token that names an unknown key. */
function createKeyResolver(keysUrl: string): JWTVerifyGetKey {
  const getRemoteKey = createRemoteJWKSet(new URL(keysUrl));
  return (header, token) =>
    getRemoteKey(header, token).catch((error: unknown) => {
      const isUnknownKey =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw new ApiError(isUnknownKey ? "invalid_identity" : "unavailable");
    });
}

export function createIdentityProvider(
  name: ProviderName,
  audience: string,
  keysUrl = PROVIDER_ENDPOINTS[name].keysUrl,
): IdentityProvider {
  const getKey = createKeyResolver(keysUrl);

  return {
    async verifyToken(identityToken, nowMs) {
      try {
        const { payload } = await jwtVerify(identityToken, getKey, {
          algorithms: ["RS256"],
          issuer: PROVIDER_ENDPOINTS[name].issuers,
          audience,
          requiredClaims: ["exp"],
          currentDate: new Date(nowMs),
          clockTolerance: CLOCK_TOLERANCE_SECONDS,
        });
        const claims = claimsSchema.parse(payload);
        const email = emailSchema.safeParse(claims.email).data ?? null;
        return {
          subject: claims.sub,
          nonce: claims.nonce,
          verifiedEmail: claims.email_verified ? email : null,
          isEmailAuthority:
            PROVIDER_EMAIL_PATTERNS[name].test(email ?? "") || (name === "google" && !!claims.hd),
        };
      } catch (error) {
        throw error instanceof ApiError ? error : new ApiError("invalid_identity");
      }
    },
  };
}
