import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { subscribeToForeground } from "../foreground";
import type { Connectivity } from "./connectivity";

export const deviceConnectivity: Connectivity = {
  subscribeToConnectivity(listener) {
    const reportState = (state: NetworkState) => listener(state.isConnected !== false);
    const readState = () => void getNetworkStateAsync().then(reportState);

    const subscription = addNetworkStateListener(reportState);
    // A suspended app receives no events.
    const unsubscribeFromForeground = subscribeToForeground(readState);
    readState();

    return () => {
      subscription.remove();
      unsubscribeFromForeground();
    };
  },
};
