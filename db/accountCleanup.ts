import type { AccountStore } from "./accountStore";
import type { Database } from "./database";
import { ACCOUNT_EMAIL_KEY } from "./signedOutAccounts";

/** The write-ahead log keeps copies of deleted rows, which `secure_delete` does not overwrite. */
async function truncateWriteAheadLog(database: Database): Promise<void> {
  await database.runQuery("PRAGMA wal_checkpoint(TRUNCATE)");
}

/**
 * Deletes the account's data from the device. With `keepUnsentRows`, rows that the server does not
 * have stay, with the account's address, until it signs in again.
 */
export async function clearAccountStore(
  { database, accountKey }: Pick<AccountStore, "database" | "accountKey">,
  { keepUnsentRows }: { keepUnsentRows: boolean },
): Promise<void> {
  const statements = [
    `DELETE FROM records WHERE account_key = ? ${keepUnsentRows ? "AND sync_state = 'synced'" : ""}`,
    "UPDATE records SET server_record = NULL WHERE account_key = ?",
    "DELETE FROM meal_totals WHERE account_key = ? AND entry_count = 0",
    "DELETE FROM scanned_products WHERE account_key = ?",
    `DELETE FROM local_values WHERE account_key = ? AND NOT (name = '${ACCOUNT_EMAIL_KEY.name}'
       AND EXISTS (SELECT 1 FROM records WHERE account_key = local_values.account_key))`,
    keepUnsentRows
      ? "UPDATE accounts SET device_id = NULL, cursor = NULL, last_synced_at = NULL WHERE account_key = ?"
      : "DELETE FROM accounts WHERE account_key = ?",
  ];
  await database.runTransaction(async (transaction) => {
    for (const statement of statements) await transaction.runQuery(statement, [accountKey]);
  });
  await truncateWriteAheadLog(database);
}

/**
 * Clears every account except `activeAccountId` down to its unsent rows. An interrupted sign-out
 * leaves data without a session, and so does a phone backup, which omits the token.
 */
export async function clearInactiveAccounts(
  database: Database,
  activeAccountId: string | null,
): Promise<void> {
  const accounts = await database.runQuery<{ accountKey: number; hasUnsentRows: number }>(
    `SELECT account_key AS accountKey, EXISTS (
       SELECT 1 FROM records WHERE account_key = accounts.account_key AND sync_state != 'synced'
     ) AS hasUnsentRows
     FROM accounts WHERE account_id IS NOT ?`,
    [activeAccountId],
  );
  for (const { accountKey, hasUnsentRows } of accounts) {
    await clearAccountStore({ database, accountKey }, { keepUnsentRows: hasUnsentRows === 1 });
  }
}
