import { countDaysBetween, toEpochDay, type CalendarDate, type DateRange } from "../calendarDate";
import { calculateMean } from "../statistics";
import type { WeighIn } from "../weighIn";
import { getProgressWindow } from "./progressWindow";

const SMOOTHING_FACTOR = 0.1;

/** A weigh-in more than this many days after the previous one restarts the trend. */
export const MAX_BREAK_DAYS = 14;

/** A restarted trend has no slope until it covers this many days of the progress window. */
export const MIN_RESTARTED_TREND_DAYS = 14;

export const MAX_WEIGH_IN_AGE_DAYS = 7;

/** Older history has a share of 0.9^200 in the trend, which moves it by under a milligram. */
export const TREND_WARM_UP_DAYS = 200;

export type WeightPoint = { epochDay: number; kg: number };

export type WeightTrend = {
  /** One point a day from the first weigh-in on, except within the breaks that restarted it. */
  points: WeightPoint[];
  /** The points since the last restart. */
  currentSegment: WeightPoint[];
  currentKg: number;
  isRestarted: boolean;
  weighInAgeDays: number;
  /** Of `currentSegment` over the progress window; `null` when that is too little data. */
  slopeKgPerDay: number | null;
};

export function toWeightPoint({ date, kg }: WeighIn): WeightPoint {
  return { epochDay: toEpochDay(date), kg };
}

export function selectPoints(points: WeightPoint[], dates: DateRange): WeightPoint[] {
  const [firstDay, lastDay] = [toEpochDay(dates.from), toEpochDay(dates.to)];
  return points.filter(({ epochDay }) => epochDay >= firstDay && epochDay <= lastDay);
}

/** Whether the trend starts or restarts at `point`. The signature is that of an array callback. */
export function isSegmentStart(point: WeightPoint, index: number, points: WeightPoint[]): boolean {
  return points[index - 1]?.epochDay !== point.epochDay - 1;
}

export function hasRecentWeighIn(weighIns: WeighIn[], today: CalendarDate): boolean {
  const lastWeighIn = weighIns.findLast(({ date }) => date <= today);
  return !!lastWeighIn && countDaysBetween(lastWeighIn.date, today) <= MAX_WEIGH_IN_AGE_DAYS;
}

/**
 * The exponential moving average of `weighIns` (oldest first) on each day up to `lastDate`. A day
 * without a weigh-in repeats the previous weight. A break over `MAX_BREAK_DAYS` has no points, and
 * the average starts again after it.
 */
export function calculateTrendPoints(weighIns: WeighIn[], lastDate: CalendarDate): WeightPoint[] {
  const weights = weighIns.filter(({ date }) => date <= lastDate).map(toWeightPoint);
  const points: WeightPoint[] = [];
  let trendKg: number | null = null;

  for (const [index, weight] of weights.entries()) {
    const nextDay = weights[index + 1]?.epochDay;
    const isBeforeBreak = nextDay !== undefined && nextDay - weight.epochDay > MAX_BREAK_DAYS;
    const endDay = isBeforeBreak ? weight.epochDay + 1 : (nextDay ?? toEpochDay(lastDate) + 1);
    trendKg ??= weight.kg;
    for (let epochDay = weight.epochDay; epochDay < endDay; epochDay += 1) {
      trendKg += SMOOTHING_FACTOR * (weight.kg - trendKg);
      points.push({ epochDay, kg: trendKg });
    }
    if (isBeforeBreak) trendKg = null;
  }
  return points;
}

/** Least squares, in kilograms a day. `points` must span at least two days. */
function calculateSlope(points: WeightPoint[]): number {
  const meanDay = calculateMean(points.map((point) => point.epochDay));
  const meanKg = calculateMean(points.map((point) => point.kg));
  const covariance = calculateMean(
    points.map(({ epochDay, kg }) => (epochDay - meanDay) * (kg - meanKg)),
  );
  return covariance / calculateMean(points.map(({ epochDay }) => (epochDay - meanDay) ** 2));
}

/** `null` when `weighIns` (oldest first) has none on or before `today`. */
export function calculateWeightTrend(weighIns: WeighIn[], today: CalendarDate): WeightTrend | null {
  const points = calculateTrendPoints(weighIns, today);
  const currentPoint = points.at(-1);
  const lastWeighIn = weighIns.findLast(({ date }) => date <= today);
  if (!currentPoint || !lastWeighIn) return null;

  const currentSegment = points.slice(points.findLastIndex(isSegmentStart));
  const isRestarted = currentSegment.length < points.length;
  const windowPoints = selectPoints(currentSegment, getProgressWindow(today));
  const hasSlope = isRestarted
    ? windowPoints.length >= MIN_RESTARTED_TREND_DAYS
    : weighIns.filter(({ date }) => date < today).length >= 2;
  return {
    points,
    currentSegment,
    currentKg: currentPoint.kg,
    isRestarted,
    weighInAgeDays: countDaysBetween(lastWeighIn.date, today),
    slopeKgPerDay: hasSlope ? calculateSlope(windowPoints) : null,
  };
}
