import { useRef } from "react";
import { Pressable, type PressableProps } from "react-native";
import { playLightHaptic } from "@/services/haptics";
import { DOUBLE_TAP_TIMEOUT_MS } from "./TouchBlocker";

type TouchableProps = Omit<PressableProps, "onPress"> & {
  onPress(): unknown;
  /** For one-tap writes, which a double tap must not repeat. Other controls are not affected. */
  ignoresDoubleTap?: boolean;
};

/** The base of every control: a button role, a pressed state and a light haptic. */
export function Touchable({
  onPress,
  ignoresDoubleTap,
  className = "",
  ...pressableProps
}: TouchableProps) {
  const isThrottled = useRef(false);

  function handlePress() {
    if (isThrottled.current) return;
    if (ignoresDoubleTap) {
      isThrottled.current = true;
      setTimeout(() => (isThrottled.current = false), DOUBLE_TAP_TIMEOUT_MS);
    }
    playLightHaptic();
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      className={`active:opacity-60 ${pressableProps.disabled ? "opacity-40" : ""} ${className}`}
      {...pressableProps}
    />
  );
}
