import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

import type { Network } from "../network";

export const network: Network = {
  subscribe(listener) {
    const reportState = (state: NetworkState) => listener(state.isConnected !== false);
    const subscription = addNetworkStateListener(reportState);
    void getNetworkStateAsync().then(reportState);
    return () => subscription.remove();
  },
};
