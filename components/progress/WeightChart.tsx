import { memo } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import { colors } from "@/constants/theme";
import { clampToRange } from "@/domain/numbers";
import type { WeightSeries } from "@/domain/progress/weightSeries";
import { describeTrendPoint, describeWeightSeries } from "@/domain/progress/weightText";
import { isSegmentStart, type WeightPoint } from "@/domain/progress/weightTrend";
import type { BodyUnit } from "@/domain/units";
import { ChartRules, findNearestPoint, ReadableChart } from "./LineChartParts";
import { DateLabels, TargetGuide } from "./WeightChartGuides";
import { layOutWeightChart, WEIGHT_CHART_HEIGHT } from "./weightChartLayout";

const DOT_DIAMETERS = { min: 1.2, max: 6 };

/** Dots shrink as they multiply, so that together they cover about the same area. */
function getDotDiameter(dotCount: number): number {
  return clampToRange(32 / Math.sqrt(dotCount), DOT_DIAMETERS);
}

type WeightLinesProps = { series: WeightSeries; bodyUnit: BodyUnit; width: number };

const WeightLines = memo(function WeightLines({ series, bodyUnit, width }: WeightLinesProps) {
  const { weighIns, trend, lastTrendPoint, projectionEnd } = series;
  const layout = layOutWeightChart(series, bodyUnit, width);
  const { getX, getY } = layout;
  const getCenter = ({ epochDay, kg }: WeightPoint) => ({ cx: getX(epochDay), cy: getY(kg) });
  const formatPoint = ({ epochDay, kg }: WeightPoint) =>
    `${getX(epochDay).toFixed(2)} ${getY(kg).toFixed(2)}`;
  const trendPath = trend
    .map(
      (point, index) => `${isSegmentStart(point, index, trend) ? "M" : "L"}${formatPoint(point)}`,
    )
    .join("");

  return (
    <Svg width={width} height={WEIGHT_CHART_HEIGHT} fill="none">
      <ChartRules
        rules={layout.ticks.map(({ kg, label }) => ({ y: getY(kg), label }))}
        left={layout.left}
        width={width}
      />
      <TargetGuide series={series} layout={layout} bodyUnit={bodyUnit} />
      <DateLabels series={series} layout={layout} />
      {/* One path draws every dot, as the round caps of very short segments. */}
      <Path
        d={weighIns.map((point) => `M${formatPoint(point)}h0.01`).join("")}
        stroke={colors.decoration}
        strokeWidth={getDotDiameter(weighIns.length)}
        strokeLinecap="round"
      />
      <Path d={trendPath} stroke={colors.brand} strokeWidth={2} strokeLinejoin="round" />
      {projectionEnd && (
        <Path
          d={`M${formatPoint(lastTrendPoint)}L${formatPoint(projectionEnd)}`}
          stroke={colors.brand}
          strokeWidth={2}
          strokeDasharray={[4, 5]}
        />
      )}
      {projectionEnd && !projectionEnd.isClipped && (
        <Circle {...getCenter(projectionEnd)} r={4.5} fill={colors.positive} />
      )}
      <Circle {...getCenter(lastTrendPoint)} r={4} fill={colors.brand} />
    </Svg>
  );
});

export function WeightChart({ series, bodyUnit }: Omit<WeightLinesProps, "width">) {
  function findReading(touchX: number, width: number) {
    const { getX } = layOutWeightChart(series, bodyUnit, width);
    const point = findNearestPoint(series.trend, ({ epochDay }) => getX(epochDay), touchX);
    return { x: getX(point.epochDay), text: describeTrendPoint(point, series, bodyUnit) };
  }

  return (
    <ReadableChart
      summary={describeWeightSeries(series, bodyUnit)}
      height={WEIGHT_CHART_HEIGHT}
      findReading={findReading}
      renderChart={(width) => <WeightLines series={series} bodyUnit={bodyUnit} width={width} />}
    />
  );
}
