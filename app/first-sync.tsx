import { ActivityIndicator } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { FormScreen } from "@/components/ui/FormScreen";
import { colors } from "@/constants/theme";
import { useSignOut } from "@/hooks/account/useSignOut";
import { useSession } from "@/hooks/contexts";
import { useSyncStatus } from "@/hooks/sync/useSyncStatus";

/** Shown on a new device until the server has said whether the account has a profile. */
export default function FirstSyncScreen() {
  const { syncEngine } = useSession();
  const hasFailed = useSyncStatus((status) => status.failureCount > 0);
  const isSyncing = useSyncStatus((status) => status.isSyncing);
  const signOut = useSignOut();

  return (
    <FormScreen title="Wheypoint" exit="none">
      {hasFailed ? (
        <EmptyState
          icon="cloud-off-outline"
          message="Your diary couldn’t be fetched. Check your connection; we’ll keep trying."
        >
          <Button title="Try again" isBusy={isSyncing} onPress={syncEngine.requestSync} />
          <Button variant="plain" title="Sign out" onPress={signOut} />
        </EmptyState>
      ) : (
        <EmptyState icon="cloud-download-outline" message="Fetching your diary…">
          <ActivityIndicator aria-hidden color={colors.brand} />
          <Button variant="plain" title="Sign out" onPress={signOut} />
        </EmptyState>
      )}
    </FormScreen>
  );
}
