import { router } from "expo-router";
import { useEffect, useMemo } from "react";
import { listReminderSlots, planReminders } from "@/domain/reminders";
import type { GoalProgress } from "@/domain/widgetSnapshot";
import { subscribeToForeground } from "@/services/foreground";
import { replaceReminders } from "@/services/systemUpdates";
import { selectToday } from "@/stores/selectedDateStore";
import { useDiary, useServices } from "../contexts";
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
