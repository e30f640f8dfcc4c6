import { SUPPORTED_DATES, type CalendarDate } from "@/domain/calendarDate";
import type { ServerRecord } from "@/domain/sync/conflict";
import {
  getRecordDate,
  type RecordKey,
  type RecordKind,
  type SyncRecord,
} from "@/domain/sync/record";

/** The JSON of an account's records. A hundred years of 20 entries a day take under half of it. */
export const MAX_ACCOUNT_BYTES = 2 * 1024 ** 3;

/** A read of several records ends with the one that reaches this size. */
export const MAX_READ_BYTES = 2 * 1024 ** 2;

/** A `SyncRecord` as JSON text. Replies concatenate these without parsing them. */
export type RecordJson = string;

/** `revision` is 1 for a new record and increases by 1 with each write. */
export type StoredRecord = ServerRecord & { revision: number; byteCount: number };

/** `addedBytes` is `byteCount` less that of the revision before. */
export type RecordUpdate = StoredRecord & { addedBytes: number };

type ChangeQuery = { afterCommitNumber: number; maxRecords: number; maxBytes: number };

/** Read from one snapshot of the account. */
export type ChangePage = {
  /** 32 hexadecimal digits. Commit numbers are comparable only within one epoch. */
  epoch: string;
  /** The highest commit number among the account's records, or 0. */
  latestCommitNumber: number;
  /** The commit number of the last of `records`, or `null` if there are none. */
  pageCommitNumber: number | null;
  records: RecordJson[];
};

/** A position in the order of live records: by `sortDate`, then `id`. */
export type ListPosition = { sortDate: CalendarDate; id: string };

/** `start` and `lastDate` are inclusive. */
type ListQuery = {
  kind: RecordKind;
  start: ListPosition;
  lastDate: CalendarDate;
  limit: number;
};
export type ListedRecord = ListPosition & { json: RecordJson; byteCount: number };

export type RecordStore = {
  /** In the order of `keys`, up to `MAX_READ_BYTES`. Includes deletion markers. */
  findRecords(accountId: string, keys: RecordKey[]): Promise<StoredRecord[]>;
  /**
   * Stores each update whose `revision` directly follows the stored one, under the account's next
   * commit numbers. Keys must be distinct. An account that has reached `MAX_ACCOUNT_BYTES` takes
   * no update that adds bytes. Returns the keys that were stored, or `null` if the account does
   * not exist.
   */
  compareAndSet(
    accountId: string,
    updates: RecordUpdate[],
  ): Promise<{ keys: RecordKey[]; isFull: boolean } | null>;
  /**
   * Records in commit order, up to and including the one that reaches `maxBytes`. Returns `null`
   * if the account does not exist.
   */
  listChanges(accountId: string, query: ChangeQuery): Promise<ChangePage | null>;
  /** The prefix that every account's epoch shares. It changes with a restore from backup. */
  readDatabaseEpoch(): Promise<string>;
  rotateEpoch(accountId: string): Promise<void>;
  /** Up to `MAX_READ_BYTES`. */
  listLiveRecords(accountId: string, query: ListQuery): Promise<ListedRecord[]>;
  /** The live records with the latest dates, latest first, up to `MAX_READ_BYTES`. */
  listLatestRecords(accountId: string, kind: RecordKind, limit: number): Promise<RecordJson[]>;
};

/** Records without a date sort under the first supported date. */
export function getSortDate(record: SyncRecord): CalendarDate {
  return getRecordDate(record) ?? SUPPORTED_DATES.from;
}
