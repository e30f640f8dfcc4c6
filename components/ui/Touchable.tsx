import { Pressable, type GestureResponderEvent, type PressableProps } from "react-native";
import { playLightHaptic } from "@/services/haptics";
import { useTapFilter } from "./doubleTap";

export type TouchableProps = Omit<PressableProps, "onPress"> & {
  onPress(): unknown;
  /** For one-tap writes, which a double tap must not repeat. */
  ignoresDoubleTap?: boolean;
};

/** The base of every control: a button role, a pressed state and a light haptic. */
export function Touchable({
  onPress,
  ignoresDoubleTap,
  className = "",
  ...pressableProps
}: TouchableProps) {
  const acceptTap = useTapFilter(ignoresDoubleTap);

  function handlePress(event: GestureResponderEvent) {
    if (!acceptTap(event)) return;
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
