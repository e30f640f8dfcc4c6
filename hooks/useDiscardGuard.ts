import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { useCloseScreen } from "./useCloseScreen";
import { useConfirmation, type Confirmation } from "./useConfirmation";

const DISCARD_CONFIRMATION: Confirmation = {
  title: "Discard changes?",
  message: "What you entered here hasn’t been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  isDestructive: true,
};

/**
 * Asks before any navigation removes a screen that has unsaved changes. Returns the function to
 * call after saving: it closes the screen without the question.
 */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  wording?: Pick<Confirmation, "title" | "message">,
) {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const requestConfirmation = useConfirmation();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isSaved.current || (await requestConfirmation({ ...DISCARD_CONFIRMATION, ...wording })))
      navigation.dispatch(data.action);
  });

  return function leaveAfterSave() {
    isSaved.current = true;
    closeScreen();
  };
}
