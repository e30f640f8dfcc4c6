import pLimit from "p-limit";
import type { Reminder } from "@/domain/reminders";
import type { WidgetSnapshot } from "@/domain/widgetSnapshot";
import type { Notifier } from "./notifier/notifier";
import type { WidgetDisplay } from "./widgets/widgetDisplay";

/** Returns a function that runs updates in order, skips superseded ones and logs failures. */
function createUpdater(description: string) {
  const enqueueTask = pLimit(1);
  return (update: () => Promise<unknown>): Promise<void> =>
    enqueueTask(async () => {
      const isSuperseded = enqueueTask.pendingCount > 0;
      if (!isSuperseded) await update();
    }).catch((error: unknown) => console.warn(`${description} failed`, error));
}

// The queues outlive a session, so an update in flight cannot finish after sign-out's cleanup.
const enqueueReminderTask = createUpdater("Scheduling reminders");
const enqueueWidgetTask = createUpdater("Updating the widgets");
const enqueueLiveActivityTask = createUpdater("Updating the live activity");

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

export function publishToWidgets(display: WidgetDisplay, snapshot: WidgetSnapshot | null) {
  return enqueueWidgetTask(() => display.updateWidgets(snapshot));
}

export function publishToLiveActivity(display: WidgetDisplay, snapshot: WidgetSnapshot | null) {
  return enqueueLiveActivityTask(() => display.updateLiveActivity(snapshot));
}

/** Removes an account's figures from everywhere outside the app. */
export async function clearSystemData(notifier: Notifier, display: WidgetDisplay): Promise<void> {
  await Promise.all([
    publishToWidgets(display, null),
    publishToLiveActivity(display, null),
    enqueueReminderTask(() => Promise.all([notifier.cancel(), notifier.dismissDelivered()])),
  ]);
}
