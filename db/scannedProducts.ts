import { getEntryPortion } from "@/domain/entry";
import type { Food } from "@/domain/food";
import { listBarcodeForms } from "@/domain/products/barcode";
import type { AccountStore } from "./accountStore";
import type { SqlValue } from "./sqlDriver";

async function selectProducts(
  store: AccountStore,
  clauses: string,
  parameters: SqlValue[],
): Promise<Food[]> {
  const rows = await store.database.runQuery<{ food: string }>(
    `SELECT food FROM scanned_products WHERE account_key = ? ${clauses}`,
    [store.accountKey, ...parameters],
  );
  return rows.map((row) => JSON.parse(row.food));
}

/** The `limit` most recently scanned products. */
export function listScannedProducts(store: AccountStore, limit: number): Promise<Food[]> {
  return selectProducts(store, "ORDER BY scanned_at DESC LIMIT ?", [limit]);
}

export async function findScannedProduct(
  store: AccountStore,
  barcode: string,
): Promise<Food | undefined> {
  const barcodeForms = listBarcodeForms(barcode);
  const placeholders = barcodeForms.map(() => "?").join(", ");
  const [food] = await selectProducts(store, `AND barcode IN (${placeholders})`, barcodeForms);
  return food;
}

/** The product with `barcode` as it was last logged, on this device or another. */
export async function findLoggedProduct(
  store: AccountStore,
  barcode: string,
): Promise<Food | undefined> {
  for (const barcodeForm of listBarcodeForms(barcode)) {
    const [row] = await store.database.runQuery<{ data: string }>(
      `SELECT data FROM records INDEXED BY logged_barcodes
       WHERE account_key = ? AND kind = 'entry' AND data ->> '$.foodSnapshot.barcode' = ?
         AND data ->> '$.foodSnapshot.source' != 'custom'
       ORDER BY date DESC LIMIT 1`,
      [store.accountKey, barcodeForm],
    );
    if (row) return getEntryPortion(JSON.parse(row.data))?.food;
  }
  return undefined;
}

/** Stores `food` as the latest scan, replacing any earlier scan of its barcode. */
export async function saveScannedProduct(store: AccountStore, food: Food): Promise<void> {
  await store.database.runQuery(
    "INSERT OR REPLACE INTO scanned_products (account_key, barcode, scanned_at, food) VALUES (?, ?, ?, ?)",
    [store.accountKey, food.barcode, store.getNowMs(), JSON.stringify(food)],
  );
  store.publishChange({ topics: ["scannedProduct"] });
}
