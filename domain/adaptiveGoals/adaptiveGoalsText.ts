import type { CalendarDate } from "../calendarDate";
import type { Goal } from "../goal";
import type { Plan } from "../goalSuggestion";
import { formatGrams, formatKcal } from "../nutrients";
import { MIN_CONFIDENT_DAYS, MIN_WEIGH_INS } from "../progress/expenditure";
import { WINDOW_DAYS } from "../progress/progressWindow";
import { MAX_WEIGH_IN_AGE_DAYS } from "../progress/weightTrend";
import { joinSentences } from "../text";
import type { AdaptiveDecision, GoalAdjustment, HoldReason } from "./adaptiveGoals";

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

function describeGoalChange({ previousGoal, goal }: GoalAdjustment): string {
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
  return `${proteinText}, ${kcalText}`;
}

/** Why `goal` is not in force yet, or `null` if it is. */
export function describeDelay(goal: Goal, today: CalendarDate): string | null {
  return goal.date > today ? "They start tomorrow, so today stays met." : null;
}

export function describeAdjustment(adjustment: GoalAdjustment, today: CalendarDate): string {
  return joinSentences([
    `Your goals have adapted: ${describeGoalChange(adjustment)}.`,
    describeDelay(adjustment.goal, today),
  ]);
}

/** `plan` is worked out afresh, so its step is quoted only while it still gives the same goal. */
export function explainAdjustment({ goal }: GoalAdjustment, plan: Plan | null): string {
  const basisText = "Adaptive goals took what you burned in the four weeks to Sunday";
  if (plan?.goal.kcalGoal !== goal.kcalGoal || plan.stepKcal === 0)
    return `${basisText} as their basis.`;
  return `${basisText}, ${plan.stepKcal < 0 ? "less" : "plus"} ${formatKcal(Math.abs(plan.stepKcal))}.`;
}

/** What switching adaptive goals on would do. */
export function describePreview(decision: AdaptiveDecision, today: CalendarDate): string {
  switch (decision.action) {
    case "adjust":
      return joinSentences([
        `Your goals will change: ${describeGoalChange(decision)}.`,
        describeDelay(decision.goal, today),
        "After that they adjust each Monday.",
      ]);
    case "hold":
      return `Your goals stay as they are for now: ${HOLD_EXPLANATIONS[decision.reason]}`;
    case "none":
      return decision.reason === "setThisWeek"
        ? "Your goals were set this week, so they stand. They adjust from next Monday."
        : "Your goals already fit your expenditure. They adjust from next Monday.";
  }
}
