import { startModelledDevice, type SimulationContext } from "./modelledDevice";
import { DEVICE_COUNT, type Operation } from "./operations";
import { countDifferingRows, countDuplicatedWrites, countLostWrites } from "./replicaComparison";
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

  async function applyOperation({ deviceIndex, elapsedMs, action }: Operation): Promise<void> {
    context.clock.nowMs += elapsedMs;
    const divergedIds = await devices[deviceIndex]!.applyAction(action);
    faultCounts.diverged += divergedIds.length;
  }

  async function reconnectDevices(): Promise<void> {
    for (const deviceIndex of devices.keys()) {
      await applyOperation({ deviceIndex, elapsedMs: 0, action: { type: "reconnect" } });
    }
  }

  /** Lets the devices converge, and compares them with a new device and with the model. */
  async function finishSimulation() {
    // The first round delivers every write to the server, and the second to every device.
    await reconnectDevices();
    await reconnectDevices();

    const newDevice = await startModelledDevice(context);
    const serverCopy = newDevice.getStore();
    faultCounts.lost = await countLostWrites(serverCopy, context.model);
    for (const device of [...devices, newDevice]) {
      faultCounts.duplicated += await countDuplicatedWrites(device.getStore());
      faultCounts.diverged += await countDifferingRows(device.getStore(), serverCopy);
      await device.stopApp();
    }
    return faultCounts;
  }

  return { eventCounts, applyOperation, finishSimulation };
}
