import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import { platformSignInRequestSchema } from "@/domain/account";
import { issueChallenge } from "../auth/challenges";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/apiError";
import type { HttpServer } from "../http/httpServer";
import { PUBLIC_ROUTE } from "../sessions/authentication";
import { startSession } from "../sessions/sessions";
import { generateToken, hashToken } from "../tokens";

const NONCE_LIFETIME_MS = minutesToMilliseconds(10);

export function registerPlatformSignInRoutes(server: HttpServer, dependencies: Dependencies): void {
  const { stores, identityProviders, appleTokenClient, getNowMs } = dependencies;

  /** A failed exchange does not block the sign-in, which the identity token has already proved. */
  async function fetchAppleRefreshToken(authorizationCode: string, subject: string) {
    try {
      return (await appleTokenClient?.exchangeCode(authorizationCode, subject)) ?? null;
    } catch (error) {
      server.log.warn({ err: error }, "Exchanging an Apple authorization code failed");
      return null;
    }
  }

  server.post("/v1/auth/nonce", { config: PUBLIC_ROUTE }, async () => {
    const nonce = generateToken();
    await stores.identities.createNonce(hashToken(nonce), getNowMs() + NONCE_LIFETIME_MS);
    return { nonce };
  });

  server.post(
    "/v1/auth/platform",
    { config: PUBLIC_ROUTE, schema: { body: platformSignInRequestSchema } },
    async (request, reply) => {
      const { provider, identityToken, nonce, authorizationCode } = request.body;
      const identityProvider = identityProviders[provider];
      if (!identityProvider) throw new ApiError("provider_unavailable");

      const claims = await identityProvider.verifyToken(identityToken, getNowMs());
      const isNonceValid =
        claims.nonce === nonce &&
        (await stores.identities.consumeNonce(hashToken(nonce), getNowMs()));
      if (!isNonceValid) throw new ApiError("invalid_identity");

      const refreshToken =
        provider === "apple" && authorizationCode
          ? await fetchAppleRefreshToken(authorizationCode, claims.subject)
          : null;
      const identity = { provider, subject: claims.subject, refreshToken };
      const { verifiedEmail: email, isEmailAuthority } = claims;
      if (email && !isEmailAuthority && !(await stores.identities.isIdentityLinked(identity))) {
        const challengeRequest = { purpose: "platformSignIn", email, identity } as const;
        const challenge = await issueChallenge(dependencies, challengeRequest, request);
        return reply.code(202).send({ ...challenge, email });
      }

      const account = await stores.identities.linkIdentity(
        identity,
        isEmailAuthority ? email : null,
      );
      return startSession(dependencies, account);
    },
  );
}
