import { formatNumber } from "../numbers";
import { BODY_WEIGHT_UNITS, convertFromMetric, formatBodyWeight, type BodyUnit } from "../units";
import { listEnclosingTicks } from "./chartAxis";
import type { WeightSeries } from "./weightSeries";

const MIN_SPAN_KG = 1.5;
const MAX_TICK_STEPS = 5;

/** The target stays off the axis when it would leave the data less of the height than this. */
const MIN_DATA_SHARE = 0.4;

type WeightAxis = {
  minKg: number;
  maxKg: number;
  /** At round values of the user's unit. */
  ticks: { kg: number; label: string }[];
};

function calculateSpan(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

function listTicks(weightsKg: number[], bodyUnit: BodyUnit): WeightAxis["ticks"] {
  const unit = BODY_WEIGHT_UNITS[bodyUnit];
  const weights = weightsKg.map((kg) => convertFromMetric(kg, unit));
  const options = { minSpan: convertFromMetric(MIN_SPAN_KG, unit), maxStepCount: MAX_TICK_STEPS };
  return listEnclosingTicks(weights, options).map((weight) => {
    const kg = weight * unit.metricPerUnit;
    const label =
      bodyUnit === "st"
        ? formatBodyWeight(kg, bodyUnit).replace(" lb", "")
        : formatNumber(weight, 1);
    return { kg, label };
  });
}

export function buildWeightAxis(series: WeightSeries, bodyUnit: BodyUnit): WeightAxis {
  const { weighIns, trend, lastTrendPoint, projectionEnd, targetKg } = series;
  const dataKg = [...weighIns, ...trend, projectionEnd ?? lastTrendPoint].map(({ kg }) => kg);
  const dataAndTargetKg = [...dataKg, targetKg];
  const dataSpanKg = calculateSpan(dataKg);
  const includesTarget =
    weighIns.length === 1 || dataSpanKg >= calculateSpan(dataAndTargetKg) * MIN_DATA_SHARE;

  const ticks = listTicks(includesTarget ? dataAndTargetKg : dataKg, bodyUnit);
  const ticksKg = ticks.map(({ kg }) => kg);
  return { minKg: Math.min(...ticksKg), maxKg: Math.max(...ticksKg), ticks };
}
