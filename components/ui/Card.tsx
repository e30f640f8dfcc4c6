import type { ReactNode } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

/** Tailwind has no class for `borderCurve`. */
export const CONTINUOUS_CORNERS: ViewStyle = { borderCurve: "continuous" };

export function Card({ className = "", ...viewProps }: Omit<ViewProps, "style">) {
  return (
    <View
      className={`gap-3 rounded-card bg-card p-4 ${className}`}
      style={CONTINUOUS_CORNERS}
      {...viewProps}
    />
  );
}

type CardHeaderProps = { icon: IconName; title: string; children?: ReactNode };

/** An amber icon and a title; `children` sit at the right. */
export function CardHeader({ icon, title, children }: CardHeaderProps) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} />
      <AppText role="heading" variant="cardTitle" className="flex-1">
        {title}
      </AppText>
      {children}
    </View>
  );
}
