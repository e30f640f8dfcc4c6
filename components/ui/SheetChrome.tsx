import type { BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { AppText } from "./AppText";
import { CONTINUOUS_CORNERS } from "./Card";
import { IconButton } from "./IconButton";

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return (
    <View
      className="pointer-events-none rounded-t-sheet bg-card"
      style={[style, CONTINUOUS_CORNERS]}
    />
  );
}

export function SheetHandle() {
  return <View className="mb-2 mt-2 h-[5px] w-9 self-center rounded-full bg-floating" />;
}

type SheetHeaderProps = {
  title: string;
  subtitle?: string;
  /** Replaces the close button. */
  action?: ReactNode;
};

export function SheetHeader({ title, subtitle, action }: SheetHeaderProps) {
  const closeScreen = useCloseScreen();
  return (
    <View className="flex-row items-start gap-2">
      <View className="min-h-touch flex-1 justify-center">
        <AppText role="heading" variant="heading" numberOfLines={3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="subtle" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View className="-mr-1.5">
        {action ?? <IconButton isRound icon="close" label="Close" onPress={closeScreen} />}
      </View>
    </View>
  );
}
