import type { SqlDriver } from "../sqlDriver";
import { INITIAL_SCHEMA } from "./001InitialSchema";
import { FIELD_VERSIONS } from "./002FieldVersions";
import { LOGGED_BARCODES } from "./003LoggedBarcodes";

/** Append only: `PRAGMA user_version` is the number of these that a database has applied. */
const MIGRATIONS = [INITIAL_SCHEMA, FIELD_VERSIONS, LOGGED_BARCODES];

export async function applyMigrations(transaction: SqlDriver): Promise<void> {
  const [row] = await transaction.runQuery<{ user_version: number }>("PRAGMA user_version");
  const previousVersion = row?.user_version ?? 0;
  if (previousVersion > MIGRATIONS.length) {
    throw new Error(
      `Database schema version ${previousVersion} is newer than the supported ${MIGRATIONS.length}`,
    );
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < previousVersion) continue;
    await transaction.executeScript(`${migration} PRAGMA user_version = ${index + 1};`);
  }
}
