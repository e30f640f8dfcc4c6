import type { DateRange } from "../calendarDate";
import type { WeighIn } from "../weighIn";
import type { Projection } from "./projection";
import { selectPoints, toWeightPoint, type WeightPoint, type WeightTrend } from "./weightTrend";

const MIN_HISTORY_DAYS = 7;

/** The longest projection line, as a share of the history drawn before it. */
const MAX_PROJECTION_SHARE = 0.75;

/** What the weight chart draws, in days and kilograms. */
export type WeightSeries = {
  /** The start of the time axis. */
  firstDay: number;
  weighIns: WeightPoint[];
  trend: WeightPoint[];
  firstTrendPoint: WeightPoint;
  lastTrendPoint: WeightPoint;
  targetKg: number;
  /** Where the projection line ends: at the target, or before it when the date is far. */
  projectionEnd: (WeightPoint & { isClipped: boolean }) | null;
};

type WeightSeriesInputs = {
  weighIns: WeighIn[];
  trend: WeightTrend;
  /** Ends on the last day of `trend`. */
  dates: DateRange;
  targetKg: number;
  projection: Projection | null;
};

function findProjectionEnd(
  start: WeightPoint,
  historyDays: number,
  { projection, targetKg }: WeightSeriesInputs,
): WeightSeries["projectionEnd"] {
  if (projection?.status !== "onTrack") return null;
  const dayCount = Math.min(projection.dayCount, Math.floor(historyDays * MAX_PROJECTION_SHARE));
  return {
    epochDay: start.epochDay + dayCount,
    kg: start.kg + ((targetKg - start.kg) * dayCount) / projection.dayCount,
    isClipped: dayCount < projection.dayCount,
  };
}

export function buildWeightSeries(inputs: WeightSeriesInputs): WeightSeries {
  const { dates, targetKg } = inputs;
  const trend = selectPoints(inputs.trend.points, dates);
  const [firstTrendPoint, lastTrendPoint] = [trend[0], trend.at(-1)];
  if (!firstTrendPoint || !lastTrendPoint) {
    throw new Error(`trend has no point within dates ${dates.from} to ${dates.to}`);
  }

  const historyDays = Math.max(
    lastTrendPoint.epochDay - firstTrendPoint.epochDay,
    MIN_HISTORY_DAYS,
  );
  return {
    firstDay: lastTrendPoint.epochDay - historyDays,
    weighIns: selectPoints(inputs.weighIns.map(toWeightPoint), dates),
    trend,
    firstTrendPoint,
    lastTrendPoint,
    targetKg,
    projectionEnd: findProjectionEnd(lastTrendPoint, historyDays, inputs),
  };
}
