import { DatabaseError, escapeIdentifier } from "pg";
import { withConnection } from "@/server/database/connection";
import { describeError } from "@/server/describeError";

const UNKNOWN_DATABASE_CODE = "3D000";

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || "postgres://localhost:5432/wheypoint_dev";
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs a statement about the database at `databaseUrl` from its server's `postgres` database. */
async function administerDatabase(
  databaseUrl: string,
  createStatement: (quotedName: string) => string,
): Promise<void> {
  const quotedName = escapeIdentifier(decodeURI(new URL(databaseUrl).pathname.slice(1)));
  await withConnection(replaceDatabaseName(databaseUrl, "postgres"), (client) =>
    client.query(createStatement(quotedName)),
  );
}

async function checkDatabaseExists(databaseUrl: string): Promise<boolean> {
  try {
    return await withConnection(databaseUrl, async () => true);
  } catch (error) {
    if (error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_CODE) return false;
    throw error;
  }
}

/** Rejects with a one-line message that says what to do. */
export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    if (await checkDatabaseExists(databaseUrl)) return;
    await administerDatabase(
      databaseUrl,
      (name) => `create database ${name} encoding 'UTF8' template template0`,
    );
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL (${describeError(error)}): start it, or set DATABASE_URL to ` +
        "postgres://USER:PASSWORD@HOST:5432/wheypoint_dev with a user that may create databases.",
    );
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return administerDatabase(databaseUrl, (name) => `drop database if exists ${name} with (force)`);
}
