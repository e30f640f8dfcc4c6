import { getDateSpan } from "@/domain/calendarDate";
import { isSameJson, type JsonObject } from "@/domain/sync/json";
import {
  formatRecordKey,
  getRecordDate,
  type RecordKey,
  type RecordKind,
  type SyncRecord,
} from "@/domain/sync/record";
import type { LocalRecord } from "@/domain/sync/recordEdits";
import { getReadableData } from "@/domain/sync/recordValidation";
import type { StoreChange, StoreTopic } from "./accountStore";
import type { Queryable, SqlValue } from "./sqlDriver";

export type SyncState = "pending" | "synced" | "failed";

/** The server cannot take the row yet, through no fault of the row. */
export type SyncHoldReason = "server_outdated" | "storage_full";

/** A row of the `records` table. */
export type RecordRow = LocalRecord & {
  syncState: SyncState;
  /** The server's reason for rejecting a failed row. */
  syncError: string | null;
  /** Keeps a pending row out of pushes. */
  holdReason: SyncHoldReason | null;
  /** The server's version while the row is unsent; discarding a failed row restores it. */
  serverRecord: SyncRecord | null;
};

/** One row before and after a change. It did not exist where a side is `undefined`. */
type RowChange = { before: RecordRow | undefined; after: RecordRow | undefined };

type RecordColumns = {
  kind: RecordKind;
  id: string;
  updated_at: number;
  device_id: string;
  device_sequence: number;
  field_versions: string | null;
  sync_state: SyncState;
  sync_error: string | null;
  hold_reason: SyncHoldReason | null;
  data: string | null;
  raw_data: string | null;
  server_record: string | null;
};

/** Validates `record` only if its data differs from that of `previous`. */
export function createSyncedRow(record: SyncRecord, previous?: LocalRecord): RecordRow {
  const isKnownValid =
    previous &&
    previous.readableData === previous.record.data &&
    isSameJson(previous.record.data, record.data);
  return {
    record,
    readableData: isKnownValid ? record.data : getReadableData(record),
    syncState: "synced",
    syncError: null,
    holdReason: null,
    serverRecord: null,
  };
}

function parseColumns(columns: RecordColumns): RecordRow {
  const readableData: JsonObject | null = JSON.parse(columns.data ?? "null");
  return {
    record: {
      kind: columns.kind,
      id: columns.id,
      updatedAt: columns.updated_at,
      deviceId: columns.device_id,
      deviceSequence: columns.device_sequence,
      data: columns.raw_data ? JSON.parse(columns.raw_data) : readableData,
      ...(columns.field_versions && { fieldVersions: JSON.parse(columns.field_versions) }),
    },
    readableData,
    syncState: columns.sync_state,
    syncError: columns.sync_error,
    holdReason: columns.hold_reason,
    serverRecord: JSON.parse(columns.server_record ?? "null"),
  };
}

/** `sql` must select every column of `records`. */
export async function selectRecordRows(
  source: Queryable,
  sql: string,
  parameters: SqlValue[],
): Promise<RecordRow[]> {
  return (await source.runQuery<RecordColumns>(sql, parameters)).map(parseColumns);
}

/** Loads the rows for `keys` in one statement, by `formatRecordKey`. */
export async function loadRecordRows(source: Queryable, accountKey: number, keys: RecordKey[]) {
  const rows = await selectRecordRows(
    source,
    `SELECT records.* FROM json_each(?) AS keys CROSS JOIN records
     ON account_key = ? AND kind = keys.value ->> 'kind' AND records.id = keys.value ->> 'id'`,
    [JSON.stringify(keys.map(({ kind, id }) => ({ kind, id }))), accountKey],
  );
  return new Map(rows.map((row) => [formatRecordKey(row.record), row]));
}

const VALUE_COLUMNS = [
  "date",
  "updated_at",
  "device_id",
  "device_sequence",
  "field_versions",
  "sync_state",
  "sync_error",
  "hold_reason",
  "data",
  "raw_data",
  "server_record",
] as const;
const COLUMNS = ["kind", "id", ...VALUE_COLUMNS] as const;

// json_each serialises `value` again for each column that reads it, unless it is materialised.
const UPSERT_ROWS = `
  WITH new_rows AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
  INSERT INTO records (account_key, ${COLUMNS.join(", ")})
  SELECT ?, ${COLUMNS.map((name) => `value ->> '${name}'`).join(", ")} FROM new_rows WHERE true
  ON CONFLICT DO UPDATE SET ${VALUE_COLUMNS.map((name) => `${name} = excluded.${name}`).join(", ")}`;

function toColumnValues(row: RecordRow): Record<(typeof COLUMNS)[number], unknown> {
  const { record, readableData } = row;
  return {
    kind: record.kind,
    id: record.id,
    date: getRecordDate({ data: readableData }),
    updated_at: record.updatedAt,
    device_id: record.deviceId,
    device_sequence: record.deviceSequence,
    field_versions: record.fieldVersions,
    sync_state: row.syncState,
    sync_error: row.syncError,
    hold_reason: row.holdReason,
    data: readableData,
    raw_data: record.data === readableData ? null : record.data,
    server_record: row.serverRecord,
  };
}

/** Inserts or replaces `rows` in one statement. */
export async function saveRecordRows(
  transaction: Queryable,
  accountKey: number,
  rows: RecordRow[],
) {
  if (rows.length === 0) return;
  await transaction.runQuery(UPSERT_ROWS, [JSON.stringify(rows.map(toColumnValues)), accountKey]);
}

/** Derives the readable data again where an earlier release of the app had to repair or hide it. */
export async function refreshRepairedRows(transaction: Queryable): Promise<void> {
  const accounts = await transaction.runQuery<{ account_key: number }>(
    "SELECT DISTINCT account_key FROM records INDEXED BY repaired_records WHERE raw_data IS NOT NULL",
  );
  for (const { account_key: accountKey } of accounts) {
    const rows = await selectRecordRows(
      transaction,
      "SELECT * FROM records INDEXED BY repaired_records WHERE account_key = ? AND raw_data IS NOT NULL",
      [accountKey],
    );
    const changedRows = rows.flatMap((row) => {
      const readableData = getReadableData(row.record);
      const isCurrent =
        readableData !== row.record.data && isSameJson(readableData, row.readableData);
      return isCurrent ? [] : [{ ...row, readableData }];
    });
    await saveRecordRows(transaction, accountKey, changedRows);
  }
}

export function describeRowChanges(changes: RowChange[]): StoreChange {
  const topics = new Set<StoreTopic>(["syncState"]);
  const dates: string[] = [];
  for (const { before, after } of changes) {
    const kind = (after ?? before)?.record.kind;
    const [oldData, newData] = [before?.readableData ?? null, after?.readableData ?? null];
    const isDataChanged = !isSameJson(oldData, newData);
    if (!kind || (!isDataChanged && before?.syncState === after?.syncState)) continue;
    topics.add(isDataChanged ? kind : `${kind}SyncState`);
    dates.push(...[oldData, newData].flatMap((data) => getRecordDate({ data }) ?? []));
  }
  return { topics: [...topics], dates: getDateSpan(dates) };
}

/** Validating this many records does not hold up a frame for long. */
const ROWS_PER_BATCH = 250;

/**
 * Stores what `updateRow` makes of the row of each of `inputs`, in order. It returns `undefined`
 * to leave the row as it is.
 */
export async function updateRecordRows<Input extends RecordKey>(
  transaction: Queryable,
  accountKey: number,
  inputs: Input[],
  updateRow: (row: RecordRow | undefined, input: Input, index: number) => RecordRow | undefined,
): Promise<StoreChange> {
  const storedRows = await loadRecordRows(transaction, accountKey, inputs);
  const updatedRows = new Map<string, RecordRow>();

  function updateBatch(offset: number): RecordRow[] {
    const batchRows = new Map<string, RecordRow>();
    inputs.slice(offset, offset + ROWS_PER_BATCH).forEach((input, index) => {
      const key = formatRecordKey(input);
      const row = updateRow(updatedRows.get(key) ?? storedRows.get(key), input, offset + index);
      if (!row) return;
      updatedRows.set(key, row);
      batchRows.set(key, row);
    });
    return [...batchRows.values()];
  }

  // SQLite stores each batch on its own thread while this one validates the next.
  let pendingSave = Promise.resolve();
  try {
    for (let offset = 0; offset < inputs.length; offset += ROWS_PER_BATCH) {
      const rows = updateBatch(offset);
      await pendingSave;
      pendingSave = saveRecordRows(transaction, accountKey, rows);
    }
  } finally {
    // Also if `updateRow` throws: a statement must not run after the transaction's ROLLBACK.
    await pendingSave;
  }
  return describeRowChanges(
    Array.from(updatedRows, ([key, after]) => ({ before: storedRows.get(key), after })),
  );
}
