import { useState } from "react";
import { findCurrentAdjustment } from "@/domain/adaptiveGoals/adaptiveGoals";
import { addCalendarDays } from "@/domain/calendarDate";
import { getGoalOnDate, hasSameValues, type GoalValues } from "@/domain/goal";
import { buildMeasuredPlan } from "@/domain/plan/measuredPlan";
import { getPlanSettings, type Pace } from "@/domain/plan/planSettings";
import { getUsableEstimate } from "@/domain/progress/expenditure";
import { getWeekStart } from "@/domain/week";
import { useUpdateProfile } from "../account/useUpdateProfile";
import { useDiary } from "../contexts";
import { useAdaptiveGoalsStatus } from "../goals/useAdaptiveGoals";
import { useGoalActions } from "../goals/useGoalActions";
import { useExpenditure } from "../progress/useExpenditure";
import { useCloseScreen } from "../useCloseScreen";
import { useCheckInNotice } from "./useCheckInNotice";

export type CheckIn = ReturnType<typeof useCheckIn>;

/** The check-in's figures, the goals that follow from them, and the ways to finish it. */
export function useCheckIn() {
  const { profile, goalHistory, today } = useDiary();
  const isAdjustmentDue = useAdaptiveGoalsStatus().isDue;
  const updateProfile = useUpdateProfile();
  const closeScreen = useCloseScreen();
  const { acceptValues } = useGoalActions();
  const { dismissNotice } = useCheckInNotice();
  const [chosenPace, choosePace] = useState<Pace>();
  const storedPace = getPlanSettings(profile).pace;
  const pace = chosenPace ?? storedPace;

  // An adjustment is explained by the figures that it was made from, which are Monday's.
  const currentAdjustment = findCurrentAdjustment(goalHistory, today);
  const date = currentAdjustment ? getWeekStart(today) : today;
  const query = useExpenditure(date);
  const estimate = query.data ? getUsableEstimate(query.data) : null;
  const plan = estimate && buildMeasuredPlan(estimate, { ...profile, pace }, goalHistory, date);
  // Tomorrow's goal includes a change that was delayed to keep today met.
  const latestGoal = getGoalOnDate(goalHistory, addCalendarDays(today, 1));

  async function finishCheckIn(values: GoalValues | null) {
    if (values && !(await acceptValues(values))) return;
    await dismissNotice();
    closeScreen();
  }

  return {
    query,
    estimate,
    plan,
    pace,
    choosePace,
    latestGoal,
    /** The change that adaptive goals made. Choosing another pace proposes new goals instead. */
    adjustment: pace === storedPace ? currentAdjustment : null,
    hasProposal: plan !== null && (pace !== storedPace || !hasSameValues(plan.goal, latestGoal)),
    async acceptProposal() {
      if (plan && (pace === storedPace || (await updateProfile({ pace }))))
        await finishCheckIn(plan.goal);
    },
    /** Stores the refusal where adaptive goals would otherwise override it this week. */
    declineProposal: () => finishCheckIn(isAdjustmentDue ? latestGoal : null),
    finishCheckIn,
  };
}
