import { useQuery } from "@tanstack/react-query";

import { type FailureKind, getFailureKind } from "@/api/api-error";
import { queryKeys } from "@/api/query-keys";
import type { Resource } from "@/api/resource";
import type { Fetched } from "@/storage/entry-store";
import {
  type CacheReader,
  createResourceQuery,
  restoreResource,
} from "@/stores/runtime/resource-queries";

import { useIsOnline } from "./use-device-status";
import { useIsScreenFocused } from "./use-is-screen-focused";
import { useRuntime } from "./use-runtime";

export interface QueryState<Value> {
  /** undefined until the cache or the server has supplied a value. */
  data: Value | undefined;
  fetchedAt: number | undefined;
  /** Set when the phone is offline or the latest request failed. */
  failure: FailureKind | null;
  isFetching: boolean;
  retry: () => void;
}

export interface ResourceState<Value> extends QueryState<Value> {
  error: unknown;
  /** Like fetchedAt, but on the uncorrected clock that React Query uses. */
  receivedAt: number;
  /** Requests the resource now. Resolves to null if the request fails. */
  refresh: () => Promise<Fetched<Value> | null>;
}

interface ResourceOptions<Value> {
  /** When false, the cached value is shown and nothing is requested. */
  isEnabled?: boolean;
  pollIntervalMs?: number;
  readCache?: CacheReader<Value>;
}

/** Shows the cached value at once, and refreshes it while the screen has focus. */
export function useResource<Value>(
  resource: Resource<Value>,
  { isEnabled = true, pollIntervalMs, readCache }: ResourceOptions<Value> = {},
): ResourceState<Value> {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const isScreenFocused = useIsScreenFocused();
  const resourceQuery = createResourceQuery(runtime, resource);
  const isInMemory =
    runtime.queryClient.getQueryData(resourceQuery.queryKey) !== undefined;

  const restoration = useQuery({
    queryKey: queryKeys.restoredResource(resource),
    queryFn: () =>
      restoreResource(runtime, resource, readCache).then(() => true),
    enabled: !isInMemory,
    gcTime: 0,
  });
  const isRestored = isInMemory || restoration.isSuccess;

  const query = useQuery({
    ...resourceQuery,
    enabled: isRestored && isEnabled && isScreenFocused,
    refetchInterval: pollIntervalMs,
  });

  async function refresh(): Promise<Fetched<Value> | null> {
    const result = await query.refetch({ cancelRefetch: false });
    return result.isSuccess ? result.data : null;
  }

  function getFailure(): FailureKind | null {
    if (!isRestored) return null;
    if (!isOnline) return "connection";
    return query.error ? getFailureKind(query.error) : null;
  }

  return {
    data: query.data?.value,
    fetchedAt: query.data?.fetchedAt,
    error: query.error,
    receivedAt: query.dataUpdatedAt,
    failure: getFailure(),
    isFetching: query.isFetching,
    refresh,
    retry: () => void refresh(),
  };
}
