import { isSameWrite, mergeFields } from "@/domain/sync/conflict";
import { containsJson, isSameJson } from "@/domain/sync/json";
import type { ServerSchema } from "@/domain/sync/protocol";
import type { SyncRecord } from "@/domain/sync/record";
import { createSyncedRow, type RecordRow } from "./recordRows";

/** The server's version, plus whatever `row` has that a 1.0.0 server dropped from it. */
export function adoptServerRecord(
  row: RecordRow,
  serverRecord: SyncRecord,
  { schemaId }: ServerSchema,
): RecordRow {
  const { data, fieldVersions } = serverRecord;
  if (!row.record.data || !data || fieldVersions || containsJson(data, row.record.data)) {
    return createSyncedRow(serverRecord, row);
  }
  const merged = mergeFields(row.record, serverRecord);
  const hasDroppedFields = isSameWrite(merged, serverRecord) && !isSameJson(merged.data, data);
  if (!hasDroppedFields) return createSyncedRow(serverRecord, row);
  return {
    ...createSyncedRow(merged, row),
    syncState: "pending",
    holdReason: schemaId ? null : "server_outdated",
    serverRecord,
  };
}

/** An unsent row keeps its own edits, and takes the fields that the server has newer values for. */
export function mergePulledRecord(
  row: RecordRow | undefined,
  serverRecord: SyncRecord,
  serverSchema: ServerSchema,
): RecordRow | undefined {
  if (!row) return createSyncedRow(serverRecord);
  const isResendOnly =
    row.holdReason === "server_outdated" &&
    row.serverRecord &&
    isSameWrite(row.record, row.serverRecord);
  if (row.syncState === "synced" || (isResendOnly && !serverRecord.data)) {
    if (isSameJson(row.record, serverRecord)) return undefined;
    return adoptServerRecord(row, serverRecord, serverSchema);
  }
  // The server decides between an edit and a deletion when the row is pushed.
  if (!row.record.data || !serverRecord.data) return { ...row, serverRecord };
  const { record, readableData } = createSyncedRow(mergeFields(row.record, serverRecord), row);
  return { ...row, record, readableData, serverRecord };
}
