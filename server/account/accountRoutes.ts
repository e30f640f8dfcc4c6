import { changePasswordRequestSchema } from "@/domain/account";
import { assertUncommonPassword, hashPassword, verifyPassword } from "../auth/passwords";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/apiError";
import type { HttpServer } from "../http/httpServer";
import { revokeAppleTokens } from "../platformSignIn/revocation";
import { enforceRateLimit, hashSubject } from "../rateLimits/rateLimits";
import { toPublicAccount, type StoredAccount } from "./accountStore";

export function registerAccountRoutes(server: HttpServer, dependencies: Dependencies): void {
  const { accounts } = dependencies.stores;

  async function getAccount(accountId: string): Promise<StoredAccount> {
    const account = await accounts.findById(accountId);
    if (!account) throw new ApiError("unauthorized");
    return account;
  }

  server.get("/v1/account", async ({ accountId }) => toPublicAccount(await getAccount(accountId)));

  server.put(
    "/v1/account/password",
    { schema: { body: changePasswordRequestSchema } },
    async ({ accountId, tokenHash, body }, reply) => {
      assertUncommonPassword(body.newPassword);
      await enforceRateLimit(dependencies, "passwordAttempts", accountId);
      const { passwordHash } = await getAccount(accountId);
      const isCorrect = await verifyPassword(passwordHash, body.currentPassword);
      if (passwordHash === null || !isCorrect) throw new ApiError("wrong_password");

      const wasChanged = await accounts.setPassword(
        accountId,
        await hashPassword(body.newPassword),
        {
          keptTokenHash: tokenHash,
          expectedPasswordHash: passwordHash,
        },
      );
      if (!wasChanged) throw new ApiError("wrong_password");
      return reply.code(204).send();
    },
  );

  server.delete("/v1/account", async ({ accountId, log }, reply) => {
    const { email } = await getAccount(accountId);
    const subjects = email ? [accountId, email] : [accountId];
    const subjectHashes = subjects.map((subject) => hashSubject(dependencies, subject));
    const refreshTokens = await accounts.deleteAccount(accountId, subjectHashes);
    await revokeAppleTokens(dependencies, refreshTokens, log);
    return reply.code(204).send();
  });
}
