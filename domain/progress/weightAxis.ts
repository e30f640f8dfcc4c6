import { formatNumber } from "../numbers";
import { BODY_WEIGHT_UNITS, convertFromMetric, formatBodyWeight, type BodyUnit } from "../units";
import { chooseTickStep } from "./chartAxis";
import type { WeightSeries } from "./weightSeries";

const MIN_SPAN_KG = 1.5;
const PADDING_SHARE = 0.08;
const MAX_TICK_STEPS = 5;

/** The target stays off the axis when it would leave the data less of the height than this. */
const MIN_DATA_SHARE = 0.2;

export type WeightAxis = {
  minKg: number;
  maxKg: number;
  /** At round values of the user's unit. */
  ticks: { kg: number; label: string }[];
};

function calculateSpan(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

function listTicks(minKg: number, maxKg: number, bodyUnit: BodyUnit): WeightAxis["ticks"] {
  const unit = BODY_WEIGHT_UNITS[bodyUnit];
  const step = chooseTickStep(convertFromMetric(maxKg - minKg, unit), MAX_TICK_STEPS);
  const stepKg = step * unit.metricPerUnit;
  const firstMultiple = Math.ceil(minKg / stepKg);
  return Array.from({ length: Math.floor(maxKg / stepKg) - firstMultiple + 1 }, (_, index) => {
    const multiple = firstMultiple + index;
    const kg = multiple * stepKg;
    const label =
      bodyUnit === "st"
        ? formatBodyWeight(kg, bodyUnit).replace(" lb", "")
        : formatNumber(multiple * step, 1);
    return { kg, label };
  });
}

export function buildWeightAxis(series: WeightSeries, bodyUnit: BodyUnit): WeightAxis {
  const { weighIns, trend, lastTrendPoint, projectionEnd, targetKg } = series;
  const dataKg = [...weighIns, ...trend, projectionEnd ?? lastTrendPoint].map(({ kg }) => kg);
  const dataAndTargetKg = [...dataKg, targetKg];
  const dataSpanKg = calculateSpan(dataKg);
  const includesTarget =
    dataSpanKg === 0 || dataSpanKg >= calculateSpan(dataAndTargetKg) * MIN_DATA_SHARE;

  const shownKg = includesTarget ? dataAndTargetKg : dataKg;
  const spanKg = calculateSpan(shownKg);
  const paddingKg = Math.max(spanKg * PADDING_SHARE, (MIN_SPAN_KG - spanKg) / 2);
  const [minKg, maxKg] = [Math.min(...shownKg) - paddingKg, Math.max(...shownKg) + paddingKg];
  return { minKg, maxKg, ticks: listTicks(minKg, maxKg, bodyUnit) };
}
