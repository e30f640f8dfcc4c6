import {
  accountStatusRequestSchema,
  codeRequestSchema,
  confirmCodeRequestSchema,
  resetPasswordRequestSchema,
  signInRequestSchema,
  signUpRequestSchema,
  type AccountStatus,
} from "@/domain/account";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/apiError";
import type { HttpServer } from "../http/httpServer";
import { enforcePasswordLimits } from "../rateLimits/clientLimits";
import { PUBLIC_ROUTE } from "../sessions/authentication";
import { startSession } from "../sessions/sessions";
import { issueChallenge, redeemChallenge } from "./challenges";
import type { Challenge } from "./challengeStore";
import { assertUncommonPassword, hashPassword, replacePassword, verifyPassword } from "./passwords";

const CODE_REQUEST_ROUTES = [
  { url: "/v1/auth/code", purpose: "signIn" },
  { url: "/v1/auth/password-reset", purpose: "passwordReset" },
] as const;

export function registerAuthRoutes(server: HttpServer, dependencies: Dependencies): void {
  const { accounts, identities } = dependencies.stores;

  function resolveAccount({ purpose, email, passwordHash, identity }: Challenge) {
    if (identity) return identities.linkIdentity(identity, email);
    if (purpose === "signUp") return accounts.findOrCreate(email, passwordHash);
    return accounts.findByEmail(email);
  }

  async function readAccountStatus(accountId: string): Promise<AccountStatus> {
    if (await accounts.findById(accountId)) return "active";
    return (await accounts.wasDeleted(accountId)) ? "deleted" : "unknown";
  }

  server.post(
    "/v1/auth/sign-up",
    { config: PUBLIC_ROUTE, schema: { body: signUpRequestSchema } },
    async ({ body, ip, log }, reply) => {
      assertUncommonPassword(body.password);
      const challenge = await issueChallenge(
        dependencies,
        { ...body, purpose: "signUp" },
        { ip, log },
      );
      return reply.code(202).send(challenge);
    },
  );

  for (const { url, purpose } of CODE_REQUEST_ROUTES) {
    server.post(
      url,
      { config: PUBLIC_ROUTE, schema: { body: codeRequestSchema } },
      async ({ body, ip, log }, reply) => {
        const challenge = await issueChallenge(dependencies, { ...body, purpose }, { ip, log });
        return reply.code(202).send(challenge);
      },
    );
  }

  server.post(
    "/v1/auth/confirm",
    { config: PUBLIC_ROUTE, schema: { body: confirmCodeRequestSchema } },
    async ({ body }) => {
      const challenge = await redeemChallenge(dependencies, body, [
        "signUp",
        "signIn",
        "platformSignIn",
      ]);
      const account = await resolveAccount(challenge);
      if (!account) throw new ApiError("invalid_code");
      const wasPasswordIgnored =
        challenge.passwordHash !== null && challenge.passwordHash !== account.passwordHash;
      return { ...(await startSession(dependencies, account)), wasPasswordIgnored };
    },
  );

  server.post(
    "/v1/auth/sign-in",
    { config: PUBLIC_ROUTE, schema: { body: signInRequestSchema } },
    async ({ body, ip }) => {
      await enforcePasswordLimits(dependencies, body.email, ip);
      const account = await accounts.findByEmail(body.email);
      const isCorrect = await verifyPassword(account?.passwordHash ?? null, body.password);
      if (!account || !isCorrect) throw new ApiError("invalid_credentials");
      return startSession(dependencies, account);
    },
  );

  server.post(
    "/v1/auth/password-reset/confirm",
    { config: PUBLIC_ROUTE, schema: { body: resetPasswordRequestSchema } },
    async ({ body }) => {
      // Checked first, so that a refused password does not consume the code.
      assertUncommonPassword(body.password);
      const { email } = await redeemChallenge(dependencies, body, ["passwordReset"]);
      const account = await accounts.findByEmail(email);
      if (!account) throw new ApiError("invalid_code");
      const passwordHash = await hashPassword(body.password);
      await replacePassword(dependencies, account.id, passwordHash);
      return startSession(dependencies, { ...account, passwordHash });
    },
  );

  server.post(
    "/v1/auth/account-status",
    { config: PUBLIC_ROUTE, schema: { body: accountStatusRequestSchema } },
    async ({ body }) => ({ status: await readAccountStatus(body.accountId) }),
  );
}
