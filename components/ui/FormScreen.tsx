import { Stack } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { SafeAreaProvider, SafeAreaView, useSafeAreaInsets } from "react-native-safe-area-context";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { HAS_NATIVE_HEADER } from "./nativeHeader";
import { BottomToasts } from "./ToastList";

const EXIT_BUTTONS = {
  back: { icon: "chevron-left", label: "Back" },
  close: { icon: "close", label: "Close" },
} as const;

/** Leaves room under a focused field for its error message. */
const FIELD_CLEARANCE = 48;

type FormScreenProps = {
  title: string;
  exit: keyof typeof EXIT_BUTTONS | "none";
  /** Replaces leaving the route, for a screen with steps of its own. */
  onExit?(): void;
  /** An `IconButton` at the right of the title bar. */
  action?: ReactNode;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

type TitleBarProps = Pick<FormScreenProps, "title" | "exit" | "action"> & { onExit(): void };

function TitleBar({ title, exit, onExit, action }: TitleBarProps) {
  const exitButton = exit !== "none" && (
    <IconButton isRound={!HAS_NATIVE_HEADER} {...EXIT_BUTTONS[exit]} onPress={onExit} />
  );
  if (HAS_NATIVE_HEADER) {
    const headerLeft = exitButton ? () => exitButton : undefined;
    const headerRight = action ? () => action : undefined;
    return <Stack.Screen options={{ title, headerLeft, headerRight, headerBackVisible: false }} />;
  }
  return (
    <View className="min-h-14 flex-row items-center px-2.5">
      <View className="w-touch">{exitButton}</View>
      <AppText role="heading" variant="barTitle" className="flex-1 text-center">
        {title}
      </AppText>
      <View className="w-touch">{action}</View>
    </View>
  );
}

/** A full screen with a title bar and content that scrolls clear of the keyboard. */
export function FormScreen({ title, exit, onExit, action, footer, children }: FormScreenProps) {
  const closeScreen = useCloseScreen();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    // An iOS modal is outside the root provider's native view, where SafeAreaView gets no insets.
    <SafeAreaProvider>
      <SafeAreaView className="flex-1 bg-screen">
        <TitleBar title={title} exit={exit} onExit={onExit ?? closeScreen} action={action} />
        <View className="flex-1">
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + FIELD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
          >
            <View className="gap-4 px-4 pb-6 pt-2">{children}</View>
          </KeyboardAwareScrollView>
          <BottomToasts />
        </View>
        {footer && (
          <KeyboardStickyView offset={{ opened: insets.bottom }}>
            <View
              className="gap-2 bg-screen px-4 py-3"
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        )}
      </SafeAreaView>
    </SafeAreaProvider>
  );
}
