import { useStore } from "zustand";
import { useSessionManager } from "@/hooks/contexts";
import { DiaryGate } from "./DiaryGate";
import { RootStack } from "./RootStack";
import { SessionProvider } from "./SessionProvider";
import { SignedOutEffects } from "./SignedOutEffects";

/** Keys the tree by account, so that no state or cached query passes from one to the next. */
export function SessionGate() {
  const session = useStore(useSessionManager().stateStore, (state) => state.session);
  if (!session) {
    return (
      <>
        <SignedOutEffects />
        <RootStack stage="signedOut" />
      </>
    );
  }
  return (
    <SessionProvider key={session.account.id} session={session}>
      <DiaryGate />
    </SessionProvider>
  );
}
