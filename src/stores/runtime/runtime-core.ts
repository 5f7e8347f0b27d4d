import type { QueryClient } from "@tanstack/react-query";
import type { StoreApi } from "zustand/vanilla";

import { type ContentApi, createContentApi } from "@/api/content-api";
import { createHttpClient, type HttpClient } from "@/api/http-client";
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
import { createQueryClient } from "./query-client";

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
  const queryClient = createQueryClient(deviceStatus, signal);
  const httpClient = createHttpClient({
    baseUrl: dependencies.apiBaseUrl,
    onResponse(event) {
      if (event.serverTime) clock.synchronize(event.serverTime);
      deviceStatus.recordResponse(event);
    },
    signal,
  });
  const contentApi = createContentApi({
    httpClient,
    responses: contentStores.responses,
    logger: dependencies.logger,
    getCurrentTime: clock.getCurrentTime,
  });

  subscribeToRecovery(deviceStatus, ({ hasResumed }) => {
    if (hasResumed) clock.updateDisplayTime();
  });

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
