import { addCalendarDays, formatWithOptionalYear, type CalendarDate } from "../calendarDate";
import {
  calculateMinDeficitKg,
  calculateRestingKcal,
  KCAL_PER_KG,
  MAINTENANCE_TOLERANCE_KG,
  MIN_DEFICIT_BMI,
  SUGGESTED_KCAL_RANGE,
  type Plan,
} from "../goalSuggestion";
import { formatNumber, formatSignedNumber } from "../numbers";
import { formatGrams, formatKcal } from "../nutrients";
import { countDaysToTarget, MIN_SLOPE_KG_PER_DAY } from "../progress/projection";
import { formatWeeklyDifference, formatWeightDifference } from "../progress/weightText";
import { BODY_WEIGHT_UNITS, formatBodyWeight, type BodyUnit } from "../units";
import { ACTIVITY_FACTORS, getPlanSettings } from "./planSettings";

/** "lose 0.45 kg a week", "gain 0.23 kg a week" or "hold your weight". */
export function describeStep(stepKcal: number, bodyUnit: BodyUnit): string {
  if (stepKcal === 0) return "hold your weight";
  const weeklyText = formatWeeklyDifference(stepKcal / KCAL_PER_KG, bodyUnit);
  return `${stepKcal < 0 ? "lose" : "gain"} ${weeklyText} a week`;
}

/** Why the plan's step is not the chosen pace, or `null` if it is. */
export function describeLimit({ limit }: Plan, bodyUnit: BodyUnit): string | null {
  switch (limit) {
    case "nearTarget":
      return `You’re within ${formatWeightDifference(MAINTENANCE_TOLERANCE_KG, bodyUnit)} of your target, so the plan holds your weight.`;
    case "age":
      return "You may be under 18, so the plan has no deficit. Ask a doctor before losing weight.";
    case "lowBmi":
      return `Your BMI is under ${MIN_DEFICIT_BMI}, so the plan has no deficit.`;
    case "weeklyLoss":
      return "The pace is held to 1% of your weight a week.";
    case "kcalRange":
      return `We only suggest ${formatNumber(SUGGESTED_KCAL_RANGE.min)} to ${formatKcal(SUGGESTED_KCAL_RANGE.max)} a day, which limits the pace.`;
    case null:
      return null;
  }
}

/** When eating the plan's calorie goal would reach the target weight. */
export function describeArrival(plan: Plan, bodyUnit: BodyUnit, today: CalendarDate): string {
  const { weightKg, targetWeightKg, heightCm } = plan.inputs;
  const targetText = formatBodyWeight(targetWeightKg, bodyUnit);
  const kgPerDay = (plan.goal.kcalGoal - plan.expenditureKcal) / KCAL_PER_KG;
  if (Math.abs(kgPerDay) < MIN_SLOPE_KG_PER_DAY) return "These goals hold your weight.";

  const dayCount = countDaysToTarget(targetWeightKg - weightKg, kgPerDay);
  if (dayCount === null) return `These goals take you away from ${targetText}.`;

  const minKg = calculateMinDeficitKg(heightCm);
  if (kgPerDay < 0 && targetWeightKg < minKg) {
    return `${targetText} is underweight for your height. We plan no loss below ${formatBodyWeight(minKg, bodyUnit)}.`;
  }
  const dateText = formatWithOptionalYear(addCalendarDays(today, dayCount), "d MMMM", today);
  return `At this pace you reach ${targetText} around ${dateText}.`;
}

/** Grams of protein for each kilogram, or each pound, of body weight. */
export function formatProteinRate(proteinGPerKg: number, bodyUnit: BodyUnit): string {
  return (proteinGPerKg * BODY_WEIGHT_UNITS[bodyUnit].metricPerUnit).toFixed(1);
}

/** The arithmetic from the body's measurements to the plan's goals, one row a step. */
export function listPlanSteps(plan: Plan, bodyUnit: BodyUnit, today: CalendarDate) {
  const { inputs, expenditureKcal, isMeasured, stepKcal, goal } = plan;
  const factor = ACTIVITY_FACTORS[getPlanSettings(inputs).activity];
  const expenditureSteps = isMeasured
    ? [{ label: "You burn, by your diary", value: formatKcal(expenditureKcal) }]
    : [
        { label: "You burn at rest", value: formatKcal(calculateRestingKcal(inputs, today)) },
        { label: `With activity (× ${factor})`, value: formatKcal(expenditureKcal) },
      ];
  return [
    ...expenditureSteps,
    {
      label: `To ${describeStep(stepKcal, bodyUnit)}`,
      value: `${formatSignedNumber(stepKcal)} kcal`,
    },
    { label: "Calories a day", value: formatKcal(goal.kcalGoal) },
    {
      label: `Protein for ${formatBodyWeight(inputs.weightKg, bodyUnit)}`,
      value: formatGrams(goal.proteinGoalG),
    },
  ];
}

/** Two sentences: the trend's real rate, then the rate that the plan asks for. */
export function compareRateWithPlan(
  slopeKgPerDay: number,
  stepKcal: number,
  bodyUnit: BodyUnit,
): string[] {
  const planText = `Your plan is to ${describeStep(stepKcal, bodyUnit)}.`;
  if (Math.abs(slopeKgPerDay) < MIN_SLOPE_KG_PER_DAY) return ["Your weight is steady.", planText];

  const verb = slopeKgPerDay < 0 ? "losing" : "gaining";
  const isSameDirection = Math.sign(slopeKgPerDay) === Math.sign(stepKcal);
  return [
    `You’re ${verb} ${formatWeeklyDifference(slopeKgPerDay, bodyUnit)} a week.`,
    isSameDirection
      ? `Your plan is ${formatWeeklyDifference(stepKcal / KCAL_PER_KG, bodyUnit)}.`
      : planText,
  ];
}
