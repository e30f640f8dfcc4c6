import { useEffect, useMemo } from "react";
import { listReminderSlots, planReminders } from "@/domain/glance/reminders";
import type { GlanceDiary } from "@/domain/glance/snapshot";
import { subscribeToForeground } from "@/services/foreground";
import { replaceReminders } from "@/services/glance/glanceUpdates";
import { useDiary, useServices } from "../contexts";
import { useGlancePermissions } from "./useGlancePermissions";

/** No code runs when a notification fires, so each change schedules the coming days again. */
export function useReminderSchedule(diary: GlanceDiary | undefined): void {
  const { notifier } = useServices();
  const { profile, today } = useDiary();
  const { reminderTime, timezone } = profile;
  const permission = useGlancePermissions()?.notifications;
  const isEnabled = profile.reminderOn && permission === "granted";

  const slots = useMemo(
    () => (isEnabled ? listReminderSlots(today, reminderTime, timezone) : []),
    [isEnabled, today, reminderTime, timezone],
  );

  useEffect(() => {
    if (!diary || !permission) return;
    const scheduleReminders = () =>
      void replaceReminders(notifier, planReminders(diary, slots, Date.now()));
    scheduleReminders();
    return subscribeToForeground(scheduleReminders);
  }, [notifier, diary, permission, slots]);
}
