import { countRecords, findRecord, listRecords } from "@/db/recordReads";
import type { DateRange } from "@/domain/calendarDate";
import type { RecordKind } from "@/domain/sync/record";
import { useStoreQuery } from "./useStoreQuery";

/** `data` is `null` when the record is deleted or unknown. */
export function useRecord<Kind extends RecordKind>(kind: Kind, id: string) {
  return useStoreQuery({
    key: ["record", kind, id],
    topics: [kind],
    isUncached: true,
    read: (store) => findRecord(store, kind, id),
  });
}

export function useRecords<Kind extends RecordKind>(kind: Kind, dates?: DateRange) {
  return useStoreQuery({
    key: ["records", kind],
    topics: [kind],
    dates,
    read: (store) => listRecords(store, kind, dates),
  });
}

export function useRecordCount(kind: RecordKind) {
  return useStoreQuery({
    key: ["recordCount", kind],
    topics: [kind],
    read: (store) => countRecords(store, kind),
  });
}
