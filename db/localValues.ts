import type { z } from "zod";
import type { AccountStore } from "./accountStore";

/** A value that belongs to one account on one device, and is not synced. */
export type LocalValueKey<Value> = { name: string; schema: z.ZodType<Value> };

/** `null` if the value was never set, or if an earlier release stored one that fails `key.schema`. */
export async function readLocalValue<Value>(
  store: AccountStore,
  key: LocalValueKey<Value>,
): Promise<Value | null> {
  const [row] = await store.database.runQuery<{ value: string }>(
    "SELECT value FROM local_values WHERE account_key = ? AND name = ?",
    [store.accountKey, key.name],
  );
  return row ? (key.schema.safeParse(JSON.parse(row.value)).data ?? null) : null;
}

export async function writeLocalValue<Value>(
  store: AccountStore,
  key: LocalValueKey<Value>,
  value: Value,
): Promise<void> {
  await store.database.runQuery(
    "INSERT OR REPLACE INTO local_values (account_key, name, value) VALUES (?, ?, ?)",
    [store.accountKey, key.name, JSON.stringify(value)],
  );
  store.publishChange({ topics: ["localValue"] });
}
