import { generateKeyPairSync, randomUUID } from "node:crypto";
import Fastify from "fastify";
import { jwtVerify, SignJWT, type JWTPayload } from "jose";
import { createAppleTokenClient } from "@/server/platformSignIn/appleTokenClient";
import { createIdentityProvider, type ProviderName } from "@/server/platformSignIn/identityTokens";
import { hashToken } from "@/server/tokens";

const ISSUERS = { apple: "https://appleid.apple.com", google: "https://accounts.google.com" };
const AUDIENCES = { apple: "app.wheypoint.dev", google: "wheypoint-dev-client" };
const APPLE_TEAM_ID = "DEVTEAM000";
const KEY_ID = "dev-key";

/** `claims` overrides the defaults, to issue a token that must be refused. */
export type TokenRequest = {
  provider: ProviderName;
  email: string;
  nonce: string;
  claims?: JWTPayload;
};

type FormRoute = { Body: Record<string, string | undefined> };

/** A loopback stand-in for Apple's and Google's key servers, and Apple's token endpoints. */
export async function startIdentityServer(getNowMs: () => number) {
  const signingKeys = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const clientKeys = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const identityTokensByCode = new Map<string | undefined, string>();
  const state = { isDown: false, activeRefreshTokens: new Set<string | undefined>() };

  async function isAuthenticClient({ client_id, client_secret = "" }: FormRoute["Body"]) {
    const expectedClaims = {
      issuer: APPLE_TEAM_ID,
      subject: AUDIENCES.apple,
      audience: ISSUERS.apple,
    };
    return jwtVerify(client_secret, clientKeys.publicKey, expectedClaims).then(
      () => client_id === AUDIENCES.apple,
      () => false,
    );
  }

  const server = Fastify({ forceCloseConnections: true });
  server.addContentTypeParser(
    "application/x-www-form-urlencoded",
    { parseAs: "string" },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(String(body)))),
  );
  server.addHook<FormRoute>("preHandler", async ({ method, body }, reply) => {
    if (state.isDown) return reply.code(503).send();
    if (method === "POST" && !(await isAuthenticClient(body))) {
      return reply.code(400).send({ error: "invalid_client" });
    }
  });
  server.get("/keys", async () => ({
    keys: [{ ...signingKeys.publicKey.export({ format: "jwk" }), kid: KEY_ID, alg: "RS256" }],
  }));
  server.post<FormRoute>("/auth/token", async ({ body }, reply) => {
    const identityToken = identityTokensByCode.get(body.code);
    if (body.grant_type !== "authorization_code" || !identityTokensByCode.delete(body.code)) {
      return reply.code(400).send({ error: "invalid_grant" });
    }
    const refreshToken = randomUUID();
    state.activeRefreshTokens.add(refreshToken);
    return { refresh_token: refreshToken, id_token: identityToken };
  });
  server.post<FormRoute>("/auth/revoke", async ({ body }, reply) => {
    state.activeRefreshTokens.delete(body.token);
    return reply.send();
  });
  const url = await server.listen({ host: "127.0.0.1", port: 0 });

  async function issueToken({ provider, email, nonce, claims }: TokenRequest) {
    const nowSeconds = Math.floor(getNowMs() / 1000);
    const identityToken = await new SignJWT({
      iss: ISSUERS[provider],
      aud: AUDIENCES[provider],
      sub: hashToken(`${provider}:${email}`),
      iat: nowSeconds,
      exp: nowSeconds + 600,
      email,
      email_verified: true,
      nonce,
      ...claims,
    })
      .setProtectedHeader({ alg: "RS256", kid: KEY_ID })
      .sign(signingKeys.privateKey);
    if (provider === "google") return { identityToken };

    const authorizationCode = randomUUID();
    identityTokensByCode.set(authorizationCode, identityToken);
    return { identityToken, authorizationCode };
  }

  return {
    state,
    issueToken,
    identityProviders: {
      apple: createIdentityProvider("apple", AUDIENCES.apple, `${url}/keys`),
      google: createIdentityProvider("google", AUDIENCES.google, `${url}/keys`),
    },
    appleTokenClient: createAppleTokenClient(
      {
        bundleId: AUDIENCES.apple,
        teamId: APPLE_TEAM_ID,
        keyId: KEY_ID,
        privateKey: clientKeys.privateKey,
      },
      url,
    ),
    close: () => server.close(),
  };
}

export type IdentityServer = Awaited<ReturnType<typeof startIdentityServer>>;
