import { z } from "zod";
import type { AccountStore } from "./accountStore";
import type { Database } from "./database";
import { readLocalValue, writeLocalValue } from "./localValues";

/** Outlives the session for as long as the account has unsent rows on the device. */
export const ACCOUNT_EMAIL_KEY = { name: "accountEmail", schema: z.string().nullable() };

/** An account whose session has ended while the device holds rows that the server lacks. */
export type SignedOutAccount = {
  accountKey: number;
  accountId: string;
  email: string | null;
  unsentCount: number;
};

export async function saveAccountEmail(store: AccountStore, email: string | null): Promise<void> {
  const savedEmail = await readLocalValue(store, ACCOUNT_EMAIL_KEY);
  if (savedEmail !== email) await writeLocalValue(store, ACCOUNT_EMAIL_KEY, email);
}

/** The account that came to the device last is first. */
export function listSignedOutAccounts(database: Database): Promise<SignedOutAccount[]> {
  return database.runQuery<SignedOutAccount>(
    `SELECT account_key AS accountKey, account_id AS accountId, count(*) AS unsentCount,
       (SELECT value ->> '$' FROM local_values
        WHERE account_key = accounts.account_key AND name = ?) AS email
     FROM accounts CROSS JOIN records USING (account_key)
     WHERE accounts.device_id IS NULL GROUP BY account_key ORDER BY account_key DESC`,
    [ACCOUNT_EMAIL_KEY.name],
  );
}

/** Gives the rows of `accountKey` to `accountId`, unless the device already knows that account. */
export async function reassignAccountRows(
  database: Database,
  accountKey: number,
  accountId: string,
): Promise<void> {
  await database.runQuery("UPDATE OR IGNORE accounts SET account_id = ? WHERE account_key = ?", [
    accountId,
    accountKey,
  ]);
}
