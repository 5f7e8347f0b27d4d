import { AppState } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { ResponseEvent } from "@/api/http-client";
import type { NetworkMonitor } from "@/platform/dependencies";

export interface DeviceStatus {
  /**
   * The network monitor's answer, or true after a later response. It selects
   * what screens say and must not stop a request, because it can be wrong.
   */
  isOnline: boolean;
  isForeground: boolean;
  /** The number of successful responses since launch. */
  successCount: number;
}

export interface DeviceStatusStore extends StoreApi<DeviceStatus> {
  recordResponse(event: ResponseEvent): void;
}

export async function loadDeviceStatusStore(
  networkMonitor: NetworkMonitor,
  signal: AbortSignal,
): Promise<DeviceStatusStore> {
  // If the state cannot be read, the requests themselves find it out.
  const readIsOnline = (): Promise<boolean> =>
    networkMonitor.getIsOnline().catch(() => true);
  const isInitiallyOnline = await readIsOnline();
  const store = createStore<DeviceStatus>(() => ({
    isOnline: isInitiallyOnline,
    isForeground: AppState.currentState !== "background",
    successCount: 0,
  }));
  let disconnectedAt = -Infinity;

  function handleNetworkEvent(isOnline: boolean): void {
    if (!isOnline) disconnectedAt = performance.now();
    store.setState({ isOnline });
  }

  function recordResponse({ sentAt, isSuccess }: ResponseEvent): void {
    // A request from before the disconnection says nothing about the present.
    if (!store.getState().isOnline && sentAt < disconnectedAt) return;
    store.setState(({ successCount }) => ({
      isOnline: true,
      successCount: successCount + Number(isSuccess),
    }));
  }

  const unsubscribeFromNetwork = networkMonitor.subscribe(handleNetworkEvent);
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
  return { ...store, recordResponse };
}

interface StatusChange {
  hasReconnected: boolean;
  hasResumed: boolean;
  /** A successful response, not the network monitor, showed the reconnection. */
  hasResponded: boolean;
}

/** Calls listener when work that waited for a connection or the foreground can continue. */
export function subscribeToRecovery(
  store: StoreApi<DeviceStatus>,
  listener: (change: StatusChange) => void,
): () => void {
  return store.subscribe((status, previousStatus) => {
    const hasReconnected = status.isOnline && !previousStatus.isOnline;
    const hasResumed = status.isForeground && !previousStatus.isForeground;
    const hasResponded = status.successCount > previousStatus.successCount;
    if (hasReconnected || hasResumed)
      listener({ hasReconnected, hasResumed, hasResponded });
  });
}

/** Calls listener after each successful response, when a failed request may work again. */
export function subscribeToSuccess(
  store: StoreApi<DeviceStatus>,
  listener: () => void,
): () => void {
  return store.subscribe((status, previousStatus) => {
    if (status.successCount > previousStatus.successCount) listener();
  });
}
