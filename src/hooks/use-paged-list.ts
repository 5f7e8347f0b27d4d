import { useMemo, useState } from "react";

import type { Page, Resource } from "@/api/resource";
import { hasInsertedItems, type Identified, joinPages } from "@/lib/list-pages";
import type { Fetched } from "@/storage/entry-store";

import { type NextPageStatus, useNextPages } from "./use-next-pages";
import { type QueryState, useResource } from "./use-resource";

export interface PagedListState<Item> extends QueryState<Item[]> {
  /** Changes when the list is replaced instead of filled or extended. */
  revision: string;
  nextPageStatus: NextPageStatus;
  loadNextPage: () => void;
  /** That of the last loaded page. */
  scannedUntil?: string;
  /** A background refresh found items that the list does not show yet. */
  hasNewItems: boolean;
  showNewItems: () => void;
  /** Requests page 1, and replaces the list with it on success. */
  refresh: () => Promise<void>;
}

/** The page 1 that is on screen, which may be older than the last response. */
interface ShownPage<Item> extends Fetched<Page<Item>> {
  resourceKey: string;
  /** When the list began. The later pages belong to this time. */
  startedAt: number;
  replacementCount: number;
}

/** The page to show after response. It is shown unless it would move a row. */
function selectShownPage<Item extends Identified>(
  shownPage: ShownPage<Item> | undefined,
  resourceKey: string,
  response: Fetched<Page<Item>> | undefined,
): ShownPage<Item> | undefined {
  if (!response) return undefined;
  if (shownPage?.resourceKey !== resourceKey) {
    const startedAt = response.fetchedAt;
    return { ...response, resourceKey, startedAt, replacementCount: 0 };
  }
  const isShown =
    shownPage.value === response.value &&
    shownPage.fetchedAt === response.fetchedAt;
  return isShown ||
    hasInsertedItems(shownPage.value.items, response.value.items)
    ? shownPage
    : { ...shownPage, ...response };
}

/** Page 1 comes from the cache and the server, and later pages from the server. */
export function usePagedList<Item extends Identified>(
  resource: Resource<Page<Item>>,
  options?: { isEnabled?: boolean },
): PagedListState<Item> {
  const firstPage = useResource(resource, options);
  const response =
    firstPage.data && firstPage.fetchedAt !== undefined
      ? { value: firstPage.data, fetchedAt: firstPage.fetchedAt }
      : undefined;

  const [previousPage, setShownPage] = useState(() =>
    selectShownPage(undefined, resource.key, response),
  );
  const shownPage = selectShownPage(previousPage, resource.key, response);
  if (shownPage !== previousPage) setShownPage(shownPage);

  const page = shownPage?.value;
  const { nextPages, nextPageStatus, loadNextPage } = useNextPages(
    resource,
    page?.nextCursor,
    shownPage?.startedAt,
  );
  const items = useMemo(
    () => page && joinPages([page, ...(nextPages ?? [])]),
    [page, nextPages],
  );

  function replaceList(nextPage: Fetched<Page<Item>> | null | undefined): void {
    if (!nextPage) return;
    setShownPage((current) => ({
      ...nextPage,
      resourceKey: resource.key,
      startedAt: nextPage.fetchedAt,
      replacementCount: (current?.replacementCount ?? 0) + 1,
    }));
  }

  return {
    data: items,
    fetchedAt: shownPage?.fetchedAt,
    failure: firstPage.failure,
    isFetching: firstPage.isFetching,
    retry: firstPage.retry,
    revision: `${resource.key} ${shownPage?.replacementCount ?? 0}`,
    nextPageStatus,
    loadNextPage,
    scannedUntil: (nextPages?.at(-1) ?? page)?.scannedUntil,
    hasNewItems: page !== response?.value,
    showNewItems: () => replaceList(response),
    refresh: async () => replaceList(await firstPage.refresh()),
  };
}
