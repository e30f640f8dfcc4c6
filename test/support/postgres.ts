import { randomBytes } from "node:crypto";
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from "@/dev/server/devDatabase";

export type TestDatabase = { url: string; drop(): Promise<void> };

/** Creates an empty database with a unique name on the server at `DATABASE_URL`. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const databaseName = `wheypoint_server_test_${randomBytes(6).toString("hex")}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(url);
  return { url, drop: () => dropDatabase(url) };
}
