import { Modal, View } from "react-native";
import { answerConfirmation, useDialogStore } from "@/stores/dialogStore";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";

export function ConfirmationDialog() {
  const request = useDialogStore((state) => state.request);
  if (!request) return null;

  const cancel = () => answerConfirmation(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={request.title}
      onRequestClose={cancel}
    >
      <View className="flex-1 items-center justify-center bg-scrim/70 p-6">
        <Card className="w-full max-w-[340px] border border-raised">
          <AppText role="heading" variant="barTitle">
            {request.title}
          </AppText>
          <AppText color="subtle">{request.message}</AppText>
          <View className="gap-2 pt-1">
            <Button
              variant={request.isDestructive ? "danger" : "primary"}
              title={request.confirmLabel}
              onPress={() => answerConfirmation(true)}
            />
            <Button variant="neutral" title={request.cancelLabel ?? "Cancel"} onPress={cancel} />
          </View>
        </Card>
      </View>
    </Modal>
  );
}
