import { formatGrams, formatKcal } from "../nutrients";
import { MIN_CONFIDENT_DAYS, MIN_WEIGH_INS } from "../progress/expenditure";
import { WINDOW_DAYS } from "../progress/progressWindow";
import { MAX_WEIGH_IN_AGE_DAYS } from "../progress/weightTrend";
import type { GoalAdjustment, HoldReason } from "./adaptiveGoals";

/** Each completes "On hold: …". */
export const HOLD_EXPLANATIONS: Record<HoldReason, string> = {
  noRecentWeighIn: `there’s no weigh-in in the last ${MAX_WEIGH_IN_AGE_DAYS} days.`,
  noEstimate: `adjusting takes ${MIN_CONFIDENT_DAYS} logged days, as many days of weight trend and ${MIN_WEIGH_INS} weigh-ins in the ${WINDOW_DAYS} days before a Monday.`,
  fewLoggedDays: `adjusting takes ${MIN_CONFIDENT_DAYS} logged days in the ${WINDOW_DAYS} days before a Monday.`,
  staleWeighIn: "last week had no weigh-in. The next check is on Monday.",
  shortTrend: `adjusting takes ${MIN_CONFIDENT_DAYS} days of weight trend before a Monday.`,
  belowRestingRate:
    "your expenditure came out below what you burn at rest, so some food may not be logged.",
};

function describeValueChange(name: string, previousText: string, text: string): string {
  return previousText === text
    ? `${name} still ${text}`
    : `${name} from ${previousText} to ${text}`;
}

export function describeAdjustment({ previousGoal, goal }: GoalAdjustment): string {
  const proteinText = describeValueChange(
    "protein",
    formatGrams(previousGoal.proteinGoalG),
    formatGrams(goal.proteinGoalG),
  );
  const kcalText = describeValueChange(
    "calories",
    formatKcal(previousGoal.kcalGoal),
    formatKcal(goal.kcalGoal),
  );
  return `Your goals have adapted: ${proteinText}, ${kcalText}.`;
}
