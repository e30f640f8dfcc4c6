import { and, eq, lt, sql } from "drizzle-orm";
import type { FastifyBaseLogger } from "fastify";
import { createPostgresAccountStore, revokeSignIns } from "../account/postgresAccountStore";
import type { Database } from "../database/connection";
import { accounts, deletedAccounts, sessions } from "../database/schema";
import type { Dependencies } from "../dependencies";
import type { Revocation, RevocationLog } from "./revocationLog";

const EPOCH_CHECK_INTERVAL_MS = 2000;

/** The SQL equivalent of `hashToken(account.id)`. */
const ACCOUNT_HASH = sql<string>`encode(sha256(${accounts.id}::text::bytea), 'hex')`;

type AffectedAccount = { id: string; hash: string; passwordVersion: number };

/** Scans the table, because no index holds the hashes. */
function findAffectedAccounts(database: Database, revocations: Revocation[]) {
  const accountHashes = revocations
    .filter((revocation) => revocation.type !== "signOut")
    .map(({ accountHash }) => accountHash);
  return database
    .select({ id: accounts.id, hash: ACCOUNT_HASH, passwordVersion: accounts.passwordVersion })
    .from(accounts)
    .where(sql`${ACCOUNT_HASH} = any(${sql.param(accountHashes)})`);
}

async function replaySignOuts(database: Database, revocations: Revocation[]): Promise<void> {
  const tokenHashes = revocations
    .filter((revocation) => revocation.type === "signOut")
    .map(({ tokenHash }) => tokenHash);
  await database
    .delete(sessions)
    .where(sql`${sessions.tokenHash} = any(${sql.param(tokenHashes)})`);
}

/** The new password is not in the log, so the account is left without one until it is reset. */
function clearPassword(database: Database, accountId: string, passwordVersion: number) {
  return database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .update(accounts)
      .set({ passwordHash: null, passwordVersion })
      .where(and(eq(accounts.id, accountId), lt(accounts.passwordVersion, passwordVersion)));
    if (rowCount === 1) await revokeSignIns(transaction, accountId);
  });
}

async function replayPasswordChanges(
  database: Database,
  revocations: Revocation[],
  affectedAccounts: AffectedAccount[],
): Promise<void> {
  const latestVersionsByHash = new Map(
    revocations
      .filter((revocation) => revocation.type === "passwordChange")
      .sort((left, right) => left.passwordVersion - right.passwordVersion)
      .map(({ accountHash, passwordVersion }) => [accountHash, passwordVersion]),
  );
  for (const account of affectedAccounts) {
    const latestVersion = latestVersionsByHash.get(account.hash) ?? 0;
    if (account.passwordVersion < latestVersion) {
      await clearPassword(database, account.id, latestVersion);
    }
  }
}

function collectDeletedHashes(revocations: Revocation[]): Set<string> {
  const deletions = revocations.filter((revocation) => revocation.type === "accountDeletion");
  return new Set(deletions.map(({ accountHash }) => accountHash));
}

async function replayDeletions(
  database: Database,
  deletedHashes: Set<string>,
  affectedAccounts: AffectedAccount[],
): Promise<void> {
  const accountStore = createPostgresAccountStore(database);
  for (const account of affectedAccounts) {
    if (deletedHashes.has(account.hash)) await accountStore.deleteAccount(account.id, []);
  }
  // Covers the accounts that were both created and deleted after the backup.
  await database
    .insert(deletedAccounts)
    .select(sql`select unnest(${sql.param([...deletedHashes])}::text[])`)
    .onConflictDoNothing();
}

/** A process can crash between a deletion and its line in the log, and the user cannot repeat it. */
async function appendMissingDeletions(
  database: Database,
  revocationLog: RevocationLog,
  deletedHashes: Set<string>,
): Promise<void> {
  const missingDeletions = (await database.select().from(deletedAccounts))
    .filter(({ accountHash }) => !deletedHashes.has(accountHash))
    .map(({ accountHash }): Revocation => ({ type: "accountDeletion", accountHash }));
  if (missingDeletions.length > 0) await revocationLog.appendRevocations(missingDeletions);
}

/**
 * Applies the revocation log to the database, which is idempotent: now, and again whenever the
 * database's epoch shows a restore or a failover. Returns the function that stops watching.
 */
export async function startRevocationReplay(
  database: Database,
  { stores, revocationLog }: Pick<Dependencies, "stores" | "revocationLog">,
  log: FastifyBaseLogger,
): Promise<() => void> {
  let replayedEpoch: string | undefined;
  let isReplaying = false;

  async function replayIfRestored(): Promise<void> {
    const epoch = await stores.records.readDatabaseEpoch();
    if (epoch === replayedEpoch) return;
    const revocations = await revocationLog.listRevocations();
    const affectedAccounts = await findAffectedAccounts(database, revocations);
    const deletedHashes = collectDeletedHashes(revocations);
    await replaySignOuts(database, revocations);
    await replayPasswordChanges(database, revocations, affectedAccounts);
    await replayDeletions(database, deletedHashes, affectedAccounts);
    await appendMissingDeletions(database, revocationLog, deletedHashes).catch((error: unknown) =>
      log.warn({ err: error }, "Appending missing deletions to the revocation log failed"),
    );
    replayedEpoch = epoch;
  }

  await replayIfRestored();
  const timer = setInterval(async () => {
    if (isReplaying) return;
    isReplaying = true;
    await replayIfRestored().catch((error: unknown) =>
      log.warn({ err: error }, "Checking the database for a restore failed"),
    );
    isReplaying = false;
  }, EPOCH_CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}
