import type { RecordVersion, SyncRecord } from "./record";

/** The last accepted write of one device to one record. */
export type AcceptedWrite = Pick<RecordVersion, "deviceId" | "deviceSequence">;

/** A record as the server holds it. `acceptedWrites` has the most recent device first. */
export type ServerRecord = { record: SyncRecord; acceptedWrites: AcceptedWrite[] };

const MAX_TRACKED_DEVICES = 32;

/** Last write wins; equal time stamps go to the higher `deviceId`. */
function isNewerVersion(candidate: RecordVersion, current: RecordVersion): boolean {
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  return candidate.deviceId > current.deviceId;
}

export function isSameWrite(left: AcceptedWrite, right: AcceptedWrite): boolean {
  return left.deviceId === right.deviceId && left.deviceSequence === right.deviceSequence;
}

/** The time stamp of a local edit: it outranks the edited version even on a slow clock. */
export function getEditTimestamp(editedUpdatedAt: number | undefined, nowMs: number): number {
  return editedUpdatedAt === undefined ? nowMs : Math.max(nowMs, editedUpdatedAt + 1);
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
  const { deviceId, deviceSequence } = incoming;
  const earlierWrites = stored?.acceptedWrites ?? [];
  const isRetry = earlierWrites.some(
    (write) => write.deviceId === deviceId && write.deviceSequence >= deviceSequence,
  );
  if (isRetry || (stored && !isNewerVersion(incoming, stored.record))) return null;

  const maxUpdatedAt = getEditTimestamp(stored?.record.updatedAt, serverNowMs);
  const otherWrites = earlierWrites.filter((write) => write.deviceId !== deviceId);
  return {
    record: { ...incoming, updatedAt: Math.min(incoming.updatedAt, maxUpdatedAt) },
    acceptedWrites: [{ deviceId, deviceSequence }, ...otherWrites].slice(0, MAX_TRACKED_DEVICES),
  };
}
