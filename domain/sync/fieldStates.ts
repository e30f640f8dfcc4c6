import { compareStrings } from "../text";
import type { JsonObject } from "./json";
import type { FieldVersion, RecordKey, RecordVersion, SyncRecord } from "./record";

/** `value` is `undefined` in a field that `version` cleared. */
type FieldState = { value: unknown; version: RecordVersion };

/** The fields that a record mentions, by name. */
export type FieldStates = Map<string, FieldState>;

export function getVersion({ updatedAt, deviceId, deviceSequence }: RecordVersion): RecordVersion {
  return { updatedAt, deviceId, deviceSequence };
}

export function readFieldStates(record: SyncRecord): FieldStates {
  const states: FieldStates = new Map();
  if (!record.data) return states;
  for (const [name, value] of Object.entries(record.data)) {
    if (value !== undefined) states.set(name, { value, version: record });
  }
  for (const version of record.fieldVersions ?? []) {
    for (const name of version.fields)
      states.set(name, { value: states.get(name)?.value, version });
  }
  return states;
}

/** The inverse of `readFieldStates`. It lists every field, in an order that all replicas share. */
export function buildRecord(
  { kind, id }: RecordKey,
  recordVersion: RecordVersion,
  states: FieldStates,
): SyncRecord {
  const entries = [...states].sort(([left], [right]) => compareStrings(left, right));
  const data: JsonObject = {};
  const fieldVersions = new Map<string, FieldVersion>();
  for (const [name, { value, version }] of entries) {
    if (value !== undefined) data[name] = value;
    const versionKey = `${version.updatedAt} ${version.deviceId} ${version.deviceSequence}`;
    const fieldVersion = fieldVersions.get(versionKey) ?? { ...getVersion(version), fields: [] };
    fieldVersion.fields.push(name);
    fieldVersions.set(versionKey, fieldVersion);
  }
  // The caller guarantees that `states` holds valid fields for `kind`.
  return {
    kind,
    id,
    ...getVersion(recordVersion),
    data,
    fieldVersions: [...fieldVersions.values()],
  } as SyncRecord;
}
