import type { BottomTabBarButtonProps } from "expo-router/js-tabs";
import { PlatformPressable } from "expo-router/react-navigation";
import { useTapFilter } from "../ui/doubleTap";

/** The tab bar lies under each sheet's main button, so it must not take half of a double tap. */
export function TabBarButton({ onPress, ...pressableProps }: BottomTabBarButtonProps) {
  const acceptTap = useTapFilter();
  return (
    <PlatformPressable
      {...pressableProps}
      onPress={(event) => acceptTap(event) && onPress?.(event)}
    />
  );
}
