import type { GoalValues } from "./goal";
import type { BodyMeasurements } from "./goalSuggestion";
import { DEFAULT_REMINDER_TIME } from "./profile";
import type { RecordChange } from "./sync/record";
import { createGoalChange, createProfileChange, createWeighInChange } from "./sync/recordChanges";
import { getDateInZone } from "./timeZone";
import { getUnitSystem, type BodyUnit } from "./units";

type OnboardingAnswers = {
  body: BodyMeasurements;
  goal: GoalValues;
  bodyUnit: BodyUnit;
  timezone: string;
};

/** The profile, first goal and first weigh-in of a new account. */
export function createOnboardingChanges(
  { body, goal, bodyUnit, timezone }: OnboardingAnswers,
  nowMs: number,
): RecordChange[] {
  const { weightKg, ...profileBody } = body;
  const date = getDateInZone(nowMs, timezone);
  return [
    createProfileChange({
      ...profileBody,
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
