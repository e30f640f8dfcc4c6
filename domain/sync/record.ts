import { z } from "zod";
import { calendarDateSchema, type CalendarDate } from "../calendarDate";
import { entrySchema } from "../entry";
import { customFoodSchema } from "../food";
import { goalSchema } from "../goal";
import { deriveDatedId, idSchema, PROFILE_ID } from "../ids";
import { profileSchema } from "../profile";
import { savedMealSchema } from "../savedMeal";
import { weighInSchema } from "../weighIn";

export const recordDataSchemas = {
  profile: profileSchema,
  goal: goalSchema,
  entry: entrySchema,
  food: customFoodSchema,
  savedMeal: savedMealSchema,
  weight: weighInSchema,
  /** A partly logged day that the user left out of the expenditure estimate. */
  excludedDay: z.object({ date: calendarDateSchema }),
};

export type RecordKind = keyof typeof recordDataSchemas;
export type RecordData = { [Kind in RecordKind]: z.infer<(typeof recordDataSchemas)[Kind]> };

const recordKindSchema = z.keyof(z.object(recordDataSchemas));

const recordVersionSchema = z.object({
  /** Epoch milliseconds. The highest value wins. */
  updatedAt: z.int().min(0),
  /** The writer. It breaks ties and, with `deviceSequence`, identifies one write. */
  deviceId: idSchema,
  /** Increases with every write of `deviceId`. */
  deviceSequence: z.int().min(0),
});

const recordEnvelopeSchema = recordVersionSchema.extend({
  kind: recordKindSchema,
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
  switch (change.kind) {
    case "profile":
      return PROFILE_ID;
    case "goal":
    case "weight":
    case "excludedDay":
      return change.data ? deriveDatedId(change.kind, change.data.date) : change.id;
    default:
      return change.id;
  }
}

function describeFirstIssue({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join("."), issue?.message].filter(Boolean).join(": ");
}

/** Validates one pushed record. Unknown fields are dropped. */
export function parseSyncRecord(input: unknown): RecordParseResult {
  const envelope = recordEnvelopeSchema.safeParse(input);
  if (!envelope.success) return { error: describeFirstIssue(envelope.error) };

  const dataSchema = envelope.data.data === null ? z.null() : recordDataSchemas[envelope.data.kind];
  const data = dataSchema.safeParse(envelope.data.data);
  if (!data.success) return { error: describeFirstIssue(data.error) };

  // TypeScript cannot relate `kind` to the schema that it selected.
  const record = { ...envelope.data, data: data.data } as SyncRecord;
  const requiredId = getRequiredId(record);
  if (record.id !== requiredId)
    return { error: `id: Expected ${requiredId} for this ${record.kind}` };
  return { record };
}
