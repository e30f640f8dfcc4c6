import { isDateInRange, toEpochDay, type CalendarDate } from "../calendarDate";
import type { DayTotals } from "../daySummary";
import { calculateRestingKcal, KCAL_PER_KG } from "../goalSuggestion";
import { roundHalfUp } from "../numbers";
import type { Profile } from "../profile";
import { calculateMean, calculateMedian } from "../statistics";
import type { WeighIn } from "../weighIn";
import { getProgressWindow } from "./progressWindow";
import { calculateWeightTrend, MAX_WEIGH_IN_AGE_DAYS, selectPoints } from "./weightTrend";

const SETTLING_DAYS = 42;
export const MIN_LOGGED_DAYS = 14;
export const MIN_WEIGH_INS = 4;

/** Confidence is low with fewer logged days, or fewer days of trend, in the window. */
export const MIN_CONFIDENT_DAYS = 21;

export type ExpenditureRecords = {
  days: DayTotals[];
  excludedDates: CalendarDate[];
  /** Oldest first, with the history that the trend needs. */
  weighIns: WeighIn[];
};

export const LOW_CONFIDENCE_REASONS = [
  "fewLoggedDays",
  "staleWeighIn",
  "shortTrend",
  "belowRestingRate",
] as const;

export type LowConfidenceReason = (typeof LOW_CONFIDENCE_REASONS)[number];

/** `settling`: nothing is missing, but the trend is in its first six weeks and lags the true weight. */
export type Confidence = "low" | "settling" | "good";

/** A day that may be partly logged, or that the user has left out. */
export type LowIntakeDay = { date: CalendarDate; kcal: number; isExcluded: boolean };

export type ExpenditureEstimate = {
  tdeeKcal: number;
  /** The mean of the window's logged days. */
  intakeKcal: number;
  slopeKgPerDay: number;
  /** The trend on the window's last day. */
  weightKg: number;
  confidence: Confidence;
  lowConfidenceReasons: LowConfidenceReason[];
};

export type Expenditure = {
  /** Within the window, without the days left out. */
  loggedDayCount: number;
  /** Within the window and since the trend's last restart, as is `trendDayCount`. */
  weighInCount: number;
  trendDayCount: number;
  isTrendRestarted: boolean;
  /** 0 without a weigh-in. */
  weighInAgeDays: number;
  lowIntakeDays: LowIntakeDay[];
  /** `null` below `MIN_LOGGED_DAYS` or `MIN_WEIGH_INS`, or while the trend has no slope. */
  estimate: ExpenditureEstimate | null;
};

function listLowIntakeDays(days: DayTotals[], excludedDates: CalendarDate[]): LowIntakeDay[] {
  const thresholdKcal = calculateMedian(days.map((day) => day.kcal)) / 2;
  return days
    .map(({ date, kcal }) => ({ date, kcal, isExcluded: excludedDates.includes(date) }))
    .filter(({ kcal, isExcluded }) => isExcluded || kcal < thresholdKcal);
}

function rateConfidence(reasons: LowConfidenceReason[], trendAgeDays: number): Confidence {
  if (reasons.length > 0) return "low";
  return trendAgeDays <= SETTLING_DAYS ? "settling" : "good";
}

/** The expenditure as it stood on `today`. Later records are ignored. */
export function calculateExpenditure(
  { days, excludedDates, weighIns }: ExpenditureRecords,
  profile: Profile,
  today: CalendarDate,
): Expenditure {
  const windowDates = getProgressWindow(today);
  const windowDays = days.filter(({ date }) => isDateInRange(date, windowDates));
  const dailyKcal = windowDays
    .filter(({ date }) => !excludedDates.includes(date))
    .map((day) => day.kcal);
  const trend = calculateWeightTrend(weighIns, today);
  const trendPoints = selectPoints(trend?.currentSegment ?? [], windowDates);
  const firstTrendDay = trendPoints[0]?.epochDay ?? Infinity;
  const weighInCount = weighIns.filter(
    ({ date }) => isDateInRange(date, windowDates) && toEpochDay(date) >= firstTrendDay,
  ).length;

  function estimateExpenditure(): ExpenditureEstimate | null {
    const weightKg = trendPoints.at(-1)?.kg;
    if (dailyKcal.length < MIN_LOGGED_DAYS || weighInCount < MIN_WEIGH_INS) return null;
    if (!trend || trend.slopeKgPerDay === null || weightKg === undefined) return null;

    const meanKcal = calculateMean(dailyKcal);
    const tdeeKcal = roundHalfUp(meanKcal - trend.slopeKgPerDay * KCAL_PER_KG);
    const hasReason: Record<LowConfidenceReason, boolean> = {
      fewLoggedDays: dailyKcal.length < MIN_CONFIDENT_DAYS,
      staleWeighIn: trend.weighInAgeDays > MAX_WEIGH_IN_AGE_DAYS,
      shortTrend: trendPoints.length < MIN_CONFIDENT_DAYS,
      belowRestingRate: tdeeKcal < calculateRestingKcal({ ...profile, weightKg }, today),
    };
    const lowConfidenceReasons = LOW_CONFIDENCE_REASONS.filter((reason) => hasReason[reason]);
    return {
      tdeeKcal,
      intakeKcal: roundHalfUp(meanKcal),
      slopeKgPerDay: trend.slopeKgPerDay,
      weightKg,
      confidence: rateConfidence(lowConfidenceReasons, trend.currentSegment.length),
      lowConfidenceReasons,
    };
  }

  return {
    loggedDayCount: dailyKcal.length,
    weighInCount,
    trendDayCount: trendPoints.length,
    isTrendRestarted: trend?.isRestarted ?? false,
    weighInAgeDays: trend?.weighInAgeDays ?? 0,
    lowIntakeDays: listLowIntakeDays(windowDays, excludedDates),
    estimate: estimateExpenditure(),
  };
}

/** The estimate, if it is sound enough to set goals by. */
export function getUsableEstimate({ estimate }: Expenditure): ExpenditureEstimate | null {
  return estimate?.confidence === "low" ? null : estimate;
}
