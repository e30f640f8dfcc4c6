import { buildRecord, readFieldStates } from "@/domain/sync/fieldStates";
import type { RecordVersion, SyncRecord } from "@/domain/sync/record";
import type { Release } from "./operations";
import {
  createFieldValues,
  deriveId,
  FUTURE_FIELD,
  getServerTimeMs,
  SHARED_ENTRY_IDS,
  toModelValues,
  type SimulationContext,
} from "./simulatedEntries";
import type { Values } from "./syncModel";

type EditResult = { record: SyncRecord; values: Values | null };

const EDITS: Record<Release, (stored: SyncRecord, version: RecordVersion) => EditResult> = {
  /** Renames the entry, and sends all the fields that it knows and no other. */
  "1.0.0"({ kind, id, data: storedData }, version) {
    const { name } = createFieldValues(version.deviceSequence);
    const data = { ...storedData, ...name, [FUTURE_FIELD]: undefined };
    return { record: { kind, id, data, ...version } as SyncRecord, values: toModelValues(data) };
  },
  /** Sets a field that neither the devices nor the server know. */
  later(stored, version) {
    const value = version.deviceSequence;
    const states = readFieldStates(stored).set(FUTURE_FIELD, { value, version });
    return { record: buildRecord(stored, version, states), values: { [FUTURE_FIELD]: value } };
  },
};

/** Returns the function by which an app of `release` edits the first shared entry as it last saw it. */
export function startOtherRelease(context: SimulationContext, release: Release) {
  const { api, clock } = context;
  const { signal } = new AbortController();
  const [id, deviceId] = [SHARED_ENTRY_IDS[0]!, deriveId(release)];
  const expected = context.model.addDevice({ dropsOtherFields: release === "1.0.0" });
  let stored: SyncRecord | undefined;

  return async function editAndSync(): Promise<void> {
    if (stored) {
      const serialNumber = context.takeSerialNumber();
      const updatedAt = Math.max(clock.nowMs, stored.updatedAt + 1);
      const version = { updatedAt, deviceId, deviceSequence: serialNumber };
      const { record, values } = EDITS[release](stored, version);
      const { results } = await api.pushRecords([record], signal);
      expected.writeValues(id, values, { timeMs: clock.nowMs, deviceId, serialNumber });
      expected.pushWrites(() => getServerTimeMs(context, results[0]!));
      context.countEvent(`edit by release ${release}`);
    }
    stored = (await api.fetchBootstrap(signal)).records.find((record) => record.id === id);
    expected.pullWrites();
  };
}
