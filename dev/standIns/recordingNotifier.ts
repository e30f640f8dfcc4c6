import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import type { NotificationPermission, Notifier } from "@/services/notifier/notifier";

const DELIVERY_INTERVAL_MS = 1000;

export type RecordedNotification = { timeMs: number; text: string; isReminder: boolean };

export type NotifierRecording = {
  permission: NotificationPermission;
  pushId: string;
  scheduled: RecordedNotification[];
  delivered: RecordedNotification[];
  hasPendingTap: boolean;
};

/** Kept in `localStorage`, because a phone's notifications outlive the app's process. */
export const useNotifierRecording = create<NotifierRecording>()(
  persist(
    (): NotifierRecording => ({
      permission: "requestable",
      pushId: `browser-${randomUUID()}`,
      scheduled: [],
      delivered: [],
      hasPendingTap: false,
    }),
    { name: "wheypoint.notifier" },
  ),
);

const { getState, setState, subscribe } = useNotifierRecording;

function deliverNotifications(notifications: RecordedNotification[]): void {
  const { permission, delivered } = getState();
  if (permission === "granted") setState({ delivered: [...delivered, ...notifications] });
}

function deliverDueReminders(): void {
  const { scheduled } = getState();
  const dueReminders = scheduled.filter(({ timeMs }) => timeMs <= Date.now());
  if (dueReminders.length === 0) return;
  setState({ scheduled: scheduled.filter((reminder) => !dueReminders.includes(reminder)) });
  deliverNotifications(dueReminders);
}

export function createRecordingNotifier(): Notifier {
  setInterval(deliverDueReminders, DELIVERY_INTERVAL_MS);

  return {
    getPermission: async () => getState().permission,
    async requestPermission() {
      if (getState().permission === "requestable") setState({ permission: "granted" });
      return getState().permission;
    },
    register: async () => ({ pushId: getState().pushId, platform: "ios" }),
    async schedule(timeMs, text) {
      setState({ scheduled: [...getState().scheduled, { timeMs, text, isReminder: true }] });
    },
    async cancel() {
      deliverDueReminders();
      setState({ scheduled: [] });
    },
    async dismissDelivered() {
      setState({ delivered: [] });
    },
    async notifyNow(text) {
      deliverNotifications([{ timeMs: Date.now(), text, isReminder: false }]);
    },
    subscribeToReminderTaps(listener) {
      function consumePendingTap() {
        if (!getState().hasPendingTap) return;
        setState({ hasPendingTap: false });
        listener();
      }
      consumePendingTap();
      return subscribe(consumePendingTap);
    },
  };
}
