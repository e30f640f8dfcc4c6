import type { SqlDriver, SqlValue } from "@/db/sqlDriver";
import { FOOD_TABLE_PATH } from "@/dev/tableFoods";
import { openTestSqlDriver } from "../../support/sqlite";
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
  driver: SqlDriver;
  initAsync = jest.fn();

  constructor(path: string) {
    this.driver = path.includes("food-table")
      ? openTestSqlDriver(FOOD_TABLE_PATH)
      : phone.sqlDriver;
  }

  execAsync(sql: string) {
    return this.driver.executeScript(sql);
  }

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
