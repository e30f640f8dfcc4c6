import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect, useMemo } from "react";
import { listReminderSlots, planReminders } from "@/domain/reminders";
import type { GoalProgress } from "@/domain/widgetSnapshot";
import { createAccountApi } from "@/services/api/accountApi";
import { subscribeToForeground } from "@/services/foreground";
import { replaceReminders } from "@/services/systemUpdates";
import { selectToday } from "@/stores/selectedDateStore";
import { useDiary, useServices, useSession } from "../contexts";
import { useNotificationPermissions } from "./useNotificationPermissions";

/** No code runs when a notification fires, so each change schedules the coming days again. */
export function useReminderSchedule(progress: GoalProgress | undefined): void {
  const { notifier } = useServices();
  const { profile, today } = useDiary();
  const { reminderTime, timezone } = profile;
  const permission = useNotificationPermissions()?.notifications;
  const isEnabled = profile.reminderOn && permission === "granted";

  const slots = useMemo(
    () => (isEnabled ? listReminderSlots(today, reminderTime, timezone) : []),
    [isEnabled, today, reminderTime, timezone],
  );

  useEffect(() => {
    if (!progress || !permission) return;
    const scheduleReminders = () =>
      void replaceReminders(notifier, planReminders(progress, slots, Date.now()));
    scheduleReminders();
    return subscribeToForeground(scheduleReminders);
  }, [notifier, progress, permission, slots]);
}

function openSuggestions(): void {
  selectToday();
  router.navigate("/close-gap");
}

/** Opens today's close-the-gap suggestions when the user taps a reminder. */
export function useReminderTaps(): void {
  const { notifier } = useServices();
  useEffect(() => notifier.subscribeToReminderTaps(openSuggestions), [notifier]);
}

/**
 * Sends the push token to the server once per launch while the reminder is on. A failure is retried
 * on foreground and on reconnect. Reminders are local and do not depend on it.
 */
export function useDeviceTokenRegistration(): void {
  const { notifier } = useServices();
  const { httpClient } = useSession();
  const { reminderOn } = useDiary().profile;
  const permission = useNotificationPermissions()?.notifications;

  useQuery({
    queryKey: ["deviceToken"],
    queryFn: async () => {
      const deviceToken = await notifier.register();
      await createAccountApi(httpClient).saveDeviceToken(deviceToken);
      return deviceToken;
    },
    enabled: reminderOn && permission === "granted",
    networkMode: "online",
    staleTime: Infinity,
  });
}
