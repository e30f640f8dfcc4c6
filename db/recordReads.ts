import type { DateRange } from "@/domain/calendarDate";
import { DEFAULT_QUICK_ADD_NAME } from "@/domain/entry";
import type { RecordData, RecordKind } from "@/domain/sync/record";
import type { AccountStore } from "./accountStore";
import type { SyncState } from "./recordRows";
import type { SqlValue } from "./sqlDriver";

/** A record that is not deleted, as screens see it. It can be written back as a change's `data`. */
export type LiveRecord<Kind extends RecordKind> = RecordData[Kind] & {
  id: string;
  syncState: SyncState;
  syncError: string | null;
};

const LIVE_RECORDS = "records WHERE account_key = ? AND kind = ? AND data IS NOT NULL";

async function selectLiveRecords<Kind extends RecordKind>(
  store: AccountStore,
  kind: Kind,
  clauses: string,
  parameters: SqlValue[],
): Promise<LiveRecord<Kind>[]> {
  const rows = await store.database.runQuery<{ data: string }>(
    `SELECT data, id, sync_state AS syncState, sync_error AS syncError
     FROM ${LIVE_RECORDS} ${clauses}`,
    [store.accountKey, kind, ...parameters],
  );
  return rows.map(({ data, ...rowFields }) => ({ ...JSON.parse(data), ...rowFields }));
}

export async function findRecord<Kind extends RecordKind>(
  store: AccountStore,
  kind: Kind,
  id: string,
) {
  const [record] = await selectLiveRecords(store, kind, "AND id = ?", [id]);
  return record ?? null;
}

/** The live records among `ids`, in no particular order. */
export function listRecordsById<Kind extends RecordKind>(
  store: AccountStore,
  kind: Kind,
  ids: string[],
) {
  const clauses = "AND id IN (SELECT value FROM json_each(?))";
  return selectLiveRecords(store, kind, clauses, [JSON.stringify(ids)]);
}

/** All records of `kind`, or those dated within `dates`, oldest date first. */
export function listRecords<Kind extends RecordKind>(
  store: AccountStore,
  kind: Kind,
  dates?: DateRange,
) {
  if (!dates) return selectLiveRecords(store, kind, "ORDER BY date", []);
  return selectLiveRecords(store, kind, "AND date BETWEEN ? AND ? ORDER BY date", [
    dates.from,
    dates.to,
  ]);
}

/** The `limit` latest records dated within `dates`, newest date first. */
export function listLatestRecords<Kind extends RecordKind>(
  store: AccountStore,
  kind: Kind,
  dates: DateRange,
  limit: number,
) {
  const clauses = "AND date BETWEEN ? AND ? ORDER BY date DESC LIMIT ?";
  return selectLiveRecords(store, kind, clauses, [dates.from, dates.to, limit]);
}

/** The `limit` latest quick adds within `dates` that the user named, newest first. */
export function listNamedQuickAdds(store: AccountStore, dates: DateRange, limit: number) {
  const clauses = `AND date BETWEEN ? AND ? AND data ->> 'foodId' IS NULL
    AND data ->> 'totalOf' IS NULL AND data ->> 'nameSnapshot' != ?
    ORDER BY date DESC, data ->> 'createdAt' DESC LIMIT ?`;
  const parameters = [dates.from, dates.to, DEFAULT_QUICK_ADD_NAME, limit];
  return selectLiveRecords(store, "entry", clauses, parameters);
}

export async function countRecords(store: AccountStore, kind: RecordKind): Promise<number> {
  const [row] = await store.database.runQuery<{ recordCount: number }>(
    `SELECT count(*) AS recordCount FROM ${LIVE_RECORDS}`,
    [store.accountKey, kind],
  );
  return row?.recordCount ?? 0;
}
