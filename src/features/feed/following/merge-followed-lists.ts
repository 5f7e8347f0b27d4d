import type { ArticleSummary } from "@/api/resources/articles";
import type { PagedListState } from "@/hooks/use-paged-list";

/** The list of one followed region or writer. */
export interface FollowedList extends PagedListState<ArticleSummary> {
  /**
   * The publication time of the last article that the server sent, whoever
   * wrote it. The list may have older articles that are not loaded yet.
   */
  loadedUntil: string;
  /** Endless paging could download a whole archive to find one writer's columns. */
  isPagingManual: boolean;
}

/** Of the lists with further pages, the one that reaches back the least. */
export function findShortestList(
  lists: FollowedList[],
): FollowedList | undefined {
  return lists
    .filter(({ nextPageStatus }) => nextPageStatus !== "ended")
    .reduce<FollowedList | undefined>(
      (shortest, list) =>
        shortest && shortest.loadedUntil >= list.loadedUntil ? shortest : list,
      undefined,
    );
}

/**
 * The time back to which every list is complete. A later page could insert rows
 * among older articles, so those wait. A list that cannot load holds none back.
 */
export function getCompleteSince(lists: FollowedList[]): string {
  const loadableLists = lists.filter(({ failure }) => !failure);
  return findShortestList(loadableLists)?.loadedUntil ?? "";
}

/** The articles from completeSince on, newest first and each once. */
export function mergeArticles(
  articles: ArticleSummary[],
  completeSince: string,
): ArticleSummary[] {
  return [...new Map(articles.map((article) => [article.id, article])).values()]
    .filter(({ publishedAt }) => publishedAt >= completeSince)
    .sort(
      (first, second) =>
        Date.parse(second.publishedAt) - Date.parse(first.publishedAt),
    );
}

/** The state of lists as one list, whose rows are articles. */
export function mergeListStates(
  lists: FollowedList[],
  articles: ArticleSummary[],
): PagedListState<ArticleSummary> {
  const failedLists = lists.filter(({ failure }) => failure);
  const isLoading = lists.some(({ data, failure }) => !data && !failure);
  const isUnavailable =
    articles.length === 0 && failedLists.some(({ data }) => !data);
  const fetchTimes = lists.flatMap(({ fetchedAt }) => fetchedAt ?? []);
  const shortestList = findShortestList(lists);

  return {
    data: isLoading || isUnavailable ? undefined : articles,
    fetchedAt: fetchTimes.length > 0 ? Math.min(...fetchTimes) : undefined,
    failure: isLoading ? null : (failedLists[0]?.failure ?? null),
    isFetching: lists.some(({ isFetching }) => isFetching),
    retry: () => failedLists.forEach(({ retry }) => retry()),
    // One list's replacement must not scroll the others' rows away.
    revision: "",
    nextPageStatus: shortestList?.nextPageStatus ?? "ended",
    loadNextPage: () => shortestList?.loadNextPage(),
    hasNewItems: lists.some(({ hasNewItems }) => hasNewItems),
    showNewItems: () => lists.forEach(({ showNewItems }) => showNewItems()),
    async refresh() {
      await Promise.all(lists.map(({ refresh }) => refresh()));
    },
  };
}
