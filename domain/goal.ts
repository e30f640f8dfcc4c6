import { z } from "zod";
import { addCalendarDays, calendarDateSchema, type CalendarDate } from "./calendarDate";
import { createRangeSchema, type NumberRange } from "./numbers";
import { isSameJson } from "./sync/json";
import { compareStrings } from "./text";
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
  /** The day of the change, if that is before `date`. The goal belongs to that day's week. */
  decidedOn: calendarDateSchema.optional(),
  source: z.enum(["manual", "adaptive"]),
  proteinGoalG: createRangeSchema(GOAL_RANGES.proteinGoalG).int(),
  kcalGoal: createRangeSchema(GOAL_RANGES.kcalGoal).int(),
  carbGoalG: createRangeSchema(GOAL_RANGES.carbGoalG).int(),
  fatGoalG: createRangeSchema(GOAL_RANGES.fatGoalG).int(),
});

export type Goal = z.infer<typeof goalSchema>;
export type GoalValues = Pick<Goal, keyof typeof GOAL_RANGES>;

/** The goals that took effect, oldest first. */
export type GoalHistory = [Goal, ...Goal[]];

export function pickGoalValues({ proteinGoalG, kcalGoal, carbGoalG, fatGoalG }: GoalValues) {
  return { proteinGoalG, kcalGoal, carbGoalG, fatGoalG };
}

export function hasSameValues(left: GoalValues, right: GoalValues): boolean {
  return isSameJson(pickGoalValues(left), pickGoalValues(right));
}

/** The Monday of the week in which `goal` was set. */
export function getGoalWeek(goal: Goal): CalendarDate {
  return getWeekStart(goal.decidedOn ?? goal.date);
}

/**
 * Orders `goals` and drops each adaptive goal that follows another goal in its week. Devices that
 * have not seen each other's writes can produce one; the week's earlier goal stands.
 */
export function buildGoalHistory(goals: Goal[]): GoalHistory | null {
  const sortedGoals = [...goals].sort((left, right) => compareStrings(left.date, right.date));
  const [firstGoal, ...laterGoals] = sortedGoals.filter((goal, index) => {
    const previousGoal = sortedGoals[index - 1];
    return (
      goal.source === "manual" || !previousGoal || getGoalWeek(previousGoal) < getGoalWeek(goal)
    );
  });
  return firstGoal ? [firstGoal, ...laterGoals] : null;
}

/** The goal that judges `date`. Days before the first goal use the first. */
export function getGoalOnDate(goalHistory: GoalHistory, date: CalendarDate): Goal {
  return goalHistory.findLast((goal) => goal.date <= date) ?? goalHistory[0];
}

/** Dates suggested `values` today, or tomorrow if they would turn a met `today` into a missed one. */
export function scheduleGoal(
  values: GoalValues,
  currentGoal: Goal,
  days: { date: CalendarDate; proteinG: number }[],
  today: CalendarDate,
): Omit<Goal, "source"> {
  const proteinG = days.find(({ date }) => date === today)?.proteinG ?? 0;
  const wouldMissToday = proteinG >= currentGoal.proteinGoalG && proteinG < values.proteinGoalG;
  const dates = wouldMissToday
    ? { date: addCalendarDays(today, 1), decidedOn: today }
    : { date: today };
  return { ...pickGoalValues(values), ...dates };
}
