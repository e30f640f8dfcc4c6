import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { deviceTokenSchema, type DeviceToken } from "@/domain/account";
import type { NotificationPermission, Notifier } from "./notifier";

/** Android lists these names in the app's notification settings. */
const CHANNEL_NAMES = { reminders: "Protein reminder", goals: "Goal changes" };
const REMINDER_ID_PREFIX = "reminder-";

type ChannelId = keyof typeof CHANNEL_NAMES;

async function createChannel(channelId: ChannelId): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: CHANNEL_NAMES[channelId],
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.status === Notifications.PermissionStatus.GRANTED) return "granted";
  return status.canAskAgain ? "requestable" : "blocked";
}

export async function getPermission(): Promise<NotificationPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

async function requestPermission(): Promise<NotificationPermission> {
  // Android 13 shows its prompt only once the app has a channel.
  await createChannel("reminders");
  return toPermission(await Notifications.requestPermissionsAsync());
}

async function register(): Promise<DeviceToken> {
  const { data, type } = await Notifications.getDevicePushTokenAsync();
  return deviceTokenSchema.parse({ pushId: data, platform: type });
}

async function schedule(timeMs: number, text: string): Promise<void> {
  await createChannel("reminders");
  await Notifications.scheduleNotificationAsync({
    identifier: `${REMINDER_ID_PREFIX}${timeMs}`,
    content: { body: text, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: timeMs,
      channelId: "reminders",
    },
  });
}

async function notifyNow(text: string): Promise<void> {
  try {
    if ((await getPermission()) !== "granted") return;
    await createChannel("goals");
    await Notifications.scheduleNotificationAsync({
      content: { body: text },
      trigger: { channelId: "goals" },
    });
  } catch (error) {
    console.warn("Showing a notification failed", error);
  }
}

function subscribeToReminderTaps(listener: () => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null) {
    if (!response?.notification.request.identifier.startsWith(REMINDER_ID_PREFIX)) return;
    Notifications.clearLastNotificationResponse();
    listener();
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createDeviceNotifier(): Notifier {
  // Without a handler, the system drops a notification that is due while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    requestPermission,
    register,
    schedule,
    cancel: Notifications.cancelAllScheduledNotificationsAsync,
    dismissDelivered: Notifications.dismissAllNotificationsAsync,
    notifyNow,
    subscribeToReminderTaps,
  };
}
