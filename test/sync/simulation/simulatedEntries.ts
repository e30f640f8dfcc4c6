import { v5 as createNameBasedUuid } from "uuid";
import { addCalendarDays } from "@/domain/calendarDate";
import type { PushResult } from "@/domain/sync/protocol";
import type { SyncApi } from "@/services/api/syncApi";
import { buildQuickEntry } from "../../support/records";
import { SHARED_ENTRY_COUNT, type EDITED_FIELDS } from "./operations";
import type { SyncModel, Values } from "./syncModel";

export type SimulationContext = {
  api: SyncApi;
  model: SyncModel;
  clock: { nowMs: number };
  /** Otherwise the server runs on the real clock. */
  doesServerShareClock: boolean;
  takeSerialNumber(): number;
  countEvent(eventName: string): void;
};

/** A field that only a later release knows. */
export const FUTURE_FIELD = "futureField";

export function deriveId(name: string): string {
  return createNameBasedUuid(name, createNameBasedUuid.URL);
}

export const SHARED_ENTRY_IDS = Array.from({ length: SHARED_ENTRY_COUNT }, (_, index) =>
  deriveId(`shared ${index}`),
);

/** `kcal` and `proteinG` are in one field group, and are unique as a pair. */
export function createFieldValues(serialNumber: number) {
  return {
    name: { nameSnapshot: `Write ${serialNumber}` },
    order: { createdAt: serialNumber },
    amount: { kcal: Math.floor(serialNumber / 10_000), proteinG: (serialNumber % 10_000) / 10 },
  } satisfies Record<(typeof EDITED_FIELDS)[number], object>;
}

/** Shared entries have the latest date, so that every bootstrap includes them. */
export function createEntryData(id: string, serialNumber: number) {
  const { name, order, amount } = createFieldValues(serialNumber);
  const date = addCalendarDays("2027-01-01", SHARED_ENTRY_IDS.includes(id) ? 5 : serialNumber % 5);
  return buildQuickEntry(date, { ...name, ...order, ...amount });
}

/** The model's view of an entry's data, or of some of its fields. */
export function toModelValues(data: Values | null | undefined): Values | null {
  if (!data) return null;
  const values = {
    name: data.nameSnapshot,
    order: data.createdAt,
    amount: data.proteinG === undefined ? undefined : `${data.proteinG} g, ${data.kcal} kcal`,
    [FUTURE_FIELD]: data[FUTURE_FIELD],
  };
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));
}

/** A server on the real clock shows its time in the stamps that it corrects, if they are not ahead. */
export function getServerTimeMs(context: SimulationContext, result: PushResult): number {
  if (context.doesServerShareClock) return context.clock.nowMs;
  if (result.status === "rejected") throw new Error(`Push rejected: ${result.reason}`);
  const versions =
    result.status === "accepted" ? [result] : (result.record.fieldVersions ?? [result.record]);
  return Math.min(Date.now(), Math.max(...versions.map(({ updatedAt }) => updatedAt)));
}
