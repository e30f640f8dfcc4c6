import { isDeepStrictEqual } from "node:util";
import { loadRecordRows } from "@/db/recordRows";
import { writeRecords } from "@/db/recordWrites";
import { formatRecordKey, type SyncRecord } from "@/domain/sync/record";
import type { RecordWrite } from "@/domain/sync/recordEdits";
import type { Action, Edit, PushFault } from "./operations";
import { startSimulatedDevice } from "./simulatedDevice";
import {
  createEntryData,
  createFieldValues,
  deriveId,
  getServerTimeMs,
  SHARED_ENTRY_IDS,
  toModelValues,
  type SimulationContext,
} from "./simulatedEntries";

const SHARED_ENTRY_KEYS = SHARED_ENTRY_IDS.map((id) => ({ kind: "entry", id }) as const);

/** Applies each action to a simulated device and to its counterpart in the model. */
export async function startModelledDevice(context: SimulationContext) {
  const { api, clock, takeSerialNumber, countEvent } = context;
  const expected = context.model.addDevice();
  const sentPushes: SyncRecord[][] = [];
  const serverTimesById = new Map<string, number>();
  let armedFault: PushFault | null = null;

  const device = await startSimulatedDevice({
    api,
    createId: () => deriveId(`device ${takeSerialNumber()}`),
    getTrueTimeMs: () => clock.nowMs,
    async onPushCommitted(records, results) {
      sentPushes.push(records);
      for (const [index, result] of results.entries()) {
        countEvent(`write ${result.status}`);
        serverTimesById.set(records[index]!.id, getServerTimeMs(context, result));
      }
      if (armedFault) await injectFault(armedFault);
    },
  });
  const { conditions } = device;

  function pushModelWrites(): void {
    expected.pushWrites((id) => serverTimesById.get(id) ?? 0);
  }

  /** Applies `edit` to the model, and returns the same write for the device. */
  function prepareWrite(edit: Edit): RecordWrite {
    const { deviceId, getNowMs } = device.getStore();
    const serialNumber = takeSerialNumber();
    const id =
      edit.type === "create"
        ? deriveId(`entry ${serialNumber}`)
        : SHARED_ENTRY_IDS[edit.entryIndex]!;
    const fields =
      edit.type === "update" &&
      expected.getValues(id) &&
      createFieldValues(serialNumber)[edit.field];
    const data = edit.type === "delete" ? null : createEntryData(id, serialNumber);

    expected.writeValues(id, toModelValues(fields || data), {
      timeMs: getNowMs(),
      deviceId,
      serialNumber,
    });
    return fields ? { kind: "entry", id, fields } : { kind: "entry", id, data };
  }

  async function applyEdit(edit: Edit): Promise<void> {
    countEvent(edit.type);
    const length = edit.type === "create" ? edit.entryCount : 1;
    await writeRecords(
      device.getStore(),
      Array.from({ length }, () => prepareWrite(edit)),
    );
  }

  async function injectFault(fault: PushFault): Promise<void> {
    armedFault = null;
    countEvent(`${fault.type} during a push`);
    pushModelWrites();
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
        // The bootstrap comes before the first push.
        expected.pullWrites();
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
      pushModelWrites();
      expected.pullWrites();
    }

    const { database, accountKey } = device.getStore();
    const rows = await loadRecordRows(database, accountKey, SHARED_ENTRY_KEYS);
    return SHARED_ENTRY_IDS.filter((id) => {
      const record = rows.get(formatRecordKey({ kind: "entry", id }))?.record;
      return !isDeepStrictEqual(
        [toModelValues(record?.data), record?.updatedAt],
        [expected.getValues(id), expected.getTimeMs(id)],
      );
    });
  }

  await device.waitUntilIdle();
  return { applyAction, getStore: device.getStore, stopApp: device.stopApp };
}
