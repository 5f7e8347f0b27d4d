import { useNavigation } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { queryKeys } from "@/api/query-keys";
import {
  createNextPageResource,
  type Page,
  type Resource,
} from "@/api/resource";
import {
  subscribeToRecovery,
  subscribeToSuccess,
} from "@/stores/runtime/device-status-store";
import { scheduleRetry } from "@/stores/runtime/schedule-retry";

import { useRuntime } from "./use-runtime";

export type NextPageStatus = "available" | "loading" | "failed" | "ended";

interface NextPagesState<Item> {
  nextPages: Page<Item>[] | undefined;
  nextPageStatus: NextPageStatus;
  /** Does nothing while the screen is not focused. */
  loadNextPage: () => void;
}

/** The pages after page 1, from firstCursor. A new startedAt discards them. */
export function useNextPages<Item>(
  resource: Resource<Page<Item>>,
  firstCursor: string | undefined,
  startedAt: number | undefined,
): NextPagesState<Item> {
  const { deviceStatus, resourceLoader } = useRuntime();
  const navigation = useNavigation();
  const {
    data,
    error,
    errorUpdatedAt,
    fetchNextPage,
    hasNextPage,
    isFetching,
  } = useInfiniteQuery({
    queryKey: queryKeys.nextPages(resource, startedAt),
    async queryFn({ pageParam, signal }) {
      const nextPage = createNextPageResource(resource, pageParam);
      return (await resourceLoader.fetchResource(nextPage, { signal })).value;
    },
    initialPageParam: firstCursor ?? "",
    // A server that repeats a cursor has no further page.
    getNextPageParam: ({ nextCursor }, _pages, _cursor, cursors) =>
      nextCursor && !cursors.includes(nextCursor) ? nextCursor : undefined,
    // Only loadNextPage requests these, because a refetch downloads every page.
    enabled: false,
    gcTime: 0,
    structuralSharing: false,
  });

  function getNextPageStatus(): NextPageStatus {
    if (isFetching) return "loading";
    if (error) return "failed";
    return (data ? hasNextPage : firstCursor) ? "available" : "ended";
  }
  const nextPageStatus = getNextPageStatus();

  // A reconnection or any successful response shows that the page may load now.
  const shouldRetry = nextPageStatus === "failed";
  useEffect(() => {
    if (!shouldRetry) return;
    let retryTimer: ReturnType<typeof scheduleRetry>;

    function retryPage(): void {
      if (navigation.isFocused()) void fetchNextPage({ cancelRefetch: false });
    }

    const unsubscribeFromRecovery = subscribeToRecovery(
      deviceStatus,
      ({ hasReconnected }) => {
        if (hasReconnected && deviceStatus.getState().isForeground) retryPage();
      },
    );
    const unsubscribeFromSuccess = subscribeToSuccess(deviceStatus, () => {
      clearTimeout(retryTimer);
      retryTimer = scheduleRetry({ error, errorUpdatedAt }, retryPage);
    });
    return () => {
      clearTimeout(retryTimer);
      unsubscribeFromRecovery();
      unsubscribeFromSuccess();
    };
  }, [
    deviceStatus,
    error,
    errorUpdatedAt,
    fetchNextPage,
    navigation,
    shouldRetry,
  ]);

  return {
    nextPages: data?.pages,
    nextPageStatus,
    loadNextPage() {
      if (navigation.isFocused() && nextPageStatus !== "ended")
        void fetchNextPage({ cancelRefetch: false });
    },
  };
}
