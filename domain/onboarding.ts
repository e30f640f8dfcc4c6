import type { GoalValues } from "./goal";
import type { PlanInputs } from "./goalSuggestion";
import { DEFAULT_REMINDER_TIME } from "./profile";
import type { RecordChange } from "./sync/record";
import { createGoalChange, createProfileChange, createWeighInChange } from "./sync/recordChanges";
import { getDateInZone } from "./timeZone";
import { getUnitSystem, type BodyUnit } from "./units";

type OnboardingAnswers = {
  inputs: PlanInputs;
  goal: GoalValues;
  bodyUnit: BodyUnit;
  timezone: string;
};

/** The profile, first goal and first weigh-in of a new account. */
export function createOnboardingChanges(
  { inputs, goal, bodyUnit, timezone }: OnboardingAnswers,
  nowMs: number,
): RecordChange[] {
  const { weightKg, ...profileInputs } = inputs;
  const date = getDateInZone(nowMs, timezone);
  return [
    createProfileChange({
      ...profileInputs,
      targetSetOn: date,
      units: getUnitSystem(bodyUnit),
      bodyUnit,
      foodUnit: "g",
      timezone,
      adaptiveGoals: false,
      reminderOn: false,
      reminderTime: DEFAULT_REMINDER_TIME,
      createdAt: nowMs,
    }),
    createGoalChange({ ...goal, date, source: "manual" }),
    createWeighInChange({ date, kg: weightKg }),
  ];
}
