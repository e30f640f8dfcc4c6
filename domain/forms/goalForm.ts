import { z } from "zod";
import { GOAL_RANGES, type GoalValues } from "../goal";
import { createNumberField } from "../numberInput";

export const goalFormSchema = z.object({
  proteinGoalG: createNumberField({ ...GOAL_RANGES.proteinGoalG, isInteger: true }),
  kcalGoal: createNumberField({ ...GOAL_RANGES.kcalGoal, isInteger: true }),
  carbGoalG: createNumberField({ ...GOAL_RANGES.carbGoalG, isInteger: true }),
  fatGoalG: createNumberField({ ...GOAL_RANGES.fatGoalG, isInteger: true }),
});

export type GoalFormValues = z.input<typeof goalFormSchema>;

export function getGoalFormValues(goal: GoalValues): GoalFormValues {
  return {
    proteinGoalG: String(goal.proteinGoalG),
    kcalGoal: String(goal.kcalGoal),
    carbGoalG: String(goal.carbGoalG),
    fatGoalG: String(goal.fatGoalG),
  };
}
