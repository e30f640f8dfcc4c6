import { z } from "zod";
import { findCurrentAdjustment } from "@/domain/adaptiveGoals/adaptiveGoals";
import { getWeekStart } from "@/domain/week";
import { useUpdateProfile } from "../account/useUpdateProfile";
import { useDiary } from "../contexts";
import { useAdaptiveGoalsStatus } from "../goals/useAdaptiveGoals";
import { useLocalValue } from "../useLocalValue";

const DISMISSED_NOTICE_ID = { name: "dismissedAdaptiveNoticeId", schema: z.string() };

/**
 * The state of Today's check-in notice. The offer is hidden after a check-in on any device. An
 * `adjustment` or `holdReason` is visible until it is dismissed on this device.
 */
export function useCheckInNotice() {
  const { profile, goalHistory, tier, today } = useDiary();
  const updateProfile = useUpdateProfile();
  const { holdReason } = useAdaptiveGoalsStatus();
  const [dismissedId, saveDismissedId] = useLocalValue(DISMISSED_NOTICE_ID);
  const adjustment = findCurrentAdjustment(goalHistory, today);
  const weekStart = getWeekStart(today);
  const noticeId = `${weekStart}:${holdReason ?? "adjusted"}`;
  const hasAdaptiveOutcome = adjustment !== null || holdReason !== null;
  // The week of Onboarding has nothing to look back on.
  const lastReviewDate = profile.lastCheckInDate ?? goalHistory[0].date;
  const isCheckInDue = tier === "paid" && getWeekStart(lastReviewDate) !== weekStart;

  async function dismissNotice() {
    if (hasAdaptiveOutcome) await saveDismissedId(noticeId);
    await updateProfile({ lastCheckInDate: today });
  }

  const isVisible = hasAdaptiveOutcome
    ? dismissedId !== undefined && dismissedId !== noticeId
    : isCheckInDue;
  return { isVisible, isCheckInDue, adjustment, holdReason, dismissNotice };
}
