import { countRecords, findRecord, listRecords } from "@/db/recordReads";
import type { RecordKind } from "@/domain/sync/record";
import { useStoreQuery } from "./useStoreQuery";

/** `data` is `null` when the record is deleted or unknown. */
export function useRecord<Kind extends RecordKind>(kind: Kind, id: string) {
  return useStoreQuery({
    key: ["record", kind, id],
    topics: [kind, `${kind}SyncState`],
    isUncached: true,
    read: (store) => findRecord(store, kind, id),
  });
}

export function useRecords<Kind extends RecordKind>(kind: Kind) {
  return useStoreQuery({
    key: ["records", kind],
    topics: [kind, `${kind}SyncState`],
    read: (store) => listRecords(store, kind),
  });
}

export function useRecordCount(kind: RecordKind) {
  return useStoreQuery({
    key: ["recordCount", kind],
    topics: [kind],
    read: (store) => countRecords(store, kind),
  });
}
