import { findRecord } from "@/db/recordReads";
import { writeRecords } from "@/db/recordWrites";
import { containsJson } from "@/domain/sync/json";
import { startModelledDevice } from "./modelledDevice";
import { DEVICE_COUNT, EDITED_FIELDS, type Operation } from "./operations";
import { startOtherRelease } from "./otherRelease";
import {
  countDifferingRows,
  countDuplicatedWrites,
  countLostWrites,
  countWrongTotals,
} from "./replicaComparison";
import {
  createEntryData,
  createFieldValues,
  deriveId,
  type SimulationContext,
} from "./simulatedEntries";
import { createSyncModel } from "./syncModel";

type SimulationOptions = Pick<SimulationContext, "api" | "clock" | "doesServerShareClock">;

/** Three devices of one empty account, compared with the model after every operation. */
export async function startSimulation(options: SimulationOptions) {
  const faultCounts = { lost: 0, duplicated: 0, diverged: 0 };
  const eventCounts = new Map<string, number>();
  let serialNumber = 0;
  const context: SimulationContext = {
    ...options,
    model: createSyncModel(),
    takeSerialNumber: () => (serialNumber += 1),
    countEvent: (eventName) => eventCounts.set(eventName, (eventCounts.get(eventName) ?? 0) + 1),
  };
  const devices = await Promise.all(
    Array.from({ length: DEVICE_COUNT }, () => startModelledDevice(context)),
  );
  const otherReleases = {
    "1.0.0": startOtherRelease(context, "1.0.0"),
    later: startOtherRelease(context, "later"),
  };

  async function applyOperation({ deviceIndex, elapsedMs, action }: Operation): Promise<void> {
    context.clock.nowMs += elapsedMs;
    if (action.type === "otherRelease") return otherReleases[action.release]();
    const divergedIds = await devices[deviceIndex]!.applyAction(action);
    faultCounts.diverged += divergedIds.length;
  }

  async function reconnectDevices(): Promise<void> {
    for (const deviceIndex of devices.keys()) {
      await applyOperation({ deviceIndex, elapsedMs: 0, action: { type: "reconnect" } });
    }
  }

  /** Each device edits its own field of a new entry, and all push at once. No model predicts the order. */
  async function editConcurrently(): Promise<void> {
    const key = { kind: "entry", id: deriveId(`entry ${context.takeSerialNumber()}`) } as const;
    const stores = devices.map((device) => device.getStore());
    await reconnectDevices();
    await writeRecords(stores[0]!, [{ ...key, data: createEntryData(key.id, serialNumber) }]);
    await reconnectDevices();

    const fieldValues = createFieldValues(context.takeSerialNumber());
    const edits = EDITED_FIELDS.map((field) => ({ ...key, fields: fieldValues[field] }));
    await Promise.all(stores.map((store, index) => writeRecords(store, [edits[index]!])));
    await reconnectDevices();

    const entry = await findRecord(stores.at(-1)!, "entry", key.id);
    faultCounts.lost += edits.filter(({ fields }) => !containsJson(entry, fields)).length;
  }

  /** Lets the devices converge, and compares them with a new device and with the model. */
  async function finishSimulation() {
    // The first round delivers every write to the server, and the second to every device.
    await reconnectDevices();
    await reconnectDevices();

    const newDevice = await startModelledDevice(context);
    const serverCopy = newDevice.getStore();
    faultCounts.lost += await countLostWrites(serverCopy, context.model);
    for (const device of [...devices, newDevice]) {
      faultCounts.duplicated += await countDuplicatedWrites(device.getStore());
      faultCounts.diverged += await countDifferingRows(device.getStore(), serverCopy);
      faultCounts.diverged += await countWrongTotals(device.getStore());
      await device.stopApp();
    }
    return faultCounts;
  }

  return { eventCounts, applyOperation, editConcurrently, finishSimulation };
}
