import { getYear, type CalendarDate } from "./calendarDate";
import { GOAL_RANGES, type GoalHistory, type GoalValues } from "./goal";
import { clampToRange, roundHalfUp } from "./numbers";
import { KCAL_PER_GRAM } from "./nutrients";
import {
  ACTIVITY_FACTORS,
  getPlanSettings,
  PACE_STEPS_KCAL,
  type PlanSettings,
} from "./plan/planSettings";
import type { Profile } from "./profile";
import { DAYS_PER_WEEK } from "./week";

export type BodyMeasurements = Pick<
  Profile,
  "sex" | "birthYear" | "heightCm" | "targetWeightKg"
> & {
  weightKg: number;
};

export type PlanInputs = BodyMeasurements & Partial<PlanSettings>;

export const KCAL_PER_KG = 7700;
export const MAINTENANCE_TOLERANCE_KG = 1;
export const MIN_DEFICIT_BMI = 18.5;
export const SUGGESTED_KCAL_RANGE = { min: 1200, max: GOAL_RANGES.kcalGoal.max };

const MIFFLIN_SEX_CONSTANTS = { m: 5, f: -161, other: -78 };
const DEFAULT_FAT_SHARE = 0.25;
const MIN_DEFICIT_AGE_YEARS = 18;
const MAX_WEEKLY_LOSS_SHARE = 0.01;

/** The rule that made the step differ from the chosen pace. */
type StepLimit = "nearTarget" | "age" | "lowBmi" | "weeklyLoss" | "kcalRange";

export type Plan = {
  inputs: PlanInputs;
  expenditureKcal: number;
  isMeasured: boolean;
  /** `goal.kcalGoal` less `expenditureKcal`: negative for a deficit. */
  stepKcal: number;
  limit: StepLimit | null;
  goal: GoalValues;
};

/** Mifflin–St Jeor resting energy, in kcal a day. */
export function calculateRestingKcal(body: BodyMeasurements, today: CalendarDate): number {
  const ageYears = getYear(today) - body.birthYear;
  return 10 * body.weightKg + 6.25 * body.heightCm - 5 * ageYears + MIFFLIN_SEX_CONSTANTS[body.sex];
}

/** The weight below which a plan has no deficit. */
export function calculateMinDeficitKg(heightCm: number): number {
  return MIN_DEFICIT_BMI * (heightCm / 100) ** 2;
}

function chooseStep(inputs: PlanInputs, today: CalendarDate): Pick<Plan, "stepKcal" | "limit"> {
  const { weightKg, targetWeightKg, heightCm, birthYear } = inputs;
  const paceKcal = PACE_STEPS_KCAL[getPlanSettings(inputs).pace];
  const remainingKg = roundHalfUp(targetWeightKg - weightKg, 3);
  if (Math.abs(remainingKg) <= MAINTENANCE_TOLERANCE_KG) {
    return { stepKcal: 0, limit: "nearTarget" };
  }
  if (remainingKg > 0) return { stepKcal: Math.min(paceKcal, PACE_STEPS_KCAL.steady), limit: null };

  // This year's birthday may be still to come.
  const minAgeYears = getYear(today) - birthYear - 1;
  if (minAgeYears < MIN_DEFICIT_AGE_YEARS) return { stepKcal: 0, limit: "age" };
  if (weightKg < calculateMinDeficitKg(heightCm)) return { stepKcal: 0, limit: "lowBmi" };

  const maxDeficitKcal = (weightKg * MAX_WEEKLY_LOSS_SHARE * KCAL_PER_KG) / DAYS_PER_WEEK;
  return paceKcal > maxDeficitKcal
    ? { stepKcal: -roundHalfUp(maxDeficitKcal), limit: "weeklyLoss" }
    : { stepKcal: -paceKcal, limit: null };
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

/** Fat's share of the calories in the last manual goal. A suggested fat goal gives the default. */
export function calculateFatShare(goalHistory: GoalHistory): number {
  // The share of an adaptive goal would accumulate rounding error week by week.
  const { kcalGoal, proteinGoalG, fatGoalG } =
    goalHistory.findLast(({ source }) => source === "manual") ?? goalHistory[0];
  const isSuggested = fatGoalG === suggestCarbAndFatGoals(kcalGoal, proteinGoalG).fatGoalG;
  return isSuggested ? DEFAULT_FAT_SHARE : Math.min(1, (fatGoalG * KCAL_PER_GRAM.fat) / kcalGoal);
}

type PlanOptions = {
  /** The expenditure measured from the diary. Without it, the formula's is used. */
  measuredKcal?: number;
  fatShare?: number;
};

/** Goals one step from the expenditure toward the target weight. */
export function buildPlan(
  inputs: PlanInputs,
  today: CalendarDate,
  options: PlanOptions = {},
): Plan {
  const { activity, proteinGPerKg } = getPlanSettings(inputs);
  const expenditureKcal =
    options.measuredKcal ??
    roundHalfUp(calculateRestingKcal(inputs, today) * ACTIVITY_FACTORS[activity]);
  const step = chooseStep(inputs, today);
  const kcalGoal = clampToRange(expenditureKcal + step.stepKcal, SUGGESTED_KCAL_RANGE);
  const stepKcal = kcalGoal - expenditureKcal;
  const proteinGoalG = clampToRange(
    roundHalfUp(inputs.weightKg * proteinGPerKg),
    GOAL_RANGES.proteinGoalG,
  );
  const split = suggestCarbAndFatGoals(kcalGoal, proteinGoalG, options.fatShare);
  return {
    inputs,
    expenditureKcal,
    isMeasured: options.measuredKcal !== undefined,
    stepKcal,
    limit: stepKcal === step.stepKcal ? step.limit : "kcalRange",
    goal: { kcalGoal, proteinGoalG, ...split },
  };
}
