import type { WidgetSnapshot } from "@/domain/widgetSnapshot";
import { openTestSqlDriver } from "../../support/sqlite";

export const PHONE_TIME_ZONE = "Asia/Kolkata";

export type ScheduledNotification = {
  identifier: string;
  body: string;
  timestamp?: number;
  channelId?: string;
};

function createPhoneState() {
  return {
    sqlDriver: openTestSqlDriver(),
    keychain: new Map<string, string>(),
    launchUrl: null as string | null,
    notificationStatus: "undetermined" as "undetermined" | "granted" | "denied",
    /** What the user answers when the app prompts. */
    promptAnswer: "granted" as "granted" | "denied",
    notificationChannelIds: new Set<string>(),
    scheduledNotifications: [] as ScheduledNotification[],
    lastNotificationResponse: null as object | null,
    widgetSnapshot: null as WidgetSnapshot | null,
    liveActivitySnapshot: null as WidgetSnapshot | null,
    sharedFileUris: [] as string[],
  };
}

/** The state behind the mocked native modules. */
export const phone = createPhoneState();

export function resetPhone(): void {
  phone.sqlDriver.connection.close();
  Object.assign(phone, createPhoneState());
}
