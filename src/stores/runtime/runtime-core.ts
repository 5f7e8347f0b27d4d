import type { QueryClient } from "@tanstack/react-query";
import type { StoreApi } from "zustand/vanilla";

import { createHttpClient, type HttpClient } from "@/api/http-client";
import type { NewsSource } from "@/api/news-source";
import {
  createResourceLoader,
  type ResourceLoader,
} from "@/api/resource-loader";
import {
  getAvailableFeatures,
  type AvailableFeatures,
  type Sources,
} from "@/api/sources";
import type { Dependencies } from "@/platform/dependencies";
import { MEGABYTE } from "@/lib/byte-size";
import { createEntryStore, type EntryStore } from "@/storage/entry-store";
import type { RecordStorage } from "@/storage/record-storage";

import { type Clock, loadClock } from "./clock";
import {
  type DeviceStatus,
  loadDeviceStatusStore,
  subscribeToRecovery,
} from "./device-status-store";
import { createQueryClient } from "./query-client";

/** Everything that differs between a phone, development and a test. */
export interface AppDependencies extends Dependencies {
  sources: Sources;
}

/** The network, storage and time services that every store builds on. */
export interface RuntimeCore {
  dependencies: AppDependencies;
  /** Aborted when the app unmounts or the reader erases all data. */
  signal: AbortSignal;
  storage: RecordStorage;
  /** The first page of each list and every other resource, by resource key. */
  responses: EntryStore;
  clock: Clock;
  deviceStatus: StoreApi<DeviceStatus>;
  httpClient: HttpClient;
  resourceLoader: ResourceLoader;
  news: NewsSource;
  availableFeatures: AvailableFeatures;
  queryClient: QueryClient;
}

export async function loadRuntimeCore(
  dependencies: AppDependencies,
  storage: RecordStorage,
  signal: AbortSignal,
): Promise<RuntimeCore> {
  const [clock, deviceStatus] = await Promise.all([
    loadClock(storage, signal),
    loadDeviceStatusStore(dependencies.networkMonitor, signal),
  ]);
  const { sources } = dependencies;
  const responses = createEntryStore({
    storage,
    namespace: "responses",
    maxBytes: 4 * MEGABYTE,
  });
  const queryClient = createQueryClient(deviceStatus, signal);
  const httpClient = createHttpClient({
    baseUrl: sources.contentApiUrl,
    onResponse(event) {
      if (event.serverTime) clock.synchronize(event.serverTime);
      deviceStatus.recordResponse(event);
    },
    signal,
  });
  const resourceLoader = createResourceLoader({
    contentApiUrl: sources.contentApiUrl,
    httpClient,
    responses,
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
    responses,
    clock,
    deviceStatus,
    httpClient,
    resourceLoader,
    news: sources.news,
    availableFeatures: getAvailableFeatures(sources),
    queryClient,
  };
}
