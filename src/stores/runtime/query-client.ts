import {
  type Query,
  QueryClient,
  type QueryFilters,
} from "@tanstack/react-query";
import type { StoreApi } from "zustand/vanilla";

import { MINUTE_MS } from "@/lib/durations";

import {
  type DeviceStatus,
  subscribeToRecovery,
  subscribeToSuccess,
} from "./device-status-store";
import { scheduleRetry } from "./schedule-retry";

const VISIBLE_QUERIES: QueryFilters = {
  queryKey: ["resource"],
  type: "active",
};

/** query.isStale() waits for a timer, which does not run while the app is suspended. */
function isExpired(query: Query): boolean {
  return query.observers.some(({ options: { staleTime } }) =>
    query.isStaleByTime(typeof staleTime === "number" ? staleTime : 0),
  );
}

/** A client that requests what is on screen again when that may succeed. */
export function createQueryClient(
  deviceStatus: StoreApi<DeviceStatus>,
  signal: AbortSignal,
): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // deviceStatus replaces React Query's process-wide online and focus state.
      queries: {
        networkMode: "always",
        refetchOnWindowFocus: false,
        retry: false,
        gcTime: 10 * MINUTE_MS,
      },
    },
  });

  function refetchVisibleQueries(predicate: (query: Query) => boolean): void {
    if (!deviceStatus.getState().isForeground) return;
    void queryClient.refetchQueries({ ...VISIBLE_QUERIES, predicate });
  }

  subscribeToSuccess(deviceStatus, () => {
    const failedQueries = queryClient.getQueryCache().findAll({
      ...VISIBLE_QUERIES,
      fetchStatus: "idle",
      predicate: ({ state }) => state.status === "error",
    });
    // Any request in the meantime replaces the state, which cancels the retry.
    for (const { state: failedState } of failedQueries)
      scheduleRetry(failedState, () =>
        refetchVisibleQueries(({ state }) => state === failedState),
      );
  });
  subscribeToRecovery(deviceStatus, ({ hasReconnected, hasResponded }) => {
    // Refetching would cancel the request that has just proved the connection.
    if (hasResponded) return;
    // A refetch would otherwise join a first request that was sent offline.
    if (hasReconnected && deviceStatus.getState().isForeground)
      void queryClient.cancelQueries(VISIBLE_QUERIES);
    refetchVisibleQueries(
      (query) =>
        hasReconnected || isExpired(query) || query.state.status === "error",
    );
  });
  signal.addEventListener("abort", () => queryClient.clear());
  return queryClient;
}
