import { getYear, type CalendarDate } from "./calendarDate";
import { GOAL_RANGES, type GoalValues } from "./goal";
import { clampToRange, roundHalfUp } from "./numbers";
import { KCAL_PER_GRAM } from "./nutrients";
import type { Profile } from "./profile";

export type BodyMeasurements = Pick<
  Profile,
  "sex" | "birthYear" | "heightCm" | "targetWeightKg"
> & {
  weightKg: number;
};

const MIFFLIN_SEX_CONSTANTS = { m: 5, f: -161, other: -78 };
const ACTIVITY_FACTOR = 1.55;
const PROTEIN_G_PER_KG = 2;
const DEFAULT_FAT_SHARE = 0.25;
const STEP_KCAL = 500;
const MAINTENANCE_TOLERANCE_KG = 1;
const MIN_DEFICIT_AGE_YEARS = 18;
const MIN_DEFICIT_BMI = 18.5;
const MIN_SUGGESTED_KCAL = 1200;

/** Mifflin–St Jeor resting energy, in kcal a day. */
export function calculateRestingKcal(body: BodyMeasurements, today: CalendarDate): number {
  const ageYears = getYear(today) - body.birthYear;
  return 10 * body.weightKg + 6.25 * body.heightCm - 5 * ageYears + MIFFLIN_SEX_CONSTANTS[body.sex];
}

function calculateStepKcal(body: BodyMeasurements, today: CalendarDate): number {
  const remainingKg = roundHalfUp(body.targetWeightKg - body.weightKg, 3);
  if (Math.abs(remainingKg) <= MAINTENANCE_TOLERANCE_KG) return 0;
  if (remainingKg > 0) return STEP_KCAL;

  const ageYears = getYear(today) - body.birthYear;
  const bmi = body.weightKg / (body.heightCm / 100) ** 2;
  return ageYears < MIN_DEFICIT_AGE_YEARS || bmi < MIN_DEFICIT_BMI ? 0 : -STEP_KCAL;
}

/** Fat gets `fatShare` (0 to 1) of `kcalGoal`, and carbs the rest. */
export function suggestCarbAndFatGoals(
  kcalGoal: number,
  proteinGoalG: number,
  fatShare = DEFAULT_FAT_SHARE,
) {
  const fatKcal = kcalGoal * fatShare;
  const carbKcal = kcalGoal - fatKcal - proteinGoalG * KCAL_PER_GRAM.protein;
  return {
    carbGoalG: Math.max(0, roundHalfUp(carbKcal / KCAL_PER_GRAM.carb)),
    fatGoalG: roundHalfUp(fatKcal / KCAL_PER_GRAM.fat),
  };
}

/** The share of the calories that is fat. A suggested fat goal gives the exact default. */
export function calculateFatShare({ kcalGoal, proteinGoalG, fatGoalG }: GoalValues): number {
  const isSuggested = fatGoalG === suggestCarbAndFatGoals(kcalGoal, proteinGoalG).fatGoalG;
  return isSuggested ? DEFAULT_FAT_SHARE : Math.min(1, (fatGoalG * KCAL_PER_GRAM.fat) / kcalGoal);
}

/** Goals one step from `expenditureKcal` toward the target weight. */
export function suggestGoals(
  body: BodyMeasurements,
  today: CalendarDate,
  expenditureKcal: number,
  fatShare = DEFAULT_FAT_SHARE,
): GoalValues {
  const kcalGoal = clampToRange(roundHalfUp(expenditureKcal + calculateStepKcal(body, today)), {
    min: MIN_SUGGESTED_KCAL,
    max: GOAL_RANGES.kcalGoal.max,
  });
  const proteinGoalG = clampToRange(
    roundHalfUp(body.weightKg * PROTEIN_G_PER_KG),
    GOAL_RANGES.proteinGoalG,
  );
  return { kcalGoal, proteinGoalG, ...suggestCarbAndFatGoals(kcalGoal, proteinGoalG, fatShare) };
}

/** Goals from the formula, for an account with no measured expenditure. */
export function suggestStartingGoals(body: BodyMeasurements, today: CalendarDate): GoalValues {
  return suggestGoals(body, today, calculateRestingKcal(body, today) * ACTIVITY_FACTOR);
}
