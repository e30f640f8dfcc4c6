import { z } from "zod";
import { deriveDatedId, idSchema, PROFILE_ID } from "../ids";
import { isJsonContainer, type JsonObject } from "./json";
import type { RecordChange, SyncRecord } from "./record";
import { isKnownKind, RECORD_KIND_NAMES, RECORD_KINDS, type RecordKind } from "./recordKinds";

const MAX_LISTED_FIELDS = 100;
const MAX_FIELD_NAME_LENGTH = 64;

/** What one record may hold of a later release's fields. A large kind may hold 16 times as much. */
const MAX_UNKNOWN_VALUES = 256;
const MAX_UNKNOWN_CHARACTERS = 4096;
const LARGE_KIND_FACTOR = 16;
const MAX_UNKNOWN_DEPTH = 10;

/** The server owns the tier, so no record holds it. */
const RESERVED_FIELDS = ["tier", "tierSource"];

// With the `u` flag, \p{Cs} matches unpaired surrogates only. PostgreSQL rejects those and NUL.
const UNSTORABLE_TEXT = /[\0\p{Cs}]/u;
const UNSTORABLE_TEXT_MESSAGE = "Expected valid Unicode without NUL";
const LIST_MESSAGE = `Expected up to ${MAX_LISTED_FIELDS} fields`;

const versionShape = {
  updatedAt: z.int().min(0),
  deviceId: idSchema,
  deviceSequence: z.int().min(0),
};

/** Checks the length first, because zod reports every invalid item of an array. */
function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  const isShortList = (value: unknown) => Array.isArray(value) && value.length <= MAX_LISTED_FIELDS;
  return z.custom<z.input<Item>[]>(isShortList, LIST_MESSAGE).pipe(z.array(itemSchema));
}

const fieldNamesSchema = createListSchema(
  z
    .string()
    .max(MAX_FIELD_NAME_LENGTH, `Expected field names of up to ${MAX_FIELD_NAME_LENGTH} characters`)
    .refine((name) => !UNSTORABLE_TEXT.test(name), UNSTORABLE_TEXT_MESSAGE),
);

const fieldVersionsSchema = createListSchema(
  z.object({ ...versionShape, fields: fieldNamesSchema }),
).refine(
  (versions) => versions.flatMap(({ fields }) => fields).length <= MAX_LISTED_FIELDS,
  LIST_MESSAGE,
);

const envelopeSchema = z.object({
  ...versionShape,
  kind: z.enum(RECORD_KIND_NAMES),
  id: idSchema,
  data: z.unknown(),
  fieldVersions: fieldVersionsSchema.optional(),
});

type JsonMember = [name: string, value: unknown];
type ParseFailure = { value?: undefined; error: string; issueCount?: number };
type ParseResult<Value> =
  { value: Value; error?: undefined; issueCount?: undefined } | ParseFailure;

function describeFailure({ issues }: z.ZodError): ParseFailure {
  const [issue] = issues;
  const error = [issue?.path.join("."), issue?.message].filter(Boolean).join(": ");
  return { error, issueCount: issues.length };
}

function findFirstError<Item>(
  items: Item[],
  findError: (item: Item) => string | null,
): string | null {
  for (const item of items) {
    const error = findError(item);
    if (error) return error;
  }
  return null;
}

/** Why the values that no schema has checked cannot be stored, or `null` if they can. */
function findUnknownValueError(kind: RecordKind, members: JsonMember[]): string | null {
  const factor = RECORD_KINDS[kind].isLarge ? LARGE_KIND_FACTOR : 1;
  const [maxValues, maxCharacters] = [MAX_UNKNOWN_VALUES * factor, MAX_UNKNOWN_CHARACTERS * factor];
  const sizeMessage = `Expected unknown fields of up to ${maxValues} values, ${maxCharacters} characters and ${MAX_UNKNOWN_DEPTH} levels`;
  let [valueCount, characterCount] = [0, 0];

  function findTextError(text: string): string | null {
    characterCount += text.length;
    if (characterCount > maxCharacters) return sizeMessage;
    return UNSTORABLE_TEXT.test(text) ? UNSTORABLE_TEXT_MESSAGE : null;
  }

  function findValueError(value: unknown, depth: number): string | null {
    valueCount += 1;
    if (valueCount > maxValues || depth > MAX_UNKNOWN_DEPTH) return sizeMessage;
    if (typeof value === "string") return findTextError(value);
    if (Array.isArray(value))
      return findFirstError(value, (item) => findValueError(item, depth + 1));
    if (!isJsonContainer(value)) return null;
    return findFirstError(
      Object.keys(value),
      (key) => findTextError(key) ?? findValueError(value[key], depth + 1),
    );
  }

  return findFirstError(
    members,
    ([name, value]) => findTextError(name) ?? findValueError(value, 1),
  );
}

function getRequiredId(kind: RecordKind, id: string, data: JsonObject | null): string {
  const { idSource } = RECORD_KINDS[kind];
  if (idSource === "profile") return PROFILE_ID;
  return idSource === "date" && data ? deriveDatedId(kind, String(data.date)) : id;
}

/** Validates and normalises the fields that this release knows, and returns only those. */
export function parseRecordData(
  kind: RecordKind,
  id: string,
  input: unknown,
): ParseResult<JsonObject | null> {
  const result = input === null ? null : RECORD_KINDS[kind].schema.safeParse(input);
  if (result?.error) return describeFailure(result.error);
  const value = result?.data ?? null;
  const requiredId = getRequiredId(kind, id, value);
  return id === requiredId ? { value } : { error: `id: Expected ${requiredId} for this ${kind}` };
}

/** Copies into `parsed` the members of `input` that its schema stripped, and adds them to `found`. */
function restoreUnknownMembers(parsed: unknown, input: unknown, found: JsonMember[]): void {
  if (!isJsonContainer(parsed) || !isJsonContainer(input)) return;
  for (const key of Object.keys(input)) {
    if (Object.hasOwn(parsed, key)) {
      restoreUnknownMembers(parsed[key], input[key], found);
    } else {
      parsed[key] = input[key];
      found.push([key, input[key]]);
    }
  }
}

/** Validates one pushed record. Fields of a later release are kept as they are, at any depth. */
export function parseSyncRecord(input: unknown): ParseResult<SyncRecord> {
  const envelope = envelopeSchema.safeParse(input);
  if (!envelope.success) return describeFailure(envelope.error);

  const { kind, id, data: inputData } = envelope.data;
  const { value: data, error, issueCount } = parseRecordData(kind, id, inputData);
  if (error !== undefined) return { error, issueCount };

  const unknownMembers: JsonMember[] = [];
  restoreUnknownMembers(data, inputData, unknownMembers);
  const sizeError = unknownMembers.length > 0 && findUnknownValueError(kind, unknownMembers);
  if (sizeError) return { error: `data: ${sizeError}` };
  // An edit lists every field in `fieldVersions`.
  const namesError =
    unknownMembers.length > 0 && fieldNamesSchema.safeParse(Object.keys(data ?? {})).error;
  if (namesError) return { error: `data: ${namesError.issues[0]?.message}` };
  if (kind === "profile") for (const name of RESERVED_FIELDS) delete data?.[name];

  // TypeScript cannot relate `kind` to the schema that it selected.
  return { value: { ...envelope.data, data } as SyncRecord };
}

/**
 * What screens read of a record that any release may have written: `data` itself if it is valid,
 * else a copy with each invalid field replaced by its fallback or left out, else `null`.
 */
export function getReadableData({ kind, data }: RecordChange): JsonObject | null {
  if (!data || !isKnownKind(kind)) return null;
  const { schema } = RECORD_KINDS[kind];
  const fallbacks: JsonObject = RECORD_KINDS[kind].fallbacks;
  const replacements: JsonObject = {};

  let result = schema.safeParse(data);
  if (result.success) return data;
  while (!result.success) {
    // The last resort is the fallback of `type`, which selects the variant with the fewest fields.
    const invalidNames: string[] = [
      ...result.error.issues.map(({ path }) => String(path[0])),
      "type",
    ];
    const name = invalidNames.find((invalidName) => !(invalidName in replacements));
    if (name === undefined) return null;
    replacements[name] = fallbacks[name];
    result = schema.safeParse({ ...data, ...replacements });
  }
  return result.data;
}
