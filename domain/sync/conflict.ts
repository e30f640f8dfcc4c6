import { buildRecord, getVersion, readFieldStates, type FieldStates } from "./fieldStates";
import { completeGroupValues } from "./incompleteWrites";
import { containsJson, isSameJson, type JsonObject } from "./json";
import type { RecordVersion, SyncRecord } from "./record";
import { listFieldGroups } from "./recordKinds";

/** The last accepted write of one device to one record. */
export type AcceptedWrite = Pick<RecordVersion, "deviceId" | "deviceSequence">;

/** A record as the server holds it. `acceptedWrites` has the most recent device first. */
export type ServerRecord = { record: SyncRecord; acceptedWrites: AcceptedWrite[] };

const MAX_TRACKED_DEVICES = 32;

/** Last write wins; equal time stamps go to the higher `deviceId`, then `deviceSequence`. */
function isNewerVersion(candidate: RecordVersion, current: RecordVersion): boolean {
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  if (candidate.deviceId !== current.deviceId) return candidate.deviceId > current.deviceId;
  return candidate.deviceSequence > current.deviceSequence;
}

export function isSameWrite(left: AcceptedWrite, right: AcceptedWrite): boolean {
  return left.deviceId === right.deviceId && left.deviceSequence === right.deviceSequence;
}

function isRetry({ deviceId, deviceSequence }: AcceptedWrite, acceptedWrites: AcceptedWrite[]) {
  return acceptedWrites.some(
    (write) => write.deviceId === deviceId && write.deviceSequence >= deviceSequence,
  );
}

/** The time stamp of a local edit: it outranks the edited version even on a slow clock. */
export function getEditTimestamp(editedUpdatedAt: number | undefined, nowMs: number): number {
  return editedUpdatedAt === undefined ? nowMs : Math.max(nowMs, editedUpdatedAt + 1);
}

/** `record` with no time stamp above `maxUpdatedAt`, and none of a field above the record's. */
export function clampTimestamps(record: SyncRecord, maxUpdatedAt: number): SyncRecord {
  const { fieldVersions, ...envelope } = record;
  const updatedAt = Math.min(record.updatedAt, maxUpdatedAt);
  if (!fieldVersions || !record.data) return { ...envelope, updatedAt };
  return {
    ...envelope,
    updatedAt,
    fieldVersions: fieldVersions.map((version) => ({
      ...version,
      updatedAt: Math.min(version.updatedAt, updatedAt),
    })),
  };
}

/** `values` has a member for each mentioned field, which is `undefined` if it was cleared. */
type GroupState = { version: RecordVersion; values: JsonObject };

/** The fields `names` under their newest version, or `undefined` if none is mentioned. */
function readGroup(states: FieldStates, names: string[]): GroupState | undefined {
  const versions = names.flatMap((name) => states.get(name)?.version ?? []);
  if (versions.length === 0) return undefined;
  const mentionedNames = names.filter((name) => states.has(name));
  return {
    version: versions.reduce((newest, next) => (isNewerVersion(next, newest) ? next : newest)),
    values: Object.fromEntries(mentionedNames.map((name) => [name, states.get(name)?.value])),
  };
}

/** Whether `other` has a value for a field that `group` neither sets nor clears. */
function omitsField(group: GroupState, other: GroupState): boolean {
  return Object.keys(other.values).some(
    (name) => other.values[name] !== undefined && !(name in group.values),
  );
}

/**
 * Takes each field, or group of fields, from the side that wrote it last. `incoming` must not be
 * a deletion, and a write among `acceptedWrites` outranks nothing.
 *
 * Release 1.0.0 lists no `fieldVersions`, and its app and server drop the fields that they do not
 * know. So a group that was written from such an incomplete copy is completed from the other side.
 */
export function mergeFields(
  current: SyncRecord,
  incoming: SyncRecord,
  acceptedWrites: AcceptedWrite[] = [],
): SyncRecord {
  const states = readFieldStates(current);
  const incomingStates = readFieldStates(incoming);
  const outranks = (candidate: RecordVersion, other: RecordVersion) =>
    isNewerVersion(candidate, other) && !isRetry(candidate, acceptedWrites);
  const completeGroup = (winner: GroupState, loser: GroupState): GroupState => ({
    version: winner.version,
    values: completeGroupValues(incoming.kind, winner.values, loser.values),
  });

  function mergeGroup(names: string[]): GroupState | undefined {
    const [ours, theirs] = [readGroup(states, names), readGroup(incomingStates, names)];
    if (!theirs) return ours;
    // A restored record's fields are no older than its deletion, which outranked all before it.
    if (!current.data && !outranks(theirs.version, current)) return { ...theirs, version: current };
    if (!ours) return theirs;
    if (isSameWrite(ours.version, theirs.version) && containsJson(theirs.values, ours.values)) {
      return { ...ours, values: theirs.values };
    }
    if (isSameWrite(ours.version, theirs.version) || !outranks(theirs.version, ours.version)) {
      return omitsField(ours, theirs) ? completeGroup(ours, theirs) : ours;
    }
    const isIncomplete = !incoming.fieldVersions || omitsField(theirs, ours);
    return isIncomplete ? completeGroup(theirs, ours) : theirs;
  }

  for (const names of listFieldGroups(incoming.kind, [...incomingStates.keys()])) {
    const group = mergeGroup(names);
    for (const name of names) {
      const isMentioned = states.has(name) || incomingStates.has(name);
      if (group && isMentioned)
        states.set(name, { value: group.values[name], version: group.version });
    }
  }
  return buildRecord(incoming, outranks(incoming, current) ? incoming : current, states);
}

/** The time stamp under which `stored` holds `pushed`, or `null` if another write won any field. */
export function findAcceptedTimestamp(stored: SyncRecord, pushed: SyncRecord): number | null {
  const isWholeRecord = !stored.fieldVersions && !pushed.fieldVersions;
  if (isWholeRecord || !stored.data || !pushed.data) {
    return isSameWrite(stored, pushed) ? stored.updatedAt : null;
  }
  const [storedStates, pushedStates] = [readFieldStates(stored), readFieldStates(pushed)];
  let updatedAt = 0;
  for (const names of listFieldGroups(pushed.kind, [...pushedStates.keys()])) {
    const storedVersion = readGroup(storedStates, names)?.version;
    const pushedVersion = readGroup(pushedStates, names)?.version;
    if (!storedVersion || !pushedVersion || !isSameWrite(storedVersion, pushedVersion)) return null;
    updatedAt = Math.max(updatedAt, storedVersion.updatedAt);
  }
  return updatedAt;
}

function mergeWrite({ record, acceptedWrites }: ServerRecord, incoming: SyncRecord, nowMs: number) {
  // The usual case after a restore from backup, when devices push everything again.
  if (isSameJson(record, incoming)) return null;
  const maxUpdatedAt = getEditTimestamp(record.updatedAt, nowMs);
  const isNewest = isNewerVersion(incoming, record) && !isRetry(incoming, acceptedWrites);
  // A deletion is compared with the record as a whole.
  if ((!incoming.data || !record.data) && !isNewest) return null;
  if (!incoming.data) return clampTimestamps(incoming, maxUpdatedAt);

  const merged = clampTimestamps(mergeFields(record, incoming, acceptedWrites), maxUpdatedAt);
  if (isSameJson(merged, buildRecord(record, record, readFieldStates(record)))) return null;

  // A merge needs a new version: release 1.0.0 skips a pulled version that it already has.
  const combinesBothSides = !isSameJson(merged.data, isNewest ? incoming.data : record.data);
  if (combinesBothSides) return { ...merged, updatedAt: merged.updatedAt + 1 };
  const isWholeRecord = isNewest && !incoming.fieldVersions && merged.fieldVersions?.length === 1;
  return isWholeRecord ? { ...incoming, ...getVersion(merged) } : merged;
}

/** The writes that `record` holds, ahead of those among `earlierWrites` from other devices. */
function trackWrites(record: SyncRecord, earlierWrites: AcceptedWrite[]): AcceptedWrite[] {
  let writes = earlierWrites;
  for (const { deviceId, deviceSequence } of [...(record.fieldVersions ?? []), record]) {
    if (isRetry({ deviceId, deviceSequence }, writes)) continue;
    writes = [
      { deviceId, deviceSequence },
      ...writes.filter((write) => write.deviceId !== deviceId),
    ];
  }
  return writes.slice(0, MAX_TRACKED_DEVICES);
}

/**
 * The server's decision on one pushed record: the state to store, or `null` to keep `stored`.
 *
 * A time stamp ahead of `serverNowMs` is corrected to it, so a fast clock wins once, not forever.
 * A retry would be corrected to a later time, so retries are recognised by `acceptedWrites`.
 */
export function resolveWrite(
  stored: ServerRecord | undefined,
  incoming: SyncRecord,
  serverNowMs: number,
): ServerRecord | null {
  const record = stored
    ? mergeWrite(stored, incoming, serverNowMs)
    : clampTimestamps(incoming, serverNowMs);
  return record && { record, acceptedWrites: trackWrites(record, stored?.acceptedWrites ?? []) };
}
