import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from "expo-sqlite";
import type { SqlDriver, SqlValue } from "@/db/sqlDriver";

export async function openExpoSqlDriver(): Promise<SqlDriver> {
  return createExpoSqlDriver(await openDatabaseAsync("wheypoint.db"));
}

export function createExpoSqlDriver(connection: SQLiteDatabase): SqlDriver {
  // Reuse saves two of a query's four calls to the native side. The app has a fixed set of statements.
  const statementsBySql = new Map<string, SQLiteStatement>();

  async function runQuery<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    const statement = statementsBySql.get(sql) ?? (await connection.prepareAsync(sql));
    statementsBySql.set(sql, statement);
    const result = await statement.executeAsync<Row>(parameters);
    return result.getAllAsync();
  }

  return { executeScript: (sql) => connection.execAsync(sql), runQuery };
}
