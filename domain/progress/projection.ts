import { addCalendarDays, toEpochDay, type CalendarDate } from "../calendarDate";
import { roundHalfUp } from "../numbers";
import { MAX_WEIGH_IN_AGE_DAYS, type WeightTrend } from "./weightTrend";

const TARGET_TOLERANCE_KG = 0.2;

/** A slower change counts as a steady weight. */
export const MIN_SLOPE_KG_PER_DAY = 0.005;

/** How far back a crossing of the target counts. */
const MAX_CROSSING_AGE_DAYS = 182;

type Target = { targetWeightKg: number; targetSetOn?: CalendarDate };

export type Projection =
  | { status: "reached" | "stale" | "needsData" | "notOnTrack" }
  | { status: "onTrack"; date: CalendarDate; dayCount: number };

/** The days that a change of `remainingKg` takes at `kgPerDay`; `null` if that never gets there. */
export function countDaysToTarget(remainingKg: number, kgPerDay: number): number | null {
  if (kgPerDay * Math.sign(remainingKg) < MIN_SLOPE_KG_PER_DAY) return null;
  return Math.max(1, roundHalfUp(remainingKg / kgPerDay));
}

/** Whether the trend is on the other side of the target than when that was set. */
function hasCrossedTarget(trend: WeightTrend, target: Target, today: CalendarDate): boolean {
  const { targetWeightKg, targetSetOn } = target;
  const earliestDay = toEpochDay(today) - MAX_CROSSING_AGE_DAYS;
  const startDay = targetSetOn ? Math.max(toEpochDay(targetSetOn), earliestDay) : earliestDay;
  const startKg = trend.points.find(({ epochDay }) => epochDay >= startDay)?.kg ?? trend.currentKg;
  return (startKg - targetWeightKg) * (trend.currentKg - targetWeightKg) < 0;
}

/** When the trend reaches the target if its slope holds. */
export function projectTargetDate(
  trend: WeightTrend,
  target: Target,
  today: CalendarDate,
): Projection {
  const { currentKg, slopeKgPerDay, weighInAgeDays } = trend;
  if (weighInAgeDays > MAX_WEIGH_IN_AGE_DAYS) return { status: "stale" };

  const remainingKg = roundHalfUp(target.targetWeightKg - currentKg, 3);
  if (Math.abs(remainingKg) <= TARGET_TOLERANCE_KG) return { status: "reached" };

  const dayCount = countDaysToTarget(remainingKg, slopeKgPerDay ?? 0);
  // Without `targetSetOn`, a target that the trend is heading for may be newer than the crossing.
  const mayBeNewTarget = !target.targetSetOn && dayCount !== null;
  if (!mayBeNewTarget && hasCrossedTarget(trend, target, today)) return { status: "reached" };

  if (slopeKgPerDay === null) return { status: "needsData" };
  if (dayCount === null) return { status: "notOnTrack" };
  return { status: "onTrack", date: addCalendarDays(today, dayCount), dayCount };
}
