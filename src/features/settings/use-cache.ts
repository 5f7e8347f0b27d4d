import { useQuery } from "@tanstack/react-query";

import { useEntryIndex } from "@/hooks/use-entry-index";
import { useRuntime } from "@/hooks/use-runtime";
import { sumEntryBytes } from "@/storage/entry-index";
import type { EntryStore } from "@/storage/entry-store";

interface CacheState {
  /** null until it is measured. */
  byteCount: number | null;
  /** Resolves to whether everything was removed. */
  clearCache(): Promise<boolean>;
}

async function clearEntryStore(store: EntryStore): Promise<boolean> {
  await store.clear();
  return store.index.getState()?.size === 0;
}

/** Responses, opened articles and images. The reader's own data is not cache. */
export function useCache(): CacheState {
  const { contentStores, dependencies, queryClient } = useRuntime();
  const { responses, openedArticles } = contentStores;
  const responseIndex = useEntryIndex(responses);
  const articleIndex = useEntryIndex(openedArticles);
  const nativeByteCount = useQuery({
    queryKey: ["native-cache-byte-count"],
    queryFn: () => dependencies.nativeCache.getByteCount(),
    gcTime: 0,
  });

  async function clearCache(): Promise<boolean> {
    const results = await Promise.all([
      clearEntryStore(responses),
      clearEntryStore(openedArticles),
      dependencies.nativeCache.clear().then(
        () => true,
        () => false,
      ),
    ]);
    // This follows the disk, from which a reset query restores itself. The
    // active queries are those on screen, such as the breaking bar's.
    await queryClient.resetQueries({ predicate: (query) => !query.isActive() });
    await nativeByteCount.refetch();
    return results.every(Boolean);
  }

  const isMeasured =
    responseIndex && articleIndex && !nativeByteCount.isPending;
  return {
    byteCount: isMeasured
      ? sumEntryBytes(responseIndex) +
        sumEntryBytes(articleIndex) +
        (nativeByteCount.data ?? 0)
      : null,
    clearCache,
  };
}
