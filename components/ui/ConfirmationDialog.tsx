import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { AccessibilityInfo, Keyboard, View } from "react-native";
import { useBackButton } from "@/hooks/useBackButton";
import { answerConfirmation, useDialogStore, type Confirmation } from "@/stores/dialogStore";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";

const cancelConfirmation = () => answerConfirmation(false);

function OpenDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
}: Confirmation) {
  useBackButton(cancelConfirmation);
  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      className="absolute inset-0 items-center justify-center bg-scrim/70 p-6"
    >
      <Card className="w-full max-w-[340px] border border-raised">
        <AppText role="heading" variant="barTitle">
          {title}
        </AppText>
        <AppText color="subtle">{message}</AppText>
        <View className="gap-2 pt-1">
          <Button
            variant={isDestructive ? "danger" : "primary"}
            title={confirmLabel}
            onPress={() => answerConfirmation(true)}
          />
          <Button variant="neutral" title={cancelLabel} onPress={cancelConfirmation} />
        </View>
      </Card>
    </View>
  );
}

/**
 * Covers the focused screen. It is not a native `Modal`: an answer often presents or dismisses a
 * screen, and iOS refuses that while a modal is still closing.
 */
export function ConfirmationDialog() {
  const request = useDialogStore((state) => state.request);
  const isFocused = useIsFocused();
  return request && isFocused ? <OpenDialog {...request} /> : null;
}
