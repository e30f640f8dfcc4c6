import { v5 as createNameBasedUuid } from "uuid";
import { findRecord } from "@/db/recordReads";
import { writeRecords } from "@/db/recordWrites";
import { addCalendarDays } from "@/domain/calendarDate";
import type { SyncRecord } from "@/domain/sync/record";
import type { SyncApi } from "@/services/api/syncApi";
import { buildQuickEntry } from "../../support/records";
import { SHARED_ENTRY_COUNT, type Action, type Edit, type PushFault } from "./operations";
import { startSimulatedDevice } from "./simulatedDevice";
import type { SyncModel } from "./syncModel";

export type SimulationContext = {
  api: SyncApi;
  model: SyncModel;
  clock: { nowMs: number };
  /** Otherwise the model reads the server's time from the time stamps that the server accepts. */
  doesServerShareClock: boolean;
  takeSerialNumber(): number;
  countEvent(eventName: string): void;
};

function deriveId(name: string): string {
  return createNameBasedUuid(name, createNameBasedUuid.URL);
}

const SHARED_ENTRY_IDS = Array.from({ length: SHARED_ENTRY_COUNT }, (_, index) =>
  deriveId(`shared ${index}`),
);

/** Applies each action to a simulated device and to its counterpart in the model. */
export async function startModelledDevice(context: SimulationContext) {
  const { api, clock, takeSerialNumber, countEvent } = context;
  const expected = context.model.addDevice();
  const sentPushes: SyncRecord[][] = [];
  const acceptedTimesById = new Map<string, number>();
  let armedFault: PushFault | null = null;

  const device = await startSimulatedDevice({
    api,
    createId: () => deriveId(`device ${takeSerialNumber()}`),
    getTrueTimeMs: () => clock.nowMs,
    async onPushCommitted(records, results) {
      sentPushes.push(records);
      for (const [index, result] of results.entries()) {
        countEvent(`write ${result.status}`);
        if (result.status === "accepted")
          acceptedTimesById.set(records[index]!.id, result.updatedAt);
      }
      if (armedFault) await injectFault(armedFault);
    },
  });
  const { conditions } = device;

  function getServerTimeMs(id: string): number {
    return context.doesServerShareClock ? clock.nowMs : (acceptedTimesById.get(id) ?? 0);
  }

  async function applyEdit(edit: Edit): Promise<void> {
    const store = device.getStore();
    const serialNumber = takeSerialNumber();
    const nameSnapshot = `Write ${serialNumber}`;
    const id = edit.type === "create" ? deriveId(nameSnapshot) : SHARED_ENTRY_IDS[edit.entryIndex]!;
    const date = addCalendarDays("2027-01-01", serialNumber % 5);
    const data = edit.type === "delete" ? null : buildQuickEntry(date, { nameSnapshot });

    countEvent(edit.type);
    const value = data && nameSnapshot;
    expected.writeValue(id, { value, timeMs: store.getNowMs(), deviceId: store.deviceId });
    await writeRecords(store, [{ kind: "entry", id, data }]);
  }

  async function injectFault(fault: PushFault): Promise<void> {
    armedFault = null;
    countEvent(`${fault.type} during a push`);
    expected.pushWrites(getServerTimeMs);
    if (fault.type === "edit") await applyEdit(fault.edit);
    else conditions.isOnline = false;
  }

  async function editWithFault(edit: Edit, pushFault: PushFault | null): Promise<void> {
    armedFault = conditions.isOnline ? pushFault : null;
    await applyEdit(edit);
    await device.waitUntilIdle();
    if (pushFault?.type === "crash") await device.restartApp();
  }

  async function duplicatePush(pushesAgo: number): Promise<void> {
    const records = sentPushes.at(-1 - pushesAgo);
    if (records) await api.pushRecords(records, new AbortController().signal);
  }

  async function startAction(action: Action): Promise<void> {
    switch (action.type) {
      case "edit":
        return editWithFault(action.edit, action.pushFault);
      case "disconnect":
        conditions.isOnline = false;
        return;
      case "reconnect":
        conditions.isOnline = true;
        return device.requestSync();
      case "restart":
        return device.restartApp();
      case "signInAgain":
        return device.signInAgain();
      case "setClock":
        conditions.clockOffsetMs = action.offsetMs;
        return;
      case "duplicatePush":
        return duplicatePush(action.pushesAgo);
    }
  }

  /** Returns the shared entries that the device then shows differently from the model. */
  async function applyAction(action: Action): Promise<string[]> {
    countEvent(action.type);
    await startAction(action);
    await device.waitUntilIdle();

    const startsSync = action.type !== "setClock" && action.type !== "duplicatePush";
    if (conditions.isOnline && startsSync) {
      expected.pushWrites(getServerTimeMs);
      expected.pullWrites();
    }

    const divergedIds: string[] = [];
    for (const id of SHARED_ENTRY_IDS) {
      const entry = await findRecord(device.getStore(), "entry", id);
      if ((entry?.nameSnapshot ?? null) !== expected.getValue(id)) divergedIds.push(id);
    }
    return divergedIds;
  }

  await device.waitUntilIdle();
  return { applyAction, getStore: device.getStore, stopApp: device.stopApp };
}
