import pluralize from "pluralize";
import { countUnsentRows } from "@/db/outbox";
import { createAccountApi } from "@/services/api/accountApi";
import { useSession, useSessionManager } from "../contexts";
import { useConfirmation, type Confirmation } from "../useConfirmation";

function buildLossConfirmation(unsentCount: number): Confirmation {
  return {
    title: `Lose ${pluralize("unsynced change", unsentCount, true)}?`,
    message:
      "Signing out clears this phone, including anything that hasn’t reached your account. Stay signed in until it syncs to keep everything.",
    confirmLabel: "Sign out anyway",
    cancelLabel: "Stay signed in",
    isDestructive: true,
  };
}

export function useSignOut() {
  const session = useSession();
  const { endSession } = useSessionManager();
  const requestConfirmation = useConfirmation();

  return async function signOut() {
    const { pendingCount, failedCount } = await countUnsentRows(session.store);
    const unsentCount = pendingCount + failedCount;
    if (unsentCount > 0 && !(await requestConfirmation(buildLossConfirmation(unsentCount)))) return;

    await endSession(session, "signOut");
    // Offline, the server keeps the session until its idle limit; the only copy of the token is gone.
    await createAccountApi(session.httpClient)
      .signOut()
      .catch(() => undefined);
  };
}
