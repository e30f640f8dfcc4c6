import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import type { FastifyBaseLogger } from "fastify";
import { recheckDuePurchases } from "../billing/recheckPurchases";
import type { Dependencies } from "../dependencies";
import type { HttpServer } from "../http/httpServer";
import { revokeAppleTokens } from "../platformSignIn/revocation";

const MAINTENANCE_INTERVAL_MS = minutesToMilliseconds(10);

/** Idempotent, so every process runs it without coordination. */
export async function runMaintenance(
  dependencies: Dependencies,
  log: FastifyBaseLogger,
): Promise<void> {
  const { stores, getNowMs } = dependencies;
  await stores.deleteExpiredRows(getNowMs());
  await revokeAppleTokens(dependencies, await stores.identities.listPendingRevocations(), log);
  await recheckDuePurchases(dependencies, log);
}

export function scheduleMaintenance(server: HttpServer, dependencies: Dependencies): void {
  let timer: ReturnType<typeof setInterval> | undefined;
  server.addHook("onListen", async () => {
    timer = setInterval(() => {
      runMaintenance(dependencies, server.log).catch((error: unknown) =>
        server.log.error({ err: error }, "Maintenance failed"),
      );
    }, MAINTENANCE_INTERVAL_MS);
  });
  server.addHook("onClose", async () => clearInterval(timer));
}
