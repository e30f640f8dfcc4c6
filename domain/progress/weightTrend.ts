import { toEpochDay, type CalendarDate, type DateRange } from "../calendarDate";
import type { WeighIn } from "../weighIn";
import { getProgressWindow } from "./progressWindow";
import { calculateMean } from "./statistics";

const SMOOTHING_FACTOR = 0.1;

/** Older history has a share of 0.9^400 in the trend, which is below double precision. */
export const TREND_WARM_UP_DAYS = 400;

export type WeightPoint = { epochDay: number; kg: number };

export type WeightTrend = {
  /** One point a day, from the first weigh-in on. */
  points: WeightPoint[];
  currentKg: number;
  /** Over the progress window; `null` with fewer than two weigh-ins by the window's end. */
  slopeKgPerDay: number | null;
};

export function toWeightPoint({ date, kg }: WeighIn): WeightPoint {
  return { epochDay: toEpochDay(date), kg };
}

export function selectPoints(points: WeightPoint[], dates: DateRange): WeightPoint[] {
  const [firstDay, lastDay] = [toEpochDay(dates.from), toEpochDay(dates.to)];
  return points.filter(({ epochDay }) => epochDay >= firstDay && epochDay <= lastDay);
}

/**
 * The exponential moving average of `weighIns` (oldest first) on each day up to `lastDate`. A day
 * without a weigh-in repeats the previous weight.
 */
export function calculateTrendPoints(weighIns: WeighIn[], lastDate: CalendarDate): WeightPoint[] {
  const [firstWeighIn] = weighIns;
  if (!firstWeighIn) return [];

  const kgByDay = new Map(weighIns.map(({ date, kg }) => [toEpochDay(date), kg]));
  const lastDay = toEpochDay(lastDate);
  const points: WeightPoint[] = [];
  let weightKg = firstWeighIn.kg;
  let trendKg = firstWeighIn.kg;
  for (let epochDay = toEpochDay(firstWeighIn.date); epochDay <= lastDay; epochDay += 1) {
    weightKg = kgByDay.get(epochDay) ?? weightKg;
    trendKg += SMOOTHING_FACTOR * (weightKg - trendKg);
    points.push({ epochDay, kg: trendKg });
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
  if (!currentPoint) return null;

  const window = getProgressWindow(today);
  const hasSlope = weighIns.filter(({ date }) => date <= window.to).length >= 2;
  return {
    points,
    currentKg: currentPoint.kg,
    slopeKgPerDay: hasSlope ? calculateSlope(selectPoints(points, window)) : null,
  };
}
