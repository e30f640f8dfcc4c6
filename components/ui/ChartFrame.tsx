import { useState, type ReactNode } from "react";
import { View, type LayoutChangeEvent } from "react-native";

type ChartFrameProps = {
  /** What a screen reader says in place of the drawing. */
  summary: string;
  height: number;
  renderChart(width: number): ReactNode;
};

/** Reserves a chart's height, and draws it at the measured width. */
export function ChartFrame({ summary, height, renderChart }: ChartFrameProps) {
  const [width, setWidth] = useState<number | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A covered screen can report a width of 0.
    if (layout.width > 0) setWidth(layout.width);
  }

  return (
    <View style={{ height }} onLayout={handleLayout}>
      {width !== null && (
        <View accessible role="img" aria-label={summary} className="flex-1">
          <View aria-hidden className="pointer-events-none">
            {renderChart(width)}
          </View>
        </View>
      )}
    </View>
  );
}
