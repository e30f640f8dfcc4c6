import { addCalendarDays, isDateInRange, type CalendarDate } from "../calendarDate";
import type { DayTotals } from "../daySummary";
import { calculateRestingKcal } from "../goalSuggestion";
import { roundHalfUp } from "../numbers";
import type { Profile } from "../profile";
import type { WeighIn } from "../weighIn";
import { getProgressWindow } from "./progressWindow";
import { calculateMean, calculateMedian } from "./statistics";
import { calculateWeightTrend } from "./weightTrend";

const KCAL_PER_KG = 7700;
const SETTLING_DAYS = 42;
export const MIN_LOGGED_DAYS = 14;
export const MIN_CONFIDENT_LOGGED_DAYS = 21;
export const MIN_WEIGH_INS = 4;
export const MAX_WEIGH_IN_AGE_DAYS = 7;

export type ExpenditureRecords = {
  days: DayTotals[];
  excludedDates: CalendarDate[];
  /** Oldest first, with the history that the trend needs. */
  weighIns: WeighIn[];
};

export type LowConfidenceReason = "fewLoggedDays" | "staleWeighIn" | "belowRestingRate";

/** A day that may be partly logged, or that the user has left out. */
export type LowIntakeDay = { date: CalendarDate; kcal: number; isExcluded: boolean };

export type ExpenditureEstimate = {
  tdeeKcal: number;
  /** Empty when confidence is ok. */
  lowConfidenceReasons: LowConfidenceReason[];
  /** The trend is in its first six weeks, and lags the true weight. */
  isSettling: boolean;
};

export type Expenditure = {
  /** Within the window, without the days left out. */
  loggedDayCount: number;
  weighInCount: number;
  lowIntakeDays: LowIntakeDay[];
  /** `null` below `MIN_LOGGED_DAYS` or `MIN_WEIGH_INS`. */
  estimate: ExpenditureEstimate | null;
};

export function hasRecentWeighIn(weighIns: WeighIn[], today: CalendarDate): boolean {
  const recentDates = { from: addCalendarDays(today, -MAX_WEIGH_IN_AGE_DAYS), to: today };
  return weighIns.some(({ date }) => isDateInRange(date, recentDates));
}

function listLowIntakeDays(days: DayTotals[], excludedDates: CalendarDate[]): LowIntakeDay[] {
  const thresholdKcal = calculateMedian(days.map((day) => day.kcal)) / 2;
  return days
    .map(({ date, kcal }) => ({ date, kcal, isExcluded: excludedDates.includes(date) }))
    .filter(({ kcal, isExcluded }) => isExcluded || kcal < thresholdKcal);
}

function estimateExpenditure(
  dailyKcal: number[],
  weighIns: WeighIn[],
  profile: Profile,
  today: CalendarDate,
): ExpenditureEstimate | null {
  const trend = calculateWeightTrend(weighIns, today);
  if (!trend || trend.slopeKgPerDay === null) return null;

  const tdeeKcal = roundHalfUp(calculateMean(dailyKcal) - trend.slopeKgPerDay * KCAL_PER_KG);
  const restingKcal = calculateRestingKcal({ ...profile, weightKg: trend.currentKg }, today);
  const lowConfidenceReasons: LowConfidenceReason[] = [];
  if (dailyKcal.length < MIN_CONFIDENT_LOGGED_DAYS) lowConfidenceReasons.push("fewLoggedDays");
  if (!hasRecentWeighIn(weighIns, today)) lowConfidenceReasons.push("staleWeighIn");
  if (tdeeKcal < restingKcal) lowConfidenceReasons.push("belowRestingRate");
  return { tdeeKcal, lowConfidenceReasons, isSettling: trend.points.length <= SETTLING_DAYS };
}

export function calculateExpenditure(
  { days, excludedDates, weighIns }: ExpenditureRecords,
  profile: Profile,
  today: CalendarDate,
): Expenditure {
  const window = getProgressWindow(today);
  const windowDays = days.filter(({ date }) => isDateInRange(date, window));
  const dailyKcal = windowDays
    .filter(({ date }) => !excludedDates.includes(date))
    .map((day) => day.kcal);
  const weighInCount = weighIns.filter(({ date }) => isDateInRange(date, window)).length;
  const hasEnoughData = dailyKcal.length >= MIN_LOGGED_DAYS && weighInCount >= MIN_WEIGH_INS;

  return {
    loggedDayCount: dailyKcal.length,
    weighInCount,
    lowIntakeDays: listLowIntakeDays(windowDays, excludedDates),
    estimate: hasEnoughData ? estimateExpenditure(dailyKcal, weighIns, profile, today) : null,
  };
}
