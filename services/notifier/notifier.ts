import type { DeviceToken } from "@/domain/account";

/** `requestable`: the system would still show its prompt. `blocked`: only its settings can grant it. */
export type NotificationPermission = "granted" | "requestable" | "blocked";

export type Notifier = {
  getPermission(): Promise<NotificationPermission>;
  /** The only call that can show the system's prompt. */
  requestPermission(): Promise<NotificationPermission>;
  /** Resolves to the platform's push token. Rejects offline and in a build without push. */
  register(): Promise<DeviceToken>;
  /** Adds a reminder that the system delivers at `timeMs`, with the app running or not. */
  schedule(timeMs: number, text: string): Promise<void>;
  /** Cancels every scheduled reminder. */
  cancel(): Promise<void>;
  /** Removes the notifications that were already delivered. */
  dismissDelivered(): Promise<void>;
  /** Shows `text` at once if the permission is granted. Never prompts and never rejects. */
  notifyNow(text: string): Promise<void>;
  /**
   * Calls `listener` once for each tap on a reminder, including the tap that launched the app.
   * Returns the unsubscribe function.
   */
  subscribeToReminderTaps(listener: () => void): () => void;
};
