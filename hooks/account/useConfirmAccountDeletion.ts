import { router } from "expo-router";
import { useConfirmation } from "../useConfirmation";

/** The first of the two confirmations. It leads to the screen that asks for the second. */
export function useConfirmAccountDeletion() {
  const requestConfirmation = useConfirmation();
  return async function confirmAccountDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Delete your account?",
      message:
        "Your diary, weigh-ins, foods and meals will be removed for good. This can’t be undone.",
      confirmLabel: "Continue",
      isDestructive: true,
    });
    if (isConfirmed) router.navigate("/delete-account");
  };
}
