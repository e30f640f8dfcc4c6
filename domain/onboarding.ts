import type { GoalValues } from "./goal";
import type { BodyMeasurements } from "./goalSuggestion";
import { DEFAULT_REMINDER_TIME } from "./profile";
import type { RecordChange } from "./sync/record";
import { createGoalChange, createProfileChange, createWeighInChange } from "./sync/recordChanges";
import { getDateInZone } from "./timeZone";
import type { UnitSystem } from "./units";

type OnboardingAnswers = {
  body: BodyMeasurements;
  goal: GoalValues;
  units: UnitSystem;
  timezone: string;
};

/** The profile, first goal and first weigh-in of a new account. */
export function createOnboardingChanges(
  { body, goal, units, timezone }: OnboardingAnswers,
  nowMs: number,
): RecordChange[] {
  const { weightKg, ...profileBody } = body;
  const date = getDateInZone(nowMs, timezone);
  return [
    createProfileChange({
      ...profileBody,
      units,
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
