import {
  formatRelativeDay,
  formatWithOptionalYear,
  fromEpochDay,
  type CalendarDate,
} from "../calendarDate";
import { formatNumber, formatSignedNumber } from "../numbers";
import { formatCount } from "../text";
import { BODY_WEIGHT_UNITS, convertFromMetric, formatBodyWeight, type BodyUnit } from "../units";
import type { WeighIn } from "../weighIn";
import { DAYS_PER_WEEK } from "../week";
import type { Projection } from "./projection";
import type { WeightSeries } from "./weightSeries";
import type { WeightPoint } from "./weightTrend";

const PROJECTION_LABELS = {
  reached: "Target reached",
  stale: "Weigh in to get a target date",
  needsData: "Keep weighing in to get a target date",
  notOnTrack: "Not on track for target",
};

/** "+0.4 kg" or "−0.9 lb". */
export function formatWeightChange(kg: number, bodyUnit: BodyUnit, decimalPlaces = 1): string {
  const unit = BODY_WEIGHT_UNITS[bodyUnit];
  return `${formatSignedNumber(convertFromMetric(kg, unit), decimalPlaces)} ${unit.label}`;
}

export function formatWeeklyRate(slopeKgPerDay: number, bodyUnit: BodyUnit): string {
  return `${formatWeightChange(slopeKgPerDay * DAYS_PER_WEEK, bodyUnit, 2)} a week`;
}

/** "0.45 kg" or "1 lb", without a sign. */
export function formatWeightDifference(kg: number, bodyUnit: BodyUnit): string {
  const unit = BODY_WEIGHT_UNITS[bodyUnit];
  return `${formatNumber(convertFromMetric(Math.abs(kg), unit), 2)} ${unit.label}`;
}

export function formatWeeklyDifference(kgPerDay: number, bodyUnit: BodyUnit): string {
  return formatWeightDifference(kgPerDay * DAYS_PER_WEEK, bodyUnit);
}

/** "Mon 4 Jan: 84.1 kg, trend 84.5 kg", for one of the series' trend points. */
export function describeTrendPoint(
  { epochDay, kg }: WeightPoint,
  { weighIns, lastTrendPoint }: WeightSeries,
  bodyUnit: BodyUnit,
): string {
  const dateText = formatRelativeDay(fromEpochDay(epochDay), fromEpochDay(lastTrendPoint.epochDay));
  const weighIn = weighIns.find((point) => point.epochDay === epochDay);
  const weighInText = weighIn ? `${formatBodyWeight(weighIn.kg, bodyUnit)}, ` : "";
  return `${dateText}: ${weighInText}trend ${formatBodyWeight(kg, bodyUnit)}`;
}

export function describeLatestWeighIn(
  { date, kg }: WeighIn,
  bodyUnit: BodyUnit,
  today: CalendarDate,
): string {
  return `Latest: ${formatBodyWeight(kg, bodyUnit)} · ${formatRelativeDay(date, today)}`;
}

export function describeProjection(
  projection: Projection,
  { targetWeightKg, bodyUnit }: { targetWeightKg: number; bodyUnit: BodyUnit },
  today: CalendarDate,
): string {
  if (projection.status !== "onTrack") return PROJECTION_LABELS[projection.status];
  const dateText = formatWithOptionalYear(projection.date, "d MMMM", today);
  return `${formatBodyWeight(targetWeightKg, bodyUnit)} by ${dateText}`;
}

/** What a screen reader says in place of the chart. */
export function describeWeightSeries(series: WeightSeries, bodyUnit: BodyUnit): string {
  const { weighIns, firstTrendPoint, lastTrendPoint, targetKg } = series;
  const startText = formatWithOptionalYear(
    fromEpochDay(firstTrendPoint.epochDay),
    "d MMMM",
    fromEpochDay(lastTrendPoint.epochDay),
  );
  const countText = formatCount(weighIns.length, "weigh-in");
  const [from, to, target] = [firstTrendPoint.kg, lastTrendPoint.kg, targetKg].map((kg) =>
    formatBodyWeight(kg, bodyUnit),
  );
  return `Weight chart: ${countText} since ${startText}. Trend from ${from} to ${to}. Target ${target}.`;
}
