import Sqlite from "better-sqlite3";
import { createFoodCatalog } from "@/data/foodCatalog";
import type { Queryable, SqlValue } from "@/db/sqlDriver";
import { FOOD_TABLE_PATH } from "@/dev/tableFoods";
import type { FoodCatalog } from "@/domain/search/foodFinder";

/** The bundled table, read-only. It reuses prepared statements, as the app's driver does. */
export async function openFoodDatabase(): Promise<Queryable> {
  const connection = new Sqlite(FOOD_TABLE_PATH, { readonly: true });
  const statementsBySql = new Map<string, Sqlite.Statement<SqlValue[]>>();
  return {
    async runQuery<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = statementsBySql.get(sql) ?? connection.prepare(sql);
      statementsBySql.set(sql, statement);
      return statement.all(...parameters) as Row[];
    },
  };
}

/** A new catalog with empty caches. */
export function openFoodCatalog(): FoodCatalog {
  return createFoodCatalog(openFoodDatabase);
}
