import type { AlertButton } from "react-native";
import type { WidgetSnapshot } from "@/domain/widgetSnapshot";
import { openTestSqlDriver } from "../../support/sqlite";

export const PHONE_TIME_ZONE = "Asia/Kolkata";
export const DEFAULT_KEYCHAIN_SERVICE = "key_v1";

type ScheduledNotification = {
  identifier: string;
  body: string;
  timestamp?: number;
  channelId?: string;
};

function createPhoneState() {
  return {
    sqlDriver: openTestSqlDriver(),
    keychain: new Map<string, string>(),
    /** Whether `operation` throws with the key of `keychainService`. */
    isKeyBroken: (_keychainService: string, _operation: "read" | "write") => false,
    timeZone: PHONE_TIME_ZONE,
    isConnected: true,
    /** Handlers by path below `/v1`. A request to any other path fails as an unreachable server does. */
    apiRoutes: {} as Record<string, (body: never) => unknown>,
    alertButtons: [] as AlertButton[],
    finishedPurchaseIds: [] as string[],
    launchUrl: null as string | null,
    notificationStatus: "undetermined" as "undetermined" | "granted" | "denied",
    /** What the user answers when the app prompts. */
    promptAnswer: "granted" as "granted" | "denied",
    notificationChannelIds: new Set<string>(),
    scheduledNotifications: [] as ScheduledNotification[],
    lastNotificationResponse: null as object | null,
    widgetSnapshot: null as WidgetSnapshot | null,
    liveActivitySnapshot: null as WidgetSnapshot | null,
    sharedFiles: [] as { uri: string; mimeType?: string; UTI?: string }[],
  };
}

/** The state behind the mocked native modules. */
export const phone = createPhoneState();

export function resetPhone(): void {
  phone.sqlDriver.connection.close();
  Object.assign(phone, createPhoneState());
}
