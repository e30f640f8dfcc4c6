import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { HAS_NATIVE_HEADER } from "./nativeHeader";
import { BottomToasts } from "./ToastList";

/** The props of a `FlashList` that is the content of a `TabScreen`. */
export const TAB_LIST_PROPS = {
  // The bottom padding lets the last row scroll clear of a toast.
  contentContainerStyle: { paddingHorizontal: 16, paddingBottom: 56 },
  contentInsetAdjustmentBehavior: "automatic",
  maintainVisibleContentPosition: { disabled: true },
} as const;

type HeaderProps = {
  title: string;
  /** Shown at the right of the header. */
  actions?: ReactNode;
  /** For a screen pushed inside a tab. The native header has its own back button. */
  onBack?(): void;
};

function NativeHeader({ title, actions }: HeaderProps) {
  const renderActions = () => <View className="flex-row items-center gap-1 px-1.5">{actions}</View>;
  return <Stack.Screen options={{ title, headerRight: actions ? renderActions : undefined }} />;
}

function CustomHeader({ title, actions, onBack }: HeaderProps) {
  return (
    <SafeAreaView edges={["top"]}>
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
    </SafeAreaView>
  );
}

const Header = HAS_NATIVE_HEADER ? NativeHeader : CustomHeader;

type TabScreenProps = HeaderProps & {
  /** Fixed below the content and the toasts. */
  footer?: ReactNode;
  /**
   * One `CardList`, or one list with `contentInsetAdjustmentBehavior="automatic"`. On iOS the
   * content scrolls under the header, which would cover anything else.
   */
  children: ReactNode;
};

export function TabScreen({ footer, children, ...headerProps }: TabScreenProps) {
  return (
    <View className="flex-1">
      <Header {...headerProps} />
      <View className="flex-1">
        {children}
        <BottomToasts />
      </View>
      {footer}
    </View>
  );
}
