import { useConfirmAccountDeletion } from "@/hooks/account/useConfirmAccountDeletion";
import { useSignOut } from "@/hooks/account/useSignOut";
import { useSession } from "@/hooks/contexts";
import { usePlatformUi } from "@/hooks/usePlatformUi";
import { IconButton } from "../ui/IconButton";

/** Sign out and Delete account, for a screen that cannot reach Settings. */
export function AccountMenuButton() {
  const { account } = useSession();
  const { showAlert } = usePlatformUi();
  const signOut = useSignOut();
  const confirmAccountDeletion = useConfirmAccountDeletion();

  function showMenu() {
    showAlert(
      "Your account",
      account.email ?? undefined,
      [
        { text: "Cancel", style: "cancel" },
        { text: "Delete account", style: "destructive", onPress: () => confirmAccountDeletion() },
        { text: "Sign out", onPress: () => signOut() },
      ],
      { cancelable: true },
    );
  }

  return <IconButton isRound icon="dots-horizontal" label="Account menu" onPress={showMenu} />;
}
