import { z } from "zod/v3";
import type { StoreApi } from "zustand/vanilla";

import type { RecordStorage } from "@/storage/record-storage";

import { loadPersistedStore } from "./persisted-store";

const recentSearchesSchema = z.object({
  searches: z.array(z.object({ query: z.string(), at: z.string() })).catch([]),
});

export type RecentSearchesStore = StoreApi<
  z.infer<typeof recentSearchesSchema>
>;

export function loadRecentSearchesStore(
  storage: RecordStorage,
): Promise<RecentSearchesStore> {
  return loadPersistedStore(storage, "recent-searches", recentSearchesSchema);
}
