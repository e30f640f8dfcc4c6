import { registerAccountRoutes } from "./account/accountRoutes";
import { registerAuthRoutes } from "./auth/authRoutes";
import { registerBillingRoutes } from "./billing/billingRoutes";
import type { Dependencies } from "./dependencies";
import { registerExportRoutes } from "./export/exportRoutes";
import type { HttpServer } from "./http/httpServer";
import { registerLegalRoutes } from "./legal/legalRoutes";
import { registerHealthRoutes } from "./operations/healthRoutes";
import { scheduleMaintenance } from "./operations/maintenance";
import { registerPlatformSignInRoutes } from "./platformSignIn/platformSignInRoutes";
import { limitRequestsByAccount } from "./rateLimits/accountLimits";
import { limitRequestsByClient } from "./rateLimits/clientLimits";
import { registerRecordRoutes } from "./records/recordRoutes";
import { requireSessionByDefault } from "./sessions/authentication";
import { registerSessionRoutes } from "./sessions/sessionRoutes";
import { registerSyncRoutes } from "./sync/syncRoutes";

/** Adds every route to `server`, in a scope where a session is required unless a route opts out. */
export async function registerApi(server: HttpServer, dependencies: Dependencies): Promise<void> {
  await server.register(async (apiScope: HttpServer) => {
    requireSessionByDefault(apiScope, dependencies);
    limitRequestsByAccount(apiScope, dependencies);
    scheduleMaintenance(apiScope, dependencies);

    registerHealthRoutes(apiScope, dependencies);
    registerLegalRoutes(apiScope, dependencies);
    registerSessionRoutes(apiScope, dependencies);
    registerAccountRoutes(apiScope, dependencies);
    registerSyncRoutes(apiScope, dependencies);
    registerRecordRoutes(apiScope, dependencies);
    registerExportRoutes(apiScope, dependencies);
    registerBillingRoutes(apiScope, dependencies);

    await apiScope.register(async (signInScope: HttpServer) => {
      limitRequestsByClient(signInScope, dependencies);
      registerAuthRoutes(signInScope, dependencies);
      registerPlatformSignInRoutes(signInScope, dependencies);
    });
  });
}
