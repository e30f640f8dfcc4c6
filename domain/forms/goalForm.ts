import { z } from "zod";
import { GOAL_RANGES, type GoalValues } from "../goal";
import { createNumberField, formatFieldValue } from "../numberInput";
import { calculateKcalFromMacros, formatKcal } from "../nutrients";

/** Macros rounded to whole grams can exceed their calories by a little. */
const ROUNDING_ALLOWANCE_KCAL = 10;

export const goalFormSchema = z.object({
  proteinGoalG: createNumberField({ ...GOAL_RANGES.proteinGoalG, isInteger: true }),
  kcalGoal: createNumberField({ ...GOAL_RANGES.kcalGoal, isInteger: true }),
  carbGoalG: createNumberField({ ...GOAL_RANGES.carbGoalG, isInteger: true }),
  fatGoalG: createNumberField({ ...GOAL_RANGES.fatGoalG, isInteger: true }),
});

type GoalFormValues = z.input<typeof goalFormSchema>;

export function getGoalFormValues(goal: GoalValues | null): GoalFormValues {
  return {
    proteinGoalG: formatFieldValue(goal && goal.proteinGoalG),
    kcalGoal: formatFieldValue(goal && goal.kcalGoal),
    carbGoalG: formatFieldValue(goal && goal.carbGoalG),
    fatGoalG: formatFieldValue(goal && goal.fatGoalG),
  };
}

/** `null` unless the macro goals hold more energy than the calorie goal. */
export function describeMacroExcess(goal: GoalValues): string | null {
  const macroKcal = calculateKcalFromMacros({
    proteinG: goal.proteinGoalG,
    carbG: goal.carbGoalG,
    fatG: goal.fatGoalG,
  });
  if (macroKcal <= goal.kcalGoal + ROUNDING_ALLOWANCE_KCAL) return null;
  return `Your protein, carbs and fat come to ${formatKcal(macroKcal)}, but your calorie goal is ${formatKcal(goal.kcalGoal)}.`;
}
