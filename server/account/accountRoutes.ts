import { changePasswordRequestSchema } from "@/domain/account";
import {
  assertUncommonPassword,
  hashPassword,
  replacePassword,
  verifyPassword,
} from "../auth/passwords";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/apiError";
import type { HttpServer } from "../http/httpServer";
import { revokeAppleTokens } from "../platformSignIn/revocation";
import { enforceRateLimit, hashSubject } from "../rateLimits/rateLimits";
import { hashToken } from "../tokens";
import { toPublicAccount, type StoredAccount } from "./accountStore";

export function registerAccountRoutes(server: HttpServer, dependencies: Dependencies): void {
  const { accounts } = dependencies.stores;
  const { revocationLog } = dependencies;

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
      // A retry after a lost reply finds the new password in place, which proves as much.
      const isCorrect =
        (await verifyPassword(passwordHash, body.currentPassword)) ||
        (await verifyPassword(passwordHash, body.newPassword));
      if (passwordHash === null || !isCorrect) throw new ApiError("wrong_password");

      const newPasswordHash = await hashPassword(body.newPassword);
      const change = { keptTokenHash: tokenHash, expectedPasswordHash: passwordHash };
      const wasChanged = await replacePassword(dependencies, accountId, newPasswordHash, change);
      if (!wasChanged) throw new ApiError("wrong_password");
      return reply.code(204).send();
    },
  );

  server.delete("/v1/account", async ({ accountId, log }, reply) => {
    const { email } = await getAccount(accountId);
    const subjects = email ? [accountId, email] : [accountId];
    const subjectHashes = subjects.map((subject) => hashSubject(dependencies, subject));
    const refreshTokens = await accounts.deleteAccount(accountId, subjectHashes);
    await revocationLog.appendRevocations([
      { type: "accountDeletion", accountHash: hashToken(accountId) },
    ]);
    await revokeAppleTokens(dependencies, refreshTokens, log);
    return reply.code(204).send();
  });
}
