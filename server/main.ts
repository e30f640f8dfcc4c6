import closeWithGrace from "close-with-grace";
import { registerApi } from "./api";
import { openDatabase } from "./database/connection";
import { migrateDatabase } from "./database/migrate";
import { createPostgresStores } from "./database/postgresStores";
import { describeError } from "./describeError";
import { createHttpServer } from "./http/httpServer";
import { createProductionDependencies } from "./productionDependencies";
import { startRevocationReplay } from "./revocations/replayRevocations";
import { parseSettings } from "./settings";

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function main(): Promise<void> {
  const settings = parseSettings(process.env);
  const server = createHttpServer({
    log: { level: settings.LOG_LEVEL },
    trustedProxies: settings.TRUSTED_PROXIES,
  });

  await migrateDatabase(settings.DATABASE_URL);
  const database = openDatabase(settings.DATABASE_URL, (error) =>
    server.log.warn({ err: error }, "A database connection was lost"),
  );
  const dependencies = await createProductionDependencies(settings, createPostgresStores(database));
  const stopRevocationReplay = await startRevocationReplay(database, dependencies, server.log);
  await registerApi(server, dependencies);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err, signal }) => {
    if (err) server.log.error({ err }, "Uncaught error");
    server.log.info({ signal }, "Shutting down");
    stopRevocationReplay();
    await server.close();
    await database.$client.end();
  });
  await server.listen({ host: settings.API_HOST, port: settings.API_PORT });
}

main().catch((error: unknown) => {
  console.error(`The server could not start. ${describeError(error)}`);
  process.exit(1);
});
