import { useMemo } from "react";
import { addCalendarDays } from "@/domain/calendarDate";
import { getVisibleDates } from "@/domain/freeLimits";
import { getLoggableDates } from "@/domain/planning";
import { getDateInZone } from "@/domain/timeZone";
import { getLatestStartedDate } from "@/domain/timeZoneSwitch";
import type { GoalProgress } from "@/domain/widgetSnapshot";
import { useAccountSetup } from "@/hooks/account/useAccountSetup";
import { useEntitlement } from "@/hooks/billing/useEntitlement";
import { usePurchaseUpdates } from "@/hooks/billing/usePurchaseSync";
import { DiaryContext, useDiary, type Diary } from "@/hooks/contexts";
import { useDayEntries } from "@/hooks/diary/useDayEntries";
import { useDaySummaries } from "@/hooks/diary/useDaySummaries";
import { useAdaptiveGoals } from "@/hooks/goals/useAdaptiveGoals";
import { useImportReconciliation } from "@/hooks/import/useImportReconciliation";
import {
  useDeviceTokenRegistration,
  useReminderSchedule,
  useReminderTaps,
} from "@/hooks/notifications/useReminders";
import { useClockValue } from "@/hooks/useClockValue";
import { useSnapshotPublishing } from "@/hooks/useWidgets";
import { FatalErrorScreen } from "./FatalErrorScreen";
import { RootStack } from "./RootStack";

/** Today's totals, from the query that the Today tab shares, and those of the planned days. */
function useGoalProgress(): GoalProgress | undefined {
  const { today, goalHistory, loggableDates } = useDiary();
  const { data: day } = useDayEntries(today);
  const { data: plannedDays } = useDaySummaries({
    from: addCalendarDays(today, 1),
    to: loggableDates.to,
  });
  return useMemo(() => {
    if (day?.date !== today || !plannedDays) return undefined;
    return { days: [{ ...day.totals, date: today }, ...plannedDays], goalHistory };
  }, [day, today, plannedDays, goalHistory]);
}

/** The work that runs on every screen of an onboarded account. */
function DiaryEffects() {
  const progress = useGoalProgress();
  useAdaptiveGoals();
  useSnapshotPublishing(progress);
  useReminderSchedule(progress);
  useReminderTaps();
  useDeviceTokenRegistration();
  usePurchaseUpdates();
  useImportReconciliation();
  return null;
}

/** Chooses between the first sync, Onboarding and the diary for a signed-in account. */
export function DiaryGate() {
  const setupQuery = useAccountSetup();
  const { profile, goalHistory, isBootstrapped } = setupQuery.data ?? {};
  const entitlement = useEntitlement();
  const today = useClockValue((nowMs) => profile && getDateInZone(nowMs, profile.timezone));

  const diary = useMemo((): Diary | null => {
    if (!profile || !goalHistory || !today || !entitlement) return null;
    const { tier } = entitlement;
    return {
      profile,
      goalHistory,
      today,
      latestStartedDate: getLatestStartedDate(profile, today),
      entitlement,
      tier,
      visibleDates: getVisibleDates(tier, today),
      loggableDates: getLoggableDates(tier, today),
    };
  }, [profile, goalHistory, today, entitlement]);

  if (setupQuery.isLoadingError) return <FatalErrorScreen />;
  if (!setupQuery.data || !entitlement) return null;

  const setupStage = isBootstrapped ? "onboarding" : "firstSync";
  return (
    <DiaryContext value={diary}>
      <RootStack stage={diary ? "diary" : setupStage} />
      {diary && <DiaryEffects />}
    </DiaryContext>
  );
}
