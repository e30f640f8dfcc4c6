import type { Connectivity } from "@/services/connectivity/connectivity";
import { useServerSwitches } from "../panel/serverSwitches";

/** Offline when the browser is, or when the dev server's offline switch is on. */
export const browserConnectivity: Connectivity = {
  subscribeToConnectivity(listener) {
    const reportState = () => listener(navigator.onLine && !useServerSwitches.getState().offline);
    window.addEventListener("online", reportState);
    window.addEventListener("offline", reportState);
    const unsubscribeFromSwitches = useServerSwitches.subscribe(reportState);
    reportState();

    return () => {
      window.removeEventListener("online", reportState);
      window.removeEventListener("offline", reportState);
      unsubscribeFromSwitches();
    };
  },
};
