import { useCallback, useMemo, useState } from "react";
import { useStore } from "zustand";

import { queryKeys } from "@/api/query-keys";
import type {
  ArticleFilter,
  ArticlePage,
  ArticleSummary,
} from "@/api/resources/articles";
import type { Fetched } from "@/storage/entry-store";
import type { ArticleState } from "@/stores/articles/article-records";
import { listIndexEntries } from "@/stores/articles/article-store";
import { matchesFilter, mergeList } from "@/stores/articles/merge-list";
import type { IndexEntry } from "@/stores/articles/stored-article";

import { type PagedListState, usePagedList } from "./use-paged-list";
import { useRuntime } from "./use-runtime";
import { useLoadArticleIndexes, useWithdrawals } from "./use-stored-articles";

type ArticleList = PagedListState<ArticleSummary>;
type ArticleMatcher = (summary: ArticleSummary) => boolean;

const NO_ENTRIES: IndexEntry[] = [];

/** The server has failed, or the reader has reached the end before it answered. */
function isStalled({
  failure,
  isFetching,
  nextPageStatus,
}: ArticleList): boolean {
  return (
    failure !== null ||
    nextPageStatus === "failed" ||
    (isFetching && nextPageStatus === "loading")
  );
}

/** Whether the download holds news from after the page that is being refreshed. */
function isBehindDownload(
  { fetchedAt = 0, isFetching }: ArticleList,
  { downloaded }: ArticleState,
  matches: ArticleMatcher,
): boolean {
  if (!isFetching || !downloaded) return false;
  const listedAt = new Date(fetchedAt).toISOString();
  return [...downloaded.values()].some(
    ({ summary }) => summary.publishedAt > listedAt && matches(summary),
  );
}

/**
 * The stored articles that belong in list while the server has not confirmed
 * it. undefined while more may be found. A confirmed list reads none.
 */
function useStoredEntries(
  list: ArticleList,
  matches: ArticleMatcher,
): IndexEntry[] | undefined {
  const hasStalled = isStalled(list);
  const state = useStore(useRuntime().articles.state, (articleState) =>
    hasStalled || !list.data || isBehindDownload(list, articleState, matches)
      ? articleState
      : null,
  );
  const { opened = null, downloaded = null, saved = null } = state ?? {};
  const entries = useMemo(() => {
    const found = listIndexEntries({ opened, downloaded, saved }, matches);
    return found.length > 0 ? found : NO_ENTRIES;
  }, [downloaded, matches, opened, saved]);

  // There can be 1,000 saved articles, so they are read only when they matter.
  const needsSaved =
    hasStalled || (!list.data && opened !== null && entries === NO_ENTRIES);
  useLoadArticleIndexes(needsSaved ? "all" : "recent");

  // Stored rows that extended the list stay until the list is replaced, so that
  // a reconnection does not take away the row that the reader has reached.
  const [retained, setRetained] = useState({ revision: "", entries });
  const shouldRetain =
    hasStalled || (state !== null && list.data !== undefined);
  if (shouldRetain && retained.entries !== entries)
    setRetained({ revision: list.revision, entries });

  if (state) return entries === NO_ENTRIES && !saved ? undefined : entries;
  return retained.revision === list.revision ? retained.entries : NO_ENTRIES;
}

/** list with the stored articles that satisfy matches, and without withdrawn ones. */
export function useMergedList(
  list: ArticleList,
  matches: ArticleMatcher,
): ArticleList {
  const entries = useStoredEntries(list, matches);
  const withdrawals = useWithdrawals();
  const { data: listed, fetchedAt: listedAt = 0 } = list;
  const stored = entries ?? NO_ENTRIES;

  const rows = useMemo(
    () =>
      stored.length === 0 && withdrawals.size === 0
        ? listed
        : mergeList({ listed: listed ?? [], listedAt, stored, withdrawals }),
    [listed, listedAt, stored, withdrawals],
  );
  if (!rows || (!listed && rows.length === 0))
    return entries ? list : { ...list, failure: null };

  const firstEntry = stored.find(({ summary }) => summary === rows[0]);
  const fetchedAt = Math.max(listedAt, firstEntry?.fetchedAt ?? 0);
  if (listed) return { ...list, data: rows, fetchedAt };
  // The stored articles are not the whole list: its first page is missing.
  return {
    ...list,
    data: rows,
    fetchedAt,
    nextPageStatus: list.failure && !list.isFetching ? "failed" : "loading",
    loadNextPage: list.retry,
  };
}

export function useArticleList(
  filter: ArticleFilter,
): ArticleList & Pick<ArticlePage, "isRegionSearch"> {
  const { news, queryClient } = useRuntime();
  const { section, stateCode, countryCode, writerId } = filter;
  const matches = useCallback(
    (summary: ArticleSummary) =>
      matchesFilter(summary, { section, stateCode, countryCode, writerId }),
    [countryCode, section, stateCode, writerId],
  );
  const resource = news.createArticleListResource(filter);
  const list = useMergedList(usePagedList(resource), matches);
  const firstPage = queryClient.getQueryData<Fetched<ArticlePage>>(
    queryKeys.resource(resource),
  );
  return { ...list, isRegionSearch: firstPage?.value.isRegionSearch };
}
