import { memo } from "react";
import { BarChart, type barDataItem } from "react-native-gifted-charts";
import { colors, fontFamilies, textSizes } from "@/constants/theme";
import { formatNumber } from "@/domain/numbers";
import { chooseTickStep } from "@/domain/progress/chartAxis";
import type { ProteinBar } from "@/domain/reports/proteinBars";
import { AppText } from "../ui/AppText";

export const BAR_CHART_HEIGHT = 152;

const PLOT_HEIGHT = 108;
const VALUE_LABEL_HEIGHT = 20;
const Y_AXIS_WIDTH = 32;
const BAR_SHARE_OF_SLOT = 0.74;
const MAX_BAR_RADIUS = 7;
const MIN_BAR_HEIGHT = 3;
const MIN_SCALE_G = 100;
const MAX_RULE_COUNT = 5;

/** More bars than this leave no room for a value on each, and get an axis instead. */
const MAX_LABELED_BARS = 7;

const AXIS_TEXT_STYLE = {
  color: colors.subtle,
  fontFamily: fontFamilies.regular,
  fontSize: textSizes.tiny[0],
};

type BarLabelProps = { text: string | null; isSmall: boolean };

/** Centred on its bar, and wider than a thin one. */
function BarLabel({ text, isSmall }: BarLabelProps) {
  if (text === null) return null;
  return (
    <AppText
      variant={isSmall ? "tiny" : "small"}
      color="subtle"
      allowFontScaling={false}
      className="w-12 self-center pb-0.5 text-center"
    >
      {text}
    </AppText>
  );
}

function getBarColor({ progress }: ProteinBar): string {
  if (!progress) return colors.raised;
  return progress.isGoalMet ? colors.positive : colors.brand;
}

function toBarItem(bar: ProteinBar, hasAxis: boolean): barDataItem {
  const valueText = bar.progress && !hasAxis ? formatNumber(bar.progress.loggedG) : null;
  return {
    value: bar.progress?.loggedG ?? 0,
    frontColor: getBarColor(bar),
    labelComponent: () => <BarLabel text={bar.axisLabel} isSmall={hasAxis} />,
    topLabelComponent: () => <BarLabel text={valueText} isSmall={hasAxis} />,
  };
}

type ProteinBarChartProps = { bars: ProteinBar[]; width: number };

export const ProteinBarChart = memo(function ProteinBarChart({
  bars,
  width,
}: ProteinBarChartProps) {
  const hasAxis = bars.length > MAX_LABELED_BARS;
  const axisWidth = hasAxis ? Y_AXIS_WIDTH : 0;
  // The last bar has no gap after it. With an axis, half a slot is left for its label instead.
  const slotCount = bars.length - 1 + BAR_SHARE_OF_SLOT + (hasAxis ? 0.5 : 0);
  const slotWidth = (width - axisWidth) / slotCount;
  const barWidth = slotWidth * BAR_SHARE_OF_SLOT;

  const scaleG = Math.max(MIN_SCALE_G, ...bars.map(({ progress }) => progress?.loggedG ?? 0));
  const stepG = chooseTickStep(scaleG, MAX_RULE_COUNT);
  const ruleCount = Math.ceil(scaleG / stepG);

  return (
    <BarChart
      data={bars.map((bar) => toBarItem(bar, hasAxis))}
      width={width - axisWidth}
      height={PLOT_HEIGHT}
      yAxisExtraHeight={VALUE_LABEL_HEIGHT}
      maxValue={hasAxis ? ruleCount * stepG : scaleG}
      noOfSections={ruleCount}
      barWidth={barWidth}
      barBorderRadius={Math.min(barWidth / 3, MAX_BAR_RADIUS)}
      minHeight={MIN_BAR_HEIGHT}
      spacing={slotWidth - barWidth}
      initialSpacing={0}
      endSpacing={0}
      hideRules={!hasAxis}
      rulesType="solid"
      rulesColor={colors.raised}
      hideYAxisText={!hasAxis}
      yAxisLabelWidth={axisWidth}
      yAxisTextStyle={AXIS_TEXT_STYLE}
      yAxisThickness={0}
      xAxisThickness={0}
      disablePress
      disableScroll
    />
  );
});
