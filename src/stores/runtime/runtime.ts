import type { StoreApi } from "zustand/vanilla";

import { createRecordStorage } from "@/storage/record-storage";

import { type ArticleStore, loadArticleStore } from "../articles/article-store";
import { type FollowStore, loadFollowStore } from "../follow-store";
import { createInterfaceStore, type InterfaceState } from "./interface-store";
import {
  loadOfflineDownload,
  type OfflineDownload,
} from "../offline-download/download-store";
import { startAutomaticUpdates } from "../offline-download/start-download";
import { loadPushStore, type PushStore } from "../push/push-store";
import {
  loadRecentSearchesStore,
  type RecentSearchesStore,
} from "../recent-searches-store";
import {
  type AppDependencies,
  loadRuntimeCore,
  type RuntimeCore,
} from "./runtime-core";
import { loadSettingsStore, type Settings } from "../settings-store";
import {
  createVerifyService,
  type VerifyService,
} from "../verify/verify-service";
import { loadVisitStore, trackVisits, type VisitStore } from "../visit-store";

/** All in-memory state of one run of the app. Erasing data replaces it. */
export interface Runtime extends RuntimeCore {
  articles: ArticleStore;
  follows: FollowStore;
  interfaceState: StoreApi<InterfaceState>;
  offlineDownload: OfflineDownload;
  push: PushStore;
  recentSearches: RecentSearchesStore;
  settings: StoreApi<Settings>;
  verify: VerifyService;
  visit: VisitStore;
}

/** Reads a fixed number of small records, whatever else is stored. */
export async function loadRuntime(
  dependencies: AppDependencies,
  signal: AbortSignal,
): Promise<Runtime> {
  const { keyValueStorage, logger } = dependencies;
  const storage = createRecordStorage({ keyValueStorage, logger, signal });
  const [
    core,
    articles,
    follows,
    offlineDownload,
    push,
    recentSearches,
    settings,
    visit,
  ] = await Promise.all([
    loadRuntimeCore(dependencies, storage, signal),
    loadArticleStore(
      storage,
      (): number => runtime.clock.getCurrentTime(),
      dependencies.sources.news.idNamespace,
    ),
    loadFollowStore(storage),
    loadOfflineDownload(storage),
    loadPushStore(storage),
    loadRecentSearchesStore(storage),
    loadSettingsStore(storage),
    loadVisitStore(storage),
  ]);
  trackVisits(visit, core);

  const runtime: Runtime = {
    ...core,
    articles,
    follows,
    interfaceState: createInterfaceStore(),
    offlineDownload,
    push,
    recentSearches,
    settings,
    verify: createVerifyService(core),
    visit,
  };
  core.responses.pin(offlineDownload.record.getState().responseKeys);
  startAutomaticUpdates(runtime);
  return runtime;
}
