import { useEffect } from "react";
import { useServices } from "@/hooks/contexts";
import { useGlanceCleanup } from "@/hooks/glance/useGlanceCleanup";
import { resetUiStores } from "@/stores/resetUiStores";

/** Clears what the last session left outside the local store. */
export function SignedOutEffects() {
  const { fileSharer } = useServices();
  useGlanceCleanup();
  useEffect(() => {
    resetUiStores();
    fileSharer.deleteSharedFiles();
  }, [fileSharer]);
  return null;
}
