import { randomBytes } from "node:crypto";
import type { RecordKind } from "@/domain/sync/record";
import {
  formatRecordKey,
  getSortDate,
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

export function createRecordLog(): RecordLog {
  return { epoch: generateEpoch(), lastCommitNumber: 0, rows: new Map() };
}

export function createMemoryRecordStore({ recordLogs }: MemoryTables): RecordStore {
  const databaseEpoch = generateEpoch();

  function sortLiveRecords(accountId: string, kind: RecordKind) {
    return [...(recordLogs.get(accountId)?.rows.values() ?? [])]
      .filter(({ record }) => record.kind === kind && record.data !== null)
      .map(({ record }) => ({ sortDate: getSortDate(record), id: record.id, record }))
      .sort((left, right) => (isBefore(left, right) ? -1 : 1));
  }

  return {
    async findRecords(accountId, keys) {
      return keys.flatMap((key) => recordLogs.get(accountId)?.rows.get(formatRecordKey(key)) ?? []);
    },

    async compareAndSet(accountId, writes) {
      const log = recordLogs.get(accountId);
      if (!log) return null;
      const validWrites = writes.filter(
        ({ record, revision }) =>
          revision - 1 === (log.rows.get(formatRecordKey(record))?.revision ?? 0),
      );
      for (const write of validWrites) {
        log.lastCommitNumber += 1;
        log.rows.set(formatRecordKey(write.record), {
          ...write,
          commitNumber: log.lastCommitNumber,
        });
      }
      return validWrites.map((write) => write.record);
    },

    async listChanges(accountId, { afterCommitNumber, maxRecords, maxBytes }) {
      const log = recordLogs.get(accountId);
      if (!log) return null;
      const changes = [...log.rows.values()]
        .filter((row) => row.commitNumber > afterCommitNumber)
        .sort((left, right) => left.commitNumber - right.commitNumber);

      const records: string[] = [];
      let byteCount = 0;
      for (const { record } of changes) {
        if (records.length >= maxRecords || byteCount >= maxBytes) break;
        const json = JSON.stringify(record);
        records.push(json);
        byteCount += Buffer.byteLength(json);
      }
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
      return sortLiveRecords(accountId, kind)
        .filter((row) => !isBefore(row, start) && row.sortDate <= lastDate)
        .slice(0, limit)
        .map(({ record, ...position }) => ({ ...position, json: JSON.stringify(record) }));
    },

    async listLatestRecords(accountId, kind, limit) {
      const latestRows = sortLiveRecords(accountId, kind).reverse().slice(0, limit);
      return latestRows.map(({ record }) => JSON.stringify(record));
    },
  };
}
