import { isSameJson, type JsonObject } from "./json";
import type { RecordChange } from "./record";
import { RECORD_KINDS, type RecordData, type RecordKind } from "./recordKinds";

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

/** `fieldNames` and the other members of their groups. */
export function expandFieldGroups(kind: RecordKind, fieldNames: string[]): string[] {
  const { fieldGroups } = RECORD_KINDS[kind];
  const groupMembers = fieldGroups.filter((group) =>
    group.some((name) => fieldNames.includes(name)),
  );
  return [...new Set([...fieldNames, ...groupMembers.flat()])];
}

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
  const entries = expandFieldGroups(kind, changedNames).map((name) => [name, newValues[name]]);
  return Object.fromEntries(entries);
}
