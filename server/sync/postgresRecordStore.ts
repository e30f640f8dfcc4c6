import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import type { QueryConfig, QueryResultRow } from "pg";
import type { RecordKey } from "@/domain/sync/record";
import type { Database } from "../database/connection";
import { getOnlyRow } from "../database/rows";
import { accounts } from "../database/schema";
import {
  COMPARE_AND_SET,
  FIND_RECORDS,
  LIST_CHANGES,
  LIST_LATEST_RECORDS,
  LIST_LIVE_RECORDS,
  READ_DATABASE_EPOCH,
} from "./recordStatements";
import {
  getSortDate,
  type ListedRecord,
  type RecordJson,
  type RecordStore,
  type RecordUpdate,
  type StoredRecord,
} from "./recordStore";

type ChangeRow = {
  epoch: string;
  latestCommitNumber: number;
  commitNumber: number | null;
  json: RecordJson | null;
};

function toWriteRow({ record, ...update }: RecordUpdate, index: number) {
  return {
    ...update,
    ordinal: index + 1,
    kind: record.kind,
    id: record.id,
    sortDate: getSortDate(record),
    isDeleted: record.data === null,
    record,
  };
}

export function createPostgresRecordStore(database: Database): RecordStore {
  async function queryRows<Row extends QueryResultRow>(statement: QueryConfig, values: unknown[]) {
    const { rows } = await database.$client.query<Row>({ ...statement, values });
    return rows;
  }

  return {
    findRecords(accountId, keys) {
      const kinds = keys.map((key) => key.kind);
      const ids = keys.map((key) => key.id);
      return queryRows<StoredRecord>(FIND_RECORDS, [accountId, kinds, ids]);
    },

    async compareAndSet(accountId, writes) {
      const values = [accountId, writes.length, JSON.stringify(writes.map(toWriteRow))];
      const [row] = await queryRows<{ keys: RecordKey[]; isFull: boolean }>(
        COMPARE_AND_SET,
        values,
      );
      return row ?? null;
    },

    async listChanges(accountId, { afterCommitNumber, maxRecords, maxBytes }) {
      const values = [accountId, afterCommitNumber, maxRecords, maxBytes];
      const rows = await queryRows<ChangeRow>(LIST_CHANGES, values);
      const lastRow = rows.at(-1);
      if (!lastRow) return null;
      return {
        epoch: lastRow.epoch,
        latestCommitNumber: lastRow.latestCommitNumber,
        pageCommitNumber: lastRow.commitNumber,
        records: rows.flatMap((row) => row.json ?? []),
      };
    },

    async readDatabaseEpoch() {
      return getOnlyRow(await queryRows<{ epoch: string }>(READ_DATABASE_EPOCH, [])).epoch;
    },

    async rotateEpoch(accountId) {
      await database
        .update(accounts)
        .set({ syncEpoch: randomUUID() })
        .where(eq(accounts.id, accountId));
    },

    listLiveRecords(accountId, { kind, start, lastDate, limit }) {
      const values = [accountId, kind, start.sortDate, start.id, lastDate, limit];
      return queryRows<ListedRecord>(LIST_LIVE_RECORDS, values);
    },

    async listLatestRecords(accountId, kind, limit) {
      const values = [accountId, kind, limit];
      const rows = await queryRows<{ json: RecordJson }>(LIST_LATEST_RECORDS, values);
      return rows.map((row) => row.json);
    },
  };
}
