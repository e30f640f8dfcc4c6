import { hasGoalThisWeek } from "@/domain/adaptiveGoals/adaptiveGoals";
import { useDiary } from "../contexts";

/** Adaptive goals are on, and the goals have not changed this week. */
export function useIsAdjustmentDue(): boolean {
  const { tier, profile, goalHistory, today } = useDiary();
  return tier === "paid" && profile.adaptiveGoals && !hasGoalThisWeek(goalHistory, today);
}
