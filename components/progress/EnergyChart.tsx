import { Fragment, memo } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import { colors, type ColorName } from "@/constants/theme";
import {
  countDaysBetween,
  formatCalendarDate,
  toEpochDay,
  type CalendarDate,
} from "@/domain/calendarDate";
import { formatNumber } from "@/domain/numbers";
import { formatKcal } from "@/domain/nutrients";
import { listEnclosingTicks } from "@/domain/progress/chartAxis";
import type { DatedEstimate } from "@/domain/progress/expenditureHistory";
import { describeEstimates } from "@/domain/progress/expenditureText";
import { DAYS_PER_WEEK } from "@/domain/week";
import { useDiary } from "@/hooks/contexts";
import {
  BASELINE_OFFSET,
  ChartLabel,
  ChartRules,
  EDGE_INSET,
  findNearestPoint,
  LABEL_ROW_HEIGHT,
  ReadableChart,
} from "./LineChartParts";

const CHART_HEIGHT = 120;
const PLOT_LEFT = 40;
const PLOT_BOTTOM = CHART_HEIGHT - LABEL_ROW_HEIGHT - EDGE_INSET;
const AXIS_OPTIONS = { minSpan: 200, maxStepCount: 3 };

const LINES = [
  { key: "intakeKcal", color: colors.calories },
  { key: "tdeeKcal", color: colors.brand },
] as const;

function layOutEnergyChart(estimates: DatedEstimate[], width: number) {
  const ticks = listEnclosingTicks(
    estimates.flatMap(({ tdeeKcal, intakeKcal }) => [tdeeKcal, intakeKcal]),
    AXIS_OPTIONS,
  );
  const [minKcal, maxKcal] = [Math.min(...ticks), Math.max(...ticks)];
  const epochDays = estimates.map(({ date }) => toEpochDay(date));
  const [firstDay, lastDay] = [Math.min(...epochDays), Math.max(...epochDays)];
  const plotWidth = width - EDGE_INSET - PLOT_LEFT;
  return {
    ticks,
    getX: ({ date }: DatedEstimate) =>
      PLOT_LEFT + (plotWidth * (toEpochDay(date) - firstDay)) / (lastDay - firstDay),
    getY: (kcal: number) =>
      EDGE_INSET + ((PLOT_BOTTOM - EDGE_INSET) * (maxKcal - kcal)) / (maxKcal - minKcal),
  };
}

/** Splits `estimates` at each week without one, so that no line is drawn across it. */
function splitAtGaps(estimates: DatedEstimate[]): DatedEstimate[][] {
  const segments: DatedEstimate[][] = [];
  for (const [index, estimate] of estimates.entries()) {
    const previous = estimates[index - 1];
    if (!previous || countDaysBetween(previous.date, estimate.date) > DAYS_PER_WEEK)
      segments.push([]);
    segments.at(-1)?.push(estimate);
  }
  return segments;
}

function formatDate(date: CalendarDate, today: CalendarDate): string {
  return date === today ? "Today" : formatCalendarDate(date, "d MMM");
}

type EnergyChartProps = {
  /** At least two. */
  estimates: DatedEstimate[];
  /** Tints the gap between the lines. */
  areaColor: ColorName;
};

type EnergyLinesProps = EnergyChartProps & { width: number; today: CalendarDate };

const EnergyLines = memo(function EnergyLines(props: EnergyLinesProps) {
  const { estimates, areaColor, width, today } = props;
  const { ticks, getX, getY } = layOutEnergyChart(estimates, width);
  const dateLabels = estimates.map(({ date }) => formatDate(date, today));
  const labelY = CHART_HEIGHT - BASELINE_OFFSET;

  function formatPoints(segment: DatedEstimate[], key: (typeof LINES)[number]["key"]): string {
    return segment.map((estimate) => `${getX(estimate)} ${getY(estimate[key])}`).join("L");
  }

  function renderSegment(segment: DatedEstimate[]) {
    const last = segment.at(-1);
    if (!last) return null;
    const areaPath = `M${formatPoints(segment, "tdeeKcal")}L${formatPoints([...segment].reverse(), "intakeKcal")}Z`;
    return (
      <Fragment key={last.date}>
        <Path d={areaPath} fill={colors[areaColor]} fillOpacity={0.1} />
        {LINES.map(({ key, color }) => (
          <Fragment key={key}>
            <Path
              d={`M${formatPoints(segment, key)}`}
              stroke={color}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            <Circle cx={getX(last)} cy={getY(last[key])} r={4} fill={color} />
          </Fragment>
        ))}
      </Fragment>
    );
  }

  return (
    <Svg width={width} height={CHART_HEIGHT} fill="none">
      <ChartRules
        rules={ticks.map((kcal) => ({ y: getY(kcal), label: formatNumber(kcal) }))}
        left={PLOT_LEFT}
        width={width}
      />
      <ChartLabel x={PLOT_LEFT} y={labelY}>
        {dateLabels[0]}
      </ChartLabel>
      <ChartLabel x={width} y={labelY} textAnchor="end">
        {dateLabels.at(-1)}
      </ChartLabel>
      {splitAtGaps(estimates).map(renderSegment)}
    </Svg>
  );
});

/** Expenditure and intake, week by week. */
export function EnergyChart({ estimates, areaColor }: EnergyChartProps) {
  const { today } = useDiary();

  function findReading(touchX: number, width: number) {
    const { getX } = layOutEnergyChart(estimates, width);
    const estimate = findNearestPoint(estimates, getX, touchX);
    const { date, tdeeKcal, intakeKcal } = estimate;
    const text = `${formatDate(date, today)}: burn ${formatNumber(tdeeKcal)}, eat ${formatKcal(intakeKcal)}`;
    return { x: getX(estimate), text };
  }

  return (
    <ReadableChart
      summary={describeEstimates(estimates)}
      height={CHART_HEIGHT}
      findReading={findReading}
      renderChart={(width) => (
        <EnergyLines estimates={estimates} areaColor={areaColor} width={width} today={today} />
      )}
    />
  );
}
