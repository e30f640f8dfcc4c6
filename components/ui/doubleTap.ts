import { useId } from "react";

export const DOUBLE_TAP_INTERVAL_MS = 350;
const MAX_DISTANCE_POINTS = 16;

type TapEvent = {
  timeStamp: number;
  nativeEvent: {
    pageX: number;
    pageY: number;
    /** The click count, where the platform reports one. 1 rules out a double tap. */
    detail?: number;
  };
};

let previousTap = { timeMs: -Infinity, x: 0, y: 0, controlId: "" };

/**
 * Returns a function that records a tap on the calling control, and reports whether to act on it.
 * It rejects the second half of a double tap whose first half hit another control: that tap opened
 * or closed something, and this control only appeared under the finger. With `ignoresDoubleTap`,
 * it also rejects a double tap on this control.
 */
export function useTapFilter(ignoresDoubleTap = false): (event: TapEvent) => boolean {
  const controlId = useId();
  return function acceptTap({ timeStamp, nativeEvent }) {
    const tap = { timeMs: timeStamp, x: nativeEvent.pageX, y: nativeEvent.pageY, controlId };
    const isDoubleTap =
      nativeEvent.detail !== 1 &&
      tap.timeMs - previousTap.timeMs < DOUBLE_TAP_INTERVAL_MS &&
      Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) < MAX_DISTANCE_POINTS;
    const isSameControl = controlId === previousTap.controlId;
    previousTap = tap;
    return !isDoubleTap || (isSameControl && !ignoresDoubleTap);
  };
}

/** Makes the next tap count as deliberate, as it is after typing. */
export function resetDoubleTap(): void {
  previousTap = { ...previousTap, timeMs: -Infinity };
}
