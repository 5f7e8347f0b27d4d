import { useQuery } from "@tanstack/react-query";

import { type FailureKind, getFailureKind } from "@/api/api-error";
import { queryKeys } from "@/api/query-keys";
import type { Resource } from "@/api/resource";
import type { Fetched } from "@/storage/entry-store";
import {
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
  /** Requests the resource now. Resolves to null if the request fails. */
  refresh: () => Promise<Fetched<Value> | null>;
}

interface ResourceOptions {
  /** When false, the cached value is shown and nothing is requested. */
  isEnabled?: boolean;
  pollIntervalMs?: number;
}

/** Shows the cached value at once, and refreshes it while the screen has focus. */
export function useResource<Value>(
  resource: Resource<Value>,
  { isEnabled = true, pollIntervalMs }: ResourceOptions = {},
): ResourceState<Value> {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const isScreenFocused = useIsScreenFocused();
  const resourceQuery = createResourceQuery(runtime, resource);
  const hasNothingToRestore =
    !resource.storedSchema ||
    runtime.queryClient.getQueryData(resourceQuery.queryKey) !== undefined;

  const restoration = useQuery({
    queryKey: queryKeys.restoredResource(resource),
    queryFn: () => restoreResource(runtime, resource).then(() => true),
    enabled: !hasNothingToRestore,
    gcTime: 0,
  });
  const isRestored = hasNothingToRestore || restoration.isSuccess;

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
    failure: getFailure(),
    isFetching: query.isFetching,
    refresh,
    retry: () => void refresh(),
  };
}
