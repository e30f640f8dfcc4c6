import { memo } from "react";
import { View } from "react-native";
import { BarChart, type barDataItem } from "react-native-gifted-charts";
import Svg, { Path } from "react-native-svg";
import { colors, fontFamilies, textSizes } from "@/constants/theme";
import { formatNumber } from "@/domain/numbers";
import { chooseTickStep } from "@/domain/progress/chartAxis";
import type { BarMetric, ReportBar } from "@/domain/reports/reportBars";
import { AppText } from "../ui/AppText";

export const BAR_CHART_HEIGHT = 152;

const PLOT_HEIGHT = 118;
const TOP_INSET = 10;
const Y_AXIS_WIDTH = 36;
const BAR_SHARE_OF_SLOT = 0.74;
const MAX_BAR_RADIUS = 7;
const MIN_BAR_HEIGHT = 3;
const MAX_RULE_COUNT = 5;

const AXIS_TEXT_STYLE = {
  color: colors.subtle,
  fontFamily: fontFamilies.regular,
  fontSize: textSizes.tiny[0],
};

type BarLabelProps = { text: string | null };

/** Centred on its bar, and wider than a thin one. */
function BarLabel({ text }: BarLabelProps) {
  if (text === null) return null;
  return (
    <AppText
      variant="tiny"
      color="subtle"
      allowFontScaling={false}
      className="w-12 self-center pb-0.5 text-center"
    >
      {text}
    </AppText>
  );
}

function getBarColor({ value, isGoalMet }: ReportBar, metric: BarMetric): string {
  if (value === null) return colors.raised;
  if (metric === "kcal") return colors.decoration;
  return isGoalMet ? colors.positive : colors.brand;
}

function toBarItem(bar: ReportBar, metric: BarMetric): barDataItem {
  return {
    value: bar.value ?? 0,
    frontColor: getBarColor(bar, metric),
    labelComponent: () => <BarLabel text={bar.axisLabel} />,
  };
}

/** The bars' sizes and positions, in points. */
export function layOutBars(barCount: number, width: number) {
  const slotWidth = (width - Y_AXIS_WIDTH) / barCount;
  const barWidth = slotWidth * BAR_SHARE_OF_SLOT;
  // The first bar starts at the axis, and each bar is centred in its slot.
  const firstSlotLeft = Y_AXIS_WIDTH - (slotWidth - barWidth) / 2;
  return {
    slotWidth,
    barWidth,
    getSlotLeft: (index: number) => firstSlotLeft + index * slotWidth,
    getIndexAt: (x: number) => Math.floor((x - firstSlotLeft) / slotWidth),
  };
}

type BarHighlightProps = { index: number; barCount: number; width: number };

/** Marks one bar from behind, so that moving the selection does not redraw the chart. */
export function BarHighlight({ index, barCount, width }: BarHighlightProps) {
  const { slotWidth, getSlotLeft } = layOutBars(barCount, width);
  return (
    <View
      className="absolute rounded-md bg-floating"
      style={{ left: getSlotLeft(index), width: slotWidth, height: TOP_INSET + PLOT_HEIGHT }}
    />
  );
}

type ReportBarChartProps = { bars: ReportBar[]; metric: BarMetric; width: number };

export const ReportBarChart = memo(function ReportBarChart(props: ReportBarChartProps) {
  const { bars, metric, width } = props;
  const { slotWidth, barWidth, getSlotLeft } = layOutBars(bars.length, width);
  const maxValue = Math.max(...bars.flatMap(({ value, goal }) => [value ?? 0, goal]));
  const step = chooseTickStep(maxValue, MAX_RULE_COUNT);
  const ruleCount = Math.ceil(maxValue / step);
  const goalSteps = bars.map(({ goal }, index) => {
    const y = TOP_INSET + PLOT_HEIGHT * (1 - goal / (ruleCount * step));
    return `${getSlotLeft(index)} ${y}h${slotWidth}`;
  });

  return (
    <>
      <BarChart
        data={bars.map((bar) => toBarItem(bar, metric))}
        width={width - Y_AXIS_WIDTH}
        height={PLOT_HEIGHT}
        yAxisExtraHeight={TOP_INSET}
        maxValue={ruleCount * step}
        noOfSections={ruleCount}
        barWidth={barWidth}
        barBorderRadius={Math.min(barWidth / 3, MAX_BAR_RADIUS)}
        minHeight={MIN_BAR_HEIGHT}
        spacing={slotWidth - barWidth}
        initialSpacing={0}
        endSpacing={0}
        rulesType="solid"
        rulesColor={colors.raised}
        formatYLabel={(label) => formatNumber(Number(label))}
        yAxisLabelWidth={Y_AXIS_WIDTH}
        yAxisTextStyle={AXIS_TEXT_STYLE}
        yAxisThickness={0}
        xAxisThickness={0}
        disablePress
        disableScroll
      />
      <View className="absolute">
        <Svg width={width} height={BAR_CHART_HEIGHT} fill="none">
          <Path d={`M${goalSteps.join("L")}`} stroke={colors.foreground} strokeDasharray={[4, 4]} />
        </Svg>
      </View>
    </>
  );
});
