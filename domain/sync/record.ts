import { z } from "zod";
import type { CalendarDate } from "../calendarDate";
import { deriveDatedId, idSchema, PROFILE_ID } from "../ids";
import { RECORD_KIND_NAMES, RECORD_KINDS, type RecordData, type RecordKind } from "./recordKinds";

export type { RecordData, RecordKind };

const recordVersionSchema = z.object({
  /** Epoch milliseconds. The highest value wins. */
  updatedAt: z.int().min(0),
  /** The writer. It breaks ties and, with `deviceSequence`, identifies one write. */
  deviceId: idSchema,
  /** Increases with every write of `deviceId`. */
  deviceSequence: z.int().min(0),
});

const recordEnvelopeSchema = recordVersionSchema.extend({
  kind: z.enum(RECORD_KIND_NAMES),
  id: idSchema,
  data: z.unknown(),
});

export type RecordVersion = z.infer<typeof recordVersionSchema>;
export type RecordKey = { kind: RecordKind; id: string };

/** A new state of one record. `data: null` is the deletion marker. */
export type RecordChange = {
  [Kind in RecordKind]: { kind: Kind; id: string; data: RecordData[Kind] | null };
}[RecordKind];

export type SyncRecord = RecordChange & RecordVersion;

export type RecordParseResult =
  { record: SyncRecord; error?: undefined } | { record?: undefined; error: string };

export function getRecordDate({ data }: RecordChange): CalendarDate | null {
  return data && "date" in data ? data.date : null;
}

function getRequiredId(change: RecordChange): string {
  const { idSource } = RECORD_KINDS[change.kind];
  if (idSource === "profile") return PROFILE_ID;
  const date = getRecordDate(change);
  return idSource === "date" && date ? deriveDatedId(change.kind, date) : change.id;
}

function describeFirstIssue({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join("."), issue?.message].filter(Boolean).join(": ");
}

/** Validates one pushed record. Unknown fields are dropped. */
export function parseSyncRecord(input: unknown): RecordParseResult {
  const envelope = recordEnvelopeSchema.safeParse(input);
  if (!envelope.success) return { error: describeFirstIssue(envelope.error) };

  const dataSchema =
    envelope.data.data === null ? z.null() : RECORD_KINDS[envelope.data.kind].schema;
  const data = dataSchema.safeParse(envelope.data.data);
  if (!data.success) return { error: describeFirstIssue(data.error) };

  // TypeScript cannot relate `kind` to the schema that it selected.
  const record = { ...envelope.data, data: data.data } as SyncRecord;
  const requiredId = getRequiredId(record);
  if (record.id !== requiredId)
    return { error: `id: Expected ${requiredId} for this ${record.kind}` };
  return { record };
}
