import { z } from "zod";
import { calendarDateSchema, type CalendarDate } from "./calendarDate";
import { createRangeSchema, type NumberRange } from "./numbers";
import { getWeekStart } from "./week";

export const GOAL_RANGES = {
  proteinGoalG: { min: 20, max: 400, unit: "g" },
  kcalGoal: { min: 1000, max: 6000, unit: "kcal" },
  carbGoalG: { min: 0, max: 1500, unit: "g" },
  fatGoalG: { min: 0, max: 700, unit: "g" },
} satisfies Record<string, NumberRange>;

export const goalSchema = z.object({
  /** The first day on which this goal is in force. */
  date: calendarDateSchema,
  source: z.enum(["manual", "adaptive"]),
  proteinGoalG: createRangeSchema(GOAL_RANGES.proteinGoalG).int(),
  kcalGoal: createRangeSchema(GOAL_RANGES.kcalGoal).int(),
  carbGoalG: createRangeSchema(GOAL_RANGES.carbGoalG).int(),
  fatGoalG: createRangeSchema(GOAL_RANGES.fatGoalG).int(),
});

export type Goal = z.infer<typeof goalSchema>;
export type GoalValues = Omit<Goal, "date" | "source">;

/** The goals that took effect, oldest first. */
export type GoalHistory = [Goal, ...Goal[]];

/**
 * Orders `goals` and drops each adaptive goal that follows another goal in its week. Devices that
 * have not seen each other's writes can produce one; the week's earlier goal stands.
 */
export function buildGoalHistory(goals: Goal[]): GoalHistory | null {
  const sortedGoals = [...goals].sort((left, right) => (left.date < right.date ? -1 : 1));
  const [firstGoal, ...laterGoals] = sortedGoals.filter((goal, index) => {
    const previousGoal = sortedGoals[index - 1];
    return goal.source === "manual" || !previousGoal || previousGoal.date < getWeekStart(goal.date);
  });
  return firstGoal ? [firstGoal, ...laterGoals] : null;
}

/** The goal that judges `date`. Days before the first goal use the first. */
export function getGoalOnDate(goalHistory: GoalHistory, date: CalendarDate): Goal {
  return goalHistory.findLast((goal) => goal.date <= date) ?? goalHistory[0];
}
