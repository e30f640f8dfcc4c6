import { AxiosError, type AxiosResponse } from "axios";
import { beforeEach, describe, expect, it, vi } from "vitest";
import type { AccountStore } from "@/db/accountStore";
import type { PullResponse } from "@/domain/sync/protocol";
import { UnexpectedReplyError, type SyncApi } from "@/services/api/syncApi";
import { createSyncEngine, type SyncEngine } from "@/services/sync/syncEngine";
import { addFirstVersion } from "../server/support/recordFixtures";
import { openTestStore } from "../support/sqlite";
import { createEntries, fillDisk, readDiary, writeEntry } from "./support/diaryStore";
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

function createReplyError(status: number, code: string, headers: object = {}) {
  const response = { status, headers, data: { code, message: "Refused" } } as AxiosResponse;
  return new AxiosError("Refused", undefined, undefined, undefined, response);
}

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

describe.each([
  { "retry-after": "120" },
  { "retry-after": "Fri, 08 Jan 2027 12:02:00 GMT", date: "Fri, 08 Jan 2027 12:00:00 GMT" },
])("a push answered 429 with %j", (headers) => {
  beforeEach(async () => {
    pushRecords.mockRejectedValueOnce(createReplyError(429, "rate_limited", headers));
    await writeEntry(store, "Shake");
    await vi.advanceTimersByTimeAsync(0);
  });

  it("lets pulls go on", async () => {
    await engine.requestSync();
    expect(pullPage).toHaveBeenCalledTimes(2);
  });

  it("is not repeated early, even after another write", async () => {
    await writeEntry(store, "Bar");
    await vi.advanceTimersByTimeAsync(119_999);
    expect(pushRecords).toHaveBeenCalledOnce();
  });

  it("is repeated once the time has passed", async () => {
    await vi.advanceTimersByTimeAsync(120_000 + LATENCY_MS);
    expect(await readDiary(store)).toEqual({ Shake: "synced" });
  });
});

it("sends no pull until a pull's Retry-After has passed", async () => {
  pullPage.mockRejectedValueOnce(createReplyError(503, "unavailable", { "retry-after": "30" }));
  await engine.requestSync();
  await engine.requestSync();
  await vi.advanceTimersByTimeAsync(29_999);
  expect(pullPage).toHaveBeenCalledOnce();
});

describe("a failed cycle", () => {
  beforeEach(() => void vi.spyOn(console, "error").mockImplementation(() => {}));

  it.each([
    ["no connection", new AxiosError("Network Error"), "outage"],
    ["a 500", createReplyError(500, "internal_error"), "outage"],
    ["a captive portal", new UnexpectedReplyError(), "outage"],
    ["a request that the API cannot read", createReplyError(400, "invalid_request"), "bug"],
    ["a TypeError", new TypeError(), "bug"],
  ])("through %s is classified", async (_cause, error, expectedFailure) => {
    pullPage.mockRejectedValue(error);
    await engine.requestSync();
    expect(engine.statusStore.getState().failure).toBe(expectedFailure);
  });

  it("on a full disk is classified as that", async () => {
    await fillDisk(store.database);
    pullPage.mockResolvedValue({ ...LAST_PAGE, records: createEntries(100).map(addFirstVersion) });
    await engine.requestSync();
    expect(engine.statusStore.getState().failure).toBe("diskFull");
  });

  it("through a bug is logged once, not retried", async () => {
    const error = new TypeError();
    pullPage.mockRejectedValue(error);
    await engine.requestSync();
    await vi.runAllTimersAsync();
    expect(vi.mocked(console.error).mock.calls).toEqual([[expect.any(String), error]]);
  });
});
