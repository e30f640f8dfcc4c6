import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";
import type { SqlDriver } from "@/db/sqlDriver";
import { createExpoSqlDriver } from "./expoSqlDriver";

/**
 * SQLite cannot open a file inside an Android package, so the first use after an install or an
 * update copies the table to the cache, which backups leave out.
 */
export async function openDeviceFoodDatabase(): Promise<SqlDriver> {
  const asset = Asset.fromModule(require("@/data/foods.db"));
  const directory = new Directory(Paths.cache, "food-table");
  const fileName = `${asset.hash}.db`;
  if (!new File(directory, fileName).exists) {
    if (directory.exists) directory.delete();
    directory.create();
    const { localUri } = await asset.downloadAsync();
    if (!localUri) throw new Error("The food table asset has no localUri");
    // The copy takes its final name only when whole, in case the app is killed meanwhile.
    const partialCopy = new File(directory, "partial");
    await new File(localUri).copy(partialCopy);
    partialCopy.rename(fileName);
  }
  return createExpoSqlDriver(await openDatabaseAsync(fileName, {}, directory.uri));
}
