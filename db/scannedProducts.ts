import type { Food } from "@/domain/food";
import type { AccountStore } from "./accountStore";

/** The `limit` most recently scanned products. */
export async function listScannedProducts(store: AccountStore, limit: number): Promise<Food[]> {
  const rows = await store.database.runQuery<{ food: string }>(
    "SELECT food FROM scanned_products WHERE account_key = ? ORDER BY scanned_at DESC LIMIT ?",
    [store.accountKey, limit],
  );
  return rows.map((row) => JSON.parse(row.food));
}
