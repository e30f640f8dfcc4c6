import { deviceTokenSchema } from "@/domain/account";
import type { Dependencies } from "../dependencies";
import type { HttpServer } from "../http/httpServer";

export function registerSessionRoutes(
  server: HttpServer,
  { stores, revocationLog }: Dependencies,
): void {
  server.post("/v1/auth/sign-out", async ({ tokenHash }, reply) => {
    await stores.sessions.deleteSession(tokenHash);
    await revocationLog.appendRevocations([{ type: "signOut", tokenHash }]);
    return reply.code(204).send();
  });

  server.put(
    "/v1/device-token",
    { schema: { body: deviceTokenSchema } },
    async ({ tokenHash, body }, reply) => {
      await stores.sessions.setDeviceToken(tokenHash, body);
      return reply.code(204).send();
    },
  );
}
