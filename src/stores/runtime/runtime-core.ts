import { QueryClient } from "@tanstack/react-query";
import type { StoreApi } from "zustand/vanilla";

import { type ContentApi, createContentApi } from "@/api/content-api";
import { createHttpClient, type HttpClient } from "@/api/http-client";
import { MINUTE_MS } from "@/lib/durations";
import type { Dependencies } from "@/platform/dependencies";
import {
  type ContentStores,
  createContentStores,
} from "@/storage/content-stores";
import type { RecordStorage } from "@/storage/record-storage";

import { type Clock, loadClock } from "./clock";
import {
  type DeviceStatus,
  loadDeviceStatusStore,
  subscribeToRecovery,
} from "./device-status-store";

/** The network, storage and time services that every store builds on. */
export interface RuntimeCore {
  dependencies: Dependencies;
  /** Aborted when the app unmounts or the reader erases all data. */
  signal: AbortSignal;
  storage: RecordStorage;
  contentStores: ContentStores;
  clock: Clock;
  deviceStatus: StoreApi<DeviceStatus>;
  httpClient: HttpClient;
  contentApi: ContentApi;
  queryClient: QueryClient;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // deviceStatus replaces React Query's process-wide online and focus state.
      queries: {
        networkMode: "always",
        refetchOnWindowFocus: false,
        retry: false,
        gcTime: 10 * MINUTE_MS,
      },
    },
  });
}

export async function loadRuntimeCore(
  dependencies: Dependencies,
  storage: RecordStorage,
  signal: AbortSignal,
): Promise<RuntimeCore> {
  const [clock, deviceStatus] = await Promise.all([
    loadClock(storage, signal),
    loadDeviceStatusStore(dependencies.networkMonitor, signal),
  ]);
  const contentStores = createContentStores(storage);
  const queryClient = createQueryClient();
  const httpClient = createHttpClient({
    baseUrl: dependencies.apiBaseUrl,
    getIsOnline: () => deviceStatus.getState().isOnline,
    onServerTime: clock.synchronize,
    signal,
  });
  const contentApi = createContentApi({
    httpClient,
    responses: contentStores.responses,
    logger: dependencies.logger,
    getCurrentTime: clock.getCurrentTime,
  });

  subscribeToRecovery(deviceStatus, ({ hasReconnected, hasResumed }) => {
    if (hasResumed) clock.updateDisplayTime();
    if (deviceStatus.getState().isForeground) {
      void queryClient.refetchQueries({
        queryKey: ["resource"],
        type: "active",
        predicate: (query) =>
          hasReconnected || query.isStale() || query.state.status === "error",
      });
    }
  });
  signal.addEventListener("abort", () => queryClient.clear());

  return {
    dependencies,
    signal,
    storage,
    contentStores,
    clock,
    deviceStatus,
    httpClient,
    contentApi,
    queryClient,
  };
}
