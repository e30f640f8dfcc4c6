import { usePlatformUi } from "./usePlatformUi";

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

/** Returns a function that shows a system alert and resolves to whether the user confirmed. */
export function useConfirmation() {
  const { showAlert } = usePlatformUi();

  return function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
    const { title, message, confirmLabel, cancelLabel = "Cancel", isDestructive } = confirmation;
    return new Promise((resolve) =>
      showAlert(
        title,
        message,
        [
          { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? "destructive" : "default",
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      ),
    );
  };
}
