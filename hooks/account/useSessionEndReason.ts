import { useStore } from "zustand";
import { useSessionManager } from "../contexts";

/** Why the last session of this launch ended, or `null` if none has. */
export function useSessionEndReason() {
  return useStore(useSessionManager().stateStore, (state) => state.endReason);
}
