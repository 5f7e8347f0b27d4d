import {
  type Query,
  QueryClient,
  type QueryFilters,
} from "@tanstack/react-query";
import type { StoreApi } from "zustand/vanilla";

import { ApiError } from "@/api/api-error";
import { MINUTE_MS, SECOND_MS } from "@/lib/durations";

import {
  type DeviceStatus,
  subscribeToRecovery,
  subscribeToSuccess,
} from "./device-status-store";

const VISIBLE_QUERIES: QueryFilters = {
  queryKey: ["resource"],
  type: "active",
};
// Bounds the retries of a call that keeps failing while others succeed.
const MIN_RETRY_INTERVAL_MS = 10 * SECOND_MS;

function isWaitingForRetryAfter({ state }: Query): boolean {
  const retryAfterMs =
    state.error instanceof ApiError ? (state.error.retryAfterMs ?? 0) : 0;
  return Date.now() < state.errorUpdatedAt + retryAfterMs;
}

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
  const retriedAt = new WeakMap<Query, number>();

  function refetchVisibleQueries(predicate: (query: Query) => boolean): void {
    if (!deviceStatus.getState().isForeground) return;
    void queryClient.refetchQueries({ ...VISIBLE_QUERIES, predicate });
  }

  function claimRetry(query: Query): boolean {
    const { status, fetchStatus } = query.state;
    const isDue =
      status === "error" &&
      fetchStatus === "idle" &&
      !isWaitingForRetryAfter(query) &&
      Date.now() - (retriedAt.get(query) ?? 0) >= MIN_RETRY_INTERVAL_MS;
    if (isDue) retriedAt.set(query, Date.now());
    return isDue;
  }

  subscribeToSuccess(deviceStatus, () => refetchVisibleQueries(claimRetry));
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
