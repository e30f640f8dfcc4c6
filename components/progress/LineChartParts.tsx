import { Fragment, useState, type ReactNode } from "react";
import { View } from "react-native";
import { Line, Text, type TextProps } from "react-native-svg";
import { colors, fontFamilies, textSizes } from "@/constants/theme";
import { AppText } from "../ui/AppText";
import { ChartFrame } from "../ui/ChartFrame";

/** From a label's centre to its baseline, and from its baseline to the end of its row. */
export const BASELINE_OFFSET = 4;

export const LABEL_ROW_HEIGHT = 18;

/** Keeps a marker or a tick label on the plot's edge inside the drawing. */
export const EDGE_INSET = 6;

/** Axis text inside an SVG chart. `y` is its baseline. */
export function ChartLabel(props: TextProps) {
  return (
    <Text
      fill={colors.subtle}
      fontFamily={fontFamilies.regular}
      fontSize={textSizes.tiny[0]}
      {...props}
    />
  );
}

type ChartRulesProps = { rules: { y: number; label: string }[]; left: number; width: number };

export function ChartRules({ rules, left, width }: ChartRulesProps) {
  return rules.map(({ y, label }) => (
    <Fragment key={label}>
      <Line x1={left} x2={width} y1={y} y2={y} stroke={colors.raised} />
      <ChartLabel x={0} y={y + BASELINE_OFFSET}>
        {label}
      </ChartLabel>
    </Fragment>
  ));
}

type ReadableChartProps = {
  summary: string;
  height: number;
  renderChart(width: number): ReactNode;
  /** The position, date and value of the data point nearest to `touchX`. */
  findReading(touchX: number, width: number): { x: number; text: string };
};

/** A line chart that marks the touched point, and states its date and value in a line above. */
export function ReadableChart({ summary, height, renderChart, findReading }: ReadableChartProps) {
  const [touch, setTouch] = useState<{ x: number; width: number }>();
  const reading = touch && findReading(touch.x, touch.width);
  return (
    <View className="-mt-2 gap-1">
      <AppText variant="small" isNumeric aria-live="polite" className="min-h-[18px] text-center">
        {reading?.text}
      </AppText>
      <ChartFrame
        summary={summary}
        height={height}
        onTouch={(x, width) => setTouch({ x, width })}
        renderChart={(width) => (
          <>
            {reading && (
              <View
                className="absolute w-px bg-subtle"
                style={{ left: reading.x, height: height - LABEL_ROW_HEIGHT }}
              />
            )}
            {renderChart(width)}
          </>
        )}
      />
    </View>
  );
}

/** The one of `points`, which must not be empty, that is drawn nearest to `x`. */
export function findNearestPoint<Point>(
  points: Point[],
  getX: (point: Point) => number,
  x: number,
): Point {
  const getDistance = (point: Point) => Math.abs(getX(point) - x);
  return points.reduce((nearest, point) =>
    getDistance(point) < getDistance(nearest) ? point : nearest,
  );
}
