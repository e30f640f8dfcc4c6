import { randomUUID } from "node:crypto";
import Sqlite from "better-sqlite3";
import { openAccountStore, type AccountStore } from "@/db/accountStore";
import { openDatabase } from "@/db/database";
import type { SqlDriver, SqlValue } from "@/db/sqlDriver";

export type TestSqlDriver = SqlDriver & { connection: Sqlite.Database };

export function openTestSqlDriver(filePath = ":memory:"): TestSqlDriver {
  const connection = new Sqlite(filePath);
  return {
    connection,
    executeScript: async (sql) => void connection.exec(sql),
    async runQuery<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = connection.prepare<SqlValue[], Row>(sql);
      if (statement.reader) return statement.all(...parameters);
      statement.run(...parameters);
      return [];
    },
  };
}

type TestStoreOptions = { driver?: SqlDriver; accountId?: string; getNowMs?(): number };

/** By default, a new account in a new in-memory database, on the real clock. */
export async function openTestStore({
  driver = openTestSqlDriver(),
  accountId = randomUUID(),
  getNowMs = () => Date.now(),
}: TestStoreOptions = {}): Promise<AccountStore> {
  const environment = { getNowMs, createId: randomUUID };
  return openAccountStore(await openDatabase(driver), accountId, environment);
}
