import type { DeviceToken } from "@/domain/account";
import type { StoredAccount } from "@/server/account/accountStore";
import type { Challenge } from "@/server/auth/challengeStore";
import type { Purchase } from "@/server/billing/purchaseStore";
import type { Identity } from "@/server/platformSignIn/identityStore";
import type { RateLimitWindow } from "@/server/rateLimits/rateLimitStore";
import type { StoredSession } from "@/server/sessions/sessionStore";
import type { StoredRecord } from "@/server/sync/recordStore";

/** The sync state of one account. */
export type RecordLog = {
  epoch: string;
  lastCommitNumber: number;
  rows: Map<string, StoredRecord & { commitNumber: number }>;
};

export function createMemoryTables() {
  return {
    accounts: new Map<string, StoredAccount & { passwordVersion: number }>(),
    challenges: new Map<string, Challenge>(),
    deletedAccountIds: new Set<string>(),
    identities: new Map<string, Identity & { accountId: string }>(),
    nonces: new Map<string, { expiresAt: number }>(),
    pendingRevocations: new Set<string>(),
    purchases: new Map<string, Purchase>(),
    rateLimits: new Map<string, RateLimitWindow & { hitCount: number }>(),
    recordLogs: new Map<string, RecordLog>(),
    sessions: new Map<string, StoredSession & Partial<DeviceToken>>(),
  };
}

export type MemoryTables = ReturnType<typeof createMemoryTables>;

export function deleteRows<Row>(
  table: Map<string, Row>,
  shouldDelete: (row: Row, key: string) => boolean,
): void {
  for (const [key, row] of table) if (shouldDelete(row, key)) table.delete(key);
}

/** Replaces the row, if it exists, so that a row returned earlier does not change. */
export function updateRow<Row>(table: Map<string, Row>, key: string, values: Partial<Row>): void {
  const row = table.get(key);
  if (row) table.set(key, { ...row, ...values });
}
