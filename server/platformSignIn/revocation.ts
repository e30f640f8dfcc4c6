import type { FastifyBaseLogger } from "fastify";
import type { Dependencies } from "../dependencies";

/** Revokes queued refresh tokens. One that fails stays queued for the next maintenance run. */
export async function revokeAppleTokens(
  { appleTokenClient, stores }: Dependencies,
  refreshTokens: string[],
  log: FastifyBaseLogger,
): Promise<void> {
  if (!appleTokenClient) return;
  for (const refreshToken of refreshTokens) {
    try {
      await appleTokenClient.revokeToken(refreshToken);
      await stores.identities.deletePendingRevocation(refreshToken);
    } catch (error) {
      log.warn({ err: error }, "Revoking an Apple refresh token failed");
    }
  }
}
