import type { Reminder } from "@/domain/glance/reminders";
import type { GlanceSnapshot } from "@/domain/glance/snapshot";
import type { Notifier } from "../notifier/notifier";
import type { GlanceDisplay } from "./glanceDisplay";
import { createLatestTaskQueue } from "./latestTaskQueue";

// The queues outlive a session, so an update in flight cannot finish after sign-out's cleanup.
const enqueueReminderTask = createLatestTaskQueue("Scheduling reminders");
const enqueueWidgetTask = createLatestTaskQueue("Updating the widgets");
const enqueueLiveActivityTask = createLatestTaskQueue("Updating the live activity");

export function replaceReminders(notifier: Notifier, reminders: Reminder[]): Promise<void> {
  return enqueueReminderTask(async () => {
    await notifier.cancel();
    for (const { timeMs, text } of reminders) {
      // iOS rejects a time that passed while the task waited. The later days still count.
      await notifier
        .schedule(timeMs, text)
        .catch((error: unknown) =>
          console.warn(`Scheduling a reminder at ${timeMs} failed`, error),
        );
    }
  });
}

export function publishToWidgets(display: GlanceDisplay, snapshot: GlanceSnapshot | null) {
  return enqueueWidgetTask(() => display.updateWidgets(snapshot));
}

export function publishToLiveActivity(display: GlanceDisplay, snapshot: GlanceSnapshot | null) {
  return enqueueLiveActivityTask(() => display.updateLiveActivity(snapshot));
}

/** Removes an account's figures from everywhere outside the app. */
export async function clearGlanceData(notifier: Notifier, display: GlanceDisplay): Promise<void> {
  await Promise.all([
    publishToWidgets(display, null),
    publishToLiveActivity(display, null),
    enqueueReminderTask(() => Promise.all([notifier.cancel(), notifier.dismissDelivered()])),
  ]);
}
