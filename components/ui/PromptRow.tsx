import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type PromptRowProps = {
  icon: IconName;
  message: string;
  actionTitle: string;
  onPress(): unknown;
  /** Shown at the right, such as a button that dismisses the prompt. */
  children?: ReactNode;
};

/** A one-line question whose whole row is its action. */
export function PromptRow({ icon, message, actionTitle, onPress, children }: PromptRowProps) {
  return (
    <View className="flex-row items-center rounded-control bg-brand/10">
      <Touchable
        aria-label={`${message} ${actionTitle}`}
        onPress={onPress}
        className={`min-h-touch flex-1 flex-row items-center gap-2 py-1 pl-3 ${children ? "" : "pr-3"}`}
      >
        <Icon name={icon} />
        <AppText variant="small" className="flex-1">
          {message}
        </AppText>
        <AppText variant="smallStrong" color="brand">
          {actionTitle}
        </AppText>
      </Touchable>
      {children}
    </View>
  );
}
