import pluralize from "pluralize";
import { useStore } from "zustand";
import { useSessionManager } from "@/hooks/contexts";
import { useConfirmation } from "@/hooks/useConfirmation";
import type { SessionEndReason, SessionState } from "@/services/session/sessionManager";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";

const END_MESSAGES: Record<SessionEndReason, string | null> = {
  signOut: null,
  unauthorized: "You’ve been signed out. Sign in again to carry on.",
  accountDeleted: "Your account and all its data have been deleted.",
  accountLost: "Sorry: a fault on our side lost your account. Create it again to carry on.",
  deletionRefused:
    "Nothing was deleted, because you’d been signed out. Sign in to delete your account.",
};

type UnsentChangesNoticeProps = { account: NonNullable<SessionState["signedOutAccount"]> };

function UnsentChangesNotice({ account }: UnsentChangesNoticeProps) {
  const { discardSignedOutAccount } = useSessionManager();
  const requestConfirmation = useConfirmation();
  const { email, unsentCount } = account;
  const changes = pluralize("change", unsentCount, true);

  async function discardChanges() {
    const isConfirmed = await requestConfirmation({
      title: `Discard ${changes}?`,
      message: "This phone holds the only copy. This can’t be undone.",
      confirmLabel: "Discard for good",
      isDestructive: true,
    });
    if (isConfirmed) await discardSignedOutAccount(account);
  }

  return (
    <Notice
      icon="cloud-upload-outline"
      message={`${changes} ${pluralize("is", unsentCount)} waiting on this phone, and will sync once you’re back in ${email ? `as ${email}` : "the same account"}.`}
    >
      <Button isCompact variant="plain" title="Discard" onPress={discardChanges} />
    </Notice>
  );
}

/** Says why the last session ended, and whether the phone still holds its unsent changes. */
export function SignedOutNotice() {
  const { endReason, signedOutAccount } = useStore(useSessionManager().stateStore);
  const endMessage = endReason && END_MESSAGES[endReason];
  return (
    <>
      {endMessage !== null && <Notice message={endMessage} />}
      {signedOutAccount && <UnsentChangesNotice account={signedOutAccount} />}
    </>
  );
}
