import type { ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { AppText } from "./AppText";
import { ConfirmationDialog } from "./ConfirmationDialog";
import { IconButton } from "./IconButton";
import { BottomToasts } from "./ToastList";

type TabScreenProps = {
  title: string;
  /** Shown to the right of the title. */
  actions?: ReactNode;
  /** Shows a back button, for a screen pushed inside a tab. */
  onBack?(): void;
  /** A scroll view or a list. */
  children: ReactNode;
};

export function TabScreen({ title, actions, onBack, children }: TabScreenProps) {
  return (
    <SafeAreaView edges={["top"]} className="flex-1 bg-screen">
      <View className="min-h-[60px] flex-row items-center gap-1 px-4 pb-1 pt-3">
        {onBack && (
          <IconButton
            isRound
            icon="chevron-left"
            label="Back"
            className="-ml-1.5"
            onPress={onBack}
          />
        )}
        <AppText role="heading" variant="screenTitle" className="flex-1">
          {title}
        </AppText>
        {actions}
      </View>
      <View className="flex-1">{children}</View>
      <BottomToasts />
      <ConfirmationDialog />
    </SafeAreaView>
  );
}
