import { buildWeightAxis } from "@/domain/progress/weightAxis";
import type { WeightSeries } from "@/domain/progress/weightSeries";
import type { BodyUnit } from "@/domain/units";
import { EDGE_INSET, LABEL_ROW_HEIGHT } from "./LineChartParts";

export const WEIGHT_CHART_HEIGHT = 160;

const TICK_LABEL_WIDTHS: Record<BodyUnit, number> = { kg: 34, lb: 34, st: 54 };

export type WeightChartLayout = ReturnType<typeof layOutWeightChart>;

/** The plot's bounds and scales, in points. A target off the axis gets a row on its side. */
export function layOutWeightChart(series: WeightSeries, bodyUnit: BodyUnit, width: number) {
  const axis = buildWeightAxis(series, bodyUnit);
  const isTargetAbove = series.targetKg > axis.maxKg;
  const isTargetBelow = series.targetKg < axis.minKg;
  const [left, right] = [TICK_LABEL_WIDTHS[bodyUnit], width - EDGE_INSET];
  const top = isTargetAbove ? LABEL_ROW_HEIGHT : EDGE_INSET;
  const bottom =
    WEIGHT_CHART_HEIGHT - LABEL_ROW_HEIGHT - (isTargetBelow ? LABEL_ROW_HEIGHT : EDGE_INSET);
  const dayCount = (series.projectionEnd ?? series.lastTrendPoint).epochDay - series.firstDay;

  return {
    ticks: axis.ticks,
    isTargetAbove,
    isTargetBelow,
    width,
    left,
    top,
    bottom,
    getX: (epochDay: number) => left + ((right - left) * (epochDay - series.firstDay)) / dayCount,
    getY: (kg: number) => top + ((bottom - top) * (axis.maxKg - kg)) / (axis.maxKg - axis.minKg),
  };
}
