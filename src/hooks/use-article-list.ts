import { useMemo } from "react";

import type { ArticleFilter, ArticleSummary } from "@/api/resources/articles";

import { useDownloadedArticles } from "./use-downloaded-articles";
import { type PagedListState, usePagedList } from "./use-paged-list";
import { useRuntime } from "./use-runtime";

/** The server's list. When that fails, the offline download replaces or extends it. */
export function useArticleList(
  filter: ArticleFilter,
): PagedListState<ArticleSummary> {
  const { news } = useRuntime();
  const list = usePagedList(news.createArticleListResource(filter));
  const hasFailed = list.failure !== null;
  const { summaries, downloadedAt = 0 } = useDownloadedArticles(hasFailed);
  const isDownloadNewer = downloadedAt > (list.fetchedAt ?? -1);
  const { section, stateCode, countryCode } = filter;

  const offlineItems = useMemo(() => {
    const matches = (summaries ?? []).filter(
      (article) =>
        (!section || article.section === section) &&
        (!stateCode || article.stateCode === stateCode) &&
        (!countryCode || article.countryCode === countryCode),
    );
    if (!hasFailed || matches.length === 0) return null;
    if (isDownloadNewer) return matches;

    const cachedItems = list.data ?? [];
    const oldestCachedTime = cachedItems.at(-1)?.publishedAt ?? "";
    return [
      ...cachedItems,
      ...matches.filter(({ publishedAt }) => publishedAt < oldestCachedTime),
    ];
  }, [
    countryCode,
    hasFailed,
    isDownloadNewer,
    list.data,
    section,
    stateCode,
    summaries,
  ]);

  // The failure is not shown while the download may still replace it.
  if (hasFailed && !list.data && !summaries) return { ...list, failure: null };
  if (!offlineItems) return list;
  if (!isDownloadNewer) return { ...list, data: offlineItems };
  return {
    ...list,
    data: offlineItems,
    fetchedAt: downloadedAt,
    nextPageStatus: "ended",
    hasNewItems: false,
  };
}
