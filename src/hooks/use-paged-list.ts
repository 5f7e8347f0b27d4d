import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";

import { queryKeys } from "@/api/query-keys";
import {
  createNextPageResource,
  type Page,
  type Resource,
} from "@/api/resource";
import type { Fetched } from "@/storage/entry-store";

import { type QueryState, useResource } from "./use-resource";
import { useRuntime } from "./use-runtime";

interface Identified {
  id: string;
}

export type NextPageStatus = "available" | "loading" | "failed" | "ended";

export interface PagedListState<Item> extends QueryState<Item[]> {
  /** Changes when the list is replaced instead of extended. */
  revision: string;
  nextPageStatus: NextPageStatus;
  loadNextPage: () => void;
  /** A background refresh found items that the list does not show yet. */
  hasNewItems: boolean;
  showNewItems: () => void;
  /** Requests page 1, and replaces the list with it on success. */
  refresh: () => Promise<void>;
}

/** The first page that the reader is looking at. Later pages follow its cursor. */
interface AcceptedPage<Item> extends Fetched<Page<Item>> {
  key: string;
}

function removeDuplicates<Item extends Identified>(items: Item[]): Item[] {
  const seenIds = new Set<string>();
  return items.filter(({ id }) => !seenIds.has(id) && seenIds.add(id));
}

/** A withdrawal appends an older item to the page, which does not count as new. */
function hasInsertedItems(
  accepted: Identified[],
  latest: Identified[],
): boolean {
  const acceptedIds = new Set(accepted.map(({ id }) => id));
  const firstUnknownIndex = latest.findIndex(({ id }) => !acceptedIds.has(id));
  if (firstUnknownIndex <= 0) return firstUnknownIndex === 0;
  return latest.slice(firstUnknownIndex).some(({ id }) => acceptedIds.has(id));
}

export function usePagedList<Item extends Identified>(
  resource: Resource<Page<Item>>,
  options?: { isEnabled?: boolean },
): PagedListState<Item> {
  const { resourceLoader } = useRuntime();
  const key = resource.key;
  const latest = useResource(resource, options);
  const [storedPage, setAcceptedPage] = useState<AcceptedPage<Item>>();
  const accepted = storedPage?.key === key ? storedPage : undefined;

  // Clearing the cache resets the query.
  if (accepted && !latest.data) setAcceptedPage(undefined);

  function acceptLatestPage(): void {
    const { data, fetchedAt } = latest;
    if (data && fetchedAt !== undefined)
      setAcceptedPage({ key, value: data, fetchedAt });
  }
  // When either list is empty, no row can move, so the latest applies at once.
  const canReplace =
    !accepted?.value.items.length || !latest.data?.items.length;
  if (canReplace && accepted?.value !== latest.data) acceptLatestPage();

  const firstCursor = accepted?.value.nextCursor ?? "";
  const nextPages = useInfiniteQuery({
    queryKey: queryKeys.nextPages(resource, accepted?.fetchedAt),
    queryFn: async ({ pageParam, signal }) =>
      (
        await resourceLoader.fetchResource(
          createNextPageResource(resource, pageParam),
          { signal },
        )
      ).value,
    initialPageParam: firstCursor,
    getNextPageParam: ({ nextCursor }, _pages, _cursor, cursors) =>
      nextCursor && !cursors.includes(nextCursor) ? nextCursor : undefined,
    // Only loadNextPage requests these, because a refetch downloads every page.
    enabled: false,
    gcTime: 0,
    structuralSharing: false,
  });

  const hasNewItems =
    !!accepted &&
    !!latest.data &&
    hasInsertedItems(accepted.value.items, latest.data.items);
  const firstPage = hasNewItems ? accepted.value : latest.data;
  const laterPages = nextPages.data?.pages;
  const items = useMemo(
    () =>
      firstPage &&
      removeDuplicates(
        [firstPage, ...(laterPages ?? [])].flatMap((page) => page.items),
      ),
    [firstPage, laterPages],
  );

  function getNextPageStatus(): NextPageStatus {
    if (nextPages.isFetching) return "loading";
    if (nextPages.isError) return "failed";
    const hasNextPage = laterPages ? nextPages.hasNextPage : firstCursor !== "";
    return hasNextPage ? "available" : "ended";
  }
  const nextPageStatus = getNextPageStatus();

  // A page that failed before the list's latest success is worth another try.
  const { errorUpdatedAt, fetchNextPage } = nextPages;
  const shouldRetryNextPage =
    nextPageStatus === "failed" &&
    !latest.failure &&
    latest.receivedAt > errorUpdatedAt;
  useEffect(() => {
    if (shouldRetryNextPage) void fetchNextPage();
  }, [fetchNextPage, shouldRetryNextPage]);

  async function refresh(): Promise<void> {
    const page = await latest.refresh();
    if (page) setAcceptedPage({ key, ...page });
  }

  return {
    data: items,
    fetchedAt: hasNewItems ? accepted.fetchedAt : latest.fetchedAt,
    failure: latest.failure,
    isFetching: latest.isFetching,
    retry: latest.retry,
    revision: `${key} ${accepted?.fetchedAt}`,
    nextPageStatus,
    loadNextPage() {
      if (nextPageStatus !== "ended")
        void nextPages.fetchNextPage({ cancelRefetch: false });
    },
    hasNewItems,
    showNewItems: acceptLatestPage,
    refresh,
  };
}
