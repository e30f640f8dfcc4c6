import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { create } from "zustand";

/** Android's `ViewConfiguration.getDoubleTapTimeout()`. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Absorbs touches on its parent for `DOUBLE_TAP_TIMEOUT_MS` after it mounts. Render it last in
 * content that a tap puts under the finger, so that a double tap cannot press that content.
 */
export function TouchBlocker() {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isBlocking) return null;
  return (
    <View
      testID="touch-blocker"
      collapsable={false}
      // A scroll view closes the keyboard on a tap that none of its children claims.
      onStartShouldSetResponder={() => true}
      className="absolute inset-0"
    />
  );
}

const useBlockCount = create(() => 0);

/** For an action that moves the screen's other controls, such as a chip that logs and disappears. */
export function blockScreenTouches(): void {
  useBlockCount.setState((blockCount) => blockCount + 1);
}

/** A `TouchBlocker` for a whole route. It starts on focus and on `blockScreenTouches`. */
export function ScreenTouchBlocker() {
  const blockCount = useBlockCount();
  return useIsFocused() && <TouchBlocker key={blockCount} />;
}
