import { randomUUID } from "node:crypto";
import Sqlite from "better-sqlite3";
import { openAccountStore, type AccountStore, type StoreEnvironment } from "@/db/accountStore";
import { openDatabase } from "@/db/database";
import type { SqlDriver, SqlValue } from "@/db/sqlDriver";

export type TestSqlDriver = SqlDriver & { connection: Sqlite.Database };

/** `source` is a file path, or the result of `connection.serialize()`. */
export function openTestSqlDriver(source: string | Buffer = ":memory:"): TestSqlDriver {
  const connection = new Sqlite(source);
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

type TestStoreOptions = Partial<StoreEnvironment> & { driver?: SqlDriver; accountId?: string };

/** By default, a new account in a new in-memory database, on the real clock. */
export async function openTestStore({
  driver = openTestSqlDriver(),
  accountId = randomUUID(),
  getNowMs = () => Date.now(),
  createId = randomUUID,
}: TestStoreOptions = {}): Promise<AccountStore> {
  return openAccountStore(await openDatabase(driver), accountId, { getNowMs, createId });
}
