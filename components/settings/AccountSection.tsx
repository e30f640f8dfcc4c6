import { router } from "expo-router";
import { useConfirmAccountDeletion } from "@/hooks/account/useConfirmAccountDeletion";
import { useSignOut } from "@/hooks/account/useSignOut";
import { useSession } from "@/hooks/contexts";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";

export function AccountSection() {
  const { account } = useSession();
  const signOut = useSignOut();
  const confirmAccountDeletion = useConfirmAccountDeletion();
  return (
    <RowGroup title="Account">
      {account.hasPassword && (
        <ListRow
          icon="key-outline"
          title="Change password"
          onPress={() => router.navigate("/settings/password")}
        />
      )}
      <ListRow
        icon="logout"
        title="Sign out"
        detail={account.email ?? undefined}
        onPress={signOut}
      />
      <ListRow
        isDestructive
        icon="trash-can-outline"
        title="Delete account"
        onPress={confirmAccountDeletion}
      />
    </RowGroup>
  );
}
