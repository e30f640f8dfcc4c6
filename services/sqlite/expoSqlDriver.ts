import { openDatabaseAsync } from "expo-sqlite";
import type { SqlDriver } from "@/db/sqlDriver";

export async function openExpoSqlDriver(): Promise<SqlDriver> {
  const connection = await openDatabaseAsync("wheypoint.db");
  return {
    executeScript: (sql) => connection.execAsync(sql),
    runQuery: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
  };
}
