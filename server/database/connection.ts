import { userInfo } from "node:os";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { Client, Pool, type ClientConfig } from "pg";

const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 30_000;

export type Database = NodePgDatabase & { $client: Pool };

/** Defaults to the operating system's user, as psql does; `pg` reads `USER`, which may be unset. */
function createClientConfig(databaseUrl: string): ClientConfig {
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has("user")) {
    url.searchParams.set("user", process.env.PGUSER ?? userInfo().username);
  }
  return { connectionString: url.href, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS };
}

/** `onConnectionError` is called when a connection breaks. The pool replaces that connection. */
export function openDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
): Database {
  const pool = new Pool({
    ...createClientConfig(databaseUrl),
    statement_timeout: STATEMENT_TIMEOUT_MS,
  });
  // The pool emits for idle clients only; a client inside a transaction needs its own listener.
  pool.on("error", onConnectionError);
  pool.on("connect", (client) => client.on("error", onConnectionError));
  return drizzle({ client: pool, casing: "snake_case" });
}

/** Runs `operation` on a dedicated connection, and closes it afterwards. */
export async function withConnection<Result>(
  databaseUrl: string,
  operation: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client(createClientConfig(databaseUrl));
  await client.connect();
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}
