import { openDatabase } from "@/server/database/connection";
import { migrateDatabase } from "@/server/database/migrate";
import { createPostgresStores } from "@/server/database/postgresStores";
import type { Stores } from "@/server/dependencies";
import type { HttpServer } from "@/server/http/httpServer";
import { createDatabaseIfMissing } from "./devDatabase";
import { createMemoryStores } from "./memory/memoryStores";

/** In-memory stores if `databaseUrl` is `null`. PostgreSQL connections close with `server`. */
export async function openDevStores(
  server: HttpServer,
  databaseUrl: string | null,
): Promise<Stores> {
  if (databaseUrl === null) return createMemoryStores();

  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  const database = openDatabase(databaseUrl, (error) =>
    server.log.warn({ err: error }, "A database connection was lost"),
  );
  server.addHook("onClose", () => database.$client.end());
  return createPostgresStores(database);
}
