import type { GlanceSnapshot } from "@/domain/glance/snapshot";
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
    widgetSnapshot: null as GlanceSnapshot | null,
    liveActivitySnapshot: null as GlanceSnapshot | null,
    sharedFileUris: [] as string[],
  };
}

/** The state behind the mocked native modules. */
export const phone = createPhoneState();

export function resetPhone(): void {
  phone.sqlDriver.connection.close();
  Object.assign(phone, createPhoneState());
}
