import { Asset } from "expo-asset";
import { deserializeDatabaseAsync } from "expo-sqlite";
import type { SqlDriver } from "@/db/sqlDriver";
import { createExpoSqlDriver } from "@/services/sqlite/expoSqlDriver";

// Fetched at launch, so that the table is there when the browser goes offline, as it is on a phone.
const tableResponse = fetch(Asset.fromModule(require("@/data/foods.db")).uri).then((response) =>
  response.blob(),
);
tableResponse.catch(() => undefined);

export async function openBrowserFoodDatabase(): Promise<SqlDriver> {
  const bytes = new Uint8Array(await (await tableResponse).arrayBuffer());
  return createExpoSqlDriver(await deserializeDatabaseAsync(bytes));
}
