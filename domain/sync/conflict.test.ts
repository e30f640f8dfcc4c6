import { describe, expect, it } from "vitest";
import { getEditTimestamp, resolveWrite, type ServerRecord } from "./conflict";
import type { SyncRecord } from "./record";

const FAR_FUTURE_MS = Date.parse("2099-01-01");

function createWrite(deviceId: string, updatedAt: number, deviceSequence = 1): SyncRecord {
  return { kind: "entry", id: "entry", data: null, deviceId, updatedAt, deviceSequence };
}

/** The stored record after each write has arrived at its server time. */
function resolveInOrder(...arrivals: [write: SyncRecord, serverNowMs: number][]) {
  let stored: ServerRecord | undefined;
  for (const [write, serverNowMs] of arrivals) {
    stored = resolveWrite(stored, write, serverNowMs) ?? stored;
  }
  return stored?.record;
}

const ARRIVAL_ORDERS = ["abc", "acb", "bac", "bca", "cab", "cba"];

describe("resolveWrite", () => {
  it.each(ARRIVAL_ORDERS)("keeps the last write when they arrive as %s", (order) => {
    const timesByDevice: Record<string, number> = { a: 20, b: 30, c: 10 };
    const writes = [...order].map((deviceId) => createWrite(deviceId, timesByDevice[deviceId]!));
    expect(resolveInOrder(...writes.map((write): [SyncRecord, number] => [write, 100]))).toEqual(
      createWrite("b", 30),
    );
  });

  it.each(ARRIVAL_ORDERS)("breaks a tie by deviceId, on a lagging server too, for %s", (order) => {
    const arrivals = [...order].map((deviceId, index): [SyncRecord, number] => [
      createWrite(deviceId, 100),
      100 - index,
    ]);
    expect(resolveInOrder(...arrivals)).toEqual(createWrite("c", 100));
  });

  it("corrects a time stamp in the future to the server's time", () => {
    expect(resolveInOrder([createWrite("a", FAR_FUTURE_MS), 100])).toEqual(createWrite("a", 100));
  });

  it("lets a later edit replace one from a clock set years ahead", () => {
    const laterEdit = createWrite("a", 101);
    expect(resolveInOrder([createWrite("b", FAR_FUTURE_MS), 100], [laterEdit, 200])).toEqual(
      laterEdit,
    );
  });

  it("keeps a corrected time stamp above the stored one when the server's clock steps back", () => {
    expect(
      resolveInOrder([createWrite("b", 100), 100], [createWrite("a", FAR_FUTURE_MS), 50]),
    ).toEqual(createWrite("a", 101));
  });

  it("keeps a newer edit over a retry whose time stamp it corrected", () => {
    const [fastWrite, newerEdit] = [createWrite("b", FAR_FUTURE_MS), createWrite("a", 150)];
    expect(resolveInOrder([fastWrite, 100], [newerEdit, 150], [fastWrite, 200])).toEqual(newerEdit);
  });

  it("ignores a device's write that arrives after its next one", () => {
    const nextWrite = createWrite("a", FAR_FUTURE_MS + 1, 2);
    expect(resolveInOrder([nextWrite, 100], [createWrite("a", FAR_FUTURE_MS, 1), 200])).toEqual(
      createWrite("a", 100, 2),
    );
  });

  it("keeps the last write of two phones that share a deviceId", () => {
    const lastWrite = createWrite("a", 90, 1);
    expect(resolveInOrder([lastWrite, 100], [createWrite("a", 10, 2), 100])).toEqual(lastWrite);
  });
});

describe("getEditTimestamp", () => {
  it.each([
    { editedUpdatedAt: undefined, expected: 100 },
    { editedUpdatedAt: 50, expected: 100 },
    { editedUpdatedAt: 100, expected: 101 },
    { editedUpdatedAt: 500, expected: 501 },
  ])(
    "is $expected at time 100 for an edit of $editedUpdatedAt",
    ({ editedUpdatedAt, expected }) => {
      expect(getEditTimestamp(editedUpdatedAt, 100)).toBe(expected);
    },
  );
});
