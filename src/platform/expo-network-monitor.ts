import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from "expo-network";

import type { NetworkMonitor } from "./dependencies";

// isInternetReachable depends on Android's probe of a Google host, which a
// filtered network can block while the publisher's server stays reachable.
function hasConnection(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const expoNetworkMonitor: NetworkMonitor = {
  getIsOnline: async () => hasConnection(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) =>
      listener(hasConnection(state)),
    );
    return () => subscription.remove();
  },
};
