import { setImmediate } from "node:timers/promises";
import { afterEach, expect, test, vi } from "vitest";
import type { Notifier } from "./notifier/notifier";
import type { WidgetDisplay } from "./widgets/widgetDisplay";
import { clearSystemData, replaceReminders } from "./systemUpdates";

const PAST_TIME_MS = 0;

const display: WidgetDisplay = {
  updateWidgets: vi.fn(),
  updateLiveActivity: vi.fn(),
  getLiveActivityPermission: vi.fn(),
};

/** Each `schedule` takes a turn of the event loop, and rejects a past time as iOS does. */
function createSlowNotifier() {
  const scheduledTimes: number[] = [];
  const notifier: Partial<Notifier> = {
    cancel: vi.fn(async () => void scheduledTimes.splice(0)),
    dismissDelivered: vi.fn(),
    async schedule(timeMs) {
      await setImmediate();
      if (timeMs === PAST_TIME_MS) throw new Error("The time interval must be greater than 0");
      scheduledTimes.push(timeMs);
    },
  };
  return { notifier: notifier as Notifier, scheduledTimes };
}

function buildReminders(...timesMs: number[]) {
  return timesMs.map((timeMs) => ({ timeMs, text: "90 g protein left today" }));
}

afterEach(() => vi.restoreAllMocks());

test("a plan that arrives while another is being scheduled replaces it", async () => {
  const { notifier, scheduledTimes } = createSlowNotifier();
  void replaceReminders(notifier, buildReminders(1, 2, 3));
  await setImmediate();
  await replaceReminders(notifier, buildReminders(4, 5));
  expect(scheduledTimes).toEqual([4, 5]);
});

test("a burst of plans is scheduled once", async () => {
  const { notifier } = createSlowNotifier();
  await Promise.all([1, 2, 3].map((timeMs) => replaceReminders(notifier, buildReminders(timeMs))));
  expect(notifier.cancel).toHaveBeenCalledOnce();
});

test("a sign-out during scheduling leaves no reminder", async () => {
  const { notifier, scheduledTimes } = createSlowNotifier();
  const scheduling = replaceReminders(notifier, buildReminders(1, 2, 3));
  await setImmediate();
  await Promise.all([scheduling, clearSystemData(notifier, display)]);
  expect(scheduledTimes).toEqual([]);
});

test("a rejected reminder does not drop the later ones", async () => {
  vi.spyOn(console, "warn").mockReturnValue();
  const { notifier, scheduledTimes } = createSlowNotifier();
  await replaceReminders(notifier, buildReminders(PAST_TIME_MS, 2, 3));
  expect(scheduledTimes).toEqual([2, 3]);
});

test("a failed plan does not block the next", async () => {
  vi.spyOn(console, "warn").mockReturnValue();
  const { notifier, scheduledTimes } = createSlowNotifier();
  vi.mocked(notifier.cancel).mockRejectedValueOnce(new Error("The service is unavailable"));
  await replaceReminders(notifier, buildReminders(1));
  await replaceReminders(notifier, buildReminders(2));
  expect(scheduledTimes).toEqual([2]);
});
