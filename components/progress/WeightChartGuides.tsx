import { Line } from "react-native-svg";
import { colors } from "@/constants/theme";
import { formatCalendarDate, fromEpochDay } from "@/domain/calendarDate";
import type { WeightSeries } from "@/domain/progress/weightSeries";
import { formatBodyWeight, type BodyUnit } from "@/domain/units";
import { BASELINE_OFFSET, ChartLabel, LABEL_ROW_HEIGHT } from "./LineChartParts";
import { WEIGHT_CHART_HEIGHT, type WeightChartLayout } from "./weightChartLayout";

/** Nearer to the right edge than this, "Today" would overlap the projection's date. */
const TODAY_LABEL_CLEARANCE = 76;

const TARGET_LABEL_WIDTH = 84;

/** A date further from today than this is labelled with its year. */
const MAX_DAYS_WITHOUT_YEAR = 180;

type GuideProps = { series: WeightSeries; layout: WeightChartLayout };

function isTargetLabelCovered({ series, layout: { left, getX, getY } }: GuideProps): boolean {
  const targetY = getY(series.targetKg);
  return [...series.trend, ...series.weighIns].some(
    ({ epochDay, kg }) =>
      getX(epochDay) < left + TARGET_LABEL_WIDTH && Math.abs(getY(kg) - targetY) < LABEL_ROW_HEIGHT,
  );
}

/** A line at the target, or a label that points to it when it is off the axis. */
export function TargetGuide({ series, layout, bodyUnit }: GuideProps & { bodyUnit: BodyUnit }) {
  const { isTargetAbove, isTargetBelow, left, width, top, bottom, getY } = layout;
  const label = `Target ${formatBodyWeight(series.targetKg, bodyUnit)}`;
  if (isTargetAbove || isTargetBelow) {
    const rowBottom = isTargetAbove ? top : bottom + LABEL_ROW_HEIGHT;
    return (
      <ChartLabel x={width} y={rowBottom - BASELINE_OFFSET} textAnchor="end" fill={colors.positive}>
        {`${label} ${isTargetAbove ? "↑" : "↓"}`}
      </ChartLabel>
    );
  }

  const y = getY(series.targetKg);
  const rowBottom = y < LABEL_ROW_HEIGHT ? y + LABEL_ROW_HEIGHT : y;
  return (
    <>
      <Line x1={left} x2={width} y1={y} y2={y} stroke={colors.positive} strokeOpacity={0.55} />
      {!isTargetLabelCovered({ series, layout }) && (
        <ChartLabel x={left} y={rowBottom - BASELINE_OFFSET} fill={colors.positive}>
          {label}
        </ChartLabel>
      )}
    </>
  );
}

export function DateLabels({ series, layout: { left, width, getX } }: GuideProps) {
  const { firstDay, lastTrendPoint, projectionEnd } = series;
  const todayX = getX(lastTrendPoint.epochDay);
  const y = WEIGHT_CHART_HEIGHT - BASELINE_OFFSET;

  function formatDay(epochDay: number): string {
    const isFar = Math.abs(epochDay - lastTrendPoint.epochDay) > MAX_DAYS_WITHOUT_YEAR;
    return formatCalendarDate(fromEpochDay(epochDay), isFar ? "MMM yyyy" : "d MMM");
  }

  const endsAtTarget = projectionEnd && !projectionEnd.isClipped;
  return (
    <>
      <ChartLabel x={left} y={y}>
        {formatDay(firstDay)}
      </ChartLabel>
      {width - todayX >= TODAY_LABEL_CLEARANCE && (
        <ChartLabel x={todayX} y={y} textAnchor="middle">
          Today
        </ChartLabel>
      )}
      <ChartLabel
        x={width}
        y={y}
        textAnchor="end"
        fill={endsAtTarget ? colors.positive : colors.subtle}
      >
        {projectionEnd ? formatDay(projectionEnd.epochDay) : "Today"}
      </ChartLabel>
    </>
  );
}
