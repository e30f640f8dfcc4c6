import type { ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { AppText } from "./AppText";
import { Overlays } from "./Overlays";

type TabScreenProps = {
  title: string;
  /** Shown to the right of the title. */
  actions?: ReactNode;
  /** A scroll view or a list. */
  children: ReactNode;
};

export function TabScreen({ title, actions, children }: TabScreenProps) {
  return (
    <SafeAreaView edges={["top"]} className="flex-1 bg-screen">
      <View className="min-h-[60px] flex-row items-center gap-1 px-4 pb-1 pt-3">
        <AppText role="heading" variant="screenTitle" className="flex-1">
          {title}
        </AppText>
        {actions}
      </View>
      <View className="flex-1">{children}</View>
      <Overlays />
    </SafeAreaView>
  );
}
