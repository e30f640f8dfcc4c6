import type { GestureResponderEvent } from "react-native";

const MAX_INTERVAL_MS = 350;
const MAX_DISTANCE_POINTS = 16;

let previousTap = { timeMs: -Infinity, x: 0, y: 0 };

/** Records the tap, and reports whether it repeats the previous one in time and position. */
export function isDoubleTap({ nativeEvent }: GestureResponderEvent): boolean {
  const tap = { timeMs: performance.now(), x: nativeEvent.pageX, y: nativeEvent.pageY };
  const isRepeat =
    tap.timeMs - previousTap.timeMs < MAX_INTERVAL_MS &&
    Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) < MAX_DISTANCE_POINTS;
  previousTap = tap;
  return isRepeat;
}

/** Typing between two taps makes the second one deliberate. */
export function resetDoubleTap(): void {
  previousTap = { ...previousTap, timeMs: -Infinity };
}
