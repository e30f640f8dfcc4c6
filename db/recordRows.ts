import {
  getRecordDate,
  type RecordKey,
  type RecordKind,
  type SyncRecord,
} from "@/domain/sync/record";
import { getDateSpan, type StoreChange } from "./accountStore";
import type { Queryable, SqlValue } from "./sqlDriver";

export type SyncState = "pending" | "synced" | "failed";

/** A row of the `records` table. */
export type RecordRow = {
  record: SyncRecord;
  syncState: SyncState;
  /** The server's reason for rejecting a failed row. */
  syncError: string | null;
  /** The server's version while the row is unsent; discarding a failed row restores it. */
  serverRecord: SyncRecord | null;
};

type RawRecordRow = {
  kind: RecordKind;
  id: string;
  updated_at: number;
  device_id: string;
  device_sequence: number;
  sync_state: SyncState;
  sync_error: string | null;
  data: string | null;
  server_record: string | null;
};

export function createSyncedRow(record: SyncRecord): RecordRow {
  return { record, syncState: "synced", syncError: null, serverRecord: null };
}

/** `sql` must select every column of `records`. */
export async function selectRecordRows(
  source: Queryable,
  sql: string,
  parameters: SqlValue[],
): Promise<RecordRow[]> {
  const rawRows = await source.runQuery<RawRecordRow>(sql, parameters);
  return rawRows.map((row) => ({
    record: {
      kind: row.kind,
      id: row.id,
      updatedAt: row.updated_at,
      deviceId: row.device_id,
      deviceSequence: row.device_sequence,
      data: JSON.parse(row.data ?? "null"),
    },
    syncState: row.sync_state,
    syncError: row.sync_error,
    serverRecord: JSON.parse(row.server_record ?? "null"),
  }));
}

/** Loads the rows for `keys` in one statement and returns a look-up over them. */
export async function loadRecordRows(source: Queryable, accountKey: number, keys: RecordKey[]) {
  const rows = await selectRecordRows(
    source,
    `SELECT records.* FROM json_each(?) AS keys CROSS JOIN records
     ON account_key = ? AND kind = keys.value ->> 0 AND records.id = keys.value ->> 1`,
    [JSON.stringify(keys.map(({ kind, id }) => [kind, id])), accountKey],
  );
  const rowsByKey = new Map(rows.map((row) => [row.record.kind + row.record.id, row]));
  return ({ kind, id }: RecordKey) => rowsByKey.get(kind + id);
}

/** Inserts or replaces `rows` in one statement. */
export async function saveRecordRows(
  transaction: Queryable,
  accountKey: number,
  rows: RecordRow[],
) {
  if (rows.length === 0) return;
  const columnValues = rows.map(({ record, syncState, syncError, serverRecord }) => [
    record.kind,
    record.id,
    getRecordDate(record),
    record.updatedAt,
    record.deviceId,
    record.deviceSequence,
    syncState,
    syncError,
    record.data,
    serverRecord,
  ]);
  // json_each serialises `value` again for each column that reads it, unless it is materialised.
  await transaction.runQuery(
    `WITH new_rows AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
     INSERT INTO records (account_key, kind, id, date, updated_at, device_id, device_sequence,
       sync_state, sync_error, data, server_record)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
       value ->> 6, value ->> 7, value ->> 8, value ->> 9
     FROM new_rows WHERE true
     ON CONFLICT DO UPDATE SET date = excluded.date, updated_at = excluded.updated_at,
       device_id = excluded.device_id, device_sequence = excluded.device_sequence,
       sync_state = excluded.sync_state, sync_error = excluded.sync_error,
       data = excluded.data, server_record = excluded.server_record`,
    [JSON.stringify(columnValues), accountKey],
  );
}

/** `rows` holds the versions both before and after the change. */
export function describeRowChange(rows: (RecordRow | undefined)[]): StoreChange {
  const records = rows.flatMap((row) => (row ? [row.record] : []));
  return {
    topics: ["syncState", ...new Set(records.map((record) => record.kind))],
    dates: getDateSpan(records.flatMap((record) => getRecordDate(record) ?? [])),
  };
}
