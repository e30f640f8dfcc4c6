import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useState, type ReactNode } from "react";
import { Platform, Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardController, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { IsInSheetContext } from "./BaseInput";
import { SheetBackground, SheetHandle } from "./SheetChrome";
import { ToastList } from "./ToastList";

/**
 * Closes a keyboard that is open on mount, and returns `true` until it has closed. A sheet learns of
 * the keyboard only from `keyboardDidShow`, which Android does not repeat when the focus moves.
 */
function useKeyboardReset(): boolean {
  const [isClosing, setIsClosing] = useState(
    () => Platform.OS === "android" && KeyboardController.isVisible(),
  );
  useEffect(() => {
    if (isClosing) void KeyboardController.dismiss().then(() => setIsClosing(false));
  }, [isClosing]);
  return isClosing;
}

/** Less than the space above a screen's title, so that a full-height sheet covers the title. */
const TOP_GAP = 10;
const FULL_HEIGHT = ["100%"];
const SLIDE_TIMING = { duration: 200 };

const styles = StyleSheet.create({
  bottomToasts: { position: "absolute", left: 0, right: 0, bottom: 0 },
});

type SheetProps = {
  /** The accessible name of the sheet. */
  label: string;
  /** Fills the screen instead of fitting a single `SheetScrollView`. */
  isFullHeight?: boolean;
  /** Turns off drag-to-close, which would hide the sheet before the discard question is answered. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
};

/** A bottom sheet that is the whole of a transparent route. Closing it leaves the route. */
export function Sheet({ label, isFullHeight, hasUnsavedChanges, children }: SheetProps) {
  const closeScreen = useCloseScreen();
  const insets = useSafeAreaInsets();
  const isKeyboardClosing = useKeyboardReset();
  if (isKeyboardClosing) return null;

  return (
    <GestureHandlerRootView role="dialog" aria-modal aria-label={label}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={closeScreen}
        className="absolute inset-0 bg-scrim/60"
      />
      <BottomSheet
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        animationConfigs={SLIDE_TIMING}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enableDynamicSizing={!isFullHeight}
        snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
        enablePanDownToClose={!hasUnsavedChanges}
        keyboardBehavior={isFullHeight ? "extend" : "interactive"}
        keyboardBlurBehavior="restore"
        topInset={insets.top + TOP_GAP}
        onClose={closeScreen}
      >
        <IsInSheetContext value>{children}</IsInSheetContext>
      </BottomSheet>
      {isFullHeight && (
        <KeyboardStickyView offset={{ closed: -insets.bottom }} style={styles.bottomToasts}>
          <ToastList />
        </KeyboardStickyView>
      )}
      {/* At the bottom, toasts would cover a fitted sheet's buttons. */}
      {!isFullHeight && (
        <View className="absolute inset-x-0 mt-2" style={{ top: insets.top }}>
          <ToastList />
        </View>
      )}
    </GestureHandlerRootView>
  );
}

type SheetScrollViewProps = { className?: string; children: ReactNode };

export function SheetScrollView({ className = "gap-3 pb-4", children }: SheetScrollViewProps) {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    >
      <View className={`px-4 ${className}`}>{children}</View>
    </BottomSheetScrollView>
  );
}
