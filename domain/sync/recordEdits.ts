import { getEditTimestamp, type AcceptedWrite } from "./conflict";
import { buildRecord, readFieldStates, type FieldStates } from "./fieldStates";
import { containsJson, isSameJson, type JsonObject } from "./json";
import type { RecordChange, RecordKey, RecordVersion, SyncRecord } from "./record";
import { listFieldGroups, RECORD_KINDS, type RecordData, type RecordKind } from "./recordKinds";
import { getReadableData, parseRecordData } from "./recordValidation";

/**
 * Sets `fields` of one record and leaves the others as they are. A field that is present as
 * `undefined` is cleared. If the record is absent or deleted, it is created from `initial` and
 * `fields`; without `initial`, nothing is written.
 */
export type RecordEdit = {
  [Kind in RecordKind]: {
    kind: Kind;
    id: string;
    fields: Partial<RecordData[Kind]>;
    initial?: RecordData[Kind];
  };
}[RecordKind];

export type RecordWrite = RecordChange | RecordEdit;

/** A record on a device. `readableData` is `record.data` itself unless that is invalid here. */
export type LocalRecord = { record: SyncRecord; readableData: JsonObject | null };

type WriteContext = AcceptedWrite & {
  nowMs: number;
  /** Stamps the write just after what it replaces, so that any concurrent edit outranks it. */
  isAutomatic: boolean;
  /** The record as it was before this device deleted it, if that is still known. */
  deletedRecord?: LocalRecord;
};

/** Values that an edit only inherits from `initial` outrank an automatic write, and nothing else. */
const INITIAL_VALUE_TIME_MS = 1;

/** The `fields` of the edit that turns `before` into `after`, in whole groups. */
export function pickChangedFields<Kind extends RecordKind>(
  kind: Kind,
  before: RecordData[Kind],
  after: RecordData[Kind],
): Partial<RecordData[Kind]> {
  const [oldValues, newValues]: [JsonObject, JsonObject] = [before, after];
  const changedNames = RECORD_KINDS[kind].fieldNames.filter(
    (name) => !isSameJson(oldValues[name], newValues[name]),
  );
  const names = listFieldGroups(kind, changedNames).flat();
  return Object.fromEntries(names.map((name) => [name, newValues[name]])) as Partial<
    RecordData[Kind]
  >;
}

function parseKnownFields({ kind, id }: RecordKey, input: unknown): JsonObject {
  const { value, error } = parseRecordData(kind, id, input);
  if (error !== undefined) throw new Error(`Invalid ${kind} ${id}: ${error}`);
  return value ?? {};
}

/** `newValue`, except that what equals `knownValue` is taken from `rawValue`, unknown members too. */
function keepUnknownMembers(newValue: unknown, knownValue: unknown, rawValue: unknown): unknown {
  if (!containsJson(rawValue, knownValue)) return newValue;
  if (isSameJson(newValue, knownValue)) return rawValue;
  if (!Array.isArray(newValue) || !Array.isArray(knownValue) || !Array.isArray(rawValue)) {
    return newValue;
  }
  return newValue.map(
    (item) => rawValue[knownValue.findIndex((knownItem) => isSameJson(knownItem, item))] ?? item,
  );
}

function editRecord(
  { record, readableData }: LocalRecord,
  write: RecordWrite,
  version: RecordVersion,
  isAutomatic: boolean,
): SyncRecord | undefined {
  const states = readFieldStates(record);
  const oldData = parseKnownFields(write, readableData);
  const input = "fields" in write ? { ...oldData, ...write.fields } : write.data;
  const newData = parseKnownFields(write, input);

  // Naming a field also replaces a value that screens only see the fallback of.
  const isChanged = (name: string) =>
    !isSameJson(oldData[name], newData[name]) ||
    ("fields" in write &&
      name in write.fields &&
      !containsJson(states.get(name)?.value, newData[name]));
  const changedNames = RECORD_KINDS[write.kind].fieldNames.filter(isChanged);
  if (changedNames.length === 0) return undefined;

  const names = listFieldGroups(write.kind, changedNames).flat();
  const replacedUpdatedAt = Math.max(
    ...names.map((name) => states.get(name)?.version.updatedAt ?? 0),
  );
  const fieldVersion = isAutomatic ? { ...version, updatedAt: replacedUpdatedAt + 1 } : version;
  for (const name of names) {
    const value = keepUnknownMembers(newData[name], oldData[name], states.get(name)?.value);
    // Clearing a field that this copy never had would erase one that a 1.0.0 server withheld.
    if (value !== undefined || states.has(name)) states.set(name, { value, version: fieldVersion });
  }
  return buildRecord(write, version, states);
}

function createRecord(
  previous: SyncRecord | undefined,
  write: RecordWrite,
  version: RecordVersion,
  deletedRecord: LocalRecord | undefined,
): LocalRecord {
  const { kind, id } = write;
  const { idSource, fieldNames } = RECORD_KINDS[kind];
  const input = "fields" in write ? { ...write.initial, ...write.fields } : write.data;
  const knownData = parseKnownFields(write, input);
  // No other version of this record exists, so it needs no `fieldVersions`.
  if (!previous && idSource === "random") {
    return {
      record: { kind, id, ...version, data: knownData } as SyncRecord,
      readableData: knownData,
    };
  }

  // An Undo edits no field, so each keeps its version and cannot outrank another device's edit.
  const isUndo =
    deletedRecord && isSameJson(parseKnownFields(write, deletedRecord.readableData), knownData);
  if (isUndo)
    return toLocalRecord(buildRecord(write, version, readFieldStates(deletedRecord.record)));

  const initialUpdatedAt = getEditTimestamp(previous?.updatedAt, INITIAL_VALUE_TIME_MS);
  const initialVersion = { ...version, updatedAt: Math.min(initialUpdatedAt, version.updatedAt) };

  const states: FieldStates = previous ? readFieldStates(previous) : new Map();
  for (const name of fieldNames) {
    const isInherited = "fields" in write && !(name in write.fields);
    states.set(name, { value: knownData[name], version: isInherited ? initialVersion : version });
  }
  return toLocalRecord(buildRecord(write, version, states));
}

function toLocalRecord(record: SyncRecord): LocalRecord {
  return { record, readableData: getReadableData(record) };
}

/** The record after `write`, or `undefined` if it changes nothing. Throws if the result is invalid. */
export function applyWrite(
  previous: LocalRecord | undefined,
  write: RecordWrite,
  { nowMs, isAutomatic, deviceId, deviceSequence, deletedRecord }: WriteContext,
): LocalRecord | undefined {
  const updatedAt = getEditTimestamp(previous?.record.updatedAt, isAutomatic ? 0 : nowMs);
  const version = { updatedAt, deviceId, deviceSequence };

  if ("data" in write && write.data === null) {
    return toLocalRecord({ kind: write.kind, id: write.id, ...version, data: null });
  }
  if (previous?.readableData) {
    const record = editRecord(previous, write, version, isAutomatic);
    return record && toLocalRecord(record);
  }
  if ("fields" in write && !write.initial) return undefined;
  return createRecord(previous?.record, write, version, deletedRecord);
}
