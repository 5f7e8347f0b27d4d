import { useCallback, useMemo, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { queryKeys } from "@/api/query-keys";
import type {
  ArticleFilter,
  ArticlePage,
  ArticleSummary,
} from "@/api/resources/articles";
import type { Fetched } from "@/storage/entry-store";
import {
  type ArticleIndexes,
  isScopeLoaded,
  listIndexEntries,
} from "@/stores/articles/article-index";
import {
  findCorrections,
  matchesFilter,
  mergeList,
} from "@/stores/articles/merge-list";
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
  { downloaded }: ArticleIndexes,
  matches: ArticleMatcher,
): boolean {
  if (!isFetching || !downloaded) return false;
  const listedAt = new Date(fetchedAt).toISOString();
  return [...downloaded.values()].some(
    ({ summary }) => summary.publishedAt > listedAt && matches(summary),
  );
}

/**
 * The stored articles that satisfy matches, while the server's rows are missing,
 * stalled or behind the download. Otherwise null.
 */
function useFallbackEntries(
  list: ArticleList,
  matches: ArticleMatcher,
): IndexEntry[] | null {
  const entries = useStore(
    useRuntime().articles.state,
    useShallow((indexes) =>
      !list.data || isStalled(list) || isBehindDownload(list, indexes, matches)
        ? listIndexEntries(indexes, matches)
        : null,
    ),
  );
  // There can be 1,000 saved articles, so they are read only when they matter.
  const hasNoRows = !list.data && entries?.length === 0;
  useLoadArticleIndexes(isStalled(list) || hasNoRows ? "all" : "recent");
  return entries;
}

/**
 * entries, or else those that last extended this revision of list, so that a
 * reconnection does not remove the row that the reader has reached.
 */
function useRetainedEntries(
  list: ArticleList,
  entries: IndexEntry[] | null,
): IndexEntry[] {
  const { revision } = list;
  const [retained, setRetained] = useState({ revision, entries: NO_ENTRIES });
  if (!entries)
    return retained.revision === revision ? retained.entries : NO_ENTRIES;

  // Rows that only stand in for a loading page 1 give way to it.
  const isExtending = list.data !== undefined || isStalled(list);
  if (isExtending && retained.entries !== entries)
    setRetained({ revision, entries });
  return entries;
}

/** list with the stored articles that satisfy matches, and without withdrawn ones. */
export function useMergedList(
  list: ArticleList,
  matches: ArticleMatcher,
): ArticleList {
  const { state } = useRuntime().articles;
  const { data: listed, fetchedAt: listedAt = 0 } = list;
  const stored = useRetainedEntries(list, useFallbackEntries(list, matches));
  const corrections = useStore(
    state,
    useShallow((indexes) => findCorrections(listed ?? [], listedAt, indexes)),
  );
  const withdrawals = useWithdrawals();
  const isFailureDeferred = useStore(
    state,
    (indexes) => list.failure !== null && !isScopeLoaded(indexes, "all"),
  );

  const rows = useMemo(() => {
    if (stored.length + corrections.length + withdrawals.size === 0)
      return listed;
    return mergeList({
      listed: listed ?? [],
      listedAt,
      stored: [...stored, ...corrections],
      withdrawals,
    });
  }, [corrections, listed, listedAt, stored, withdrawals]);
  // A saved article may still fill the list, so its failure waits for their index.
  if (!rows || (!listed && rows.length === 0))
    return isFailureDeferred ? { ...list, failure: null } : list;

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
