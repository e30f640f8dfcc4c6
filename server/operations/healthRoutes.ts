import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/apiError";
import type { HttpServer } from "../http/httpServer";
import { PUBLIC_ROUTE } from "../sessions/authentication";

export function registerHealthRoutes(server: HttpServer, { stores }: Dependencies): void {
  server.get("/health", { config: PUBLIC_ROUTE }, async ({ log }) => {
    try {
      await stores.checkConnection();
    } catch (error) {
      log.error({ err: error }, "The database is unreachable");
      throw new ApiError("unavailable");
    }
    return { status: "ok" };
  });
}
