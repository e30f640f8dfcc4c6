import { useEffect } from "react";
import { useStore } from "zustand";
import { useServices, useSessionManager } from "@/hooks/contexts";
import { clearSystemData } from "@/services/systemUpdates";
import { selectToday } from "@/stores/selectedDateStore";
import { dismissAllToasts } from "@/stores/toastStore";
import { DiaryGate } from "./DiaryGate";
import { RootStack } from "./RootStack";
import { SessionProvider } from "./SessionProvider";

/** Clears what the last session left outside the local store. */
function SignedOutEffects() {
  const { fileSharer, notifier, widgetDisplay } = useServices();
  useEffect(() => {
    void clearSystemData(notifier, widgetDisplay);
    dismissAllToasts();
    selectToday();
    fileSharer.deleteSharedFiles();
  }, [fileSharer, notifier, widgetDisplay]);
  return null;
}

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
