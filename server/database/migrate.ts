import path from "node:path";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { withConnection } from "./connection";

// Resolves to the same directory from this file and from the bundle in server/dist.
const MIGRATIONS_DIRECTORY = path.join(__dirname, "../migrations");

/** Safe to call from several processes: each holds an advisory lock until it disconnects. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await withConnection(databaseUrl, async (client) => {
    await client.query("select pg_advisory_lock(hashtext('wheypoint migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
