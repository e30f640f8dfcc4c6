import type { Dependencies } from "../dependencies";
import type { HttpServer } from "../http/httpServer";
import { getEntitlement } from "./entitlement";

export function registerBillingRoutes(server: HttpServer, dependencies: Dependencies): void {
  server.get("/v1/entitlement", ({ accountId }) => getEntitlement(dependencies, accountId));
}
