import { z } from "zod";
import { findCurrentAdjustment } from "@/domain/adaptiveGoals/adaptiveGoals";
import { getWeekStart } from "@/domain/week";
import { useUpdateProfile } from "../account/useUpdateProfile";
import { useDiary } from "../contexts";
import { useAdaptiveGoalsStatus } from "../goals/useAdaptiveGoals";
import { useLocalValue } from "../useLocalValue";

const DISMISSED_NOTICE_ID = { name: "dismissedAdaptiveNoticeId", schema: z.string() };

/**
 * What Today says about this week's check-in. The offer ends once it is done on any device; news
 * from adaptive goals shows until it is dismissed on this one.
 */
export function useCheckInNotice() {
  const { profile, goalHistory, tier, today } = useDiary();
  const updateProfile = useUpdateProfile();
  const { holdReason } = useAdaptiveGoalsStatus();
  const [dismissedId, saveDismissedId] = useLocalValue(DISMISSED_NOTICE_ID);
  const adjustment = findCurrentAdjustment(goalHistory, today);
  const weekStart = getWeekStart(today);
  const noticeId = `${weekStart}:${holdReason ?? "adjusted"}`;
  const hasNews = adjustment !== null || holdReason !== null;
  // The week of Onboarding has nothing to look back on.
  const lastReviewDate = profile.lastCheckInDate ?? goalHistory[0].date;
  const isCheckInDue = tier === "paid" && getWeekStart(lastReviewDate) !== weekStart;

  async function dismissNotice() {
    if (hasNews) await saveDismissedId(noticeId);
    await updateProfile({ lastCheckInDate: today });
  }

  const isVisible = hasNews ? dismissedId !== undefined && dismissedId !== noticeId : isCheckInDue;
  return { isVisible, isCheckInDue, adjustment, holdReason, dismissNotice };
}
