import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

/**
 * Closes a keyboard that is open on mount, and returns `true` until it has closed. A sheet learns of
 * the keyboard only from `keyboardDidShow`, which Android does not repeat when the focus moves.
 */
export function useKeyboardReset(): boolean {
  const [isClosing, setIsClosing] = useState(
    () => Platform.OS === "android" && KeyboardController.isVisible(),
  );
  useEffect(() => {
    if (isClosing) void KeyboardController.dismiss().then(() => setIsClosing(false));
  }, [isClosing]);
  return isClosing;
}
