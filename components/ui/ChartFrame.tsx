import { useState, type ReactNode } from "react";
import { View, type LayoutChangeEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

/** A touch that moves further is a drag: sideways over the chart, or a scroll of the screen. */
const DRAG_THRESHOLD = 8;

type ChartFrameProps = {
  /** What a screen reader says in place of the drawing. */
  summary: string;
  height: number;
  renderChart(width: number): ReactNode;
  /** A finger is at `x`, having just landed or moved sideways. */
  onTouch(x: number, width: number): void;
  onTap?(x: number, width: number): void;
};

/** Reserves a chart's height, draws it at the measured width, and reports touches on it. */
export function ChartFrame({ summary, height, renderChart, onTouch, onTap }: ChartFrameProps) {
  const [width, setWidth] = useState(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A covered screen can report a width of 0.
    if (layout.width > 0) setWidth(layout.width);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(({ x }) => onTouch(x, width))
    .onUpdate(({ x }) => onTouch(x, width));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => onTap?.(x, width));

  return (
    <View style={{ height }} onLayout={handleLayout}>
      {width > 0 && (
        <GestureDetector gesture={Gesture.Race(drag, tap)}>
          <View accessible role="img" aria-label={summary} className="flex-1">
            <View aria-hidden className="pointer-events-none">
              {renderChart(width)}
            </View>
          </View>
        </GestureDetector>
      )}
    </View>
  );
}
