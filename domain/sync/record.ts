import type { CalendarDate } from "../calendarDate";
import type { JsonObject } from "./json";
import type { RecordData, RecordKind } from "./recordKinds";

export type { RecordData, RecordKind };

export type RecordVersion = {
  /** Epoch milliseconds. The highest value wins. */
  updatedAt: number;
  /** The writer. It breaks ties and, with `deviceSequence`, identifies one write. */
  deviceId: string;
  /** Increases with every write of `deviceId`. */
  deviceSequence: number;
};

/** The write that last set `fields`. It cleared any of them that `data` lacks. */
export type FieldVersion = RecordVersion & { fields: string[] };

export type RecordKey = { kind: RecordKind; id: string };

/** A new state of one record. `data: null` is the deletion marker. */
export type RecordChange = {
  [Kind in RecordKind]: { kind: Kind; id: string; data: RecordData[Kind] | null };
}[RecordKind];

/** A field of `data` that `fieldVersions` does not list has the version of the record. */
export type SyncRecord = RecordChange & RecordVersion & { fieldVersions?: FieldVersion[] };

export function getRecordDate({ data }: { data: JsonObject | null }): CalendarDate | null {
  return typeof data?.date === "string" ? data.date : null;
}

export function formatRecordKey({ kind, id }: RecordKey): string {
  return `${kind}:${id}`;
}
