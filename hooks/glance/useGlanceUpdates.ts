import { useMemo } from "react";
import { useDiary } from "../contexts";
import { useDaySummaries } from "../diary/useDaySummaries";
import { useDeviceTokenRegistration } from "./useDeviceTokenRegistration";
import { useReminderSchedule } from "./useReminderSchedule";
import { useReminderTaps } from "./useReminderTaps";
import { useSnapshotPublishing } from "./useSnapshotPublishing";

/** Keeps the reminders, the widgets and the live activity in step with the diary. */
export function useGlanceUpdates(): void {
  const { today, goalHistory } = useDiary();
  const { data: days } = useDaySummaries({ from: today, to: today });
  const diary = useMemo(() => days && { days, goalHistory }, [days, goalHistory]);

  useSnapshotPublishing(diary);
  useReminderSchedule(diary);
  useReminderTaps();
  useDeviceTokenRegistration();
}
