import type { SqlValue } from "@/db/sqlDriver";
import { phone } from "./phone";

class NativeStatement {
  sql = "";
  rows: Record<string, SqlValue>[] = [];

  async runAsync({ driver }: NativeDatabase, parametersByIndex: Record<number, SqlValue>) {
    this.rows = await driver.runQuery(this.sql, Object.values(parametersByIndex));
    return { firstRowValues: Object.values(this.rows[0] ?? {}) };
  }

  async getAllAsync() {
    return Array.from(this.rows.slice(1), Object.values);
  }

  async getColumnNamesAsync() {
    return Object.keys(this.rows[0] ?? {});
  }

  async finalizeAsync() {
    this.rows = [];
  }
}

class NativeDatabase {
  driver = phone.sqlDriver;
  initAsync = jest.fn();
  execAsync = this.driver.executeScript;

  async prepareAsync(statement: NativeStatement, sql: string) {
    statement.sql = sql;
  }
}

/** The native half of expo-sqlite, on better-sqlite3. */
export const sqliteModule = {
  defaultDatabaseDirectory: "/databases",
  ensureDatabasePathExistsAsync: jest.fn(),
  NativeDatabase,
  NativeStatement,
};
