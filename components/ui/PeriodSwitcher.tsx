import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "./IconButton";

type PeriodSwitcherProps = {
  /** Names the arrows: "Previous day", "Next day". */
  periodName: string;
  /** Leave a handler out to disable its arrow. */
  onPrevious?(): void;
  onNext?(): void;
  children: ReactNode;
};

export function PeriodSwitcher({ periodName, onPrevious, onNext, children }: PeriodSwitcherProps) {
  return (
    <View className="-mx-2 flex-row items-center">
      <IconButton
        icon="chevron-left"
        label={`Previous ${periodName}`}
        isDisabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <View className="flex-1 items-center">{children}</View>
      <IconButton
        icon="chevron-right"
        label={`Next ${periodName}`}
        isDisabled={!onNext}
        onPress={() => onNext?.()}
      />
    </View>
  );
}
