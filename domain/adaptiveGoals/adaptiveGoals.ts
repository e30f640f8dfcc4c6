import { z } from "zod";
import type { CalendarDate } from "../calendarDate";
import { getGoalOnDate, getGoalWeek, scheduleGoal, type Goal, type GoalHistory } from "../goal";
import { buildMeasuredPlan } from "../plan/measuredPlan";
import type { Profile } from "../profile";
import {
  calculateExpenditure,
  LOW_CONFIDENCE_REASONS,
  type ExpenditureRecords,
} from "../progress/expenditure";
import { hasRecentWeighIn } from "../progress/weightTrend";
import { getWeekStart } from "../week";

export const holdReasonSchema = z.enum([
  "noRecentWeighIn",
  "noEstimate",
  // The reasons for low confidence in Monday's expenditure.
  ...LOW_CONFIDENCE_REASONS,
]);

export type HoldReason = z.infer<typeof holdReasonSchema>;
export type GoalAdjustment = { previousGoal: Goal; goal: Goal };

export type AdaptiveDecision =
  | { action: "none"; reason: "setThisWeek" | "unchanged" }
  | { action: "hold"; reason: HoldReason }
  | ({ action: "adjust" } & GoalAdjustment);

type AdaptiveInputs = {
  records: ExpenditureRecords;
  profile: Profile;
  goalHistory: GoalHistory;
  today: CalendarDate;
};

/** A week takes one adjustment, and none after a manual change. */
export function hasGoalThisWeek(goalHistory: GoalHistory, today: CalendarDate): boolean {
  const weekStart = getWeekStart(today);
  return goalHistory.some((goal) => getGoalWeek(goal) >= weekStart);
}

/** This week's adjustment, unless a manual change has followed it. */
export function findCurrentAdjustment(
  goalHistory: GoalHistory,
  today: CalendarDate,
): GoalAdjustment | null {
  const [previousGoal, goal] = [goalHistory.at(-2), goalHistory.at(-1)];
  if (!previousGoal || goal?.source !== "adaptive") return null;
  return getGoalWeek(goal) >= getWeekStart(today) ? { previousGoal, goal } : null;
}

/** The new values use only the days before Monday, so every day and device of a week agrees. */
export function decideAdaptiveGoals(inputs: AdaptiveInputs): AdaptiveDecision {
  const { records, profile, goalHistory, today } = inputs;
  if (hasGoalThisWeek(goalHistory, today)) return { action: "none", reason: "setThisWeek" };
  if (!hasRecentWeighIn(records.weighIns, today)) {
    return { action: "hold", reason: "noRecentWeighIn" };
  }

  const weekStart = getWeekStart(today);
  const weighIns = records.weighIns.filter(({ date }) => date < weekStart);
  const { estimate } = calculateExpenditure({ ...records, weighIns }, profile, weekStart);
  if (!estimate) return { action: "hold", reason: "noEstimate" };
  const [reason] = estimate.lowConfidenceReasons;
  if (reason) return { action: "hold", reason };

  const values = buildMeasuredPlan(estimate, profile, goalHistory, weekStart).goal;
  const previousGoal = getGoalOnDate(goalHistory, today);
  const isUnchanged =
    values.kcalGoal === previousGoal.kcalGoal && values.proteinGoalG === previousGoal.proteinGoalG;
  if (isUnchanged) return { action: "none", reason: "unchanged" };

  const scheduledGoal = scheduleGoal(values, previousGoal, records.days, today);
  return { action: "adjust", previousGoal, goal: { ...scheduledGoal, source: "adaptive" } };
}
