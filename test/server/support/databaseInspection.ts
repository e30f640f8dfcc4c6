import { execFileSync } from "node:child_process";
import { escapeIdentifier } from "pg";
import { expect } from "vitest";
import { withConnection } from "@/server/database/connection";
import { MAX_ACCOUNT_BYTES } from "@/server/sync/recordStore";

export async function queryDatabase(databaseUrl: string, text: string, values?: unknown[]) {
  const { rows } = await withConnection(databaseUrl, (client) => client.query(text, values));
  return rows;
}

/** The rows of every non-empty table in the catalog, by table name. */
export async function readAllTables(databaseUrl: string) {
  const tables = await queryDatabase(
    databaseUrl,
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const rowsByTable: Record<string, Record<string, unknown>[]> = {};
  for (const { tablename } of tables) {
    const rows = await queryDatabase(databaseUrl, `select * from ${escapeIdentifier(tablename)}`);
    if (rows.length > 0) rowsByTable[tablename] = rows;
  }
  return rowsByTable;
}

export async function waitForBlockedQueries(databaseUrl: string, queryCount: number) {
  const text =
    "select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  await expect
    .poll(() => queryDatabase(databaseUrl, text), { timeout: 20_000 })
    .toHaveLength(queryCount);
}

/** Dumps the database as docs/operating.md says. Returns the function that restores the dump. */
export function backUpDatabase(databaseUrl: string) {
  const input = execFileSync("pg_dump", ["--format=custom", databaseUrl]);
  return function restoreBackup(targetUrl = databaseUrl): void {
    const options = ["--clean", "--if-exists", "--no-owner", "--single-transaction"];
    execFileSync("pg_restore", [...options, "--dbname", targetUrl], { input });
  };
}

/** Sets the account's counter of stored bytes to the limit. */
export async function fillAccountStorage(databaseUrl: string, accountId: string): Promise<void> {
  const text = "update accounts set stored_bytes = $1 where id = $2";
  await queryDatabase(databaseUrl, text, [MAX_ACCOUNT_BYTES, accountId]);
}
