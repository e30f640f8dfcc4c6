import type { SyncRecord } from "./record";

export const MAX_PUSH_RECORDS = 500;
export const MAX_PUSH_BYTES = 2 * 1024 * 1024;
export const MAX_PULL_RECORDS = 2000;

/** Sent with a 401. A cursor that does not start with its value predates a restore from backup. */
export const DATABASE_EPOCH_HEADER = "database-epoch";

/** Sent with each push and pull reply. Its value changes whenever the server's record schemas do. */
export const SCHEMA_ID_HEADER = "schema-id";

/** A 1.0.0 server sends no `schemaId`. It accepts a record and drops the fields that it lacks. */
export type ServerSchema = { schemaId?: string };

/** Why a valid record was not stored: the account is full, or the push has to be sent in parts. */
type RejectionCode = "storage_full" | "send_again";

export const STORAGE_FULL_MESSAGE =
  "Your account’s storage is full. New changes stay on this phone, and sync once you delete some old entries, foods or meals.";

export type PushResult =
  /** The server holds this write, under `updatedAt`, which it may have corrected. */
  | { status: "accepted"; updatedAt: number }
  /** Another write won at least one field; `record` is the server's merged version. */
  | { status: "superseded"; record: SyncRecord }
  /** The record was not stored. Without a `code`, it failed validation. */
  | { status: "rejected"; reason: string; code?: RejectionCode };

/** Reply to `POST /v1/sync/push` with `{ records }`: one result per record, in the same order. */
export type PushResponse = { results: PushResult[] };

/** Reply to `GET /v1/sync/pull?cursor=`: the records committed after the cursor. */
export type PullResponse = {
  records: SyncRecord[];
  /** Opaque. Holds the server's epoch and its position in the account's order of commits. */
  cursor: string;
  hasMore: boolean;
  /** The share of the account's commits up to `cursor`, from 0 to 1. */
  progress: number;
  /**
   * The request's cursor predates a restore from backup. This page starts from the beginning, and
   * the device must push all its records again.
   */
  wasReset: boolean;
};

/**
 * Reply to `GET /v1/sync/bootstrap`: the profile, all goals and the most recent entries, so that
 * a new device can show Today before its first pull ends. `cursor` starts that pull, and reveals
 * a restore from backup that happens before it.
 */
export type BootstrapResponse = { records: SyncRecord[]; cursor: string };
