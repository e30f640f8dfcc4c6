import { useIsFocused } from "expo-router";
import { View } from "react-native";
import { dismissToast, useToastStore, type Toast } from "@/stores/toastStore";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { TouchBlocker } from "./TouchBlocker";

const TONE_ICONS = {
  success: { name: "check-circle", color: "positive" },
  deletion: { name: "trash-can-outline", color: "foreground" },
  error: { name: "alert-circle", color: "dangerText" },
} as const;

function undoToast(toast: Toast) {
  dismissToast(toast.id);
  return toast.onUndo?.();
}

/** The focused screen draws the toasts, because a native modal covers anything drawn at the root. */
export function ToastList() {
  const toasts = useToastStore((state) => state.toasts);
  if (!useIsFocused()) return null;
  return toasts.map((toast) => (
    <View
      key={toast.id}
      role="status"
      className="mx-4 mb-2 min-h-12 flex-row items-center gap-2 rounded-control bg-floating pl-3"
    >
      <Icon {...TONE_ICONS[toast.tone]} />
      <AppText numberOfLines={toast.onUndo ? 2 : undefined} className="my-2 flex-1 pr-2">
        {toast.message}
      </AppText>
      {toast.onUndo && <Button variant="plain" title="Undo" onPress={() => undoToast(toast)} />}
      <TouchBlocker />
    </View>
  ));
}

/** The toasts, over the bottom of the parent view. */
export function BottomToasts() {
  return (
    <View className="absolute inset-x-0 bottom-0">
      <ToastList />
    </View>
  );
}
