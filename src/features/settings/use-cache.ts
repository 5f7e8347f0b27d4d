import { useQuery } from "@tanstack/react-query";

import { useRuntime } from "@/hooks/use-runtime";
import { sumIndexBytes } from "@/stores/articles/stored-article";
import type { Runtime } from "@/stores/runtime/runtime";

interface CacheState {
  /** null until it is measured. */
  byteCount: number | null;
  /** Resolves to whether everything was removed. */
  clearCache(): Promise<boolean>;
}

async function measureCache({
  articles,
  dependencies,
  responses,
}: Runtime): Promise<number> {
  const [responseBytes, nativeBytes] = await Promise.all([
    responses.countClearableBytes(),
    dependencies.nativeCache.getByteCount().catch(() => 0),
    articles.loadIndexes("recent"),
  ]);
  const { opened, downloaded } = articles.state.getState();
  const articleBytes = sumIndexBytes(
    [...(opened?.values() ?? [])].filter(
      ({ summary }) => !downloaded?.has(summary.id),
    ),
  );
  return responseBytes + nativeBytes + articleBytes;
}

/** Responses, opened articles and images, but not the download or saved articles. */
export function useCache(): CacheState {
  const runtime = useRuntime();
  const { articles, dependencies, queryClient, responses } = runtime;
  const measurement = useQuery({
    queryKey: ["cache-byte-count"],
    queryFn: () => measureCache(runtime),
    gcTime: 0,
  });

  async function clearCache(): Promise<boolean> {
    const results = await Promise.all([
      responses.clear(),
      articles.release("opened"),
      dependencies.nativeCache.clear().then(
        () => true,
        () => false,
      ),
    ]);
    // A reset query restores itself from storage, so storage is cleared first.
    // The active queries are those on screen, such as the breaking bar's.
    await queryClient.resetQueries({ predicate: (query) => !query.isActive() });
    await measurement.refetch();
    return results.every(Boolean);
  }

  return { byteCount: measurement.data ?? null, clearCache };
}
