import { useMemo } from "react";
import { getVisibleDates } from "@/domain/freeLimits";
import { getLoggableDates } from "@/domain/planning";
import { getDateInZone } from "@/domain/timeZone";
import { useAccountSetup } from "@/hooks/account/useAccountSetup";
import { useAdaptiveGoals } from "@/hooks/adaptiveGoals/useAdaptiveGoals";
import { useEntitlement } from "@/hooks/billing/useEntitlement";
import { usePurchaseUpdates } from "@/hooks/billing/usePurchaseUpdates";
import { DiaryContext, useDiary, type Diary } from "@/hooks/contexts";
import { useDaySummaries } from "@/hooks/diary/useDaySummaries";
import { useDeviceTokenRegistration } from "@/hooks/notifications/useDeviceTokenRegistration";
import { useReminderSchedule, useReminderTaps } from "@/hooks/notifications/useReminders";
import { useClockValue } from "@/hooks/useClockValue";
import { useSnapshotPublishing } from "@/hooks/useWidgets";
import { FatalErrorScreen } from "./FatalErrorScreen";
import { RootStack } from "./RootStack";

/** The work that runs on every screen of an onboarded account. */
function DiaryEffects() {
  const { today, goalHistory } = useDiary();
  const { data: days } = useDaySummaries({ from: today, to: today });
  const progress = useMemo(() => days && { days, goalHistory }, [days, goalHistory]);

  useAdaptiveGoals();
  useSnapshotPublishing(progress);
  useReminderSchedule(progress);
  useReminderTaps();
  useDeviceTokenRegistration();
  usePurchaseUpdates();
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
