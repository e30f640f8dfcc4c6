import { addCalendarDays, type CalendarDate } from "../calendarDate";
import { roundHalfUp } from "../numbers";
import type { WeightTrend } from "./weightTrend";

const TARGET_TOLERANCE_KG = 0.2;
const MIN_SLOPE_KG_PER_DAY = 0.005;

export type Projection =
  | { status: "reached" | "needsData" | "notOnTrack" }
  | { status: "onTrack"; date: CalendarDate; dayCount: number };

/** When the trend reaches `targetKg` if its slope holds. */
export function projectTargetDate(
  { currentKg, slopeKgPerDay }: Pick<WeightTrend, "currentKg" | "slopeKgPerDay">,
  targetKg: number,
  today: CalendarDate,
): Projection {
  const remainingKg = roundHalfUp(targetKg - currentKg, 3);
  if (Math.abs(remainingKg) <= TARGET_TOLERANCE_KG) return { status: "reached" };
  if (slopeKgPerDay === null) return { status: "needsData" };

  const slopeTowardTarget = slopeKgPerDay * Math.sign(remainingKg);
  if (slopeTowardTarget < MIN_SLOPE_KG_PER_DAY) return { status: "notOnTrack" };

  const dayCount = Math.max(1, roundHalfUp(remainingKg / slopeKgPerDay));
  return { status: "onTrack", date: addCalendarDays(today, dayCount), dayCount };
}
