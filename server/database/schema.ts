import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  customType,
  date,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import type { DeviceToken } from "@/domain/account";
import type { Plan } from "@/domain/billing/plans";
import type { PurchaseStatus } from "@/domain/billing/receipt";
import type { ChallengePurpose } from "../auth/challengeStore";
import type { Identity } from "../platformSignIn/identityStore";
import type { ProviderName } from "../platformSignIn/identityTokens";

/** A `timestamptz` column that the code reads and writes as epoch milliseconds. */
const instant = customType<{ data: number; driverData: string }>({
  dataType: () => "timestamp with time zone",
  toDriver: (instantMs) => new Date(instantMs).toISOString(),
  fromDriver: (timestamp) => Date.parse(timestamp),
});

/** Every table of account data uses this column, so that deleting the account deletes its rows. */
function createOwnerColumn() {
  return uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: "cascade" });
}

export const accounts = pgTable("accounts", {
  id: uuid().primaryKey().defaultRandom(),
  /** Always a verified address. */
  email: text().unique(),
  passwordHash: text(),
  /** Counts password changes and resets. The revocation log holds the latest value. */
  passwordVersion: integer().notNull().default(0),
  lastCommitNumber: bigint({ mode: "number" }).notNull().default(0),
  /** The sum of `byteCount` over the account's records. */
  storedBytes: bigint({ mode: "number" }).notNull().default(0),
  syncEpoch: uuid().notNull().defaultRandom(),
  createdAt: instant()
    .notNull()
    .default(sql`now()`),
});

/** Tells a device that its account was deleted, as opposed to lost in a restore from backup. */
export const deletedAccounts = pgTable("deleted_accounts", {
  accountHash: text().primaryKey(),
});

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    accountId: createOwnerColumn(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    pushId: text(),
    pushPlatform: text().$type<DeviceToken["platform"]>(),
  },
  (table) => [index("sessions_account_index").on(table.accountId)],
);

export const challenges = pgTable(
  "challenges",
  {
    id: uuid().primaryKey(),
    purpose: text().$type<ChallengePurpose>().notNull(),
    email: text().notNull(),
    passwordHash: text(),
    identity: json().$type<Identity>(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index("challenges_email_index").on(table.email)],
);

export const nonces = pgTable("nonces", {
  nonceHash: text().primaryKey(),
  expiresAt: instant().notNull(),
});

export const identities = pgTable(
  "identities",
  {
    provider: text().$type<ProviderName>().notNull(),
    subject: text().notNull(),
    accountId: createOwnerColumn(),
    refreshToken: text(),
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index("identities_account_index").on(table.accountId),
  ],
);

/** Apple refresh tokens of deleted accounts, each kept until Apple confirms its revocation. */
export const pendingRevocations = pgTable("pending_revocations", {
  refreshToken: text().primaryKey(),
});

export const records = pgTable(
  "records",
  {
    accountId: createOwnerColumn(),
    kind: text().notNull(),
    id: uuid().notNull(),
    commitNumber: bigint({ mode: "number" }).notNull(),
    revision: integer().notNull(),
    sortDate: date().notNull(),
    isDeleted: boolean().notNull(),
    byteCount: integer().notNull(),
    /** The whole `SyncRecord`. `json` keeps the text, which is sent on without being parsed. */
    record: json().notNull(),
    acceptedWrites: json().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.kind, table.id] }),
    uniqueIndex("records_commit_index").on(table.accountId, table.commitNumber),
    index("records_date_index")
      .on(table.accountId, table.kind, table.sortDate, table.id)
      .where(sql`not is_deleted`),
  ],
);

/** The operator inserts a row after restoring a disk snapshot, which changes every sync epoch. */
export const restores = pgTable("restores", {
  restoredAt: instant()
    .primaryKey()
    .default(sql`now()`),
});

export const purchases = pgTable(
  "purchases",
  {
    store: text().notNull(),
    purchaseKey: text().notNull(),
    accountId: createOwnerColumn(),
    plan: text().$type<Plan>().notNull(),
    status: text().$type<PurchaseStatus>().notNull(),
    expiresAt: instant(),
    willRenew: boolean().notNull(),
    nextCheckAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.purchaseKey] }),
    index("purchases_account_index").on(table.accountId),
    index("purchases_next_check_index").on(table.nextCheckAt),
  ],
);

export const rateLimits = pgTable(
  "rate_limits",
  {
    subjectHash: text().notNull(),
    rule: text().notNull(),
    expiresAt: instant().notNull(),
    hitCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.subjectHash, table.rule, table.expiresAt] })],
);
