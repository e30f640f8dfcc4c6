import { useIsFocused } from "expo-router";
import { View } from "react-native";
import { ConfirmationDialog } from "./ConfirmationDialog";
import { ToastList } from "./ToastList";

/**
 * The dialog, and the toasts at the bottom of the parent view. The focused screen draws them,
 * because a native modal covers anything drawn at the root.
 */
export function Overlays() {
  if (!useIsFocused()) return null;
  return (
    <View className="absolute inset-x-0 bottom-0">
      <ToastList />
      <ConfirmationDialog />
    </View>
  );
}
