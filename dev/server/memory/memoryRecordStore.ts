import { randomBytes } from "node:crypto";
import { formatRecordKey, type RecordKind } from "@/domain/sync/record";
import {
  getSortDate,
  MAX_ACCOUNT_BYTES,
  MAX_READ_BYTES,
  type ListPosition,
  type RecordStore,
} from "@/server/sync/recordStore";
import type { MemoryTables, RecordLog } from "./memoryTables";

function generateEpoch(): string {
  return randomBytes(8).toString("hex");
}

function isBefore(left: ListPosition, right: ListPosition): boolean {
  return left.sortDate + left.id < right.sortDate + right.id;
}

/** The first of `rows`, up to and including the one that reaches `maxBytes`. */
function takeBytes<Row extends { byteCount: number }>(
  rows: Row[],
  maxBytes = MAX_READ_BYTES,
): Row[] {
  let byteOffset = 0;
  return rows.filter(({ byteCount }) => {
    byteOffset += byteCount;
    return byteOffset - byteCount < maxBytes;
  });
}

export function createRecordLog(): RecordLog {
  return { epoch: generateEpoch(), lastCommitNumber: 0, rows: new Map() };
}

export function createMemoryRecordStore({ recordLogs }: MemoryTables): RecordStore {
  const databaseEpoch = generateEpoch();

  function sortLiveRecords(accountId: string, kind: RecordKind) {
    return [...(recordLogs.get(accountId)?.rows.values() ?? [])]
      .filter(({ record }) => record.kind === kind && record.data !== null)
      .map(({ record, byteCount }) => ({
        sortDate: getSortDate(record),
        id: record.id,
        record,
        byteCount,
      }))
      .sort((left, right) => (isBefore(left, right) ? -1 : 1));
  }

  return {
    async findRecords(accountId, keys) {
      const rows = recordLogs.get(accountId)?.rows;
      return takeBytes(keys.flatMap((key) => rows?.get(formatRecordKey(key)) ?? []));
    },

    async compareAndSet(accountId, writes) {
      const log = recordLogs.get(accountId);
      if (!log) return null;
      const storedBytes = [...log.rows.values()].reduce((sum, row) => sum + row.byteCount, 0);
      const isFull = storedBytes >= MAX_ACCOUNT_BYTES;
      const validWrites = writes.filter(
        ({ record, revision, addedBytes }) =>
          (!isFull || addedBytes <= 0) &&
          revision - 1 === (log.rows.get(formatRecordKey(record))?.revision ?? 0),
      );
      for (const write of validWrites) {
        log.lastCommitNumber += 1;
        log.rows.set(formatRecordKey(write.record), {
          ...write,
          commitNumber: log.lastCommitNumber,
        });
      }
      return { keys: validWrites.map((write) => write.record), isFull };
    },

    async listChanges(accountId, { afterCommitNumber, maxRecords, maxBytes }) {
      const log = recordLogs.get(accountId);
      if (!log) return null;
      const changes = [...log.rows.values()]
        .filter((row) => row.commitNumber > afterCommitNumber)
        .sort((left, right) => left.commitNumber - right.commitNumber);

      const records = takeBytes(changes.slice(0, maxRecords), maxBytes).map(({ record }) =>
        JSON.stringify(record),
      );
      return {
        epoch: databaseEpoch + log.epoch,
        latestCommitNumber: log.lastCommitNumber,
        pageCommitNumber: changes[records.length - 1]?.commitNumber ?? null,
        records,
      };
    },

    readDatabaseEpoch: async () => databaseEpoch,

    async rotateEpoch(accountId) {
      const log = recordLogs.get(accountId);
      if (log) log.epoch = generateEpoch();
    },

    async listLiveRecords(accountId, { kind, start, lastDate, limit }) {
      const rows = sortLiveRecords(accountId, kind)
        .filter((row) => !isBefore(row, start) && row.sortDate <= lastDate)
        .slice(0, limit);
      return takeBytes(rows).map(({ record, ...position }) => ({
        ...position,
        json: JSON.stringify(record),
      }));
    },

    async listLatestRecords(accountId, kind, limit) {
      const latestRows = sortLiveRecords(accountId, kind).reverse().slice(0, limit);
      return takeBytes(latestRows).map(({ record }) => JSON.stringify(record));
    },
  };
}
