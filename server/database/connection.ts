import { Socket } from "node:net";
import { userInfo } from "node:os";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { Client, Pool, type ClientConfig } from "pg";

const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 20_000;
// After a failover, each pooled connection is replaced within the sum of these two timeouts.
const POOL_IDLE_TIMEOUT_MS = 5000;
const SOCKET_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 2000;

const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;

export type Database = NodePgDatabase & { $client: Pool };

/** Defaults to the operating system's user, as psql does; `pg` reads `USER`, which may be unset. */
function createClientConfig(databaseUrl: string): ClientConfig {
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has("user")) {
    url.searchParams.set("user", process.env.PGUSER ?? userInfo().username);
  }
  return { connectionString: url.href, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS };
}

/** A live server ends each statement in time, so a longer silence means that it is unreachable. */
function createSocketWithTimeout(): Socket {
  const socket = new Socket();
  return socket.setTimeout(SOCKET_TIMEOUT_MS, () =>
    socket.destroy(new Error(`No data from PostgreSQL for ${SOCKET_TIMEOUT_MS} ms`)),
  );
}

/** `onConnectionError` is called when a connection breaks. The pool replaces that connection. */
export function openDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
): Database {
  const pool = new Pool({
    ...createClientConfig(databaseUrl),
    stream: createSocketWithTimeout,
    idleTimeoutMillis: POOL_IDLE_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Releases the locks of a transaction whose connection this process has abandoned.
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
  });
  // The pool emits for idle clients only; a client inside a transaction needs its own listener.
  pool.on("error", onConnectionError);
  pool.on("connect", (client) => client.on("error", onConnectionError));

  const database = drizzle({ client: pool, ...DRIZZLE_OPTIONS });
  // Drizzle's own method never releases a client whose BEGIN fails, which would drain the pool.
  database.transaction = async (operation, config) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client, ...DRIZZLE_OPTIONS }).transaction(operation, config);
    } finally {
      client.release();
    }
  };
  return database;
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
