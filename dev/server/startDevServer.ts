import cors from "@fastify/cors";
import type { FastifyRequest } from "fastify";
import { DATABASE_EPOCH_HEADER, SCHEMA_ID_HEADER } from "@/domain/sync/protocol";
import { registerApi } from "@/server/api";
import { createHttpServer } from "@/server/http/httpServer";
import { registerLapseRoute } from "./devAppStore";
import { createDevDependencies } from "./devDependencies";
import { registerDevRoutes } from "./devRoutes";
import { seedTestLogins } from "./seedTestLogins";
import { registerSwitches } from "./switches";

const LOOPBACK_HOSTS = ["localhost", "127.0.0.1", "[::1]"];

type DevServerOptions = {
  /** 0 picks a free port. */
  port: number;
  /** `null` keeps all data in memory. */
  databaseUrl: string | null;
  /** Whether to print each mail in the terminal. Defaults to `true`. */
  printMail?: boolean;
};

export type DevServer = { url: string; close(): Promise<void> };

/** The app's page is served from this computer: on loopback, or on the API's own host name. */
function isAppOrigin(origin: string | undefined, apiHostname: string): boolean {
  const hostname = URL.parse(origin ?? "")?.hostname;
  return hostname !== undefined && [...LOOPBACK_HOSTS, apiHostname].includes(hostname);
}

/** Starts the real routes over stand-ins, with the `/dev` routes and the test logins. */
export async function startDevServer({
  port,
  databaseUrl,
  printMail = true,
}: DevServerOptions): Promise<DevServer> {
  const server = createHttpServer({ log: { level: "warn" } });
  server.addHook("preClose", async () => server.server.closeAllConnections());
  try {
    const { dependencies, mailbox, identityServer, appStore } = await createDevDependencies(
      server,
      {
        databaseUrl,
        printMail,
        getNowMs: Date.now,
      },
    );
    await seedTestLogins(dependencies);

    await server.register(cors, {
      delegator: async (request: FastifyRequest) => ({
        origin: isAppOrigin(request.headers.origin, request.hostname),
        methods: ["GET", "POST", "PUT", "DELETE"],
        exposedHeaders: ["retry-after", DATABASE_EPOCH_HEADER, SCHEMA_ID_HEADER],
        maxAge: 7200,
      }),
    });
    registerSwitches(server);
    registerDevRoutes(server, mailbox, identityServer);
    registerLapseRoute(server, appStore);
    await registerApi(server, dependencies);

    const url = await server.listen({ host: process.env.API_HOST || "127.0.0.1", port });
    return { url, close: () => server.close() };
  } catch (error) {
    await server.close();
    throw error;
  }
}
