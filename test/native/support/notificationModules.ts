import { phone } from "./phone";

function describePermission() {
  const status = phone.notificationStatus;
  return { status, granted: status === "granted", canAskAgain: status !== "denied" };
}

/** The native half of expo-notifications. */
export const notificationModules = {
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => describePermission(),
    async requestPermissionsAsync() {
      if (phone.notificationStatus === "undetermined")
        phone.notificationStatus = phone.promptAnswer;
      return describePermission();
    },
  },
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(
      identifier: string,
      content: { body: string },
      trigger: object | null,
    ) {
      phone.scheduledNotifications.push({ identifier, body: content.body, ...trigger });
    },
    async cancelAllScheduledNotificationsAsync() {
      phone.scheduledNotifications = [];
    },
  },
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id: string) => phone.notificationChannelIds.add(id),
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: () => phone.lastNotificationResponse,
    clearLastNotificationResponse() {
      phone.lastNotificationResponse = null;
    },
  },
  ExpoPushTokenManager: {
    getDevicePushTokenAsync: () => Promise.reject(new Error("The push service is unreachable")),
  },
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
};
