import { z } from "zod/v3";
import type { StoreApi } from "zustand/vanilla";

import { normalizeArabic } from "@/lib/normalize-arabic";
import type { RecordStorage } from "@/storage/record-storage";

import { loadPersistedStore } from "./runtime/persisted-store";

const MAX_SEARCH_COUNT = 10;

const recentSearchesSchema = z.object({
  /** Newest first. */
  searches: z.array(z.object({ query: z.string(), at: z.string() })).catch([]),
});

type RecentSearches = z.infer<typeof recentSearchesSchema>;

export type RecentSearchesStore = StoreApi<RecentSearches>;

export function loadRecentSearchesStore(
  storage: RecordStorage,
): Promise<RecentSearchesStore> {
  return loadPersistedStore(storage, "recent-searches", recentSearchesSchema);
}

/** The stored searches without query, in any of its spellings. */
function listOtherSearches(
  store: RecentSearchesStore,
  query: string,
): RecentSearches["searches"] {
  const normalizedQuery = normalizeArabic(query);
  return store
    .getState()
    .searches.filter(
      (search) => normalizeArabic(search.query) !== normalizedQuery,
    );
}

export function addRecentSearch(
  store: RecentSearchesStore,
  query: string,
  currentTime: number,
): void {
  const searches = [
    { query, at: new Date(currentTime).toISOString() },
    ...listOtherSearches(store, query),
  ];
  store.setState({ searches: searches.slice(0, MAX_SEARCH_COUNT) });
}

export function removeRecentSearch(
  store: RecentSearchesStore,
  query: string,
): void {
  store.setState({ searches: listOtherSearches(store, query) });
}

export function clearRecentSearches(store: RecentSearchesStore): void {
  store.setState({ searches: [] });
}
