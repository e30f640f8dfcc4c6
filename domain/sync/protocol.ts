import type { SyncRecord } from "./record";

export const MAX_PUSH_RECORDS = 500;
export const MAX_PUSH_BYTES = 2 * 1024 * 1024;
export const MAX_PULL_RECORDS = 2000;

/** Sent with a 401. A cursor that does not start with its value predates a restore from backup. */
export const DATABASE_EPOCH_HEADER = "database-epoch";

export type PushResult =
  /** The server holds this write, under `updatedAt`, which it may have corrected. */
  | { status: "accepted"; updatedAt: number }
  /** Another write won; `record` is the server's version. */
  | { status: "superseded"; record: SyncRecord }
  /** The record failed validation and was not stored. */
  | { status: "rejected"; reason: string };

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
