import { AppState } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { NetworkMonitor } from "@/platform/dependencies";

export interface DeviceStatus {
  isOnline: boolean;
  isForeground: boolean;
}

export async function loadDeviceStatusStore(
  networkMonitor: NetworkMonitor,
  signal: AbortSignal,
): Promise<StoreApi<DeviceStatus>> {
  // If the state cannot be read, the requests themselves find it out.
  const readIsOnline = (): Promise<boolean> =>
    networkMonitor.getIsOnline().catch(() => true);
  const isInitiallyOnline = await readIsOnline();
  const store = createStore<DeviceStatus>(() => ({
    isOnline: isInitiallyOnline,
    isForeground: AppState.currentState !== "background",
  }));

  const unsubscribeFromNetwork = networkMonitor.subscribe((isOnline) =>
    store.setState({ isOnline }),
  );
  const appStateSubscription = AppState.addEventListener(
    "change",
    (appState) => {
      store.setState({ isForeground: appState === "active" });
      // A suspended app misses network events.
      if (appState === "active")
        void readIsOnline().then((isOnline) => store.setState({ isOnline }));
    },
  );
  signal.addEventListener("abort", () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  });
  return store;
}

interface StatusChange {
  hasReconnected: boolean;
  hasResumed: boolean;
}

/** Calls listener when work that waited for a connection or the foreground can continue. */
export function subscribeToRecovery(
  store: StoreApi<DeviceStatus>,
  listener: (change: StatusChange) => void,
): () => void {
  return store.subscribe((status, previousStatus) => {
    const hasReconnected = status.isOnline && !previousStatus.isOnline;
    const hasResumed = status.isForeground && !previousStatus.isForeground;
    if (hasReconnected || hasResumed) listener({ hasReconnected, hasResumed });
  });
}
