import { useMemo } from "react";
import { getVisibleDates } from "@/domain/freeLimits";
import { getDateInZone } from "@/domain/timeZone";
import { useAccountSetup } from "@/hooks/account/useAccountSetup";
import { useEntitlement } from "@/hooks/billing/useEntitlement";
import { DiaryContext, type Diary } from "@/hooks/contexts";
import { useClockValue } from "@/hooks/useClockValue";
import { DiaryEffects } from "./DiaryEffects";
import { FatalErrorScreen } from "./FatalErrorScreen";
import { RootStack } from "./RootStack";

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
