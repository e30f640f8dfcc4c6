import { beforeEach, expect, it, vi } from "vitest";
import type { AccountStore } from "@/db/accountStore";
import type { PullResponse } from "@/domain/sync/protocol";
import type { SyncApi } from "@/services/api/syncApi";
import { createSyncEngine, type SyncEngine } from "@/services/sync/syncEngine";
import { openTestStore } from "../support/sqlite";
import { readDiary, writeEntry } from "./support/diaryStore";
import { dropConnection } from "./support/testDevice";

const LATENCY_MS = 100;
const LAST_PAGE: PullResponse = {
  records: [],
  cursor: "cursor",
  hasMore: false,
  progress: 1,
  wasReset: false,
};

const pullPage = vi.fn<SyncApi["pullPage"]>(async () => LAST_PAGE);
const pushRecords = vi.fn<SyncApi["pushRecords"]>(async (records) => {
  await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
  return { results: records.map(({ updatedAt }) => ({ status: "accepted", updatedAt })) };
});

let store: AccountStore;
let engine: SyncEngine;

beforeEach(async () => {
  vi.useFakeTimers();
  store = await openTestStore();
  engine = createSyncEngine(store, {
    fetchBootstrap: async () => LAST_PAGE,
    pushRecords,
    pullPage,
  });
  return () => vi.resetAllMocks().restoreAllMocks().useRealTimers();
});

async function measureRetryDelays(retryCount: number): Promise<number[]> {
  pullPage.mockImplementation(dropConnection);
  await engine.requestSync();
  const delaysInSeconds = [];
  while (delaysInSeconds.length < retryCount) {
    const startMs = Date.now();
    await vi.advanceTimersToNextTimerAsync();
    delaysInSeconds.push((Date.now() - startMs) / 1000);
  }
  return delaysInSeconds;
}

it("syncs after a write, unasked", async () => {
  await writeEntry(store, "Shake");
  await vi.runAllTimersAsync();
  expect(await readDiary(store)).toEqual({ Shake: "synced" });
});

it("sends the writes made during a push together, after it", async () => {
  await writeEntry(store, "First");
  await vi.advanceTimersByTimeAsync(LATENCY_MS / 2);
  await writeEntry(store, "Second");
  await writeEntry(store, "Third");
  await vi.runAllTimersAsync();
  expect(pushRecords.mock.calls.map(([batch]) => batch.length)).toEqual([1, 2]);
});

it("syncs a write made during the last pull of a cycle", async () => {
  pullPage.mockImplementationOnce(() => writeEntry(store, "Shake").then(() => LAST_PAGE));
  void engine.requestSync();
  await vi.runAllTimersAsync();
  expect(await readDiary(store)).toEqual({ Shake: "synced" });
});

it.each([
  { random: 1, expected: [1, 2, 4, 8, 16, 32, 60, 60] },
  { random: 0, expected: [0.5, 1, 2, 4, 8, 16, 30, 30] },
])("backs off for $expected seconds at jitter $random", async ({ random, expected }) => {
  vi.spyOn(Math, "random").mockReturnValue(random);
  expect(await measureRetryDelays(8)).toEqual(expected);
});

it("ends the back-off when a requested sync completes", async () => {
  await measureRetryDelays(8);
  pullPage.mockResolvedValue(LAST_PAGE);
  await engine.requestSync();
  expect(engine.statusStore.getState()).toMatchObject({ failureCount: 0, completedAt: Date.now() });
  expect(vi.getTimerCount()).toBe(0);
});

it("clears the pull's progress when it ends", async () => {
  const progressValues = new Set<number | null>();
  engine.statusStore.subscribe((status) => progressValues.add(status.pullProgress));
  pullPage.mockResolvedValueOnce({ ...LAST_PAGE, hasMore: true, progress: 0.4 });
  await engine.requestSync();
  expect(progressValues).toContain(0.4);
  expect(engine.statusStore.getState().pullProgress).toBeNull();
});

it("aborts the request in flight when stopped", async () => {
  pullPage.mockImplementation(
    (_cursor, signal) =>
      new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
  );
  void engine.requestSync();
  await vi.advanceTimersByTimeAsync(0);
  await engine.stopSync();
  expect(engine.statusStore.getState()).toMatchObject({ isSyncing: false, failureCount: 0 });
});

it("sends nothing once stopped", async () => {
  pullPage.mockImplementation(dropConnection);
  await engine.requestSync();
  await engine.stopSync();
  await writeEntry(store, "Shake");
  await engine.requestSync();
  await vi.runAllTimersAsync();
  expect(pullPage).toHaveBeenCalledOnce();
  expect(pushRecords).not.toHaveBeenCalled();
});
