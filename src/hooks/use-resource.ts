import { NavigationContext } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useContext, useEffect, useState } from "react";

import { type FailureKind, getFailureKind } from "@/api/api-error";
import { queryKeys } from "@/api/query-keys";
import type { Resource } from "@/api/resource";
import type { Fetched } from "@/storage/entry-store";
import {
  createResourceQuery,
  restoreResource,
} from "@/stores/runtime/resource-queries";

import { useIsOnline } from "./use-device-status";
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

/** Copies the stored response into the query cache. False until that is done. */
function useRestoration(resource: Resource<unknown>): boolean {
  const runtime = useRuntime();
  const [restoredKey, setRestoredKey] = useState<string>();
  const isRestored =
    !resource.storedSchema ||
    restoredKey === resource.key ||
    runtime.queryClient.getQueryData(queryKeys.resource(resource)) !==
      undefined;

  useEffect(() => {
    if (isRestored) return;
    void restoreResource(runtime, resource).then(() =>
      setRestoredKey(resource.key),
    );
  }, [isRestored, resource, runtime]);
  return isRestored;
}

/** Shows the cached value at once, and refreshes it while the screen has focus. */
export function useResource<Value>(
  resource: Resource<Value>,
  { isEnabled = true, pollIntervalMs }: ResourceOptions = {},
): ResourceState<Value> {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  // Absent above the navigator, where everything counts as focused.
  const navigation = useContext(NavigationContext);
  const resourceQuery = createResourceQuery(runtime, resource);
  const isRestored = useRestoration(resource);
  const canRequest = isRestored && isEnabled;

  // Focus is read when it is needed, so that a change of focus renders nothing.
  const query = useQuery({
    ...resourceQuery,
    enabled: () => canRequest && (navigation?.isFocused() ?? true),
    refetchInterval: pollIntervalMs,
  });
  useEffect(() =>
    navigation?.addListener("focus", () => {
      if (canRequest) void runtime.queryClient.prefetchQuery(resourceQuery);
    }),
  );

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
