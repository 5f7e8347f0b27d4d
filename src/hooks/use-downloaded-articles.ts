import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { queryKeys } from "@/api/query-keys";
import type { ArticleSummary } from "@/api/resources/articles";
import { sortKeysByUse } from "@/storage/entry-index";
import { readArticleSummaries } from "@/stores/stored-articles";

import { useEntryIndex } from "./use-entry-index";
import { useRuntime } from "./use-runtime";

interface DownloadedArticles {
  /** Newest first. undefined until they have been read. */
  summaries: ArticleSummary[] | undefined;
  downloadedAt: number | undefined;
}

/** Reads storage only while isEnabled is true. */
export function useDownloadedArticles(isEnabled: boolean): DownloadedArticles {
  const { contentStores, offlineDownload } = useRuntime();
  const store = contentStores.downloadedArticles;
  const downloadedAt = useStore(
    offlineDownload.record,
    (record) => record.downloadedAt,
  );
  const index = useEntryIndex(store, isEnabled);
  const articleIds = index ? sortKeysByUse(index).reverse() : [];

  const { data } = useQuery({
    queryKey: queryKeys.downloadedSummaries(articleIds),
    queryFn: () => readArticleSummaries(store, articleIds),
    enabled: isEnabled && index !== null,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  return { summaries: data, downloadedAt };
}
